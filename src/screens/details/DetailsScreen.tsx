import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Item, Vertex } from '../../core/items/model';
import { askConfirmation } from '../../ui/dialog';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenList } from '../../ui/ScreenList';
import type { ScreenProps } from '../routes';
import { useServices } from '../servicesContext';
import { ItemFallback } from '../widgets/ItemFallback';
import { useAction } from '../widgets/useAction';
import { useListedItem } from '../widgets/useListedItem';
import { useLoadedItem } from '../widgets/useLoadedItem';
import { FindPointSheet } from './FindPointSheet';
import { ItemActions } from './ItemActions';
import { ItemOverview } from './ItemOverview';
import { ItemTools } from './ItemTools';
import { PointRow, PointTableHeader } from './PointTable';

const NO_VERTICES: readonly Vertex[] = [];

export function DetailsScreen({ route, navigation }: ScreenProps<'Details'>) {
  const { itemId } = route.params;
  const { items } = useServices();
  const loaded = useLoadedItem(itemId);
  const item = useListedItem(itemId) ?? (loaded.status === 'ready' ? loaded.item : null);
  const vertices = loaded.status === 'ready' ? loaded.vertices : NO_VERTICES;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const deleteItem = useAction(async ({ name }: Item) => {
    const isConfirmed = await askConfirmation({
      title: `Delete “${name}”?`,
      message: 'Its points, photos and cloud copy are deleted too. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await items.deleteItem(itemId);
    navigation.goBack();
  });

  if (!item) {
    return <Screen title="Details">{!deleteItem.isBusy && <ItemFallback state={loaded} />}</Screen>;
  }

  return (
    <Screen
      title={item.name}
      actions={
        <>
          <IconButton icon={Trash} label="Delete" onPress={() => deleteItem.run(item)} />
          <ItemTools item={item} vertices={vertices} />
        </>
      }
      footer={<ItemActions itemId={itemId} />}
    >
      <ScreenList
        data={vertices}
        keyExtractor={(vertex) => vertex.id}
        ListHeaderComponent={
          <>
            <ItemOverview item={item} vertices={vertices} onFindPoint={() => setSelectedIndex(0)} />
            <PointTableHeader item={item} />
          </>
        }
        ListEmptyComponent={<ItemFallback state={loaded} />}
        renderItem={({ item: vertex, index }) => (
          <PointRow
            item={item}
            vertices={vertices}
            vertex={vertex}
            index={index}
            onPress={() => setSelectedIndex(index)}
          />
        )}
      />
      {selectedIndex !== null && (
        <FindPointSheet
          item={item}
          vertices={vertices}
          vertexIndex={selectedIndex}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </Screen>
  );
}
