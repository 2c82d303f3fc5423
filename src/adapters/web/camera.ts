import type { Camera } from '../../ports/camera';
import { showFileDialog } from './fileDialog';
import { stopStream, Viewfinder } from './Viewfinder';

export function createWebCamera(): Camera {
  return {
    Viewfinder,

    async requestAccess() {
      try {
        stopStream(await navigator.mediaDevices.getUserMedia({ video: true }));
        return 'granted';
      } catch (error) {
        const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
        return isDenied ? 'denied' : 'unavailable';
      }
    },

    async pickFromLibrary(maxCount) {
      const files = await showFileDialog({ accept: 'image/*', multiple: maxCount > 1 });
      if (files.length === 0) return { status: 'cancelled' };
      return { status: 'picked', uris: files.map((file) => URL.createObjectURL(file)) };
    },

    releaseImage: (uri) => URL.revokeObjectURL(uri),
  };
}
