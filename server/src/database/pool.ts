import pg from 'pg';

export const DATA_CONNECTION_COUNT = 8;
export const COUNTER_CONNECTION_COUNT = 2;

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 25_000;

export function createPool(
  databaseUrl: string,
  maxConnectionCount: number,
  onConnectionError: (error: Error) => void,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // An error event without a listener ends the process. The pool emits it for idle clients only.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  return pool;
}

/** Resolves after the commit. Transactions with the same `lockName` run serially on all instances. */
export async function runExclusiveTransaction(
  pool: pg.Pool,
  lockName: string,
  task: (client: pg.PoolClient) => Promise<unknown>,
): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [lockName]);
    await task(client);
    await client.query('COMMIT');
    client.release();
  } catch (error) {
    // Closing the connection rolls back, and also works when the connection is what failed.
    client.release(true);
    throw error;
  }
}
