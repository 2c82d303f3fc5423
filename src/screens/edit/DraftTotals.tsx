import { useStore } from 'zustand';
import { ShapeTotals } from './ShapeTotals';
import type { EditSession } from './useEditSession';

/** The draft's totals, which follow a drag. */
export function DraftTotals({ session }: { session: EditSession }) {
  const { draft, selection, tool } = session;
  const { totals, breakdown, isPending } = session.measurement;
  const dragTotals = useStore(session.dragStepStore, (step) => step?.totals);

  function getExcludedM2(): number | null {
    // Shown from the start of a drawing, so that the map does not resize between its points.
    if (!breakdown?.holes.length) return tool === 'exclusion' ? 0 : null;
    const isDraggingHole = dragTotals && selection?.vertex.part !== 0;
    return isDraggingHole ? breakdown.grossM2 - (dragTotals.areaM2 ?? 0) : breakdown.excludedM2;
  }

  return (
    <ShapeTotals
      kind={draft.kind}
      totals={dragTotals ?? totals}
      excludedM2={getExcludedM2()}
      isPending={isPending}
    />
  );
}
