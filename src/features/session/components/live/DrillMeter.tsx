import { StyleSheet, View } from 'react-native';

import type { DrillProgress } from '@/features/drills';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Typography } from '@/shared/ui/Typography';
import { SPACE } from '@/theme';

import { DistantText } from './DistantText';
import { Panel } from './Panel';

export function DrillMeter({
  drill: { name, status, completedCount, targetCount },
}: {
  drill: DrillProgress;
}) {
  const isDone = status === 'done';
  return (
    <Panel role="status" style={styles.meter}>
      <View style={styles.name}>
        <Typography variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </Typography>
        <ProgressBar share={completedCount / targetCount} color={isDone ? 'good' : 'brand'} />
      </View>
      <DistantText color={isDone ? 'good' : 'text'}>
        {isDone ? 'Drill done' : `${completedCount} of ${targetCount}`}
      </DistantText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs },
  name: { flex: 1 },
});
