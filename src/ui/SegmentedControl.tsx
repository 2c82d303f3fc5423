import { Icon, type IconGlyph } from './Icon';
import { layout, Row } from './Stack';
import { Text } from './Text';
import { createStylesHook, radius, size, spacing } from './theme';
import { Touchable } from './Touchable';

export interface ChoiceOption<T extends string> {
  value: T;
  label: string;
  icon?: IconGlyph;
}

interface SegmentedControlProps<T extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly ChoiceOption<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** A single choice among chips, which wrap when they do not fit on one line. */
export function SegmentedControl<T extends string>(props: SegmentedControlProps<T>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={props.label} wraps>
      {props.options.map(({ value, label, icon }) => {
        const isSelected = value === props.value;
        const tone = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[layout.grow, styles.chip, isSelected && styles.selectedChip]}
          >
            {icon && <Icon glyph={icon} tone={tone} size={18} />}
            <Text variant="bodyStrong" tone={tone} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.regular,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
  label: { flexShrink: 1, textAlign: 'center' },
}));
