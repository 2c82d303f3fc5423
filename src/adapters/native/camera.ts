import { Camera as ExpoCamera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import type { Camera, LibraryPickResult } from '../../ports/camera';
import { getErrorCode } from './errorCode';
import { deleteIfExists } from './files';
import { Viewfinder } from './Viewfinder';

const ANDROID_10_API_LEVEL = 29;

async function pickFromLibrary(maxCount: number): Promise<LibraryPickResult> {
  try {
    const images = await ImagePicker.openPicker({
      mediaType: 'photo',
      multiple: true,
      maxFiles: maxCount,
      // Skips the picker's own compression. The image encoder converts every format to JPEG.
      compressImageQuality: 1,
    });
    // iOS returns a bare path and Android a file URI.
    const uris = images.map(({ path }) => (path.startsWith('/') ? `file://${path}` : path));
    return { status: 'picked', uris };
  } catch (error) {
    if (getErrorCode(error) === 'E_PICKER_CANCELLED') return { status: 'cancelled' };
    if (getErrorCode(error) === 'E_NO_LIBRARY_PERMISSION') return { status: 'denied' };
    throw error;
  }
}

/** Before Android 10 the picker returns the user's original photo instead of a copy. */
function isTemporaryCopy(uri: string): boolean {
  const returnsOriginals = Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
  return !returnsOriginals || uri.startsWith(Paths.cache.uri);
}

export function createNativeCamera(): Camera {
  return {
    Viewfinder,
    pickFromLibrary,

    async requestAccess() {
      const { granted } = await ExpoCamera.requestCameraPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    releaseImage(uri) {
      if (isTemporaryCopy(uri)) deleteIfExists(new File(uri));
    },
  };
}
