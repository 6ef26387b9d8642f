import type { Take } from '../body/pose.types';
import type { Swing } from '../detection/findSwing';
import type { KickClip, KickResult } from '../kick.types';
import { doubtOf } from './doubtOf';
import { findMostBent } from './findMostBent';
import { findPeak } from './findPeak';
import { findRecoil } from './findRecoil';
import { fitLegDepth } from './fitLegDepth';
import { footSpeed } from './footSpeed';
import { hipTurn } from './hipTurn';
import { kneeAngles } from './kneeAngles';
import { reaches } from './reaches';
import { supportDrift } from './supportDrift';

/** Its frame numbers index the take's poses. */
export type Measured = Pick<
  KickResult,
  | 'measures'
  | 'fullRecoil'
  | 'chamberFrame'
  | 'peakFrame'
  | 'recoilFrame'
  | 'peakFootSpeed'
  | 'chamberToPeakMs'
> &
  Omit<KickClip, 'frames'>;

/** Measures are rounded before they are graded, so that the saved ones give the saved score. */
const tenth = (value: number) => Math.round(value * 10) / 10;

export function measureSwing(take: Take, swing: Swing): Measured {
  const doubt = doubtOf(take);
  const legs = fitLegDepth(take, doubt);
  const curve = { timesMs: take.timesMs, kneeDeg: kneeAngles(take, legs, doubt) };
  const peak = findPeak(curve, reaches(legs, swing.raised, take.height, doubt), swing.raised, doubt);
  const chamber = findMostBent(curve, swing.first, peak.frame - 1);
  const recoil = findRecoil(curve, chamber.deg, peak, swing.landed);
  const { driftPct, ...slide } = supportDrift(take, { fromMs: swing.startMs, toMs: swing.endMs }, doubt);
  return {
    measures: {
      chamberDeg: tenth(chamber.deg),
      extensionDeg: tenth(peak.deg),
      hipTurnDeg: tenth(hipTurn(take, legs, peak.tMs, doubt)),
      driftPct: tenth(driftPct),
      snapMs: recoil.snapMs === null ? null : tenth(recoil.snapMs),
    },
    fullRecoil: recoil.full,
    chamberFrame: chamber.frame,
    peakFrame: peak.frame,
    recoilFrame: recoil.frame,
    peakFootSpeed: tenth(footSpeed(take, legs, { fromMs: chamber.tMs, toMs: peak.tMs })),
    chamberToPeakMs: Math.max(0, Math.round(peak.tMs - chamber.tMs)),
    kneeDeg: curve.kneeDeg.map((deg, i) =>
      tenth([chamber, peak].find(({ frame }) => frame === i)?.deg ?? deg),
    ),
    slide,
  };
}
