import { randomToken } from 'rxdb/plugins/core';
import { findInconsistency } from '@/yard/consistency';
import type { Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { withSuffix } from '@/yard/names';
import type { Plan } from '@/yard/plan';
import type { StorageNotice } from '../library-types';
import { usesRemovedParts } from '../writing/removed-parts';
import type { WriteQueue } from '../writing/write-queue';
import type { Conflicts } from './conflicts';
import { isStillConsistent } from './recheck';
import type { LibraryView } from './view';

interface Parts {
  view: LibraryView;
  conflicts: Conflicts;
  queue: WriteQueue;
  notify(notice: StorageNotice): void;
}

const newId = (): string => randomToken(20);

const asLayoutCopy = (layout: Layout, id: string): Layout => ({
  ...layout,
  id,
  name: withSuffix(layout.name, ' (copy)', LIMITS.layoutName),
});

const asPlanCopy = (plan: Plan, id: string, layoutId: string): Plan => ({
  ...plan,
  id,
  layoutId,
  name: withSuffix(plan.name, ' (copy)', LIMITS.planName),
});

/** A copy that has since been edited in its own right must not be written over. */
const ifUntouched = <Item extends { id: string }>(
  copy: Item | undefined,
  shown: ReadonlyMap<string, Item>,
): Item | undefined => (copy && shown.get(copy.id) === copy ? copy : undefined);

/** Shows the user's edits at once and queues them, as copies where another tab got there first. */
export function createEdits({ view, conflicts, queue, notify }: Parts) {
  const isStale = (id: string, basedOn?: Layout | Plan): boolean =>
    conflicts.deleted.get(id) === 'elsewhere' ||
    (basedOn !== undefined && conflicts.outdated.has(basedOn));

  function layoutFor(plan: Plan): Layout | undefined {
    const layout = view.state.layouts.get(plan.layoutId);
    return layout && isStillConsistent(layout, plan, view.state.plans.get(plan.id))
      ? layout
      : undefined;
  }

  function breaksLoadedPlan(layout: Layout): boolean {
    const shown = view.state.layouts.get(layout.id);
    const isBroken = shown && usesRemovedParts(shown, layout);
    return !!isBroken && view.loadedPlans(view.planIdsOf(layout.id)).some(isBroken);
  }

  /** `redirects` sends later edits of the original to the copy too. */
  function copyLayout(layout: Layout, redirects: boolean): string {
    const copy = asLayoutCopy(layout, newId());
    if (redirects) conflicts.layoutCopies.set(layout.id, copy);
    saveLayout(copy);
    const { id: copyId, name } = copy;
    notify({ kind: 'kept-as-copy', what: 'layout', id: layout.id, copyId, name });
    return copyId;
  }

  function copyPlan(plan: Plan, layoutId: string, redirects: boolean): void {
    const copy = asPlanCopy(plan, newId(), layoutId);
    if (redirects) conflicts.planCopies.set(plan.id, copy);
    savePlan(copy);
    notify({ kind: 'kept-as-copy', what: 'plan', id: plan.id, copyId: copy.id, name: copy.name });
  }

  /** A copy of the layout on which these plans make sense: the one already made, if it will do. */
  function layoutCopyFor(layout: Layout, plans: readonly Plan[], redirects: boolean): string {
    const copy = ifUntouched(conflicts.layoutCopies.get(layout.id), view.state.layouts);
    const suits = copy && plans.every((plan) => !findInconsistency(copy, plan));
    return suits ? copy.id : copyLayout(layout, redirects);
  }

  function saveLayout(layout: Layout, basedOn?: Layout): void {
    const { id } = layout;
    if (conflicts.deleted.get(id) === 'here') return;
    const shown = view.state.layouts.get(id);
    const copy = ifUntouched(conflicts.layoutCopies.get(id), view.state.layouts);
    if (copy) {
      if (shown && !breaksLoadedPlan(layout)) view.show({ layouts: [layout] });
      const next = asLayoutCopy(layout, copy.id);
      conflicts.layoutCopies.set(id, next);
      saveLayout(next);
    } else if (isStale(id, basedOn) || breaksLoadedPlan(layout)) {
      copyLayout(layout, !shown);
    } else {
      if (shown) conflicts.retire(shown, layout);
      queue.add({ kind: 'save-layout', id, layoutId: id, layout });
      view.show({ layouts: [layout] });
    }
  }

  function savePlan(plan: Plan, basedOn?: Plan): void {
    const { id, layoutId } = plan;
    if (conflicts.deleted.get(id) === 'here' || conflicts.deleted.get(layoutId) === 'here') return;
    const isShown = view.state.planEntries.has(id);
    const layout = layoutFor(plan);
    const copy = ifUntouched(conflicts.planCopies.get(id), view.state.plans);
    const next = copy && asPlanCopy(plan, copy.id, copy.layoutId);
    if (next && layoutFor(next)) {
      if (isShown && layout) view.show({ plans: [plan] });
      conflicts.planCopies.set(id, next);
      savePlan(next);
    } else if (!layout) {
      const former = conflicts.formerLayoutFor(plan);
      if (!former) throw new Error(`The plan ${plan.name} is not consistent with its layout`);
      copyPlan(plan, layoutCopyFor(former, [plan], !view.state.layouts.has(layoutId)), !isShown);
    } else if (isStale(id, basedOn)) {
      copyPlan(plan, layoutId, !isShown);
    } else {
      queue.add({ kind: 'save-plan', id, layoutId, plan, layout });
      view.show({ plans: [plan] });
    }
  }

  /** Another tab changed the plan first. */
  function keepPlanAsCopy(id: string): void {
    queue.remove((write) => write.id === id && write.kind === 'save-plan');
    for (const plan of view.loadedPlans([id])) copyPlan(plan, plan.layoutId, true);
  }

  /** The stored layout or its plans no longer suit this tab's queued work, which all moves. */
  function keepLayoutAsCopy(id: string): void {
    const saves = queue.remove(
      (write) => write.layoutId === id && !write.kind.startsWith('delete'),
    );
    const layout = view.state.layouts.get(id);
    if (!layout) return;
    const saved = saves.flatMap<{ id: string }>((write) =>
      write.kind === 'restore-layout' ? write.plans : write,
    );
    const plans = view.loadedPlans([...new Set(saved.map((each) => each.id))]);
    const copyId = layoutCopyFor(layout, plans, true);
    for (const plan of plans) copyPlan(plan, copyId, true);
  }

  function copyWithPlans(layout: Layout, plans: readonly Plan[]): void {
    const copyId = copyLayout(layout, false);
    for (const plan of plans) copyPlan(plan, copyId, false);
  }

  return { saveLayout, savePlan, copyWithPlans, keepPlanAsCopy, keepLayoutAsCopy };
}

export type Edits = ReturnType<typeof createEdits>;
