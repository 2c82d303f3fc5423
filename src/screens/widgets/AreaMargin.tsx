import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import type { GeometrySummary } from '../../core/items/model';
import { formatArea, formatAreaMargin } from '../../core/units/format';
import { showNotice } from '../../ui/dialog';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { size, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useSettings } from './useSettings';

/** Renders nothing for a shape that claims no margin. */
export function AreaMargin(props: Pick<GeometrySummary, 'areaM2' | 'areaMarginM2'>) {
  const { areaM2, areaMarginM2 } = props;
  const { units } = useSettings();
  if (!areaM2 || areaMarginM2 === null) return null;

  const lowerBound = formatArea(Math.max(0, areaM2 - areaMarginM2), units);
  const upperBound = formatArea(areaM2 + areaMarginM2, units);
  const explanation = `GPS positions drift, so we are 95% sure that the true area is between ${lowerBound} and ${upperBound}.`;
  return (
    <Touchable
      accessibilityHint="Explains the margin"
      onPress={() => showNotice('How close is this?', explanation)}
      style={styles.margin}
    >
      <Text isCompact tone="muted" style={styles.label}>
        {formatAreaMargin(areaMarginM2, areaM2, units)}
      </Text>
      <Icon glyph={Info} tone="muted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full-size target without taking more room than a line of text.
  margin: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: size.target,
    marginVertical: -spacing.md,
  },
  label: { flexShrink: 1 },
});
