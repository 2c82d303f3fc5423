import { createStore } from 'zustand/vanilla';
import type { ButtonVariant } from './Button';

interface DialogChoice {
  label: string;
  confirms: boolean;
  variant?: ButtonVariant;
}

interface DialogContent {
  title: string;
  message: string;
  choices: DialogChoice[];
}

interface PendingDialog extends DialogContent {
  close: (isConfirmed: boolean) => void;
}

/** DialogHost shows the first dialog in this queue. */
export const dialogQueue = createStore<PendingDialog[]>(() => []);

/** Resolves with the choice's `confirms`, or with false after the system back action or Escape. */
function showDialog(content: DialogContent): Promise<boolean> {
  return new Promise((resolve) => {
    const dialog: PendingDialog = {
      ...content,
      close(isConfirmed) {
        dialogQueue.setState((queue) => queue.filter((other) => other !== dialog), true);
        resolve(isConfirmed);
      },
    };
    dialogQueue.setState((queue) => [...queue, dialog], true);
  });
}

export function dismissDialogs(): void {
  for (const dialog of dialogQueue.getState()) dialog.close(false);
}

export function askConfirmation(options: {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = options;
  return showDialog({
    title,
    message,
    choices: [
      { label: cancelLabel, confirms: false },
      { label: confirmLabel, confirms: true, variant: isDestructive ? 'danger' : 'primary' },
    ],
  });
}

export function showNotice(title: string, message: string): void {
  void showDialog({
    title,
    message,
    choices: [{ label: 'OK', confirms: true, variant: 'primary' }],
  });
}
