import { bearingRad, polar, type Body, type Box, type Point } from '@/shared/figure';
import { clamp } from '@/shared/utils/numbers';

export const KNEE_LABEL = { width: 46, height: 24 };

/** The sine of the leg's angle above level at which the kneecap comes too near the chest and head. */
const HIGH_KICK_RISE = 0.4;

/** The centre of the knee's number: off the kneecap, or beyond the arc of a high kick, and inside the box. */
export function kneeLabelSpot(
  { kickingLeg: [hip, knee, ankle], size }: Body,
  facing: number,
  box: Box,
): Point {
  'worklet';
  const legRad = bearingRad(hip, ankle);
  const high = Math.sin(legRad) < -HIGH_KICK_RISE;
  const outRad = legRad + ((high ? facing : -facing) * Math.PI) / 2;
  const { x, y } = polar(knee, outRad, (high ? 0.105 : 0.06) * size + 17 + 11 * Math.abs(Math.cos(outRad)));
  return {
    x: clamp(x, KNEE_LABEL.width / 2, box.width - KNEE_LABEL.width / 2),
    y: clamp(y, KNEE_LABEL.height / 2, box.height - KNEE_LABEL.height / 2),
  };
}
