import type { KickResult } from '@/features/kick';

import { keyMoments } from './keyMoments';
import type { Track } from './replay.types';

/** The stretches before, between and after the key frames. */
const PHASES = ['Lift', 'Strike', 'Return', 'Step down'];

/** What the timeline says about each frame. */
export function frameCaptions(kick: KickResult, { timesMs }: Track): { phase: string; position: string }[] {
  const moments = keyMoments(kick);
  return timesMs.map((tMs, frame) => ({
    phase:
      moments.find((moment) => moment.frame === frame)?.name ??
      PHASES[moments.filter((moment) => moment.frame < frame).length],
    position: `Frame ${frame + 1} of ${timesMs.length} · ${(tMs / 1000).toFixed(2)} s`,
  }));
}
