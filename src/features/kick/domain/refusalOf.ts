import type { Take } from './body/pose.types';
import { isHeadOn } from './detection/isHeadOn';
import { isLegHidden } from './detection/isLegHidden';
import { isLegOut } from './detection/isLegOut';
import type { Sighting } from './detection/sight';
import type { DiscardReason, KickType } from './kick.types';
import type { Measured } from './measures/measureSwing';
import { TARGETS } from './scoring/targets';
import { KICK } from './thresholds';

/** Why a well-tracked lift gets no score, or null when it is a kick. */
export function refusalOf(
  sightings: Sighting[],
  take: Take,
  { measures, peakFrame }: Measured,
  durationMs: number,
  kickType: KickType,
): DiscardReason | null {
  const inLift = sightings.filter(({ tMs }) => tMs >= take.lift.fromMs);
  const opened = measures.extensionDeg > TARGETS.extensionDeg.worst;
  if (!opened && inLift.some((seen) => seen.level !== 'up' && isLegOut(seen, take.aspect))) return 'low';
  if (durationMs < KICK.minMs) return 'short';
  if (durationMs > KICK.maxMs) return 'long';

  // A leg that points at the camera can read as bent, but no knee lift takes the foot above the hips.
  const kicked = opened || inLift.some(({ foot, hips }) => foot.y < hips.y);
  const needsSideView = kickType !== 'front_snap' || isLegHidden(take, peakFrame);
  if (kicked && needsSideView && isHeadOn(take, take.timesMs[peakFrame])) return 'headOn';
  return opened ? null : 'bent';
}
