import { UserError } from '../userError';

export const OFFLINE_MESSAGE = 'Offline – try later';

export class OfflineError extends UserError {
  constructor() {
    super(OFFLINE_MESSAGE);
  }
}
