import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { newStamp, now } from '@/device/stamp';
import { RestoredBanner } from '@/parts/drafts/draft-banner';
import { draftKeys } from '@/parts/drafts/drafts';
import { BasicFields, warningOn } from '@/parts/layout-form/basics';
import { ScaleContext } from '@/parts/layout-form/convert';
import { draftOf, fieldKey, fieldOrder, type Draft } from '@/parts/layout-form/draft';
import { FormScroll } from '@/parts/layout-form/form-scroll';
import { useForm } from '@/parts/layout-form/use-form';
import { HelpButton } from '@/parts/navigation/help';
import { Missing } from '@/parts/navigation/missing';
import { routes } from '@/parts/navigation/routes';
import { useLibrary } from '@/storage/hooks';
import { Button, ButtonRow } from '@/ui/button';
import { Card } from '@/ui/card';
import { Banner } from '@/ui/notice';
import { goBack, Screen } from '@/ui/screen';
import { showProblem } from '@/ui/toast';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import type { Scale } from '@/yard/convert';
import { isAmong } from '@/yard/names';
import { CarsCard } from './cars-card';
import { keepUsedRows } from './deleting';
import { makeDraftStore, type DraftStore } from './draft-store';
import { exportRoster } from './export-roster';
import { TracksCard } from './tracks-card';

function BasicsCard({ store }: { store: DraftStore }): ReactElement {
  const { edit, errors, ...basics } = useStore(
    store,
    useShallow(({ draft: { name, loco, lead }, errors, edit }) => ({
      name,
      loco,
      lead,
      errors,
      edit,
    })),
  );
  return (
    <Card>
      <BasicFields
        value={basics}
        errors={errors}
        onChange={(change) => edit((draft) => ({ ...draft, ...change }))}
      />
    </Card>
  );
}

/** Next on the last car adds a row, which is no car until something is typed in it. */
function withoutSpareRow(draft: Draft, saved: Draft): Draft {
  const [before, last] = draft.cars.slice(-2);
  const isSpare =
    last?.label === '' &&
    !(last.kind ?? last.colour ?? last.note) &&
    last.length === before?.length &&
    last.clearance === before.clearance &&
    !saved.cars.some(({ id }) => id === last.id);
  return isSpare ? { ...draft, cars: draft.cars.slice(0, -1) } : draft;
}

function Editor({ id }: { id: string }): ReactElement {
  const library = useLibrary();
  const { field, note } = useLocalSearchParams<{ field?: string; note?: string }>();
  const [{ layout: basedOn, saved, store }] = useState(() => {
    const { layouts } = library.store.getState();
    const layout = layouts.get(id);
    const saved = draftOf(layout);
    const names = [...layouts.values()].map(({ name }) => name);
    const key = draftKeys.layout(layout?.id);
    return { layout, saved, store: makeDraftStore(key, saved, isAmong(names, layout?.name)) };
  });
  const { edit, forget, hasChanges, isRestored, scale } = useStore(
    store,
    useShallow(({ edit, forget, hasChanges, isRestored, draft: { scale } }) => ({
      edit,
      forget,
      hasChanges,
      isRestored,
      scale,
    })),
  );
  const [isChecked, setChecked] = useState(false);
  const { form, wanted, goTo } = useForm(
    () => fieldOrder(store.getState().draft),
    isChecked,
    field,
  );
  // The guard draws the navigator again, which need not hold up the key that set it.
  const release = useLeaveGuard(useDeferredValue(hasChanges), forget);
  useEffect(
    () => void keepUsedRows({ library, layoutId: id, store }, saved),
    [library, id, store, saved],
  );

  /** Shows the first of these fields that needs mending, if any does. */
  function showMistake(keys: Iterable<string>): boolean {
    const [mistake] = keys;
    if (mistake === undefined) return false;
    setChecked(true);
    goTo(mistake);
    return true;
  }

  function exportCars(): void {
    edit((typed) => withoutSpareRow(typed, saved));
    const { draft, errors, measured } = store.getState();
    const carKeys = [...errors.keys()].filter((key) =>
      draft.cars.some((car) => key.startsWith(fieldKey(car.id, ''))),
    );
    if (!showMistake(carKeys)) void exportRoster(draft.name, measured.cars);
  }

  /** False when a field needs mending. */
  function save(): boolean {
    edit((draft) => withoutSpareRow(draft, saved));
    const { draft, errors, measured, hasChanges: isChanged } = store.getState();
    if (showMistake(errors.keys())) return false;
    release();
    forget();
    if (!isChanged) return true;
    const warning = warningOn(draft);
    if (warning) showProblem(warning);
    const createdAt = basedOn?.createdAt ?? now();
    library.saveLayout({ ...measured, id, createdAt, updatedAt: now() }, basedOn);
    return true;
  }

  const footer = (
    <>
      {note ? <Banner title={note} /> : null}
      <ButtonRow>
        <Button
          label="Plans"
          icon="plans"
          grow={1}
          onPress={() => save() && router.dismissTo(routes.plans(id))}
        />
        <Button label="Save" kind="primary" grow={2} onPress={() => save() && goBack()} />
      </ButtonRow>
    </>
  );
  const list = { layoutId: id, store, wanted, goTo };
  const onScale = (chosen: Scale): void => edit((draft) => ({ ...draft, scale: chosen }));
  return (
    <Screen
      title={basedOn ? 'Edit layout' : 'New layout'}
      subtitle={basedOn?.name}
      actions={<HelpButton topic="layout" />}
      footer={footer}
    >
      <ScaleContext value={{ scale, onScale }}>
        <FormScroll form={form}>
          {isRestored && <RestoredBanner onDiscard={() => edit(() => saved)} />}
          <BasicsCard store={store} />
          <TracksCard {...list} />
          <CarsCard {...list} onExport={exportCars} />
        </FormScroll>
      </ScaleContext>
    </Screen>
  );
}

export function LayoutEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [fresh] = useState(newStamp);
  const library = useLibrary();
  // Checked once, so that typing is not lost if another tab deletes the layout.
  const [exists] = useState(() => id === undefined || library.store.getState().layouts.has(id));
  return exists ? <Editor key={id} id={id ?? fresh.id} /> : <Missing what="layout" />;
}
