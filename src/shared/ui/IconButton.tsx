import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZE, usePalette, type ColorName } from '@/theme';

import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
}

export function IconButton({ icon: Icon, label, color = 'text', style, ...tappable }: IconButtonProps) {
  const palette = usePalette();
  return (
    <Tappable aria-label={label} {...tappable} style={[styles.button, style]}>
      <Icon size={SIZE.icon} color={palette[color]} aria-hidden />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
