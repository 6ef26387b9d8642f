import type { Playback } from '../hooks/usePlayback';

/** Keys are for the browser. On a phone the scrubber takes the screen reader's swipes. */
export function useReplayKeys(_playback: Playback): void {}
