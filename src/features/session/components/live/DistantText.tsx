import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from '@/shared/ui/Typography';

/** Text to read from 3 m. It is already larger than large system text, which would push it off the screen. */
export function DistantText({ style, ...text }: ComponentProps<typeof Typography>) {
  return <Typography variant="distant" maxFontSizeMultiplier={1.15} {...text} style={[styles.text, style]} />;
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
