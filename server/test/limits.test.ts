import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { createUploadBuffer } from '../src/limits/uploadBuffer';
import { createTestDevice, setUpServers } from './testServer';

const KB = 1024;
const servers = setUpServers();

/** Both start at once, so the first test also races their migrations. */
async function startTwoInstances(variables) {
  const instances = await Promise.all([1, 2].map(() => servers.startServer(variables)));
  return instances.map(({ url }) => url);
}

/** Sends `count` concurrent requests, alternating between `urls`, and returns sorted statuses. */
async function sendConcurrently(urls, count, getStatus) {
  const requests = Array.from({ length: count }, (_, index) => getStatus(urls[index % 2]));
  return (await Promise.all(requests)).sort();
}

async function startDevice(variables) {
  return createTestDevice((await servers.startServer(variables)).url);
}

test("concurrent uploads to two instances cannot exceed a device's quota", async () => {
  const urls = await startTwoInstances({ MAX_DEVICE_MB: '1' });
  const device = createTestDevice(urls[0]);
  const statuses = await sendConcurrently(urls, 6, (url) =>
    device.getStatus('PUT', url + device.getPhotoPath(), Buffer.alloc(400 * KB)),
  );
  expect(statuses).toEqual([204, 204, 413, 413, 413, 413]);
});

test('a replaced file does not count twice against the quota', async () => {
  const device = await startDevice({ MAX_DEVICE_MB: '1' });
  await device.sendRequest('PUT', device.csvPath, Buffer.alloc(1024 * KB));
  expect(await device.getStatus('PUT', device.csvPath, Buffer.alloc(1024 * KB))).toBe(204);
});

test('empty files count against the file limit', async () => {
  const device = await startDevice({ MAX_DEVICE_FILES: '1' });
  await device.sendRequest('PUT', device.getPhotoPath(), '');
  expect(await device.getStatus('PUT', device.getPhotoPath(), '')).toBe(413);
});

test('a declared size over the limit gets 413 before the body is sent', async () => {
  const { url } = await servers.startServer();
  const device = createTestDevice(url);
  const headers = { ...device.headers, 'content-length': 1e9 };
  const upload = request(url + device.csvPath, { method: 'PUT', headers });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

test('a chunked body over the limit gets 413', async () => {
  const device = await startDevice({ MAX_FILE_MB: '1' });
  const body = Readable.toWeb(Readable.from([Buffer.alloc(600 * KB), Buffer.alloc(600 * KB)]));
  expect(await device.getStatus('PUT', device.csvPath, body)).toBe(413);
});

test("two instances share a device's request limit", async () => {
  const urls = await startTwoInstances({ DEVICE_REQUESTS_PER_MINUTE: '3' });
  const device = createTestDevice(urls[0]);
  const statuses = await sendConcurrently(urls, 6, (url) =>
    device.getStatus('DELETE', url + device.csvPath),
  );
  expect(statuses).toEqual([204, 204, 204, 429, 429, 429]);
});

test.each([
  ['request limit', { ADDRESS_REQUESTS_PER_MINUTE: '2' }],
  ['daily upload limit', { ADDRESS_UPLOAD_MB_PER_DAY: '1' }],
])("new device IDs share their address's %s", async (_name, variables) => {
  const statuses = await sendConcurrently(await startTwoInstances(variables), 4, (url) => {
    const device = createTestDevice(url);
    return device.getStatus('PUT', device.csvPath, Buffer.alloc(400 * KB));
  });
  expect(statuses).toEqual([204, 204, 429, 429]);
});

test('a 429 carries a Retry-After that a browser may read', async () => {
  const device = await startDevice({ ADDRESS_REQUESTS_PER_MINUTE: '1' });
  await device.sendRequest('DELETE', device.csvPath);
  const { headers } = await device.sendRequest('DELETE', device.csvPath);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  expect(headers.get('access-control-expose-headers')).toBe('retry-after');
});

// The addresses are header values only; every request goes to the local server.
test.each([
  ['is ignored by default', undefined, '192.0.2.1', '192.0.2.2', 429],
  ['separates clients behind a trusted proxy', '127.0.0.1', '192.0.2.1', '192.0.2.2', 204],
  ["ignores the client's own entries", '127.0.0.1', '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
  ['counts an IPv6 /64 as one address', '127.0.0.1', '2001:db8::1', '2001:db8::2', 429],
])('X-Forwarded-For %s', async (_name, TRUSTED_PROXIES, first, second, expectedStatus) => {
  const device = await startDevice({ ADDRESS_REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES });
  const sendFrom = (address) =>
    device.getStatus('DELETE', device.csvPath, undefined, { 'x-forwarded-for': address });
  await sendFrom(first);
  expect(await sendFrom(second)).toBe(expectedStatus);
});

test('an upload gets 503 only while the memory budget is in use', async () => {
  const uploadBuffer = createUploadBuffer(1, 100);
  const uploadBody = (consumeBody = async () => {}) =>
    uploadBuffer.readBody(
      Object.assign(Readable.from([Buffer.alloc(60)]), { headers: {} }),
      consumeBody,
    );
  await uploadBody(() => expect(uploadBody()).rejects.toMatchObject({ statusCode: 503 }));
  await expect(uploadBody()).resolves.toBeUndefined();
});
