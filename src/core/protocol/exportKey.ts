export const CSV_PATH = 'item.csv';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const KEY_PATTERN = new RegExp(
  `^exports/([0-9a-f]{32})/(${UUID})/(item\\.csv|photos/${UUID}\\.jpg)$`,
);

export interface ExportKey {
  deviceId: string;
  itemId: string;
  /** `CSV_PATH`, or a result of `getPhotoPath`. */
  path: string;
}

export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

export function formatExportKey({ deviceId, itemId, path }: ExportKey): string {
  return `exports/${deviceId}/${itemId}/${path}`;
}

/** Returns null when `text` is not a well-formed key. */
export function parseExportKey(text: string): ExportKey | null {
  const [, deviceId, itemId, path] = KEY_PATTERN.exec(text) ?? [];
  return deviceId && itemId && path ? { deviceId, itemId, path } : null;
}

export function getContentType(keyOrPath: string): string {
  return keyOrPath.endsWith(CSV_PATH) ? 'text/csv; charset=utf-8' : 'image/jpeg';
}

export function isUuid(text: string): boolean {
  return new RegExp(`^${UUID}$`).test(text);
}
