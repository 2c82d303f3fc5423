import type pg from 'pg';
import { runExclusiveTransaction } from './pool';

/** A migration's version is its index plus one. Append only: never edit a released entry. */
const MIGRATIONS = [
  `CREATE TABLE export_files (
     device_id  text        NOT NULL,
     item_id    uuid        NOT NULL,
     path       text        NOT NULL,
     content    bytea       NOT NULL,
     revision   uuid        NOT NULL DEFAULT gen_random_uuid(),
     updated_at timestamptz NOT NULL DEFAULT now(),
     PRIMARY KEY (device_id, item_id, path)
   );
   -- JPEG does not compress, and uncompressed values can be read in slices.
   ALTER TABLE export_files ALTER COLUMN content SET STORAGE EXTERNAL;

   -- Returns false past the quota. As a function it takes one round trip instead of five.
   CREATE FUNCTION put_export_file(
     new_device_id text, new_item_id uuid, new_path text, new_content bytea,
     max_device_bytes bigint, max_device_files integer
   ) RETURNS boolean LANGUAGE plpgsql AS $$
   BEGIN
     PERFORM pg_advisory_xact_lock(hashtextextended(new_device_id, 0));
     IF (SELECT coalesce(sum(octet_length(content)), 0) + octet_length(new_content) > max_device_bytes
                OR count(*) >= max_device_files
         FROM export_files
         WHERE device_id = new_device_id AND (item_id, path) <> (new_item_id, new_path)) THEN
       RETURN false;
     END IF;
     INSERT INTO export_files VALUES (new_device_id, new_item_id, new_path, new_content)
     ON CONFLICT (device_id, item_id, path)
     DO UPDATE SET content = excluded.content, revision = DEFAULT, updated_at = DEFAULT;
     RETURN true;
   END $$;

   CREATE TABLE share_links (
     device_id    text        NOT NULL,
     item_id      uuid        NOT NULL,
     csv_path     text        NOT NULL,
     token_digest bytea       NOT NULL UNIQUE,
     expires_at   timestamptz NOT NULL,
     PRIMARY KEY (device_id, item_id),
     FOREIGN KEY (device_id, item_id, csv_path) REFERENCES export_files ON DELETE CASCADE
   );

   -- The columns are those of rate-limiter-flexible. Counters need not survive a crash.
   CREATE UNLOGGED TABLE rate_limits (
     key    varchar(255) PRIMARY KEY,
     points integer      NOT NULL DEFAULT 0,
     expire bigint
   );`,
];

/** Safe to call from several instances at once. */
export function migrateDatabase(pool: pg.Pool): Promise<void> {
  return runExclusiveTransaction(pool, 'migrations', async (client) => {
    await client.query(
      `CREATE TABLE IF NOT EXISTS schema_migrations (
         version    integer     PRIMARY KEY,
         applied_at timestamptz NOT NULL DEFAULT now()
       )`,
    );
    const { rows: appliedRows } = await client.query('SELECT version FROM schema_migrations');
    for (const [index, statements] of MIGRATIONS.entries()) {
      if (index < appliedRows.length) continue;
      await client.query(statements);
      await client.query('INSERT INTO schema_migrations (version) VALUES ($1)', [index + 1]);
    }
  });
}
