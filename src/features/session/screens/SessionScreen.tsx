import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { FixedPalette, PALETTES } from '@/theme';

import { LiveView } from '../components/live/LiveView';
import { kickTypeOf } from '../domain/kickTypeOf';
import { allowedPlan } from '../store/plan.store';

export function SessionScreen() {
  const kickType = kickTypeOf(useLocalSearchParams().kickType);
  const [plan] = useState(allowedPlan.getState);
  useEffect(() => allowedPlan.setState(null), []);

  if (!plan) return <Redirect href={kickType ? { pathname: '/setup', params: { kickType } } : '/'} />;
  return (
    <FixedPalette value={PALETTES.dark}>
      <LiveView plan={plan} />
    </FixedPalette>
  );
}
