import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { PosePoint, Side } from '@/features/pose';
import { usePalette } from '@/theme';

import { bodyColors } from './bodyColors';
import { BodyShape } from './BodyShape';
import type { Box } from './figure.types';
import { fitBodies } from './fitBodies';
import { placeBody } from './placeBody';
import { nearSideOf, toBody } from './toBody';

interface PoseFigureProps extends Box {
  points: PosePoint[];
  aspect: number;
  /** The leg to draw in red. */
  side: Side;
  /** What a screen reader says. Without it the figure is decoration. */
  label?: string;
}

/** A still, solid body, as large as fits the box. */
export function PoseFigure({ points, aspect, side, width, height, label }: PoseFigureProps) {
  const palette = usePalette();
  const body = toBody(points, aspect, side);
  return (
    <View accessible={Boolean(label)} role="img" aria-label={label} aria-hidden={!label}>
      <Svg width={width} height={height}>
        <BodyShape
          body={placeBody(body, fitBodies([body], { width, height }))}
          colors={bodyColors(palette, nearSideOf(points) === side)}
        />
      </Svg>
    </View>
  );
}
