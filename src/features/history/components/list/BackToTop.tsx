import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/shared/ui/IconButton';
import { RADIUS, SPACE, usePalette } from '@/theme';

export function BackToTop({ onPress }: { onPress(): void }) {
  const palette = usePalette();
  return (
    <IconButton
      icon={ArrowUp}
      label="Back to the chart"
      color="background"
      onPress={onPress}
      style={[styles.button, { backgroundColor: palette.text }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SPACE.sm, bottom: SPACE.md, borderRadius: RADIUS.round },
});
