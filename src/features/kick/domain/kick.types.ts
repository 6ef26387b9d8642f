import type { PoseFrame, Side } from '@/features/pose';

export const KICK_TYPES = ['front_snap', 'side', 'roundhouse'] as const;
export type KickType = (typeof KICK_TYPES)[number];

export const METRICS = ['chamber', 'extension', 'hipTurn', 'support', 'snap'] as const;
export type Metric = (typeof METRICS)[number];

/** Whole numbers from 0 to 100. */
export type Subscores = Record<Metric, number>;

/** What the body did. None of it depends on the kick type, so a kick can be rescored as another type. */
export interface Measures {
  chamberDeg: number;
  extensionDeg: number;
  /** 0 with the hips facing the target, 90 side-on, 180 facing away. */
  hipTurnDeg: number;
  /** Percent of body height. */
  driftPct: number;
  /** Null when the knee never bends back. */
  snapMs: number | null;
}

export interface Grade {
  /** A whole number from 0 to 100. */
  score: number;
  subscores: Subscores;
  cue: string;
}

/** Everything about a scored kick except its frames. */
export interface KickResult extends Grade {
  side: Side;
  measures: Measures;
  /** False when the knee never refolded to the chamber angle + 20°. */
  fullRecoil: boolean;
  /** The key frames index the clip's frames, and chamber < peak < recoil. */
  chamberFrame: number;
  peakFrame: number;
  recoilFrame: number;
  /** Body heights a second. */
  peakFootSpeed: number;
  chamberToPeakMs: number;
  durationMs: number;
  /** The picture's width divided by its height. */
  aspect: number;
}

/** The movement of the support foot that `driftPct` measures. */
export interface SupportSlide {
  /** The index of the point that was measured: the support ankle or toe. */
  point: number;
  fromFrame: number;
  toFrame: number;
}

/** The repaired frames that were scored, which is what Replay shows. */
export interface KickClip {
  /** At most 90, each with all 33 points. */
  frames: PoseFrame[];
  /** The kicking knee's angle in each frame. On the chamber and peak frames it is the measure. */
  kneeDeg: number[];
  slide: SupportSlide;
}

export type ScoredKick = KickResult & KickClip;

export type DiscardReason = 'lost' | 'headOn' | 'bent' | 'long' | 'short' | 'low';

export interface Discard {
  tMs: number;
  reason: DiscardReason;
  /** For `lost`: the kicking foot left the picture. */
  footLeftPicture?: boolean;
}

export type KickEvent = { type: 'kick'; kick: ScoredKick } | { type: 'discard'; discard: Discard };

/** Finds and scores kicks in a stream of frames, live or from a file. */
export interface KickAnalyzer {
  /** Takes the next frame and returns what ended with it, usually nothing. */
  push(frame: PoseFrame, aspect: number): KickEvent[];
  /** Ends the stream. A kick that has landed is scored; one still in the air is not. */
  finish(): KickEvent[];
  /** Whether a kick is under way. */
  isKicking(): boolean;
}
