import { ATTRIBUTES, TIERS } from '@/features/fighter';
import { KICK_TYPES } from '@/features/kick';
import type { CodeFormat } from '@/shared/codes/codeFormat';
import { nameRule } from '@/shared/rules/nameRule';
import type { Rule } from '@/shared/rules/rule.types';
import { listOf, NOT_VALID, oneOf, orNull, recordOf, SCORE_RULE, shape } from '@/shared/rules/rules';

import type { ProgressReport, WeeklyAverage } from './coach.types';

export const REPORT_WEEKS = 26;
export const DISPLAY_NAME_RULE = nameRule(30);

const WEEK = /^\d{4}-W(0[1-9]|[1-4]\d|5[0-3])$/;

const averageList = listOf(
  shape<WeeklyAverage>({
    week: (input) => (typeof input === 'string' && WEEK.test(input) ? { value: input } : NOT_VALID),
    kickType: oneOf(KICK_TYPES),
    avg: SCORE_RULE,
  }),
);

/** At most `REPORT_WEEKS` weeks, each with one average for a kick type. */
const weeklyAverages: Rule<WeeklyAverage[]> = (input) => {
  const { value } = averageList(input);
  if (!value) return NOT_VALID;
  const weeks = new Set(value.map(({ week }) => week));
  const slots = new Set(value.map(({ week, kickType }) => week + kickType));
  return weeks.size <= REPORT_WEEKS && slots.size === value.length ? { value } : NOT_VALID;
};

export const REPORT_CODE: CodeFormat<ProgressReport> = {
  kind: 'report',
  rule: shape<ProgressReport>({
    name: DISPLAY_NAME_RULE,
    tier: oneOf(TIERS),
    bests: recordOf(KICK_TYPES, orNull(SCORE_RULE)),
    attributes: recordOf(ATTRIBUTES, orNull(SCORE_RULE)),
    weeklyAverages,
  }),
};
