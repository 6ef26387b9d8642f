import { createStore } from 'zustand/vanilla';

import type { OpenSession } from '@/features/journal';
import { createKickAnalyzer, type KickEvent, type KickType } from '@/features/kick';
import type { PoseFrame } from '@/features/pose';

import type { LiveInput, PauseReason } from '../domain/live/live.types';
import { nextState } from '../domain/live/nextState';
import { openingState } from '../domain/live/openingState';

const CALL_SHOWN_MS = 3000;

export type LiveSession = ReturnType<typeof createLiveSession>;

/** Turns frames into saved kicks and the state to show. A kick is in the journal before any listener hears of it. */
export function createLiveSession(kickType: KickType, best: number | null, open: OpenSession) {
  const store = createStore(() => openingState(best));
  const send = (input: LiveInput) => store.setState((state) => nextState(state, input), true);
  const isWatching = () => store.getState().phase === 'watching';
  let analyzer = createKickAnalyzer(kickType);
  let callTimer: ReturnType<typeof setTimeout> | undefined;

  store.subscribe(({ call }, before) => {
    if (call === before.call) return;
    clearTimeout(callTimer);
    if (call) callTimer = setTimeout(() => send({ type: 'callShown' }), CALL_SHOWN_MS);
  });

  function take(events: KickEvent[]) {
    // Too few frames miss the fold and the peak, so both a score and a reason for none would mislead.
    if (store.getState().pace.tooSlow) return;
    for (const event of events) {
      if (event.type === 'discard' || open.record(event.kick)) send(event);
    }
  }

  /** A kick that has landed is still scored. The next camera may have another clock, so it gets a new analyzer. */
  function stopWatching() {
    take(analyzer.finish().filter((event) => event.type === 'kick'));
    analyzer = createKickAnalyzer(kickType);
  }

  return {
    id: open.id,
    store,
    see(frame: PoseFrame, aspect: number) {
      if (!isWatching()) return;
      take(analyzer.push(frame, aspect));
      send({ type: 'frame', frame, aspect, isKicking: analyzer.isKicking() });
    },
    pause(reason: PauseReason) {
      stopWatching();
      send({ type: 'pause', reason });
    },
    resume: () => send({ type: 'resume' }),
    end() {
      stopWatching();
      clearTimeout(callTimer);
      open.end();
      send({ type: 'end' });
    },
  };
}
