import { strFromU8, unzipSync } from 'fflate';
import { PARCEL, POND } from '../../../../test/fieldCases';
import { createLoadedItem, exportFile, importFile } from '../../../../test/geoFiles';
import { toKml, toKmlPolygon } from '../../../../test/geoSamples';

const POINT = '<Point><coordinates>10,45,0</coordinates></Point>';
const toLineFile = (text) =>
  toKml({ Line: `<LineString><coordinates>${text}</coordinates></LineString>` });

test('subtracts a hole within a MultiGeometry', async () => {
  const { item } = await importFile(
    toKml({ Parcel: `<MultiGeometry>${toKmlPolygon(PARCEL, POND)}</MultiGeometry>` }),
  );
  expect(item.areaM2).toBeCloseTo(48_192.29, 2);
});

test('reads a polygon without outerBoundaryIs', async () => {
  const polygon = toKmlPolygon(PARCEL).replace(/<\/?outerBoundaryIs>/g, '');
  expect((await importFile(toKml({ Parcel: polygon }))).item.areaM2).toBeCloseTo(52_573.43, 2);
});

test('reads placemarks under the element name that a schema declares', async () => {
  const kml = `<kml><Schema parent="Placemark" name="Well"/><Well><name>A</name>${POINT}</Well></kml>`;
  expect((await importFile(kml)).names).toEqual(['A']);
});

test.each([
  '\n\t10.5,45.5,0\n\t11.5,46.5,0\n',
  '10.5, 45.5 11.5 , 46.5',
  '10.5,45.5,0,11.5,46.5,0',
  '10.5,45.5, 11.5,46.5,',
  '10.5,45.5,0,7 11.5,46.5,0,8',
])('reads the coordinates %j', async (text) => {
  const { vertices } = await importFile(toLineFile(text));
  expect(vertices).toMatchObject([
    { lat: 45.5, lon: 10.5 },
    { lat: 46.5, lon: 11.5 },
  ]);
});

test('refuses coordinates with decimal commas', async () => {
  await expect(importFile(toLineFile('10,5,45,5,0 11,5,46,5,0'))).rejects.toThrow('not a number');
});

test('treats an altitude of 0 on the ground as absent', async () => {
  expect((await importFile(toKml({ Gate: POINT }))).vertices[0].altitudeM).toBeNull();
});

test('pairs the times of a gx:Track with its positions', async () => {
  const times = [1, 2, 3].map((day) => `<when>2022-03-0${day}T00:00:00Z</when>`).join('');
  const track = `<gx:Track>${times}<gx:coord>10 45 7</gx:coord><gx:coord/><gx:coord>10 46 8</gx:coord></gx:Track>`;
  expect((await importFile(toKml({ Walk: track }))).vertices).toMatchObject([
    { lat: 45, altitudeM: 7, recordedAt: '2022-03-01T00:00:00.000Z' },
    { lat: 46, altitudeM: 8, recordedAt: '2022-03-03T00:00:00.000Z' },
  ]);
});

test('converts an HTML description to text', async () => {
  const html =
    '<script>run()</script><table><tr><td>Crop</td><td>Rye &amp; oats</td></tr>\n<tr><td>Year</td><td>2024</td></tr></table>';
  const { item } = await importFile(
    toKml({ Gate: `<description><![CDATA[${html}]]></description>${POINT}` }),
  );
  expect(item.notes).toBe('Crop Rye & oats\nYear 2024');
});

test('keeps the text of unescaped HTML in a description', async () => {
  const { item } = await importFile(
    toKml({ Gate: `<description>Do <b>not</b> enter<br/>Bull</description>${POINT}` }),
  );
  expect(item.notes).toBe('Do not enter\nBull');
});

test('takes the name and notes from ExtendedData when they are absent', async () => {
  const fields =
    '<SimpleData name="FIELD_NAME">North</SimpleData><SimpleData name="Crop">Rye</SimpleData>';
  const { item } = await importFile(
    toKml({ '': `<ExtendedData><SchemaData>${fields}</SchemaData></ExtendedData>${POINT}` }),
  );
  expect(item).toMatchObject({ name: 'North', notes: 'Crop: Rye' });
});

test('explains a file that only links to another', async () => {
  const kml = '<kml><NetworkLink><Link><href>other.kml</href></Link></NetworkLink></kml>';
  await expect(importFile(kml)).rejects.toThrow('links are never opened');
});

test('writes the color as aabbggrr', async () => {
  const area = createLoadedItem('area', [PARCEL], { color: '#112233' });
  expect(String(await exportFile([area], 'kml'))).toContain('<LineStyle><color>ff332211</color>');
});

test('a KMZ holds the photos that its description shows', async () => {
  const photos = [{ id: 'p1', vertexId: null, localUri: 'photos/p1.jpg' }];
  const entries = unzipSync(
    await exportFile([createLoadedItem('area', [PARCEL], { photos })], 'kmz'),
  );
  expect(Object.keys(entries)).toEqual(['doc.kml', 'files/p1.jpg']);
  expect(strFromU8(entries['doc.kml'])).toContain('img src=&quot;files/p1.jpg&quot;');
});
