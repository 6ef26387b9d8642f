import { SHORT_KICK_NAMES } from '@/features/kick';
import { counted } from '@/shared/utils/wording';

import type { DrillPlan } from './drill.types';

/** "3 roundhouse kicks scoring 60 or more". */
export function describeDrill({ kickType, targetCount, minScore }: DrillPlan): string {
  const kicks = counted(targetCount, `${SHORT_KICK_NAMES[kickType].toLowerCase()} kick`);
  if (minScore === 0) return `${kicks}, any score`;
  return `${kicks} scoring ${minScore}${minScore < 100 ? ' or more' : ''}`;
}
