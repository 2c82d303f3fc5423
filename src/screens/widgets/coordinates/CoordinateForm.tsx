import { useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, type TextInput } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { Position } from '../../../core/geo/position';
import type { CoordinateEntry } from '../../../core/recording/coordinateEntry';
import { createEntry, parseEntry, splitPair } from '../../../core/recording/coordinateEntry';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { describeError } from '../showError';
import { useAction } from '../useAction';
import { PlaceSearch } from './PlaceSearch';
import { PositionPreview, type Reference } from './PositionPreview';

export interface CoordinateDraft extends CoordinateEntry {
  source: 'manual' | 'search';
}

export interface CoordinateFormProps {
  submitLabel: string;
  /** What the entry's distance is measured from; by default the latest fix. */
  reference?: Reference | null;
  /** To reject the entry, throw a UserError: the sheet stays open and shows its message. */
  onSubmit: (position: Position, source: CoordinateDraft['source']) => unknown;
  /** Also called after `onSubmit` has succeeded. */
  onClose: () => void;
  draftStore: StoreApi<CoordinateDraft>;
}

// Numeric keypads lack the hemisphere letters, and on iOS the minus too.
const FIELD_PROPS = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export function CoordinateForm(props: CoordinateFormProps) {
  const { submitLabel, reference, onSubmit, onClose, draftStore } = props;
  const draft = useStore(draftStore);
  const longitudeRef = useRef<TextInput>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [rejection, setRejection] = useState<{ draft: CoordinateDraft; message: string }>();
  const { position, latError, lonError } = parseEntry(draft);

  function changeLatitude(latText: string) {
    const entry = { ...draft, latText };
    // A half-typed pair already parses, so only a paste is split at once.
    const isPaste = Math.abs(latText.length - draft.latText.length) !== 1;
    draftStore.setState({ ...(isPaste ? splitPair(entry) : entry), source: 'manual' });
  }

  const submitEntry = useAction(async () => {
    if (!position) return setWasSubmitted(true);
    try {
      await onSubmit(position, draft.source);
    } catch (error) {
      return setRejection({ draft, message: describeError(error) });
    }
    setWasSubmitted(false);
    draftStore.setState(draftStore.getInitialState());
    Keyboard.dismiss();
    onClose();
  });

  return (
    <>
      <PlaceSearch
        onSelect={(place) => draftStore.setState({ ...createEntry(place), source: 'search' })}
      />
      <Row wraps style={styles.fields}>
        <TextField
          {...FIELD_PROPS}
          label="Latitude"
          placeholder="40.015"
          value={draft.latText}
          error={wasSubmitted ? latError : null}
          onChangeText={changeLatitude}
          onBlur={() => draftStore.setState(splitPair)}
          onSubmitEditing={() => longitudeRef.current?.focus()}
          submitBehavior="submit"
          returnKeyType="next"
          style={styles.field}
        />
        <TextField
          {...FIELD_PROPS}
          ref={longitudeRef}
          label="Longitude"
          placeholder="-105.27"
          value={draft.lonText}
          error={wasSubmitted ? lonError : null}
          onChangeText={(lonText) => draftStore.setState({ lonText, source: 'manual' })}
          onSubmitEditing={() => submitEntry.run()}
          returnKeyType="done"
          style={styles.field}
        />
      </Row>
      <PositionPreview position={position} reference={reference ?? null} />
      {rejection?.draft === draft && (
        <Text tone="danger" role="alert">
          {rejection.message}
        </Text>
      )}
      <Button variant="primary" label={submitLabel} onPress={() => submitEntry.run()} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 130 },
});
