import { xy, type Body } from '@/shared/figure';

import type { Track } from '../replay.types';

/** Where the kicking ankle has been, up to `now`, the body at that time. */
export function trailPath({ timesMs, bodies }: Track, tMs: number, now: Body): string {
  'worklet';
  let path = 'M';
  for (let i = 0; i < timesMs.length && timesMs[i] < tMs; i++) path += `${xy(bodies[i].kickingLeg[2])}L`;
  return path + xy(now.kickingLeg[2]);
}
