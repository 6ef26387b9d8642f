import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/theme';

import { Tile } from './Tile';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <Tile icon={icon} />
      <Typography variant="heading" style={styles.centred}>
        {title}
      </Typography>
      {message ? (
        <Typography color="secondary" style={styles.centred}>
          {message}
        </Typography>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.lg,
    gap: SPACE.sm,
  },
  centred: { maxWidth: SIZE.form, textAlign: 'center' },
  actions: { width: '100%', maxWidth: SIZE.form, marginTop: SPACE.md, gap: SPACE.sm },
});
