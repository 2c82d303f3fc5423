import { PARCEL, POND } from '../../../test/fieldCases';
import { createSampleItem } from '../../../test/sampleItem';
import { filterItems, sortItems } from './query';

const ITEMS = [
  { kind: 'point', name: 'Tom’s stand', parts: [[[46, 10]]] },
  { kind: 'area', name: 'Area 10', parts: [POND] },
  {
    kind: 'path',
    name: 'Forêt (north)',
    parts: [
      [
        [44, 10],
        [44.5, 10],
      ],
    ],
  },
  { kind: 'area', name: 'area 2', parts: [PARCEL] },
].map((sample) => createSampleItem(sample).item);

const getNames = (items) => items.map((item) => item.name);

test.each([
  ['FORET', ['Forêt (north)']],
  ['(nor', ['Forêt (north)']],
  ["tom's", ['Tom’s stand']],
  [' 10  area ', ['Area 10']],
  ['.*', []],
])('searching for %j finds %j', (searchText, expectedNames) => {
  expect(getNames(filterItems(ITEMS, 'all', searchText))).toEqual(expectedNames);
});

test('the kind filter combines with the search text', () => {
  expect(getNames(filterItems(ITEMS, 'area', 're'))).toEqual(['Area 10', 'area 2']);
});

test.each([
  ['name', ['area 2', 'Area 10', 'Forêt (north)', 'Tom’s stand']],
  ['size', ['area 2', 'Area 10', 'Forêt (north)', 'Tom’s stand']],
  ['nearest', ['Tom’s stand', 'area 2', 'Area 10', 'Forêt (north)']],
])('sorts by %s', (order, expectedNames) => {
  expect(getNames(sortItems(ITEMS, order, { lat: 45.9, lon: 10 }))).toEqual(expectedNames);
});

test('sorting by nearest keeps the order while the position is unknown', () => {
  expect(sortItems(ITEMS, 'nearest', null)).toEqual(ITEMS);
});
