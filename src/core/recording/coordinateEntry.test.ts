import { createEntry, parseEntry, splitPair } from './coordinateEntry';

test.each([
  { lat: 0, lon: 100 },
  { lat: -0.0000001, lon: 179.12345678 },
])('an entry for %j parses back to it', (position) => {
  expect(parseEntry(createEntry(position)).position).toEqual(position);
});

test('a decimal comma is not split as a pair', () => {
  const entry = { latText: '41,25', lonText: '-8,625' };
  expect(parseEntry(splitPair(entry)).position).toEqual({ lat: 41.25, lon: -8.625 });
});

test('a pair typed into the latitude field alone is understood', () => {
  expect(parseEntry({ latText: '45.5, 10.5', lonText: '' }).position).toEqual({
    lat: 45.5,
    lon: 10.5,
  });
});
