import { sigmoid } from './sigmoid';
import type { Pixel } from './tracker.types';

const CELLS = 64;
const CHANNELS = 39;
export const HEATMAP_LENGTH = CELLS * CELLS * CHANNELS;

const REACH_CELLS = 3;
const MIN_HEAT = 0.5;

/** Moves a landmark, in fractions of the crop, to the centre of the heat around it, if there is enough. */
export function refineOnHeatmap(heatmap: Float32Array, landmark: number, x: number, y: number): Pixel {
  'worklet';
  const column = Math.floor(x * CELLS);
  const row = Math.floor(y * CELLS);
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
  return peak >= MIN_HEAT ? { x: sumX / total / CELLS, y: sumY / total / CELLS } : { x, y };
}
