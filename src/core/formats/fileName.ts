import type { Photo } from '../items/model';
import { truncateText } from '../items/names';

/** At 3 bytes per code unit, this leaves room for a suffix within a file system's 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;
/** Reserved by file systems or URIs, control characters, and text-direction overrides. */
const UNSAFE_CHARACTERS = /[<>:"/\\|?*%#;[\]{}^`\u202a-\u202e\u2066-\u2069]|[^ -~\u00a0-\uffff]/g;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$)/i;

/** Turns a user's text into a base name (no extension) that is valid on every platform. */
export function toSafeFileName(name: string): string {
  const printableName = name.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = truncateText(printableName, MAX_BASE_NAME_LENGTH).replace(/^[. ]+|[. ]+$/g, '');
  if (!baseName) return 'Record';
  return WINDOWS_DEVICE_NAME.test(baseName) ? `_${baseName}` : baseName;
}

/** The name of a photo in every export. */
export function getPhotoFileName(photo: Photo): string {
  return `${photo.id}.jpg`;
}
