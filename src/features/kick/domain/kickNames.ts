import { KICK_TYPES, type KickType, type Metric } from './kick.types';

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

export const KICK_TYPE_OPTIONS = KICK_TYPES.map((value) => ({ value, label: SHORT_KICK_NAMES[value] }));

export const METRIC_NAMES: Record<Metric, string> = {
  chamber: 'Chamber',
  extension: 'Extension',
  hipTurn: 'Hip turn',
  support: 'Support',
  snap: 'Snap',
};
