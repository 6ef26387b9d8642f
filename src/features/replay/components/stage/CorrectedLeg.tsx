import { Path } from 'react-native-svg';

import { legPath, shinPath, type Point } from '@/shared/figure';
import { usePalette } from '@/theme';

interface CorrectedLegProps {
  leg: Point[];
  size: number;
  shinOnly?: boolean;
}

/** Outlined where the real leg is solid, so that colour is not all that tells them apart. */
export function CorrectedLeg({ leg, size, shinOnly }: CorrectedLegProps) {
  const palette = usePalette();
  const outline = (shinOnly ? shinPath : legPath)(leg, size);
  return (
    <>
      <Path d={outline} fill={palette.good} stroke={palette.good} strokeWidth={4} strokeLinejoin="round" />
      <Path d={outline} fill={palette.goodTint} />
    </>
  );
}
