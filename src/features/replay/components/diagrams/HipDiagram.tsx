import { Circle, Line, Path } from 'react-native-svg';

import { IDEAL_HIP_TURN_DEG } from '@/features/kick';
import { capsule, polar, RAD_PER_DEG, xy } from '@/shared/figure';
import { usePalette } from '@/theme';

import type { ShownKick } from '../../domain/replay.types';
import { DIAGRAM } from './diagram';

const CENTRE = { x: 42, y: DIAGRAM.height / 2 };
const RANGE_PX = 36;
const HIP_PX = 22;
const TARGET_X = DIAGRAM.width - 10;

/** The hip line from above, over the range that it should lie in, with the target to the right. */
export function HipDiagram({ kick, nearLeg }: { kick: ShownKick; nearLeg: boolean }) {
  const palette = usePalette();
  const { low, high } = IDEAL_HIP_TURN_DEG[kick.kickType];
  const { hipTurnDeg } = kick.measures;
  const at = (turnDeg: number, length: number) =>
    polar(CENTRE, (nearLeg ? 1 : -1) * (90 - turnDeg) * RAD_PER_DEG, length);
  const wedge = (length: number) =>
    `M${xy(CENTRE)}L${xy(at(low, length))}A${RANGE_PX} ${RANGE_PX} 0 0 ${nearLeg ? 0 : 1} ${xy(at(high, length))}Z`;
  const kickingHip = at(hipTurnDeg, HIP_PX);
  const aim = { x1: CENTRE.x, x2: TARGET_X, y1: CENTRE.y, y2: CENTRE.y };
  return (
    <>
      <Circle cx={CENTRE.x} cy={CENTRE.y} r={RANGE_PX} fill="none" stroke={palette.border} />
      <Line {...aim} stroke={palette.outline} strokeDasharray="3 3" />
      <Circle
        cx={TARGET_X}
        cy={CENTRE.y}
        r={8}
        fill={palette.background}
        stroke={palette.secondary}
        strokeWidth={2}
      />
      <Circle cx={TARGET_X} cy={CENTRE.y} r={3} fill={palette.secondary} />
      <Path
        d={wedge(RANGE_PX) + wedge(-RANGE_PX)}
        fill={palette.goodTint}
        stroke={palette.good}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d={capsule(at(hipTurnDeg, -HIP_PX), 6, kickingHip, 6)} fill={palette.outline} />
      <Path d={capsule(CENTRE, 6, kickingHip, 7)} fill={palette.brand} />
      <Circle cx={CENTRE.x} cy={CENTRE.y} r={9} fill={palette.secondary} />
    </>
  );
}
