import type { ItemDraft } from '../items/draft';
import type { GeometrySummary, ItemKind } from '../items/model';
import { summarizeGeometryInSteps } from '../items/summarize';
import { scaleCheckpoint, type Checkpoint } from '../longTask';
import { runStepsAsync } from '../steps';
import { UserError } from '../userError';
import { countPoints, createDrafts } from './createDrafts';
import type { Notice } from './feature';
import { suggestTableKind } from './joinTableRows';
import { assertPointCount } from './limits';
import { readGeoFile } from './readGeoFile';
import type { ByteSource } from './zip/zipDirectory';

export interface ImportCandidate {
  draft: ItemDraft;
  summary: GeometrySummary;
}

export interface ImportPreview {
  fileNames: string[];
  candidates: ImportCandidate[];
  notices: Notice[];
  /** What the rows of plain tables became; null when no file is a plain table. */
  tableKind: ItemKind | null;
}

type NamedSource = ByteSource & { name: string };

/** Reads and measures `files`. A file that cannot be used becomes a notice. */
export async function createImportPreview(
  files: readonly NamedSource[],
  chosenTableKind: ItemKind | null,
  checkpoint: Checkpoint,
): Promise<ImportPreview> {
  const preview: ImportPreview = {
    fileNames: files.map((file) => file.name),
    candidates: [],
    notices: [],
    tableKind: null,
  };
  let pointCount = 0;

  async function addFile(file: NamedSource, fileCheckpoint: Checkpoint): Promise<void> {
    const content = await readGeoFile(file, scaleCheckpoint(fileCheckpoint, 0, 0.55));
    const filePointCount = countPoints(content.features);
    assertPointCount(pointCount + filePointCount);
    pointCount += filePointCount;
    if (content.isPlainTable && content.features.length > 1) {
      preview.tableKind ??= chosenTableKind ?? suggestTableKind(content.features);
    }
    const { drafts, notices } = await createDrafts(content, {
      fileName: file.name,
      tableKind: preview.tableKind ?? 'point',
      checkpoint: scaleCheckpoint(fileCheckpoint, 0.55, 0.8),
    });
    preview.notices.push(...notices);
    const summaryCheckpoint = scaleCheckpoint(fileCheckpoint, 0.8, 1);
    for (const [index, draft] of drafts.entries()) {
      const steps = summarizeGeometryInSteps(draft.kind, draft.vertices);
      const summary = await runStepsAsync(steps, () => summaryCheckpoint(index / drafts.length));
      preview.candidates.push({ draft, summary });
    }
  }

  for (const [index, file] of files.entries()) {
    try {
      await addFile(
        file,
        scaleCheckpoint(checkpoint, index / files.length, (index + 1) / files.length),
      );
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      preview.notices.push({ subject: file.name, reason: error.message });
    }
  }
  return preview;
}
