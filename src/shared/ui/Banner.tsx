import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, usePalette, type ColorName } from '@/theme';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Typography } from './Typography';

const TONES = {
  error: { ground: 'tint', edge: 'error' },
  success: { ground: 'goodTint', edge: 'good' },
  note: { ground: 'element', edge: 'outline' },
} satisfies Record<string, { ground: ColorName; edge: ColorName }>;

export interface BannerProps {
  tone?: keyof typeof TONES;
  message: string;
  /** A second, quieter line. */
  detail?: string;
  action?: ReactNode;
}

export function Banner({ tone = 'error', message, detail, action }: BannerProps) {
  const palette = usePalette();
  const { ground, edge } = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: palette[ground], borderColor: palette[edge] }]}>
      <View role={tone === 'error' ? 'alert' : 'status'} style={styles.text}>
        <Typography variant="label">{message}</Typography>
        {detail ? <Typography variant="meta">{detail}</Typography> : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderLeftWidth: 3, borderRadius: RADIUS.control, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, padding: SPACE.md, gap: SPACE.hair },
});
