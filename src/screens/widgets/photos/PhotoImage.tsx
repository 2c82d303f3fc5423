import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Photo } from '../../../core/items/model';
import { Icon } from '../../../ui/Icon';
import { createStylesHook } from '../../../ui/theme';
import { useServices } from '../../servicesContext';

interface PhotoImageProps {
  photo: Photo;
  size: 'full' | 'thumbnail';
  style: StyleProp<ViewStyle>;
}

/** Fills the box that `style` describes. The control around it carries the accessible name. */
export function PhotoImage({ photo: { id, localUri }, size, style }: PhotoImageProps) {
  const styles = useStyles();
  const { photos } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  const [failedId, setFailedId] = useState<string | null>(null);

  useEffect(() => {
    photos.resolvePhotoUri({ id, localUri }, size).then(setUri, () => setFailedId(id));
  }, [photos, id, localUri, size]);

  if (failedId === id) {
    return (
      <View accessible role="img" aria-label="Photo unavailable" style={[style, styles.failed]}>
        <Icon glyph={ImageOff} tone="muted" />
      </View>
    );
  }
  return (
    <View style={[style, styles.frame]}>
      {uri !== null && (
        <Image
          source={{ uri }}
          accessibilityIgnoresInvertColors
          onError={() => setFailedId(id)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: 'hidden' },
  failed: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
}));
