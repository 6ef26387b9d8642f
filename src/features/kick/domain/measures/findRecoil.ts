import { crossingMs } from '../series/curves';
import { span } from '../series/indexes';
import { KICK, MEASURE } from '../thresholds';
import { findMostBent } from './findMostBent';
import type { KneeCurve, Moment } from './turningPoint';

interface Recoil {
  frame: number;
  full: boolean;
  snapMs: number | null;
}

/**
 * The first frame after the peak, up to `landed`, in which the knee is back near its chamber. Failing that it is
 * the most bent one, and the snap time is what a full recoil would have taken at that pace.
 */
export function findRecoil(curve: KneeCurve, chamberDeg: number, peak: Moment, landed: number): Recoil {
  const { timesMs, kneeDeg } = curve;
  const refoldedDeg = chamberDeg + KICK.recoilSlackDeg;
  const frame = span(peak.frame + 1, landed).find((i) => kneeDeg[i] <= refoldedDeg);
  if (frame !== undefined) {
    return {
      frame,
      full: true,
      snapMs: Math.max(0, crossingMs(timesMs, kneeDeg, frame, refoldedDeg) - peak.tMs),
    };
  }
  const bent = findMostBent(curve, peak.frame + 1, landed);
  const [neededDeg, achievedDeg] = [peak.deg - refoldedDeg, peak.deg - bent.deg];
  const snapMs =
    achievedDeg < MEASURE.minBendDeg ? null : Math.max(0, ((bent.tMs - peak.tMs) * neededDeg) / achievedDeg);
  return { frame: bent.frame, full: false, snapMs };
}
