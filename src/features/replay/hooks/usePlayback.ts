import { useEffect, useRef, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/shared/utils/numbers';

import type { PlaybackSettings } from '../domain/replay.types';
import { nearestFrame } from '../domain/worklets/frameAt';

const GLIDE_MS = 220;
const LOOP_REST_MS = 350;
/** Playing is asked for and is the content itself, so reduced motion does not skip it. */
const ALWAYS = ReduceMotion.Never;

export interface Playback {
  /** The clip's clock. Everything that moves reads it on the UI thread. */
  timeMs: SharedValue<number>;
  /** The frame last stopped on. It does not follow playing or dragging, so neither renders anything. */
  frame: number;
  playing: boolean;
  toggle(): void;
  step(frames: number): void;
  /** Moves to a frame through those between, or at once with reduced motion. */
  glideTo(frame: number): void;
  /** Records the frame that a drag or a tap left the clock on. */
  holdAt(frame: number): void;
  /** Records that a drag has taken the clock. */
  interrupt(): void;
}

export function usePlayback(
  timesMs: number[],
  firstFrame: number,
  { speed, loop }: PlaybackSettings,
): Playback {
  const timeMs = useSharedValue(timesMs[firstFrame]);
  const [frame, setFrame] = useState(firstFrame);
  const [playing, setPlaying] = useState(false);
  // On a phone a write to the clock lands later than a read, so Play says where it starts.
  const startMs = useRef<number | null>(null);
  const last = timesMs.length - 1;
  const endMs = timesMs[last];

  useEffect(() => {
    if (!playing) return;
    const nowMs = startMs.current ?? timeMs.get();
    startMs.current = null;
    const finish = () => {
      setFrame(last);
      setPlaying(false);
    };
    const pace = (fromMs: number) => ({
      duration: (endMs - fromMs) / speed,
      easing: Easing.linear,
      reduceMotion: ALWAYS,
    });
    if (loop) {
      const rewind = withDelay(LOOP_REST_MS, withTiming(0, { duration: 0 }), ALWAYS);
      const lap = withSequence(ALWAYS, rewind, withTiming(endMs, pace(0)));
      const laps = withRepeat(lap, -1, false, undefined, ALWAYS);
      timeMs.set(withSequence(ALWAYS, withTiming(endMs, pace(nowMs)), laps));
    } else {
      timeMs.set(
        withTiming(endMs, pace(nowMs), (finished) => {
          'worklet';
          if (finished) scheduleOnRN(finish);
        }),
      );
    }
  }, [playing, speed, loop, last, endMs, timeMs]);

  function holdAt(held: number) {
    setFrame(held);
    setPlaying(false);
  }

  function step(frames: number) {
    const to = clamp((playing ? nearestFrame(timesMs, timeMs.get()) : frame) + frames, 0, last);
    timeMs.set(timesMs[to]);
    holdAt(to);
  }

  function toggle() {
    if (playing) return step(0);
    startMs.current = frame === last ? 0 : timesMs[frame];
    timeMs.set(startMs.current);
    setPlaying(true);
  }

  function glideTo(to: number) {
    timeMs.set(withTiming(timesMs[to], { duration: GLIDE_MS }));
    holdAt(to);
  }

  return { timeMs, frame, playing, toggle, step, glideTo, holdAt, interrupt: () => setPlaying(false) };
}
