import { bodyHeight } from '@/features/kick';
import { nearSideOf, toBody } from '@/shared/figure';
import { median } from '@/shared/utils/numbers';

import type { Footage, Track } from '../replay.types';

/** In picture heights, timed from the first frame. The knee's angle on the key frames is the saved measure. */
export function toTrack({ kick, clip: { frames, kneeDeg } }: Footage): Track {
  const steady = {
    nearSide: nearSideOf(frames[kick.peakFrame].points),
    size: median(frames.map(({ points }) => bodyHeight(points, kick.aspect))),
  };
  const saved = {
    [kick.chamberFrame]: kick.measures.chamberDeg,
    [kick.peakFrame]: kick.measures.extensionDeg,
  };
  return {
    timesMs: frames.map(({ tMs }) => tMs - frames[0].tMs),
    bodies: frames.map(({ points }) => toBody(points, kick.aspect, kick.side, steady)),
    kneeDeg: kneeDeg.map((deg, frame) => saved[frame] ?? deg),
  };
}
