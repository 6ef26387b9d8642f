import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { FONT, RADIUS, TYPE, usePalette } from '@/theme';

import type { Moment } from '../../domain/worklets/drawMoment';
import { KNEE_LABEL } from '../../domain/worklets/kneeLabelSpot';
import { LiveText } from '../LiveText';

interface KneeNumberProps {
  kneeDeg: number[];
  frame: SharedValue<number>;
  moment: SharedValue<Moment>;
}

export function KneeNumber({ kneeDeg, frame, moment }: KneeNumberProps) {
  const palette = usePalette();
  const following = useAnimatedStyle(() => {
    const { x, y } = moment.get().kneeLabel;
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.pill, { backgroundColor: palette.brand }, following]}>
      <LiveText
        testID="knee-angle"
        texts={kneeDeg.map((deg) => `${Math.round(deg)}°`)}
        frame={frame}
        style={[styles.number, { color: palette.onBrand }]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...KNEE_LABEL,
    position: 'absolute',
    left: -KNEE_LABEL.width / 2,
    top: -KNEE_LABEL.height / 2,
    borderRadius: RADIUS.round,
  },
  number: { ...KNEE_LABEL, fontFamily: FONT.heavy, fontSize: TYPE.label.fontSize, textAlign: 'center' },
});
