import type { PoseFrame } from '@/features/pose';

import { toPose } from './body/toPose';
import { createLowSwingCounter } from './detection/createLowSwingCounter';
import { isSameBody } from './detection/isSameBody';
import { changesLeg, extendLift, landingMs, type Lift } from './detection/lift';
import { sight, type Sighting } from './detection/sight';
import { discardEvent } from './discardEvent';
import { judgeLift } from './judgeLift';
import type { DiscardReason, KickAnalyzer, KickEvent, KickType } from './kick.types';
import { FRAME, KICK, LOST } from './thresholds';

/**
 * Each frame gets only a glance, to see whether a foot is up. The last moments are kept, and are repaired
 * and measured once, when the foot has settled.
 */
export function createKickAnalyzer(kickType: KickType): KickAnalyzer {
  const lowSwings = createLowSwingCounter();
  let recent: Sighting[] = [];
  let lift: Lift | null = null;
  /** A kick can start only after the kicker was seen not kicking. */
  let ready = false;
  let clockMs = -Infinity;
  let aspect = 1;

  /** Judges the lift if its foot has landed. Otherwise discards it for `reason`, or drops it silently. */
  function endLift(reason?: DiscardReason): KickEvent[] {
    if (!lift) return [];
    const { fromMs } = lift;
    const lastMs = recent[recent.length - 1].tMs;
    const toMs = landingMs(lift, lastMs);
    lift = null;
    ready = toMs !== null;
    lowSwings.reset();
    if (toMs !== null) return judgeLift(recent, { fromMs, toMs }, aspect, kickType);
    return reason ? [discardEvent(reason, fromMs, recent)] : [];
  }

  function forget(reason?: DiscardReason): KickEvent[] {
    const events = endLift(reason);
    recent = [];
    ready = false;
    return events;
  }

  /** What time alone ends. It looks at no new frame, so an empty frame and a missing one act alike. */
  function passTime(tMs: number): KickEvent[] {
    const last = recent[recent.length - 1];
    if (!last) return [];
    if (tMs - last.tMs > LOST.unseenMs) return forget('lost');
    if (!lift) return [];
    const landedMs = landingMs(lift, last.tMs);
    if (landedMs !== null) return tMs - landedMs >= KICK.settleMs ? endLift() : [];
    return (lift.rest ?? last).tMs - lift.fromMs > KICK.maxMs ? endLift('long') : [];
  }

  function see(seen: Sighting): KickEvent[] {
    const events = lift && changesLeg(lift, seen) ? endLift() : [];
    recent.push(seen);
    if (lift || (ready && seen.level === 'up')) {
      lift = extendLift(lift, seen);
      return events;
    }
    while (seen.tMs - recent[0].tMs > KICK.historyMs) recent.shift();
    ready = seen.level !== 'up';
    return ready && lowSwings.push(seen, aspect) ? [discardEvent('low', seen.tMs, recent)] : [];
  }

  function push(frame: PoseFrame, frameAspect: number): KickEvent[] {
    if (!Number.isFinite(frame.tMs) || !Number.isFinite(frameAspect) || frameAspect <= 0) return [];
    const restarted = frameAspect !== aspect || frame.tMs < clockMs - FRAME.restartMs;
    if (!restarted && frame.tMs < clockMs + FRAME.minIntervalMs) return [];
    const events = restarted ? forget('lost') : passTime(frame.tMs);
    clockMs = frame.tMs;
    aspect = frameAspect;
    const pose = toPose(frame, aspect);
    const seen = pose && sight(pose, aspect);
    const last = recent[recent.length - 1];
    return seen && (!last || isSameBody(last, seen)) ? [...events, ...see(seen)] : events;
  }

  return { push, finish: () => forget(), isKicking: () => lift !== null };
}
