import { format } from 'date-fns/format';

/** "17 May 2026", in the device's time zone. */
export function formatDate(isoTime: string): string {
  return format(isoTime, 'd MMM yyyy');
}

/** "17 May 2026, 09:00", in the device's time zone. */
export function formatDateTime(isoTime: string, { withSeconds = false } = {}): string {
  return `${formatDate(isoTime)}, ${format(isoTime, withSeconds ? 'HH:mm:ss' : 'HH:mm')}`;
}
