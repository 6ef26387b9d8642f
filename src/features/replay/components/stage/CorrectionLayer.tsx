import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface CorrectionLayerProps {
  frame: SharedValue<number>;
  shownAt: number;
  children: ReactNode;
  testID?: string;
}

/** A layer of the stage that shows only on the frame that it corrects. */
export function CorrectionLayer({ frame, shownAt, children, testID }: CorrectionLayerProps) {
  const visibility = useAnimatedStyle(() => ({ opacity: frame.get() === shownAt ? 1 : 0 }));
  return (
    <Animated.View testID={testID} style={[StyleSheet.absoluteFill, visibility]}>
      {children}
    </Animated.View>
  );
}
