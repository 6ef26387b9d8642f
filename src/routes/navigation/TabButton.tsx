import type { TabTriggerSlotProps } from 'expo-router/ui';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/shared/ui/Tappable';
import { Typography } from '@/shared/ui/Typography';
import { RADIUS, SIZE, SPACE, usePalette } from '@/theme';

interface TabButtonProps extends TabTriggerSlotProps {
  label: string;
  icon: LucideIcon;
  hidden: boolean;
}

/** One tab of the web's tab bar. */
export function TabButton({ label, icon: Icon, hidden, isFocused, ...trigger }: TabButtonProps) {
  const palette = usePalette();
  const color = isFocused ? 'brand' : 'secondary';
  if (hidden) return null;
  return (
    <Tappable {...trigger} role="tab" aria-selected={isFocused} style={styles.tab}>
      <View aria-hidden style={[styles.pill, isFocused && { backgroundColor: palette.tint }]}>
        <Icon size={SIZE.icon} color={palette[color]} />
      </View>
      <Typography variant="caption" color={color}>
        {label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    maxWidth: SIZE.content / 5,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    gap: SPACE.hair,
  },
  pill: { borderRadius: RADIUS.round, paddingHorizontal: SPACE.md, paddingVertical: SPACE.hair },
});
