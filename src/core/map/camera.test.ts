import { createRectangle, fromMeters, ORIGIN, toVertices } from '../../../test/shapes';
import { getDistanceM } from '../geo/distance';
import { fitCamera, getFocusCamera, isInClearView, planCameraMove, WALKING_ZOOM } from './camera';
import { getScaleBar } from './scaleBar';
import { getMetersPerPixel, getOffsetPosition, toScreenPoint } from './viewport';

const size = { widthPx: 390, heightPx: 500 };
const viewport = { center: ORIGIN, zoom: 17, ...size };
const field = { vertices: toVertices(createRectangle(0, 0, 300, 200)) };

function getFocusViewport(scene, focus = 'shapes') {
  const fullScene = { shapes: [], markers: [], userLocation: null, ...scene };
  return { ...getFocusCamera(fullScene, { focus, size }), ...size };
}

describe('projection', () => {
  test('a pixel offset and its position convert both ways', () => {
    const point = toScreenPoint(getOffsetPosition(viewport, { x: 100, y: -50 }), viewport);
    expect(point).toEqual({ x: expect.closeTo(295, 4), y: expect.closeTo(200, 4) });
  });

  test('the scale is within 0.5% of the distance on the ellipsoid', () => {
    const distanceM = getDistanceM(ORIGIN, getOffsetPosition(viewport, { x: 60, y: 80 }));
    expect(distanceM / (100 * getMetersPerPixel(viewport))).toBeCloseTo(1, 2);
  });
});

describe('focus', () => {
  test('fits every corner clear of the buttons', () => {
    const fitted = getFocusViewport({ shapes: [field] });
    expect(field.vertices.filter((vertex) => isInClearView(vertex, fitted))).toHaveLength(4);
    expect(toScreenPoint(field.vertices[0], fitted).x).toBeCloseTo(72);
  });

  test('fits bounds across the antimeridian', () => {
    const camera = fitCamera({ west: 179.999, south: 0, east: 180.003, north: 0.001 }, size);
    expect(camera.center.lon).toBeCloseTo(-179.999, 6);
    expect(camera.zoom).toBeGreaterThan(15);
  });

  test('shows a single point at walking scale', () => {
    const shapes = [{ vertices: toVertices([ORIGIN]) }];
    expect(getFocusViewport({ shapes }).zoom).toBe(WALKING_ZOOM);
  });

  test('leaves reference shapes out of the fit', () => {
    const neighbour = { lineStyle: 'thin', vertices: toVertices(fromMeters([[9000, 0]])) };
    expect(getFocusViewport({ shapes: [neighbour, field] })).toEqual(
      getFocusViewport({ shapes: [field] }),
    );
  });

  test('"user" fits the shapes while there is no fix', () => {
    expect(getFocusViewport({ shapes: [field] }, 'user')).toEqual(
      getFocusViewport({ shapes: [field] }),
    );
  });

  test('"walk" zooms out to keep the whole field and the user in view', () => {
    const [userLocation] = fromMeters([[-80, 40]]);
    const fitted = getFocusViewport({ shapes: [field], userLocation }, 'walk');
    const positions = [userLocation, ...field.vertices];
    expect(positions.filter((position) => isInClearView(position, fitted))).toEqual(positions);
  });

  test('"walk" centres on the user once the shape is too large to fit', () => {
    const [userLocation] = fromMeters([[20_000, 0]]);
    expect(getFocusViewport({ shapes: [field], userLocation }, 'walk').center).toBe(userLocation);
  });

  test('"all" shows both the user and a distant marker', () => {
    const [target] = fromMeters([[4000, -7000]]);
    const scene = { userLocation: ORIGIN, markers: [{ position: target }] };
    const fitted = getFocusViewport(scene, 'all');
    expect([isInClearView(ORIGIN, fitted), isInClearView(target, fitted)]).toEqual([true, true]);
  });
});

test('only a short camera move is animated', () => {
  const [near, far] = fromMeters([
    [20, 0],
    [5000, 0],
  ]).map((center) => planCameraMove(viewport, { center, zoom: 17 }));
  expect(near.durationMs).toBeGreaterThan(0);
  expect(far.durationMs).toBe(0);
});

test.each([
  [1, 'metric', '100 m', 100],
  [25, 'metric', '2 km', 80],
  [0.005, 'metric', '0.5 m', 100],
  [1, 'imperial', '200 ft', 60.96],
  [20, 'imperial', '1 mi', 80.47],
])('at %d m a pixel the %s scale bar reads %s', (metersPerPixel, units, label, widthPx) => {
  expect(getScaleBar(metersPerPixel, units)).toEqual({ label, widthPx: expect.closeTo(widthPx) });
});
