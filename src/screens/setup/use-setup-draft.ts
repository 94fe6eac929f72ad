import { useMemo, useState } from 'react';
import { SetupChangesRecord, type SetupChanges } from '@/records/plan';
import { keepDraft } from '@/parts/drafts/drafts';
import { useDraft } from '@/parts/drafts/use-draft';
import { announce } from '@/ui/announce';
import { dismissToast } from '@/ui/toast';
import type { Layout } from '@/yard/layout';
import { withinLayout, type Plan } from '@/yard/plan';
import { rulesNeededFor, sameRules } from '@/yard/rules';
import { sameState } from '@/yard/state';
import { sameTargets } from '@/yard/target';

const sameSetup = (a: Plan, b: Plan): boolean =>
  a.name === b.name &&
  sameRules(a, b) &&
  sameState(a.start, b.start) &&
  sameTargets(a.targets, b.targets);

export interface SetupDraft {
  draft: Plan;
  hasChanges: boolean;
  /** It holds changes from before this visit. */
  isRestored: boolean;
  /** A change that is given in `words` can be undone, and this returns what undoes it. */
  change(fields: SetupChanges, words?: string): () => void;
  undo: (() => void) | undefined;
  discard(): void;
  /** Stops keeping the draft, once it is saved or discarded. */
  forget(): void;
}

interface UndoStep {
  words: string;
  before: SetupChanges;
}

export function useSetupDraft(key: string, layout: Layout, initial: Plan): SetupDraft {
  const [written, setWritten] = useDraft(key, SetupChangesRecord.schema);
  const changes = useMemo(() => written && SetupChangesRecord.read(written), [written]);
  const setChanges = (next: SetupChanges | undefined): void =>
    setWritten(next && SetupChangesRecord.write(next));
  const [isRestored, setRestored] = useState(changes !== undefined);
  const [steps, setSteps] = useState<readonly UndoStep[]>([]);
  const draft = useMemo(
    () => withinLayout(layout, { ...initial, ...changes }),
    [layout, initial, changes],
  );

  function apply(fields: SetupChanges): void {
    // An Undo still on offer would take back more than it says.
    dismissToast();
    const next = { ...changes, ...fields, ...(fields.start && rulesNeededFor(fields.start)) };
    setChanges(sameSetup({ ...initial, ...next }, initial) ? undefined : next);
  }

  function change(fields: SetupChanges, words?: string): () => void {
    const { start, targets } = { ...initial, ...changes };
    apply(fields);
    if (words) {
      setSteps([...steps, { words, before: { start, targets } }]);
      announce(words);
    }
    return () => {
      setChanges(changes);
      setSteps(steps);
    };
  }

  const last = steps[steps.length - 1];
  return {
    draft,
    hasChanges: changes !== undefined,
    isRestored: isRestored && changes !== undefined,
    change,
    undo:
      last &&
      (() => {
        apply(last.before);
        setSteps(steps.slice(0, -1));
        announce(`Undone: ${last.words}`);
      }),
    discard() {
      dismissToast();
      setChanges(undefined);
      setRestored(false);
      setSteps([]);
    },
    forget() {
      dismissToast();
      keepDraft(key, undefined);
    },
  };
}
