/** A file in the documents directory. Recipients see the last segment of `path` as its name. */
export interface Attachment {
  path: string;
  mimeType: string;
}

/**
 * Only what the platform reports. `handedOff`: another app took over and its result is unknown.
 * `unavailable`: the channel does not exist on this device, and nothing was opened.
 */
export type ShareOutcome =
  'sent' | 'savedAsDraft' | 'cancelled' | 'handedOff' | 'downloaded' | 'unavailable';

export interface Email {
  subject: string;
  body: string;
  attachments: Attachment[];
}

export interface TextMessage {
  body: string;
  attachment: Attachment;
}

export interface Sharing {
  composeEmail(email: Email): Promise<ShareOutcome>;
  composeTextMessage(message: TextMessage): Promise<ShareOutcome>;
  /** The system share sheet; in a browser that cannot share the file, a download. */
  shareFile(attachment: Attachment): Promise<ShareOutcome>;
}
