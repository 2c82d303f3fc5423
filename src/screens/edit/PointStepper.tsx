import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { formatPosition } from '../../core/coordinates/formatPosition';
import { formatCount, formatNumber } from '../../core/units/formatNumber';
import { IconButton } from '../../ui/IconButton';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useSettings } from '../widgets/useSettings';
import type { EditSession } from './useEditSession';

interface PointStepperProps extends Pick<EditSession, 'draft' | 'selection'> {
  onSelect: (index: number) => void;
}

/** Names the selected point, and selects its neighbours without a press on the map. */
export function PointStepper({ draft, selection, onSelect }: PointStepperProps) {
  const { coordinateFormat } = useSettings();
  const count = draft.vertices.length;
  const previousIndex = ((selection?.index ?? 0) + count - 1) % count;
  const nextIndex = ((selection?.index ?? -1) + 1) % count;
  const photoCount = draft.photos.filter(
    ({ vertexId }) => vertexId === selection?.vertex.id,
  ).length;

  return (
    <Row gap="none">
      <IconButton
        icon={ChevronLeft}
        label="Previous point"
        disabled={count < 2}
        onPress={() => onSelect(previousIndex)}
      />
      <Column gap="none" fills accessible aria-live="polite">
        <Text isCompact variant="bodyStrong" style={layout.centeredText}>
          {selection
            ? `Point ${formatNumber(selection.index + 1, 0)} of ${formatNumber(count, 0)}`
            : 'Tap a point, then drag it'}
          {photoCount > 0 && ` · ${formatCount(photoCount, 'photo')}`}
        </Text>
        <Text isCompact variant="caption" tone="muted" style={layout.centeredText}>
          {selection
            ? formatPosition(selection.vertex, coordinateFormat)
            : 'Tap a side’s middle to add one'}
        </Text>
      </Column>
      <IconButton
        icon={ChevronRight}
        label="Next point"
        disabled={count < 2}
        onPress={() => onSelect(nextIndex)}
      />
    </Row>
  );
}
