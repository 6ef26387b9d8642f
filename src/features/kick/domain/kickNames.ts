import type { KickType, Metric } from './kick.types';

export const KICK_NAMES: Record<KickType, string> = {
  front_snap: 'Front snap kick',
  side: 'Side kick',
  roundhouse: 'Roundhouse kick',
};

/** For chips and rows, where the word "kick" is understood. */
export const SHORT_KICK_NAMES: Record<KickType, string> = {
  front_snap: 'Front snap',
  side: 'Side',
  roundhouse: 'Roundhouse',
};

export const METRIC_NAMES: Record<Metric, string> = {
  chamber: 'Chamber',
  extension: 'Extension',
  hipTurn: 'Hip turn',
  support: 'Support',
  snap: 'Snap',
};
