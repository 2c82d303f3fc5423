import fc from 'fast-check';
import {
  createRectangle,
  fromMeters,
  ORIGIN,
  parseMeters,
  toPositions,
  toVertices,
} from '../../../test/shapes';
import { measureSimpleRing } from '../geo/edgeSums';
import { getSegmentDistanceM } from '../geo/localPlane';
import { drawShapes } from './drawShapes';
import { resolvePress } from './handles';
import { isOnScreen, toScreenPoint } from './viewport';

/** About 0.42 m a pixel. */
const viewport = { center: ORIGIN, zoom: 17, widthPx: 390, heightPx: 500 };
const OUTLINE = createRectangle(-50, -50, 50, 50);
const HOLE = createRectangle(-20, -20, 20, 20);
const BOW_TIE = parseMeters('-40,-40 40,40 40,-40 -40,40');

function drawShape(kind, vertices, options = {}, view = viewport) {
  return drawShapes([{ id: 'shape', kind, color: '#E05E00', vertices, ...options }], view);
}

function getCoordinates({ features }, role) {
  return features.features.find((each) => each.properties.role === role)?.geometry.coordinates;
}

/** The area of each ring of each filled polygon, rounded. */
function listFilledAreasM2(vertices) {
  const measureRing = (ring) => measureSimpleRing(ring.map(([lon, lat]) => ({ lat, lon }))).areaM2;
  return drawShape('area', vertices)
    .features.features.filter(({ properties }) => properties.role === 'fill')
    .map(({ geometry }) => geometry.coordinates.map(measureRing).map(Math.round));
}

function createWindingTrack(vertexCount) {
  const offsets = Array.from({ length: vertexCount }, (_, index) => [
    2 * (index - vertexCount / 2),
    30 * Math.sin(index / 9),
  ]);
  return toVertices(fromMeters(offsets));
}

describe('lines and fills', () => {
  test('an area is filled with its holes cut out', () => {
    const rings = getCoordinates(drawShape('area', toVertices(OUTLINE, HOLE)), 'fill');
    const toClosedRing = (ring) => [...ring, ring[0]].map(({ lat, lon }) => [lon, lat]);
    expect(rings).toEqual([OUTLINE, HOLE].map(toClosedRing));
  });

  test('a bow-tie is filled as two triangles', () => {
    expect(listFilledAreasM2(toVertices(BOW_TIE))).toEqual([[1600], [1600]]);
  });

  test('a hole is cut out of the lobe that contains it', () => {
    const vertices = toVertices(BOW_TIE, createRectangle(20, -5, 30, 5));
    expect(listFilledAreasM2(vertices)).toEqual([[1600, 100], [1600]]);
  });

  test('a ring of many corners is filled between each pair of crossings', () => {
    const zigzag = Array.from({ length: 30 }, (_, index) => [5 + 10 * index, index % 2 ? 8 : -8]);
    const ring = fromMeters([[0, 0], ...zigzag, [300, 0]]);
    expect(listFilledAreasM2(toVertices(ring))).toEqual(Array(30).fill([40]));
  });

  test('an area of two points is a line with no fill', () => {
    const drawing = drawShape('area', toVertices(OUTLINE.slice(0, 2)));
    expect(drawing.features.features.map(({ properties }) => properties.role)).toEqual(['solid']);
  });

  test("nothing joins a path's segments", () => {
    const vertices = toVertices(parseMeters('0,0 10,0'), parseMeters('30,0 40,0'));
    const lines = getCoordinates(drawShape('path', vertices), 'solid');
    expect(lines.map((line) => line.length)).toEqual([2, 2]);
  });

  test('the edge across a signal gap is dashed', () => {
    const [a, b, c, d] = parseMeters('0,0 10,0 50,0 60,0');
    const drawing = drawShape('path', toVertices([a, b, { ...c, followsGap: true }, d]));
    expect(getCoordinates(drawing, 'dashed')).toEqual([[b, c].map(({ lat, lon }) => [lon, lat])]);
    expect(getCoordinates(drawing, 'solid')).toHaveLength(2);
  });

  test('an area across the antimeridian is one narrow piece', () => {
    const ring = toPositions([-16.8, 179.9995], [-16.8, -179.9995], [-16.799, -179.9995]);
    const drawing = drawShape('area', toVertices(ring), {}, { ...viewport, center: ring[1] });
    const lons = getCoordinates(drawing, 'fill')[0].map(([lon]) => lon);
    expect(Math.max(...lons) - Math.min(...lons)).toBeCloseTo(0.001, 9);
  });

  test('a shape too small to see is drawn as a point', () => {
    const drawing = drawShape('area', toVertices(OUTLINE), {}, { ...viewport, zoom: 5 });
    expect(getCoordinates(drawing, 'point')).toEqual([OUTLINE[0].lon, OUTLINE[0].lat]);
  });
});

