import { useMemo } from 'react';
import type { LoadedItem } from '../../core/items/model';
import { Section } from '../../ui/Section';
import { createPhotoCaptioner } from '../widgets/photoCaptions';
import { PhotoStrip } from '../widgets/photos/PhotoStrip';

export function ItemPhotos({ item: { photos }, vertices }: LoadedItem) {
  const getCaption = useMemo(() => createPhotoCaptioner(photos, vertices), [photos, vertices]);
  return (
    <Section title="Photos">
      <PhotoStrip photos={photos} getCaption={getCaption} />
    </Section>
  );
}
