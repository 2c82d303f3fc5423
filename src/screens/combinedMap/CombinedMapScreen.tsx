import { useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { Item } from '../../core/items/model';
import { makeColorsDistinct } from '../../core/map/distinctColors';
import { listNameMarkers } from '../../core/map/itemMarkers';
import type { Viewport } from '../../core/map/viewport';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Spinner } from '../../ui/Spinner';
import { SplitLayout } from '../../ui/SplitLayout';
import type { ScreenProps } from '../routes';
import { useServices } from '../servicesContext';
import { MapPanel } from '../widgets/map/MapPanel';
import type { MapPanelHandle } from '../widgets/map/mapPanelProps';
import { PremiumGate } from '../widgets/premium/PremiumGate';
import { LegendGroup } from './LegendGroup';
import { LegendTotals } from './LegendTotals';
import { useItemShapes } from './useItemShapes';

const LEGEND_KINDS = ['area', 'path', 'point'] as const;

export function CombinedMapScreen({ route }: ScreenProps<'CombinedMap'>) {
  const { itemIds } = route.params;
  const { items: allItems, isComplete } = useStore(useServices().items.state);
  const items = useMemo(() => {
    const selectedIds = new Set(itemIds);
    const selectedItems = allItems.filter((item) => selectedIds.has(item.id));
    const colors = makeColorsDistinct(selectedItems.map((item) => item.color));
    return selectedItems.map((item, index) => ({ ...item, color: colors[index] ?? item.color }));
  }, [allItems, itemIds]);

  function renderContent() {
    if (items.length > 0) return <CombinedMap items={items} />;
    if (!isComplete) return <Spinner />;
    return (
      <EmptyState title="Nothing to compare" message="Go back and select the records to show." />
    );
  }

  return (
    <Screen title="Combined Map" isFullWidth>
      <PremiumGate>{renderContent()}</PremiumGate>
    </Screen>
  );
}

function CombinedMap({ items }: { items: Item[] }) {
  const mapRef = useRef<MapPanelHandle>(null);
  const [viewport, setViewport] = useState<Viewport>();
  const [selectedId, setSelectedId] = useState<string>();
  const shapes = useItemShapes(items, viewport);
  const markers = useMemo(() => listNameMarkers(items), [items]);

  function zoomToItem(itemId: string) {
    setSelectedId(itemId);
    const bounds = items.find((item) => item.id === itemId)?.bounds;
    if (bounds) mapRef.current?.fitBounds(bounds);
  }

  const map = (
    <MapPanel
      ref={mapRef}
      shapes={shapes}
      markers={markers}
      onMarkerPress={(marker) => zoomToItem(marker.id)}
      onViewportChange={setViewport}
    />
  );
  return (
    <SplitLayout map={map} maxPanelHeight="46%" footer={<LegendTotals items={items} />}>
      {LEGEND_KINDS.map((kind) => (
        <LegendGroup
          key={kind}
          kind={kind}
          items={items}
          selectedId={selectedId}
          onSelect={zoomToItem}
        />
      ))}
    </SplitLayout>
  );
}
