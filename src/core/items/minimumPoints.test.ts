import { parseMeters, toVertices } from '../../../test/shapes';
import { formatMissingPoints, getMissingPointCount } from './minimumPoints';

test('a repeated position counts once', () => {
  expect(getMissingPointCount('area', parseMeters('0,0 5,0 0,0'))).toBe(1);
});

test('the points of a hole do not count towards the outline', () => {
  const vertices = toVertices(parseMeters('0,0'), parseMeters('1,1 2,1 2,2'));
  expect(getMissingPointCount('area', vertices)).toBe(2);
});

test('the hint agrees in number', () => {
  expect([1, 2].map(formatMissingPoints)).toEqual(['Add 1 more point', 'Add 2 more points']);
});
