import type { FilePicker } from '../../ports/filePicker';
import { showFileDialog } from './fileDialog';
import { toReadableFile } from './readableFile';

/** Stops the browser from navigating to a dragged file; dragged text keeps its default. */
function acceptDraggedFiles(event: DragEvent) {
  if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
}

export function createWebFilePicker(): FilePicker {
  return {
    pickFiles: async (options) => (await showFileDialog(options)).map(toReadableFile),

    watchIncomingFiles(listener) {
      const handleDrop = (event: DragEvent) => {
        acceptDraggedFiles(event);
        const files = Array.from(event.dataTransfer?.files ?? [], toReadableFile);
        if (files.length > 0) listener(files);
      };
      window.addEventListener('dragover', acceptDraggedFiles);
      window.addEventListener('drop', handleDrop);
      return () => {
        window.removeEventListener('dragover', acceptDraggedFiles);
        window.removeEventListener('drop', handleDrop);
      };
    },
  };
}
