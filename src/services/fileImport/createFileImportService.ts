import { createStore } from 'zustand/vanilla';
import type { ImportCandidate, ImportPreview } from '../../core/formats/importPreview';
import { MAX_IMPORT_ITEM_COUNT } from '../../core/formats/limits';
import type { Item, ItemKind } from '../../core/items/model';
import { createCheckpoint, type TaskOptions } from '../../core/longTask';
import { formatCount } from '../../core/units/formatNumber';
import { UserError } from '../../core/userError';
import type { FilePicker } from '../../ports/filePicker';
import type { ReadableFile } from '../../ports/files';
import type { Unsubscribe } from '../../ports/unsubscribe';
import type { ItemsService } from '../items/createItemsService';

interface Dependencies {
  filePicker: FilePicker;
  items: Pick<ItemsService, 'createItems'>;
}

type Phase = 'reading' | 'saving';

interface FileImportState {
  progress: { phase: Phase; fraction: number } | null;
  preview: ImportPreview | null;
}

export function createFileImportService({ filePicker, items }: Dependencies) {
  const state = createStore<FileImportState>(() => ({ progress: null, preview: null }));
  let previewFiles: readonly ReadableFile[] = [];
  let activeController: AbortController | null = null;

  const isSaving = () => state.getState().progress?.phase === 'saving';

  function cancelTask(): void {
    activeController?.abort();
  }

  /** Supersedes a read that is in progress. Resolves with null when the task is cancelled. */
  async function runTask<T>(
    phase: Phase,
    task: (options: TaskOptions) => Promise<T>,
  ): Promise<T | null> {
    if (isSaving()) throw new UserError('Wait for the current import to finish.');
    cancelTask();
    const controller = new AbortController();
    activeController = controller;
    function onProgress(fraction: number): void {
      if (activeController === controller) state.setState({ progress: { phase, fraction } });
    }
    onProgress(0);
    try {
      return await task({ signal: controller.signal, onProgress });
    } catch (error) {
      if (controller.signal.aborted) return null;
      throw error;
    } finally {
      if (activeController === controller) state.setState({ progress: null });
    }
  }

  async function openFiles(
    files: readonly ReadableFile[],
    tableKind: ItemKind | null = null,
  ): Promise<void> {
    await runTask('reading', async (options) => {
      const { createImportPreview } = await import('../../core/formats/importPreview');
      const checkpoint = createCheckpoint(options);
      const preview = await createImportPreview(files, tableKind, checkpoint);
      await checkpoint(1);
      previewFiles = files;
      state.setState({ preview });
    });
  }

  function clearPreview(): void {
    previewFiles = [];
    state.setState({ preview: null });
  }

  /** Saves all of `candidates` or none. After a failure or a cancellation the preview stays. */
  function saveCandidates(candidates: readonly ImportCandidate[]): Promise<Item[] | null> {
    return runTask('saving', async (options) => {
      if (candidates.length > MAX_IMPORT_ITEM_COUNT) {
        throw new UserError(
          `One import adds at most ${formatCount(MAX_IMPORT_ITEM_COUNT, 'record')}.`,
        );
      }
      const savedItems = await items.createItems(
        candidates.map(({ draft }) => draft),
        options,
      );
      clearPreview();
      return savedItems;
    });
  }

  return {
    state,
    openFiles,
    saveCandidates,
    cancelTask,
    setTableKind: (tableKind: ItemKind) => openFiles(previewFiles, tableKind),

    /** `onOpen` runs when reading starts, so it does not run when the picker is dismissed. */
    async pickFiles(onOpen?: () => void): Promise<void> {
      const files = await filePicker.pickFiles({ multiple: true });
      if (files.length === 0) return;
      onOpen?.();
      await openFiles(files);
    },

    /** Reads each file that is dropped on the page or opened with the app. */
    watchIncomingFiles(onOpen: () => void, onError: (error: unknown) => void): Unsubscribe {
      return filePicker.watchIncomingFiles((files) => {
        onOpen();
        openFiles(files).catch(onError);
      }, onError);
    },

    /** Stops reading and frees the preview's memory. A save that has started runs to its end. */
    discardPreview(): void {
      if (!isSaving()) cancelTask();
      clearPreview();
    },
  };
}
