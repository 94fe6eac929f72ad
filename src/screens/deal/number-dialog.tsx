import { useState, type ReactElement } from 'react';
import { nameOfDeal, notesOnDeal } from '@/parts/deal/words';
import { beginsFrom, parseDealNumber, requestOf, type NumberFault } from '@/puzzles/deal/request';
import { spreadCars } from '@/puzzles/deal/spread';
import { usePlanEntries, usePlans } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { quoted } from '@/wording/names';
import type { Layout } from '@/yard/layout';
import { replayPlan } from '@/yard/replay';
import type { YardState } from '@/yard/state';

/** A deal's start is looked for in the layout's first plan, and in so many of its newest. */
const NEWEST_PLANS = 20;
const FAULTS: Record<NumberFault, string> = {
  'not-a-number': 'A deal’s number has six digits, or nine',
  mistyped: 'No deal has that number. Check each digit.',
};
const OTHER_START =
  'That deal begins on another layout, or with the cars standing as no plan here has them. Check the number, or ask for a deal with the cars shuffled.';

interface NumberDialogProps {
  layout: Layout;
  /** Where the cars stand now. */
  state: YardState;
  onDeal: (state: YardState, number: number) => void;
  onClose: () => void;
}

export function NumberDialog({ layout, state, onDeal, onClose }: NumberDialogProps): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const ids = usePlanEntries(layout.id).map(({ id }) => id);
  const plans = usePlans(ids.filter((_, at) => at === 0 || at >= ids.length - NEWEST_PLANS));
  const number = parseDealNumber(text);

  /** Where the deal begins, with a word on that if it is not what the screen shows. */
  function findStart(dealt: number): [YardState, ...string[]] | undefined {
    const starts: [YardState, ...string[]][] = [
      [state],
      ...(plans ?? []).flatMap((plan): [YardState, string][] => [
        [plan.start, `from the start of ${quoted(plan.name)}`],
        [replayPlan(layout, plan).end, `from the end of ${quoted(plan.name)}`],
      ]),
      [spreadCars(layout), 'with the cars spread over the tracks'],
    ];
    return starts.find(([each]) => beginsFrom(layout, each, dealt));
  }
  const [start, ...origin] = (number.ok && findStart(number.value)) || [];
  const request = number.ok && start ? requestOf(number.value) : null;

  function describeNumber(): string {
    if (!request)
      return 'On this layout, from the same start, a number gives everyone the same job.';
    const deal = [nameOfDeal(request), ...notesOnDeal(layout, request), ...origin].join(', ');
    const isRestaged = request.isShuffled || origin.length > 0;
    return isRestaged ? `${deal}. You will have to stand the cars afresh.` : deal;
  }

  function deal(): void {
    if (!number.ok) return setError(FAULTS[number.fault]);
    if (!start) return setError(OTHER_START);
    onClose();
    onDeal(start, number.value);
  }

  return (
    <Dialog
      title="Deal by number"
      onClose={onClose}
      actions={
        <Button label="Deal this job" kind="signal" grow={1} disabled={!plans} onPress={deal} />
      }
    >
      <Field
        label="Deal number"
        value={text}
        hint={describeNumber()}
        error={error}
        inputMode="numeric"
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
        onSubmitEditing={deal}
        autoFocus
      />
    </Dialog>
  );
}
