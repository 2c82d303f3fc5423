import { EmptyState } from '../../ui/EmptyState';
import { Spinner } from '../../ui/Spinner';
import { describeError } from './showError';
import type { LoadedItemState } from './useLoadedItem';

/** What a screen shows in place of an Item that `useLoadedItem` has not delivered. */
export function ItemFallback({ state }: { state: LoadedItemState }) {
  if (state.status === 'missing') {
    return (
      <EmptyState
        title="Record not found"
        message="It may have been deleted. Go back to see your records."
      />
    );
  }
  if (state.status === 'failed') {
    return <EmptyState title="The points could not be read" message={describeError(state.error)} />;
  }
  return <Spinner />;
}
