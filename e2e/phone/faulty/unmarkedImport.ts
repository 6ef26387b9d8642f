import { scaleLinear } from 'd3-scale';

export function createWorklet() {
  return (values: number[]) => {
    'worklet';
    return scaleLinear([0, 2])(values[0]);
  };
}
