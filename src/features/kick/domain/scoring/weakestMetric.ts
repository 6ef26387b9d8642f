import type { Metric, Subscores } from '../kick.types';
import { CLEAN_SUBSCORE } from './targets';

/** Ties go to the earlier: the order in which a kick is built, from the floor up. */
const TIE_ORDER: Metric[] = ['support', 'chamber', 'hipTurn', 'extension', 'snap'];

/** The metric that the cue corrects, or null for a clean kick. */
export function weakestMetric(subscores: Subscores): Metric | null {
  const weakest = TIE_ORDER.reduce((a, b) => (subscores[b] < subscores[a] ? b : a));
  return subscores[weakest] >= CLEAN_SUBSCORE ? null : weakest;
}
