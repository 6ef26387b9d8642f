function double(value: number) {
  return 2 * value;
}

export function createWorklet() {
  return (values: number[]) => {
    'worklet';
    return double(values[0]);
  };
}
