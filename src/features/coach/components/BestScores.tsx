import { StyleSheet, View } from 'react-native';

import { KICK_TYPES, SHORT_KICK_NAMES } from '@/features/kick';
import { Typography } from '@/shared/ui/Typography';
import { RADIUS, SPACE, usePalette } from '@/theme';

import type { ProgressReport } from '../domain/coach.types';

export function BestScores({ bests }: Pick<ProgressReport, 'bests'>) {
  const palette = usePalette();
  return (
    <View role="list" style={styles.bests}>
      {KICK_TYPES.map((kickType) => (
        <View
          key={kickType}
          accessible
          role="listitem"
          style={[styles.best, { borderColor: palette.border }]}
        >
          <Typography variant="caption" color="secondary">
            {SHORT_KICK_NAMES[kickType]}
          </Typography>
          <Typography variant="figure">{bests[kickType] ?? '—'}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bests: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  best: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: SPACE.hair,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.md,
  },
});
