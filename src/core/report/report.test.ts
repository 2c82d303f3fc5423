import { PARCEL, POND } from '../../../test/fieldCases';
import { createSampleItem } from '../../../test/sampleItem';
import { listCorners } from './corners';
import { createPlan } from './plan';
import { renderReport } from './renderReport';

const PREFERENCES = { units: 'metric', coordinateFormat: 'decimal' };
const parcel = createSampleItem({ kind: 'area', parts: [PARCEL, POND] });
const longWalk = createSampleItem({ kind: 'area', vertexCount: 2000 });

function createMetricPlan(loadedItem) {
  const { bounds } = loadedItem.item;
  return createPlan(loadedItem, { bounds, corners: listCorners(loadedItem), units: 'metric' });
}

test('gives the net area in both unit systems', () => {
  expect(renderReport(parcel, [], PREFERENCES)).toContain(
    'Net area</th><td>48,192.29 sq m (4.82 ha)</td><td>11.91 acres</td>',
  );
});

test('gives a margin only for an area that was measured by GPS', () => {
  expect(renderReport(longWalk, [], PREFERENCES)).toContain('Margin (95%)');
  expect(renderReport(parcel, [], PREFERENCES)).not.toContain('±');
});

test('keeps markup in the name and notes as text', () => {
  const text = '</title><script>alert(1)</script>{{date}}';
  const loadedItem = { ...parcel, item: { ...parcel.item, name: text, notes: text } };
  const html = renderReport(loadedItem, [], PREFERENCES);
  expect(html).not.toContain('<script>');
  expect(html).toContain('&lt;script&gt;alert(1)&lt;&#x2F;script&gt;{{date}}');
});

test('reduces a long walk to main corners whose sides sum to the perimeter', () => {
  const corners = listCorners(longWalk);
  expect(corners.length).toBeLessThanOrEqual(20);
  const sideSumM = corners.reduce((sumM, { side }) => sumM + side.lengthM, 0);
  expect(sideSumM).toBeCloseTo(longWalk.item.perimeterM, 3);
});

test('a side measured with the scale bar has its true length', () => {
  const { dots, scaleBar } = createMetricPlan(parcel);
  const metersPerUnit = parseFloat(scaleBar.label) / scaleBar.width;
  expect((dots[1].x - dots[0].x) * metersPerUnit).toBeCloseTo(236.54, 1);
  expect((dots[1].y - dots[2].y) * metersPerUnit).toBeCloseTo(222.26, 1);
});

test('draws a shape across the antimeridian in one piece', () => {
  const ring = [
    [-16.8, 179.9995],
    [-16.8, -179.9995],
    [-16.799, -179.9995],
  ];
  const { dots } = createMetricPlan(createSampleItem({ kind: 'area', parts: [ring] }));
  expect((dots[1].x - dots[0].x) / (dots[1].y - dots[2].y)).toBeCloseTo(106.6 / 110.67, 2);
});

test('orders photos by corner, after the whole-item photos', () => {
  const photos = [parcel.vertices[2].id, null, parcel.vertices[0].id].map((vertexId) => ({
    photo: { vertexId, takenAt: '2026-05-17T09:00:00Z' },
    dataUri: 'data:,',
  }));
  const captions = renderReport(parcel, photos, PREFERENCES).match(/(?<=<figcaption><b>)[^<]+/g);
  expect(captions).toEqual(['General view', 'Corner 1', 'Corner 3']);
});
