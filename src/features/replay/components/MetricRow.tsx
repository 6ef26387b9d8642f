import { StyleSheet, View } from 'react-native';

import { CLEAN_SUBSCORE, METRIC_NAMES, type Metric } from '@/features/kick';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Row } from '@/shared/ui/Row';
import { Tile } from '@/shared/ui/Tile';
import { Typography } from '@/shared/ui/Typography';
import { counted, signed } from '@/shared/utils/wording';
import { SPACE } from '@/theme';

import type { Comparison, ShownKick } from '../domain/replay.types';
import { describeMeasure } from '../domain/score/describeMeasure';

interface MetricRowProps {
  kick: ShownKick;
  metric: Metric;
  lost: number;
  comparison: Comparison | null;
  selected: boolean;
  onPress?(): void;
}

const unbroken = (words: string) => words.replace(' ', '\u00A0');

export function MetricRow({ kick, metric, lost, comparison, selected, onPress }: MetricRowProps) {
  const subscore = kick.subscores[metric];
  const { measured, target } = describeMeasure(kick, metric);
  const sentence = subscore === 100 ? `${measured}, on target` : `${measured}, aim for ${unbroken(target)}`;
  const theirs = comparison?.kick.subscores[metric] ?? 0;
  const difference = comparison && `${signed(subscore - theirs)} against ${comparison.name} (${theirs})`;
  const spoken = [
    `${METRIC_NAMES[metric]} ${subscore} out of 100`,
    sentence,
    `Cost ${counted(lost, 'point')}`,
    difference,
  ];
  return (
    <Row
      aria-label={spoken.filter(Boolean).join('. ')}
      leading={
        <Tile>
          <Typography variant="heading" color="brand" maxFontSizeMultiplier={1.3}>
            {subscore}
          </Typography>
        </Tile>
      }
      title={METRIC_NAMES[metric]}
      meta={sentence}
      selected={selected}
      onPress={onPress}
    >
      <View style={styles.cost}>
        <View style={styles.bar}>
          <ProgressBar share={subscore / 100} color={subscore >= CLEAN_SUBSCORE ? 'good' : 'brand'} />
        </View>
        <Typography variant="label" color={lost ? 'text' : 'good'} style={styles.points}>
          {lost ? `−${counted(lost, 'point')}` : '0 points lost'}
        </Typography>
      </View>
      {difference && (
        <Typography variant="caption" color="compare">
          {difference}
        </Typography>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cost: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  bar: { flexGrow: 1, flexBasis: SPACE.xxl },
  points: { minWidth: 88, textAlign: 'right' },
});
