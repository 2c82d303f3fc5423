import * as z from 'zod/mini';
import { PARCEL, POND } from '../../../test/fieldCases';
import { createLoadedItem, importFile } from '../../../test/geoFiles';
import { toKml, toKmlCoordinates, toKmlPolygon } from '../../../test/geoSamples';
import { MAX_VERTEX_COUNT } from '../items/model';

const toKmlLine = (positions) => `<LineString>${toKmlCoordinates(positions)}</LineString>`;
const PARCEL_POLYGON = toKmlPolygon(PARCEL);
const OVERSIZED_LINE = Array.from({ length: MAX_VERTEX_COUNT + 1 }, (_, index) => [
  index / 1e4,
  10,
]);

test('reports a ring of identical points and imports the other', async () => {
  const kml = toKml({ Parcel: PARCEL_POLYGON, Dot: toKmlPolygon(Array(4).fill([45, 10])) });
  expect(await importFile(kml)).toMatchObject({
    names: ['Parcel'],
    notices: ['Dot: An area needs 3 different corners.'],
  });
});

test('skips an area with an unreadable corner', async () => {
  const kml = toKml({ Parcel: PARCEL_POLYGON, Bad: toKmlPolygon([...POND, ['x', 10]]) });
  expect(await importFile(kml)).toMatchObject({
    names: ['Parcel'],
    notices: ['Bad: A coordinate is missing or is not a number.'],
  });
});

test('keeps a path with an unreadable point, and reports it', async () => {
  expect(await importFile(toKml({ Trail: toKmlLine([...PARCEL, ['', 10]]) }))).toMatchObject({
    item: { vertexCount: 4 },
    notices: [expect.stringContaining('were left out')],
  });
});

test('keeps repeated points and jumps', async () => {
  const positions = [
    [45, 10],
    [45, 10],
    [0, 0],
    [45, 10],
  ];
  expect((await importFile(toKml({ Trail: toKmlLine(positions) }))).vertices).toHaveLength(4);
});

test('gives every vertex its own UUID, also across imports of one file', async () => {
  const kml = toKml({ Parcel: PARCEL_POLYGON });
  const vertices = [...(await importFile(kml)).vertices, ...(await importFile(kml)).vertices];
  expect(new Set(vertices.map(({ id }) => z.uuid().parse(id))).size).toBe(8);
});

test('splits a path over the vertex limit without losing length', async () => {
  const { items, notices } = await importFile(toKml({ Trail: toKmlLine(OVERSIZED_LINE) }));
  const whole = createLoadedItem('path', [[OVERSIZED_LINE[0], OVERSIZED_LINE.at(-1)]]);
  expect(items.map((item) => item.vertexCount)).toEqual([MAX_VERTEX_COUNT, 2]);
  expect(items[0].lengthM + items[1].lengthM).toBeCloseTo(whole.item.lengthM, 2);
  expect(notices).toEqual([expect.stringContaining('split into 2 paths')]);
});

test('refuses an area over the vertex limit', async () => {
  await expect(importFile(toKml({ Huge: toKmlPolygon(OVERSIZED_LINE) }))).rejects.toThrow(
    'at most 50,000 points',
  );
});

test('makes one Item of each polygon of a feature', async () => {
  const kml = toKml({
    Farm: `<MultiGeometry>${PARCEL_POLYGON}${toKmlPolygon(POND)}</MultiGeometry>`,
  });
  expect((await importFile(kml)).names).toEqual(['Farm', 'Farm (2)']);
});

test('names an unnamed feature after the file', async () => {
  const { names } = await importFile(toKml({ '': PARCEL_POLYGON }), { fileName: 'North.kml' });
  expect(names).toEqual(['North']);
});

test('reports a name that it cuts, and keeps surrogate pairs whole', async () => {
  expect(await importFile(toKml({ [`${'a'.repeat(59)}😀`]: PARCEL_POLYGON }))).toMatchObject({
    names: ['a'.repeat(59)],
    notices: [expect.stringContaining('name was cut to 60')],
  });
});

test('reports notes that it cuts', async () => {
  const kml = toKml({ Parcel: `<description>${'a'.repeat(501)}</description>${PARCEL_POLYGON}` });
  expect((await importFile(kml)).notices).toEqual([
    'Parcel: The notes were cut to 500 characters.',
  ]);
});

test('merges notices that share a reason', async () => {
  const { notices } = await importFile(`lat,lon\n45,10\n${'99,10\n'.repeat(30)}`);
  expect(notices).toEqual([expect.stringMatching(/^Row 3, .* Row 12 and 20 more: Latitude/)]);
});
