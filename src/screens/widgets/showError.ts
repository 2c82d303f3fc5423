import { UserError } from '../../core/userError';
import { showToast } from '../../ui/toast';

/** An unexpected error keeps its technical message, so that users can report it. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) return error.message;
  const detail = error instanceof Error ? error.message : String(error);
  return `Something went wrong. Please try again. (${detail.trim().slice(0, 120)})`;
}

export function showError(error: unknown): void {
  showToast(describeError(error), 'error');
}
