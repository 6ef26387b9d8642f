import type { KickType, Measures, Metric } from '../kick.types';
import { IDEAL_HIP_TURN_DEG } from './targets';

/** A metric, with hip turn split by the way it misses. */
export type Fault = Exclude<Metric, 'hipTurn'> | 'underTurn' | 'overTurn';

export const CLEAN_CUE = 'Clean kick — repeat it';

/** Hip turn starts at 0°, which is ideal for a front kick, so it cannot turn too little. */
export type ByFault<T> = { [K in KickType]: Record<Exclude<Fault, 'underTurn'>, T> & { underTurn?: T } };

export const CUES: ByFault<string> = {
  front_snap: {
    chamber: 'Tuck your heel in before you kick',
    extension: 'Reach all the way out, knee soft',
    overTurn: 'Keep your hips facing the target',
    support: 'Keep your standing foot planted',
    snap: 'Snap it back as fast as it went out',
  },
  side: {
    chamber: 'Fold your leg tight before you push',
    extension: 'Push your heel all the way out',
    underTurn: 'Turn your hip over, heel to the target',
    overTurn: "Stop side-on, don't show your back",
    support: "Pivot on the spot, don't hop",
    snap: 'Pull your knee back in before you land',
  },
  roundhouse: {
    chamber: 'Fold your leg before you swing',
    extension: 'Kick through the target, knee soft',
    underTurn: 'Drive your hips through',
    overTurn: 'Stop your hips at the target',
    support: "Pivot on the ball of your foot, don't hop",
    snap: 'Fold your leg back before you land',
  },
};

/** The entry of a cue table that corrects `metric` in a kick with these measures. */
export function entryFor<T>(table: ByFault<T>, kickType: KickType, metric: Metric, measures: Measures): T {
  const entries = table[kickType];
  if (metric !== 'hipTurn') return entries[metric];
  const turnedTooLittle = measures.hipTurnDeg < IDEAL_HIP_TURN_DEG[kickType].low;
  return (turnedTooLittle && entries.underTurn) || entries.overTurn;
}
