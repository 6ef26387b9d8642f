import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import { clamp } from '@/shared/utils/numbers';

import type { Series, SessionPoint } from '../history.types';
import { lineStops, type LineStop } from './lineStops';
import type { TimeAxis } from './timeAxis';
import { valueTicks } from './valueTicks';

/** Any closer, and a line through every session is a scribble. */
const PX_PER_STOP = 10;

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Dot {
  x: number;
  y: number;
  point: SessionPoint;
}

/** SVG paths. Each is one element however many sessions it draws. */
export interface PlottedSeries extends Pick<Series, 'side'> {
  /** Whether the line runs through pooled weeks, with the sessions scattered round it. */
  pooled: boolean;
  line: string;
  /** One standard deviation each way: a band to fill when pooled, and otherwise a bar to stroke for each session. */
  spread: string;
  /** Strokes with no length, which their caps turn into dots. */
  dots: string;
}

export interface Plot {
  series: PlottedSeries[];
  dots: Dot[];
  valueTicks: { y: number; value: number }[];
  timeTicks: { x: number; label: string }[];
}

const low = ({ mean, deviation }: LineStop) => clamp(mean - deviation, 0, 100);
const high = ({ mean, deviation }: LineStop) => clamp(mean + deviation, 0, 100);

/** Lays out one or more series of points on shared axes. */
export function plotTrend(series: readonly Series[], axis: TimeAxis, box: Box): Plot {
  const maxStops = Math.max(1, Math.floor((box.right - box.left) / PX_PER_STOP));
  const stops = series.map(({ points }) => lineStops(points, maxStops));
  const ticks = valueTicks([
    ...series.flatMap(({ points }) => points.map((point) => point.mean)),
    ...stops.flat().flatMap((stop) => [low(stop), high(stop)]),
  ]);
  const x = scaleLinear([axis.from, axis.to], [box.left, box.right]);
  const y = scaleLinear([ticks[0], ticks[ticks.length - 1]], [box.bottom, box.top]);

  const stopX = (stop: LineStop) => x(stop.at);
  const lowY = (stop: LineStop) => y(low(stop));
  const highY = (stop: LineStop) => y(high(stop));
  const lineThrough = line(stopX, (stop) => y(stop.mean)).curve(curveMonotoneX);
  const bandAround = area(stopX, lowY, highY).curve(curveMonotoneX);
  const barOf = (stop: LineStop) => `M${stopX(stop)},${lowY(stop)}V${highY(stop)}`;
  const dots = series.map(({ points }) =>
    points.map((point) => ({ x: x(point.session.startedAt), y: y(point.mean), point })),
  );

  return {
    series: stops.map((own, i) => {
      const pooled = own.length < series[i].points.length;
      return {
        side: series[i].side,
        pooled,
        line: lineThrough(own) ?? '',
        spread: pooled ? (bandAround(own) ?? '') : own.map(barOf).join(''),
        dots: dots[i].map((dot) => `M${dot.x.toFixed(1)},${dot.y.toFixed(1)}h0.01`).join(''),
      };
    }),
    dots: dots.flat(),
    valueTicks: ticks.map((value) => ({ y: y(value), value })),
    timeTicks: axis.ticks.map(({ at, label }) => ({ x: x(at), label })),
  };
}
