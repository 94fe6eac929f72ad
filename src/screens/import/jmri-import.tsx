import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { newStamp } from '@/device/stamp';
import { MeaningsCard } from '@/parts/car-looks/meanings-card';
import { BasicFields } from '@/parts/layout-form/basics';
import { ScaleContext } from '@/parts/layout-form/convert';
import { FormScroll, Section } from '@/parts/layout-form/form-scroll';
import { readDraft } from '@/parts/layout-form/read-draft';
import { useForm } from '@/parts/layout-form/use-form';
import { RefusalBanner } from '@/parts/files/refusal-banner';
import { FirstLengths } from '@/parts/roster-preview/first-lengths';
import { HelpButton } from '@/parts/navigation/help';
import { routes } from '@/parts/navigation/routes';
import { useLayouts } from '@/storage/hooks';
import { carCounts, type Railway } from '@/transfer/jmri/railway';
import { jmriYard } from '@/transfer/jmri/yard';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Banner } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import { listOf } from '@/wording/names';
import { countOf } from '@/wording/numbers';
import { TRAITS } from '@/yard/car-looks';
import { LIMITS } from '@/yard/limits';
import { isAmong, unusedName } from '@/yard/names';
import { newPlan } from '@/yard/plan';
import { askedKeys, jmriDraft } from './jmri-draft';
import { JmriMeasureChoice, useJmriMeasure } from './jmri-measure';
import { JmriPreview } from './jmri-preview';
import { useAdd } from './use-add';
import { useTyped } from './use-typed';

interface JmriImportProps {
  title: string;
  railway: Railway;
  /** The names of the chosen files that are not used. */
  passedOver: readonly string[];
  /** Shown above all else. */
  notice: ReactNode;
  /** The button that adds more files. */
  moreFiles: ReactNode;
}

function lackOf({ cars, unit, scale }: Railway): string | null {
  if (!cars) return 'The cars are in OperationsCarRoster.xml. Without it, only tracks are added.';
  return unit && scale
    ? null
    : 'The unit and the scale are in Operations.xml. Or choose them below.';
}

export function JmriImport(props: JmriImportProps): ReactElement {
  const { title, railway, passedOver, notice, moreFiles } = props;
  const { locations } = railway;
  const layouts = useLayouts();
  const { add, isAdding } = useAdd();
  const [locationName, setLocationName] = useState<string>();
  const measure = useJmriMeasure(railway);

  const { unit, scale } = measure;
  const location = locations.find(({ name }) => name === locationName || locations.length === 1);
  const [typed, setTyped] = useTyped(`JMRI ${location?.name}`);
  const reading =
    location && unit && scale ? jmriYard(railway, location, { unit, scale }, typed) : null;
  const yard = reading?.ok ? reading.value : undefined;
  const names = layouts.map(({ name }) => name);
  const draft = jmriDraft(unusedName(location?.name ?? '', names, LIMITS.layoutName), yard, typed);
  const { measured, errors } = readDraft({ ...draft, scale: scale ?? undefined }, isAmong(names));
  const asked = askedKeys(yard);
  const { form, wanted, refuse } = useForm(() => asked);
  const release = useLeaveGuard(Object.keys(typed).length > 0, () => setTyped(undefined));
  const counts = carCounts(railway);
  const lack = lackOf(railway);

  async function addYard(): Promise<void> {
    refuse(asked.filter((key) => errors.has(key)));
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
    setTyped(undefined);
  }

  const footer = (
    <>
      <FirstLengths cars={yard ? measured.cars : []} />
      <Button
        label="Add"
        kind="primary"
        disabled={isAdding || !yard}
        onPress={() => void addYard()}
      />
    </>
  );
  return (
    <Screen
      title="JMRI import"
      subtitle={title}
      actions={<HelpButton topic="jmri" />}
      footer={footer}
    >
      <FormScroll form={form}>
        {notice}
        {lack && <Banner title={lack}>{moreFiles}</Banner>}
        <Card>
          <Select
            label="Location"
            options={locations.map((each) => ({
              value: each.name,
              label: each.name,
              detail: `${countOf(each.tracks.length, 'track')} · ${countOf(counts.get(each.id) ?? 0, 'car')}`,
            }))}
            value={location?.name}
            onChange={setLocationName}
          />
          <JmriMeasureChoice {...measure} />
          {passedOver.length > 0 && (
            <Text variant="small" tone="muted">
              Not needed: {listOf(passedOver, 2)}.
            </Text>
          )}
        </Card>
        {reading?.ok === false && <RefusalBanner refusal={reading.fault} />}
        {yard && (
          <ScaleContext value={{ scale: measured.scale }}>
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
            {TRAITS.map((trait) => (
              <MeaningsCard
                key={trait}
                trait={trait}
                meanings={yard.looks.meanings}
                onCorrect={(correction) => setTyped({ ...typed, ...correction })}
              />
            ))}
          </ScaleContext>
        )}
      </FormScroll>
    </Screen>
  );
}
