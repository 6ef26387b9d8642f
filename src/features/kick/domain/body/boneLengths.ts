import { inSpace } from './perspective';
import type { Take } from './pose.types';
import { distance } from './vector';

/** The kicking thigh's and shin's lengths in space, in each pose. */
export function boneLengths({ poses, kicking, aspect }: Take): [thigh: number[], shin: number[]] {
  const lengths = (from: number, to: number) =>
    poses.map(({ points }) => distance(inSpace(points[from], aspect), inSpace(points[to], aspect)));
  return [lengths(kicking.hip, kicking.knee), lengths(kicking.knee, kicking.ankle)];
}
