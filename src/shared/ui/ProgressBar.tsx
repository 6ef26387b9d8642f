import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, usePalette, type ColorName } from '@/theme';

import { clamp } from '../utils/numbers';

/** A picture of a number that is also written beside it, so screen readers skip it. `share` runs from 0 to 1. */
export function ProgressBar({ share, color = 'brand' }: { share: number; color?: ColorName }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.border }]}>
      <View
        style={[styles.fill, { width: `${100 * clamp(share, 0, 1)}%`, backgroundColor: palette[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginVertical: SPACE.xs, borderRadius: RADIUS.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.round },
});
