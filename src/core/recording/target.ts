import type { LoadedItem, RecordingTarget, Vertex } from '../items/model';

/** The saved Item that a recording adds to. It stays unchanged until Finish. */
export interface LoadedTarget extends LoadedItem {
  mode: RecordingTarget['mode'];
}

function isOutlineExtension({ item, mode }: LoadedTarget): boolean {
  return item.kind === 'area' && mode === 'extend';
}

/** The target's vertices that share a ring with the recorded ones: the outline being extended. */
export function getLeadingVertices(target: LoadedTarget | null): Vertex[] {
  if (!target || !isOutlineExtension(target)) return [];
  return target.vertices.filter((vertex) => vertex.part === 0);
}

/** Continues an area's outline; otherwise `added` becomes new parts: segments or a hole. */
export function mergeIntoTarget(target: LoadedTarget, added: readonly Vertex[]): Vertex[] {
  if (isOutlineExtension(target)) {
    const outline = getLeadingVertices(target);
    return outline.concat(added, target.vertices.slice(outline.length));
  }
  const firstPart = (target.vertices.at(-1)?.part ?? -1) + 1;
  const newParts = added.map((vertex) => ({ ...vertex, part: firstPart + vertex.part }));
  return target.vertices.concat(newParts);
}
