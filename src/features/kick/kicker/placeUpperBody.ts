import type { Vector } from '../domain/body/vector';
import { BONES } from './bones';
import { blend, heading, squareTo, turned, UP, walk } from './directions';
import type { Posture } from './kicker.types';

/** Forward, up and sideways from between the ears: inner, middle and outer eye, ear, corner of the mouth. */
const HALF_FACE = [
  [0.048, 0.018, 0.01],
  [0.046, 0.018, 0.018],
  [0.042, 0.018, 0.026],
  [0, 0, 0.042],
  [0.048, -0.024, 0.014],
];
/** Along the forearm and sideways from the wrist: little finger, index finger, thumb. */
const FIST = [
  [0.04, 0.015],
  [0.045, -0.008],
  [0.025, -0.018],
];

/** The five face points, then shoulder, elbow, wrist and the three of the fist. */
type Half = { face: Vector[]; arm: Vector[] };

export function placeUpperBody(
  pelvis: Vector,
  { hipTurnDeg, leanBackDeg, armSwing }: Posture,
): { nose: Vector; support: Half; kicking: Half } {
  const spine = turned(UP, heading(180), leanBackDeg);
  const ahead = squareTo(spine, heading(0));
  const chest = turned(ahead, heading(90), hipTurnDeg * 0.85);
  const across = turned(heading(-90), ahead, hipTurnDeg * 0.85);
  const neck = walk(pelvis, [spine, BONES.trunk]);

  const crown = turned(UP, heading(180), leanBackDeg * 0.5 - 6);
  const head = walk(neck, [crown, BONES.neck]);
  const gaze = squareTo(crown, heading(hipTurnDeg * 0.25));
  const earLine = squareTo(crown, heading(hipTurnDeg * 0.25 - 90));

  const half = (outward: 1 | -1, swing: number): Half => {
    const shoulder = walk(neck, [across, (outward * BONES.shoulders) / 2]);
    const upperArm = blend([spine, -1], [chest, 0.55 - swing], [across, outward * (0.1 + 0.4 * swing)]);
    const forearm = blend(
      [spine, 1 - 2 * swing],
      [chest, 0.45],
      [ahead, 0.2],
      [across, outward * (0.7 * swing - 0.25)],
    );
    const elbow = walk(shoulder, [upperArm, BONES.upperArm]);
    const wrist = walk(elbow, [forearm, BONES.forearm]);
    const knuckles = squareTo(forearm, across);
    return {
      face: HALF_FACE.map(([far, up, out]) => walk(head, [gaze, far], [crown, up], [earLine, outward * out])),
      arm: [
        shoulder,
        elbow,
        wrist,
        ...FIST.map(([far, out]) => walk(wrist, [forearm, far], [knuckles, outward * out])),
      ],
    };
  };
  return { nose: walk(head, [gaze, 0.06]), support: half(-1, 0), kicking: half(1, armSwing) };
}
