import type { KickClip, SupportSlide } from '@/features/kick';

import { packFrame, unpackFrame } from './packPoints';

export interface PackedClip {
  /** `tMs` counts from the first frame. */
  frames: { tMs: number; kneeDeg: number; points: string }[];
  slide: SupportSlide;
}

export function packClip({ frames, kneeDeg, slide }: KickClip): PackedClip {
  return {
    frames: frames.map(({ tMs, points }, i) => ({
      tMs: Math.round(tMs - frames[0].tMs),
      kneeDeg: Math.round(10 * kneeDeg[i]) / 10,
      points: packFrame(points),
    })),
    slide,
  };
}

export function unpackClip({ frames, slide }: PackedClip): KickClip {
  return {
    frames: frames.map(({ tMs, points }) => ({ tMs, points: unpackFrame(points) })),
    kneeDeg: frames.map((frame) => frame.kneeDeg),
    slide,
  };
}
