import { createRectangle, ORIGIN, parseMeters } from '../../../test/shapes';
import { getBounds } from '../geo/bounds';
import { findNearbyItems, snapToCorner } from './snap';

test('a position snaps to the nearest corner within the radius', () => {
  const corners = parseMeters('4,0 0,2 9,9');
  expect(snapToCorner(ORIGIN, corners, 5)).toEqual(corners[1]);
});

test('a position with no corner within the radius is unchanged', () => {
  expect(snapToCorner(ORIGIN, parseMeters('4,4'), 5)).toEqual(ORIGIN);
});

test('nearby Items are sorted by the distance to their bounds', () => {
  const items = [100, 30, -5].map((westM) => ({
    bounds: getBounds(createRectangle(westM, -5, westM + 500, 5)),
  }));
  expect(findNearbyItems(items, ORIGIN, 50)).toEqual([items[2], items[1]]);
});
