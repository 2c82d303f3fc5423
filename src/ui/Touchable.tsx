import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  dimsWhenDisabled?: boolean;
}

/** A Pressable with the app's pressed and disabled appearance. */
export function Touchable({
  role = 'button',
  style,
  dimsWhenDisabled = true,
  ...props
}: TouchableProps) {
  // react-native-web handles Space for buttons, but not for switches, radios and checkboxes.
  function pressOnSpace(event: KeyboardEvent) {
    if (role === 'button' || event.key !== ' ') return;
    event.preventDefault();
    if (!props.disabled && !event.repeat) props.onPress();
  }

  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && { onKeyDown: pressOnSpace })}
      role={role}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && dimsWhenDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
