import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { Photo } from '../../../core/items/model';
import { formatDateTime } from '../../../core/units/formatDate';
import { Column, layout, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { readableColumn, spacing } from '../../../ui/theme';
import { FullScreenModal, MODAL_COLORS, ModalButton } from './FullScreenModal';
import { PhotoImage } from './PhotoImage';

export interface PhotoViewerProps {
  photos: readonly Photo[];
  /** The photo to show first; null keeps the viewer closed. */
  photoId: string | null;
  onClose: () => void;
  /** A few words, such as "Point 3". */
  getCaption?: (photo: Photo) => string | null | undefined;
}

/** Full screen, with swipe, pinch and double-tap. */
export function PhotoViewer({ photoId, ...props }: PhotoViewerProps) {
  const initialIndex = props.photos.findIndex((photo) => photo.id === photoId);
  return initialIndex === -1 ? null : <OpenViewer {...props} initialIndex={initialIndex} />;
}

type OpenViewerProps = Omit<PhotoViewerProps, 'photoId'> & { initialIndex: number };

function OpenViewer({ photos, initialIndex, onClose, getCaption }: OpenViewerProps) {
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [gallerySize, setGallerySize] = useState({ width: 0, height: 0 });
  const currentPhoto = photos[index];
  const caption = currentPhoto && getCaption?.(currentPhoto);

  function showPhoto(nextIndex: number) {
    setIndex(nextIndex);
    galleryRef.current?.setIndex(nextIndex);
  }

  function renderPhoto(photo: Photo) {
    const fittedSize = fitContainer(photo.width / photo.height, gallerySize);
    return <PhotoImage photo={photo} size="full" style={fittedSize} />;
  }

  return (
    <FullScreenModal
      title={`Photo ${index + 1} of ${photos.length}`}
      closeLabel="Close photo"
      onClose={onClose}
    >
      <View style={layout.fill} onLayout={(event) => setGallerySize(event.nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={[...photos]}
          initialIndex={initialIndex}
          keyExtractor={(photo) => photo.id}
          renderItem={renderPhoto}
          onIndexChange={setIndex}
          windowSize={3}
          maxScale={4}
          gap={spacing.lg}
        />
      </View>
      <Row style={styles.footer}>
        <ModalButton
          icon={ChevronLeft}
          label="Previous photo"
          disabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        <Column gap="none" fills>
          {!!caption && (
            <Text variant="bodyStrong" numberOfLines={2} style={styles.text}>
              {caption}
            </Text>
          )}
          <Text variant="caption" style={styles.text}>
            {currentPhoto && formatDateTime(currentPhoto.takenAt)}
          </Text>
        </Column>
        <ModalButton
          icon={ChevronRight}
          label="Next photo"
          disabled={index >= photos.length - 1}
          onPress={() => showPhoto(index + 1)}
        />
      </Row>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  footer: { ...readableColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { textAlign: 'center', color: MODAL_COLORS.text },
});
