import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { runSliced } from '@/device/run-sliced';
import { draftOf, fieldOrder } from '@/parts/layout-form/draft';
import { announce } from '@/ui/announce';
import { Banner } from '@/ui/notice';
import { describePlanFault } from '@/wording/faults';
import { quoted } from '@/wording/names';
import { countOf } from '@/wording/numbers';
import { findInconsistency } from '@/yard/consistency';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { loadPlansOf, type Editing } from './deleting';

/** Long enough to pass over the "1" on the way to "120". */
const PAUSE_MS = 500;

/** Replays a plan at a time. Says which fit the saved layout and would not fit the edited one. */
function* warningFor(
  saved: Layout,
  edited: Layout,
  plans: readonly Plan[],
): Generator<null, string | null, void> {
  const broken: Plan[] = [];
  for (const plan of plans) {
    yield null;
    const isBroken = !findInconsistency(edited, plan) && replayPlan(edited, plan).fault;
    if (isBroken && !replayPlan(saved, plan).fault) broken.push(plan);
  }
  const [first, ...others] = broken;
  if (!first) return null;
  const more = others.length > 0 ? ` and ${countOf(others.length, 'other plan')}` : '';
  const why = describePlanFault(edited, replayPlan(edited, first).fault!);
  return `${quoted(first.name)}${more} will need review. ${why}`;
}

/** Beside Save, says beforehand which plans the changes would break. */
export function ReviewWarning({
  editing,
  saved,
}: {
  editing: Editing;
  saved: Layout;
}): ReactElement | null {
  const { measured, errors, hasChanges } = useStore(editing.store);
  const [warning, setWarning] = useState<string | null>(null);
  useEffect(() => {
    if (!hasChanges) return;
    let isCurrent = true;
    let stop: (() => void) | undefined;
    const timer = setTimeout(async () => {
      const plans = (await loadPlansOf(editing)) ?? [];
      // A field that is half retyped says nothing yet of what will fit.
      if (!isCurrent || fieldOrder(draftOf(saved)).some((key) => errors.has(key))) return;
      const work = warningFor(
        saved,
        { ...measured, id: saved.id, createdAt: '', updatedAt: '' },
        plans,
      );
      stop = runSliced(work, ({ done, value }) => done && setWarning(value));
    }, PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      stop?.();
    };
  }, [editing, saved, measured, errors, hasChanges]);
  if (warning && !hasChanges) setWarning(null);
  useEffect(() => void (warning && announce(warning)), [warning]);
  return warning ? <Banner mood="caution" title={warning} /> : null;
}
