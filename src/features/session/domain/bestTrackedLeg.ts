import type { KickType } from '@/features/kick';
import { OTHER_SIDE, type Side } from '@/features/pose';

/** The leg whose kick the camera sees best, and why. Either leg is scored. */
export function bestTrackedLeg(kickType: KickType, cameraSide: Side): { leg: Side; reason: string } {
  return kickType === 'front_snap'
    ? { leg: cameraSide, reason: 'Nearer the phone, it stays in view.' }
    : { leg: OTHER_SIDE[cameraSide], reason: 'It turns your chest toward the phone.' };
}
