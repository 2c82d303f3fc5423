import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  dimsWhenDisabled?: boolean;
}

/** A Pressable with the app's pressed and disabled appearance. Its default role is button. */
export function Touchable({ style, dimsWhenDisabled = true, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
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
