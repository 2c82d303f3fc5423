import type pg from 'pg';
import type { ExportKey } from '../../../src/core/protocol/exportKey';
import { BYTES_PER_MB, type Config } from '../config';
import { HttpError } from '../httpError';
import { runExclusiveTransaction } from './pool';

/** Downloads are read in slices, so that a slow client holds little memory. */
const SLICE_BYTES = BYTES_PER_MB / 2;

export type ItemKey = Pick<ExportKey, 'deviceId' | 'itemId'>;

export interface StoredFile extends ExportKey {
  sizeBytes: number;
  /** Changes with every write. */
  revision: string;
}

const SELECT_ITEM_FILES = `
  SELECT device_id AS "deviceId", item_id AS "itemId", path, revision,
         octet_length(content) AS "sizeBytes"
  FROM export_files WHERE device_id = $1 AND item_id = $2`;

export type FileRepository = ReturnType<typeof createFileRepository>;

export function createFileRepository(pool: pg.Pool, config: Config) {
  const { MAX_DEVICE_MB, MAX_DEVICE_FILES } = config;

  return {
    /** Empties `chunks`, and resolves after the commit. */
    async putFile({ deviceId, itemId, path }: ExportKey, chunks: Buffer[]): Promise<void> {
      // Joined only once a connection is free: a copy that waits costs full garbage collections.
      const content = { toPostgres: () => Buffer.concat(chunks.splice(0)) };
      const { rows } = await pool.query<{ isStored: boolean }>({
        name: 'put-export-file',
        text: 'SELECT put_export_file($1, $2, $3, $4, $5, $6) AS "isStored"',
        values: [deviceId, itemId, path, content, MAX_DEVICE_MB * BYTES_PER_MB, MAX_DEVICE_FILES],
      });
      if (!rows[0]?.isStored) {
        const quota = `${MAX_DEVICE_MB} MB in ${MAX_DEVICE_FILES} files`;
        throw new HttpError(413, `A device may store at most ${quota}`);
      }
    },

    /** Takes the device's lock, so that it cannot overtake a write that is still committing. */
    removeFile({ deviceId, itemId, path }: ExportKey): Promise<void> {
      return runExclusiveTransaction(pool, deviceId, (client) =>
        client.query('DELETE FROM export_files WHERE (device_id, item_id, path) = ($1, $2, $3)', [
          deviceId,
          itemId,
          path,
        ]),
      );
    },

    async getFile({ deviceId, itemId, path }: ExportKey): Promise<StoredFile> {
      const query = `${SELECT_ITEM_FILES} AND path = $3`;
      const [file] = (await pool.query<StoredFile>(query, [deviceId, itemId, path])).rows;
      if (!file) throw new HttpError(404, 'File not found');
      return file;
    },

    async listFiles({ deviceId, itemId }: ItemKey): Promise<StoredFile[]> {
      const query = `${SELECT_ITEM_FILES} ORDER BY updated_at`;
      return (await pool.query<StoredFile>(query, [deviceId, itemId])).rows;
    },

    async *readContent(file: StoredFile): AsyncGenerator<Buffer> {
      for (let offset = 0; offset < file.sizeBytes; offset += SLICE_BYTES) {
        const { rows } = await pool.query<{ slice: Buffer }>(
          `SELECT substr(content, $5, $6) AS slice FROM export_files
           WHERE (device_id, item_id, path, revision) = ($1, $2, $3, $4)`,
          [file.deviceId, file.itemId, file.path, file.revision, offset + 1, SLICE_BYTES],
        );
        if (!rows[0]) throw new HttpError(409, 'The file changed during the download');
        yield rows[0].slice;
      }
    },
  };
}
