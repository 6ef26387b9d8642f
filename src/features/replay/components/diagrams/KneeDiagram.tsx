import { Path } from 'react-native-svg';

import { legPath, polar, RAD_PER_DEG, type Point } from '@/shared/figure';
import { usePalette } from '@/theme';

import { CorrectedLeg } from '../stage/CorrectedLeg';

const BONE_PX = 44;
const BODY_PX = BONE_PX / 0.245;
const THIGH_RAD = -0.1;

function legAt(hip: Point, kneeDeg: number) {
  const knee = polar(hip, THIGH_RAD, BONE_PX);
  const shinRad = (180 - kneeDeg) * RAD_PER_DEG + THIGH_RAD;
  const ankle = polar(knee, shinRad, BONE_PX);
  return [hip, knee, ankle, polar(ankle, shinRad + 0.7, 4), polar(ankle, shinRad - 0.9, 15)];
}

/** The knee's true angle, seen square on, which the camera's view of a turning kick is not. */
export function KneeDiagram({ measuredDeg, targetDeg }: { measuredDeg: number; targetDeg: number }) {
  const palette = usePalette();
  const folded = Math.min(measuredDeg, targetDeg) < 90;
  const hip = { x: Math.max(measuredDeg, targetDeg) < 105 ? 32 : 14, y: folded ? 18 : 33 };
  return (
    <>
      <CorrectedLeg leg={legAt(hip, targetDeg)} size={BODY_PX} shinOnly />
      <Path d={legPath(legAt(hip, measuredDeg), BODY_PX)} fill={palette.brand} />
    </>
  );
}
