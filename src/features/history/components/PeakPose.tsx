import { unpackPose, type Kick } from '@/features/journal';
import { PoseFigure } from '@/shared/figure';

export function PeakPose({ kick, size }: { kick: Kick; size: number }) {
  const points = unpackPose(kick.peakPose);
  return <PoseFigure points={points} aspect={kick.aspect} side={kick.side} width={size} height={size} />;
}
