import type { Period } from './body/pose.types';
import { cutClip } from './cutClip';
import { countLostFrames } from './detection/countLostFrames';
import { findSwing } from './detection/findSwing';
import type { Sighting } from './detection/sight';
import { discardEvent } from './discardEvent';
import type { DiscardReason, KickEvent, KickType } from './kick.types';
import { measureSwing } from './measures/measureSwing';
import { refusalOf } from './refusalOf';
import { repairTake } from './repair/repairTake';
import { gradeKick } from './scoring/gradeKick';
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
  const measured = measureSwing(take, swing);
  const reason = refusalOf(sightings, take, measured, durationMs, kickType);
  if (reason) return discard(reason);

  const grade = gradeKick(measured.measures, kickType);
  const kick = { side: take.side, ...grade, durationMs, aspect, ...cutClip(take, swing.first, measured) };
  return [{ type: 'kick', kick }];
}
