import { createLoadedItem, exportFile, importFile } from '../../../../test/geoFiles';

const toSegment = (...lats) =>
  `<trkseg>${lats.map((lat) => `<trkpt lat="${lat}" lon="10"/>`).join('')}</trkseg>`;
const toWaypointFile = (body) => `<gpx><wpt lon='10' lat=' 45 '>${body}</wpt></gpx>`;

test('does not count the gap between segments', async () => {
  const { item } = await importFile(
    `<gpx><trk>${toSegment(45, 45.001)}${toSegment()}${toSegment(45.011, 45.012)}</trk></gpx>`,
  );
  expect(item.lengthM).toBeCloseTo(222.26, 2);
});

test('names a route after itself, not after its points or extensions', async () => {
  const points = '<rtept lat="45" lon="10"><name>Start</name></rtept><rtept lat="46" lon="10"/>';
  const { names } = await importFile(
    `<gpx><rte><extensions><x:name>Other</x:name></extensions>${points}<name>Ridge</name></rte></gpx>`,
  );
  expect(names).toEqual(['Ridge']);
});

test('joins the description and the comment as notes', async () => {
  const { item } = await importFile(
    toWaypointFile('<cmt>Locked</cmt><desc><![CDATA[Gate <2>]]></desc>'),
  );
  expect(item.notes).toBe('Gate <2>\nLocked');
});

test.each([
  '2022-03-11T14:14:17+01:00',
  '2022-03-11T18:44:17+0530',
  '2022-03-11T13:14:17.0000000Z',
  '2022-03-11T13:14:17',
])('reads the time %s', async (time) => {
  const { vertices } = await importFile(toWaypointFile(`<time>${time}</time>`));
  expect(vertices[0].recordedAt).toBe('2022-03-11T13:14:17.000Z');
});

test.each(['yesterday', '2022-02-31T10:00:00Z'])(
  'keeps a point with the invalid time %s',
  async (time) => {
    expect(await importFile(toWaypointFile(`<time>${time}</time>`))).toMatchObject({
      vertices: [{ recordedAt: null }],
      notices: [expect.stringContaining('Times')],
    });
  },
);

test.each([
  '<wpt lat = "45" lon = "10"/>',
  '<wpt lat="45"lon="10"/>',
  '<WPT LAT="45,0" LON="10,0"/>',
])('reads %s', async (waypoint) => {
  expect((await importFile(`<gpx>${waypoint}</gpx>`)).vertices).toMatchObject([
    { lat: 45, lon: 10 },
  ]);
});

test('writes longitude 180 as -180 and tiny numbers without an exponent', async () => {
  const gpx = String(await exportFile([createLoadedItem('point', [[[1e-7, 180]]])], 'gpx'));
  expect(gpx).toMatch(/<wpt lat="0\.00000010*" lon="-180">/);
});

test('leaves out characters that XML forbids', async () => {
  const point = createLoadedItem('point', [[[45, 10]]], { name: 'A\x07B\ud800C' });
  expect(String(await exportFile([point], 'gpx'))).toContain('<name>ABC</name>');
});

test("reports that a Garmin route's calculated roads are not read", async () => {
  const roads =
    '<extensions><gpxx:RoutePointExtension><gpxx:rpt lat="45.5" lon="11"/></gpxx:RoutePointExtension></extensions>';
  const gpx = `<gpx><rte><rtept lat="45" lon="10">${roads}</rtept><rtept lat="46" lon="10"/></rte></gpx>`;
  expect((await importFile(gpx)).notices).toEqual([expect.stringContaining('straight lines')]);
});
