import { StyleSheet, View, type ViewProps } from 'react-native';

import { SIZE, SPACE } from '@/theme';

/** The list spans the window, so that it scrolls from anywhere. This holds what is in it to the page's width. */
export function Column({ style, ...view }: ViewProps) {
  return <View {...view} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: SIZE.content, alignSelf: 'center', paddingHorizontal: SPACE.md },
});
