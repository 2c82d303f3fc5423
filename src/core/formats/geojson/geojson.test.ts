import fc from 'fast-check';
import { PARCEL, POND } from '../../../../test/fieldCases';
import { createLoadedItem, exportFile, importFile } from '../../../../test/geoFiles';
import { wrapLon } from '../../geo/unwrap';

const POINT = { type: 'Point', coordinates: [10, 45] };
const importJson = (document) => importFile(JSON.stringify(document));
const toFeature = (geometry, properties) => ({ type: 'Feature', geometry, properties });
const toCrs = (name) => ({ type: 'name', properties: { name } });
const toRing = (positions) => [...positions, positions[0]].map(([lat, lon]) => [lon, lat]);
const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

async function exportGeometry(loadedItem) {
  return JSON.parse(await exportFile([loadedItem], 'geojson')).features[0].geometry;
}

describe('reading', () => {
  test.each([
    ['a bare geometry', POINT],
    ['an array of features', [toFeature(POINT, null)]],
    ['an array of collections', [{ type: 'FeatureCollection', features: [toFeature(POINT)] }]],
    ['a GeometryCollection', { type: 'GeometryCollection', geometries: [POINT] }],
    ['numbers stored as text', { type: 'Point', coordinates: ['10', '45.0'] }],
    ['ETRS89', { ...POINT, crs: toCrs('urn:ogc:def:crs:EPSG::4258') }],
    ["Esri's name for WGS 84", { ...POINT, crs: toCrs('GCS_WGS_1984') }],
    ['a longitude beyond -180', { type: 'Point', coordinates: [-350, 45] }],
  ])('accepts %s', async (_, document) => {
    expect((await importJson(document)).vertices).toMatchObject([{ lat: 45, lon: 10 }]);
  });

  test.each([
    ['a projected crs', { ...POINT, crs: toCrs('EPSG:25832') }, 'EPSG:25832'],
    [
      'undeclared projected coordinates',
      { type: 'Point', coordinates: [554787, 6258009] },
      'projected',
    ],
    ['swapped axes', { type: 'Point', coordinates: [40, -105] }, 'swapped'],
    ['TopoJSON', { type: 'Topology' }, 'TopoJSON'],
    ['no features', { type: 'FeatureCollection', features: [] }, 'no usable points'],
  ])('names the cause for %s', async (_, document, expectedMessage) => {
    await expect(importJson(document)).rejects.toThrow(expectedMessage);
  });

  test('refuses deeply nested collections', async () => {
    const json = '{"type":"GeometryCollection","geometries":['.repeat(200) + ']}'.repeat(200);
    await expect(importFile(json)).rejects.toThrow('nested more than 100');
  });

  test('reports a feature without geometry', async () => {
    const features = [toFeature(null, { name: 'Empty' }), toFeature(POINT, { NAME: 7 })];
    expect(await importJson({ type: 'FeatureCollection', features })).toMatchObject({
      names: ['7'],
      notices: ['Empty: It has no point, line or polygon.'],
    });
  });
});

describe('writing', () => {
  test('winds the outline counterclockwise and holes clockwise', async () => {
    const clockwiseParcel = [PARCEL[0], ...PARCEL.slice(1).reverse()];
    const { coordinates } = await exportGeometry(createLoadedItem('area', [clockwiseParcel, POND]));
    expect(coordinates).toEqual([toRing(PARCEL), toRing(POND).reverse()]);
  });

  test('cuts a path at the antimeridian and keeps its length', async () => {
    const path = createLoadedItem('path', [
      [
        [40, 170],
        [50, -170],
      ],
    ]);
    const geometry = await exportGeometry(path);
    expect(geometry.coordinates.map((line) => line.map(([lon]) => lon))).toEqual([
      [170, 180],
      [-180, -170],
    ]);
    expect((await importJson(geometry)).item.lengthM).toBeCloseTo(path.item.lengthM, 2);
  });

  test('does not cut an area that only touches the antimeridian', async () => {
    const geometry = await exportGeometry(
      createLoadedItem('area', [
        [
          [0, -180],
          [1, 180],
          [0, 179],
        ],
      ]),
    );
    expect(geometry.coordinates).toEqual([
      toRing([
        [0, 180],
        [1, 180],
        [0, 179],
      ]),
    ]);
  });

  test.each([89, -89])('closes a ring at latitude %d through the pole', async (lat) => {
    const area = createLoadedItem('area', [[-135, -45, 45, 135].map((lon) => [lat, lon])]);
    const geometry = await exportGeometry(area);
    expect(geometry.coordinates[0]).toContainEqual([180, Math.sign(lat) * 90]);
    expect((await importJson(geometry)).item.areaM2 / area.item.areaM2).toBeCloseTo(1, 5);
  });

  test('cuts concave areas with holes at the antimeridian and keeps their area', async () => {
    const createStar = (centerLon, radii) =>
      radii.map((radius, index) => {
        const angle = (2 * Math.PI * index) / radii.length;
        return [
          -17 + (radius * Math.sin(angle)) / 1000,
          wrapLon(centerLon + (radius * Math.cos(angle)) / 1000),
        ];
      });
    const radiiArbitrary = (min, max) => fc.array(fc.integer({ min, max }), { minLength: 8 });
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: -15, max: 15 }),
        radiiArbitrary(20, 90),
        radiiArbitrary(2, 12),
        async (offset, ...ringRadii) => {
          const area = createLoadedItem(
            'area',
            ringRadii.map((radii) => createStar(180 + offset / 1000, radii)),
          );
          const { items } = await importJson(await exportGeometry(area));
          expect(items.length).toBeGreaterThan(1);
          expect(sumField(items, 'areaM2') / area.item.areaM2).toBeCloseTo(1, 5);
        },
      ),
      { seed: 6, numRuns: 30 },
    );
  });
});
