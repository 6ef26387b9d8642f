import { StyleSheet, View } from 'react-native';

import { Change } from '@/shared/ui/Change';
import { Typography } from '@/shared/ui/Typography';
import { counted, signed } from '@/shared/utils/wording';
import { SPACE, usePalette } from '@/theme';

import type { WeekItem } from '../../domain/history.types';
import { weekTitle } from '../../domain/list/weekTitle';
import { useToday } from '../../hooks/useToday';
import { Column } from '../Column';

export function WeekHeader({ item: { week, kickCount, average, change } }: { item: WeekItem }) {
  const palette = usePalette();
  const title = weekTitle(week, useToday());
  const kicks = counted(kickCount, 'kick');
  const againstBefore = change === null ? '' : `, ${signed(change)} on the week before`;
  return (
    <Column
      accessible
      role="heading"
      aria-level={3}
      aria-label={`${title}: ${kicks}, average ${average}${againstBefore}`}
      style={[styles.header, { backgroundColor: palette.background }]}
    >
      <Typography variant="strong">{title}</Typography>
      <View style={styles.figures}>
        <Typography variant="meta" color="secondary">
          {`${kicks} · avg ${average}`}
        </Typography>
        {change !== null && <Change change={change} />}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  figures: { flexDirection: 'row', gap: SPACE.sm },
});
