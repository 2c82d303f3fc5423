import { layout, Row } from './Stack';
import { Text } from './Text';
import { createStylesHook, radius, size, spacing } from './theme';
import { Touchable } from './Touchable';

interface ChoiceOption<T extends string> {
  value: T;
  label: string;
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
      {props.options.map(({ value, label }) => {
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
            <Text isCompact variant="bodyStrong" tone={tone} style={layout.centeredText}>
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
    justifyContent: 'center',
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.regular,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
}));
