/**
 * The cheapest way to keep or swap the labels of each of `count` frames, by dynamic programming.
 * `ownCost` prices one frame's choice, and `stepCost` the move to it from the previous frame's.
 */
export function chooseSwaps(
  count: number,
  ownCost: (frame: number, swapped: boolean) => number,
  stepCost: (frame: number, swapped: boolean, previousSwapped: boolean) => number,
): boolean[] {
  const choices = [false, true];
  const cameFromSwap: boolean[][] = [];
  let totals = choices.map((swapped) => ownCost(0, swapped));
  for (let frame = 1; frame < count; frame += 1) {
    const routes = choices.map((swapped) =>
      choices.map((previous, i) => totals[i] + stepCost(frame, swapped, previous)),
    );
    cameFromSwap[frame] = routes.map(([kept, swapped]) => swapped < kept);
    totals = routes.map((costs, i) => Math.min(...costs) + ownCost(frame, choices[i]));
  }
  const swaps = [totals[1] < totals[0]];
  for (let frame = count - 1; frame > 0; frame -= 1) swaps.unshift(cameFromSwap[frame][Number(swaps[0])]);
  return swaps;
}
