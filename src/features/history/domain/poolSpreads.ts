import { sum } from '@/shared/utils/numbers';

import type { Spread } from './history.types';

/** The spread of all the groups' kicks taken together. */
export function poolSpreads(groups: readonly Spread[]): Spread {
  const count = sum(groups.map((group) => group.count));
  // Kicks have whole values, so rounding restores each exact total and an average of 70.5 never reads 70.4999.
  const mean = sum(groups.map((group) => Math.round(group.count * group.mean))) / count;
  const squares = sum(groups.map((group) => group.count * (group.deviation ** 2 + (group.mean - mean) ** 2)));
  return { count, mean, deviation: Math.sqrt(squares / count) };
}
