import type { Layout } from '@/yard/layout';
import type { Database } from '../database/database';
import { readPlans, type KnownVersions } from '../database/known-versions';
import { isOld } from '../documents/checksum';
import { writeLayout, writePlan } from './by-generation';

/**
 * Saves again what an older format wrote, which gives it checksums. Each is an ordinary save, and
 * the layout goes after its plans, so the next launch takes up what a kill left undone.
 */
export async function rewriteOldFormat(
  db: Database,
  known: KnownVersions,
  layout: Layout,
): Promise<void> {
  const previous = await db.layouts.one(layout.id);
  for (const document of (await db.plans.find({ layoutId: layout.id })).filter(isOld)) {
    const plan = (await readPlans(db, known, [document])).get(document.id);
    if (plan) await writePlan(db, plan, document);
  }
  await writeLayout(db, layout, previous);
}
