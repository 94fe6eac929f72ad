import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { newId, now } from '@/device/stamp';
import { BasicFields, type Basics } from '@/screens/shared/layout-form/basics';
import { readDraft } from '@/screens/shared/layout-form/draft';
import { FormContext } from '@/screens/shared/layout-form/form-field';
import { useForm } from '@/screens/shared/layout-form/use-form';
import { RosterPreview } from '@/screens/shared/roster/roster-preview';
import { usePreview } from '@/screens/shared/roster/use-preview';
import { routes } from '@/screens/shared/routes';
import { useLayouts, useLibrary } from '@/storage/hooks';
import type { Roster } from '@/transfer/roster/roster';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { showToast } from '@/ui/toast';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import { countOf } from '@/wording/numbers';
import { LIMITS } from '@/yard/limits';
import { withSuffix } from '@/yard/names';
import { useAdd } from './use-add';

const NO_LABELS: readonly string[] = [];

/** A spreadsheet holds only cars, so they join a layout or begin one. */
export function RosterImport({ title, roster }: { title: string; roster: Roster }): ReactElement {
  const library = useLibrary();
  const layouts = useLayouts();
  const { add, isAdding } = useAdd();
  const [layoutId, setLayoutId] = useState<string | null>(null);
  const layout = layouts.find(({ id }) => id === layoutId);
  const preview = usePreview(roster, layout?.cars.map(({ label }) => label) ?? NO_LABELS);
  const [typed, setTyped] = useState<Partial<Basics>>({});
  const name = withSuffix(title.replace(/\.\w+$/, ''), '', LIMITS.layoutName);
  const basics = { name, loco: '', lead: '', ...typed };
  const { measured, errors, order } = readDraft({ ...basics, tracks: [], cars: [] });
  const [isChecked, setChecked] = useState(false);
  const { form, goTo } = useForm(() => order, isChecked);
  const release = useLeaveGuard(Object.keys(typed).length + preview.choices.mended.size > 0);

  async function addCars(): Promise<void> {
    const cars = preview.cars.map((car) => ({ ...car, id: newId() }));
    const [mistake] = errors.keys();
    let id = layout?.id;
    if (layout) {
      library.saveLayout({ ...layout, cars: [...layout.cars, ...cars], updatedAt: now() }, layout);
      showToast(`Added ${countOf(cars.length, 'car')}`);
    } else if (mistake) {
      setChecked(true);
      return goTo(mistake);
    } else {
      const fresh = { ...measured, cars, id: newId(), createdAt: now(), updatedAt: now() };
      const added = await add([{ layout: fresh, plans: [] }]);
      if (!added) return;
      id = added[0]?.layout.id;
    }
    release();
    if (id) router.replace(routes.layout(id));
    else router.dismissTo('/');
  }

  const footer = (
    <Button
      label="Add"
      kind="primary"
      disabled={isAdding || !preview.isReady}
      onPress={() => void addCars()}
    />
  );
  return (
    <Screen title="Import cars" subtitle={title} footer={footer}>
      <FormContext value={form}>
        <RosterPreview preview={preview}>
          <Card>
            <Select
              label="Add the cars to"
              options={[
                { value: null, label: 'A new layout' },
                ...layouts.map((each) => ({ value: each.id, label: each.name })),
              ]}
              value={layout?.id ?? null}
              onChange={setLayoutId}
            />
            {!layout && (
              <BasicFields
                value={basics}
                errors={errors}
                onChange={(change) => setTyped({ ...typed, ...change })}
              />
            )}
          </Card>
        </RosterPreview>
      </FormContext>
    </Screen>
  );
}
