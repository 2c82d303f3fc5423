import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import PostalMime from 'postal-mime';
import { PARCEL } from '../test/fieldCases';
import { expect, openItem, pressButton, seedItem, test } from './support/fixtures';
import { seedPhotos } from './support/seedPhotos';

test('check 10: the e-mail has the CSV and all photos attached', async ({ app, context }) => {
  const name = 'Müller, "Süd"';
  const itemId = await seedItem(app, { kind: 'area', name, parts: [PARCEL] });
  const photos = await seedPhotos(app, itemId, [2, null]);
  await context.setOffline(true);
  await openItem(app, name);
  await pressButton(app, 'Share');
  const download = app.waitForEvent('download');
  await pressButton(app, 'E-mail');
  const email = await PostalMime.parse(await readFile(await (await download).path()));
  await expect(app.getByText('E-mail draft downloaded')).toBeVisible();

  expect(email.subject).toBe(name);
  expect(email.text).toContain('52,573.43 sq m');
  const [csv, ...attachedPhotos] = email.attachments.map(({ filename, content }) => ({
    name: filename,
    bytes: Buffer.from(content),
  }));
  expect(attachedPhotos).toEqual(photos);
  const { data: rows, meta } = Papa.parse(csv.bytes.toString(), {
    header: true,
    skipEmptyLines: true,
  });
  expect(meta.fields.join()).toBe(
    'item,kind,seq,lat,lon,altitude_m,accuracy_m,recorded_at,photo_files',
  );
  expect(rows.slice(0, -1).map((row) => [Number(row.lat), Number(row.lon)])).toEqual(PARCEL);
  expect(rows.map((row) => row.photo_files)).toEqual(['', '', photos[0].name, '', photos[1].name]);
});
