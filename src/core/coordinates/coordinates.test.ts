import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { isValidPosition } from '../geo/position';
import { formatPosition } from './formatPosition';
import { parseCoordinate } from './parseCoordinate';
import { parsePastedPosition, parsePosition } from './parsePosition';

function closeToPosition(lat, lon, digitCount = 6) {
  return {
    ok: true,
    value: { lat: expect.closeTo(lat, digitCount), lon: expect.closeTo(lon, digitCount) },
  };
}

describe('parseCoordinate', () => {
  test.each([
    'S 37 30',
    '37.5 S',
    '−37.5',
    '-37,5',
    `37°30'00"S`,
    '37º 30′ s',
    '37:30:00 South',
    '37-30S',
    '37d30m0sS',
    `37 deg 30' 0.00" S`,
    '37 deg 30 min 0 sec S',
    '373000S',
    '3730.000 S',
    '－３７．５',
    '-٣٧٫٥',
    '-3.75E+01',
    '\u200e-37.5\u00a0',
  ])('reads %s as -37.5', (text) => {
    expect(parseCoordinate(text, 'lat')).toEqual({ ok: true, value: -37.5 });
  });

  test('keeps the sign of zero degrees', () => {
    expect(parseCoordinate('-0 30', 'lon')).toEqual({ ok: true, value: -0.5 });
  });

  test('reads a trailing s after minutes as seconds, not as south', () => {
    expect(parseCoordinate('37d30m0s', 'lat')).toEqual({ ok: true, value: 37.5 });
  });

  test.each([
    ['', 'Enter a latitude'],
    ['91', 'between -90 and 90'],
    ['10 E', 'takes N or S'],
    ['abc', 'must be a number'],
    ['37 61', 'must be a number'],
    ['37.5 30', 'must be a number'],
    ['-37.5 N', 'must be a number'],
    ['45.123.456', 'must be a number'],
    ['0x10', 'must be a number'],
  ])('rejects latitude "%s"', (text, error) => {
    expect(parseCoordinate(text, 'lat')).toEqual({
      ok: false,
      error: expect.stringContaining(error),
    });
  });
});

describe('parsePosition', () => {
  test.each([
    '41,25, -8,625',
    '41.25,-8.625',
    '41,25,-8,625',
    '41,25 -8,625',
    '41.25\t-8.625',
    '(41.25; -8.625)',
    '[41.25, -8.625],',
    '411500N,0083730W',
    '41,2500N 8,62500W',
    '41 15 -8 37.5',
    `41°15'00.0"N 8°37'30.0"W`,
    'N41.25W8.625',
    '41.25N8.625W',
    '8.625 W 41.25 N',
    'lon: -8.625, lat: 41.25',
    'geo:41.25,-8.625,120;u=5',
    'geo:0,0?q=41.25,-8.625(Gate)',
    'https://www.google.com/maps/@41.25,-8.625,15z',
    'https://www.google.com/maps/search/?api=1&query=41.25%2C-8.625',
    'https://www.google.com/maps/place/Gate/@40,-9,9z/data=!4m6!8m2!3d41.25!4d-8.625',
    `https://www.google.com/maps/place/41%C2%B015'00.0%22N+8%C2%B037'30.0%22W/@40,-9,9z`,
    'I am at https://maps.google.com/?q=41.25,-8.625. Come over',
    'Dropped pin https://maps.apple.com/?ll=41.25,-8.625&q=Gate',
    'https://www.openstreetmap.org/#map=17/41.25/-8.625',
  ])('reads %s', (text) => {
    expect(parsePosition(text)).toEqual(closeToPosition(41.25, -8.625));
  });

  test('reads minutes with decimal commas', () => {
    expect(parsePosition('N48 12,345 E9 6,789')).toEqual(closeToPosition(48.20575, 9.11315));
  });

  // Expected values are from PROJ.
  test.each([
    ['31U 448251 5411932', 48.8581938, 2.2944892],
    ['31 N 448251mE 5411932mN', 48.8581938, 2.2944892],
    ['31U DQ 48251 11932', 48.8581938, 2.2944892],
    ['31udq4825111932', 48.8581938, 2.2944892],
    ['56H 334900 6252290', -33.8567887, 151.2152941],
    ['56S 334900 6252290', -33.8567887, 151.2152941],
    ['11S 385000 3768000', 34.0463924, -118.2459326],
  ])('reads the grid reference %s', (text, lat, lon) => {
    expect(parsePosition(text)).toEqual(closeToPosition(lat, lon));
  });

  test.each([
    ['41,25,8', 'semicolon'],
    ['-105.27, 40.01', 'Latitude must be between'],
    ['https://maps.app.goo.gl/AbCdEf', 'no coordinates'],
    ['geo:0,0?q=Main+Street', 'no coordinates'],
    ['https://yandex.ru/maps/?ll=37.61,55.75', 'no coordinates'],
    ['https://www.google.com/maps/dir/Porto/Braga/@41.35,-8.5,11z', 'no coordinates'],
    ['61U 448251 5411932', 'UTM'],
    ['31P 448251 5411932', 'UTM'],
    ['31U DQ 4825 119', 'MGRS'],
  ])('rejects %s', (text, error) => {
    expect(parsePosition(text)).toEqual({ ok: false, error: expect.stringContaining(error) });
  });
});

describe('parsePastedPosition', () => {
  test.each(['41,25', '37 30', '45 30 10', '48 12,345', '41,25,', 'N48 12,345', '95', 'abc'])(
    'leaves %s to the field',
    (text) => {
      expect(parsePastedPosition(text)).toBeNull();
    },
  );

  test('returns both coordinates of a pair', () => {
    expect(parsePastedPosition('45, 10')).toEqual(closeToPosition(45, 10));
  });
});

describe('formatPosition', () => {
  test.each([
    ['decimal', '48.858194, 2.294490'],
    ['degreesMinutes', `48°51.492'N, 2°17.669'E`],
    ['dms', `48°51'29.50"N, 2°17'40.16"E`],
    ['utm', '31U 448251 5411932'],
    ['mgrs', '31U DQ 48251 11932'],
  ])('formats %s', (format, expected) => {
    expect(formatPosition({ lat: 48.858194, lon: 2.29449 }, format)).toBe(expected);
  });

  test('carries rounded seconds into the degrees', () => {
    expect(formatPosition({ lat: 9.9999999, lon: 0 }, 'dms')).toMatch(/^10°00'00.00"N/);
  });

  test.each(['decimal', 'degreesMinutes', 'dms', 'utm', 'mgrs'])(
    '%s parses back within 1.5 m anywhere on Earth',
    (format) => {
      const generateDegrees = (limit) =>
        fc.oneof(
          fc.integer({ min: -limit, max: limit }),
          fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7),
        );
      fc.assert(
        fc.property(generateDegrees(90), generateDegrees(180), (lat, lon) => {
          const { value } = parsePosition(formatPosition({ lat, lon }, format));
          expect(isValidPosition(value)).toBe(true);
          expect(Geodesic.WGS84.Inverse(lat, lon, value.lat, value.lon).s12).toBeLessThan(1.5);
        }),
        {
          seed: 1,
          numRuns: 200,
          examples: [
            [-64, 0],
            [0, 180],
            [60, 3],
          ],
        },
      );
    },
  );
});
