import { useEffect, useRef, useState } from 'react';
import type { TaskOptions } from '../../core/longTask';
import { useAction } from './useAction';

/** A `useAction` with progress. `cancel` and unmounting abort the task without showing an error. */
export function useLongAction(task: (options: TaskOptions) => Promise<unknown>) {
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAction(async () => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFraction(0);
    try {
      await task({ signal, onProgress: setFraction });
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });

  return { ...action, fraction, cancel: () => controllerRef.current?.abort() };
}
