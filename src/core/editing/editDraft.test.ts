import { createRectangle, parseMeters, toVertices } from '../../../test/shapes';
import { getDistanceM } from '../geo/distance';
import {
  addHole,
  assertDistinctFromNeighbors,
  assertSavable,
  deleteVertices,
  getDeletedVertices,
  insertVertex,
  moveVertex,
} from './editDraft';
import { createInsertion } from './insertion';

const OUTLINE = createRectangle(0, 0, 20, 20);
const HOLE = parseMeters('1,1 3,1 3,3');

function createDraft(kind, ...parts) {
  return {
    kind,
    name: 'Field',
    notes: '',
    color: '#E05E00',
    photos: [],
    vertices: toVertices(...parts),
  };
}

describe('moving a vertex', () => {
  const draft = createDraft(
    'area',
    OUTLINE.map((position) => ({ ...position, source: 'gps', accuracyM: 4 })),
  );
  const [first] = draft.vertices;

  test('drops its GPS accuracy', () => {
    const { vertices } = moveVertex(draft, first.id, { lat: 44.9, lon: 10, source: 'map' });
    expect(vertices[0]).toMatchObject({ id: first.id, lat: 44.9, source: 'map', accuracyM: null });
  });

  test.each([
    [0, 'previous'],
    [2, 'next'],
  ])('onto vertex %d, the %s one, is refused', (index, name) => {
    expect(() => assertDistinctFromNeighbors(draft, 1, OUTLINE[index])).toThrow(name);
  });

  test('to its own position changes nothing', () => {
    expect(moveVertex(draft, first.id, { ...first, source: 'manual' })).toBe(draft);
  });
});

test.each([
  ['after the last corner of a ring', 'area', 3, 'after', 4, '0,10'],
  ['before the first corner of a ring', 'area', 0, 'before', 0, '0,10'],
  ['inside a path', 'path', 0, 'after', 1, '10,0'],
  ['before the start of a path', 'path', 0, 'before', 0, '-10,0'],
  ['after the end of a path segment', 'path', 3, 'after', 4, '-10,20'],
])(
  'a vertex inserted %s joins the same part',
  (_, kind, anchorIndex, side, expectedIndex, expectedOffset) => {
    const draft = createDraft(kind, OUTLINE, HOLE);
    const { index, vertex } = createInsertion(draft, draft.vertices[anchorIndex], side);
    expect([index, vertex.part]).toEqual([expectedIndex, 0]);
    expect(getDistanceM(vertex, parseMeters(expectedOffset)[0])).toBeLessThan(0.001);
  },
);

describe('deleting', () => {
  test('a vertex moves its photos to the whole Item', () => {
    const draft = createDraft('path', OUTLINE);
    const [first, second] = draft.vertices;
    const photos = [{ vertexId: first.id }, { vertexId: second.id }];
    expect(deleteVertices({ ...draft, photos }, [first]).photos).toEqual([
      { vertexId: null },
      { vertexId: second.id },
    ]);
  });

  test('a corner of a triangular hole takes the whole hole', () => {
    const draft = createDraft('area', OUTLINE, HOLE);
    expect(getDeletedVertices(draft, draft.vertices[5])).toEqual(draft.vertices.slice(4));
  });

  test('a hole renumbers the later ones', () => {
    const draft = addHole(createDraft('area', OUTLINE, HOLE), parseMeters('5,5 8,5 8,8'));
    const { vertices } = deleteVertices(draft, draft.vertices.slice(4, 7));
    expect(vertices.map(({ part }) => part)).toEqual([0, 0, 0, 0, 1, 1, 1]);
  });

  test('below the minimum of distinct positions is refused', () => {
    const draft = createDraft('area', parseMeters('0,0 0,0 5,0 5,5'));
    expect(() => getDeletedVertices(draft, draft.vertices[3])).toThrow(
      'An area needs at least 3 different points.',
    );
  });
});

describe('an edge without a GPS signal stays marked', () => {
  const draft = createDraft(
    'path',
    OUTLINE.map((position, index) => ({ ...position, followsGap: index === 2 })),
  );
  const listGapFlags = ({ vertices }) => vertices.map((vertex) => vertex.followsGap);

  test('after its last vertex is deleted', () => {
    expect(listGapFlags(deleteVertices(draft, [draft.vertices[2]]))).toEqual([false, false, true]);
  });

  test('on both sides of an inserted vertex', () => {
    const { index, vertex } = createInsertion(draft, draft.vertices[2], 'before');
    const gapFlags = listGapFlags(insertVertex(draft, index, vertex));
    expect(gapFlags).toEqual([false, false, true, true, false]);
  });
});

test('a hole whose corners coincide cannot be saved', () => {
  const draft = createDraft('area', OUTLINE, parseMeters('1,1 3,3 3,3'));
  expect(() => assertSavable(draft)).toThrow('An exclusion needs at least 3 different points.');
});
