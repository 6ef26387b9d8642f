import { leastBy, span } from '../series/indexes';
import { turningPoint, type KneeCurve, type Moment } from './turningPoint';

/** The tightest fold from one frame to another, both included. */
export function findMostBent(curve: KneeCurve, from: number, to: number): Moment {
  return turningPoint(
    curve,
    leastBy(span(from, to), (i) => curve.kneeDeg[i]),
  );
}
