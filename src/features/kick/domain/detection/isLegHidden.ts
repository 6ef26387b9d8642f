import { mean } from '@/shared/utils/numbers';

import type { Take } from '../body/pose.types';
import { LOST } from '../thresholds';

/** Whether the kicking leg is behind the body in this pose, where the model only guesses at it. */
export function isLegHidden({ poses, kicking }: Take, frame: number): boolean {
  const { points } = poses[frame];
  const [hip, knee, ankle] = [points[kicking.hip], points[kicking.knee], points[kicking.ankle]];
  return ankle.z > hip.z && mean([knee.v, ankle.v]) < LOST.minConfidence;
}
