import { clamp, lerp, rateBetween } from '@/shared/utils/numbers';

import { lineOfSight } from '../body/perspective';
import type { Take } from '../body/pose.types';
import { cross, DEG_PER_RAD, dot, minus, unit, type Vector } from '../body/vector';
import { pathOf } from '../series/curves';
import { DEPTH } from '../thresholds';
import { bendsByReach } from './bendsByReach';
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
 * The kicking knee's angle in each pose. Near straight, depth noise fakes a bend in any direction, so a bend must
 * be backed up: by the knee's hinge, which the well-folded frames nearby show, or by a reach that falls short.
 */
export function kneeAngles(take: Take, legs: LegInSpace[], doubt: number): number[] {
  const { timesMs, aspect } = take;
  const bones = legs.map(({ hip, knee, ankle }) => [unit(minus(knee, hip)), unit(minus(ankle, knee))]);
  const folds = bones.map(([thigh, shin]) => cross(thigh, shin));
  const hingeAt = pathOf(timesMs, folds, DEPTH.hingeMs);
  const reachBendsDeg = bendsByReach(take, legs);
  return bones.map(([thigh, shin], i) => {
    const cosine = clamp(dot(thigh, shin), -1, 1);
    const readDeg = DEG_PER_RAD * Math.acos(cosine);
    const phantomSine = cosine * Math.sin(DEPTH.phantomBendDeg / DEG_PER_RAD);
    const sine = hingedSine(
      folds[i],
      unit(hingeAt(timesMs[i])),
      lineOfSight(legs[i].knee, aspect),
      phantomSine,
    );
    const backedDeg = Math.max(DEG_PER_RAD * Math.atan2(sine, cosine), Math.min(readDeg, reachBendsDeg[i]));
    const couldBeNoise = rateBetween(readDeg, DEPTH.phantomBendDeg, DEPTH.certainBendDeg) / 100;
    return Math.max(DEPTH.tightestKneeDeg, 180 - lerp(readDeg, backedDeg, doubt * couldBeNoise));
  });
}
