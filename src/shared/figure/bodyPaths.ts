import { capsule } from './capsule';
import type { Body, BodyPart, Point } from './figure.types';
import { between } from './points';

/** Capsules from each joint to the next. Radii are in body heights. */
function chain(joints: Point[], radii: number[], size: number): string {
  'worklet';
  let path = '';
  for (let i = 1; i < joints.length; i++) {
    path += capsule(joints[i - 1], radii[i - 1] * size, joints[i], radii[i] * size);
  }
  return path;
}

/** A leg from the knee down. */
export function shinPath([, knee, ankle, heel, toe]: Point[], size: number): string {
  'worklet';
  const calf = between(knee, ankle, 0.3);
  const instep = between(ankle, heel, 0.35);
  return (
    chain([knee, calf, ankle], [0.031, 0.032, 0.019], size) +
    chain([ankle, heel, toe, instep], [0.019, 0.018, 0.012, 0.024], size)
  );
}

export function legPath(leg: Point[], size: number): string {
  'worklet';
  return chain(leg.slice(0, 2), [0.05, 0.031], size) + shinPath(leg, size);
}

function armPath([shoulder, elbow, wrist]: Point[], size: number): string {
  'worklet';
  const fist = between(elbow, wrist, 1.17);
  return chain([shoulder, elbow, wrist, fist], [0.03, 0.023, 0.017, 0.025], size);
}

function trunkPath({ head, nearArm, farArm, kickingLeg, supportLeg, size }: Body): string {
  'worklet';
  const neck = between(nearArm[0], farArm[0], 0.5);
  const pelvis = between(kickingLeg[0], supportLeg[0], 0.5);
  const chest = between(neck, pelvis, 0.2);
  const waist = between(neck, pelvis, 0.72);
  const flank = (shoulder: Point) => chain([between(shoulder, chest, 0.2), waist], [0.04, 0.052], size);
  const hip = (joint: Point) => chain([waist, joint], [0.052, 0.049], size);
  return (
    chain([head, head], [0.062, 0.062], size) +
    chain([head, neck], [0.023, 0.026], size) +
    chain([nearArm[0], farArm[0]], [0.03, 0.03], size) +
    chain([chest, waist, pelvis], [0.064, 0.052, 0.054], size) +
    flank(nearArm[0]) +
    flank(farArm[0]) +
    hip(kickingLeg[0]) +
    hip(supportLeg[0])
  );
}

/** A solid body as SVG paths to fill. */
export function bodyPaths(body: Body): Record<BodyPart, string> {
  'worklet';
  return {
    farArm: armPath(body.farArm, body.size),
    supportLeg: legPath(body.supportLeg, body.size),
    trunk: trunkPath(body),
    kickingLeg: legPath(body.kickingLeg, body.size),
    nearArm: armPath(body.nearArm, body.size),
  };
}

/** The whole body as one shape. */
export function silhouettePath(body: Body): string {
  'worklet';
  return Object.values(bodyPaths(body)).join('');
}
