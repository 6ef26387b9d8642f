import { StyleSheet, View } from 'react-native';

import { Choice } from '@/shared/ui/Choice';
import { Tappable } from '@/shared/ui/Tappable';
import { Typography } from '@/shared/ui/Typography';
import { RADIUS, SIZE, SPACE, usePalette } from '@/theme';

import type { TrendView } from '../../domain/history.types';

const RANGES = [
  { value: 'fourWeeks', label: '4 weeks' },
  { value: 'sixMonths', label: '6 months' },
  { value: 'allTime', label: 'All time' },
] as const;

interface RangeBarProps extends Pick<TrendView, 'range' | 'byLeg'> {
  onChange(change: Partial<TrendView>): void;
}

export function RangeBar({ range, byLeg, onChange }: RangeBarProps) {
  const palette = usePalette();
  const colors = byLeg
    ? { borderColor: palette.brand, backgroundColor: palette.selected }
    : { borderColor: palette.element, backgroundColor: palette.element };
  return (
    <View style={styles.bar}>
      <View style={styles.ranges}>
        <Choice
          label="Time range"
          hideLabel
          options={RANGES}
          value={range}
          onChange={(range) => onChange({ range })}
        />
      </View>
      <Tappable
        role="switch"
        aria-checked={byLeg}
        onPress={() => onChange({ byLeg: !byLeg })}
        style={[styles.legs, colors]}
      >
        <Typography variant="label" color={byLeg ? 'brand' : 'secondary'}>
          By leg
        </Typography>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  ranges: { flexGrow: 3, maxWidth: '100%' },
  legs: {
    flexGrow: 1,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
