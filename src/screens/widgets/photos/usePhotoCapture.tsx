import { useEffect, useRef, useState } from 'react';
import { MAX_PHOTO_COUNT, type Photo } from '../../../core/items/model';
import { assertPhotoCount } from '../../../core/items/photos';
import { formatCount } from '../../../core/units/formatNumber';
import type { Device } from '../../../ports/device';
import { askConfirmation, showNotice } from '../../../ui/dialog';
import { useServices } from '../../servicesContext';
import { describeError } from '../showError';
import { useAction } from '../useAction';
import { CameraModal } from './CameraModal';
import { ImportProgressModal } from './ImportProgressModal';

const CAMERA_DENIAL = {
  title: 'Camera access is off',
  message: 'The app needs the camera to take photos for your records.',
};
const LIBRARY_DENIAL = {
  title: 'Photo access is off',
  message: 'The app needs your photo library to add the pictures that you choose.',
};

async function explainDenial({ title, message }: typeof CAMERA_DENIAL, { openSettings }: Device) {
  if (!openSettings) {
    return showNotice(title, `${message} Allow it in your browser's settings for this site.`);
  }
  const choices = { confirmLabel: 'Open settings', cancelLabel: 'Not now' };
  if (await askConfirmation({ title, message, ...choices })) await openSettings('appPermissions');
}

interface PhotoCaptureOptions {
  /** The photos that the Item has already. */
  photoCount: number;
  /** Receives unsaved photos. If it returns a promise, `isBusy` lasts until that settles. */
  onPhotos: (photos: Photo[]) => unknown;
}

/**
 * Adds photos from the camera or the library. Call it in the screen component and render `modal`:
 * unmounting deletes the files of the photos that no Item has saved.
 */
export function usePhotoCapture({ photoCount, onPhotos }: PhotoCaptureOptions) {
  const { photos, device } = useServices();
  const [cameraRequest, setCameraRequest] = useState<{ vertexId: string | null } | null>(null);
  const [importFraction, setImportFraction] = useState<number | null>(null);
  const importedPhotosRef = useRef<Photo[]>([]);
  // The picker can stay open for minutes, during which the screen's state moves on.
  const onPhotosRef = useRef(onPhotos);

  useEffect(() => {
    onPhotosRef.current = onPhotos;
  });

  useEffect(() => {
    const importedPhotos = importedPhotosRef.current;
    return () => void photos.discardUnsaved(importedPhotos);
  }, [photos]);

  async function addImages(uris: string[], vertexId: string | null) {
    const onProgress = uris.length > 1 ? setImportFraction : undefined;
    const result = await photos.importPhotos(uris, { vertexId, photoCount, onProgress });
    setImportFraction(null);
    importedPhotosRef.current.push(...result.photos);
    if (result.photos.length > 0) await onPhotosRef.current(result.photos);
    if (result.errors.length > 0) {
      const reasons = [...new Set(result.errors.map(describeError))];
      showNotice(`${formatCount(result.errors.length, 'photo')} not added`, reasons.join('\n'));
    }
  }

  const takePhoto = useAction(async (vertexId: string | null) => {
    assertPhotoCount(photoCount + 1);
    const access = await photos.camera.requestAccess();
    if (access === 'granted') setCameraRequest({ vertexId });
    else if (access === 'denied') await explainDenial(CAMERA_DENIAL, device);
    else showNotice('No camera available', 'You can still choose photos from your library.');
  });

  const pickPhotos = useAction(async (vertexId: string | null) => {
    assertPhotoCount(photoCount + 1);
    const result = await photos.camera.pickFromLibrary(MAX_PHOTO_COUNT - photoCount);
    if (result.status === 'picked') await addImages(result.uris, vertexId);
    else if (result.status === 'denied') await explainDenial(LIBRARY_DENIAL, device);
  });

  const modal = (
    <>
      {cameraRequest && (
        <CameraModal
          onCapture={(uri) => addImages([uri], cameraRequest.vertexId)}
          onClose={() => setCameraRequest(null)}
        />
      )}
      {importFraction !== null && <ImportProgressModal fraction={importFraction} />}
    </>
  );

  return {
    /** The photo goes to `vertexId`, even if points are added while the camera is open. */
    takePhoto: takePhoto.run,
    pickPhotos: pickPhotos.run,
    isBusy: takePhoto.isBusy || pickPhotos.isBusy || cameraRequest !== null,
    modal,
  };
}
