import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '../theme/tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** Gets a key pressed in a browser, and says whether it used it. */
  onKey?: (key: string) => boolean;
  ref?: Ref<View>;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, role = 'button', onPress, onKey, ...rest }: Props) {
  const keyboard: object = {
    onKeyDown(event: KeyboardEvent) {
      if (rest.disabled || event.ctrlKey || event.metaKey || event.altKey) return;
      // In a browser, Pressable answers the space bar only on a button.
      const pressed = event.key === ' ' && role !== 'button';
      if (pressed) onPress();
      if (pressed || onKey?.(event.key)) event.preventDefault();
    },
  };
  return (
    <Pressable
      {...rest}
      {...keyboard}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
});
