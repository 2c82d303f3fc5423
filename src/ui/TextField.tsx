import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ComponentType, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { IsInSheetContext } from './sheetContext';
import { Column } from './Stack';
import { Text } from './Text';
import {
  createStylesHook,
  MAX_FONT_SCALE,
  radius,
  size,
  spacing,
  typography,
  useColors,
} from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconGlyph;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const isInSheet = useContext(IsInSheetContext);
  // BottomSheetTextInput lifts its sheet above the keyboard, but throws on blur in browsers.
  const Input =
    isInSheet && Platform.OS !== 'web'
      ? (BottomSheetTextInput as ComponentType<TextInputProps>)
      : TextInput;
  return (
    <Column gap="xs" style={style}>
      {!isLabelHidden && (
        <Text variant="captionStrong" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={styles.inputFrame}>
        <Input
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE.body}
          placeholderTextColor={colors.placeholder}
          // iOS keeps the caret above the keyboard only if the field itself does not scroll.
          scrollEnabled={Platform.OS === 'ios' && inputProps.multiline ? false : undefined}
          {...inputProps}
          style={[
            styles.input,
            icon && styles.inputWithIcon,
            inputProps.multiline && styles.multilineInput,
            Boolean(error) && styles.invalidInput,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon glyph={icon} tone="muted" />
          </View>
        )}
      </View>
      {Boolean(error) && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  inputFrame: { justifyContent: 'center' },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    minHeight: size.target,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.regular,
    backgroundColor: colors.background,
  },
  inputWithIcon: { paddingLeft: size.target - spacing.xs },
  multilineInput: { minHeight: 2 * size.target, textAlignVertical: 'top' },
  invalidInput: { borderColor: colors.danger },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
}));
