import { sigmoid } from '../tracker/sigmoid';
import type { Pixel } from '../tracker/tracker.types';
import { CELLS, CHANNELS, type Spot } from './heatmap';

const REACH_CELLS = 3;

/** The centre of a landmark's heat close around a place, with the highest heat there. */
export function centreOfHeat(heatmap: Float32Array, landmark: number, around: Pixel): Spot {
  'worklet';
  const column = Math.floor(around.x * CELLS);
  const row = Math.floor(around.y * CELLS);
  const lastColumn = Math.min(CELLS - 1, column + REACH_CELLS);
  const lastRow = Math.min(CELLS - 1, row + REACH_CELLS);
  let total = 0;
  let peak = 0;
  let sumX = 0;
  let sumY = 0;
  for (let r = Math.max(0, row - REACH_CELLS); r <= lastRow; r++) {
    for (let c = Math.max(0, column - REACH_CELLS); c <= lastColumn; c++) {
      const heat = sigmoid(heatmap[(r * CELLS + c) * CHANNELS + landmark]);
      total += heat;
      sumX += heat * c;
      sumY += heat * r;
      if (heat > peak) peak = heat;
    }
  }
  return total > 0
    ? { x: sumX / total / CELLS, y: sumY / total / CELLS, heat: peak }
    : { x: around.x, y: around.y, heat: 0 };
}
