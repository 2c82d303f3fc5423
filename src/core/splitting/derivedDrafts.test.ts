import fc from 'fast-check';
import { createStarRing, ORIGIN, parseMeters, toVertices } from '../../../test/shapes';
import { getDestination } from '../geo/distance';
import { getAreaBreakdown } from '../items/areaBreakdown';
import { runSteps } from '../steps';
import { createAreaDraftFromPath, createPieceDrafts } from './derivedDrafts';
import { splitAreaInSteps } from './splitArea';

/** An Item with one photo at each vertex and one for the whole Item. */
function createItem(vertices, name = 'Field') {
  const vertexIds = [...vertices.map(({ id }) => id), null];
  return { name, notes: '', photos: vertexIds.map((vertexId, id) => ({ id, vertexId })) };
}

function splitItem(item, vertices, line) {
  const { pieces } = runSteps(
    splitAreaInSteps({ vertices, areaM2: getAreaBreakdown(vertices).netM2 }, line),
  );
  return createPieceDrafts(item, pieces);
}

describe('the pieces of a split', () => {
  const square = toVertices(parseMeters('0,0 20,0 20,20 0,20'));

  test('lose no photo, even at repeated points', () => {
    const radii = fc.array(fc.integer({ min: 50, max: 400 }), { minLength: 8, maxLength: 20 });
    fc.assert(
      fc.property(radii, fc.nat(359), (radiiM, bearingDeg) => {
        const outline = createStarRing(ORIGIN, radiiM);
        const vertices = toVertices([...outline, outline[0]], createStarRing(ORIGIN, [9, 9, 9]));
        const item = createItem(vertices);
        const drafts = splitItem(item, vertices, [ORIGIN, getDestination(ORIGIN, bearingDeg, 20)]);
        const photoIds = drafts.flatMap(({ photos }) => photos.map(({ id }) => id));
        expect(new Set(photoIds)).toEqual(new Set(item.photos.map(({ id }) => id)));
      }),
      { seed: 1 },
    );
  });

  test('each get the photos of their own corners and of the whole Item', () => {
    const drafts = splitItem(createItem(square), square, parseMeters('5,0 5,20'));
    expect(drafts.map(({ photos }) => photos.map(({ id }) => id))).toEqual([
      [1, 2, 4],
      [0, 3, 4],
    ]);
  });

  test('have distinct names within the length limit', () => {
    const drafts = splitItem(createItem(square, 'x'.repeat(60)), square, parseMeters('5,0 5,20'));
    expect(drafts.map(({ name }) => name.slice(52))).toEqual(['x part 1', 'x part 2']);
  });
});

describe('a path turned into an area', () => {
  function convertPath(...segments) {
    const vertices = toVertices(...segments);
    return createAreaDraftFromPath({ item: createItem(vertices), vertices });
  }

  test('joins its segments into one outline', () => {
    const { vertices } = convertPath(parseMeters('0,0 10,0'), parseMeters('10,10 0,10'));
    expect(getAreaBreakdown(vertices).netM2).toBeCloseTo(100);
  });

  test('keeps the photo of a closing point that it drops', () => {
    const { vertices, photos } = convertPath(parseMeters('0,0 10,0 10,10 0,0'));
    expect(vertices).toHaveLength(3);
    expect(photos[3]).toEqual({ id: 3, vertexId: null });
  });

  test('has no crossing where the walk passed its start', () => {
    const walk = Array.from({ length: 70 }, (_, step) => ({
      ...getDestination(ORIGIN, step * 6, 50 + step / 60),
      source: 'gps',
      accuracyM: 4,
    }));
    expect(getAreaBreakdown(convertPath(walk).vertices).crossings).toEqual([]);
  });

  test('needs three distinct points', () => {
    expect(() => convertPath(parseMeters('0,0 10,0 0,0'))).toThrow('at least 3 different points');
  });
});
