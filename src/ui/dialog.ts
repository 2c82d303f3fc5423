import { createStore } from 'zustand/vanilla';
import type { ButtonVariant } from './Button';

interface DialogChoice<T> {
  label: string;
  value: T;
  variant?: ButtonVariant;
}

interface DialogContent<T> {
  title: string;
  message: string;
  choices: DialogChoice<T>[];
}

interface PendingDialog extends DialogContent<unknown> {
  /** `choiceIndex` is null when the dialog is dismissed without a choice. */
  close: (choiceIndex: number | null) => void;
}

/** DialogHost shows the first dialog in this queue. */
export const dialogQueue = createStore<PendingDialog[]>(() => []);

/** Resolves with the chosen value, or with null after the system back action or Escape. */
export function showDialog<T>(content: DialogContent<T>): Promise<T | null> {
  return new Promise((resolve) => {
    const dialog: PendingDialog = {
      ...content,
      close(choiceIndex) {
        dialogQueue.setState((queue) => queue.filter((other) => other !== dialog), true);
        resolve(choiceIndex === null ? null : (content.choices[choiceIndex]?.value ?? null));
      },
    };
    dialogQueue.setState((queue) => [...queue, dialog], true);
  });
}

export function dismissDialogs(): void {
  for (const dialog of dialogQueue.getState()) dialog.close(null);
}

export async function askConfirmation(options: {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = options;
  const isConfirmed = await showDialog({
    title,
    message,
    choices: [
      { label: cancelLabel, value: false },
      { label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' },
    ],
  });
  return isConfirmed === true;
}

export function showNotice(title: string, message: string): void {
  void showDialog({ title, message, choices: [{ label: 'OK', value: null, variant: 'primary' }] });
}
