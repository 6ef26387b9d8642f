import { StyleSheet } from 'react-native';

import { bestsOf, type Session } from '@/features/journal';
import { ScreenHeader } from '@/shared/ui/ScreenHeader';
import { StorageNotice } from '@/shared/ui/StorageNotice';
import { sum } from '@/shared/utils/numbers';
import { counted } from '@/shared/utils/wording';
import { SPACE } from '@/theme';

import type { SessionPoint } from '../domain/history.types';
import { BestKicks } from './BestKicks';
import { Column } from './Column';
import { FilterBar } from './list/FilterBar';
import { TrendPanel } from './trend/TrendPanel';

interface OverviewProps {
  sessions: readonly Session[];
  onPick(point: SessionPoint): void;
}

/** Everything above the first week. */
export function Overview({ sessions, onPick }: OverviewProps) {
  const kickCount = sum(sessions.map((session) => session.kicks.length));
  return (
    <Column style={styles.overview}>
      <ScreenHeader
        eyebrow="Your progress"
        title="History"
        subtitle={`${counted(kickCount, 'kick')} in ${counted(sessions.length, 'session')}`}
      />
      <StorageNotice />
      <TrendPanel sessions={sessions} onPick={onPick} />
      <BestKicks bests={bestsOf(sessions)} />
      <FilterBar />
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: SPACE.md, paddingBottom: SPACE.sm, gap: SPACE.md },
});
