import { lerp } from '@/shared/utils/numbers';

import { byAxis, type Vector } from '../body/vector';

/** A quantity at any moment, not only at a frame, so that measures do not depend on the frame rate. */
export type Curve<T = number> = (tMs: number) => T;

/** Straight lines between the values, and level beyond their ends. */
export function curveOf(timesMs: number[], values: number[]): Curve {
  let next = 0;
  return (tMs) => {
    while (next > 0 && timesMs[next - 1] >= tMs) next -= 1;
    while (next < timesMs.length && timesMs[next] < tMs) next += 1;
    if (next === 0 || next === timesMs.length) return values[Math.max(0, next - 1)];
    const share = (tMs - timesMs[next - 1]) / (timesMs[next] - timesMs[next - 1]);
    return lerp(values[next - 1], values[next], share);
  };
}

/** A running mean, with weights that fade out at `reachMs`. */
export function smoothed(curve: Curve, reachMs: number): Curve {
  return (tMs) => {
    let total = 0;
    for (let tap = -3; tap <= 3; tap += 1) total += (4 - Math.abs(tap)) * curve(tMs + (tap * reachMs) / 4);
    return total / 16;
  };
}

/** The curve of a moving vector, smoothed over `reachMs`. */
export function pathOf(timesMs: number[], vectors: Vector[], reachMs = 0): Curve<Vector> {
  const along = (axis: keyof Vector) =>
    smoothed(
      curveOf(
        timesMs,
        vectors.map((vector) => vector[axis]),
      ),
      reachMs,
    );
  const curves = { x: along('x'), y: along('y'), z: along('z') };
  return (tMs) => byAxis((axis) => curves[axis](tMs));
}

/** When the values pass `level` on their way to the one at `index`. If they do not, that one's time. */
export function crossingMs(timesMs: number[], values: number[], index: number, level: number): number {
  const share = (level - values[index - 1]) / (values[index] - values[index - 1]);
  return share >= 0 && share <= 1 ? lerp(timesMs[index - 1], timesMs[index], share) : timesMs[index];
}
