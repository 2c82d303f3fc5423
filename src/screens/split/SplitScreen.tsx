import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';
import { ItemFallback } from '../widgets/ItemFallback';
import { useLoadedItem } from '../widgets/useLoadedItem';
import { SplitEditor } from './SplitEditor';

export function SplitScreen({ route }: ScreenProps<'Split'>) {
  const loaded = useLoadedItem(route.params.itemId);
  if (loaded.status === 'ready')
    return <SplitEditor item={loaded.item} vertices={loaded.vertices} />;
  return (
    <Screen title="Split" isFullWidth>
      <ItemFallback state={loaded} />
    </Screen>
  );
}
