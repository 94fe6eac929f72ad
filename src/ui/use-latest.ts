import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes, and does what the last render's `action` does. */
export function useLatest(action: () => void): () => void {
  const latest = useRef(action);
  useLayoutEffect(() => void (latest.current = action));
  return useCallback(() => latest.current(), []);
}
