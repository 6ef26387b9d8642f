import { StyleSheet, View } from 'react-native';

import { KICK_TYPES, SHORT_KICK_NAMES, type KickType } from '@/features/kick';
import { Change } from '@/shared/ui/Change';
import { Tappable } from '@/shared/ui/Tappable';
import { Typography } from '@/shared/ui/Typography';
import { RADIUS, SIZE, SPACE, usePalette } from '@/theme';

import type { Trend } from '../../domain/history.types';
import { describeTrend } from '../../domain/trend/describeTrend';

interface KickTabsProps {
  trends: Record<KickType, Trend | null>;
  value: KickType;
  onChange(kickType: KickType): void;
}

/** Each kick's recent score and its change. The chosen one is charted. */
export function KickTabs({ trends, value, onChange }: KickTabsProps) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Kick to chart" style={styles.tabs}>
      {KICK_TYPES.map((kickType) => {
        const trend = trends[kickType];
        const chosen = kickType === value;
        const colors = chosen
          ? { borderColor: palette.brand, backgroundColor: palette.selected }
          : { borderColor: palette.border };
        return (
          <Tappable
            key={kickType}
            role="radio"
            aria-checked={chosen}
            aria-label={describeTrend(SHORT_KICK_NAMES[kickType], trend)}
            onPress={() => onChange(kickType)}
            style={[styles.tab, colors]}
          >
            <Typography variant="caption" color={chosen ? 'brand' : 'secondary'}>
              {SHORT_KICK_NAMES[kickType]}
            </Typography>
            <View style={styles.figures}>
              <Typography variant="figure" color={trend ? 'text' : 'secondary'}>
                {trend?.level ?? '—'}
              </Typography>
              {trend?.comparison?.change ? <Change change={trend.comparison.change} /> : null}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tab: {
    flexGrow: 1,
    minWidth: 2 * SIZE.touch,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: SPACE.sm,
  },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
});
