import type { Point } from '@/shared/figure';

import { nearestFrame } from './frameAt';

/** The timeline's layout, in its pixels. */
export interface Ruler {
  timesMs: number[];
  startX: number;
  pxPerMs: number;
  keyFrames: number[];
  /** The centres of the key frames' names, which stand below `labelsY`. */
  labelXs: number[];
  labelWidth: number;
  labelsY: number;
}

export function frameUnderDrag({ timesMs, startX, pxPerMs }: Ruler, { x }: Point): number {
  'worklet';
  return nearestFrame(timesMs, (x - startX) / pxPerMs);
}

/** A key frame's name stands for that frame, even where it was moved aside to make room. */
export function frameUnderTap(ruler: Ruler, tap: Point): number {
  'worklet';
  const label = ruler.labelXs.findIndex((x) => Math.abs(tap.x - x) <= ruler.labelWidth / 2);
  return tap.y > ruler.labelsY && label >= 0 ? ruler.keyFrames[label] : frameUnderDrag(ruler, tap);
}
