import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';
import { ItemFallback } from '../widgets/ItemFallback';
import { useLoadedItem } from '../widgets/useLoadedItem';
import { GuideView } from './GuideView';

export function GuideScreen({ route }: ScreenProps<'Guide'>) {
  const { itemId, vertexIndex } = route.params;
  const state = useLoadedItem(itemId);
  const target = state.status === 'ready' ? state.vertices[vertexIndex] : undefined;
  if (state.status !== 'ready' || !target) {
    return (
      <Screen title="Guide me">
        <ItemFallback state={state.status === 'ready' ? { status: 'missing' } : state} />
      </Screen>
    );
  }
  return (
    <Screen title={state.item.name} isFullWidth>
      <GuideView
        key={target.id}
        item={state.item}
        vertices={state.vertices}
        initialTarget={target}
        initialIndex={vertexIndex}
      />
    </Screen>
  );
}
