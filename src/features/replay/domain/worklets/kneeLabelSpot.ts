import { bearingRad, polar, type Body, type Box, type Point } from '@/shared/figure';
import { clamp } from '@/shared/utils/numbers';

export const KNEE_LABEL = { width: 46, height: 24 };

/** The centre of the knee's number: off the kneecap, and inside the box. */
export function kneeLabelSpot(
  { kickingLeg: [hip, knee, ankle], size }: Body,
  facing: number,
  box: Box,
): Point {
  'worklet';
  const outRad = bearingRad(hip, ankle) - (facing * Math.PI) / 2;
  const { x, y } = polar(knee, outRad, 0.06 * size + 17 + 11 * Math.abs(Math.cos(outRad)));
  return {
    x: clamp(x, KNEE_LABEL.width / 2, box.width - KNEE_LABEL.width / 2),
    y: clamp(y, KNEE_LABEL.height / 2, box.height - KNEE_LABEL.height / 2),
  };
}
