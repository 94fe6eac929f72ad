import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes, and does what the last render's `action` does. */
export function useLatest<Given extends unknown[]>(
  action: (...given: Given) => void,
): (...given: Given) => void {
  const latest = useRef(action);
  useLayoutEffect(() => void (latest.current = action));
  return useCallback((...given) => latest.current(...given), []);
}
