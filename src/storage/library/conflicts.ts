import { findInconsistency } from '@/yard/consistency';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { usesRemovedParts } from '../writing/removed-parts';

const FORMER_LAYOUTS_KEPT = 20;

/** What has been deleted, replaced or copied, by which a save that comes late is recognised. */
export class Conflicts {
  readonly deleted = new Map<string, 'here' | 'elsewhere'>();
  /** Values that another tab's change has replaced. */
  readonly outdated = new WeakSet<Layout | Plan>();
  /** The copies that take this tab's edits of an id, until it shows the other tab's version. */
  readonly layoutCopies = new Map<string, Layout>();
  readonly planCopies = new Map<string, Plan>();
  private formerLayouts: Layout[] = [];

  /** The id once more names just what is stored. */
  forget(id: string): void {
    this.deleted.delete(id);
    this.layoutCopies.delete(id);
    this.planCopies.delete(id);
  }

  /** Keeps a layout that is losing parts, since an open draft of a plan may still use them. */
  retire(layout: Layout, successor?: Layout | null): void {
    if (successor && !usesRemovedParts(layout, successor)) return;
    this.formerLayouts = [layout, ...this.formerLayouts].slice(0, FORMER_LAYOUTS_KEPT);
  }

  formerLayoutFor(plan: Plan): Layout | undefined {
    return this.formerLayouts.find(
      (layout) => layout.id === plan.layoutId && !findInconsistency(layout, plan),
    );
  }
}
