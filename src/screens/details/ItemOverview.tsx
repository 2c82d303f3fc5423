import Compass from 'lucide-react-native/icons/compass';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatMeasurement, KIND_LABELS } from '../../core/items/describe';
import type { LoadedItem } from '../../core/items/model';
import { formatDate } from '../../core/units/formatDate';
import { formatCount } from '../../core/units/formatNumber';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { readableColumn, size, spacing } from '../../ui/theme';
import { AreaMargin } from '../widgets/AreaMargin';
import { ItemReadout } from '../widgets/ItemReadout';
import { KIND_ICONS } from '../widgets/kindIcons';
import { ShapeOutline } from '../widgets/ShapeOutline';
import { CloudStatus } from '../widgets/share/CloudStatus';
import { useAreaBreakdown } from '../widgets/useAreaBreakdown';
import { useSettings } from '../widgets/useSettings';
import { AreaFacts } from './AreaFacts';
import { ItemPhotos } from './ItemPhotos';
import { PathFacts } from './PathFacts';
import { PointFacts } from './PointFacts';

interface ItemOverviewProps extends LoadedItem {
  onFindPoint: () => void;
}

/** Everything above the point table. `vertices` is empty until they have loaded. */
export function ItemOverview({ item, vertices, onFindPoint }: ItemOverviewProps) {
  const settings = useSettings();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const contentWidth =
    Math.min(window.width - insets.left - insets.right, size.readableWidth) - 2 * spacing.lg;
  const outlineHeight = item.kind === 'point' ? 112 : Math.max(128, Math.round(window.height / 4));

  const needsBreakdown = item.kind === 'area' && (item.hasCrossing || item.preview.length > 1);
  const breakdown = useAreaBreakdown(needsBreakdown ? vertices : null);

  const pointCount = item.kind === 'point' ? [] : [formatCount(item.vertexCount, 'point')];
  const facts = [KIND_LABELS[item.kind], ...pointCount, formatDate(item.createdAt)];

  return (
    <Column gap="lg" style={styles.overview}>
      <ShapeOutline
        item={item}
        width={contentWidth}
        height={outlineHeight}
        crossings={breakdown?.crossings}
      />
      <Column gap="none">
        <Row gap="xs">
          <Icon glyph={KIND_ICONS[item.kind]} tone="muted" size={16} />
          <Text variant="captionStrong" tone="muted" style={layout.fill}>
            {facts.join(' · ')}
          </Text>
        </Row>
        {item.kind === 'point' ? (
          <Text variant="title" selectable>
            {formatMeasurement(item, settings)}
          </Text>
        ) : (
          <ItemReadout areaM2={item.areaM2} lengthM={item.lengthM} />
        )}
        <AreaMargin areaM2={item.areaM2} areaMarginM2={item.areaMarginM2} />
      </Column>
      {item.kind === 'area' && <AreaFacts item={item} vertices={vertices} breakdown={breakdown} />}
      {item.kind === 'path' && <PathFacts vertices={vertices} width={contentWidth} />}
      {item.kind === 'point' && vertices[0] && (
        <>
          <Button
            label="Find this point"
            icon={Compass}
            variant="tonal"
            layout="large"
            onPress={onFindPoint}
          />
          <PointFacts vertex={vertices[0]} />
        </>
      )}
      <CloudStatus itemId={item.id} />
      {item.notes !== '' && (
        <Section title="Notes">
          <Text selectable>{item.notes}</Text>
        </Section>
      )}
      {item.photos.length > 0 && <ItemPhotos item={item} vertices={vertices} />}
      {item.kind !== 'point' && (
        <Section title="Points">
          <Text variant="caption" tone="muted">
            Tap a point to find it again. Bearings are from true north.
          </Text>
        </Section>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { ...readableColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
