import type { ExportChannel } from '../../../core/sharing/exportJob';
import type { ShareOutcome } from '../../../ports/sharing';
import type { ShareResult } from '../../../services/sharing/createSharingService';

export type DeviceChannel = Exclude<ExportChannel, 'cloud'>;

const OUTCOME_TITLES: Record<ShareOutcome, string> = {
  sent: 'Sent',
  savedAsDraft: 'Saved as a draft',
  cancelled: 'Cancelled',
  handedOff: 'Handed to the share sheet',
  downloaded: 'File downloaded',
  unavailable: 'This device cannot share files',
};

const CHANNEL_TITLES: Record<DeviceChannel, Partial<typeof OUTCOME_TITLES>> = {
  email: { handedOff: 'Handed to your mail app', downloaded: 'E-mail draft downloaded' },
  sms: { handedOff: 'Handed to your messaging app' },
  file: {},
};

/** Claims no more than the platform reported. */
export function describeResult(channel: DeviceChannel, { outcome, usedFallback }: ShareResult) {
  if (usedFallback) {
    const message =
      channel === 'email'
        ? 'No mail account is set up on this device.'
        : 'This device cannot send a text message with a file.';
    return { title: OUTCOME_TITLES[outcome], message };
  }
  const title = CHANNEL_TITLES[channel][outcome] ?? OUTCOME_TITLES[outcome];
  const isDraftFile = channel === 'email' && outcome === 'downloaded';
  return { title, message: isDraftFile ? 'Open it in your mail app to send it.' : undefined };
}
