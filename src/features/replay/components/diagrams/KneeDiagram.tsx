import { Path } from 'react-native-svg';

import { legPath, polar, RAD_PER_DEG } from '@/shared/figure';
import { usePalette } from '@/theme';

import { CorrectedLeg } from '../stage/CorrectedLeg';

const BONE_PX = 44;
const BODY_PX = BONE_PX / 0.245;
const HIP = { x: 14, y: 22 };

function legAt(kneeDeg: number) {
  const knee = polar(HIP, -0.1, BONE_PX);
  const shinRad = (180 - kneeDeg) * RAD_PER_DEG - 0.1;
  const ankle = polar(knee, shinRad, BONE_PX);
  return [HIP, knee, ankle, polar(ankle, shinRad + 0.7, 4), polar(ankle, shinRad - 0.9, 15)];
}

/** The knee's true angle, seen square on, which the camera's view of a turning kick is not. */
export function KneeDiagram({ measuredDeg, targetDeg }: { measuredDeg: number; targetDeg: number }) {
  const palette = usePalette();
  return (
    <>
      <CorrectedLeg leg={legAt(targetDeg)} size={BODY_PX} />
      <Path d={legPath(legAt(measuredDeg), BODY_PX)} fill={palette.brand} />
    </>
  );
}
