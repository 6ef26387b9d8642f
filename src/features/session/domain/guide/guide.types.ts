/** How the body sits in the picture. The guide is green only for `ready`. */
export type Framing = 'ready' | 'nobody' | 'tooNear' | 'tooFar' | 'dim';

export interface Reading {
  tMs: number;
  framing: Framing;
}

export interface Guide {
  shown: Framing;
  /** What the latest frames read since `shown` last changed, oldest first. */
  readings: readonly Reading[];
}

export interface Pace {
  tooSlow: boolean;
  /** The times of the latest unbroken run of frames with a body in them. */
  timesMs: readonly number[];
}
