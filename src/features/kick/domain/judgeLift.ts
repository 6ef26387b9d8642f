import type { Period } from './body/pose.types';
import { cutClip } from './cutClip';
import { countLostFrames } from './detection/countLostFrames';
import { findSwing } from './detection/findSwing';
import { isHeadOn } from './detection/isHeadOn';
import { isLegOut } from './detection/isLegOut';
import type { Sighting } from './detection/sight';
import { discardEvent } from './discardEvent';
import type { DiscardReason, KickEvent, KickType } from './kick.types';
import { measureSwing } from './measures/measureSwing';
import { repairTake } from './repair/repairTake';
import { gradeKick } from './scoring/gradeKick';
import { TARGETS } from './scoring/targets';
import { KICK, LOST } from './thresholds';

/** Repairs and measures a lift that has landed: a kick, a discard, or nothing when it was only a glitch. */
export function judgeLift(
  sightings: Sighting[],
  lift: Period,
  aspect: number,
  kickType: KickType,
): KickEvent[] {
  const discard = (reason: DiscardReason) => [discardEvent(reason, lift.fromMs, sightings)];
  const lostFrames = countLostFrames(sightings, { ...lift, fromMs: lift.fromMs - KICK.leadInMs });
  const take = lostFrames > LOST.maxFrames ? null : repairTake(sightings, lift, aspect);
  if (!take) return discard('lost');

  const swing = findSwing(take);
  if (!swing) return [];
  const durationMs = Math.round(swing.endMs - swing.startMs);
  if (durationMs < KICK.minMs) return discard('short');
  if (durationMs > KICK.maxMs) return discard('long');

  const measured = measureSwing(take, swing);
  const headOn = kickType !== 'front_snap' && isHeadOn(take, take.timesMs[measured.peakFrame]);
  if (measured.measures.extensionDeg <= TARGETS.extensionDeg.worst) {
    const inLift = sightings.filter(({ tMs }) => tMs >= lift.fromMs);
    // A leg that points at the camera reads as bent, but no knee lift takes the foot above the hips.
    if (headOn && inLift.some(({ foot, hips }) => foot.y < hips.y)) return discard('headOn');
    return discard(inLift.some((seen) => isLegOut(seen, aspect)) ? 'low' : 'bent');
  }
  if (headOn) return discard('headOn');

  const grade = gradeKick(measured.measures, kickType);
  const kick = { side: take.side, ...grade, durationMs, aspect, ...cutClip(take, swing.first, measured) };
  return [{ type: 'kick', kick }];
}
