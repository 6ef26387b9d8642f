import { Path } from 'react-native-svg';

import { capsule } from '@/shared/figure';
import { usePalette } from '@/theme';

import { Arrow } from '../stage/Arrow';

/** To scale: a foot is about 15% of a body's height. */
const PX_PER_PCT = 3.8;
const LONGEST_PX = 84;
const SHORTEST_ARROW_PX = 10;
const START_X = 22;

const footprint = (x: number) =>
  capsule({ x, y: 53 }, 7, { x: x + 1, y: 27 }, 10.5) +
  [-6, 0, 5, 9]
    .map((dx, i) =>
      capsule({ x: x + dx, y: 10 + i * i * 0.6 }, 3.4 - i * 0.5, { x: x + dx, y: 10 + i * i * 0.6 }, 0),
    )
    .join('');

/** The standing foot where it started and where it got to. */
export function SlideDiagram({ driftPct }: { driftPct: number }) {
  const palette = usePalette();
  const slidPx = Math.min(LONGEST_PX, driftPct * PX_PER_PCT);
  const x = START_X + (LONGEST_PX - slidPx) / 2;
  return (
    <>
      <Path d={footprint(x)} fill={palette.goodTint} stroke={palette.good} strokeWidth={2} />
      <Path d={footprint(x + slidPx)} fill={palette.brand} />
      {slidPx >= SHORTEST_ARROW_PX && (
        <Arrow
          points={[0, 0.5, 1].map((share) => ({ x: x + share * slidPx, y: 69 }))}
          color={palette.brand}
        />
      )}
    </>
  );
}
