import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { clamp } from '@/shared/utils/numbers';
import { FONT, SPACE, TYPE, usePalette } from '@/theme';

import type { Box, Dot, Plot, PlottedSeries } from '../../domain/chart/plotTrend';
import { seriesLook } from './seriesLook';

const SPREAD_OPACITY = 0.16;
const HALF_LABEL_PX = 24;

function Series({ series: { side, pooled, line, spread, dots } }: { series: PlottedSeries }) {
  const palette = usePalette();
  const { color, cap, dash } = seriesLook(side);
  const ink = palette[color];
  return (
    <G fill="none">
      {pooled ? (
        <Path d={spread} fill={ink} fillOpacity={SPREAD_OPACITY} />
      ) : (
        <Path d={spread} stroke={ink} strokeOpacity={SPREAD_OPACITY} strokeWidth={7} strokeLinecap="round" />
      )}
      <Path
        d={dots}
        stroke={ink}
        strokeOpacity={pooled ? 0.35 : 1}
        strokeWidth={pooled ? 3 : 7}
        strokeLinecap={cap}
      />
      <Path
        d={line}
        stroke={ink}
        strokeWidth={pooled ? 2.5 : 2}
        strokeDasharray={dash}
        strokeLinejoin="round"
      />
    </G>
  );
}

interface TrendPlotProps {
  plot: Plot;
  box: Box;
  width: number;
  height: number;
  marked?: Dot;
}

export function TrendPlot({ plot, box, width, height, marked }: TrendPlotProps) {
  const palette = usePalette();
  const label = { fill: palette.secondary, fontFamily: FONT.regular, fontSize: TYPE.caption.fontSize };
  return (
    <Svg width={width} height={height} aria-hidden pointerEvents="none">
      {plot.valueTicks.map(({ y, value }, i) => (
        <G key={i}>
          <Line x1={box.left} x2={box.right} y1={y} y2={y} stroke={palette.border} />
          <Text {...label} x={box.left - SPACE.sm} y={y + SPACE.xs} textAnchor="end">
            {value}
          </Text>
        </G>
      ))}
      {plot.timeTicks.map((tick, i) => (
        <G key={i}>
          <Line x1={tick.x} x2={tick.x} y1={box.bottom} y2={box.bottom + SPACE.xs} stroke={palette.outline} />
          <Text
            {...label}
            x={clamp(tick.x, 0, width - HALF_LABEL_PX)}
            y={height - SPACE.xs}
            textAnchor="middle"
          >
            {tick.label}
          </Text>
        </G>
      ))}
      {plot.series.map((series) => (
        <Series key={series.side} series={series} />
      ))}
      {marked && (
        <G stroke={palette[seriesLook(marked.point.side).color]}>
          <Line x1={marked.x} x2={marked.x} y1={box.top} y2={box.bottom} />
          <Circle cx={marked.x} cy={marked.y} r={5} strokeWidth={3} fill={palette.background} />
        </G>
      )}
    </Svg>
  );
}
