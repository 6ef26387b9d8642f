import { bodyHeight } from '@/features/kick';
import { POINT_COUNT, TWIN, type PosePoint } from '@/features/pose';

import type { Framing } from './guide.types';

const MIN_CONFIDENCE = 0.5;
/** Of the picture's height. */
const BODY_SHARE = { low: 0.5, high: 0.9 };
/** The model often guesses a cut-off limb to be just inside the picture, so doubt this near an edge is not darkness. */
const EDGE_SHARE = 0.05;

const isInside = ({ x, y }: PosePoint, margin: number) => Math.min(x, y, 1 - x, 1 - y) >= margin;

/** What one frame says about the framing. Side-on the far limbs are hidden, so a point's twin can vouch for it. */
export function readFraming(points: PosePoint[], aspect: number): Framing {
  if (points.length !== POINT_COUNT) return 'nobody';
  const isSure = (i: number) => Math.max(points[i].v, points[TWIN[i]].v) >= MIN_CONFIDENCE;
  const isCutOff = points.some((point, i) => !isInside(point, isSure(i) ? 0 : EDGE_SHARE));
  const share = bodyHeight(points, aspect);
  if (isCutOff || share > BODY_SHARE.high) return 'tooNear';
  if (share < BODY_SHARE.low) return 'tooFar';
  return points.every((_, i) => isSure(i)) ? 'ready' : 'dim';
}
