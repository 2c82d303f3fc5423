import type { ComponentType, Ref } from 'react';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface ViewfinderHandle {
  /** Resolves with the URI of a temporary image. Call it only after `onReady`. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onReady: () => void;
  onError: (error: Error) => void;
}

export type LibraryPickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface Camera {
  requestAccess(): Promise<CameraAccess>;
  /** A live preview from the back camera that fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Browsers and older Android pickers ignore `maxCount`, so the result can hold more images. */
  pickFromLibrary(maxCount: number): Promise<LibraryPickResult>;
  /** Deletes a temporary image that `capturePhoto` or `pickFromLibrary` returned. */
  releaseImage(uri: string): void;
}
