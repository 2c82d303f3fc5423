import { MAX_MARKED_CROSSING_COUNT, overlayRings } from '../geo/overlay/overlayRings';
import type { Position } from '../geo/position';
import { runSteps, type Steps } from '../steps';
import { splitIntoParts } from './parts';

type AreaVertices = readonly (Position & { part: number })[];

export type HoleProblem = 'outside' | 'overlapping';

export const HOLE_PROBLEM_MESSAGES: Record<HoleProblem, string> = {
  outside: 'An exclusion reaches outside the outline. Only the ground inside is subtracted.',
  overlapping: 'Exclusions overlap. The ground they share is subtracted once.',
};

export interface AreaBreakdown {
  /** The ground that the outline encloses, counted once. */
  grossM2: number;
  /** The part of `grossM2` that is inside at least one hole. */
  excludedM2: number;
  netM2: number;
  /** Each hole's own area, wherever it lies. */
  holes: { part: number; areaM2: number }[];
  holeProblems: HoleProblem[];
  /** Where a ring crosses itself. */
  crossings: Position[];
}

/** A hole drawn along another ring strays over it by millimetres, which needs no explanation. */
const MIN_PROBLEM_FRACTION = 0.001;
const MIN_PROBLEM_AREA_M2 = 0.01;

/** Measures an area's vertices in O(n log n), whatever their crossings and holes. */
export function* getAreaBreakdownInSteps(vertices: AreaVertices): Steps<AreaBreakdown> {
  const rings = splitIntoParts(vertices);
  const [outline = [], ...holeRings] = rings;
  const overlay = yield* overlayRings(rings);
  const grossM2 = overlay.enclosedM2;
  const excludedM2 = Math.max(0, Math.min(grossM2, overlay.holesInsideM2));

  const crossings = [...overlay.crossings];
  const holes: AreaBreakdown['holes'] = [];
  for (const ring of holeRings) {
    const budgetFraction = ring.length / (vertices.length - outline.length);
    const holeOverlay = yield* overlayRings([ring], budgetFraction);
    crossings.push(...holeOverlay.crossings);
    holes.push({ part: ring[0]?.part ?? 0, areaM2: holeOverlay.enclosedM2 });
  }

  const holeSumM2 = holes.reduce((sumM2, hole) => sumM2 + hole.areaM2, 0);
  const overlapM2 = holeSumM2 - overlay.holesInsideM2 - overlay.holesOutsideM2;
  const toleranceM2 = Math.max(MIN_PROBLEM_AREA_M2, holeSumM2 * MIN_PROBLEM_FRACTION);
  const holeProblems: HoleProblem[] = [];
  if (overlay.holesOutsideM2 > toleranceM2) holeProblems.push('outside');
  if (holes.length > 1 && overlapM2 > toleranceM2) holeProblems.push('overlapping');

  return {
    grossM2,
    excludedM2,
    netM2: grossM2 - excludedM2,
    holes,
    holeProblems,
    crossings: crossings.slice(0, MAX_MARKED_CROSSING_COUNT),
  };
}

export function getAreaBreakdown(vertices: AreaVertices): AreaBreakdown {
  return runSteps(getAreaBreakdownInSteps(vertices));
}
