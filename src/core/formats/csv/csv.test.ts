import Papa from 'papaparse';
import { PARCEL, POND } from '../../../../test/fieldCases';
import { createLoadedItem, exportFile, importFile } from '../../../../test/geoFiles';
import { toTable } from '../../../../test/geoSamples';

async function exportRows(loadedItem) {
  return Papa.parse(String(await exportFile([loadedItem], 'csv')), {
    delimiter: ',',
    skipEmptyLines: true,
  }).data;
}

describe('reading a table', () => {
  test.each([
    ['semicolons and decimal commas', 'Name;Breite;Länge\r\nGate;45,5;-10,25\r\n'],
    ['tabs and CR line ends', 'NAME\tLONGITUDE\tLATITUDE\rGate\t-10.25\t45.5\r'],
    ['spaces as the delimiter', 'name lat lon\nGate 45.5 -10.25'],
    ['aligned columns', 'name    lat     lon\n  Gate  45.5  -10.25'],
    ['quoted decimal commas', 'name,lat,lon\nGate,"45,5","-10,25"'],
    ['title rows', 'sep=;\nLatitude, longitude of gates\n\nname;lat;lon\nGate;45.5;-10.25\n;;\n'],
    ['a space before quotes', 'id, notes, name, lat, lon\n1, "a, b", Gate, 45.5, -10.25'],
    ['decorated headers', 'Site Name,GPS_Lat (°),decimalLongitude\nGate,45.5,-10.25'],
    ['headers without word breaks', 'STOP_NAME,DECIMALLATITUDE,INTPTLONG\nGate,45.5,-10.25'],
    ['X and Y', 'X,Y,name\n-10.25,45.5,Gate'],
    ['projected columns beside degrees', 'x,y,name,lat,lon\n554787,6258009,Gate,45.5,-10.25'],
    ['DMS cells', `name,lat,lon\nGate,45°30'0"N,10°15'0"W`],
    ['hemisphere columns', 'name,LATITUDE,N/S,LONGITUDE,E/W\nGate,45.5,N,10.25,W'],
    ['a hemisphere in the header', 'name,Lat (N),Long (W)\nGate,45.5,10.25'],
    ['degree and minute columns', 'name,lat_deg,lat_min,lon_deg,lon_min\nGate,45,30,-10,15'],
    [
      'decimal columns beside minute columns',
      'name,lat_deg,lat_min,lon_deg,lon_min,lat,lon\nGate,45,30,-10,15,45.5,-10.25',
    ],
    ['accounting negatives', 'name,lat,lon\nGate,45.5,(10.25)'],
    [
      'a projected WKT point beside degrees',
      'name,lat,lon,geom\nGate,45.5,-10.25,POINT (554787 6258009)',
    ],
    ['a column of pairs', 'name,location\nGate,"45.5, -10.25"'],
    ['a column of longitude-first pairs', 'name;Position (lon, lat)\nGate;-10.25, 45.5'],
    ['a WKT column', 'WKT;name\nPOINT (-10.25 45.5);Gate'],
  ])('accepts %s', async (_, table) => {
    expect(await importFile(table)).toMatchObject({
      names: ['Gate'],
      vertices: [{ lat: 45.5, lon: -10.25 }],
      notices: [],
    });
  });

  test.each([
    ['addresses only', 'name,address\nGate,1 Main St', 'addresses alone'],
    ['no header', '45.5,10.25\n45.6,10.26', 'header row'],
    ['no rows', 'name,lat,lon\n', 'no usable points'],
    ['a misspelled kind', 'item,kind,seq,lat,lon\nA,aera,0,45,10', 'kind "aera"'],
    ['projected coordinates', 'Easting,Northing\n554787,6258009', 'projected'],
    ['UTM columns', 'UTM-Zone,UTM-East,UTM-North\n32,554787,6258009', 'projected'],
    ['swapped columns', 'lat,lon\n-105.27,40.01', 'swapped'],
    ['unquoted decimal commas', 'lat,lon\n45,5,10,25', 'more cells than the header'],
    ['an unclosed quote', 'name,lat,lon\nA,45,10\n"B,46,10\nC,47,10', 'Row 3'],
  ])('names the cause for %s', async (_, table, expectedMessage) => {
    await expect(importFile(table)).rejects.toThrow(expectedMessage);
  });

  test('reports a row with an empty coordinate instead of reading 0', async () => {
    expect((await importFile('lat,lon\n45,10\n,10')).notices).toEqual([
      'Row 3: The latitude or longitude is empty.',
    ]);
  });

  test.each([
    ['lat,lon,ele\n45.5,10,"1,201"', 1201],
    ['lat;lon;ele\n45,5;10;1.201,5', 1201.5],
    ['lat,lon,Elevation (ft)\n45.5,10,1000', 304.8],
    ['lat,lon,alt\n45.5,10,12 m', 12],
  ])('reads the altitude of %j', async (table, expectedM) => {
    expect((await importFile(table)).vertices[0].altitudeM).toBeCloseTo(expectedM);
  });

  test('keeps a comma and quotes in a name of a tab-separated table', async () => {
    const { names } = await importFile('name\tlat\tlon\nGate, "north"\t45\t10');
    expect(names).toEqual(['Gate, "north"']);
  });

  test.each(['1647004457', '1647004457000'])('reads the Unix time %s', async (time) => {
    const { vertices } = await importFile(`lat,lon,time\n45,10,${time}`);
    expect(vertices[0].recordedAt).toBe('2022-03-11T13:14:17.000Z');
  });

  test('reports an ambiguous date instead of guessing it', async () => {
    expect(await importFile('lat,lon,time\n45,10,01/02/2024 10:00')).toMatchObject({
      vertices: [{ recordedAt: null }],
      notices: [expect.stringContaining('Times')],
    });
  });

  test('reports that separate date and time columns were read as UTC', async () => {
    expect(await importFile('lat,lon,Date,Time\n45,10,2022/03/11,9:14:17')).toMatchObject({
      vertices: [{ recordedAt: '2022-03-11T09:14:17.000Z' }],
      notices: [expect.stringContaining('read as UTC')],
    });
  });

  test('joins the rows into an area and drops the closing row', async () => {
    const { items } = await importFile(toTable([...PARCEL, PARCEL[0]]), { tableKind: 'area' });
    expect(items).toMatchObject([{ vertexCount: 4, areaM2: expect.closeTo(52_573.43, 2) }]);
  });

  test('makes one shape of each run of equal names', async () => {
    const rows = [
      ...PARCEL.map((position) => `Parcel,${position}`),
      ...POND.map((position) => `Pond,${position}`),
    ];
    const { names } = await importFile(['field,lat,lon', ...rows].join('\n'), {
      tableKind: 'area',
    });
    expect(names).toEqual(['Parcel', 'Pond']);
  });

  test('finds coordinates that start after many rows without any', async () => {
    expect((await importFile(`name,lat,lon\n${'A,,\n'.repeat(1100)}Gate,45,10`)).names).toEqual([
      'Gate',
    ]);
  });

  test('reads a table whose only column is WKT', async () => {
    expect((await importFile('wkt\nPOINT(10 45)\nPOINT(11 46)')).items).toHaveLength(2);
  });

  test('reads a WKT polygon', async () => {
    const ring = [...PARCEL, PARCEL[0]].map(([lat, lon]) => `${lon} ${lat} 0`);
    const { item } = await importFile(`WKT,name\n"MULTIPOLYGON Z (((${ring})))",Parcel`);
    expect(item.areaM2).toBeCloseTo(52_573.43, 2);
  });
});

