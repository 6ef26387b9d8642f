import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/shared/utils/numbers';

/** A drag this far sideways is a swipe; this far up or down first, it is a scroll. */
const SLOP_PX = 12;
/** A swipe turns the page when it covers this share of the width, counting where a flick would carry it. */
const TURN_SHARE = 0.25;
const FLICK_S = 0.15;

interface PagerProps {
  pages: ReactNode[];
  index: number;
  onChange(index: number): void;
}

export function Pager({ pages, index, onChange }: PagerProps) {
  const [width, setWidth] = useState(0);
  const position = useSharedValue(index);
  const last = pages.length - 1;

  useEffect(() => position.set(withTiming(index)), [index, position]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-SLOP_PX, SLOP_PX])
    .failOffsetY([-SLOP_PX, SLOP_PX])
    .onUpdate(({ translationX }) => position.set(clamp(index - translationX / width, 0, last)))
    .onEnd(({ translationX, velocityX }) => {
      const reach = -(translationX + velocityX * FLICK_S) / width;
      const next = Math.abs(reach) < TURN_SHARE ? index : clamp(index + Math.sign(reach), 0, last);
      position.set(withTiming(next));
      scheduleOnRN(onChange, next);
    });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.window} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Animated.View style={[styles.strip, { width: `${100 * pages.length}%` }, slide]}>
          {pages.map((page, i) => (
            <View key={i} aria-hidden={i !== index} style={styles.page}>
              {page}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flexGrow: 1, overflow: 'hidden' },
  strip: { flexGrow: 1, flexDirection: 'row' },
  page: { flex: 1 },
});
