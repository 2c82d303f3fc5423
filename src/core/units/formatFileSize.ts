import { formatNumber } from './formatNumber';

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= 1e9) return `${formatNumber(sizeBytes / 1e9, 1)} GB`;
  if (sizeBytes >= 1e6) return `${formatNumber(sizeBytes / 1e6, 1)} MB`;
  return `${formatNumber(Math.ceil(sizeBytes / 1e3), 0)} kB`;
}
