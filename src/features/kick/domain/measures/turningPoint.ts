import { clamp } from '@/shared/utils/numbers';

import { MEASURE } from '../thresholds';

/** The kicking knee's angle through a take. */
export interface KneeCurve {
  timesMs: number[];
  kneeDeg: number[];
}

/** A moment of the knee's movement, and the frame that shows it. */
export interface Moment {
  frame: number;
  tMs: number;
  deg: number;
}

/** Where the knee turns back near `frame`, on the parabola through it and its neighbours. If it does not, the frame itself. */
export function turningPoint({ timesMs, kneeDeg }: KneeCurve, frame: number): Moment {
  const [before, now, after] = [timesMs[frame - 1], timesMs[frame], timesMs[frame + 1]];
  const rateIn = (kneeDeg[frame] - kneeDeg[frame - 1]) / (now - before);
  const rateOut = (kneeDeg[frame + 1] - kneeDeg[frame]) / (after - now);
  if (!(rateIn * rateOut < 0)) return { frame, tMs: now, deg: kneeDeg[frame] };
  const curvature = (rateOut - rateIn) / (after - before);
  const tMs = (before + now) / 2 - rateIn / (2 * curvature);
  const beyondDeg = clamp(
    -curvature * (tMs - now) ** 2,
    -MEASURE.maxBetweenFramesDeg,
    MEASURE.maxBetweenFramesDeg,
  );
  return { frame, tMs, deg: clamp(kneeDeg[frame] + beyondDeg, 0, 180) };
}
