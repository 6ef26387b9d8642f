import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/shared/figure';

import { frameUnderDrag, frameUnderTap, type Ruler } from '../domain/worklets/frameUnder';
import type { Playback } from './usePlayback';

/** A drag is told from a scroll by which of these it passes first. */
const ACROSS_PX = 4;
const DOWN_PX = 14;

/** Dragging or tapping moves the clock on the UI thread. React hears only where it starts and ends. */
export function useScrubGesture({ timeMs, holdAt, interrupt }: Playback, ruler: Ruler) {
  const stopAt = (frame: number) => {
    'worklet';
    timeMs.set(ruler.timesMs[frame]);
    scheduleOnRN(holdAt, frame);
  };
  const drop = (touch: Point) => {
    'worklet';
    stopAt(frameUnderDrag(ruler, touch));
  };
  const follow = (touch: Point) => {
    'worklet';
    timeMs.set(ruler.timesMs[frameUnderDrag(ruler, touch)]);
  };
  const grip = (touch: Point) => {
    'worklet';
    follow(touch);
    scheduleOnRN(interrupt);
  };
  const jump = (touch: Point) => {
    'worklet';
    stopAt(frameUnderTap(ruler, touch));
  };
  return Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-ACROSS_PX, ACROSS_PX])
      .failOffsetY([-DOWN_PX, DOWN_PX])
      .onStart(grip)
      .onUpdate(follow)
      .onEnd(drop),
    Gesture.Tap().maxDistance(DOWN_PX).onEnd(jump),
  );
}
