export function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

export function lerp(from: number, to: number, share: number): number {
  'worklet';
  return from + (to - from) * share;
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** NaN for no values. */
export function mean(values: readonly number[]): number {
  return sum(values) / values.length;
}

/** Of the values themselves, not an estimate for a larger population. */
export function standardDeviation(values: readonly number[]): number {
  const centre = mean(values);
  return Math.sqrt(mean(values.map((value) => (value - centre) ** 2)));
}

/** Interpolates between neighbours. NaN for no values. */
export function quantile(values: readonly number[], share: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  const at = share * (sorted.length - 1);
  return lerp(sorted[Math.floor(at)], sorted[Math.ceil(at)], at % 1);
}

export function median(values: readonly number[]): number {
  return quantile(values, 0.5);
}

/** Maps `best` to 100 and `worst` to 0, linearly and clamped. */
export function rateBetween(value: number, best: number, worst: number): number {
  return clamp((100 * (value - worst)) / (best - worst), 0, 100);
}
