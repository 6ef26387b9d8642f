import type { LiveState } from './live.types';

export function openingState(best: number | null): LiveState {
  return {
    phase: 'watching',
    aspect: null,
    guide: null,
    pace: { tooSlow: false, timesMs: [] },
    call: null,
    lastScore: null,
    kickCount: 0,
    scoreTotal: 0,
    best,
  };
}
