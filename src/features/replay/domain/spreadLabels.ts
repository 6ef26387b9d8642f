import { clamp } from '@/shared/utils/numbers';

/** Centres for the three key frames' labels: as near their marks as they can be without touching. */
export function spreadLabels([first, middle, last]: number[], labelWidth: number, width: number): number[] {
  const half = labelWidth / 2;
  const centre = clamp(middle, 3 * half, width - 3 * half);
  return [clamp(first, half, centre - labelWidth), centre, clamp(last, centre + labelWidth, width - half)];
}
