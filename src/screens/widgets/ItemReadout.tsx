import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Totals } from '../../core/items/model';
import { getAreaReadout, getLengthReadout } from '../../core/units/format';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useSettings } from './useSettings';

const MIN_FULL_SIZE_WIDTH = 360;

/** The headline figure: the area if there is one, and otherwise the length. */
export function ItemReadout({ areaM2, lengthM }: Pick<Totals, 'areaM2' | 'lengthM'>) {
  const { units } = useSettings();
  const isNarrow = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;
  const { value, unit, secondary } =
    areaM2 === null ? getLengthReadout(lengthM, units) : getAreaReadout(areaM2, units);
  return (
    <Row accessible gap="none" wraps style={styles.row}>
      <Text
        variant="readout"

        style={isNarrow && styles.narrowValue}
      >
        {value}
        <Text variant="readout" style={styles.unit}>{` ${unit} `}</Text>
      </Text>
      {secondary !== null && (
        <Text isCompact variant="figure" tone="muted">{`(${secondary})`}</Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline' },
  narrowValue: { fontSize: 38 },
  // Only the size differs: on Android a nested smaller line height would clip the digits.
  unit: { fontSize: 24 },
});
