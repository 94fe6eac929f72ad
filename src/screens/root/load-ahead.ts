import type { Library } from '@/storage/library-types';
import { byCreation, byLastChange } from '@/storage/order';

/** About a screenful of the Plans list. */
const PLANS_AHEAD = 10;

/**
 * Loads the plans that the user is likeliest to list next, so that the list opens complete. They go
 * one by one, and whatever a screen asks for meanwhile waits for one at most.
 */
export async function loadAhead(library: Library): Promise<void> {
  const { layouts, planEntries } = library.store.getState();
  const [latest] = [...layouts.values()].sort(byLastChange);
  const entries = [...planEntries.values()].filter(({ layoutId }) => layoutId === latest?.id);
  for (const { id } of entries.sort(byCreation).slice(0, PLANS_AHEAD)) {
    // A screen that needs the plan loads it again, and reports the failure.
    await library.loadPlans([id]).catch(() => undefined);
  }
}
