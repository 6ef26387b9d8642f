import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/theme';

/** An open session is one card made of many list items, so each item draws its own part of the outline. */
export const CARD = StyleSheet.create({
  part: { borderWidth: 1, borderBottomWidth: 0 },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACE.sm,
  },
  row: {
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
});
