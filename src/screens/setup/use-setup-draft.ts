import { useMemo, useState } from 'react';
import { list, optional, recordOf } from '@/records/field';
import { State, TargetRecord } from '@/records/plan';
import { Flag, Text } from '@/records/values';
import { keepDraft } from '@/parts/drafts/drafts';
import { useDraft } from '@/parts/drafts/use-draft';
import { announce } from '@/ui/announce';
import { dismissToast } from '@/ui/toast';
import { LEAD, type Layout } from '@/yard/layout';
import { withinLayout, type Plan } from '@/yard/plan';
import { carsOn, sameState } from '@/yard/state';
import { sameTargets } from '@/yard/target';

/** Only what the user has changed, so that the rest follows the saved plan. */
export type Changes = Partial<
  Pick<Plan, 'name' | 'countLocoOnLead' | 'holdOnLead' | 'start' | 'targets'>
>;

const ChangesRecord = recordOf<Changes>()({
  name: optional(Text),
  countLocoOnLead: optional(Flag),
  holdOnLead: optional(Flag),
  start: optional(State),
  targets: optional(list(TargetRecord)),
});

const sameSetup = (a: Plan, b: Plan): boolean =>
  a.name === b.name &&
  a.countLocoOnLead === b.countLocoOnLead &&
  a.holdOnLead === b.holdOnLead &&
  sameState(a.start, b.start) &&
  sameTargets(a.targets, b.targets);

export interface SetupDraft {
  draft: Plan;
  hasChanges: boolean;
  /** It holds changes from before this visit. */
  isRestored: boolean;
  /** A change that is given in `words` can be undone, and this returns what undoes it. */
  change(fields: Changes, words?: string): () => void;
  undo: (() => void) | undefined;
  discard(): void;
  /** Stops keeping the draft, once it is saved or discarded. */
  forget(): void;
}

interface UndoStep {
  words: string;
  before: Changes;
}

export function useSetupDraft(key: string, layout: Layout, initial: Plan): SetupDraft {
  const [written, setWritten] = useDraft(key, ChangesRecord.schema);
  const changes = useMemo(() => written && ChangesRecord.read(written), [written]);
  const setChanges = (next: Changes | undefined): void =>
    setWritten(next && ChangesRecord.write(next));
  const [isRestored, setRestored] = useState(changes !== undefined);
  const [steps, setSteps] = useState<readonly UndoStep[]>([]);
  const draft = useMemo(
    () => withinLayout(layout, { ...initial, ...changes }),
    [layout, initial, changes],
  );

  function apply(fields: Changes): void {
    // An Undo still on offer would take back more than it says.
    dismissToast();
    const next = { ...changes, ...fields };
    if (fields.start && carsOn(fields.start, LEAD).length > 0) next.holdOnLead = true;
    setChanges(sameSetup({ ...initial, ...next }, initial) ? undefined : next);
  }

  function change(fields: Changes, words?: string): () => void {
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
