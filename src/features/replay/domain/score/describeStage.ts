import { KICK_NAMES, type Metric } from '@/features/kick';

import type { Comparison, ShownKick } from '../replay.types';
import { correctionLabel } from './correctionLabel';
import { describeMeasure } from './describeMeasure';

/** The moving picture in words. */
export function describeStage(kick: ShownKick, focus: Metric | null, ghost: Comparison | null): string {
  return [
    `${KICK_NAMES[kick.kickType]} with the ${kick.side} leg`,
    focus && `${describeMeasure(kick, focus).measured}. ${correctionLabel(kick, focus)}`,
    ghost && `Over it lies a ghost of ${ghost.name}, which scored ${ghost.kick.score}`,
  ]
    .filter(Boolean)
    .join('. ');
}
