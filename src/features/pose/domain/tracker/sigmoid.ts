export function sigmoid(logit: number): number {
  'worklet';
  return 1 / (1 + Math.exp(-logit));
}
