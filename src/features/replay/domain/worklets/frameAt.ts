/** The frame at a time, with a fraction between two frames. Times beyond the ends give the end frames. */
export function frameAt(timesMs: number[], tMs: number): number {
  'worklet';
  const next = timesMs.findIndex((frameMs) => frameMs > tMs);
  if (next <= 0) return next === 0 ? 0 : timesMs.length - 1;
  return next - (timesMs[next] - tMs) / (timesMs[next] - timesMs[next - 1]);
}

export function nearestFrame(timesMs: number[], tMs: number): number {
  'worklet';
  return Math.round(frameAt(timesMs, tMs));
}
