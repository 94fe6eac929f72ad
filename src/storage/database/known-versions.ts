import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { isOld } from '../documents/checksum';
import { childrenKey } from '../documents/generation';
import { parseLayout } from '../documents/layout-documents';
import { parsePlan, type PlanDocument } from '../documents/plan-documents';
import { versionOf, type Stored } from './collection';
import type { Database } from './database';

/** `value` is null when the documents are damaged, or are a plan's that has not been loaded. */
export interface Version<Value> {
  version: string;
  value: Value | null;
  /** An older format wrote it. */
  isOld?: boolean;
}

/** What this tab last read or wrote, which is what its next write must find still stored. */
export interface KnownVersions {
  layouts: Map<string, Version<Layout>>;
  plans: Map<string, Version<Plan>>;
}

export const isSameVersion = (document?: Stored<unknown>, seen?: Version<unknown>): boolean =>
  (document && versionOf(document)) === seen?.version;

/** The stored layout: the very object in `known` when nobody has changed it. */
export async function readLayout(
  database: Database,
  known: KnownVersions,
  id: string,
): Promise<Version<Layout> | undefined> {
  const layout = await database.layouts.one(id);
  if (!layout) return undefined;
  const seen = known.layouts.get(id);
  if (isSameVersion(layout, seen)) return seen;
  const key = childrenKey(layout);
  const [tracks, cars] = await Promise.all([database.tracks.one(key), database.cars.one(key)]);
  const value = parseLayout(layout, tracks, cars);
  return { version: versionOf(layout), value, isOld: isOld(layout) };
}

/** The plans that these documents hold, by id, reusing those that are loaded and unchanged. */
export async function readPlans(
  database: Database,
  known: KnownVersions,
  documents: readonly Stored<PlanDocument>[],
): Promise<Map<string, Plan | null>> {
  const plans = new Map<string, Plan | null>();
  for (const document of documents) {
    const seen = known.plans.get(document.id);
    if (seen?.value && isSameVersion(document, seen)) plans.set(document.id, seen.value);
  }
  const unread = documents.filter(({ id }) => !plans.has(id));
  if (unread.length === 0) return plans;
  const found = await database.targets.get(unread.map(childrenKey));
  const targets = new Map(found.map((document) => [document.id, document]));
  for (const plan of unread) {
    plans.set(plan.id, parsePlan(plan, targets.get(childrenKey(plan))));
  }
  return plans;
}
