import { lerp } from '@/shared/utils/numbers';

import type { Take } from '../body/pose.types';
import { mix } from '../body/vector';
import { span } from '../series/indexes';
import { missingFrames } from '../series/missingFrames';

/** Draws the missing frames from their neighbours, so that a replay steps evenly. */
export function fillGaps(take: Take): Take {
  const missing = missingFrames(take.timesMs);
  const poses = take.poses.flatMap((after, frame) => {
    const before = take.poses[frame - 1];
    const drawn = span(1, missing[frame]).map((step) => {
      const share = step / (missing[frame] + 1);
      return {
        tMs: lerp(before.tMs, after.tMs, share),
        points: after.points.map((point, i) => ({ ...mix(before.points[i], point, share), v: point.v })),
      };
    });
    return [...drawn, after];
  });
  return { ...take, poses, timesMs: poses.map(({ tMs }) => tMs) };
}
