import { useRef } from 'react';
import { useStore } from 'zustand';
import { createVertexDrag } from '../../core/editing/vertexDrag';
import type { Vertex } from '../../core/items/model';
import type { MapPointer } from '../../core/map/scene';
import type { DragHandle } from '../widgets/map/mapPanelProps';
import { showError } from '../widgets/showError';
import type { EditSession } from './useEditSession';

/** Drags the selected vertex. The draft changes once, on release, so a drag is one undo step. */
export function useVertexDrag(session: EditSession) {
  const { draft, selection, tool, dragStepStore } = session;
  const step = useStore(dragStepStore);
  const moveToRef = useRef<ReturnType<typeof createVertexDrag>>(null);

  function dragVertex(vertex: Vertex, { position }: MapPointer) {
    moveToRef.current ??= createVertexDrag(draft, vertex, session.measurement.totals);
    dragStepStore.setState(moveToRef.current(position));
  }

  function dropVertex(vertex: Vertex, pointer: MapPointer) {
    if (!moveToRef.current) return;
    moveToRef.current = null;
    session
      .movePointToPointer(vertex, pointer)
      .catch(showError)
      .finally(() => dragStepStore.setState(null));
  }

  const handle: DragHandle | null =
    selection && tool === 'select'
      ? {
          position: step?.vertices[selection.index] ?? selection.vertex,
          onDrag: (pointer) => dragVertex(selection.vertex, pointer),
          onDragEnd: (pointer) => dropVertex(selection.vertex, pointer),
        }
      : null;

  return { step, handle };
}
