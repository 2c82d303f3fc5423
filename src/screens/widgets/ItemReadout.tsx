import { StyleSheet } from 'react-native';
import type { Totals } from '../../core/items/model';
import { getAreaReadout, getLengthReadout } from '../../core/units/format';
import { Text } from '../../ui/Text';
import { useSettings } from './useSettings';

/** The headline figure: the area if there is one, and otherwise the length. */
export function ItemReadout({ areaM2, lengthM }: Pick<Totals, 'areaM2' | 'lengthM'>) {
  const { units } = useSettings();
  const { value, unit, secondary } =
    areaM2 === null ? getLengthReadout(lengthM, units) : getAreaReadout(areaM2, units);
  return (
    <Text variant="readout" maxFontSizeMultiplier={1.3} style={styles.naturalLineHeight}>
      {value}
      <Text variant="title" style={styles.naturalLineHeight}>{` ${unit}`}</Text>
      {secondary !== null && (
        <Text variant="figure" tone="muted" style={styles.naturalLineHeight}>
          {` (${secondary.replaceAll(' ', '\u00a0')})`}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  // On Android a nested Text's smaller line height would clip the large digits beside it.
  naturalLineHeight: { lineHeight: undefined },
});
