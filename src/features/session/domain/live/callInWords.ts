import type { Call } from './live.types';

/** "71, new best. Drive your hips through". */
export function callInWords(call: Call): string {
  if (call.type === 'refusal') return call.message;
  return `${call.score}${call.isNewBest ? ', new best' : ''}. ${call.cue}`;
}
