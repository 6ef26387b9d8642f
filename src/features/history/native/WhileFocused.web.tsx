import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

/**
 * A covered screen has no height in the browser, and a list with no height mounts every row and loses its place.
 * What is hidden hears no events and would miss a switch to dark mode, so that switch mounts it afresh.
 */
export function WhileFocused({ children }: { children: ReactNode }) {
  return (
    <Activity key={useColorScheme()} mode={useIsFocused() ? 'visible' : 'hidden'}>
      {children}
    </Activity>
  );
}
