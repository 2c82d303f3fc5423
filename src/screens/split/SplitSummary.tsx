import { StyleSheet, View } from 'react-native';
import { getPieceColor } from '../../core/splitting/derivedDrafts';
import { SPLIT_PROBLEM_MESSAGES, type Split } from '../../core/splitting/splitArea';
import { formatAreaWithSecondUnit } from '../../core/units/format';
import { formatNumber } from '../../core/units/formatNumber';
import { Banner } from '../../ui/Banner';
import { Spinner } from '../../ui/Spinner';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, size, spacing } from '../../ui/theme';
import { useSettings } from '../widgets/useSettings';

interface SplitSummaryProps {
  /** Null until the line has two points. */
  split: Split | null;
  isPending: boolean;
  totalAreaM2: number;
}

export function SplitSummary({ split, isPending, totalAreaM2 }: SplitSummaryProps) {
  const { units } = useSettings();

  function renderContent() {
    if (isPending) return <Spinner label="Measuring the parts" />;
    if (!split) {
      return (
        <>
          <Text isCompact variant="figure">
            Draw a line across the area
          </Text>
          <Text isCompact variant="caption" tone="muted">
            Tap two or more points, then drag them to adjust. The original is kept.
          </Text>
        </>
      );
    }
    if (split.problem) {
      return (
        <Banner
          tone="warning"
          title="Cannot split here"
          message={SPLIT_PROBLEM_MESSAGES[split.problem]}
        />
      );
    }
    return split.pieces.map(({ areaM2 }, index) => (
      <Row key={index} gap="md" accessible>
        <View style={[styles.swatch, { backgroundColor: getPieceColor(index) }]} />
        <Column gap="none" fills>
          <Text isCompact variant="caption" tone="muted">
            {`Part ${index + 1} · ${formatNumber((100 * areaM2) / totalAreaM2, 1)}%`}
          </Text>
          <Text isCompact variant="figure">
            {formatAreaWithSecondUnit(areaM2, units)}
          </Text>
        </Column>
      </Row>
    ));
  }

  return (
    <Column gap="sm" aria-live="polite" style={styles.summary}>
      {renderContent()}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The height of two parts, so that the map does not resize while the line is being drawn.
  summary: { minHeight: 2 * size.target, justifyContent: 'center' },
  swatch: { width: spacing.sm, alignSelf: 'stretch', borderRadius: radius.round },
});
