import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from './colors';

/** Holds everything inside it to one palette, whatever the system's setting. */
export const FixedPalette = createContext<Palette | null>(null);

export function usePalette(): Palette {
  const scheme = useColorScheme();
  return use(FixedPalette) ?? (scheme === 'dark' ? PALETTES.dark : PALETTES.light);
}
