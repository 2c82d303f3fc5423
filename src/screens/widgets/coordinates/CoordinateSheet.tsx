import { useMemo } from 'react';
import { createStore } from 'zustand/vanilla';
import type { Position } from '../../../core/geo/position';
import { createEntry } from '../../../core/recording/coordinateEntry';
import { Sheet } from '../../../ui/Sheet';
import { CoordinateForm, type CoordinateDraft, type CoordinateFormProps } from './CoordinateForm';

interface CoordinateSheetProps extends Omit<CoordinateFormProps, 'draftStore'> {
  title: string;
  isOpen: boolean;
  initialPosition?: Position | null;
}

/** Typed coordinates in any notation, with a place search. */
export function CoordinateSheet(props: CoordinateSheetProps) {
  const { title, isOpen, initialPosition = null, ...formProps } = props;
  const { latText, lonText } = createEntry(initialPosition);
  // The draft outlives the form, so a sheet that is swiped away keeps its text.
  const draftStore = useMemo(
    () => createStore<CoordinateDraft>(() => ({ latText, lonText, source: 'manual' })),
    [latText, lonText],
  );
  return (
    <Sheet title={title} isOpen={isOpen} onClose={formProps.onClose}>
      <CoordinateForm {...formProps} draftStore={draftStore} />
    </Sheet>
  );
}
