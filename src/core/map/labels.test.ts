import { createRectangle, fromMeters, ORIGIN, parseMeters, toVertices } from '../../../test/shapes';
import { createLocalPlane } from '../geo/localPlane';
import { drawShapes } from './drawShapes';
import { listNameMarkers, listPhotoMarkers } from './itemMarkers';
import { layOutLabels } from './labels';

const viewport = { center: ORIGIN, zoom: 17, widthPx: 390, heightPx: 500 };
const OPTIONS = { units: 'metric', fontScale: 1 };

function layOutNames(positions) {
  const markers = positions.map((position, id) => ({ kind: 'name', id, position, label: 'Field' }));
  return layOutLabels({ markers, sides: [] }, viewport, OPTIONS);
}

test('only the sides with room for it get their length', () => {
  const vertices = toVertices(createRectangle(-40, -5, 40, 5));
  const { sides } = drawShapes([{ kind: 'area', vertices, showsSideLengths: true }], viewport);
  const labels = layOutLabels({ markers: [], sides }, viewport, OPTIONS);
  expect(labels.map(({ content }) => content.label)).toEqual(['80.00 m', '80.00 m']);
});

test('names at one position are stacked', () => {
  const labels = layOutNames([ORIGIN, ORIGIN, ORIGIN]);
  expect(new Set(labels.map(({ offset }) => offset.y)).size).toBe(3);
});

test('a name far off screen gets no label', () => {
  expect(layOutNames(fromMeters([[500, 0]]))).toEqual([]);
});

test("an L-shaped area's name is anchored inside it", () => {
  const preview = [parseMeters('0,0 100,0 100,20 20,20 20,100 0,100')];
  const [{ position }] = listNameMarkers([{ kind: 'area', preview }]);
  expect(createLocalPlane(ORIGIN).toPlane(position)).toEqual({
    x: expect.closeTo(10),
    y: expect.closeTo(50),
  });
});

test('the photos of one point share a pin, and whole-item photos get none', () => {
  const vertices = toVertices(parseMeters('0,0 10,0'));
  const photos = [null, vertices[1].id, vertices[1].id].map((vertexId, id) => ({ id, vertexId }));
  expect(listPhotoMarkers(photos, vertices)).toEqual([
    { kind: 'photo', id: 1, position: vertices[1], label: '2 photos at point 2', photoCount: 2 },
  ]);
});
