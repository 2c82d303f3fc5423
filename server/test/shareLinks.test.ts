import { unzipSync } from 'fflate';
import { randomBytes, randomUUID } from 'node:crypto';
import { generateCsv } from '../../src/core/formats/csv/writeCsv';
import { summarizeGeometry } from '../../src/core/items/summarize';
import { PARCEL, POND } from '../../test/fieldCases';
import { createOverview } from '../src/sharePage/overview';
import { createTestDevice, setUpServers } from './testServer';

const PHOTO_ID = randomUUID();
const PHOTO = randomBytes(2000);
const LINK_SUFFIXES = ['', '/item.csv', '/item.zip', `/photos/${PHOTO_ID}.jpg`];

/** Uses the app's own writer, so that the page's reader cannot drift from it. */
function createCsv({ name = 'North field', kind = 'area', parts = [PARCEL, POND] } = {}) {
  const vertices = parts
    .flatMap((positions, part) => positions.map(([lat, lon]) => ({ lat, lon, part })))
    .map((vertex, index) => ({
      ...vertex,
      id: `v${index}`,
      source: 'manual',
      accuracyM: null,
      altitudeM: null,
      recordedAt: null,
    }));
  const photos = [{ id: PHOTO_ID, vertexId: 'v2' }];
  const item = { name, kind, photos, ...summarizeGeometry(kind, vertices) };
  return [...generateCsv([{ item, vertices }])].join('');
}

describe('a link', () => {
  const servers = setUpServers();
  let server, device, linkUrl;

  const getPage = async () => (await fetch(linkUrl)).text();
  const getLinkStatuses = () =>
    Promise.all(LINK_SUFFIXES.map(async (suffix) => (await fetch(linkUrl + suffix)).status));

  beforeEach(async () => {
    server = await servers.startServer();
    device = createTestDevice(server.url);
    await device.sendRequest('PUT', device.getPhotoPath(PHOTO_ID), PHOTO);
    await device.sendRequest('PUT', device.csvPath, createCsv());
    linkUrl = await device.createLinkUrl();
  });

  test('serves its page and files without credentials', async () => {
    expect(await getLinkStatuses()).toEqual([200, 200, 200, 200]);
  });

  test('shows the name, totals and photos', async () => {
    const page = await getPage();
    for (const text of [
      'North field',
      '48,192.29 sq m',
      '4.82 ha · 11.91 acres',
      '917.60 m',
      PHOTO_ID,
      'Point 3',
    ]) {
      expect(page).toContain(text);
    }
  });

  test('shows a name with markup as text', async () => {
    await getPage();
    await device.sendRequest(
      'PUT',
      device.csvPath,
      createCsv({ name: '"><script>alert(1)</script>' }),
    );
    const page = await getPage();
    expect(page).toContain('&quot;&gt;&lt;script&gt;alert(1)');
    expect(page).not.toContain('<script');
  });

  test('offers a zip with the same bytes, under the names in the CSV', async () => {
    const zip = await (await fetch(`${linkUrl}/item.zip`)).arrayBuffer();
    expect(unzipSync(new Uint8Array(zip))).toEqual({
      'item.csv': new Uint8Array(Buffer.from(createCsv())),
      [`${PHOTO_ID}.jpg`]: new Uint8Array(PHOTO),
    });
  });

  test('expires after 30 days', async () => {
    const { expiresAt } = await (await device.sendRequest('POST', device.linkPath)).json();
    expect((Date.parse(expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(30, 1);
  });

  test.each([
    ['is revoked', () => device.sendRequest('DELETE', device.linkPath)],
    ['is replaced', () => device.createLinkUrl()],
    [
      'has expired',
      () => servers.database.client.query('UPDATE share_links SET expires_at = now()'),
    ],
    ['loses its Item', () => device.sendRequest('DELETE', device.csvPath)],
  ])('is dead once it %s, also after another export', async (_name, endLink) => {
    await endLink();
    await device.sendRequest('PUT', device.csvPath, createCsv());
    expect(await getLinkStatuses()).toEqual([404, 404, 404, 404]);
  });

  test('cannot be made or revoked by another device', async () => {
    const otherDevice = createTestDevice(server.url);
    expect(await otherDevice.getStatus('POST', device.linkPath)).toBe(404);
    await otherDevice.sendRequest('DELETE', device.linkPath);
    expect((await fetch(linkUrl)).status).toBe(200);
  });

  test("does not reach the device's other Items", async () => {
    const otherItem = createTestDevice(server.url, device.secret);
    const photoId = randomUUID();
    await otherItem.sendRequest('PUT', otherItem.getPhotoPath(photoId), PHOTO);
    expect((await fetch(`${linkUrl}/photos/${photoId}.jpg`)).status).toBe(404);
  });
});

describe('createOverview', () => {
  /** Splits the file inside its first data row, as a slice of a large file can. */
  function getOverview(item) {
    const csv = Buffer.from(createCsv(item));
    const offset = csv.indexOf('\n') + 4;
    return createOverview([csv.subarray(0, offset), csv.subarray(offset)]);
  }

  test.each(['=SUM(A1)', "'=quoted", 'Müller, "Süd" 畑'])('restores the name %s', async (name) => {
    expect((await getOverview({ name })).name).toBe(name);
  });

  test('draws a hole as a ring of its own', async () => {
    expect((await getOverview()).outline.pathData).toMatch(/^M[^M]+ZM[^M]+Z$/);
  });

  test('draws a path across the antimeridian at its true scale', async () => {
    const parts = [
      [
        [-16.8, 179.9995],
        [-16.8, -179.9995],
      ],
    ];
    expect((await getOverview({ kind: 'path', parts })).outline.scaleBar.label).toBe('20 m');
  });

  test('gives a point its coordinates and no totals', async () => {
    expect(await getOverview({ kind: 'point', parts: [[[45, 10]]] })).toMatchObject({
      totals: [],
      firstPoint: { coordinates: '45.000000, 10.000000' },
      outline: { dots: [{ x: 240, y: 180 }], scaleBar: null },
    });
  });

  test("accepts a file that is not the app's CSV", async () => {
    const overview = await createOverview([Buffer.from('"unclosed,\0')]);
    expect(overview).toMatchObject({ name: 'Shared record', outline: null });
  });
});
