import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, usePalette } from '@/theme';

/** Screen readers skip it: each card says its own number. */
export function PageDots({ count, index }: { count: number; index: number }) {
  const palette = usePalette();
  const current = { width: SPACE.lg, backgroundColor: palette.brand };
  const other = { width: SPACE.sm, backgroundColor: palette.outline };
  return (
    <View aria-hidden style={styles.dots}>
      {Array.from({ length: count }, (_, i) => (
        <View key={i} style={[styles.dot, i === index ? current : other]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  dot: { height: SPACE.sm, borderRadius: RADIUS.round },
});
