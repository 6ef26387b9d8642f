import { View } from 'react-native';

import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Typography } from '@/shared/ui/Typography';
import { counted } from '@/shared/utils/wording';

import { TIER_NAMES } from '../domain/fighterNames';
import { nextTierOf } from '../domain/nextTierOf';

export function TierProgress({ average }: { average: number }) {
  const next = nextTierOf(average);
  return (
    <View>
      <ProgressBar share={next?.share ?? 1} />
      <Typography variant="label">
        {next
          ? `${counted(next.pointsToGo, 'point')} to ${TIER_NAMES[next.tier]}`
          : 'You are in the top tier'}
      </Typography>
    </View>
  );
}
