import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { memoizeByObject } from '@/shared/utils/memoizeByObject';

import type { SessionHeader } from './journal.types';

export interface Week {
  /** Such as "2027-W01". Keys sort in time order. */
  key: string;
  /** Monday's first moment, local time. */
  startsAt: number;
}

/** The ISO week, in local time, in which a session started. Lists, charts and reports all use this rule. */
export const weekOf = memoizeByObject(({ startedAt }: Pick<SessionHeader, 'startedAt'>): Week => ({
  key: `${getISOWeekYear(startedAt)}-W${String(getISOWeek(startedAt)).padStart(2, '0')}`,
  startsAt: startOfISOWeek(startedAt).getTime(),
}));
