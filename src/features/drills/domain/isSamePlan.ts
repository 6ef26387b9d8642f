import type { DrillPlan } from './drill.types';

/** A code carries no id: two drills are the same drill when they ask for the same thing under the same name. */
export function isSamePlan(a: DrillPlan, b: DrillPlan): boolean {
  return (
    a.name === b.name &&
    a.kickType === b.kickType &&
    a.targetCount === b.targetCount &&
    a.minScore === b.minScore
  );
}
