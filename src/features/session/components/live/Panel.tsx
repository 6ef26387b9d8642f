import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE, usePalette, type ColorName } from '@/theme';

/** A solid ground for text over the preview. */
export function Panel({ ground = 'element', style, ...view }: ViewProps & { ground?: ColorName }) {
  const palette = usePalette();
  return <View {...view} style={[styles.panel, { backgroundColor: palette[ground] }, style]} />;
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.card, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
