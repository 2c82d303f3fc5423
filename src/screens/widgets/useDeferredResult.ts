import { useEffect, useMemo, useState } from 'react';

/** Without a JIT, measuring this many vertices takes about one frame. */
const MAX_IMMEDIATE_VERTEX_COUNT = 1000;
/** Lets a busy indicator appear first, and lets a burst of changes share one computation. */
const DEBOUNCE_MS = 300;

/**
 * The result of the memoized `measure`: during render for a small shape, and after a delay for a
 * large one. While `isPending`, `result` is the previous result, or null if there is none.
 */
export function useDeferredResult<T>(measure: (() => T) | null, vertexCount: number) {
  const isDeferred = measure !== null && vertexCount > MAX_IMMEDIATE_VERTEX_COUNT;
  const [deferred, setDeferred] = useState<{ measure: () => T; result: T }>();
  const immediateResult = useMemo(() => (isDeferred ? null : measure?.()), [measure, isDeferred]);

  useEffect(() => {
    if (!isDeferred) return;
    const timer = setTimeout(() => setDeferred({ measure, result: measure() }), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [measure, isDeferred]);

  return {
    result: (isDeferred ? deferred?.result : immediateResult) ?? null,
    isPending: isDeferred && deferred?.measure !== measure,
  };
}
