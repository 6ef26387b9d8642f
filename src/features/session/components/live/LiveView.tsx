import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { SessionPlan } from '@/features/journal';
import { StorageNotice } from '@/shared/ui/StorageNotice';
import { SIZE, SPACE, usePalette } from '@/theme';

import { useLiveSession } from '../../hooks/useLiveSession';
import { CallPanel } from './CallPanel';
import { CameraStage } from './CameraStage';
import { DrillMeter } from './DrillMeter';
import { PausePanel } from './PausePanel';
import { StatusLine } from './StatusLine';
import { TopBar } from './TopBar';

export function LiveView({ plan }: { plan: SessionPlan }) {
  const palette = usePalette();
  const { session, view, drill, hasVoice, resume, end } = useLiveSession(plan);
  const { phase, framing, tooSlow, call, lastScore, kickCount } = view;
  const isWatching = phase === 'watching';
  return (
    <View role="main" style={[styles.fill, { backgroundColor: palette.background }]}>
      {phase !== 'ended' && <StatusBar style="light" />}
      {isWatching && <CameraStage session={session} kickType={plan.kickType} framing={framing} />}
      <SafeAreaView style={[styles.fill, styles.column]}>
        <View style={styles.panels}>
          <TopBar kickType={plan.kickType} kickCount={kickCount} hasVoice={hasVoice} onEnd={end} />
          {drill && <DrillMeter drill={drill} />}
          <StorageNotice />
          {isWatching && <StatusLine framing={framing} tooSlow={tooSlow} />}
          {isWatching && <CallPanel call={call} lastScore={lastScore} />}
          {!isWatching && phase !== 'ended' && (
            <PausePanel reason={phase} kickCount={kickCount} onResume={resume} />
          )}
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZE.content, alignSelf: 'center' },
  panels: { flex: 1, padding: SPACE.sm, gap: SPACE.sm },
});
