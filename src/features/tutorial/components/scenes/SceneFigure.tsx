import { Path } from 'react-native-svg';

import { drawPeak, drawStance, type KickType } from '@/features/kick';
import {
  bodyColors,
  BodyShape,
  fitBodies,
  placeBody,
  silhouettePath,
  toBody,
  type Box,
  type Point,
} from '@/shared/figure';
import { usePalette } from '@/theme';

const KICKER = { side: 'right', direction: 'left', width: 1, height: 1 } as const;

interface SceneFigureProps extends Box, Point {
  /** Without one, the figure stands. */
  kickType?: KickType;
  /** Draws the guide's green outline around it. */
  outlined?: boolean;
  /** Turns it toward the viewer. */
  facingDeg?: number;
}

/** The app's figure, facing left and fitted to a box of the scene. */
export function SceneFigure({ kickType, outlined, facingDeg = 0, x, y, ...box }: SceneFigureProps) {
  const palette = usePalette();
  const kicker = { ...KICKER, facingDeg };
  const pose = toBody(kickType ? drawPeak({ ...kicker, kickType }) : drawStance(kicker), 1, KICKER.side);
  const fit = fitBodies([pose], box);
  const body = placeBody(pose, { scale: fit.scale, x: fit.x + x, y: fit.y + y });
  const halo = { d: silhouettePath(body), strokeLinejoin: 'round' } as const;
  return (
    <>
      {outlined && <Path {...halo} stroke={palette.good} strokeWidth={18} />}
      {outlined && <Path {...halo} stroke={palette.goodTint} strokeWidth={12} fill={palette.goodTint} />}
      <BodyShape body={body} colors={bodyColors(palette, false)} />
    </>
  );
}
