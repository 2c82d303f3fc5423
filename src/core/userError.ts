/** An expected failure whose message is written for the app's users and is shown unchanged. */
export class UserError extends Error {
  override name = 'UserError';
}
