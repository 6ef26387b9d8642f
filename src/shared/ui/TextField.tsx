import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONT, RADIUS, SIZE, SPACE, TYPE, usePalette } from '@/theme';

import { Typography } from './Typography';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, style, ...input }: TextFieldProps) {
  const palette = usePalette();
  const colors = { color: palette.text, borderColor: error ? palette.error : palette.outline };
  return (
    <View style={styles.field}>
      <Typography variant="label" aria-hidden>
        {label}
      </Typography>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.secondary}
        {...input}
        style={[styles.input, colors, style]}
      />
      {error ? (
        <Typography variant="meta" color="error" role="alert">
          {error}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  input: {
    minHeight: SIZE.control,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    fontFamily: FONT.regular,
    // Under 16, mobile Safari zooms the page when the field is focused.
    fontSize: TYPE.strong.fontSize,
  },
});
