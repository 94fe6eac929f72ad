import { useDeferredValue } from 'react';

/** True for a component's first drawing, which may then leave out what can wait a frame. */
export const useIsFirstFrame = (): boolean => useDeferredValue(false, true);
