import { expect, test } from './support/fixtures';

/** An APP1 segment with Orientation = 6 and a GPS directory that holds GPSLatitudeRef = "N". */
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0040 457869660000 4d4d002a00000008',
    '0002 011200030000000100060000 882500040000000100000026 00000000',
    '0001 00010002000000024e000000 00000000',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** Encodes a JPEG whose stored left half is white and whose right half is black. */
function encodePhoto(page, source) {
  return page.evaluate(async ({ width, height, exif = [] }) => {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width / 2, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
    const photo = new Blob([jpeg.slice(0, 2), Uint8Array.from(exif), jpeg.slice(2)]);

    const { imageEncoder } = globalThis.devControls.adapters;
    const { bytes, ...size } = await imageEncoder.encodeJpeg(URL.createObjectURL(photo), 2048);

    context.drawImage(await createImageBitmap(new Blob([bytes])), 0, 0);
    return {
      ...size,
      isTopRightWhite: context.getImageData(size.width - 1, 0, 1, 1).data[0] > 128,
      hasExif: new TextDecoder('latin1').decode(bytes).includes('Exif'),
    };
  }, source);
}

test('a photo with EXIF orientation 6 becomes upright and loses its GPS tags', async ({ app }) => {
  const image = await encodePhoto(app, { width: 4000, height: 3000, exif: [...EXIF_SEGMENT] });
  expect(image).toEqual({ width: 1536, height: 2048, isTopRightWhite: true, hasExif: false });
});

test('a small photo is not enlarged', async ({ app }) => {
  const image = await encodePhoto(app, { width: 640, height: 480 });
  expect(image).toMatchObject({ width: 640, height: 480, isTopRightWhite: false });
});

test('written and removed files stay so after a reload', async ({ app }) => {
  await app.evaluate(async () => {
    const { files } = globalThis.devControls.adapters;
    await files.writeFile('test/a/Wiese [Süd].bin', Uint8Array.of(1, 2, 3, 4).subarray(1));
    await files.writeFile('test/removed.bin', Uint8Array.of(1));
    await files.removeFile('test/removed.bin');
    await files.removeFile('test/missing/file.bin');
  });
  await app.reload();
  await app.waitForFunction(() => globalThis.devControls);

  const entries = await app.evaluate(() => globalThis.devControls.adapters.files.listFiles('test'));
  expect(entries).toMatchObject([{ path: 'test/a/Wiese [Süd].bin', sizeBytes: 3 }]);
});

test('a lock excludes a second tab until its own tab closes', async ({ app, context, devUrl }) => {
  const tryLock = (page) =>
    page.evaluate(async () =>
      Boolean(await globalThis.devControls.adapters.locks.tryAcquire('test')),
    );
  const secondTab = await context.newPage();
  await secondTab.goto(devUrl);
  await secondTab.waitForFunction(() => globalThis.devControls);

  expect([await tryLock(secondTab), await tryLock(app)]).toEqual([true, false]);
  await secondTab.close();
  await expect.poll(() => tryLock(app)).toBe(true);
});

test('each Web Share result is reported, and a refusal falls back to a download', async ({
  app,
}) => {
  const outcomes = await app.evaluate(async () => {
    const { files, sharing } = globalThis.devControls.adapters;
    const attachment = { path: 'test/field.csv', mimeType: 'text/csv' };
    await files.writeFile(attachment.path, Uint8Array.of(65));
    const shareWithResult = (errorName) => {
      navigator.canShare = () => true;
      navigator.share = () =>
        errorName ? Promise.reject(new DOMException('', errorName)) : Promise.resolve();
      return sharing.shareFile(attachment);
    };
    return [
      await shareWithResult(null),
      await shareWithResult('AbortError'),
      await shareWithResult('NotAllowedError'),
    ];
  });
  expect(outcomes).toEqual(['handedOff', 'cancelled', 'downloaded']);
});

test('the compass converts a counterclockwise angle to a clockwise heading', async ({ app }) => {
  const readings = await app.evaluate(() => {
    const readings = [];
    globalThis.devControls.adapters.compass.watchHeading((reading) => readings.push(reading));
    for (const alpha of [null, 90]) {
      dispatchEvent(
        new DeviceOrientationEvent('deviceorientationabsolute', { alpha, absolute: true }),
      );
    }
    return readings;
  });
  expect(readings).toEqual([{ headingDeg: 270, reference: 'magnetic', needsCalibration: false }]);
});
