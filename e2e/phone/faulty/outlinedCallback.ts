import { useState } from 'react';

/** Sound, unless React Compiler is allowed to move the callback out of the worklet. */
export function useWorklet() {
  const [index] = useState(0);
  return (values: number[]) => {
    'worklet';
    return values.map((value) => 2 * value)[index];
  };
}
