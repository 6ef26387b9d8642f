import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE, usePalette } from '@/theme';

import { Button } from './Button';
import { Typography } from './Typography';

interface DialogProps {
  title: string;
  message?: string;
  /** Fields and buttons, above the one that closes the dialog. */
  children?: ReactNode;
  closeLabel?: string;
  onClose(): void;
}

/** A question over the screen, shown while it is rendered. `Alert` is not used: it does nothing on the web. */
export function Dialog({ title, message, children, closeLabel = 'Cancel', onClose }: DialogProps) {
  const palette = usePalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <View style={[styles.card, { backgroundColor: palette.background, borderColor: palette.border }]}>
            <Typography variant="heading" role="heading" aria-level={2}>
              {title}
            </Typography>
            {message ? <Typography color="secondary">{message}</Typography> : null}
            <View style={styles.actions}>
              {children}
              <Button kind="secondary" label={closeLabel} onPress={onClose} />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.md,
    paddingVertical: SPACE.xxl,
  },
  card: {
    width: '100%',
    maxWidth: SIZE.form,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: SPACE.lg,
    gap: SPACE.sm,
  },
  actions: { marginTop: SPACE.sm, gap: SPACE.sm },
});
