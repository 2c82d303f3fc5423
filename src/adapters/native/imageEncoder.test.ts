import { NativeModules, Platform } from 'react-native';
import { UserError } from '../../core/userError';
import { createCodedError, testOnAndroid, testOnIos } from './test/fakePlatform';

const nativeCompressor = (NativeModules.Compressor = {
  image_compress: jest.fn(),
  getImageMetaData: jest.fn(async () => ({})),
  addListener() {},
  removeListeners() {},
});
const encoder = require('./imageEncoder').createNativeImageEncoder();

function createSegment(marker, content) {
  const payload = Buffer.from(content);
  return [0xff, marker, 0, payload.length + 2, ...payload];
}

const EXIF = createSegment(0xe1, 'Exif\0\0 Orientation=6 GPSLatitude=45');
const XMP = createSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0 exif:GPSLongitude="10"');
const IPTC = createSegment(0xed, 'Photoshop 3.0\0 City=Cremona');
const ICC_PROFILE = createSegment(0xe2, 'ICC_PROFILE\0');
/** 2048 rows of 1536 pixels. */
const FRAME = createSegment(0xc0, [8, 0x08, 0x00, 0x06, 0x00, 1, 1, 0x11, 0]);
const SCAN = [...createSegment(0xda, [1, 1, 0, 0, 63, 0]), ...Array(200).fill(0xe1), 0xff, 0xd9];

function createJpeg(...segments) {
  return Uint8Array.from([0xff, 0xd8, ...segments.flat(), ...FRAME, ...SCAN]);
}

function encodeWithOutput(jpeg) {
  const base64 = Buffer.from(jpeg).toString('base64');
  // android.util.Base64.DEFAULT wraps lines at 76 characters.
  const output = Platform.select({ ios: base64, android: base64.replace(/.{1,76}/g, '$&\n') });
  nativeCompressor.image_compress.mockResolvedValue(output);
  return encoder.encodeJpeg('file:///photo.jpg', 2048);
}

afterEach(() => jest.clearAllMocks());

test('bounds both sides, with the method that never enlarges', async () => {
  await encodeWithOutput(createJpeg());
  expect(nativeCompressor.image_compress.mock.lastCall[1]).toMatchObject({
    compressionMethod: 'auto',
    maxWidth: 2048,
    maxHeight: 2048,
  });
});

test('reports the upright size of a 4000×3000 photo with EXIF orientation 6', async () => {
  nativeCompressor.getImageMetaData.mockResolvedValueOnce(
    Platform.select({
      ios: { PixelWidth: 4000, PixelHeight: 3000, Orientation: 6 },
      android: { ImageWidth: '4000', ImageLength: '3000', Orientation: '6' },
    }),
  );
  expect(await encodeWithOutput(createJpeg(EXIF))).toMatchObject({ width: 1536, height: 2048 });
});

test('removes location metadata and keeps the colour profile and pixels', async () => {
  const { bytes } = await encodeWithOutput(createJpeg(EXIF, XMP, ICC_PROFILE, IPTC));
  expect(bytes).toEqual(createJpeg(ICC_PROFILE));
});

test('rejects truncated output', async () => {
  await expect(encodeWithOutput(createJpeg(EXIF).subarray(0, 20))).rejects.toThrow();
});

testOnIos('an undecodable file never reaches the compressor, which would crash', async () => {
  nativeCompressor.getImageMetaData.mockRejectedValueOnce(createCodedError('NO_PROPERTIES'));
  await expect(encoder.encodeJpeg('file:///notes.txt', 2048)).rejects.toThrow(UserError);
  expect(nativeCompressor.image_compress).not.toHaveBeenCalled();
});

testOnAndroid('an undecodable file is a UserError', async () => {
  nativeCompressor.image_compress.mockRejectedValue(new Error('width and height must be > 0'));
  await expect(encoder.encodeJpeg('file:///notes.txt', 2048)).rejects.toThrow(UserError);
});
