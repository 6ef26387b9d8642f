import { distance } from '../distance';
import type { Pixel } from '../tracker/tracker.types';
import { centreOfHeat } from './centreOfHeat';
import { CELLS, CHANNELS, type Spot } from './heatmap';

/** A joint warms several cells, so every second one is enough to find it. */
const STRIDE_CELLS = 2;
const MIN_LOGIT = -1.5;
const MAX_SPOTS = 3;
/** Warm cells closer than this are one spot. */
const SPOT_RADIUS = 5 / CELLS;

/**
 * Where the heat map sees a joint of either side, hottest first, within `reach` of `centre`.
 * The right side's landmark follows the left side's.
 */
export function hotSpots(heatmap: Float32Array, leftLandmark: number, centre: Pixel, reach: number): Spot[] {
  'worklet';
  const first = (at: number) => Math.max(0, Math.ceil((at - reach) * CELLS));
  const last = (at: number) => Math.min(CELLS - 1, (at + reach) * CELLS);
  const [firstColumn, lastColumn, lastRow] = [first(centre.x), last(centre.x), last(centre.y)];
  const warm: (Pixel & { logit: number; landmark: number })[] = [];
  for (let row = first(centre.y); row <= lastRow; row += STRIDE_CELLS) {
    for (let column = firstColumn; column <= lastColumn; column += STRIDE_CELLS) {
      const at = (row * CELLS + column) * CHANNELS + leftLandmark;
      const side = heatmap[at + 1] > heatmap[at] ? 1 : 0;
      const logit = heatmap[at + side];
      if (logit > MIN_LOGIT)
        warm.push({ x: column / CELLS, y: row / CELLS, logit, landmark: leftLandmark + side });
    }
  }

  const spots: Spot[] = [];
  warm.sort((a, b) => b.logit - a.logit);
  for (let i = 0; i < warm.length && spots.length < MAX_SPOTS; i++) {
    const cell = warm[i];
    if (distance(cell, centre) > reach || spots.some((spot) => distance(spot, cell) <= SPOT_RADIUS)) continue;
    spots.push(centreOfHeat(heatmap, cell.landmark, cell));
  }
  return spots;
}
