import { clamp } from '@/shared/utils/numbers';

import type { Period, Take } from '../body/pose.types';
import { flatDistance } from '../body/vector';
import type { SupportSlide } from '../kick.types';
import { pathOf } from '../series/curves';
import { leastBy, span } from '../series/indexes';
import { MEASURE } from '../thresholds';

/**
 * The farthest that the support foot gets, during a period, from where it was at the start. A pivot moves the
 * ankle or the toe but not both, so the lesser of the two counts.
 */
export function supportDrift(
  { poses, timesMs, support, height }: Take,
  { fromMs, toMs }: Period,
  doubt: number,
): SupportSlide & { driftPct: number } {
  const frameAt = (tMs: number) => leastBy(span(0, poses.length - 1), (i) => Math.abs(timesMs[i] - tMs));
  const frames = span(frameAt(fromMs), frameAt(toMs));
  const reachMs = doubt * MEASURE.driftMs;
  const slides = [support.ankle, support.toe].map((point) => {
    // Only the period's own frames are smoothed, so that a step just before it cannot leak in.
    const path = pathOf(
      frames.map((i) => timesMs[i]),
      frames.map((i) => poses[i].points[point]),
      reachMs,
    );
    const placeAt = (tMs: number) => path(clamp(tMs, fromMs + reachMs / 2, toMs - reachMs / 2));
    const start = placeAt(fromMs);
    const movedPct = (frame: number) => (100 * flatDistance(placeAt(timesMs[frame]), start)) / height;
    const toFrame = leastBy(frames, (frame) => -movedPct(frame));
    return { point, fromFrame: frames[0], toFrame, driftPct: movedPct(toFrame) };
  });
  return leastBy(slides, ({ driftPct }) => driftPct);
}
