import { Text } from 'react-native-svg';

import { FONT, usePalette, type ColorName } from '@/theme';

interface SceneTextProps {
  y: number;
  size?: number;
  color?: ColorName;
  children: string;
}

/** A line centred in the scene. */
export function SceneText({ y, size = 16, color = 'text', children }: SceneTextProps) {
  return (
    <Text
      x={160}
      y={y}
      textAnchor="middle"
      fontFamily={FONT.heavy}
      fontSize={size}
      fill={usePalette()[color]}
    >
      {children}
    </Text>
  );
}
