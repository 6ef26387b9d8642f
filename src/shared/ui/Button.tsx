import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZE, SPACE, usePalette, type ColorName } from '@/theme';

import { Tappable, type TappableProps } from './Tappable';
import { Typography } from './Typography';

const KINDS = {
  primary: { ground: 'brand', ink: 'onBrand' },
  secondary: { ground: 'element', ink: 'text' },
  danger: { ground: 'tint', ink: 'error' },
  quiet: { ground: null, ink: 'brand' },
} satisfies Record<string, { ground: ColorName | null; ink: ColorName }>;

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
}

export function Button({ label, kind = 'primary', icon: Icon, style, ...tappable }: ButtonProps) {
  const palette = usePalette();
  const { ground, ink } = KINDS[kind];
  return (
    <Tappable {...tappable} style={[styles.button, ground && { backgroundColor: palette[ground] }, style]}>
      {Icon && <Icon size={SIZE.icon} color={palette[ink]} aria-hidden />}
      <Typography variant="strong" color={ink} style={styles.label}>
        {label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
