import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Kick } from '@/features/journal';
import { drawPeak, KICK_NAMES, type KickType } from '@/features/kick';
import { PoseFigure } from '@/shared/figure';
import { Row } from '@/shared/ui/Row';
import { RADIUS, SPACE, usePalette } from '@/theme';

import { BestScore } from './BestScore';

const FIGURE = { width: 64, height: 64 };
const KICKER = { side: 'right', width: 1, height: 1 } as const;

export function KickCard({ kickType, best }: { kickType: KickType; best: Kick | undefined }) {
  const palette = usePalette();
  return (
    <Row
      leading={
        <View style={[styles.picture, { backgroundColor: palette.tint }]}>
          <PoseFigure points={drawPeak({ ...KICKER, kickType })} aspect={1} side={KICKER.side} {...FIGURE} />
        </View>
      }
      title={KICK_NAMES[kickType]}
      onPress={() => router.push({ pathname: '/setup', params: { kickType } })}
      action={<BestScore kickType={kickType} best={best} />}
    />
  );
}

const styles = StyleSheet.create({
  picture: { margin: -SPACE.sm, marginRight: 0, padding: SPACE.sm, borderRadius: RADIUS.control },
});
