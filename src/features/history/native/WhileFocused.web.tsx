import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';

/** A covered screen has no height in the browser, and a list with no height mounts every row and loses its place. */
export function WhileFocused({ children }: { children: ReactNode }) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
