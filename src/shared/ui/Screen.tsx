import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { SIZE, SPACE, usePalette } from '@/theme';

import { ScreenFrame } from './ScreenFrame';

interface ScreenProps {
  children: ReactNode;
  /** Stays in view under the scrolling content: the screen's main action. */
  footer?: ReactNode;
  width?: 'content' | 'form';
}

/** A scrolling screen that keeps its fields above the keyboard. */
export function Screen({ children, footer, width = 'content' }: ScreenProps) {
  const palette = usePalette();
  const column = [styles.column, { maxWidth: SIZE[width] }];
  return (
    <ScreenFrame>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[column, styles.content]}>
          {children}
        </ScrollView>
        {footer && (
          <View style={[styles.footer, { borderColor: palette.border }]}>
            <View style={[column, styles.actions]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.md },
  content: { flexGrow: 1, paddingTop: SPACE.md, paddingBottom: SPACE.lg, gap: SPACE.lg },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  actions: { paddingVertical: SPACE.sm, gap: SPACE.sm },
});
