import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { formatPosition } from '../../core/coordinates/formatPosition';
import { CROSSING_WARNING } from '../../core/geo/crossings';
import { getAreaBreakdownInSteps } from '../../core/items/areaBreakdown';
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
import { useDeferredResult } from '../widgets/useDeferredResult';
import { useLoadedItem } from '../widgets/useLoadedItem';
import { useSettings } from '../widgets/useSettings';

export function ItemMapScreen({ route }: ScreenProps<'ItemMap'>) {
  const { itemId } = route.params;
  const state = useLoadedItem(itemId);
  // The listed Item has a preview, so the map starts while the vertices are still being read.
  const listedItem = useStore(useServices().items.state, ({ items }) =>
    items.find(({ id }) => id === itemId),
  );
  const item = state.status === 'ready' ? state.item : state.status === 'loading' && listedItem;
  return (
    <Screen title={item ? item.name : 'Map'} isFullWidth>
      <PremiumGate>
        {item ? (
          <ItemMap item={item} vertices={state.status === 'ready' ? state.vertices : null} />
        ) : (
          <ItemFallback state={state} />
        )}
      </PremiumGate>
    </Screen>
  );
}

function useItemMarkers(item: Item, vertices: readonly Vertex[] | null) {
  const { photos, hasCrossing, vertexCount } = item;
  const measure = useMemo(
    () => (vertices && hasCrossing ? () => getAreaBreakdownInSteps(vertices) : null),
    [vertices, hasCrossing],
  );
  const crossings = useDeferredResult(measure, vertexCount).result?.crossings;
  return useMemo(
    () => [...listPhotoMarkers(photos, vertices ?? []), ...listCrossingMarkers(crossings ?? [])],
    [photos, vertices, crossings],
  );
}

function ItemMap({ item, vertices }: { item: Item; vertices: readonly Vertex[] | null }) {
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const shapes = useMemo((): MapShape[] => {
    const { id, kind, color } = item;
    const showsVertices = kind !== 'point';
    return [{ id, kind, color, showsVertices, vertices: vertices ?? getPreviewVertices(item) }];
  }, [item, vertices]);
  const markers = useItemMarkers(item, vertices);
  const getCaption = useMemo(
    () => (vertices ? createPhotoCaptioner(item.photos, vertices) : undefined),
    [item, vertices],
  );

  const map = (
    <MapPanel shapes={shapes} markers={markers} onMarkerPress={({ id }) => setOpenPhotoId(id)} />
  );
  return (
    <>
      <SplitLayout map={map} maxPanelHeight="40%">
        <ItemSummary item={item} />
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
      <Text tone="muted">{facts.join(' · ')}</Text>
      {item.hasCrossing && <Text tone="warning">{CROSSING_WARNING}</Text>}
    </Column>
  );
}
