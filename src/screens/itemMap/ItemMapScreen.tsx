import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { formatPosition } from '../../core/coordinates/formatPosition';
import type { Item, Vertex } from '../../core/items/model';
import { getPreviewVertices } from '../../core/map/itemDetail';
import { listCrossingMarkers, listPhotoMarkers } from '../../core/map/itemMarkers';
import type { MapShape } from '../../core/map/scene';
import { formatLength } from '../../core/units/format';
import { formatCount } from '../../core/units/formatNumber';
import { Screen } from '../../ui/Screen';
import { SplitLayout } from '../../ui/SplitLayout';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { ScreenProps } from '../routes';
import { useServices } from '../servicesContext';
import { AreaMargin } from '../widgets/AreaMargin';
import { ItemFallback } from '../widgets/ItemFallback';
import { ItemReadout } from '../widgets/ItemReadout';
import { MapPanel } from '../widgets/map/MapPanel';
import { createPhotoCaptioner } from '../widgets/photoCaptions';
import { PhotoStrip } from '../widgets/photos/PhotoStrip';
import { PhotoViewer } from '../widgets/photos/PhotoViewer';
import { PremiumGate } from '../widgets/premium/PremiumGate';
import { ShapeWarnings } from '../widgets/ShapeWarnings';
import { showError } from '../widgets/showError';
import { useAreaBreakdown } from '../widgets/useAreaBreakdown';
import { useSettings } from '../widgets/useSettings';

export function ItemMapScreen({ route }: ScreenProps<'ItemMap'>) {
  const { items, isComplete } = useStore(useServices().items.state);
  const item = items.find(({ id }) => id === route.params.itemId);
  const fallback = <ItemFallback state={{ status: isComplete ? 'missing' : 'loading' }} />;
  return (
    <Screen title={item?.name ?? 'Map'} isFullWidth>
      <PremiumGate>{item ? <ItemMap item={item} /> : fallback}</PremiumGate>
    </Screen>
  );
}

/** Reading a long track would delay the map's start, so it waits until the preview shows. */
function useVertices({ id, updatedAt }: Item, isMapReady: boolean) {
  const { items } = useServices();
  const [vertices, setVertices] = useState<readonly Vertex[] | null>(null);
  useEffect(() => {
    if (!isMapReady) return;
    items.loadItem(id).then((loadedItem) => setVertices(loadedItem?.vertices ?? null), showError);
  }, [items, id, updatedAt, isMapReady]);
  return vertices;
}

function ItemMap({ item }: { item: Item }) {
  const [isMapReady, setIsMapReady] = useState(false);
  const vertices = useVertices(item, isMapReady);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const shapes = useMemo((): MapShape[] => {
    const { id, kind, color } = item;
    const showsVertices = kind !== 'point' && vertices !== null;
    return [{ id, kind, color, showsVertices, vertices: vertices ?? getPreviewVertices(item) }];
  }, [item, vertices]);
  const breakdown = useAreaBreakdown(item.hasCrossing ? vertices : null);
  const markers = useMemo(
    () => [
      ...listPhotoMarkers(item.photos, vertices ?? []),
      ...listCrossingMarkers(breakdown?.crossings ?? []),
    ],
    [item, vertices, breakdown],
  );
  const getCaption = useMemo(
    () => (vertices ? createPhotoCaptioner(item.photos, vertices) : undefined),
    [item, vertices],
  );

  const map = (
    <MapPanel
      shapes={shapes}
      markers={markers}
      onReady={() => setIsMapReady(true)}
      onMarkerPress={({ id }) => setOpenPhotoId(id)}
    />
  );
  return (
    <>
      <SplitLayout map={map} maxPanelHeight="50%">
        <ItemSummary item={item} />
        <ShapeWarnings problems={breakdown} />
        {item.photos.length > 0 && <PhotoStrip photos={item.photos} getCaption={getCaption} />}
      </SplitLayout>
      <PhotoViewer
        photos={item.photos}
        getCaption={getCaption}
        photoId={openPhotoId}
        onClose={() => setOpenPhotoId(null)}
      />
    </>
  );
}

function ItemSummary({ item }: { item: Item }) {
  const { units, coordinateFormat } = useSettings();
  const position = item.preview[0]?.[0];
  if (item.kind === 'point' && position) {
    return (
      <Text variant="figure" selectable>
        {formatPosition(position, coordinateFormat)}
      </Text>
    );
  }
  const facts = [formatCount(item.vertexCount, 'point')];
  if (item.perimeterM !== null) facts.unshift(`Perimeter ${formatLength(item.perimeterM, units)}`);
  return (
    <Column gap="none">
      <ItemReadout areaM2={item.areaM2} lengthM={item.lengthM} />
      <AreaMargin areaM2={item.areaM2} areaMarginM2={item.areaMarginM2} />
      <Text variant="caption" tone="muted">
        {facts.join(' · ')}
      </Text>
    </Column>
  );
}
