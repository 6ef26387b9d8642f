import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '@/shared/utils/numbers';
import { SIZE, SPACE } from '@/theme';

import type { Footage, Scene } from '../domain/replay.types';
import { buildScene } from '../domain/scene/buildScene';

/** The bar, the cue, the picture's caption, the timeline and the controls, with the gaps between them. */
const AROUND_STAGE_PX = 378;
const HEIGHT_PX = { least: 190, most: 390 };
const BORDERS_PX = 2;

/** The picture takes what the rest of the first screen leaves. It is worked out, so the first paint is final. */
export function useScene(footage: Footage, ghost: Footage | null): Scene {
  const window = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const width = Math.min(window.width - left - right, SIZE.content) - 2 * SPACE.md - BORDERS_PX;
  const spare = window.height - top - bottom - AROUND_STAGE_PX;
  const height = clamp(spare, HEIGHT_PX.least, Math.min(width, HEIGHT_PX.most));
  return buildScene(footage, ghost, { width, height });
}
