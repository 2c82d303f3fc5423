import type { Identified } from './collectionDefinition';
import { stripMetadata, type Table } from './table';

/** Runs `task` while no other task, in this or any other tab, uses the database. Not reentrant. */
export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Small documents by id. Each write is durable when its promise resolves. */
export interface Collection<T extends Identified> {
  getDocument(id: string): Promise<T | null>;
  /** In ascending order of id. */
  listDocuments(): Promise<T[]>;
  putDocument(document: T): Promise<void>;
  /** An atomic read-modify-write. Null stands for a missing document, in both directions. */
  updateDocument<Next extends T | null>(
    id: string,
    update: (current: T | null) => Next,
  ): Promise<Next>;
  removeDocument(id: string): Promise<void>;
  /** Reports the writes of all tabs; those of this tab before their promises resolve. */
  watchChanges(listener: (id: string, document: T | null) => void): () => void;
}

export function createCollection<T extends Identified>(
  table: Table<T>,
  runExclusive: RunExclusive,
): Collection<T> {
  async function getDocument(id: string) {
    const stored = await table.readOne(id);
    return stored ? stripMetadata(stored) : null;
  }

  function updateDocument<Next extends T | null>(id: string, update: (current: T | null) => Next) {
    return runExclusive(async () => {
      const previous = await table.readOne(id);
      const current = previous ? stripMetadata(previous) : null;
      const next = update(current);
      if (next === current) return next;
      if (next) await table.commitWrites([{ previous, next }]);
      else if (previous) await table.commitWrites([{ previous, next: null }]);
      return next;
    });
  }

  return {
    getDocument,
    updateDocument,

    async listDocuments() {
      return (await table.readRange('id', { $gt: '' })).map((stored) => stripMetadata(stored));
    },

    async putDocument(document) {
      await updateDocument(document.id, () => document);
    },

    async removeDocument(id) {
      await updateDocument(id, () => null);
    },

    watchChanges(listener) {
      return table.watchWrites((id, document, isLocal) => {
        if (isLocal) listener(id, document);
        // Another tab's event can arrive after a newer local write, so its document is read anew.
        else void runExclusive(async () => listener(id, await getDocument(id)));
      });
    },
  };
}
