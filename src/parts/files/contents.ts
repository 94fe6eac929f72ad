import type { Library } from '@/storage/library-types';
import type { Layout } from '@/yard/layout';
import type { LayoutWithPlans } from '@/yard/plan';

/** Layouts with all their plans, loaded. */
export async function loadContents(
  library: Library,
  layouts: readonly Layout[] = [...library.store.getState().layouts.values()],
): Promise<LayoutWithPlans[]> {
  const entries = [...library.store.getState().planEntries.values()];
  const items = [];
  for (const layout of layouts) {
    const ids = entries.filter(({ layoutId }) => layoutId === layout.id).map(({ id }) => id);
    items.push({ layout, plans: await library.loadPlans(ids) });
  }
  return items;
}
