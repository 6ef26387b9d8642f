import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { nearestFrame } from '../domain/worklets/frameAt';
import type { Playback } from './usePlayback';

/** A drag is told from a scroll by which of these it passes first. */
const ACROSS_PX = 4;
const DOWN_PX = 14;

/** Dragging or tapping moves the clock on the UI thread. React hears only where it starts and ends. */
export function useScrubGesture(
  { timeMs, holdAt }: Playback,
  timesMs: number[],
  startX: number,
  pxPerMs: number,
) {
  const follow = ({ x }: { x: number }) => {
    'worklet';
    const frame = nearestFrame(timesMs, (x - startX) / pxPerMs);
    timeMs.set(timesMs[frame]);
    return frame;
  };
  const hold = (touch: { x: number }) => {
    'worklet';
    scheduleOnRN(holdAt, follow(touch));
  };
  const drag = Gesture.Pan()
    .activeOffsetX([-ACROSS_PX, ACROSS_PX])
    .failOffsetY([-DOWN_PX, DOWN_PX])
    .onStart(hold)
    .onUpdate(follow)
    .onEnd(hold);
  return Gesture.Race(drag, Gesture.Tap().maxDistance(DOWN_PX).onEnd(hold));
}
