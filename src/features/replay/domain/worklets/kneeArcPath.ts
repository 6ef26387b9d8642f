import { bearingRad, polar, xy, type Body } from '@/shared/figure';

/** In body heights. */
const RADIUS = 0.105;
/** Straighter than this, tracking noise would flip the arc from one side of the leg to the other. */
const NEARLY_STRAIGHT_RAD = 0.9 * Math.PI;

/** The wedge between thigh and shin. */
export function kneeArcPath({ kickingLeg: [hip, knee, ankle], size }: Body, facing: number): string {
  'worklet';
  const fromRad = bearingRad(knee, hip);
  const toRad = bearingRad(knee, ankle);
  const clockwiseRad = (toRad - fromRad + 2 * Math.PI) % (2 * Math.PI);
  const straight = Math.min(clockwiseRad, 2 * Math.PI - clockwiseRad) > NEARLY_STRAIGHT_RAD;
  const clockwise = straight ? facing < 0 : clockwiseRad < Math.PI;
  const large = clockwise === clockwiseRad > Math.PI;
  const radius = RADIUS * size;
  const arc = `A${xy({ x: radius, y: radius })} 0 ${Number(large)} ${Number(clockwise)}`;
  return `M${xy(knee)}L${xy(polar(knee, fromRad, radius))}${arc} ${xy(polar(knee, toRad, radius))}Z`;
}
