import { KICK_NAMES } from '@/features/kick';

import type { Filters } from '../history.types';

/** "No side kicks with your left leg yet". */
export function noMatchesTitle({ kickType, side }: Filters): string {
  const kick = kickType ? KICK_NAMES[kickType].toLowerCase() : 'kick';
  return `No ${kick}s${side ? ` with your ${side} leg` : ''} yet`;
}
