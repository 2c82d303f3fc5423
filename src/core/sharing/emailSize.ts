import { UserError } from '../userError';

/** Many mail servers refuse messages over 20 MB, and base64 adds a third to each attachment. */
export const MAX_EMAIL_BYTES = 14_000_000;

/** `original` refuses attachments over MAX_EMAIL_BYTES; the other modes are the ways round that. */
export type EmailMode = 'original' | 'smaller' | 'link' | 'unlimited';

export class EmailTooLargeError extends UserError {
  /** Whether smaller copies of the photos could fit. */
  readonly canShrink: boolean;

  constructor(sizeBytes: number, canShrink: boolean) {
    const sizeMb = Math.ceil(sizeBytes / 1e6);
    super(
      `The files total ${sizeMb} MB, and many mail services refuse more than ${MAX_EMAIL_BYTES / 1e6} MB.`,
    );
    this.canShrink = canShrink;
  }
}
