import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import type { Photo } from '../../../core/items/model';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Column, layout, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { createStylesHook, radius, size, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer, type PhotoViewerProps } from './PhotoViewer';

const TILE_SIZE = 104;
const TILE_PITCH = TILE_SIZE + spacing.sm;

interface PhotoStripProps extends Pick<PhotoViewerProps, 'photos' | 'getCaption'> {
  onRemove?: (photo: Photo) => void;
  onTakePhoto?: () => void;
  onPickPhotos?: () => void;
}

/** Thumbnails that open the viewer. Each optional callback adds its button. */
export function PhotoStrip(props: PhotoStripProps) {
  const { photos, getCaption, onRemove, onTakePhoto, onPickPhotos } = props;
  const styles = useStyles();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const listRef = useRef<FlatList<Photo>>(null);
  const shownCountRef = useRef(photos.length);

  function revealAddedPhoto() {
    if (photos.length > shownCountRef.current) listRef.current?.scrollToEnd();
    shownCountRef.current = photos.length;
  }

  function renderTile(photo: Photo, index: number) {
    const caption = getCaption?.(photo);
    return (
      <View style={styles.tile}>
        <Touchable
          aria-label={`Open photo ${index + 1}${caption ? `, ${caption}` : ''}`}
          onPress={() => setOpenPhotoId(photo.id)}
        >
          <PhotoImage photo={photo} size="thumbnail" style={styles.thumbnail} />
          {!!caption && (
            <Text isCompact variant="caption" tone="muted" numberOfLines={1} style={styles.caption}>
              {caption}
            </Text>
          )}
        </Touchable>
        {onRemove && (
          <Touchable
            aria-label={`Remove photo ${index + 1}`}
            onPress={() => onRemove(photo)}
            style={styles.removeButton}
          >
            <View style={styles.removeBadge}>
              <Icon glyph={Trash} tone="danger" size={18} />
            </View>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Column>
      {photos.length > 0 && (
        <FlatList
          ref={listRef}
          horizontal
          data={photos}
          keyExtractor={(photo) => photo.id}
          renderItem={({ item, index }) => renderTile(item, index)}
          getItemLayout={(_, index) => ({ index, length: TILE_PITCH, offset: index * TILE_PITCH })}
          onContentSizeChange={revealAddedPhoto}
          initialNumToRender={5}
          windowSize={2}
          keyboardShouldPersistTaps="handled"
        />
      )}
      {(onTakePhoto ?? onPickPhotos) && (
        <Row>
          {onTakePhoto && (
            <Button
              icon={Camera}
              label="Take photo"
              onPress={onTakePhoto}
              layout="stacked"
              style={layout.fill}
            />
          )}
          {onPickPhotos && (
            <Button
              icon={Images}
              label="Choose photos"
              onPress={onPickPhotos}
              layout="stacked"
              style={layout.fill}
            />
          )}
        </Row>
      )}
      <PhotoViewer
        photos={photos}
        photoId={openPhotoId}
        getCaption={getCaption}
        onClose={() => setOpenPhotoId(null)}
      />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { width: TILE_SIZE, marginRight: spacing.sm },
  thumbnail: { height: TILE_SIZE, borderRadius: radius.regular, backgroundColor: colors.surface },
  caption: { marginTop: spacing.xs, textAlign: 'center' },
  removeButton: {
    position: 'absolute',
    right: 0,
    width: size.target,
    height: size.target,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: { padding: 6, borderRadius: radius.round, backgroundColor: colors.overlay },
}));
