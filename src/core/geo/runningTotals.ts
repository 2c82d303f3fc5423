import type { ItemKind, Totals } from '../items/model';
import { addEdge, createEdgeSums, getSignedAreaM2, type EdgeSums } from './edgeSums';
import type { Position } from './position';

type PartPosition = Position & { part: number };

/** The state after one vertex: the sums of its own part, and the totals of the parts before it. */
interface Prefix extends EdgeSums {
  partStart: PartPosition;
  vertex: PartPosition;
  earlierTotals: Totals | null;
}

/**
 * Every method is O(1). The area assumes that no edges cross and that holes are disjoint and
 * inside the outline; `getAreaBreakdown` verifies that and covers the other cases.
 */
export interface RunningTotals {
  append: (vertex: PartPosition) => void;
  removeLast: () => void;
  getTotals: () => Totals;
}

function getAreaTotals(prefix: Prefix | undefined): Totals {
  if (!prefix) return { areaM2: 0, lengthM: 0, perimeterM: 0 };
  const ringSums = { ...prefix };
  addEdge(ringSums, prefix.vertex, prefix.partStart);
  const ringAreaM2 = Math.abs(getSignedAreaM2(ringSums));
  const { earlierTotals } = prefix;
  return earlierTotals
    ? { ...earlierTotals, areaM2: Math.max(0, (earlierTotals.areaM2 ?? 0) - ringAreaM2) }
    : { areaM2: ringAreaM2, lengthM: prefix.lengthM, perimeterM: ringSums.lengthM };
}

function getPathTotals(prefix: Prefix | undefined): Totals {
  const lengthM = (prefix?.earlierTotals?.lengthM ?? 0) + (prefix?.lengthM ?? 0);
  return { areaM2: null, lengthM, perimeterM: null };
}

export function createRunningTotals(
  kind: ItemKind,
  initialVertices: readonly PartPosition[] = [],
): RunningTotals {
  const prefixes: Prefix[] = [];

  function getTotals(): Totals {
    return kind === 'area' ? getAreaTotals(prefixes.at(-1)) : getPathTotals(prefixes.at(-1));
  }

  function append(vertex: PartPosition): void {
    const previous = prefixes.at(-1);
    if (previous?.vertex.part === vertex.part) {
      const prefix = { ...previous, vertex };
      addEdge(prefix, previous.vertex, vertex);
      prefixes.push(prefix);
    } else {
      const earlierTotals = previous ? getTotals() : null;
      prefixes.push({ ...createEdgeSums(), partStart: vertex, vertex, earlierTotals });
    }
  }

  function removeLast(): void {
    prefixes.pop();
  }

  initialVertices.forEach(append);
  return { append, removeLast, getTotals };
}
