import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { createTestDevice, setUpServers } from './testServer';

const servers = setUpServers();
let server, device;

beforeEach(async () => {
  server = await servers.startServer();
  device = createTestDevice(server.url);
});

test('a file stored through one instance is returned unchanged by another', async () => {
  const [photoPath, photo] = [device.getPhotoPath(), randomBytes(1_300_000)];
  expect(await device.getStatus('PUT', photoPath, photo)).toBe(204);

  const otherServer = await servers.startServer();
  const response = await device.sendRequest('GET', otherServer.url + photoPath);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(photo.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test.each(['text/csv', 'text/plain', 'application/json', ''])(
  'a second PUT, sent as %j, replaces the file',
  async (contentType) => {
    await device.sendRequest('PUT', device.csvPath, 'first');
    await device.sendRequest('PUT', device.csvPath, 'second', { 'content-type': contentType });
    expect(await (await device.sendRequest('GET', device.csvPath)).text()).toBe('second');
  },
);

test('DELETE removes the file and can be repeated', async () => {
  await device.sendRequest('PUT', device.csvPath, 'csv');
  expect(await device.getStatus('DELETE', device.csvPath)).toBe(204);
  expect(await device.getStatus('DELETE', device.csvPath)).toBe(204);
  expect(await device.getStatus('GET', device.csvPath)).toBe(404);
});

test('an upload that is cut off leaves the previous file', async () => {
  await device.sendRequest('PUT', device.csvPath, 'complete');
  const headers = { ...device.headers, 'content-length': 100, expect: '100-continue' };
  const upload = request(server.url + device.csvPath, { method: 'PUT', headers });
  await once(upload, 'continue');
  upload.write('partial', () => upload.destroy());
  await once(upload, 'error');
  expect(await (await device.sendRequest('GET', device.csvPath)).text()).toBe('complete');
});

describe.each(['GET', 'PUT', 'DELETE'])("%s on another device's file", (method) => {
  const body = method === 'PUT' ? 'overwritten' : undefined;

  beforeEach(() => device.sendRequest('PUT', device.csvPath, 'private'));

  test('gets 403 with its own identity', async () => {
    expect(await createTestDevice(server.url).getStatus(method, device.csvPath, body)).toBe(403);
    expect(await (await device.sendRequest('GET', device.csvPath)).text()).toBe('private');
  });

  test("gets 401 with the owner's ID", async () => {
    const { authorization } = createTestDevice(server.url).headers;
    expect(await device.getStatus(method, device.csvPath, body, { authorization })).toBe(401);
    expect(await (await device.sendRequest('GET', device.csvPath)).text()).toBe('private');
  });
});

test('a request without a secret gets 401', async () => {
  expect((await fetch(server.url + device.csvPath)).status).toBe(401);
});

test('a malformed key gets 400', async () => {
  const paths = [
    device.csvPath.replace('/exports/exports', '/exports'),
    device.csvPath.replace('item.csv', 'index.html'),
    device.csvPath.replace('item.csv', '..%2Fitem.csv'),
    `${device.csvPath}%00`,
    `${device.csvPath}%`,
    device.getPhotoPath('1'),
    device.getPhotoPath('a'.repeat(2000)),
  ];
  const statuses = await Promise.all(paths.map((path) => device.getStatus('PUT', path, 'x')));
  expect(statuses).toEqual(paths.map(() => 400));
});

test('a CORS preflight allows the identity headers', async () => {
  const { headers } = await fetch(server.url + device.csvPath, {
    method: 'OPTIONS',
    headers: { origin: 'http://localhost:8081', 'access-control-request-method': 'PUT' },
  });
  expect(headers.get('access-control-allow-methods')).toContain('PUT');
  expect(headers.get('access-control-allow-headers')).toMatch(/authorization.*x-device-id/);
});

test('the log holds no secret, link token or coordinate', async () => {
  await device.sendRequest('PUT', device.csvPath, 'Spring,point,0,45.123456,10.654321,,,,');
  const linkUrl = await device.createLinkUrl();
  for (const suffix of ['', '/item.csv', '/item.zip', '/unknown', '/%']) {
    await (await fetch(linkUrl + suffix)).arrayBuffer();
  }
  const log = server.logLines.join('');
  expect(log).toContain('/s/:token');
  for (const text of [device.secret, linkUrl.split('/').at(-1), '45.123456']) {
    expect(log).not.toContain(text);
  }
});
