import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { trackTitle } from '@/wording/names';
import { countOf } from '@/wording/numbers';
import { describeEnd } from '@/wording/rules';
import { asSeen, LOCO, withoutLoco, type CarId } from '@/yard/layout';
import { exitsOf } from '@/yard/rules';
import { carsOn, placedCars } from '@/yard/state';
import { ArriveDialog } from './arrive/arrive-dialog';
import { CopyStart } from './copy-start';
import { Prompt, type Note } from './prompt';
import type { Placing } from './use-placing';
import type { SetupDraft } from './use-setup-draft';

interface PlacingPromptProps {
  draft: SetupDraft;
  placing: Placing;
  note: Note | undefined;
  /** The cars stand as an earlier plan left them, so it is trains that come and go. */
  isCarryingOn: boolean;
}

export function PlacingPrompt(props: PlacingPromptProps): ReactElement {
  const { draft, placing, note, isCarryingOn } = props;
  const { layout, state } = draft.job;
  const { chosen, trackId } = placing;
  const [isArriving, setArriving] = useState(false);
  // Kept here, so that a slip which closes the list loses nothing.
  const [arrivals, setArrivals] = useState<readonly CarId[]>([]);

  if (trackId !== null) {
    const title = trackTitle(layout, trackId);
    const count = withoutLoco(carsOn(state, trackId)).length;
    return (
      <Prompt text={`${title}: ${count > 0 ? countOf(count, 'car') : 'no cars'}`}>
        <Button label="Depart" disabled={count === 0} onPress={() => placing.depart(trackId)} />
        <Button label="Arrive" onPress={() => setArriving(true)} />
        {isArriving && (
          <ArriveDialog
            yard={draft.job}
            trackId={trackId}
            trains={draft.setup.departed}
            chosen={arrivals}
            onChoose={setArrivals}
            onArrive={(carIds, start) => {
              setArriving(false);
              setArrivals([]);
              placing.arrive(trackId, carIds, start);
            }}
            onClose={() => setArriving(false)}
          />
        )}
      </Prompt>
    );
  }
  if (chosen.length > 0) {
    const what = chosen.includes(LOCO) ? 'Locomotive' : countOf(chosen.length, 'car');
    const where = exitsOf(layout).length > 1 ? 'to the left of' : 'in front of';
    return (
      <Prompt note={note} text={`${what} chosen. Tap a track, or the car to stand ${where}.`}>
        <Button label="Cancel" kind="quiet" onPress={placing.cancel} />
      </Prompt>
    );
  }
  const firstEnd = describeEnd(layout, asSeen(layout, 'left'));
  const advice = isCarryingOn
    ? 'Tap a track for a train to depart or arrive, or a car to move it.'
    : `Tap cars in order from ${firstEnd}, then their track. Or drag them.`;
  return (
    <Prompt
      note={note}
      text={layout.cars.length ? advice : 'This layout has no cars yet. Add some in its editor.'}
    >
      {placedCars(state).length === 0 && !isCarryingOn && <CopyStart draft={draft} />}
    </Prompt>
  );
}
