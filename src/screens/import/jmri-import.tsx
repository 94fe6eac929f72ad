import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { newStamp } from '@/device/stamp';
import { BasicFields } from '@/screens/shared/layout-form/basics';
import { readDraft } from '@/screens/shared/layout-form/draft';
import { FormScroll, Section } from '@/screens/shared/layout-form/form-scroll';
import { useForm } from '@/screens/shared/layout-form/use-form';
import { MeasureChoice } from '@/screens/shared/measure-choice';
import { RefusalBanner } from '@/screens/shared/refusal-banner';
import { routes } from '@/screens/shared/routes';
import { carCounts, type Railway } from '@/transfer/jmri/railway';
import { jmriYard } from '@/transfer/jmri/yard';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Banner } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import { countOf } from '@/wording/numbers';
import { isPrototype, type Measure } from '@/yard/convert';
import { newPlan } from '@/yard/plan';
import { askedKeys, jmriDraft, type Typed } from './jmri-draft';
import { JmriPreview } from './jmri-preview';
import { useAdd } from './use-add';

interface JmriImportProps {
  title: string;
  railway: Railway;
  /** The button that adds more files. */
  moreFiles: ReactNode;
}

function lackOf({ cars, unit, scale }: Railway): string | null {
  if (!cars) return 'The cars are in OperationsCarRoster.xml. Without it, only tracks are added.';
  return unit && scale
    ? null
    : 'The unit and the scale are in Operations.xml. Or choose them below.';
}

export function JmriImport({ title, railway, moreFiles }: JmriImportProps): ReactElement {
  const { locations } = railway;
  const { add, isAdding } = useAdd();
  const [locationId, setLocationId] = useState<string>();
  const [chosen, setChosen] = useState<Measure>();
  const [typed, setTyped] = useState<Typed>({});
  const [isChecked, setChecked] = useState(false);
  const { unit, scale } = chosen ?? railway;
  const location = locations.find(({ id }) => id === locationId || locations.length === 1);
  const reading =
    location && isPrototype(unit) && scale ? jmriYard(railway, location, { unit, scale }) : null;
  const yard = reading?.ok ? reading.value : undefined;
  const draft = jmriDraft(location?.name ?? '', yard, typed);
  const { measured, errors } = readDraft(draft);
  const asked = askedKeys(yard);
  const { form, wanted, goTo } = useForm(() => asked, isChecked);
  const release = useLeaveGuard(Object.keys(typed).length > 0);
  const counts = carCounts(railway);
  const lack = lackOf(railway);

  function chooseLocation(id: string): void {
    setLocationId(id);
    setTyped(({ loco }): Typed => (loco ? { loco } : {}));
  }

  async function addYard(): Promise<void> {
    const mistake = asked.find((key) => errors.has(key));
    if (mistake) setChecked(true);
    if (mistake) goTo(mistake);
    if (!yard || errors.size > 0) return;
    const { id, now } = newStamp();
    const { start, targets } = yard;
    const plan = newPlan(newStamp(), { layoutId: id, name: 'From JMRI', start, targets });
    const layout = { ...measured, id, createdAt: now, updatedAt: now };
    const added = await add([{ layout, plans: layout.cars.length > 0 ? [plan] : [] }]);
    if (!added) return;
    release();
    const [first] = added.flatMap(({ plans }) => plans);
    if (first) router.replace(routes.placeCars(first.id));
    else router.dismissTo('/');
  }

  const footer = (
    <Button
      label="Add"
      kind="primary"
      disabled={isAdding || !yard}
      onPress={() => void addYard()}
    />
  );
  return (
    <Screen title="Import from JMRI" subtitle={title} footer={footer}>
      <FormScroll form={form}>
        {lack && <Banner title={lack}>{moreFiles}</Banner>}
        <Card>
          <Select
            label="Location"
            options={locations.map((each) => ({
              value: each.id,
              label: each.name,
              detail: `${countOf(each.tracks.length, 'track')} · ${countOf(counts.get(each.id) ?? 0, 'car')}`,
            }))}
            value={location?.id}
            onChange={chooseLocation}
          />
          <MeasureChoice
            units={['ft', 'm']}
            needsScale
            value={{ unit, scale }}
            onChange={setChosen}
          />
        </Card>
        {reading?.ok === false && <RefusalBanner refusal={reading.fault} />}
        {yard && (
          <>
            <Card>
              <Section title="Still to measure" advice="JMRI knows no lead and no switcher." />
              <BasicFields
                value={draft}
                errors={errors}
                onChange={(change) => setTyped({ ...typed, ...change })}
              />
            </Card>
            <JmriPreview
              yard={yard}
              draft={draft}
              errors={errors}
              wanted={wanted}
              onType={(key, text) => setTyped({ ...typed, [key]: text })}
            />
          </>
        )}
      </FormScroll>
    </Screen>
  );
}
