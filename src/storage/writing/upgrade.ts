import type { Database } from '../database/database';
import { readLayout, readPlans, type KnownVersions } from '../database/known-versions';
import { isOld } from '../documents/checksum';
import { writeLayout, writePlan } from './by-generation';

/**
 * Saves again whatever an older format wrote, which gives it checksums. Each is an ordinary save,
 * and a layout goes after its plans, so the next launch takes up what a kill left undone.
 */
export async function rewriteOldFormats(db: Database, known: KnownVersions): Promise<void> {
  for (const previous of (await db.layouts.find()).filter(isOld)) {
    const layout = (await readLayout(db, known, previous.id))?.value;
    if (!layout) continue;
    const documents = (await db.plans.find({ layoutId: layout.id })).filter(isOld);
    for (const document of documents) {
      const plan = (await readPlans(db, known, [document])).get(document.id);
      if (plan) await writePlan(db, plan, document);
    }
    await writeLayout(db, layout, previous);
  }
}
