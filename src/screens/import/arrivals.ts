import { newId } from '@/device/stamp';
import { loadContents } from '@/parts/files/contents';
import type { Library } from '@/storage/library-types';
import { planArrivals, type Arrival } from '@/transfer/arrivals';
import type { LayoutWithPlans } from '@/yard/plan';

/** What would become of these layouts, given what is stored now. */
export async function arrivalsIn(
  library: Library,
  incoming: readonly LayoutWithPlans[],
): Promise<Arrival[]> {
  const items = await loadContents(library);
  const damaged = [...library.store.getState().damaged.values()];
  const damagedIds = damaged.flatMap(({ id, layoutId }) => [id, layoutId ?? id]);
  return planArrivals(incoming, { items, damagedIds }, newId);
}
