import type { ReadableFile } from './files';
import type { Unsubscribe } from './unsubscribe';

export interface FilePicker {
  /** Resolves with an empty array when the user cancels. */
  pickFiles(options: { multiple: boolean }): Promise<ReadableFile[]>;
  /** Files opened with the app on a phone (including at launch), or dropped on the page. */
  watchIncomingFiles(
    listener: (files: ReadableFile[]) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
}
