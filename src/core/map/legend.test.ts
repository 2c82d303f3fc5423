import { makeColorsDistinct } from './distinctColors';
import { selectDetailedItemIds } from './itemDetail';
import { listLegendEntries, sumLegendTotals } from './legend';

const ITEMS = [
  { id: 'typed', kind: 'area', areaM2: 500, areaMarginM2: null, lengthM: 70 },
  { id: 'walked', kind: 'area', areaM2: 2000, areaMarginM2: 90, lengthM: 180 },
  { id: 'trail', kind: 'path', areaM2: null, areaMarginM2: null, lengthM: 1200 },
];

test('areas are ranked against the largest area', () => {
  const entries = listLegendEntries(ITEMS, 'area');
  expect(entries).toEqual([
    { item: ITEMS[1], relativeSize: 1 },
    { item: ITEMS[0], relativeSize: 0.25 },
  ]);
});

test("the total length leaves out the areas' outlines", () => {
  expect(sumLegendTotals(ITEMS)).toEqual({ areaM2: 2500, areaMarginM2: 90, lengthM: 1200 });
});

test('typed areas claim no total margin', () => {
  expect(sumLegendTotals([ITEMS[0]]).areaMarginM2).toBeNull();
});

test("a repeated color is replaced without taking a later Item's color", () => {
  const colors = makeColorsDistinct(['#E05E00', '#e05e00', '#1F6FEB']);
  expect(colors).toEqual(['#E05E00', '#D6249F', '#1F6FEB']);
});

test('100 Items of one color get 100 colors', () => {
  expect(new Set(makeColorsDistinct(Array(100).fill('#E05E00'))).size).toBe(100);
});

test('only an Item that is large on screen needs its vertices', () => {
  const createItem = (id, west, sideDeg) => ({
    id,
    vertexCount: 500,
    bounds: { west, south: 45, east: west + sideDeg, north: 45 + sideDeg },
  });
  const items = [
    createItem('large', 10, 0.01),
    createItem('small', 10, 0.001),
    createItem('far', 11, 0.01),
  ];
  const viewport = { center: { lat: 45, lon: 10 }, zoom: 14, widthPx: 390, heightPx: 500 };
  expect(selectDetailedItemIds(items, viewport)).toEqual(['large']);
});
