import { median } from '@/shared/utils/numbers';

import { byAxis, flatDistance, type Vector } from '../body/vector';
import { around } from '../series/indexes';
import { REPAIR } from '../thresholds';

/** The frames in which a slow point darts away and comes back. A slide or a hop stays where it went, and is not one. */
export function findStrays(timesMs: number[], track: Vector[], limit: number): boolean[] {
  return track.map((point, frame) => {
    const near = around(timesMs, frame, REPAIR.glitchMs);
    const usual = byAxis((axis) => (axis === 'z' ? 0 : median(near.map((i) => track[i][axis]))));
    return flatDistance(point, usual) > limit;
  });
}
