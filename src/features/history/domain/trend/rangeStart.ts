import { subMonths } from 'date-fns/subMonths';
import { subWeeks } from 'date-fns/subWeeks';

import type { TrendRange } from '../history.types';

/** `today` is the day's first moment. */
export function rangeStart(range: TrendRange, today: number): number {
  if (range === 'allTime') return -Infinity;
  return (range === 'fourWeeks' ? subWeeks(today, 4) : subMonths(today, 6)).getTime();
}
