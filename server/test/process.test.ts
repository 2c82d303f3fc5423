import { once } from 'node:events';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildServerBundle, startServerProcess } from './serverProcess';
import { createTestDatabase } from './testDatabase';
import { createTestDevice } from './testServer';

let bundle, database, server;

beforeAll(async () => {
  bundle = buildServerBundle();
  database = await createTestDatabase();
});
afterEach(() => server?.stop('SIGKILL'));
afterAll(async () => {
  bundle.remove();
  await database.drop();
});

test('a missing DATABASE_URL is named', async () => {
  await expect(startServerProcess(bundle, { DATABASE_URL: '' })).rejects.toThrow(
    'DATABASE_URL must be set to a PostgreSQL address',
  );
});

test('a dead database is reported without its password', async () => {
  const deadDatabase = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(deadDatabase, 'listening');
  const DATABASE_URL = `postgres://user:hunter2@127.0.0.1:${deadDatabase.address().port}/maps`;
  const error = await startServerProcess(bundle, { DATABASE_URL }).catch((reason) => reason);
  deadDatabase.close();
  expect(error.message).toContain('Cannot use PostgreSQL at DATABASE_URL');
  expect(error.message).not.toContain('hunter2');
});

test('SIGTERM lets a running upload finish, then exits with code 0', async () => {
  server = await startServerProcess(bundle, { DATABASE_URL: database.url });
  const device = createTestDevice(server.url);
  const headers = { ...device.headers, expect: '100-continue' };
  const upload = request(server.url + device.csvPath, { method: 'PUT', headers });
  await once(upload, 'continue');
  const exitCode = server.stop('SIGTERM');
  await sleep(100);
  const [response] = await once(upload.end('csv'), 'response');
  expect(response.statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});

test('the server recovers when PostgreSQL drops its connections', async () => {
  server = await startServerProcess(bundle, { DATABASE_URL: database.url });
  await fetch(`${server.url}/health`);
  // application_name is this test's schema, so no other connection is affected.
  await database.client.query(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE application_name = current_setting('application_name') AND pid <> pg_backend_pid()`,
  );
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});
