import { POINT_COUNT } from '../landmarks';
import type { PosePoint } from '../pose.types';
import { cropToPicture } from './cropToPicture';
import { outputOfLength } from './outputOfLength';
import { pixelsPerMetre } from './pixelsPerMetre';
import { HEATMAP_LENGTH, refineOnHeatmap } from './refineOnHeatmap';
import { sigmoid } from './sigmoid';
import type { BodyAxis, Crop, Picture, Pixel } from './tracker.types';

export const LANDMARKS_SIDE_PX = 256;

/** The body's points, then the two of its axis, then four that are not used. */
const LANDMARK_COUNT = 39;
/** x, y, z, visibility and presence. */
const VALUES_PER_LANDMARK = 5;
const MIN_PERSON_SCORE = 0.5;

/** The body in the crop, or null when the model sees none. */
export function readLandmarks(
  outputs: ArrayBuffer[],
  crop: Crop,
  { width, height }: Picture,
): { points: PosePoint[]; axis: BodyAxis } | null {
  'worklet';
  if (!(outputOfLength(outputs, 1)[0] >= MIN_PERSON_SCORE)) return null;
  const values = outputOfLength(outputs, LANDMARK_COUNT * VALUES_PER_LANDMARK);
  const world = outputOfLength(outputs, LANDMARK_COUNT * 3);
  const heatmap = outputOfLength(outputs, HEATMAP_LENGTH);

  const pixels: Pixel[] = [];
  for (let i = 0; i < POINT_COUNT + 2; i++) {
    const at = i * VALUES_PER_LANDMARK;
    const { x, y } = refineOnHeatmap(
      heatmap,
      i,
      values[at] / LANDMARKS_SIDE_PX,
      values[at + 1] / LANDMARKS_SIDE_PX,
    );
    pixels.push(cropToPicture(crop, x, y));
  }
  // The model's own depth in the picture is three to four times too deep, so the world's is scaled to it.
  const widthsPerMetre = pixelsPerMetre(pixels, world) / width;
  return {
    points: pixels.slice(0, POINT_COUNT).map(({ x, y }, i) => ({
      x: x / width,
      y: y / height,
      z: world[3 * i + 2] * widthsPerMetre,
      v: sigmoid(values[i * VALUES_PER_LANDMARK + 3]),
    })),
    axis: { hips: pixels[POINT_COUNT], top: pixels[POINT_COUNT + 1] },
  };
}
