import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { CarChoice, carsMatching } from '@/parts/car-looks/car-choice';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { Column } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { carLabel } from '@/wording/names';
import { cm, countOf } from '@/wording/numbers';
import { trackInSentence } from '@/wording/rules';
import {
  carOf,
  LOCO,
  spaceFor,
  withoutLoco,
  turnedAsSeen,
  type CarId,
  type TrackId,
} from '@/yard/layout';
import { freeOn } from '@/yard/rules';
import { whyNotPlaced } from '@/yard/setup/placing';
import { arrive, carsAway, type Departure } from '@/yard/setup/trains';
import { carsOn, positionOf, type Yard, type YardState } from '@/yard/state';
import { ArrivingTrain } from './arriving-train';
import { AwayTrains } from './away-trains';

interface ArriveDialogProps {
  yard: Yard;
  trackId: TrackId;
  trains: readonly Departure[];
  /** From left to right, as they are seen. */
  chosen: readonly CarId[];
  onChoose: (carIds: readonly CarId[]) => void;
  onArrive: (carIds: readonly CarId[], start: YardState) => void;
  onClose: () => void;
}

function whyNoneFound({ layout, state }: Yard, search: string): string {
  if (!search.trim()) return 'Every car is in the yard already.';
  const [car] = carsMatching(layout.cars, search);
  const position = car && positionOf(state, car.id);
  return position
    ? `${carLabel(layout, car.id)} is on ${trackInSentence(layout, position.trackId)} already.`
    : 'No car has those words. Try fewer.';
}

export function ArriveDialog(props: ArriveDialogProps): ReactElement {
  const { yard, trackId, trains, onChoose, onArrive, onClose } = props;
  const { layout, state } = yard;
  const [search, setSearch] = useState('');
  const loco = positionOf(state, LOCO) ? [carOf(layout, LOCO)] : [];
  const offered = [...loco, ...carsAway(layout, state)];
  const offeredIds = new Set(offered.map(({ id }) => id));
  const chosen = props.chosen.filter((id) => offeredIds.has(id));
  const found = carsMatching(offered, search);
  const foundIds = new Set(found.map(({ id }) => id));

  const hasFound = found.length > (search.trim() ? 0 : loco.length);

  const start = arrive(layout, state, trackId, turnedAsSeen(layout, chosen));
  const free = freeOn({ ...yard, state: start }, trackId);
  const refusal = whyNotPlaced(yard, start);
  const count = withoutLoco(chosen).length;
  const standing = carsOn(start, trackId);

  const isChosen = (carIds: readonly CarId[]): boolean => carIds.every((id) => chosen.includes(id));
  function toggle(carIds: readonly CarId[]): void {
    const others = chosen.filter((id) => !carIds.includes(id));
    onChoose(isChosen(carIds) ? others : [...others, ...carIds]);
    // The search has done its work, and the next car needs another.
    if (found.length === 1) setSearch('');
  }

  const header = (
    <>
      <Column style={{ paddingVertical: SPACE.xs }}>
        <Field
          label="Find cars"
          caption={null}
          placeholder="Find by part of a label"
          autoCapitalize="none"
          enterKeyHint="next"
          submitBehavior="submit"
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => found.length === 1 && toggle([found[0]!.id])}
        />
      </Column>
      <AwayTrains
        layout={layout}
        trains={trains.filter(({ carIds }) => withoutLoco(carIds).some((id) => foundIds.has(id)))}
        isChosen={isChosen}
        onToggle={toggle}
      />
    </>
  );
  const actions = (
    <>
      <ArrivingTrain
        layout={layout}
        trackId={trackId}
        free={free}
        refusal={refusal}
        // The keyboard leaves a small phone no room for both the picture and what is found.
        carIds={search ? [] : turnedAsSeen(layout, standing)}
        chosen={chosen}
      />
      <Button
        label="Turn round"
        disabled={chosen.length < 2}
        onPress={() => onChoose([...chosen].reverse())}
      />
      <Button
        label={count > 0 ? `Place ${countOf(count, 'car')}` : 'Tap the cars'}
        kind="primary"
        grow={1}
        disabled={count === 0 || refusal !== null}
        onPress={() => onArrive(chosen, start)}
      />
    </>
  );
  const title = `Arrive on ${trackInSentence(layout, trackId)}`;
  return (
    <Dialog title={title} holdsList onClose={onClose} actions={actions}>
      <FlatList
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item: car }) => {
          const lacks = standing.includes(car.id) ? 0 : spaceFor(car) - free;
          return (
            <CarChoice
              car={car}
              isChosen={chosen.includes(car.id)}
              place={chosen.indexOf(car.id) + 1}
              warning={lacks > 0 ? `Lacks ${cm(lacks)}` : undefined}
              onToggle={(id) => toggle([id])}
            />
          );
        }}
        ListHeaderComponent={header}
        ListFooterComponent={
          hasFound ? undefined : (
            <Text tone="muted" style={{ padding: SPACE.l, textAlign: 'center' }}>
              {whyNoneFound(yard, search)}
            </Text>
          )
        }
        // Android would take the focus from the field when it scrolls out of sight.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
      />
    </Dialog>
  );
}
