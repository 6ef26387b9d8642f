import type { Side } from '@/features/pose';
import type { ColorName } from '@/theme';

interface SeriesLook {
  color: ColorName;
  /** A dot's shape. */
  cap: 'round' | 'square';
  dash?: number[];
}

/** The left leg differs in its dots and its line as well as in colour. */
export function seriesLook(side: Side | null): SeriesLook {
  return side === 'left'
    ? { color: 'compare', cap: 'square', dash: [6, 3] }
    : { color: 'brand', cap: 'round' };
}
