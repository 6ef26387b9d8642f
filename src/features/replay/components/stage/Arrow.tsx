import { Path } from 'react-native-svg';

import { bearingRad, polar, xy, type Point } from '@/shared/figure';

const BARB_PX = 8;
const BARB_RAD = 0.55;

/** A curve from the first point, toward the second, to the third. */
export function Arrow({ points: [from, bow, to], color }: { points: Point[]; color: string }) {
  const [left, right] = [-BARB_RAD, BARB_RAD].map((rad) => xy(polar(to, bearingRad(to, bow) + rad, BARB_PX)));
  return (
    <Path
      d={`M${xy(from)}Q${xy(bow)} ${xy(to)}M${left}L${xy(to)}L${right}`}
      fill="none"
      stroke={color}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
