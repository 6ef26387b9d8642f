import type { Pixel } from '../tracker/tracker.types';

/** The landmark model's heat map: for each cell of a square grid over the crop, one logit for each landmark. */
export const CELLS = 64;
export const CHANNELS = 39;
export const HEATMAP_LENGTH = CELLS * CELLS * CHANNELS;

/** A place in fractions of the crop, and how sure the heat map is, from 0 to 1, that a landmark is there. */
export interface Spot extends Pixel {
  heat: number;
}
