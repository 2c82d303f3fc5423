import { useMemo, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import {
  addHole,
  createEditDraft,
  deleteVertices,
  getDeletedVertices,
  insertVertex,
  moveVertex,
  type EditDraft,
  type Placement,
} from '../../core/editing/editDraft';
import { createHistory, recordChange, redoChange, undoChange } from '../../core/editing/history';
import { createInsertion, type InsertionSide } from '../../core/editing/insertion';
import type { DragStep } from '../../core/editing/vertexDrag';
import type { LoadedItem, Vertex } from '../../core/items/model';
import type { MapPointer } from '../../core/map/scene';
import { formatCount } from '../../core/units/formatNumber';
import { askConfirmation } from '../../ui/dialog';
import { usePhotoCapture } from '../widgets/photos/usePhotoCapture';
import { useAction } from '../widgets/useAction';
import { useSketch } from '../widgets/useSketch';
import { useSnapping } from '../widgets/useSnapping';
import { useMeasurement } from './useMeasurement';

/** What a press on the map does: select a point, move the selected one, or draw an exclusion. */
export type EditTool = 'select' | 'move' | 'exclusion';

/** Deleting the last vertex selects the new last one, so a tail can be trimmed press by press. */
function getSelection({ vertices }: EditDraft, selectedIndex: number | null) {
  if (selectedIndex === null) return null;
  const index = Math.min(selectedIndex, vertices.length - 1);
  const vertex = vertices[index];
  return vertex ? { index, vertex } : null;
}

/** The state that the tabs of the Edit screen share. Nothing is stored until Save. */
export function useEditSession(original: LoadedItem, initialTool: EditTool) {
  const [originalDraft] = useState(() => createEditDraft(original));
  const [history, setHistory] = useState(() => createHistory(originalDraft));
  const [tool, setTool] = useState(initialTool);
  const [selectedIndex, selectIndex] = useState(original.item.kind === 'point' ? 0 : null);
  // Outside React state, so that a drag step renders only the map and the totals.
  const [dragStepStore] = useState(() => createStore<DragStep | null>(() => null));
  const draft = history.present;

  function changeDraft(change: (draft: EditDraft) => EditDraft, mergeKey?: string) {
    setHistory((current) => recordChange(current, change(current.present), mergeKey));
  }

  const snapping = useSnapping({
    near: original.vertices[0] ?? null,
    excludedItemId: original.item.id,
  });
  const sketch = useSketch(snapping.snapPointer);
  const draftWithSketch = useMemo(
    () => addHole(draft, sketch.positions),
    [draft, sketch.positions],
  );
  const measurement = useMeasurement(original, draftWithSketch.vertices);
  const photoCapture = usePhotoCapture({
    photoCount: draft.photos.length,
    onPhotos: (photos) =>
      changeDraft((current) => ({ ...current, photos: [...current.photos, ...photos] })),
  });

  function closeTool() {
    sketch.clearPoints();
    setTool('select');
  }

  function finishExclusion() {
    changeDraft(() => draftWithSketch);
    closeTool();
  }

  function movePoint(vertex: Vertex, placement: Placement) {
    changeDraft((current) => moveVertex(current, vertex.id, placement));
  }

  async function movePointToPointer(vertex: Vertex, pointer: MapPointer) {
    movePoint(vertex, { ...(await snapping.snapPointer(pointer)), source: 'map' });
  }

  function insertPoint(anchor: Vertex, side: InsertionSide) {
    const { index, vertex } = createInsertion(draft, anchor, side);
    changeDraft((current) => insertVertex(current, index, vertex));
    selectIndex(index);
  }

  async function confirmDeletion(vertices: readonly Vertex[], title: string, reason?: string) {
    const vertexIds = new Set<string | null>(vertices.map(({ id }) => id));
    const photoCount = draft.photos.filter(({ vertexId }) => vertexIds.has(vertexId)).length;
    const photoNotice =
      photoCount > 0 && `Its ${formatCount(photoCount, 'photo')} will move to the whole record.`;
    const message = [reason, photoNotice].filter(Boolean).join(' ');
    const question = { title, message, confirmLabel: 'Delete', isDestructive: true };
    if (message !== '' && !(await askConfirmation(question))) return;
    changeDraft((current) => deleteVertices(current, vertices));
  }

  const deletePoint = useAction(async (vertex: Vertex) => {
    const vertices = getDeletedVertices(draft, vertex);
    if (vertices.length === 1) await confirmDeletion(vertices, 'Delete this point?');
    else
      await confirmDeletion(vertices, 'Delete the whole exclusion?', 'It needs at least 3 points.');
  });

  const deleteHole = useAction((part: number) => {
    const vertices = draft.vertices.filter((vertex) => vertex.part === part);
    return confirmDeletion(vertices, 'Delete this exclusion?');
  });

  return {
    /** Includes the exclusion that is being drawn. */
    draft: draftWithSketch,
    hasChanges: draftWithSketch !== originalDraft,
    measurement,
    changeDraft,
    canUndo: tool === 'exclusion' ? sketch.positions.length > 0 : history.past.length > 0,
    canRedo: tool !== 'exclusion' && history.future.length > 0,
    undoStep: tool === 'exclusion' ? sketch.removeLastPoint : () => setHistory(undoChange),
    redoStep: () => setHistory(redoChange),
    selection: getSelection(draft, selectedIndex),
    selectIndex,
    dragStepStore,
    movePoint,
    movePointToPointer,
    insertPoint,
    deletePoint: deletePoint.run,
    deleteHole: deleteHole.run,
    tool,
    setTool,
    closeTool,
    finishExclusion,
    sketch,
    snapping,
    photoCapture,
  };
}

export type EditSession = ReturnType<typeof useEditSession>;
