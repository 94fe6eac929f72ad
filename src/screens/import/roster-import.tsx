import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { newId, now } from '@/device/stamp';
import { BasicFields } from '@/parts/layout-form/basics';
import { BASIC_FIELDS } from '@/parts/layout-form/draft';
import { FormContext } from '@/parts/layout-form/form-field';
import { readDraft } from '@/parts/layout-form/read-draft';
import { useForm } from '@/parts/layout-form/use-form';
import { additionsOf } from '@/parts/roster-preview/additions';
import { FirstLengths } from '@/parts/roster-preview/first-lengths';
import { RosterPreview } from '@/parts/roster-preview/roster-preview';
import { usePreview, type Source } from '@/parts/roster-preview/use-preview';
import { HelpButton } from '@/parts/navigation/help';
import { routes } from '@/parts/navigation/routes';
import { useLayouts, useLibrary } from '@/storage/hooks';
import { NEW_LAYOUT } from '@/transfer/roster/outcome';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { showToast } from '@/ui/toast';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import { countOf } from '@/wording/numbers';
import { LIMITS } from '@/yard/limits';
import { isAmong, unusedName } from '@/yard/names';
import { useAdd } from './use-add';
import { useTyped } from './use-typed';

interface RosterImportProps {
  title: string;
  source: Source;
  /** Shown above all else. */
  notice?: ReactNode;
}

/** A spreadsheet holds only cars or only tracks, so they join a layout or begin one. */
export function RosterImport({ title, source, notice }: RosterImportProps): ReactElement {
  const library = useLibrary();
  const layouts = useLayouts();
  const { add, isAdding } = useAdd();
  const [{ layoutId, ...typed }, setTyped] = useTyped(source.id);
  const layout = layouts.find(({ id }) => id === layoutId);
  const preview = usePreview(source, layout ?? NEW_LAYOUT, layout ? [layout] : layouts);
  const subject = preview.table?.settled.subject ?? 'car';
  const names = layouts.map(({ name }) => name);
  const name = unusedName(title.replace(/\.\w+$/, ''), names, LIMITS.layoutName);
  const basics = { name, loco: '', lead: '', ...typed };
  const { measured, errors } = readDraft({ ...basics, tracks: [], cars: [] }, isAmong(names));

  const { form, refuse } = useForm(() => BASIC_FIELDS);
  function forget(): void {
    setTyped(undefined);
    preview.forget();
  }
  const release = useLeaveGuard(Object.keys(typed).length > 0 || preview.hasTyping, forget);

  async function addRows(): Promise<void> {
    if (!layout && refuse([...errors.keys()])) return;
    const base = layout ?? { ...measured, id: newId(), createdAt: now() };
    const { cars, tracks } = additionsOf(preview);
    const joined = {
      ...base,
      ...(preview.scale && { scale: preview.scale }),
      cars: [...base.cars, ...cars],
      tracks: [...base.tracks, ...tracks],
      updatedAt: now(),
    };
    if (layout) {
      library.saveLayout(joined, layout);
      showToast(`Added ${countOf(preview.added.length, subject)}`);
    }
    const stored = layout ? [{ layout }] : await add([{ layout: joined, plans: [] }]);
    if (!stored) return;
    release();
    if (stored[0]) router.replace(routes.layout(stored[0].layout.id));
    else router.dismissTo('/');
    forget();
  }

  const footer = (
    <>
      <FirstLengths cars={preview.added} />
      <Button
        label="Add"
        kind="primary"
        disabled={isAdding || !preview.isReady}
        onPress={() => void addRows()}
      />
    </>
  );
  return (
    <Screen
      title={`Import ${subject}s`}
      subtitle={title}
      actions={<HelpButton topic="import" />}
      footer={footer}
    >
      <FormContext value={form}>
        <RosterPreview preview={preview} notice={notice}>
          <Card>
            <Select
              label={`Add the ${subject}s to`}
              options={[
                { value: '', label: 'A new layout' },
                ...layouts.map((each) => ({ value: each.id, label: each.name })),
              ]}
              value={layout?.id ?? ''}
              onChange={(id) => setTyped({ ...typed, layoutId: id })}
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
