import { useMemo } from 'react';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, type Photo } from '../../core/items/model';
import { ScrollBody } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { createPhotoCaptioner } from '../widgets/photoCaptions';
import { PhotoStrip } from '../widgets/photos/PhotoStrip';
import { ColorPicker } from './ColorPicker';
import type { EditSession } from './useEditSession';

export function InfoTab({ session }: { session: EditSession }) {
  const { draft, changeDraft, photoCapture } = session;
  const getCaption = useMemo(
    () => createPhotoCaptioner(draft.photos, draft.vertices),
    [draft.photos, draft.vertices],
  );

  function changeField(field: 'name' | 'notes' | 'color', value: string) {
    changeDraft((current) => ({ ...current, [field]: value }), field);
  }

  function removePhoto(photo: Photo) {
    changeDraft((current) => ({
      ...current,
      photos: current.photos.filter(({ id }) => id !== photo.id),
    }));
  }

  return (
    <ScrollBody>
      <TextField
        label="Name"
        value={draft.name}
        maxLength={MAX_NAME_LENGTH}
        error={draft.name.trim() === '' ? 'Enter a name.' : null}
        returnKeyType="done"
        onChangeText={(name) => changeField('name', name)}
      />
      <TextField
        label="Notes"
        multiline
        value={draft.notes}
        maxLength={MAX_NOTES_LENGTH}
        hint={`${draft.notes.length} of ${MAX_NOTES_LENGTH} characters`}
        onChangeText={(notes) => changeField('notes', notes)}
      />
      <Section title="Photos">
        <PhotoStrip
          photos={draft.photos}
          getCaption={getCaption}
          onRemove={removePhoto}
          onTakePhoto={() => photoCapture.takePhoto(null)}
          onPickPhotos={() => photoCapture.pickPhotos(null)}
        />
        {draft.kind !== 'point' && (
          <Text variant="caption" tone="muted">
            To add a photo to one point, select the point on the map.
          </Text>
        )}
      </Section>
      <Section title="Colour">
        <ColorPicker color={draft.color} onChange={(color) => changeField('color', color)} />
      </Section>
    </ScrollBody>
  );
}
