import { ActivityIndicator } from 'react-native';
import type { ItemKind, Totals } from '../../core/items/model';
import {
  formatArea,
  formatAreaWithSecondUnit,
  formatLengthWithSecondUnit,
} from '../../core/units/format';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useSettings } from '../widgets/useSettings';

interface ShapeTotalsProps {
  kind: ItemKind;
  totals: Totals;
  /** Replaces the perimeter with the gross and excluded areas. */
  excludedM2?: number | null;
  isPending?: boolean;
}

export function ShapeTotals({ kind, totals, excludedM2 = null, isPending }: ShapeTotalsProps) {
  const { units } = useSettings();
  const colors = useColors();
  const { areaM2, lengthM, perimeterM } = totals;
  if (kind === 'point') return null;

  return (
    <Column gap="none" testID="edit-totals">
      <Row>
        <Text isCompact variant="figure" tone={isPending ? 'muted' : 'text'} style={layout.grow}>
          {areaM2 === null
            ? formatLengthWithSecondUnit(lengthM, units)
            : formatAreaWithSecondUnit(areaM2, units)}
        </Text>
        {isPending && <ActivityIndicator aria-label="Measuring" color={colors.primary} />}
      </Row>
      {areaM2 !== null && perimeterM !== null && (
        <Text isCompact variant="caption" tone="muted">
          {excludedM2 !== null
            ? `${formatArea(areaM2 + excludedM2, units)} gross − ${formatArea(excludedM2, units)} excluded`
            : `Perimeter ${formatLengthWithSecondUnit(perimeterM, units)}`}
        </Text>
      )}
    </Column>
  );
}
