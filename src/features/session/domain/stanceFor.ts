import { drawStance, type KickType } from '@/features/kick';
import { OTHER_SIDE, type PosePoint, type Side } from '@/features/pose';
import type { Preferences } from '@/features/settings';

export type StanceChoices = Pick<Preferences, 'leadSide' | 'cameraSide'>;

/** Of the picture's height. */
const BODY_SIZE = 0.6;
const FLOOR_Y = 0.8;

/** Where to stand in an unmirrored picture of this shape, with room left on the target's side. */
export function stanceFor(
  kickType: KickType,
  { leadSide, cameraSide }: StanceChoices,
  aspect: number,
): PosePoint[] {
  const rearLeg: Side = OTHER_SIDE[leadSide];
  return drawStance({
    kickType,
    side: rearLeg,
    // Someone who shows the camera their left side faces the picture's left.
    direction: cameraSide,
    width: aspect,
    height: 1,
    bodySize: BODY_SIZE,
    floorY: FLOOR_Y,
  });
}
