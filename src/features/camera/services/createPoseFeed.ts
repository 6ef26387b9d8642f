import type { PoseListener, PoseSource } from '@/features/pose';

/** A source, and the function that delivers a frame to its subscribers. */
export function createPoseFeed(): { source: PoseSource; publish: PoseListener } {
  const listeners = new Set<PoseListener>();
  return {
    source: {
      subscribe(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    },
    publish: (frame, aspect) => listeners.forEach((listener) => listener(frame, aspect)),
  };
}
