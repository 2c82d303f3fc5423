import { useEffect, useMemo, useState } from 'react';
import { createCheckpoint } from '../../core/longTask';
import { runSteps, runStepsAsync, type Steps } from '../../core/steps';
import { showError } from './showError';

/** Without a JIT, measuring this many vertices takes about one frame. */
const MAX_IMMEDIATE_VERTEX_COUNT = 1000;

/**
 * The result of the memoized `measure`: during render for a small shape, and in time slices for a
 * large one. While `isPending`, `result` is the previous result, or null if there is none.
 */
export function useDeferredResult<T>(measure: (() => Steps<T>) | null, vertexCount: number) {
  const isDeferred = measure !== null && vertexCount > MAX_IMMEDIATE_VERTEX_COUNT;
  const [deferred, setDeferred] = useState<{ measure: () => Steps<T>; result: T }>();
  const immediateResult = useMemo(
    () => (measure && !isDeferred ? runSteps(measure()) : null),
    [measure, isDeferred],
  );

  useEffect(() => {
    if (!isDeferred) return;
    const controller = new AbortController();
    const { signal } = controller;
    const checkpoint = createCheckpoint({ signal });
    // The timeout lets the change that prompted the measurement appear first.
    const timer = setTimeout(() => {
      runStepsAsync(measure(), () => checkpoint(0)).then(
        (result) => setDeferred({ measure, result }),
        (error) => signal.aborted || showError(error),
      );
    });
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [measure, isDeferred]);

  return {
    result: isDeferred ? (deferred?.result ?? null) : immediateResult,
    isPending: isDeferred && deferred?.measure !== measure,
  };
}
