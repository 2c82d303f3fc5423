import Camera from 'lucide-react-native/icons/camera';
import { useWindowDimensions, View } from 'react-native';
import { formatPosition } from '../../core/coordinates/formatPosition';
import { getPartHeading } from '../../core/items/describe';
import type { LoadedItem, Vertex } from '../../core/items/model';
import { formatBearing, getSide } from '../../core/items/sides';
import { formatLengthWithSecondUnit } from '../../core/units/format';
import { formatDateTime } from '../../core/units/formatDate';
import { formatCount } from '../../core/units/formatNumber';
import { Icon } from '../../ui/Icon';
import { Column, layout } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStylesHook, readableColumn, size, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useSettings } from '../widgets/useSettings';

const DIGIT_WIDTH = 9;

function useNumberColumnStyle(vertexCount: number) {
  const { fontScale } = useWindowDimensions();
  return { minWidth: Math.max(2, String(vertexCount).length) * DIGIT_WIDTH * fontScale };
}

export function PointTableHeader({ item }: Pick<LoadedItem, 'item'>) {
  const styles = useStyles();
  const numberColumnStyle = useNumberColumnStyle(item.vertexCount);
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <Text isCompact variant="captionStrong" tone="muted" style={numberColumnStyle}>
        #
      </Text>
      <Text isCompact variant="captionStrong" tone="muted" style={layout.fill}>
        Position, time
      </Text>
      {item.kind !== 'point' && (
        <Text isCompact variant="captionStrong" tone="muted">
          Side, bearing
        </Text>
      )}
      <View style={styles.photoColumn}>
        <Icon glyph={Camera} tone="muted" size={18} />
      </View>
    </View>
  );
}

interface PointRowProps extends LoadedItem {
  vertex: Vertex;
  index: number;
  onPress: () => void;
}

export function PointRow({ item, vertices, vertex, index, onPress }: PointRowProps) {
  const styles = useStyles();
  const numberColumnStyle = useNumberColumnStyle(item.vertexCount);
  const { units, coordinateFormat } = useSettings();
  const position = formatPosition(vertex, coordinateFormat);
  const time = vertex.recordedAt
    ? formatDateTime(vertex.recordedAt, { withSeconds: true })
    : 'No time';
  const side = getSide(item.kind, vertices, index);
  const sideLines = side
    ? [formatLengthWithSecondUnit(side.lengthM, units), formatBearing(side.bearingDeg)]
    : [];
  const photoCount = item.photos.filter(({ vertexId }) => vertexId === vertex.id).length;
  const label = [
    `Point ${index + 1}`,
    position,
    time,
    ...sideLines,
    formatCount(photoCount, 'photo'),
  ];

  const startsPart = index > 0 && vertices[index - 1]?.part !== vertex.part;

  return (
    <>
      {startsPart && (
        <Text variant="captionStrong" tone="muted" style={[styles.row, styles.header]}>
          {getPartHeading(item.kind, vertex.part)}
        </Text>
      )}
      <Touchable
        aria-label={label.join(', ')}
        accessibilityHint="Find this point"
        onPress={onPress}
        style={styles.row}
      >
        <Text variant="captionStrong" tone="primary" style={numberColumnStyle}>
          {index + 1}
        </Text>
        <Column gap="none" fills>
          <Text variant="captionStrong">{position}</Text>
          <Text variant="caption" tone="muted">
            {time}
          </Text>
        </Column>
        <View style={styles.sideColumn}>
          <Text variant="captionStrong">{sideLines[0]}</Text>
          <Text variant="caption" tone="muted">
            {sideLines[1]}
          </Text>
        </View>
        <View style={styles.photoColumn}>
          <Text
            variant={photoCount > 0 ? 'captionStrong' : 'caption'}
            tone={photoCount > 0 ? 'primary' : 'muted'}
          >
            {photoCount}
          </Text>
        </View>
      </Touchable>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    ...readableColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.target,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  header: { minHeight: 0, backgroundColor: colors.surface },
  sideColumn: { alignItems: 'flex-end', maxWidth: '35%' },
  photoColumn: { alignItems: 'center', minWidth: spacing.xl },
}));
