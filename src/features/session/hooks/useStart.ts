import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import type { SessionPlan } from '@/features/journal';

import { unlockVoice } from '../native/voice';
import { askForCamera } from '../services/askForCamera';
import { allowedPlan } from '../store/plan.store';

/** Asks for the camera, then opens Session in Setup's place, or Camera denied over it. */
export function useStart() {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);

  async function start(plan: SessionPlan) {
    setAsking(true);
    unlockVoice();
    const access = await askForCamera();
    setAsking(false);
    // A browser's prompt does not stop the user from leaving the screen.
    if (!navigation.isFocused()) return;
    if (access !== 'granted') return router.push({ pathname: '/camera-denied', params: { access } });
    allowedPlan.setState(plan);
    router.replace({ pathname: '/session', params: { kickType: plan.kickType } });
  }

  return { start, isAsking };
}
