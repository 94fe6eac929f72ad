import type { Undo } from '@/storage/library-types';
import { showUndo } from '@/ui/undo';
import { quoted } from '@/wording/names';
import { dropDraftsOf } from '@/parts/drafts/drafts';

const DELETES = {};

/** Follows the deleting of a layout or a plan. Its drafts go with it, and come back with it. */
export function offerUndelete({ id, name }: { id: string; name: string }, undelete: Undo): void {
  const restoreDrafts = dropDraftsOf(id);
  showUndo(`Deleted ${quoted(name)}`, () => undelete().then(restoreDrafts), DELETES);
}
