import { StyleSheet, View } from 'react-native';

import { Typography } from '@/shared/ui/Typography';
import { formatDay } from '@/shared/utils/dates';
import { RADIUS, SPACE, usePalette } from '@/theme';

import type { PlottedSeries } from '../../domain/chart/plotTrend';
import type { SessionPoint } from '../../domain/history.types';
import { describePoint } from '../../domain/trend/describePoint';
import { seriesLook } from './seriesLook';

const LEG_NAMES = { left: 'Left', right: 'Right' };

interface ChartCaptionProps {
  title: string;
  series: readonly PlottedSeries[];
  point?: SessionPoint;
}

/** The chart's title and key, or the value of the point under the finger. */
export function ChartCaption({ title, series, point }: ChartCaptionProps) {
  const palette = usePalette();
  return (
    <View style={styles.caption}>
      <Typography
        variant="caption"
        color={point ? seriesLook(point.side).color : 'text'}
        style={styles.title}
      >
        {point ? describePoint(point) : title}
      </Typography>
      {point ? (
        <Typography variant="caption" color="secondary">
          {formatDay(point.session.startedAt)}
        </Typography>
      ) : (
        series.map(({ side }) => {
          const { color, cap } = seriesLook(side);
          return (
            <View key={side} style={styles.key}>
              <View
                style={[styles.swatch, cap === 'round' && styles.round, { backgroundColor: palette[color] }]}
              />
              <Typography variant="caption" color="secondary">
                {side ? LEG_NAMES[side] : 'Average and spread'}
              </Typography>
            </View>
          );
        })
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingVertical: SPACE.xs, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  title: { flexGrow: 1 },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: SPACE.sm, height: SPACE.sm },
  round: { borderRadius: RADIUS.round },
});
