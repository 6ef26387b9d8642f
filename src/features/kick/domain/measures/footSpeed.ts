import type { Period, Take } from '../body/pose.types';
import { distance } from '../body/vector';
import { pathOf } from '../series/curves';
import { MEASURE } from '../thresholds';
import type { LegInSpace } from './fitLegDepth';

/** The kicking foot's top speed during a period, in body heights a second. */
export function footSpeed({ timesMs, height }: Take, legs: LegInSpace[], { fromMs, toMs }: Period): number {
  const path = pathOf(
    timesMs,
    legs.map(({ ankle }) => ankle),
  );
  const endsMs = [...timesMs.filter((tMs) => tMs > fromMs && tMs < toMs), toMs];
  const farthest = Math.max(...endsMs.map((tMs) => distance(path(tMs), path(tMs - MEASURE.speedMs))));
  return (1000 * farthest) / MEASURE.speedMs / height;
}