describe('a long track', () => {
  const track = createWindingTrack(10_000);

  test.each([10, 17, 20])('takes under a tenth of its vertices at zoom %d', (zoom) => {
    const [line] = getCoordinates(drawShape('path', track, {}, { ...viewport, zoom }), 'solid');
    expect(line.length).toBeLessThan(1000);
  });

  test.each([15.2, 17, 19])('is within 1.5 px of every vertex on screen at zoom %d', (zoom) => {
    const view = { ...viewport, zoom };
    const [line] = getCoordinates(drawShape('path', track, {}, view), 'solid');
    const points = line.map(([lon, lat]) => toScreenPoint({ lat, lon }, view));
    const deviationsPx = track
      .map((vertex) => toScreenPoint(vertex, view))
      .filter((point) => isOnScreen(point, view))
      .map((point) =>
        Math.min(
          ...points.slice(1).map((end, index) => getSegmentDistanceM(point, points[index], end)),
        ),
      );
    expect(deviationsPx.length).toBeGreaterThan(5);
    expect(Math.max(...deviationsPx)).toBeLessThan(1.5);
  });

  test('draws the same after changes in place as from scratch', () => {
    const options = { showsVertices: true, showsMidpoints: true };
    const change = fc.record({
      index: fc.constantFrom(0, 1, 255, 256, 257, 511, 512, 513, 600),
      deleteCount: fc.nat(2),
      insertsVertex: fc.boolean(),
    });
    const property = fc.property(fc.array(change, { maxLength: 4 }), (changes) => {
      const vertices = createWindingTrack(513);
      for (const { index, deleteCount, insertsVertex } of changes) {
        drawShape('area', vertices, options);
        const inserted = insertsVertex ? toVertices(fromMeters([[index / 10, 70]])) : [];
        vertices.splice(index, deleteCount, ...inserted);
      }
      const copies = vertices.map((vertex) => ({ ...vertex }));
      expect(drawShape('area', vertices, options)).toEqual(drawShape('area', copies, options));
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('a press', () => {
  const options = { showsVertices: true, showsMidpoints: true };
  const { handles } = drawShape('area', toVertices(OUTLINE, HOLE), options);
  const getHit = (text) => resolvePress(parseMeters(text)[0], handles, viewport).hit;

  test("near a hole's corner hits its index in the whole vertex array", () => {
    expect(getHit('23,-18')).toMatchObject({ type: 'vertex', vertexIndex: 5 });
  });

  test("near the middle of the closing edge hits a midpoint after the ring's last vertex", () => {
    expect(getHit('-48,3')).toMatchObject({ type: 'midpoint', vertexIndex: 3 });
  });

  test('more than a finger away hits nothing', () => {
    expect(getHit('62,50')).toBeNull();
  });

  test('can reach each vertex of a straight line once zoomed in', () => {
    const vertices = toVertices(parseMeters('0,0 1,0 2,0 3,0'));
    const drawing = drawShape('path', vertices, { showsVertices: true }, { ...viewport, zoom: 21 });
    expect(drawing.handles.map((handle) => handle.vertexIndex)).toEqual([0, 1, 2, 3]);
  });
});
