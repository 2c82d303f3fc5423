import { PARCEL, POND } from '../../../test/fieldCases';
import { createSampleItem } from '../../../test/sampleItem';
import { formatBearing, getSide } from './sides';

const { vertices } = createSampleItem({ kind: 'area', parts: [PARCEL, POND] });

test('the last vertex of an outline leads back to its first, not into the hole', () => {
  expect(getSide('area', vertices, 3)).toEqual({
    lengthM: expect.closeTo(222.26),
    bearingDeg: expect.closeTo(180),
  });
});

test('the last vertex of a hole leads back to the first vertex of that hole', () => {
  expect(getSide('area', vertices, 7).lengthM).toBeCloseTo(55.57);
});

test('the last vertex of a path segment has no side', () => {
  expect(getSide('path', vertices, 3)).toBeNull();
});

test('a bearing just below 360° reads 0°', () => {
  expect(formatBearing(359.999)).toBe('0.00°');
});