describe("the app's own layout", () => {
  test('has a header, a row per vertex and a summary in both unit systems', async () => {
    const fields = { altitudeM: 12.5, accuracyM: 3.25, recordedAt: '2022-03-11T13:14:17.000Z' };
    const path = createLoadedItem('path', [
      [
        [45, 10, fields],
        [45.001, 10],
      ],
    ]);
    expect(String(await exportFile([path], 'csv')).split('\r\n')).toEqual([
      'item,kind,seq,lat,lon,altitude_m,accuracy_m,recorded_at,photo_files',
      'Sample,path,0,45,10,12.5,3.25,2022-03-11T13:14:17Z,',
      'Sample,path,1,45.001,10,,,,',
      'Sample,summary,,,,,length: 111.13 m (364.61 ft),,',
      '',
    ]);
  });

  test('states the net area', async () => {
    const rows = await exportRows(createLoadedItem('area', [PARCEL, POND]));
    expect(rows.at(-1)).toContain('area: 48192.29 sq m (11.9086 acres)');
  });

  test('keeps nine fields whatever the name', async () => {
    const rows = await exportRows(createLoadedItem('area', [PARCEL], { name: 'A & <B>, "C"; D' }));
    expect(rows.map((row) => row.length)).toEqual(Array(6).fill(9));
  });

  test.each(['=SUM(A1)', '+1', '-1', '@A1'])(
    'keeps the name %s from running as a formula',
    async (name) => {
      const rows = await exportRows(createLoadedItem('point', [[[45, 10]]], { name }));
      expect(rows[1][0]).toBe(`'${name}`);
    },
  );

  test('lists photos on their vertex row or on the summary row', async () => {
    const point = createLoadedItem('point', [[[45, 10]]]);
    const vertexId = point.vertices[0].id;
    point.item.photos = [
      { id: 'a', vertexId },
      { id: 'b', vertexId: null },
      { id: 'c', vertexId },
    ];
    expect((await exportRows(point)).map((row) => row[8])).toEqual([
      'photo_files',
      'a.jpg;c.jpg',
      'b.jpg',
    ]);
  });

  test('returns accuracies', async () => {
    const csv = await exportFile(
      [createLoadedItem('point', [[[45, 10, { accuracyM: 3.25 }]]])],
      'csv',
    );
    expect((await importFile(csv)).vertices[0].accuracyM).toBe(3.25);
  });

  test('reports rows that are out of sequence', async () => {
    const { notices } = await importFile('item,kind,seq,lat,lon\nA,path,0,45,10\nA,path,2,46,10');
    expect(notices).toEqual([expect.stringContaining('Row 3: Its seq')]);
  });
});
