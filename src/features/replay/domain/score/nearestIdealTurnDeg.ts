import { IDEAL_HIP_TURN_DEG } from '@/features/kick';
import { clamp } from '@/shared/utils/numbers';

import type { ShownKick } from '../replay.types';

export function nearestIdealTurnDeg({ kickType, measures }: ShownKick): number {
  const { low, high } = IDEAL_HIP_TURN_DEG[kickType];
  return clamp(measures.hipTurnDeg, low, high);
}
