import { clamp } from '@/shared/utils/numbers';

/** A narrower axis would draw a few points of noise as a cliff. */
const MIN_SPAN = 30;

/** Round values within 0–100, rising, whose first and last enclose `values`. */
export function valueTicks(values: readonly number[]): number[] {
  const lowest = values.reduce((a, b) => Math.min(a, b), 100);
  const highest = values.reduce((a, b) => Math.max(a, b), 0);
  const span = clamp(highest - lowest, MIN_SPAN, 100);
  const step = span > 40 ? 20 : 10;
  const start = clamp((lowest + highest - span) / 2, 0, 100 - span);
  const first = Math.floor(start / step);
  const last = Math.min(Math.ceil((start + span) / step), 100 / step);
  return Array.from({ length: last - first + 1 }, (_, i) => (first + i) * step);
}
