import { create } from 'zustand';
import { showProblem } from '@/ui/toast';

// Shared by every screen: two prints at once can hang on Android, and a second share throws.
export const useIsSharing = create(() => false);

type HandOver = () => Promise<void>;

/** Makes a file and hands it over, one at a time. `prepare` gives null after saying why not. */
export async function share(
  prepare: () => Promise<HandOver | null>,
  failure: string,
): Promise<void> {
  if (useIsSharing.getState()) return;
  useIsSharing.setState(true, true);
  const handOver = await prepare().catch(() => showProblem(failure));
  if (handOver) await handOver().catch(() => showProblem('Could not share the file'));
  useIsSharing.setState(false, true);
}
