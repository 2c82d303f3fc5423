import { useEffect, useRef, useState } from 'react';
import type { Photo } from '../../core/items/model';
import { formatCount } from '../../core/units/formatNumber';
import type { RecordingSnapshot } from '../../services/recorder/recorderState';
import { askConfirmation } from '../../ui/dialog';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/toast';
import { useServices } from '../servicesContext';
import { createPhotoCaptioner } from '../widgets/photoCaptions';
import { PhotoStrip } from '../widgets/photos/PhotoStrip';
import { usePhotoCapture } from '../widgets/photos/usePhotoCapture';
import { showError } from '../widgets/showError';

type PhotoSource = (vertexId: string | null) => void;

function usePhotos(itemId: string): Photo[] {
  const { items } = useServices();
  const [photos, setPhotos] = useState<Photo[]>([]);
  useEffect(() => {
    items.getItem(itemId).then((item) => item && setPhotos(item.photos), showError);
    return items.watchChanges((changedId, item) => {
      if (changedId === itemId && item) setPhotos(item.photos);
    });
  }, [items, itemId]);
  return photos;
}

interface PhotoSheetProps {
  recording: RecordingSnapshot;
  isOpen: boolean;
  onClose: () => void;
}

export function PhotoSheet({ recording, isOpen, onClose }: PhotoSheetProps) {
  const { itemId, target, addedCount, vertices } = recording;
  const { items, recorder } = useServices();
  const photos = usePhotos(itemId);
  const [subject, setSubject] = useState<'lastPoint' | 'wholeItem'>('lastPoint');
  const pendingSourceRef = useRef<PhotoSource>(null);

  const capture = usePhotoCapture({
    photoCount: photos.length + (target?.item.photos.length ?? 0),
    async onPhotos(newPhotos) {
      await items.addPhotos(itemId, newPhotos);
      showToast(`${formatCount(newPhotos.length, 'photo')} added`, 'success');
    },
  });

  function selectSource(source: PhotoSource) {
    pendingSourceRef.current = source;
    onClose();
  }

  function openPendingSource() {
    const openSource = pendingSourceRef.current;
    pendingSourceRef.current = null;
    onClose();
    if (!openSource) return;
    if (subject === 'lastPoint' && addedCount > 0)
      recorder.pinLastVertex().then(openSource, showError);
    else openSource(null);
  }

  async function removePhoto(photo: Photo) {
    const isConfirmed = await askConfirmation({
      title: 'Remove this photo?',
      message: 'This cannot be undone.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await items.removePhoto(itemId, photo.id);
  }

  return (
    <>
      <Sheet title="Photos" isOpen={isOpen} onClose={openPendingSource}>
        {addedCount > 0 && (
          <SegmentedControl
            label="Attach new photos to"
            value={subject}
            onChange={setSubject}
            options={[
              { value: 'lastPoint', label: 'At last point' },
              { value: 'wholeItem', label: 'Whole record' },
            ]}
          />
        )}
        <PhotoStrip
          photos={photos}
          getCaption={(photo) => createPhotoCaptioner([photo], vertices)(photo)}
          onRemove={(photo) => void removePhoto(photo).catch(showError)}
          onTakePhoto={() => selectSource(capture.takePhoto)}
          onPickPhotos={() => selectSource(capture.pickPhotos)}
        />
      </Sheet>
      {capture.modal}
    </>
  );
}
