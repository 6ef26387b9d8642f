import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { usePalette } from '@/theme';

/** A screen's ground, clear of the system's bars. For screens that scroll in their own way; others use `Screen`. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const palette = usePalette();
  return (
    <SafeAreaView role="main" style={[styles.frame, { backgroundColor: palette.background }]}>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
