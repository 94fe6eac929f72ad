import { showToast } from './toast';

/** Says what has just changed, and offers to change it back. */
export const showUndo = (message: string, undo: () => unknown): void =>
  showToast(message, { action: { label: 'Undo', onPress: undo } });
