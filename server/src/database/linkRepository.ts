import { createHash, randomBytes } from 'node:crypto';
import type pg from 'pg';
import { CSV_PATH } from '../../../src/core/protocol/exportKey';
import { LINK_LIFETIME_DAYS } from '../../../src/core/protocol/link';
import { HttpError } from '../httpError';
import type { ItemKey } from './fileRepository';

const TOKEN_BYTES = 20;

export interface Link extends ItemKey {
  token: string;
  expiresAt: Date;
}

const LINK_COLUMNS = 'device_id AS "deviceId", item_id AS "itemId", expires_at AS "expiresAt"';

/** Only digests are stored, so neither a database dump nor a query log holds a working link. */
function digestToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export type LinkRepository = ReturnType<typeof createLinkRepository>;

export function createLinkRepository(pool: pg.Pool) {
  return {
    /** An Item has one link at a time, so that revoking it always ends all access. */
    async createLink({ deviceId, itemId }: ItemKey): Promise<Link> {
      // Hexadecimal, because messaging apps cut a trailing "-" or "_" off a link.
      const token = randomBytes(TOKEN_BYTES).toString('hex');
      const { rows } = await pool.query<Omit<Link, 'token'>>(
        `INSERT INTO share_links (device_id, item_id, csv_path, token_digest, expires_at)
         SELECT device_id, item_id, path, $4, now() + make_interval(days => $5)
         FROM export_files WHERE (device_id, item_id, path) = ($1, $2, $3) FOR KEY SHARE
         ON CONFLICT (device_id, item_id)
         DO UPDATE SET token_digest = excluded.token_digest, expires_at = excluded.expires_at
         RETURNING ${LINK_COLUMNS}`,
        [deviceId, itemId, CSV_PATH, digestToken(token), LINK_LIFETIME_DAYS],
      );
      if (!rows[0]) throw new HttpError(404, `The item has no ${CSV_PATH}`);
      return { ...rows[0], token };
    },

    async revokeLink({ deviceId, itemId }: ItemKey): Promise<void> {
      const query = 'DELETE FROM share_links WHERE device_id = $1 AND item_id = $2';
      await pool.query(query, [deviceId, itemId]);
    },

    /** Unknown, revoked and expired tokens are indistinguishable. */
    async getLink(token: string): Promise<Link> {
      const { rows } = await pool.query<Omit<Link, 'token'>>(
        `SELECT ${LINK_COLUMNS} FROM share_links WHERE token_digest = $1 AND expires_at > now()`,
        [digestToken(token)],
      );
      if (!rows[0]) throw new HttpError(404, 'Link not found');
      return { ...rows[0], token };
    },
  };
}
