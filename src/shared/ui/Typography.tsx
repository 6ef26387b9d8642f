import { Text, type TextProps } from 'react-native';

import { TYPE, usePalette, type ColorName, type TypeName } from '@/theme';

interface TypographyProps extends TextProps {
  variant?: TypeName;
  color?: ColorName;
}

export function Typography({ variant = 'body', color = 'text', style, ...text }: TypographyProps) {
  const palette = usePalette();
  return <Text {...text} style={[TYPE[variant], { color: palette[color] }, style]} />;
}
