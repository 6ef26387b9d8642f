import { median } from '@/shared/utils/numbers';

import { intervalsMs } from './indexes';

/** How many frames are missing just before each time, judged by the usual frame rate. */
export function missingFrames(timesMs: number[]): number[] {
  const steps = intervalsMs(timesMs);
  const usualMs = median(steps);
  return [0, ...steps.map((stepMs) => Math.max(0, Math.round(stepMs / usualMs) - 1))];
}
