import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { createMemoryAdapters } from '../../dev/standIns/createMemoryAdapters';
import { buildServerBundle, startServerProcess } from '../../server/test/serverProcess';
import { createTestDatabase } from '../../server/test/testDatabase';
import { createHttpExportStore } from '../../src/adapters/http/httpExportStore';
import { generateCsv } from '../../src/core/formats/csv/writeCsv';
import { createParcel, launchCloudApp } from './exportFixtures';

// The app's queue and HTTP adapter talk to the release server through a fault-injecting proxy.
const PHOTO_CONTENTS = [1, 2].map(() => randomBytes(200_000).toString('hex'));
let adapters, app, bundle, database, faults, item, proxy, retryPolicy, server;

function openUpstream({ url, method, headers }, response) {
  return sendRequest(server.url + url, { method, headers, agent: false }).on('error', () =>
    response.destroy(),
  );
}

function forwardRequest(request, response) {
  request.pipe(openUpstream(request, response)).on('response', (answer) => {
    answer.pipe(response.writeHead(answer.statusCode, answer.headers));
  });
}

const answerWith = (status, headers) => (request, response) =>
  request.resume().on('end', () => response.writeHead(status, headers).end());

function dropAnswer(request, response) {
  request.pipe(openUpstream(request, response)).on('response', () => response.destroy());
}

async function killServerMidUpload(request, response) {
  const [firstChunk] = await once(request, 'data');
  openUpstream(request, response).write(firstChunk, () => server.stop('SIGKILL'));
}

async function expectIdenticalFiles() {
  const { rows } = await database.client.query(
    'SELECT content FROM export_files WHERE item_id = $1 ORDER BY updated_at',
    [item.id],
  );
  const csv = [...generateCsv([await app.items.loadItem(item.id)])].join('');
  expect(rows.map(({ content }) => content.toString())).toEqual([...PHOTO_CONTENTS, csv]);
}

beforeAll(async () => {
  bundle = buildServerBundle();
  database = await createTestDatabase();
  server = await startServerProcess(bundle, { DATABASE_URL: database.url });
  proxy = createServer((request, response) =>
    (faults.shift() ?? forwardRequest)(request, response),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
});

beforeEach(async () => {
  faults = [];
  adapters = createMemoryAdapters();
  adapters.exportStore = createHttpExportStore(
    `http://127.0.0.1:${proxy.address().port}/`,
    adapters.device,
  );
  retryPolicy = { timeoutMs: 30_000, backoffDelaysMs: [1, 1, 1], removalRetryDelayMs: 50 };
  app = await launchCloudApp(adapters, retryPolicy);
  item = await createParcel(app, PHOTO_CONTENTS);
});

afterEach(() => app.store.close());

afterAll(async () => {
  proxy.close().closeAllConnections();
  await server.stop('SIGKILL');
  await database.drop();
  bundle.remove();
});

test('5xx answers and a lost answer end in identical files', async () => {
  faults = [answerWith(500), dropAnswer, answerWith(503), forwardRequest, answerWith(502)];
  expect((await app.runExport(item)).state).toBe('done');
  await expectIdenticalFiles();
});

test('a timeout ends in identical files', async () => {
  retryPolicy.timeoutMs = 300;
  // Leaves the first request unanswered, and gives later ones time on a slow machine.
  faults = [() => (retryPolicy.timeoutMs = 30_000)];
  expect((await app.runExport(item)).state).toBe('done');
  await expectIdenticalFiles();
});

test('a server killed mid-upload fails the job, and a retry ends in identical files', async () => {
  faults = [forwardRequest, killServerMidUpload];
  expect(await app.runExport(item)).toMatchObject({
    state: 'failed',
    error: expect.stringContaining('did not answer'),
  });
  server = await startServerProcess(bundle, { DATABASE_URL: database.url });
  expect((await app.runExport(item)).state).toBe('done');
  await expectIdenticalFiles();
});

test("a captive portal's 200 does not count as stored", async () => {
  faults = [answerWith(200)];
  expect((await app.runExport(item)).state).toBe('failed');
});

test.each([
  ['seconds', () => '7000'],
  ['a date', () => new Date(Date.now() + 7_000_000).toUTCString()],
])('Retry-After is read as %s', async (_name, getHeader) => {
  faults = [answerWith(429, { 'retry-after': getHeader() })];
  expect((await app.runExport(item)).error).toContain('Try again in 2 hours');
});

test('deleting the Item ends its link and removes its rows', async () => {
  const { url } = (await app.cloud.exportWithLinks([item.id])).get(item.id);
  expect((await fetch(url)).status).toBe(200);
  await app.items.deleteItem(item.id);
  await app.cloud.drainQueue();
  expect((await fetch(url)).status).toBe(404);
  const query = 'SELECT path FROM export_files WHERE item_id = $1';
  expect((await database.client.query(query, [item.id])).rows).toEqual([]);
});
