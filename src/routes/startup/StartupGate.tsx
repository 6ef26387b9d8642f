import * as SplashScreen from 'expo-splash-screen';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';

import { startApp } from './startApp';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash until storage is read, so that no screen mistakes "not loaded" for "empty". */
export function StartupGate({ children }: { children: ReactNode }) {
  const [stage, setStage] = useState<'starting' | 'ready' | 'failed'>('starting');

  useEffect(() => {
    if (stage !== 'starting') return SplashScreen.hide();
    startApp().then(
      () => setStage('ready'),
      () => setStage('failed'),
    );
  }, [stage]);

  if (stage !== 'failed') return stage === 'ready' ? children : null;
  return (
    <Screen>
      <EmptyState
        icon={DatabaseZap}
        title="Could not open your saved data"
        message="Nothing has been changed. In a browser, the page must be served over HTTPS or from localhost, and be allowed to store data."
      >
        <Button label="Try again" onPress={() => setStage('starting')} />
      </EmptyState>
    </Screen>
  );
}
