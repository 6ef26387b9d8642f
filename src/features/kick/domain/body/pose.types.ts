import type { PosePoint, Side } from '@/features/pose';

/** A frame in square units: x, y and z are all in picture heights, and x and y start at the picture's centre. */
export interface Pose {
  tMs: number;
  points: PosePoint[];
}

/** One side's indexes into a pose's points. */
export interface Leg {
  hip: number;
  knee: number;
  ankle: number;
  heel: number;
  toe: number;
}

export interface Period {
  fromMs: number;
  toMs: number;
}

/** The poses around one lift of a foot, with what is known about the kicker. */
export interface Take {
  poses: Pose[];
  timesMs: number[];
  /** From the first kicking pose to the landing. */
  lift: Period;
  side: Side;
  kicking: Leg;
  support: Leg;
  /** The standing height, in picture heights. */
  height: number;
  aspect: number;
}
