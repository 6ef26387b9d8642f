import { journal } from '@/features/journal';
import type { BannerProps } from '@/shared/ui/Banner';

import { describeDrill } from '../domain/describeDrill';
import type { DrillPlan } from '../domain/drill.types';
import { progressOf } from '../domain/progressOf';
import { addDrill, findDrill } from '../store/drills.store';

/** An active drill is left as it is, and a completed one starts again. Null if it could not be stored. */
export async function importDrill(plan: DrillPlan): Promise<BannerProps | null> {
  const known = findDrill(plan, 'imported');
  const progress = known && progressOf(known, journal.sessions());
  if (progress?.status === 'active') {
    return {
      tone: 'note',
      message: `“${plan.name}” is already active`,
      detail: `Nothing changed: you have done ${progress.completedCount} of ${plan.targetCount}.`,
    };
  }
  if (!(await addDrill(plan, 'imported'))) return null;
  return {
    tone: 'success',
    message: known ? `Started “${plan.name}” again` : `Added “${plan.name}”`,
    detail: `${describeDrill(plan)}. It is on Home.`,
  };
}
