const SCALE = 2;

function first(values: number[], scale = SCALE) {
  'worklet';
  return scale * values[0];
}

export const createWorklet = () => first;
