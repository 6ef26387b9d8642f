import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';

import { formatDay } from '@/shared/utils/dates';
import { FONT, SPACE, TYPE, usePalette } from '@/theme';

import type { Trend } from '../domain/coach.types';

const HEIGHT = 136;
const INSET = { left: SPACE.xl, right: SPACE.xs, top: SPACE.sm, bottom: SPACE.lg };
const GRID = [0, 50, 100];

/** Weekly averages on a true time axis, so that a break in training shows as one. */
export function TrendChart({ weeks }: Pick<Trend, 'weeks'>) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [from, to] = [weeks[0].startsAt, weeks[weeks.length - 1].startsAt];
  const x = scaleLinear([from, to], [INSET.left, width - INSET.right]);
  const y = scaleLinear([0, 100], [HEIGHT - INSET.bottom, INSET.top]);
  const axisText = { fontFamily: FONT.regular, fontSize: TYPE.caption.fontSize, fill: palette.secondary };
  const spoken = weeks.map(({ startsAt, avg }) => `${formatDay(startsAt)}: ${avg}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Average by week. ${spoken}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {GRID.map((score) => (
          <G key={score}>
            <Line x1={INSET.left} x2={width} y1={y(score)} y2={y(score)} stroke={palette.border} />
            <Text {...axisText} x={INSET.left - SPACE.sm} y={y(score) + SPACE.xs} textAnchor="end">
              {String(score)}
            </Text>
          </G>
        ))}
        <Polyline
          points={weeks.map(({ startsAt, avg }) => `${x(startsAt)},${y(avg)}`).join(' ')}
          fill="none"
          stroke={palette.brand}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {weeks.map(({ startsAt, avg }, i) => (
          <Circle key={i} cx={x(startsAt)} cy={y(avg)} r={3} fill={palette.brand} />
        ))}
        <Text {...axisText} x={x(from)} y={HEIGHT - SPACE.xs} textAnchor={from < to ? 'start' : 'middle'}>
          {formatDay(from)}
        </Text>
        {from < to && (
          <Text {...axisText} x={width} y={HEIGHT - SPACE.xs} textAnchor="end">
            {formatDay(to)}
          </Text>
        )}
      </Svg>
    </View>
  );
}
