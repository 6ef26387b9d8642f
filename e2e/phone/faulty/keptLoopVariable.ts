function first(values: number[]) {
  'worklet';
  const readers = [];
  for (let i = 0; i < values.length; i++) readers[i] = () => 2 * values[i];
  return readers[0]();
}

export const createWorklet = () => first;
