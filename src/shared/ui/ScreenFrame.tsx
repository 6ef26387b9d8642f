import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { usePalette } from '@/theme';

/** A screen's ground, clear of the system's bars. For screens that scroll in their own way; others use `Screen`. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const palette = usePalette();
  return (
    // Insets come from the nearest provider. The root's would add the home bar's again above Android's tab bar.
    <SafeAreaProvider>
      <SafeAreaView role="main" style={[styles.frame, { backgroundColor: palette.background }]}>
        {children}
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
