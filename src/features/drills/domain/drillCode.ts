import { KICK_TYPES } from '@/features/kick';
import type { CodeFormat } from '@/shared/codes/codeFormat';
import { nameRule } from '@/shared/rules/nameRule';
import type { Rules } from '@/shared/rules/rule.types';
import { oneOf, SCORE_RULE, shape, wholeNumber } from '@/shared/rules/rules';

import type { DrillPlan } from './drill.types';

export const DRILL_RULES: Rules<DrillPlan> = {
  name: nameRule(40),
  kickType: oneOf(KICK_TYPES),
  targetCount: wholeNumber(1, 100),
  minScore: SCORE_RULE,
};

export const DRILL_CODE: CodeFormat<DrillPlan> = { kind: 'drill', rule: shape(DRILL_RULES) };
