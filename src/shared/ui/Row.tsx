import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE, usePalette } from '@/theme';

import { Tappable, type TappableProps } from './Tappable';
import { Typography } from './Typography';

interface RowProps extends Omit<TappableProps, 'children'> {
  /** Usually a `Tile`. */
  leading?: ReactNode;
  title: string;
  meta?: string;
  /** Goes under the text. */
  children?: ReactNode;
  /** Shown at the row's end, as part of it. */
  trailing?: ReactNode;
  /** A control of its own at the row's end, outside the row's button. */
  action?: ReactNode;
  selected?: boolean;
}

/** A list row. It is a button when it has `onPress`. */
export function Row({
  leading,
  title,
  meta,
  children,
  trailing,
  action,
  selected,
  style,
  ...press
}: RowProps) {
  const palette = usePalette();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Typography variant="strong">{title}</Typography>
        {meta ? (
          <Typography variant="meta" color="secondary">
            {meta}
          </Typography>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
  const colors = selected
    ? { borderColor: palette.brand, backgroundColor: palette.selected }
    : { borderColor: palette.border };
  return (
    <View style={[styles.row, colors, style]}>
      {press.onPress ? (
        <Tappable {...press} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.row, borderWidth: 1, borderRadius: RADIUS.card, flexDirection: 'row' },
  main: { flex: 1, padding: SPACE.md, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1, gap: SPACE.hair },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.sm },
});
