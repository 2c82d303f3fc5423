import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { OUTBOX_DIRECTORY } from '../../ports/files';
import type { Printer } from '../../ports/printer';
import { getRegionCode } from './device';
import { createDocumentFile } from './files';
import { shareFile } from './sharing';

const A4_SIZE_PT = { width: 595, height: 842 };
const LETTER_SIZE_PT = { width: 612, height: 792 };
const LETTER_REGION_CODES = ['US', 'CA', 'MX'];
/** Read only on iOS; Android takes the margins from the document's `@page` rule. */
const MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };

export function createNativePrinter(): Printer {
  return {
    async exportPdf({ html, fileName }) {
      const usesLetter = LETTER_REGION_CODES.includes(getRegionCode() ?? '');
      const { uri } = await printToFileAsync({
        html,
        ...(usesLetter ? LETTER_SIZE_PT : A4_SIZE_PT),
        margins: MARGINS_PT,
        // Android would otherwise scale the text by the system font size.
        textZoom: 100,
      });
      // expo-print names the file with a UUID, and recipients see the file's name.
      const path = `${OUTBOX_DIRECTORY}/${fileName}`;
      await new File(uri).move(createDocumentFile(path), { overwrite: true });
      await shareFile({ path, mimeType: 'application/pdf' });
    },
  };
}
