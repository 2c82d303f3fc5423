import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { ImportCandidate } from '../../core/formats/importPreview';
import { CROSSING_WARNING } from '../../core/geo/crossings';
import { formatMeasurement, KIND_LABELS } from '../../core/items/describe';
import { formatCount } from '../../core/units/formatNumber';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { readableColumn, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ShapeOutline } from '../widgets/ShapeOutline';
import { useSettings } from '../widgets/useSettings';

const THUMBNAIL_SIZE = 64;

interface CandidateRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onToggle: (candidate: ImportCandidate) => void;
}

export const CandidateRow = memo(function CandidateRow({
  candidate,
  isSelected,
  onToggle,
}: CandidateRowProps) {
  const { name, kind } = candidate.draft;
  const tone = isSelected ? 'primary' : 'muted';
  const item = { ...candidate.summary, kind, color: useColors()[tone] };
  const measurement = formatMeasurement(item, useSettings());
  const facts = [KIND_LABELS[kind]];
  if (kind !== 'point') facts.push(formatCount(item.vertexCount, 'point'));
  if (item.hasCrossing) facts.push(CROSSING_WARNING);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[name, measurement, ...facts].join(', ')}
      onPress={() => onToggle(candidate)}
      style={styles.row}
    >
      <ShapeOutline item={item} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
      <Column gap="none" fills>
        <Text numberOfLines={2}>{name}</Text>
        <Text variant="figure">{measurement}</Text>
        <Text variant="caption" tone={item.hasCrossing ? 'warning' : 'muted'}>
          {facts.join(' · ')}
        </Text>
      </Column>
      <Icon glyph={isSelected ? SquareCheck : Square} tone={tone} size={26} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...readableColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
