import { useMemo, useState } from 'react';
import { SetupChangesRecord, type SetupChanges } from '@/records/plan';
import { keepDraft } from '@/parts/drafts/drafts';
import { useDraft } from '@/parts/drafts/use-draft';
import { announce } from '@/ui/announce';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { rulesNeededFor, rulesOf } from '@/yard/rules';
import { allTargetsOf } from '@/yard/setup/implied';
import { sameSetup, setupOf, withinLayout, type Setup } from '@/yard/setup/setup';
import type { Job } from '@/yard/target';
import type { Note } from './prompt';

export interface SetupDraft {
  setup: Setup;
  /** What the plan would be asked to do. */
  job: Job;
  hasChanges: boolean;
  /** It holds changes from before this visit. */
  isRestored: boolean;
  /** What has just been done or refused, where the board alone would not tell. */
  note: Note | undefined;
  /** A change that is given in `words` can be undone. With `isNoted`, they are shown too. */
  change(fields: SetupChanges, words?: string, isNoted?: boolean): void;
  refuse(reason: string): void;
  clearNote(): void;
  undo: (() => void) | undefined;
  discard(): void;
  /** Stops keeping the draft, once it is saved or discarded. */
  forget(): void;
}

interface UndoStep {
  words: string;
  before: SetupChanges;
}

export function useSetupDraft(key: string, layout: Layout, plan: Plan): SetupDraft {
  const [written, setWritten] = useDraft(key, SetupChangesRecord.schema);
  const changes = useMemo(() => written && SetupChangesRecord.read(written), [written]);
  const [initial] = useState(() => setupOf(layout, plan));
  const [isRestored, setRestored] = useState(changes !== undefined);
  const [steps, setSteps] = useState<readonly UndoStep[]>([]);
  const [note, setNote] = useState<Note>();
  const { setup, job } = useMemo(() => {
    const setup = withinLayout(layout, { ...initial, ...changes });
    const targets = allTargetsOf(layout, setup);
    return { setup, job: { layout, rules: rulesOf(setup), state: setup.start, targets } };
  }, [layout, initial, changes]);

  function apply(fields: SetupChanges): void {
    const { start, targets } = { ...setup, ...fields };
    const next = { ...changes, ...fields, ...rulesNeededFor(start, targets) };
    const isAsBegun = sameSetup({ ...initial, ...next }, initial);
    setWritten(isAsBegun ? undefined : SetupChangesRecord.write(next));
    setNote(undefined);
  }

  function change(fields: SetupChanges, words?: string, isNoted = false): void {
    apply(fields);
    if (!words) return;
    const { start, targets, othersStay, locoAnywhere, departed } = { ...initial, ...changes };
    setSteps([...steps, { words, before: { start, targets, othersStay, locoAnywhere, departed } }]);
    announce(words);
    if (isNoted) setNote({ text: words });
  }

  const last = steps[steps.length - 1];
  return {
    setup,
    job,
    hasChanges: changes !== undefined,
    isRestored: isRestored && changes !== undefined,
    note,
    change,
    refuse(text) {
      setNote({ text, isProblem: true });
      announce(text);
    },
    clearNote: () => setNote(undefined),
    undo:
      last &&
      (() => {
        apply(last.before);
        setSteps(steps.slice(0, -1));
        announce(`Undone: ${last.words}`);
      }),
    discard() {
      setWritten(undefined);
      setRestored(false);
      setSteps([]);
      setNote(undefined);
    },
    forget: () => keepDraft(key, undefined),
  };
}
