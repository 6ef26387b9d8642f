import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { signed } from '@/shared/utils/wording';
import { SIZE, SPACE } from '@/theme';

import type { ScoreCall } from '../../domain/live/live.types';
import { DistantText } from './DistantText';

/** The widest digit, in font sizes. */
const DIGIT_WIDTH = 0.68;

/** A third of the screen high, or as large as fits across it. */
export function LargeScore({ call: { score, isNewBest, change } }: { call: ScoreCall }) {
  const { width, height } = useWindowDimensions();
  const room = Math.min(width, SIZE.content) - 2 * SPACE.md;
  const fontSize = Math.floor(Math.min(height / 3, room / (DIGIT_WIDTH * String(score).length)));
  return (
    <View>
      {isNewBest && <DistantText color="good">New best</DistantText>}
      <DistantText
        allowFontScaling={false}
        color={isNewBest ? 'good' : 'text'}
        style={[styles.score, { fontSize, lineHeight: fontSize }]}
      >
        {score}
      </DistantText>
      {change !== null && (
        <DistantText color={change > 0 ? 'good' : 'secondary'}>{`${signed(change)} vs average`}</DistantText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ score: { letterSpacing: -4, marginHorizontal: -SPACE.md } });
