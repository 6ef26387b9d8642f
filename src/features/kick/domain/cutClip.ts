import type { Take } from './body/pose.types';
import { toFrame } from './body/toFrame';
import type { KickClip } from './kick.types';
import type { Measured } from './measures/measureSwing';
import { span } from './series/indexes';
import { KICK } from './thresholds';

/** All the frames from `first` to `last`, or when they are too many, an even spread and the key ones. */
function pickFrames(first: number, last: number, keyFrames: number[]): number[] {
  if (last - first < KICK.maxFrames) return span(first, last);
  const steps = KICK.maxFrames - keyFrames.length - 1;
  const spread = span(0, steps).map((step) => first + Math.round((step * (last - first)) / steps));
  return span(first, last).filter((frame) => spread.includes(frame) || keyFrames.includes(frame));
}

/** Adds the frames to save, from pose `first` on, and renumbers the measured frames to match. */
export function cutClip({ poses, aspect }: Take, first: number, measured: Measured): Measured & KickClip {
  const { chamberFrame, peakFrame, recoilFrame, kneeDeg, slide } = measured;
  const kept = pickFrames(first, poses.length - 1, [
    chamberFrame,
    peakFrame,
    recoilFrame,
    slide.fromFrame,
    slide.toFrame,
  ]);
  return {
    ...measured,
    chamberFrame: kept.indexOf(chamberFrame),
    peakFrame: kept.indexOf(peakFrame),
    recoilFrame: kept.indexOf(recoilFrame),
    frames: kept.map((i) => toFrame(poses[i], aspect)),
    kneeDeg: kept.map((i) => kneeDeg[i]),
    slide: { ...slide, fromFrame: kept.indexOf(slide.fromFrame), toFrame: kept.indexOf(slide.toFrame) },
  };
}
