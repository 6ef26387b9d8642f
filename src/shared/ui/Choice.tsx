import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE, usePalette } from '@/theme';

import { Tappable } from './Tappable';
import { Typography } from './Typography';

interface ChoiceProps<T> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

/** One of a few options, side by side. They wrap when they do not fit. */
export function Choice<T>({ label, hideLabel, options, value, onChange }: ChoiceProps<T>) {
  const palette = usePalette();
  return (
    <View style={styles.choice}>
      {!hideLabel && (
        <Typography variant="label" aria-hidden>
          {label}
        </Typography>
      )}
      <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.element }]}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Tappable
              key={option.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                chosen && { backgroundColor: palette.selected, borderColor: palette.brand },
              ]}
            >
              <Typography variant="label" color={chosen ? 'brand' : 'secondary'}>
                {option.label}
              </Typography>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: SPACE.sm },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  option: {
    flexGrow: 1,
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
