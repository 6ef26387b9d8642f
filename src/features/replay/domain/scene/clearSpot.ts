import { gap, polar, type Box, type Point } from '@/shared/figure';
import { clamp } from '@/shared/utils/numbers';

export interface Obstacle extends Point {
  radius: number;
}

const DIRECTIONS = 16;
const DISTANCES_PX = [28, 42, 58, 74, 92, 120];
/** A pixel of overlap is worse than this many pixels of distance. */
const OVERLAP_COST = 12;

/** The centre for a label: inside the box, near `anchor` and, where there is room, over no obstacle. */
export function clearSpot(anchor: Point, label: Box, obstacles: Obstacle[], box: Box): Point {
  const [halfWidth, halfHeight] = [label.width / 2, label.height / 2];
  const clearance = (spot: Point, { x, y }: Point) =>
    Math.hypot(Math.max(0, Math.abs(x - spot.x) - halfWidth), Math.max(0, Math.abs(y - spot.y) - halfHeight));
  const candidates = DISTANCES_PX.flatMap((distance) =>
    Array.from({ length: DIRECTIONS }, (_, i) => {
      const { x, y } = polar(anchor, (2 * Math.PI * i) / DIRECTIONS, distance);
      const spot = {
        x: clamp(x, halfWidth + 4, box.width - halfWidth - 4),
        y: clamp(y, halfHeight + 4, box.height - halfHeight - 4),
      };
      const overlap = Math.max(
        0,
        ...obstacles.map((obstacle) => obstacle.radius - clearance(spot, obstacle)),
      );
      return { spot, cost: OVERLAP_COST * overlap + clearance(spot, anchor) + 0.1 * gap(spot, anchor) };
    }),
  );
  return candidates.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best)).spot;
}
