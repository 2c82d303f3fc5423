import { useRef, useState } from 'react';
import { showError } from './showError';

/** Adapts an async task to a press handler that shows failures and ignores repeated presses. */
export function useAction<Args extends unknown[]>(task: (...args: Args) => Promise<unknown>) {
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let two presses within one frame both start the task.
  const isRunningRef = useRef(false);

  function run(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    task(...args)
      .catch(showError)
      .finally(() => {
        isRunningRef.current = false;
        setIsBusy(false);
      });
  }

  return { run, isBusy };
}
