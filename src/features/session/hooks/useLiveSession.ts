import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDrills } from '@/features/drills';
import { bestsOf, journal, type SessionPlan } from '@/features/journal';
import { usePreferences } from '@/features/settings';

import type { LiveState } from '../domain/live/live.types';
import { spokenLine } from '../domain/live/spokenLine';
import { pulse } from '../native/pulse';
import { askForCamera } from '../services/askForCamera';
import { createLiveSession } from '../services/createLiveSession';
import { useVoice } from './useVoice';

/** Only what is on screen, so that a frame which changes none of it causes no render. */
const viewOf = ({ phase, guide, pace, call, lastScore, kickCount }: LiveState) => ({
  phase,
  framing: guide?.shown ?? null,
  tooSlow: pace.tooSlow,
  call,
  lastScore,
  kickCount,
});

function begin(plan: SessionPlan) {
  const best = bestsOf(journal.sessions())[plan.kickType];
  return createLiveSession(plan.kickType, best?.score ?? null, journal.startSession(plan));
}

/** A session's life: it starts on mounting, pauses when the user goes elsewhere and ends on unmounting. */
export function useLiveSession(plan: SessionPlan) {
  const { speakCues, cameraFacing } = usePreferences();
  const navigation = useNavigation();
  const [session] = useState(() => begin(plan));
  const view = useStore(session.store, useShallow(viewOf));
  const drill = useDrills().find(({ id }) => id === plan.drillId);
  const { say, hasVoice } = useVoice(speakCues);

  const onStep = useEffectEvent((after: LiveState, before: LiveState) => {
    if (after.kickCount > before.kickCount) pulse();
    const line = spokenLine(before, after, cameraFacing === 'back');
    if (line) say(line);
  });
  useEffect(() => {
    const stopListening = session.store.subscribe((after, before) => onStep(after, before));
    // iOS is only "inactive" under a notification or Control Centre, where the camera carries on.
    const appState = AppState.addEventListener(
      'change',
      (next) => next === 'background' && session.pause('away'),
    );
    return () => {
      stopListening();
      appState.remove();
      session.end();
    };
  }, [session]);
  useEffect(() => navigation.addListener('blur', () => session.pause('away')), [navigation, session]);

  const onDrillDone = useEffectEvent(() => say('Drill complete', { interrupt: false }));
  useEffect(() => {
    if (drill?.status === 'done') onDrillDone();
  }, [drill?.status]);

  async function resume() {
    const access = await askForCamera();
    if (access === 'granted') session.resume();
    else router.push({ pathname: '/camera-denied', params: { access } });
  }

  function end() {
    session.end();
    if (session.store.getState().kickCount) {
      router.replace({ pathname: '/summary/[sessionId]', params: { sessionId: session.id } });
    } else {
      const params = { kickType: plan.kickType, drillId: plan.drillId ?? undefined, ended: 'empty' };
      router.replace({ pathname: '/setup', params });
    }
  }

  return { session, view, drill, hasVoice, resume, end };
}
