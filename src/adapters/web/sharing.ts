import type { Attachment, ShareOutcome, Sharing } from '../../ports/sharing';
import type { DraftAttachment } from './emailDraft';
import { getFile } from './files';
import { readBlobBytes } from './readableFile';

/** The browser reads the object URL after the click returns, and signals no completion. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function downloadBlob(blob: Blob, fileName: string): ShareOutcome {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
  return 'downloaded';
}

async function openWebShare(data: ShareData): Promise<ShareOutcome> {
  if (!('canShare' in navigator) || !navigator.canShare(data)) return 'unavailable';
  try {
    await navigator.share(data);
    return 'handedOff';
  } catch (error) {
    if (!(error instanceof DOMException)) throw error;
    // Chromium accepts in `canShare` file types, counts and sizes that `share` then refuses.
    return error.name === 'AbortError' ? 'cancelled' : 'unavailable';
  }
}

async function toDraftAttachment(file: File): Promise<DraftAttachment> {
  return { name: file.name, mimeType: file.type, bytes: await readBlobBytes(file) };
}

/** The result is backed by the stored file, so a large backup is not read into memory. */
async function openAttachment({ path, mimeType }: Attachment): Promise<File> {
  const file = await getFile(path);
  return new File([file], file.name, { type: mimeType });
}

export function createWebSharing(): Sharing {
  return {
    async composeEmail({ subject, body, attachments }) {
      const files = await Promise.all(attachments.map(openAttachment));
      const outcome = await openWebShare({ title: subject, text: body, files });
      if (outcome !== 'unavailable') return outcome;
      const { createEmailDraft } = await import('./emailDraft');
      const draftAttachments = await Promise.all(files.map(toDraftAttachment));
      const draft = createEmailDraft({ subject, body, attachments: draftAttachments });
      // The browser replaces the characters that a file name cannot hold.
      return downloadBlob(draft, `${subject}.eml`);
    },

    async composeTextMessage({ body, attachment }) {
      return openWebShare({ text: body, files: [await openAttachment(attachment)] });
    },

    async shareFile(attachment) {
      const file = await openAttachment(attachment);
      const outcome = await openWebShare({ files: [file] });
      return outcome === 'unavailable' ? downloadBlob(file, file.name) : outcome;
    },
  };
}
