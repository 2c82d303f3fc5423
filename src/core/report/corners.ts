import { getBearingDeg, interpolatePosition } from '../geo/distance';
import { sumEdges } from '../geo/edgeSums';
import type { Position } from '../geo/position';
import { findMainCorners } from '../items/mainCorners';
import type { LoadedItem, Vertex } from '../items/model';
import { splitIntoParts } from '../items/parts';
import type { Side } from '../items/sides';

const MAX_LISTED_PART_COUNT = 20;

export interface Corner {
  /** Counts from 1 across all parts. */
  number: number;
  partIndex: number;
  vertex: Vertex;
  /** To the next corner: the length follows the recorded line, and the bearing is direct. */
  side: (Side & { middle: Position }) | null;
}

function measureSide(line: readonly Position[]): Corner['side'] {
  const [start, second] = line;
  const end = line.at(-1);
  if (!start || !second || !end) return null;
  const middleVertex = line.length > 2 ? line[Math.floor(line.length / 2)] : undefined;
  return {
    lengthM: sumEdges(line).lengthM,
    bearingDeg: getBearingDeg(start, end),
    middle: middleVertex ?? interpolatePosition(start, end, 0.5),
  };
}

export function listCorners({ item, vertices }: LoadedItem): Corner[] {
  const isRing = item.kind === 'area';
  return splitIntoParts(vertices)
    .slice(0, MAX_LISTED_PART_COUNT)
    .flatMap((part, partIndex) => {
      const line = isRing ? [...part, ...part.slice(0, 1)] : part;
      return findMainCorners(part, isRing).map((vertex, index, corners) => {
        const nextCorner = corners[index + 1];
        const endIndex = nextCorner ? part.indexOf(nextCorner) : line.length - 1;
        const side = measureSide(line.slice(part.indexOf(vertex), endIndex + 1));
        return { partIndex, vertex, side };
      });
    })
    .map((corner, index) => ({ ...corner, number: index + 1 }));
}
