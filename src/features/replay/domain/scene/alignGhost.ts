import { placeBody, placePoint } from '@/shared/figure';

import type { Track } from '../replay.types';
import { stanceOf } from './stanceOf';

/** The ghost at the same height, on the same spot, kicking the same way, with its peak at the same time. */
export function alignGhost(ghost: Track, ghostPeak: number, track: Track, peak: number): Track {
  const [from, to] = [stanceOf(ghost.bodies[ghostPeak]), stanceOf(track.bodies[peak])];
  const sized = {
    scale: track.bodies[peak].size / ghost.bodies[ghostPeak].size,
    mirrored: from.facing !== to.facing,
  };
  const sole = placePoint(from.sole, { ...sized, x: 0, y: 0 });
  const placement = { ...sized, x: to.sole.x - sole.x, y: to.sole.y - sole.y };
  return {
    timesMs: ghost.timesMs.map((tMs) => tMs - ghost.timesMs[ghostPeak] + track.timesMs[peak]),
    bodies: ghost.bodies.map((body) => placeBody(body, placement)),
    kneeDeg: ghost.kneeDeg,
  };
}
