import { clamp, lerp } from '@/shared/utils/numbers';

import { lineOfSight } from '../body/perspective';
import type { Take } from '../body/pose.types';
import { cross, DEG_PER_RAD, dot, minus, unit, type Vector } from '../body/vector';
import { pathOf } from '../series/curves';
import { DEPTH } from '../thresholds';
import type { LegInSpace } from './fitLegDepth';

/**
 * The sine of a knee's bend. `fold` is thigh × shin: the part of it along `sight` is bend that the picture
 * shows, and the rest is bend seen only in depth. Both are readings of one bend about `hinge`, so they are
 * combined by least squares, and what still rests on depth is discounted by the bend that noise can fake.
 */
function hingedSine(fold: Vector, hinge: Vector, sight: Vector, phantomSine: number): number {
  const [shown, facing] = [dot(fold, sight), dot(hinge, sight)];
  const depthWeight = DEPTH.errorRatio ** 2;
  const [fromPicture, fromDepth] = [facing ** 2, depthWeight * (1 - facing ** 2)];
  const fitted =
    (shown * facing + depthWeight * (dot(fold, hinge) - shown * facing)) / (fromPicture + fromDepth);
  const phantom = (phantomSine ** 2 * fromDepth) / (fromPicture + fromDepth);
  return Math.sqrt(Math.max(shown ** 2, Math.min(Math.max(0, fitted) ** 2, dot(fold, fold)) - phantom));
}

/**
 * The kicking knee's angle in each pose. Near straight, depth noise fakes a bend in any direction. But a knee is
 * a hinge, and the well-folded frames nearby show which way it points.
 */
export function kneeAngles({ timesMs, aspect }: Take, legs: LegInSpace[], doubt: number): number[] {
  const bones = legs.map(({ hip, knee, ankle }) => [unit(minus(knee, hip)), unit(minus(ankle, knee))]);
  const folds = bones.map(([thigh, shin]) => cross(thigh, shin));
  const hingeAt = pathOf(timesMs, folds, DEPTH.hingeMs);
  return bones.map(([thigh, shin], i) => {
    const cosine = clamp(dot(thigh, shin), -1, 1);
    const phantomSine = cosine * Math.sin(DEPTH.phantomBendDeg / DEG_PER_RAD);
    const sine = hingedSine(
      folds[i],
      unit(hingeAt(timesMs[i])),
      lineOfSight(legs[i].knee, aspect),
      phantomSine,
    );
    // A knee folded to 90° or less is read well as it is.
    const straightness = clamp(1.5 * cosine, 0, 1);
    return 180 - DEG_PER_RAD * lerp(Math.acos(cosine), Math.atan2(sine, cosine), doubt * straightness);
  });
}
