import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { formatPosition } from '../../core/coordinates/formatPosition';
import type { Vertex } from '../../core/items/model';
import { formatCount } from '../../core/units/formatNumber';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStylesHook, readableColumn, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useSettings } from '../widgets/useSettings';
import { DraftTotals } from './DraftTotals';
import type { EditSession } from './useEditSession';

interface PointsTabProps {
  session: EditSession;
  onTypeCoordinates: (index: number) => void;
  onShowOnMap: (index: number) => void;
}

export function PointsTab({ session, onTypeCoordinates, onShowOnMap }: PointsTabProps) {
  const styles = useStyles();
  const { coordinateFormat } = useSettings();
  const { kind, vertices, photos } = session.draft;

  function renderRow(vertex: Vertex, index: number) {
    const number = index + 1;
    const photoCount = photos.filter(({ vertexId }) => vertexId === vertex.id).length;
    return (
      <Row gap="none" style={styles.row}>
        <Touchable
          accessibilityHint="Shows the point on the map"
          onPress={() => onShowOnMap(index)}
          style={styles.summary}
        >
          <Text variant="bodyStrong">
            {`Point ${number}`}
            {kind === 'area' && vertex.part > 0 && ` · exclusion ${vertex.part}`}
            {photoCount > 0 && ` · ${formatCount(photoCount, 'photo')}`}
          </Text>
          <Text variant="caption" tone="muted">
            {formatPosition(vertex, coordinateFormat)}
          </Text>
        </Touchable>
        <IconButton
          icon={Pencil}
          label={`Edit point ${number}`}
          onPress={() => onTypeCoordinates(index)}
        />
        {kind !== 'point' && (
          <IconButton
            icon={Trash}
            tone="danger"
            label={`Delete point ${number}`}
            onPress={() => session.deletePoint(vertex)}
          />
        )}
      </Row>
    );
  }

  return (
    <>
      <FlashList
        data={vertices}
        keyExtractor={(vertex) => vertex.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => renderRow(item, index)}
      />
      {kind !== 'point' && (
        <View style={styles.totals}>
          <DraftTotals session={session} />
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    ...readableColumn,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  summary: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.sm },
  totals: {
    ...readableColumn,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
