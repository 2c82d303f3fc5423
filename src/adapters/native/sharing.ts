import * as MailComposer from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import * as Sms from 'expo-sms';
import { Platform } from 'react-native';
import type { Attachment, Email, ShareOutcome, Sharing, TextMessage } from '../../ports/sharing';
import { getDocumentFile } from './files';

const MAIL_OUTCOMES: Record<MailComposer.MailComposerStatus, ShareOutcome> = {
  sent: 'sent',
  saved: 'savedAsDraft',
  cancelled: 'cancelled',
  undetermined: 'handedOff',
};

/** expo-sms rejects before opening anything: Android has no SMS app, or iOS cannot attach files. */
const SMS_UNAVAILABLE_PATTERN = /No messaging application available|Failed to attach file/;

async function composeEmail({ subject, body, attachments }: Email): Promise<ShareOutcome> {
  if (!(await MailComposer.isAvailableAsync())) return 'unavailable';
  const { status } = await MailComposer.composeAsync({
    subject,
    body,
    attachments: attachments.map(({ path }) => getDocumentFile(path).uri),
  });
  // Android reports `sent` even when the user cancels.
  return Platform.OS === 'android' ? 'handedOff' : MAIL_OUTCOMES[status];
}

async function composeTextMessage({ body, attachment }: TextMessage): Promise<ShareOutcome> {
  if (!(await Sms.isAvailableAsync())) return 'unavailable';
  const file = getDocumentFile(attachment.path);
  // Android passes the URI to the messaging app unchanged, which cannot read a file URI.
  const uri = Platform.OS === 'android' ? file.contentUri : file.uri;
  try {
    const { result } = await Sms.sendSMSAsync([], body, {
      attachments: { uri, mimeType: attachment.mimeType, filename: file.name },
    });
    return result === 'unknown' ? 'handedOff' : result;
  } catch (error) {
    if (SMS_UNAVAILABLE_PATTERN.test(String(error))) return 'unavailable';
    throw error;
  }
}

/** expo-sharing reports no result on either platform. */
export async function shareFile({ path, mimeType }: Attachment): Promise<ShareOutcome> {
  await shareAsync(getDocumentFile(path).uri, { mimeType });
  return 'handedOff';
}

export function createNativeSharing(): Sharing {
  return { composeEmail, composeTextMessage, shareFile };
}
