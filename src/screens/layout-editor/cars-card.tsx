import { useState, type ReactElement } from 'react';
import { newId } from '@/device/stamp';
import { changed, fieldKey, type CarDraft } from '@/parts/layout-form/draft';
import { Section } from '@/parts/layout-form/form-scroll';
import { Pages } from '@/parts/layout-form/pages';
import { Button, ButtonRow } from '@/ui/button';
import { Card } from '@/ui/card';
import { dismissToast, showProblem } from '@/ui/toast';
import { showUndo } from '@/ui/undo';
import { countOf } from '@/wording/numbers';
import type { CarLooks } from '@/yard/car-looks';
import { LIMITS } from '@/yard/limits';
import { AddSeveral } from './add-several';
import { CarDialog } from './car-dialog';
import { CarRow } from './car-row';
import { ChooseCars } from './choose-cars';
import { FromSpreadsheet } from './from-spreadsheet';
import { labelsAfter, suggestCarLabel } from './labels-after';
import { useRowIds, type ListCardProps } from './use-rows';

const likeCar = (car: CarDraft | undefined, label: string): CarDraft => ({
  id: newId(),
  label,
  length: car?.length ?? '',
  clearance: car?.clearance ?? '0',
});

export function CarsCard(props: ListCardProps & { onExport(): void }): ReactElement {
  const { layoutId, store, wanted, goTo, onExport } = props;
  const rows = useRowIds(store, 'cars');
  const room = LIMITS.cars - rows.length;
  const [dialog, setDialog] = useState<'several' | 'spreadsheet' | 'looks'>();
  const close = (): void => setDialog(undefined);
  const [openId, setOpenId] = useState<string>();
  const [followed, setFollowed] = useState(wanted);
  // A note's field is in its car's dialog, so that is where Save shows a mistake in it.
  if (wanted !== followed) {
    setFollowed(wanted);
    setOpenId(rows.find(({ id }) => wanted?.key === fieldKey(id, 'note'))?.id);
  }
  const openIndex = rows.findIndex(({ id }) => id === openId);

  function add(cars: readonly CarDraft[], field: 'label' | ''): void {
    if (cars.length > room) return showProblem(`A layout holds ${LIMITS.cars} cars at most`);
    const { edit } = store.getState();
    edit((draft) => ({ ...draft, cars: [...draft.cars, ...cars] }));
    const ids = new Set(cars.map(({ id }) => id));
    const remove = (): void =>
      edit((draft) => ({ ...draft, cars: draft.cars.filter(({ id }) => !ids.has(id)) }));
    if (cars.length > 1) showUndo(`Added ${countOf(cars.length, 'car')}`, remove);
    else dismissToast();
    // With no field to type in, the page only turns to the row.
    goTo(fieldKey(cars[cars.length - 1]!.id, field));
  }
  const labels = (): string[] => store.getState().draft.cars.map(({ label }) => label);
  const addOne = (label: string): void =>
    add([likeCar(store.getState().draft.cars[rows.length - 1], label)], 'label');
  // Next may only have meant "finished", so its row has no label, and Save leaves it out.
  const addSpare = (): void => addOne('');
  function addSeveral(count: number, last: CarDraft, looks: CarLooks): void {
    add(
      labelsAfter(last.label, count, labels()).map((label) => changed(likeCar(last, label), looks)),
      '',
    );
  }

  return (
    <Card>
      <Section
        title="Cars"
        advice="Measure each over its couplers, in cm. Clearance is the slack to allow for it. Tap its picture for its kind, colour and note."
      />
      <Pages
        noun="Cars"
        items={rows}
        wanted={wanted}
        renderRow={({ id }, index, isFirst) => (
          <CarRow
            key={id}
            {...{ layoutId, store, id, index, isFirst }}
            onOpen={setOpenId}
            onNext={index === rows.length - 1 && room > 0 ? addSpare : undefined}
          />
        )}
      />
      <ButtonRow>
        <Button
          label="Add car"
          icon="add"
          grow={1}
          onPress={() => addOne(suggestCarLabel(labels()))}
        />
        {rows.length > 0 && room > 0 && (
          <Button label="Add several like this" grow={1} onPress={() => setDialog('several')} />
        )}
      </ButtonRow>
      <ButtonRow>
        <Button
          label="Cars from a spreadsheet"
          icon="table"
          kind="quiet"
          grow={1}
          onPress={() => setDialog('spreadsheet')}
        />
        {rows.length > 1 && (
          <Button
            label="Kinds and colours"
            icon="paint"
            kind="quiet"
            grow={1}
            onPress={() => setDialog('looks')}
          />
        )}
        {rows.length > 0 && (
          <Button label="Export CSV" icon="share" kind="quiet" grow={1} onPress={onExport} />
        )}
      </ButtonRow>
      {dialog === 'several' && <AddSeveral store={store} onAdd={addSeveral} onClose={close} />}
      {dialog === 'spreadsheet' && <FromSpreadsheet store={store} goTo={goTo} onClose={close} />}
      {dialog === 'looks' && <ChooseCars store={store} onClose={close} />}
      {openId && openIndex >= 0 && (
        <CarDialog
          {...{ layoutId, store }}
          id={openId}
          index={openIndex}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Card>
  );
}
