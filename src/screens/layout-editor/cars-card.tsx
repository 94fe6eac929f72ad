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
import { labelsAfter } from './labels-after';
import { useRows, type ListCardProps } from './use-rows';

export function CarsCard(props: ListCardProps & { onExport(): void }): ReactElement {
  const { wanted, goTo, onExport } = props;
  const { items, errors, edit, ...handlers } = useRows(props, 'cars');
  const [dialog, setDialog] = useState<'several' | 'spreadsheet' | 'looks'>();
  const [openId, setOpenId] = useState<string>();
  const [followed, setFollowed] = useState(wanted);
  // A note's field is in its car's dialog, so that is where Save shows a mistake in it.
  if (wanted !== followed) {
    setFollowed(wanted);
    setOpenId(items.find(({ id }) => wanted?.key === fieldKey(id, 'note'))?.id);
  }
  const open = items.find(({ id }) => id === openId);
  const close = (): void => setDialog(undefined);
  const last = items[items.length - 1];
  const room = LIMITS.cars - items.length;

  function add(cars: readonly CarDraft[]): void {
    if (cars.length > room) return showProblem(`A layout holds ${LIMITS.cars} cars at most`);
    edit((draft) => ({ ...draft, cars: [...draft.cars, ...cars] }));
    const ids = new Set(cars.map(({ id }) => id));
    const remove = (): void =>
      edit((draft) => ({ ...draft, cars: draft.cars.filter(({ id }) => !ids.has(id)) }));
    if (cars.length > 1) showUndo(`Added ${countOf(cars.length, 'car')}`, remove);
    else dismissToast();
    // With a label there is nothing to type, and the page only turns to the row.
    const { id, label } = cars[cars.length - 1]!;
    goTo(fieldKey(id, label ? '' : 'label'));
  }
  const likeLast = (label: string): CarDraft => ({
    id: newId(),
    label,
    length: last?.length ?? '',
    clearance: last?.clearance ?? '0',
  });
  const addOne = (): void => add([likeLast('')]);
  function addSeveral(count: number, looks: CarLooks): void {
    const labels = labelsAfter(
      last!.label,
      count,
      items.map(({ label }) => label),
    );
    add(labels.map((label) => changed(likeLast(label), looks)));
  }

  return (
    <Card>
      <Section
        title="Cars"
        advice="Measure each over its couplers, in cm. Clearance is the slack to allow for it. Tap its picture for its kind, colour and note."
      />
      <Pages
        noun="Cars"
        items={items}
        wanted={wanted}
        renderRow={(item, index, isFirst) => (
          <CarRow
            key={item.id}
            item={item}
            index={index}
            isFirst={isFirst}
            nameError={errors.get(fieldKey(item.id, 'label'))}
            lengthError={errors.get(fieldKey(item.id, 'length'))}
            clearanceError={errors.get(fieldKey(item.id, 'clearance'))}
            noteError={errors.get(fieldKey(item.id, 'note'))}
            onOpen={setOpenId}
            onNext={item === last && item.label.trim() && room > 0 ? addOne : undefined}
            {...handlers}
          />
        )}
      />
      <ButtonRow>
        <Button label="Add car" icon="add" grow={1} onPress={addOne} />
        {last && room > 0 && (
          <Button label="Add several like this" grow={1} onPress={() => setDialog('several')} />
        )}
      </ButtonRow>
      <ButtonRow>
        {items.length > 1 && (
          <Button
            label="Kinds and colours"
            icon="paint"
            kind="quiet"
            grow={1}
            onPress={() => setDialog('looks')}
          />
        )}
        <Button
          label="Cars from a spreadsheet"
          icon="table"
          kind="quiet"
          grow={1}
          onPress={() => setDialog('spreadsheet')}
        />
        {last && (
          <Button label="Export CSV" icon="share" kind="quiet" grow={1} onPress={onExport} />
        )}
      </ButtonRow>
      {dialog === 'several' && last && (
        <AddSeveral room={room} like={last} onAdd={addSeveral} onClose={close} />
      )}
      {dialog === 'spreadsheet' && (
        <FromSpreadsheet store={props.store} goTo={goTo} onClose={close} />
      )}
      {dialog === 'looks' && <ChooseCars cars={items} edit={edit} onClose={close} />}
      {open && (
        <CarDialog
          car={open}
          noteError={errors.get(fieldKey(open.id, 'note'))}
          onChange={(change) => handlers.onChange(open.id, change)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Card>
  );
}
