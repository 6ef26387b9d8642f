import { StyleSheet, TextInput, type StyleProp, type TextStyle } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** Text inside a drawing grows only this much with the system's text size; its words are also given in full. */
const DRAWN_TEXT_GROWTH = 1.15;

interface LiveTextProps {
  /** One for each frame. */
  texts: string[];
  frame: SharedValue<number>;
  style: StyleProp<TextStyle>;
  testID: string;
}

/** Follows the frame without a render. Only an input's text can be set from the UI thread. */
export function LiveText({ texts, frame, style, testID }: LiveTextProps) {
  const animatedProps = useAnimatedProps(() => {
    const text = texts[frame.get()];
    return { text, defaultValue: text };
  });
  return (
    <AnimatedInput
      aria-hidden
      readOnly
      tabIndex={-1}
      testID={testID}
      maxFontSizeMultiplier={DRAWN_TEXT_GROWTH}
      animatedProps={animatedProps}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { padding: 0, minWidth: 0, pointerEvents: 'none', fontVariant: ['tabular-nums'] },
});
