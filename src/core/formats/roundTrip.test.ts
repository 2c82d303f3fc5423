import fc from 'fast-check';
import { PARCEL, POND } from '../../../test/fieldCases';
import { createLoadedItem, exportFile, FORMATS, importFile } from '../../../test/geoFiles';
import { isValidVertex, itemSchema } from '../items/schemas';
import { UserError } from '../userError';

const FORMATS_WITH_TIMES = ['csv', 'gpx', 'geojson'];

const roundTrip = async (loadedItems, format) => importFile(await exportFile(loadedItems, format));

const TEXT_UNITS = [...`aZ7 ,;"'&<>=+-@\\é語😀`, '&amp;', '<b>', ']]>'];
const generateText = (units) =>
  fc.string({ unit: fc.constantFrom(...units), maxLength: 10 }).map((text) => text.trim());

const fieldsArbitrary = fc.record({
  altitudeM: fc.option(fc.integer({ min: 1, max: 900_000 }).map((value) => value / 100)),
  recordedAt: fc.option(fc.integer({ min: 0, max: 4e12 }).map((ms) => new Date(ms).toISOString())),
});

/** Two concentric regular polygons, which serve as rings or as segments. */
const itemArbitrary = fc
  .record({
    kind: fc.constantFrom('point', 'path', 'area'),
    name: generateText(TEXT_UNITS).filter((name) => name !== ''),
    notes: generateText([...TEXT_UNITS, '\n']),
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.integer({ min: -179, max: 179 }),
    partFields: fc.array(fc.array(fieldsArbitrary, { minLength: 3 }), {
      minLength: 1,
      maxLength: 2,
    }),
  })
  .map(({ kind, lat, lon, partFields, ...details }) => {
    const parts = partFields.map((fieldsList, part) =>
      fieldsList.map((fields, index) => {
        const angle = 0.1 + ((part === 0 ? 1 : -1) * 2 * Math.PI * index) / fieldsList.length;
        const radiusDeg = part === 0 ? 0.01 : 0.002;
        return [lat + radiusDeg * Math.sin(angle), lon + radiusDeg * Math.cos(angle), fields];
      }),
    );
    return createLoadedItem(kind, kind === 'point' ? [[parts[0][0]]] : parts, details);
  });

function getCarriedFields({ item, vertices }, format) {
  const hasTimes = FORMATS_WITH_TIMES.includes(format) || item.kind === 'point';
  return {
    kind: item.kind,
    name: item.name,
    notes: format === 'csv' ? null : item.notes,
    vertices: vertices.map(({ lat, lon, part, altitudeM, recordedAt }) => [
      lat,
      lon,
      part,
      altitudeM,
      hasTimes ? recordedAt : null,
    ]),
  };
}

describe.each(FORMATS)('%s', (format) => {
  test('returns every field that it carries', async () => {
    const describeItems = (loadedItems) =>
      loadedItems
        .map((loadedItem) => getCarriedFields(loadedItem, format))
        .sort((a, b) => a.kind.localeCompare(b.kind));
    await fc.assert(
      fc.asyncProperty(
        fc.array(itemArbitrary, { minLength: 1, maxLength: 3 }),
        async (originals) => {
          const { loadedItems, notices } = await roundTrip(originals, format);
          expect(describeItems(loadedItems)).toEqual(describeItems(originals));
          expect(notices).toEqual([]);
        },
      ),
      { seed: 6, numRuns: 30 },
    );
  });

  test('keeps the net area of a parcel with a pond', async () => {
    const { item } = await roundTrip([createLoadedItem('area', [PARCEL, POND])], format);
    expect(item.areaM2).toBeCloseTo(48_192.29, 2);
  });

  test('keeps four corners through repeated round trips', async () => {
    const first = await roundTrip([createLoadedItem('area', [PARCEL])], format);
    expect((await roundTrip(first.loadedItems, format)).vertices).toHaveLength(4);
  });

  test('returns a name with markup, a comma and quotes unchanged', async () => {
    const name = 'Müller & Söhne <Süd>, "Acker"';
    expect((await roundTrip([createLoadedItem('area', [PARCEL], { name })], format)).names).toEqual(
      [name],
    );
  });

  test('keeps two Items of the same name apart', async () => {
    const area = createLoadedItem('area', [PARCEL]);
    expect((await roundTrip([area, area], format)).names).toEqual(['Sample', 'Sample']);
  });

  test('writes times in UTC', async () => {
    const recordedAt = new Date('2022-03-11T14:14:17+01:00').toISOString();
    const point = createLoadedItem('point', [[[45, 10, { recordedAt }]]]);
    expect(String(await exportFile([point], format === 'kmz' ? 'kml' : format))).toContain(
      '2022-03-11T13:14:17Z',
    );
  });

  test('returns a track that spans several chunks', async () => {
    const positions = Array.from({ length: 7000 }, (_, index) => [45 + index / 7e4, 10 + 1 / 3]);
    const path = createLoadedItem('path', [positions], { name: 'Süd, "Weg"' });
    const { items } = await roundTrip([path], format);
    expect(items).toMatchObject([
      { name: path.item.name, vertexCount: 7000, lengthM: path.item.lengthM },
    ]);
  });

  test('a mutated file is either read or refused with a UserError', async () => {
    const original = await exportFile(fc.sample(itemArbitrary, { seed: 3, numRuns: 3 }), format);
    const mutationArbitrary = fc.record({
      offset: fc.noBias(fc.nat(original.length)),
      deleteCount: fc.oneof(fc.nat(2), fc.nat(200)),
      insertion: fc.constantFrom('', ...'<>/"&,;[]{}-.9\n\0\xff', '1e999', 'null', '<!--'),
    });
    const applyMutation = (bytes, { offset, deleteCount, insertion }) =>
      Buffer.concat([
        bytes.subarray(0, offset),
        Buffer.from(insertion, 'latin1'),
        bytes.subarray(offset + deleteCount),
      ]);
    await fc.assert(
      fc.asyncProperty(fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }), (mutations) =>
        importFile(mutations.reduce(applyMutation, original)).then(
          ({ loadedItems }) =>
            loadedItems.every(
              ({ item, vertices }) =>
                itemSchema.safeParse(item).success && vertices.every(isValidVertex),
            ),
          (error) => error instanceof UserError || Promise.reject(error),
        ),
      ),
      { seed: 6, numRuns: 100 },
    );
  });
});
