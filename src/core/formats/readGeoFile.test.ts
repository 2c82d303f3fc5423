import { strToU8, zipSync } from 'fflate';
import { PARCEL } from '../../../test/fieldCases';
import { importFile } from '../../../test/geoFiles';
import { toKml, toKmlPolygon } from '../../../test/geoSamples';
import { MANIFEST_PATH } from '../backup/backupFormat';
import { createCheckpoint } from '../longTask';
import { MAX_TEXT_BYTES } from './limits';
import { readGeoFile } from './readGeoFile';

const PARCEL_KML = toKml({ Parcel: toKmlPolygon(PARCEL) });

function toGpx(name, encoding = 'UTF-8') {
  return `<?xml version="1.0" encoding="${encoding}"?><gpx><wpt lat="45" lon="10"><name>${name}</name></wpt></gpx>`;
}

function toZip(texts) {
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(texts).map(([path, text]) => [path, strToU8(text)]))),
  );
}

test.each([
  ['UTF-8 with a BOM', `\ufeff${toGpx('Süd')}`, 'Süd'],
  ['UTF-16LE', Buffer.from(`\ufeff${toGpx('Süd', 'UTF-16')}`, 'utf16le'), 'Süd'],
  ['UTF-16BE', Buffer.from(`\ufeff${toGpx('Süd', 'UTF-16')}`, 'utf16le').swap16(), 'Süd'],
  ['UTF-8 that declares UTF-16', toGpx('Süd', 'utf-16'), 'Süd'],
  ['ISO-8859-1', Buffer.from(toGpx('Süd', 'ISO-8859-1'), 'latin1'), 'Süd'],
  ['windows-1251', Buffer.from(toGpx('\xde\xe3', 'windows-1251'), 'latin1'), 'Юг'],
  ['Shift_JIS', Buffer.from(toGpx('\x93\xec', 'Shift_JIS'), 'latin1'), '南'],
  ['character references', toGpx('S&#252;d &#x1F600; &amp;lt;'), 'Süd 😀 &lt;'],
  ['a bare ampersand', toGpx('A & B'), 'A & B'],
])('decodes %s', async (_, content, expectedName) => {
  expect((await importFile(content)).names).toEqual([expectedName]);
});

test.each([
  ['an empty file', '', 'is empty'],
  ['an undeclared encoding', Buffer.from('name,lat,lon\nSüd,45,10', 'latin1'), 'not UTF-8'],
  ['an unknown encoding', toGpx('A', 'EBCDIC'), 'EBCDIC is not supported'],
  ['truncated XML', toGpx('A').slice(0, -8), 'incomplete'],
  ['mismatched tags', '<gpx>\n<trk>\n</gpx>', 'near line 3'],
  ['deeply nested XML', `<kml>${'<Folder>'.repeat(200)}`, 'nested more than 100'],
  ['a web page', '<!DOCTYPE html><html><br></html>', 'web page'],
  ['a PDF', '%PDF-1.7', 'This is a PDF'],
  ['a zipped shapefile', toZip({ 'fields.shp': '' }), 'shapefile'],
  ['a backup', toZip({ [MANIFEST_PATH]: '' }), 'Restore it in Settings'],
  ['a workbook', toZip({ 'xl/workbook.xml': '' }), 'spreadsheet'],
])('names the cause for %s', async (_, content, expectedMessage) => {
  await expect(importFile(content)).rejects.toThrow(expectedMessage);
});

test('expands no entity that a DTD declares', async () => {
  const doctype = '<!DOCTYPE gpx [<!ENTITY custom "expanded">]>';
  expect((await importFile(toGpx('&custom;').replace('<gpx>', `${doctype}<gpx>`))).names).toEqual([
    '&custom;',
  ]);
});

test('refuses an oversized file after reading only its signature', async () => {
  const readRange = jest.fn(async () => strToU8('<gpx'));
  const source = { sizeBytes: MAX_TEXT_BYTES + 1, readRange };
  await expect(readGeoFile(source, createCheckpoint())).rejects.toThrow('larger than 50 MB');
  expect(readRange.mock.calls).toEqual([[0, 4]]);
});

describe('archives', () => {
  test('refuses one whose declared unzipped size is over the limit', async () => {
    const archive = toZip({ 'doc.kml': PARCEL_KML });
    archive.writeUInt32LE(MAX_TEXT_BYTES + 1, archive.lastIndexOf('PK\x01\x02') + 24);
    await expect(importFile(archive)).rejects.toThrow('50 MB when unzipped');
  });

  test('reads a layer that doc.kml links to within the archive', async () => {
    const link = '<kml><NetworkLink><Link><href>layers/a.kml</href></Link></NetworkLink></kml>';
    const archive = toZip({
      'doc.kml': link,
      'layers/a.kml': PARCEL_KML,
      '__MACOSX/._a.kml': '\0',
    });
    expect(await importFile(archive)).toMatchObject({ names: ['Parcel'], notices: [] });
  });

  test('reports a damaged entry and reads the others', async () => {
    expect(await importFile(toZip({ 'a.kml': '<kml><', 'b.kml': PARCEL_KML }))).toMatchObject({
      names: ['Parcel'],
      notices: [expect.stringContaining('a.kml: This file is incomplete')],
    });
  });

  test('reports its photos as not imported', async () => {
    const { notices } = await importFile(toZip({ 'doc.kml': PARCEL_KML, 'files/a.jpg': '' }));
    expect(notices).toEqual(['1 photo: Photos are not imported.']);
  });
});
