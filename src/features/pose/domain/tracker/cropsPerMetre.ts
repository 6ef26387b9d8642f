import { distance } from '../distance';
import type { Pixel } from './tracker.types';

/** Shoulders, hips, knees and ankles. */
const MAIN_JOINTS = [11, 12, 23, 24, 25, 26, 27, 28];

function spread(points: Pixel[]): number {
  'worklet';
  const x = points.reduce((sum, point) => sum + point.x, 0) / points.length;
  const y = points.reduce((sum, point) => sum + point.y, 0) / points.length;
  return points.reduce((sum, point) => sum + distance(point, { x, y }), 0);
}

/** The body's size in fractions of the crop against its size in the model's world output, which is x, y, z in metres. */
export function cropsPerMetre(places: Pixel[], world: Float32Array): number {
  'worklet';
  return (
    spread(MAIN_JOINTS.map((joint) => places[joint])) /
    spread(MAIN_JOINTS.map((joint) => ({ x: world[3 * joint], y: world[3 * joint + 1] })))
  );
}
