import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';

import { FixedPalette, usePalette } from '@/theme';

/**
 * A covered screen has no height in the browser, and a list with no height mounts every row and loses its place.
 * What is hidden hears no events, so it is handed the palette: it would miss a switch to dark mode.
 */
export function WhileFocused({ children }: { children: ReactNode }) {
  return (
    <FixedPalette value={usePalette()}>
      <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>
    </FixedPalette>
  );
}
