import { useEffect, useState } from 'react';
import { createVertex } from '../../core/items/createVertex';
import type { Photo } from '../../core/items/model';
import type { PlacedPoint } from '../../core/recording/placedPoint';
import { useAppNavigation } from '../routes';
import { useServices } from '../servicesContext';
import { useGpsPoint } from '../widgets/location/useGpsPoint';
import { showError } from '../widgets/showError';
import { useAction } from '../widgets/useAction';
import { useLeaveGuard } from '../widgets/useLeaveGuard';

/** An unsaved point Item. Left untouched, it saves the current position under the next free name. */
export function usePointDraft() {
  const { items, device } = useServices();
  const navigation = useAppNavigation();
  const getGpsPoint = useGpsPoint();
  const [defaultName, setDefaultName] = useState('');
  const [name, setName] = useState('');
  const [point, setPoint] = useState<PlacedPoint | null>(null);
  const [photos, setPhotos] = useState<Photo[]>([]);
  const allowLeaving = useLeaveGuard(name !== '' || point !== null || photos.length > 0);

  useEffect(() => {
    items.getNextName('point').then(setDefaultName, showError);
  }, [items]);

  const save = useAction(async () => {
    const savedPoint = point ?? (await getGpsPoint());
    if (!savedPoint) return;
    const vertex = createVertex(savedPoint);
    const item = await items.createItem({
      kind: 'point',
      name: name.trim() || (await items.getNextName('point')),
      vertices: [vertex],
      photos: photos.map((photo) => ({ ...photo, vertexId: vertex.id })),
    });
    device.vibrate('tap');
    allowLeaving();
    navigation.replace('Details', { itemId: item.id });
  });

  return {
    defaultName,
    name,
    point,
    photos,
    setName,
    setPoint,
    addPhotos: (added: Photo[]) => setPhotos((current) => [...current, ...added]),
    removePhoto: (photo: Photo) => setPhotos(photos.filter(({ id }) => id !== photo.id)),
    save,
  };
}
