import { create } from 'zustand';

import type { PlaybackSettings } from '../domain/replay.types';

/** Speed and loop carry over from one kick to the next. */
export const usePlaybackSettings = create<PlaybackSettings>(() => ({ speed: 0.5, loop: false }));

export function changePlaybackSettings(change: Partial<PlaybackSettings>): void {
  usePlaybackSettings.setState(change);
}
