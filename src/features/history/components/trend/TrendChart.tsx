import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Typography } from '@/shared/ui/Typography';
import { clamp } from '@/shared/utils/numbers';
import { counted } from '@/shared/utils/wording';
import { RADIUS, SIZE, SPACE, usePalette } from '@/theme';

import { nearestDot } from '../../domain/chart/nearestDot';
import { plotTrend } from '../../domain/chart/plotTrend';
import { timeAxis } from '../../domain/chart/timeAxis';
import type { SessionPoint } from '../../domain/history.types';
import type { TrendReport } from '../../domain/trend/trendReport';
import { useHistoryStore } from '../../store/history.store';
import { ChartCaption } from './ChartCaption';
import { TrendPlot } from './TrendPlot';

/** Room for the axes' labels, and for a dot on the edge. */
const MARGIN = { left: 30, right: 8, top: 8, bottom: 22 };
const PX_PER_TIME_TICK = 52;
/** The chart takes this share of the window, so that a small phone shows the whole trend without scrolling. */
const HEIGHT = { share: 0.24, min: 140, max: 240 };
/** A finger must move this far sideways to read the chart, so that one moving up or down scrolls the page. */
const SLIDE_PX = 8;

interface TrendChartProps {
  /** "Side kick · Snap". */
  title: string;
  report: TrendReport;
  onPick(point: SessionPoint): void;
}

/** Sliding a finger reads the sessions' values, and a tap also goes to the session. */
export function TrendChart({ title, report: { series, span }, onPick }: TrendChartProps) {
  const palette = usePalette();
  const window = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const picked = useHistoryStore((state) => state.picked);
  const [slidTo, setSlidTo] = useState<SessionPoint | null>(null);

  const width = measuredWidth ?? Math.min(window.width, SIZE.content) - 2 * SPACE.md;
  const height = Math.round(clamp(HEIGHT.share * window.height, HEIGHT.min, HEIGHT.max));
  const box = { ...MARGIN, right: width - MARGIN.right, bottom: height - MARGIN.bottom };
  const axis = timeAxis(...span, Math.floor(width / PX_PER_TIME_TICK));
  const plot = plotTrend(series, axis, box);
  const marked = plot.dots.find((dot) => dot.point === (slidTo ?? picked));

  const pointAt = ({ x, y }: { x: number; y: number }) => nearestDot(plot.dots, x, y).point;
  const slide = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLIDE_PX, SLIDE_PX])
    .failOffsetY([-SLIDE_PX, SLIDE_PX])
    .onBegin((touch) => setSlidTo(pointAt(touch)))
    .onUpdate((touch) => setSlidTo(pointAt(touch)))
    .onFinalize(() => setSlidTo(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLIDE_PX)
    .onStart((touch) => onPick(pointAt(touch)));
  const sessionCount = new Set(plot.dots.map((dot) => dot.point.session)).size;

  return (
    <View onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width || undefined)}>
      <ChartCaption title={title} series={sessionCount > 0 ? plot.series : []} point={marked?.point} />
      {sessionCount > 0 ? (
        <GestureDetector gesture={Gesture.Race(slide, tap)} touchAction="pan-y">
          <View
            accessible
            collapsable={false}
            role="img"
            aria-label={`Chart: ${title}, ${counted(sessionCount, 'session')}`}
          >
            <TrendPlot plot={plot} box={box} width={width} height={height} marked={marked} />
          </View>
        </GestureDetector>
      ) : (
        <View style={[styles.empty, { minHeight: height, backgroundColor: palette.element }]}>
          <Typography variant="label">No sessions of this kick in this range.</Typography>
          <Typography variant="meta" color="secondary">
            Pick another kick or a longer range.
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { borderRadius: RADIUS.card, padding: SPACE.md, alignItems: 'center', justifyContent: 'center' },
});
