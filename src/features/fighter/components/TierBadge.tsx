import Award from 'lucide-react-native/icons/award';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/shared/ui/Typography';
import { RADIUS, SIZE, SPACE, usePalette } from '@/theme';

import type { Tier } from '../domain/fighter.types';
import { TIER_NAMES } from '../domain/fighterNames';

export function TierBadge({ tier }: { tier: Tier }) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={`Tier: ${TIER_NAMES[tier]}`}
      style={[styles.badge, { backgroundColor: palette.tint }]}
    >
      <Award size={SIZE.icon} color={palette.brand} />
      <Typography variant="label" color="brand">
        {TIER_NAMES[tier]}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.round,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
  },
});
