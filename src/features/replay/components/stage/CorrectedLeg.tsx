import { Path } from 'react-native-svg';

import { legPath, type Point } from '@/shared/figure';
import { usePalette } from '@/theme';

/** Outlined where the real leg is solid, so that colour is not all that tells them apart. */
export function CorrectedLeg({ leg, size }: { leg: Point[]; size: number }) {
  const palette = usePalette();
  const outline = legPath(leg, size);
  return (
    <>
      <Path d={outline} fill={palette.good} stroke={palette.good} strokeWidth={4} strokeLinejoin="round" />
      <Path d={outline} fill={palette.goodTint} />
    </>
  );
}
