import type { Item } from '../../core/items/model';
import { sumLegendTotals } from '../../core/map/legend';
import { formatAreaMargin, formatAreaWithSecondUnit, formatLength } from '../../core/units/format';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStylesHook, spacing } from '../../ui/theme';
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
      {areaM2 !== null && areaM2 > 0 && areaMarginM2 !== null && (
        <Text variant="caption" tone="muted" isCompact style={styles.margin}>
          {formatAreaMargin(areaMarginM2, areaM2, units)}
        </Text>
      )}
      {lengthM !== null && <TotalRow label="Total length" value={formatLength(lengthM, units)} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  totals: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.divider },
  margin: { alignSelf: 'flex-end' },
}));
