import type { KickResult } from '@/features/kick';

import type { KeyMoment } from './replay.types';

export function keyMoments({ chamberFrame, peakFrame, recoilFrame }: KickResult): KeyMoment[] {
  return [
    { name: 'Chamber', frame: chamberFrame },
    { name: 'Peak', frame: peakFrame },
    { name: 'Recoil', frame: recoilFrame },
  ];
}
