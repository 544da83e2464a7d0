import { type ReactNode, useContext, useRef } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { RecordPressContext } from './FocusScope';

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A button-role Pressable that dims while it is pressed or disabled. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactNode {
  const ref = useRef<View>(null);
  const recordPress = useContext(RecordPressContext);

  function handlePress(event: GestureResponderEvent): void {
    recordPress?.(ref);
    onPress?.(event);
  }

  return (
    <Pressable
      ref={ref}
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
