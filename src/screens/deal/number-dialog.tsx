import { useState, type ReactElement } from 'react';
import { nameOfDeal, notesOnDeal } from '@/parts/deal/words';
import { beginsFrom, parseDealNumber, requestOf } from '@/puzzles/deal/request';
import { spreadCars } from '@/puzzles/deal/spread';
import { usePlanEntries, usePlans } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import type { Layout } from '@/yard/layout';
import { replayPlan } from '@/yard/replay';
import type { YardState } from '@/yard/state';

/** A deal's start is looked for in the layout's first plan, and in so many of its newest. */
const NEWEST_PLANS = 20;
const NOT_A_NUMBER = 'A deal’s number has up to five digits, or eight';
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
  const request = number === null ? null : requestOf(number);

  function deal(): void {
    if (number === null) return setError(NOT_A_NUMBER);
    const known = (plans ?? []).flatMap((plan) => [plan.start, replayPlan(layout, plan).end]);
    const start = [state, ...known, spreadCars(layout)].find((each) =>
      beginsFrom(layout, each, number),
    );
    if (!start) return setError(OTHER_START);
    onClose();
    onDeal(start, number);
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
        hint={
          request
            ? [nameOfDeal(request), ...notesOnDeal(layout, request)].join(', ')
            : 'The same number gives the same job to everyone who has this layout.'
        }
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
