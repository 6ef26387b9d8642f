import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, usePalette } from '@/theme';

/** The tinted square that leads a row: an icon, or a small picture as its child. */
export function Tile({ icon: Icon, children }: { icon?: LucideIcon; children?: ReactNode }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: palette.tint }]}>
      {Icon ? <Icon size={SIZE.icon} color={palette.brand} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
