import type { Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme';

import { BackButton } from './BackButton';
import { Typography } from './Typography';

interface ScreenHeaderProps {
  eyebrow: string;
  title: string;
  subtitle?: string;
  /** Shows a back button, which leads here when there is nothing to go back to. */
  backTo?: Href;
}

export function ScreenHeader({ eyebrow, title, subtitle, backTo }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {backTo && <BackButton home={backTo} />}
      <Typography variant="eyebrow" color="brand">
        {eyebrow}
      </Typography>
      <Typography variant="title" role="heading" aria-level={1}>
        {title}
      </Typography>
      {subtitle ? <Typography color="secondary">{subtitle}</Typography> : null}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.xs } });
