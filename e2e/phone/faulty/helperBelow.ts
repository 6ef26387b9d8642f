function first(values: number[]) {
  'worklet';
  return double(values[0]);
}

function double(value: number) {
  'worklet';
  return 2 * value;
}

export const createWorklet = () => first;
