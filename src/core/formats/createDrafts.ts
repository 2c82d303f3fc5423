import { splitIntoBatches } from '../batches';
import type { ItemDraft } from '../items/draft';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, type ItemKind, type Vertex } from '../items/model';
import { truncateText } from '../items/names';
import type { Checkpoint } from '../longTask';
import { UserError } from '../userError';
import { createVertexConverter } from './createVertexConverter';
import type { Feature, FileContent, FilePoint, Notice } from './feature';
import { joinTableRows } from './joinTableRows';
import { assertPointCount } from './limits';
import { formatNotice, groupNotices } from './notices';
import { validateShapes, type ReportProblem, type Shape } from './validateShapes';

interface DraftOptions {
  /** Names the features that have no name. */
  fileName: string;
  /** What the rows of a plain table become. */
  tableKind: ItemKind;
  checkpoint: Checkpoint;
}

const POINTS_PER_CHECKPOINT = 500;

export function countPoints(features: readonly Feature[]): number {
  let pointCount = 0;
  const addPart = (part: FilePoint[]) => (pointCount += part.length);
  const addPolygon = (rings: FilePoint[][]) => rings.forEach(addPart);
  for (const { points, lines, polygons } of features) {
    addPart(points);
    lines.forEach(addPart);
    polygons.forEach(addPolygon);
  }
  return pointCount;
}

/** A name is one line, with accents composed as a keyboard types them, so that search finds it. */
function cleanName(name: string): string {
  const lines = name.normalize('NFC').split(/[^ -~\u00a1-\uffff]/);
  return lines.flatMap((line) => line.trim() || []).join(' ');
}

function getDetails(name: string, notes: string, shapeIndex: number, report: ReportProblem) {
  const suffix = shapeIndex === 0 ? '' : ` (${shapeIndex + 1})`;
  const maxNameLength = MAX_NAME_LENGTH - suffix.length;
  if (name.length > maxNameLength) report(`The name was cut to ${MAX_NAME_LENGTH} characters.`);
  if (notes.length > MAX_NOTES_LENGTH)
    report(`The notes were cut to ${MAX_NOTES_LENGTH} characters.`);
  return {
    name: truncateText(name, maxNameLength).trimEnd() + suffix,
    notes: truncateText(notes, MAX_NOTES_LENGTH),
  };
}

/** Turns a file's features into Items to save. Throws a UserError with the cause if none is usable. */
export async function createDrafts(
  content: FileContent,
  { fileName, tableKind, checkpoint }: DraftOptions,
): Promise<{ drafts: ItemDraft[]; notices: Notice[] }> {
  const features = content.isPlainTable
    ? joinTableRows(content.features, tableKind)
    : content.features;
  const pointCount = countPoints(features);
  assertPointCount(pointCount);
  const baseName =
    truncateText(cleanName(fileName.replace(/\.\w+$/, '')), MAX_NAME_LENGTH - 10) || 'Imported';
  const drafts: ItemDraft[] = [];
  const notices = [...content.notices];
  const convertPoint = createVertexConverter();
  let convertedCount = 0;

  async function createVertices({ parts }: Shape, report: ReportProblem): Promise<Vertex[]> {
    const vertices: Vertex[] = [];
    for (const [part, points] of parts.entries()) {
      for (const batch of splitIntoBatches(points, POINTS_PER_CHECKPOINT)) {
        for (const point of batch) vertices.push(convertPoint(point, part, report));
        convertedCount += batch.length;
        await checkpoint(Math.min(1, convertedCount / pointCount));
      }
    }
    return vertices;
  }

  for (const [index, feature] of features.entries()) {
    const name =
      cleanName(feature.name) || (features.length > 1 ? `${baseName} ${index + 1}` : baseName);
    const reasons = new Set<string>();
    const report: ReportProblem = (reason) => reasons.add(reason);
    for (const [shapeIndex, shape] of validateShapes(feature, report).entries()) {
      const details = getDetails(name, feature.notes.trim(), shapeIndex, report);
      drafts.push({ kind: shape.kind, ...details, vertices: await createVertices(shape, report) });
    }
    for (const reason of reasons) notices.push({ subject: name, reason });
  }

  if (drafts.length === 0) {
    const cause = notices[0] ? ` ${formatNotice(notices[0])}` : '';
    throw new UserError(`This file has no usable points, paths or areas.${cause}`);
  }
  return { drafts, notices: groupNotices(notices) };
}
