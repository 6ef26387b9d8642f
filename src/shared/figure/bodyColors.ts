import type { Palette } from '@/theme';

import type { BodyPart } from './figure.types';

/** Back to front. The kicking leg is never hidden, even when it is the far one. */
export const BODY_PARTS: BodyPart[] = ['farArm', 'supportLeg', 'trunk', 'kickingLeg', 'nearArm'];

const DIMMED_ALPHA = '8C';

/** The body is quiet, so that the eye goes to the kicking leg. */
export function bodyColors(palette: Palette, kicksWithNearLeg: boolean): Record<BodyPart, string> {
  const far = palette.outline + DIMMED_ALPHA;
  return {
    farArm: far,
    supportLeg: kicksWithNearLeg ? far : palette.outline,
    trunk: palette.outline,
    kickingLeg: palette.brand,
    nearArm: palette.secondary,
  };
}
