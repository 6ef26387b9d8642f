import { StyleSheet, View } from 'react-native';

import { Change } from '@/shared/ui/Change';
import { Tappable } from '@/shared/ui/Tappable';
import { Typography } from '@/shared/ui/Typography';
import { RADIUS, SIZE, SPACE, TYPE, usePalette } from '@/theme';

import type { Trend, TrendMetric } from '../../domain/history.types';
import { describeTrend } from '../../domain/trend/describeTrend';
import { TREND_METRIC_NAMES, TREND_METRICS } from '../../domain/trend/trendMetrics';

interface MetricTabsProps {
  trends: Record<TrendMetric, Trend | null>;
  value: TrendMetric;
  onChange(metric: TrendMetric): void;
}

/** The score and its five parts, each with its recent average and its change. The chosen one is charted. */
export function MetricTabs({ trends, value, onChange }: MetricTabsProps) {
  const palette = usePalette();
  const anyChange = TREND_METRICS.some((metric) => trends[metric]?.comparison?.change);
  return (
    <View
      role="radiogroup"
      aria-label="Measure to chart"
      style={[styles.tabs, { backgroundColor: palette.element }]}
    >
      {TREND_METRICS.map((metric) => {
        const trend = trends[metric];
        const chosen = metric === value;
        return (
          <Tappable
            key={metric}
            role="radio"
            aria-checked={chosen}
            aria-label={describeTrend(TREND_METRIC_NAMES[metric], trend)}
            onPress={() => onChange(metric)}
            style={[
              styles.tab,
              !anyChange && styles.centred,
              chosen && { borderColor: palette.brand, backgroundColor: palette.selected },
            ]}
          >
            <Typography variant="caption" color={chosen ? 'brand' : 'secondary'}>
              {TREND_METRIC_NAMES[metric]}
            </Typography>
            <Typography variant="strong">{trend?.level ?? '—'}</Typography>
            {trend?.comparison?.change ? <Change variant="caption" change={trend.comparison.change} /> : null}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  tab: {
    flexGrow: 1,
    minWidth: SIZE.touch,
    minHeight: SIZE.touch + TYPE.caption.lineHeight,
    paddingHorizontal: 1,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    alignItems: 'center',
  },
  centred: { justifyContent: 'center' },
});
