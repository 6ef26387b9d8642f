import type { KickResult, KickType } from '@/features/kick';
import type { Side } from '@/features/pose';

/** Times are milliseconds since 1970. */
export interface Kick extends KickResult {
  id: string;
  sessionId: string;
  kickType: KickType;
  recordedAt: number;
  /** Packed; `unpackPose` gives its points. */
  peakPose: string;
}

export interface SessionPlan {
  kickType: KickType;
  leadSide: Side;
  drillId: string | null;
}

export interface SessionHeader extends SessionPlan {
  id: string;
  startedAt: number;
  /** Null until the session is ended. */
  endedAt: number | null;
}

/** What is stored: a session's header and some of its kicks. */
export interface SessionPage {
  session: SessionHeader;
  kicks: Kick[];
}

/** A session is replaced when it changes and never otherwise, so its identity can key a cache. */
export interface Session extends SessionHeader {
  /** For a session that was never ended, the time of its last kick. */
  endedAt: number;
  /** Oldest first, and never empty. */
  kicks: readonly Kick[];
}

export type Bests = Partial<Record<KickType, Kick>>;
