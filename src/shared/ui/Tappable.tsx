import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { OPACITY } from '@/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button with no look of its own, except that it shows when it is pressed or disabled. */
export function Tappable({ role = 'button', style, disabled, ...pressable }: TappableProps) {
  /** react-native-web lets Space press only a button, and not a radio, checkbox, switch or tab. */
  function onKeyDown(event: KeyboardEvent & { currentTarget: HTMLElement }) {
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  }

  return (
    <Pressable
      role={role}
      {...Platform.select({ web: { onKeyDown } })}
      {...pressable}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
