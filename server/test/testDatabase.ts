import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

/** Creates a throw-away schema. Connections through the returned `url` see only that schema. */
export async function createTestDatabase() {
  const schema = `test_${randomBytes(8).toString('hex')}`;
  const url = new URL(DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  url.searchParams.set('application_name', schema);
  const client = new pg.Client({ connectionString: url.href });
  await client.connect().catch((cause: unknown) => {
    throw new Error(`Cannot connect to PostgreSQL at ${url.host}. Set DATABASE_URL.`, { cause });
  });
  await client.query(`CREATE SCHEMA ${schema}`);
  return {
    url: url.href,
    client,
    async drop() {
      await client.query(`DROP SCHEMA ${schema} CASCADE`);
      await client.end();
    },
  };
}
