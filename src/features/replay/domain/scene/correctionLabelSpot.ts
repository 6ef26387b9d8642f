import { between, type Box, type Point } from '@/shared/figure';

import type { Correction, Scene } from '../replay.types';
import { KNEE_LABEL, kneeLabelSpot } from '../worklets/kneeLabelSpot';
import { clearSpot } from './clearSpot';

/** Beside the corrected foot or the arrow, clear of the body and of the knee's number. */
export function correctionLabelSpot(
  { track, facing, box }: Scene,
  correction: Correction,
  label: Box,
): Point {
  const { frame, joint, leg, arrow } = correction;
  const body = track.bodies[frame];
  const along = (joints: Point[], thickness: number) =>
    joints.slice(1).flatMap((end, i) =>
      [0, 0.33, 0.67, 1].map((share) => ({
        ...between(joints[i], end, share),
        radius: thickness * body.size + 2,
      })),
    );
  const obstacles = [
    ...along([body.head, body.nearArm[0], body.supportLeg[0], body.kickingLeg[0], body.farArm[0]], 0.065),
    ...[body.nearArm, body.farArm].flatMap((arm) => along(arm, 0.05)),
    ...[body.kickingLeg, body.supportLeg, leg ?? [], arrow ?? []].flatMap((limb) => along(limb, 0.035)),
    { ...joint, radius: 0.09 * body.size },
    { ...kneeLabelSpot(body, facing, box), radius: KNEE_LABEL.width / 2 + 4 },
  ];
  return clearSpot(leg?.[2] ?? arrow?.[2] ?? joint, label, obstacles, box);
}
