import { useState } from 'react';
import type { LoadedItem } from '../../core/items/model';
import { Screen } from '../../ui/Screen';
import { SplitLayout } from '../../ui/SplitLayout';
import type { ScreenProps } from '../routes';
import { ItemFallback } from '../widgets/ItemFallback';
import { useListedItem } from '../widgets/useListedItem';
import { useLoadedItem } from '../widgets/useLoadedItem';
import { Editor } from './Editor';
import { ShapeTotals } from './ShapeTotals';

export function EditScreen({ route }: ScreenProps<'Edit'>) {
  const { itemId, tool = 'select' } = route.params;
  const loaded = useLoadedItem(itemId);
  const listedItem = useListedItem(itemId);
  // The first version loaded is the one under edit; later ones must not replace the user's work.
  const [original, setOriginal] = useState<LoadedItem | null>(null);
  if (!original && loaded.status === 'ready') setOriginal(loaded);

  if (original) return <Editor original={original} initialTool={tool} />;
  return (
    <Screen title="Edit" isFullWidth>
      <SplitLayout map={<ItemFallback state={loaded} />}>
        {listedItem && <ShapeTotals kind={listedItem.kind} totals={listedItem} />}
      </SplitLayout>
    </Screen>
  );
}
