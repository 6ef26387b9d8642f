import type { KickType } from '../domain/kick.types';
import type { KeyPosture, KickerOptions, Posture } from './kicker.types';

/** A fighting stance with the kicking leg behind, its heel just off the floor. */
export const STANCE: Posture = {
  kneeDeg: 148,
  legRaiseDeg: -17,
  legOutDeg: 3,
  legRollDeg: 0,
  toePointDeg: -20,
  hipTurnDeg: -20,
  hipAhead: -0.2,
  supportKneeDeg: 152,
  pivotDeg: 0,
  slide: 0,
  leanBackDeg: -4,
  armSwing: 0,
};

const LIFT_MS = 300;
const STEP_DOWN_MS = 420;
/** The specification's recoil: the knee is back within this of the chamber. */
const RECOIL_GAP_DEG = 20;

const STYLES: Record<KickType, (foldDeg: number) => Record<'chamber' | 'peak', Partial<Posture>>> = {
  front_snap: (foldDeg) => ({
    chamber: { legRaiseDeg: 102 - foldDeg, toePointDeg: 25, hipAhead: -0.11, leanBackDeg: 4 },
    peak: { toePointDeg: 45, hipAhead: -0.08, leanBackDeg: 15, armSwing: 0.15 },
  }),
  side: (foldDeg) => ({
    chamber: {
      legRaiseDeg: 78 - foldDeg / 2,
      legRollDeg: 40,
      hipAhead: -0.06,
      pivotDeg: 85,
      leanBackDeg: 16,
    },
    peak: {
      legRollDeg: 85,
      toePointDeg: -10,
      hipAhead: -0.01,
      pivotDeg: 145,
      leanBackDeg: 42,
      armSwing: 0.6,
    },
  }),
  roundhouse: (foldDeg) => ({
    chamber: {
      legRaiseDeg: 90 - foldDeg / 1.5,
      legOutDeg: foldDeg * 0.6,
      legRollDeg: 40,
      toePointDeg: 45,
      hipAhead: -0.07,
      pivotDeg: 65,
      leanBackDeg: 14,
      armSwing: 0.3,
    },
    peak: { legRollDeg: 75, toePointDeg: 60, hipAhead: -0.03, pivotDeg: 115, leanBackDeg: 34, armSwing: 1 },
  }),
};

/** How long the knee takes to refold, so that the snap time comes out as asked on an eased curve. */
function refoldMs({ chamberDeg, extensionDeg, refoldGapDeg, snapMs }: KickerOptions): number {
  const rangeDeg = extensionDeg - chamberDeg;
  const neededShare = Math.max(1, rangeDeg - RECOIL_GAP_DEG) / Math.max(1, rangeDeg - refoldGapDeg);
  return neededShare > 1 ? snapMs / neededShare : (snapMs * Math.PI) / Math.acos(1 - 2 * neededShare);
}

/** Stance, chamber, peak, refold and stance again, timed from the peak. */
export function keyPostures(options: KickerOptions): KeyPosture[] {
  const { kickType, chamberDeg, hipTurnDeg, kickHeightDeg, strikeMs } = options;
  const slide = options.driftPct / 100;
  const raised = { ...STANCE, legOutDeg: 0, toePointDeg: 0, supportKneeDeg: 162 };
  const folded = (kneeDeg: number): Posture => {
    const posture = { ...raised, ...STYLES[kickType]((180 - kneeDeg) / 2).chamber };
    const legRaiseDeg = posture.legRaiseDeg + (kickHeightDeg - 96) * 0.7;
    return { ...posture, legRaiseDeg, kneeDeg, hipTurnDeg: hipTurnDeg * 0.65 };
  };
  const peak: Posture = {
    ...raised,
    ...STYLES[kickType](0).peak,
    kneeDeg: options.extensionDeg,
    legRaiseDeg: kickHeightDeg,
    supportKneeDeg: 166,
    hipTurnDeg,
    slide,
  };
  const backMs = refoldMs(options);
  return [
    { tMs: -strikeMs - LIFT_MS, posture: STANCE },
    { tMs: -strikeMs, posture: folded(chamberDeg) },
    { tMs: 0, posture: peak },
    { tMs: backMs, posture: { ...folded(chamberDeg + options.refoldGapDeg), slide } },
    { tMs: backMs + STEP_DOWN_MS, posture: { ...STANCE, slide } },
  ];
}
