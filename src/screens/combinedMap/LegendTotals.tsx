import { View } from 'react-native';
import type { Item } from '../../core/items/model';
import { sumLegendTotals } from '../../core/map/legend';
import { formatAreaWithSecondUnit, formatLength } from '../../core/units/format';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStylesHook, spacing } from '../../ui/theme';
import { AreaMargin } from '../widgets/AreaMargin';
import { useSettings } from '../widgets/useSettings';

function TotalRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible gap="none" wraps>
      <Text tone="muted" isCompact style={layout.grow}>
        {`${label} `}
      </Text>
      <Text variant="figure" isCompact>
        {value}
      </Text>
    </Row>
  );
}

export function LegendTotals({ items }: { items: readonly Item[] }) {
  const styles = useStyles();
  const { units } = useSettings();
  const { areaM2, areaMarginM2, lengthM } = sumLegendTotals(items);
  if (areaM2 === null && lengthM === null) return null;

  return (
    <Column gap="none" style={styles.totals}>
      {areaM2 !== null && (
        <TotalRow label="Total area" value={formatAreaWithSecondUnit(areaM2, units)} />
      )}
      <View style={styles.margin}>
        <AreaMargin areaM2={areaM2} areaMarginM2={areaMarginM2} />
      </View>
      {lengthM !== null && <TotalRow label="Total length" value={formatLength(lengthM, units)} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  totals: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.divider },
  margin: { alignSelf: 'flex-end' },
}));
