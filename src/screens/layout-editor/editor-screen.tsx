import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { newStamp, now } from '@/device/stamp';
import { BasicFields } from '@/screens/shared/layout-form/basics';
import { draftOf, fieldKey, sameDraft, type Draft } from '@/screens/shared/layout-form/draft';
import { FormScroll } from '@/screens/shared/layout-form/form-scroll';
import { useForm } from '@/screens/shared/layout-form/use-form';
import { Missing } from '@/screens/shared/missing';
import { routes } from '@/screens/shared/routes';
import { useLayout, useLibrary } from '@/storage/hooks';
import { Button, ButtonRow } from '@/ui/button';
import { Card } from '@/ui/card';
import { goBack, Screen } from '@/ui/screen';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import type { Layout } from '@/yard/layout';
import { CarsCard } from './cars-card';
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

function Editor({ id }: { id: string }): ReactElement {
  const library = useLibrary();
  const stored = useLayout(id);
  const [base, setBase] = useState<{ layout?: Layout; draft: Draft }>(() => ({
    layout: stored,
    draft: draftOf(stored),
  }));
  const [store] = useState(() => makeDraftStore(base.draft));
  const [isChecked, setChecked] = useState(false);
  const { form, wanted, goTo } = useForm(() => store.getState().order, isChecked);
  const hasChanges = useStore(store, ({ draft }) => !sameDraft(draft, base.draft));
  const release = useLeaveGuard(hasChanges);

  /** Shows the first of these fields that needs mending, if any does. */
  function showMistake(keys: Iterable<string>): boolean {
    const [mistake] = keys;
    if (mistake === undefined) return false;
    setChecked(true);
    goTo(mistake);
    return true;
  }

  function exportCars(): void {
    const { draft, errors, measured } = store.getState();
    const carKeys = [...errors.keys()].filter((key) =>
      draft.cars.some((car) => key.startsWith(fieldKey(car.id, ''))),
    );
    if (!showMistake(carKeys)) void exportRoster(draft.name, measured.cars);
  }

  /** Returns the saved layout's id, or null when a field needs mending. */
  function save(): string | null {
    const { draft, errors, measured } = store.getState();
    if (showMistake(errors.keys())) return null;
    if (!hasChanges) return id;
    const layout = {
      ...measured,
      id,
      createdAt: base.layout?.createdAt ?? now(),
      updatedAt: now(),
    };
    library.saveLayout(layout, base.layout);
    setBase({ layout, draft });
    release();
    return layout.id;
  }

  function openPlans(): void {
    const savedId = save();
    if (savedId) router.dismissTo(routes.plans(savedId));
  }

  const footer = (
    <ButtonRow>
      <Button label="Plans" icon="plans" grow={1} onPress={openPlans} />
      <Button label="Save" kind="primary" grow={2} onPress={() => save() && goBack()} />
    </ButtonRow>
  );
  const list = { layoutId: id, store, wanted, goTo };
  return (
    <Screen title={stored ? 'Edit layout' : 'New layout'} subtitle={stored?.name} footer={footer}>
      <FormScroll form={form}>
        <BasicsCard store={store} />
        <TracksCard {...list} />
        <CarsCard {...list} onExport={exportCars} />
      </FormScroll>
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
