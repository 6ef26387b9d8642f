import type { ReactNode } from 'react';

/** On a phone a covered screen keeps its size, and it must stay drawn: it shows while the next one slides in. */
export function WhileFocused({ children }: { children: ReactNode }) {
  return children;
}
