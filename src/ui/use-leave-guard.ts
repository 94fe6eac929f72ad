import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { confirmDiscard } from './confirm';

/**
 * Asks before the screen is left, by any route, while it has unsaved changes.
 * Returns a function to call after saving and before navigating away.
 */
export function useLeaveGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const [isReleased, setReleased] = useState(false);
  if (isReleased && !hasChanges) setReleased(false);
  const disable = usePreventRemove(hasChanges && !isReleased, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    onDiscard?.();
    setReleased(true);
    repeat();
  });
  return () => {
    setReleased(true);
    disable();
  };
}
