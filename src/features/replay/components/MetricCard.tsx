import { StyleSheet, View } from 'react-native';

import type { Metric } from '@/features/kick';
import { Tappable } from '@/shared/ui/Tappable';
import { Typography } from '@/shared/ui/Typography';
import { SPACE } from '@/theme';

import type { Scene, ShownKick } from '../domain/replay.types';
import { describeMeasure } from '../domain/score/describeMeasure';
import { MetricDiagram } from './diagrams/MetricDiagram';

const TITLES: Record<Metric, string> = {
  chamber: 'Knee at the chamber',
  extension: 'Knee at the peak',
  hipTurn: 'Hips from above',
  support: 'Standing foot',
  snap: 'Peak to recoil',
};

interface MetricCardProps {
  kick: ShownKick;
  metric: Metric;
  scene: Scene;
  /** Goes back to the frame where it was measured. */
  onPress(): void;
}

/** The measure against its target, in the two colours of the picture above it. */
export function MetricCard({ kick, metric, scene, onPress }: MetricCardProps) {
  const { measured, target } = describeMeasure(kick, metric);
  const aim = kick.subscores[metric] === 100 ? `On target: ${target}` : `Aim for ${target}`;
  return (
    <Tappable
      aria-label={`${TITLES[metric]}. ${measured}. ${aim}. Show it`}
      onPress={onPress}
      style={styles.card}
    >
      <MetricDiagram kick={kick} metric={metric} scene={scene} />
      <View style={styles.words}>
        <Typography variant="caption" color="secondary">
          {TITLES[metric]}
        </Typography>
        <Typography variant="label" color="brand">
          {measured}
        </Typography>
        <Typography variant="label" color="good">
          {aim}
        </Typography>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
