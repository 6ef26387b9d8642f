import { JOINTS, OTHER_SIDE } from '@/features/pose';

import { inSpace } from '../body/perspective';
import { angleDeg, DOWN, minus } from '../body/vector';
import { LOW } from '../thresholds';
import type { Sighting } from './sight';

/** A whole leg swung out with its foot off the floor, while the other leg carries the weight. */
function isLegOut({ points, side, height, confident }: Sighting, aspect: number): boolean {
  const [leg, support] = [JOINTS[side], JOINTS[OTHER_SIDE[side]]];
  const at = (point: number) => inSpace(points[point], aspect);
  return (
    confident &&
    points[support.ankle].y - points[leg.ankle].y > LOW.minFootRise * height &&
    Math.abs(points[support.ankle].x - points[support.hip].x) < LOW.maxSupportOffset * height &&
    [leg.knee, leg.ankle].every(
      (point) => angleDeg({ ...minus(at(point), at(leg.hip)), z: 0 }, DOWN) > LOW.minLegDeg,
    )
  );
}

/** Counts kicking swings that stay below the knee. */
export function createLowSwingCounter() {
  let outSinceMs: number | null = null;
  let endsMs: number[] = [];

  return {
    /** True when this sighting ends the swing that earns a hint. */
    push(seen: Sighting, aspect: number): boolean {
      if (isLegOut(seen, aspect)) {
        outSinceMs ??= seen.tMs;
        return false;
      }
      if (outSinceMs === null || seen.level !== 'down') return false;
      const swung = seen.tMs - outSinceMs <= LOW.maxMs;
      outSinceMs = null;
      if (swung) endsMs = [...endsMs.filter((tMs) => seen.tMs - tMs <= LOW.withinMs), seen.tMs];
      if (endsMs.length < LOW.swings) return false;
      endsMs = [];
      return true;
    },
    reset(): void {
      outSinceMs = null;
      endsMs = [];
    },
  };
}
