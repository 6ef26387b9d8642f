/** The indexes from `from` to `to`, both included. */
export function span(from: number, to: number): number[] {
  const indexes = [];
  for (let index = from; index <= to; index += 1) indexes.push(index);
  return indexes;
}

/** The first item with the least cost. */
export function leastBy<T>(items: readonly T[], cost: (item: T) => number): T {
  const costs = items.map(cost);
  return items[Math.max(0, costs.indexOf(Math.min(...costs)))];
}

/** The indexes of the times within `reachMs` of the one at `index`, itself included. */
export function around(timesMs: number[], index: number, reachMs: number): number[] {
  let [from, to] = [index, index];
  while (timesMs[index] - timesMs[from - 1] <= reachMs) from -= 1;
  while (timesMs[to + 1] - timesMs[index] <= reachMs) to += 1;
  return span(from, to);
}

/** The steps between neighbouring times. */
export function intervalsMs(timesMs: number[]): number[] {
  return timesMs.slice(1).map((tMs, i) => tMs - timesMs[i]);
}
