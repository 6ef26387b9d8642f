import { useIsFocused } from 'expo-router';
import { useEffectEvent, useLayoutEffect } from 'react';

import type { Playback } from '../hooks/usePlayback';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };
/** While the scrubber has the focus, it also takes the other keys of a slider. */
const SLIDER_STEPS: Record<string, number> = {
  ...STEPS,
  ArrowDown: -1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

/** Arrow keys step and space plays. Space still presses a button that was reached with the keyboard. */
export function useReplayKeys(playback: Playback): void {
  const inFront = useIsFocused();
  const act = useEffectEvent((frames?: number) => (frames ? playback.step(frames) : playback.toggle()));

  useLayoutEffect(() => {
    if (!inFront) return;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    let byPointer = true;
    const onKey = (event: KeyboardEvent) => {
      const { key, altKey, ctrlKey, metaKey, repeat } = event;
      const target = event.target as HTMLElement;
      if (key === 'Tab') byPointer = false;
      if (altKey || ctrlKey || metaKey || document.querySelector('[aria-modal]')) return;
      const onSlider = target.role === 'slider';
      const frames = (onSlider ? SLIDER_STEPS : STEPS)[key];
      const free = byPointer || !target.matches('button, [role=radio]');
      // Gesture Handler would take Enter on the scrubber for a tap on its middle.
      const plays = key === ' ' ? free : key === 'Enter' && onSlider;
      if (!frames && !plays) return;
      event.preventDefault();
      event.stopPropagation();
      if (frames || !repeat) act(frames);
    };
    window.addEventListener('keydown', onKey, options);
    window.addEventListener('pointerdown', () => (byPointer = true), options);
    return () => listening.abort();
  }, [inFront]);
}
