import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { newId, newStamp, now } from '@/device/stamp';
import { Missing } from '@/screens/shared/missing';
import { routes } from '@/screens/shared/routes';
import { useLayout, useLibrary } from '@/storage/hooks';
import { Button, ButtonRow } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, goBack, Screen } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { showProblem } from '@/ui/toast';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import type { Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { AddSeveral } from './add-several';
import { draftOf, fieldKey, labelsAfter, readDraft, type Draft } from './draft';
import { FormContext, FormField } from './form-field';
import { CarRow, TrackRow } from './rows';
import { useForm } from './use-form';
import { useRows } from './use-rows';

const Section = ({ title, advice }: { title: string; advice: string }): ReactElement => (
  <>
    <Heading>{title}</Heading>
    <Text variant="small" tone="muted">
      {advice}
    </Text>
  </>
);

function Editor({ id }: { id: string }): ReactElement {
  const library = useLibrary();
  const stored = useLayout(id);
  const [base, setBase] = useState<{ layout?: Layout; draft: Draft }>(() => ({
    layout: stored,
    draft: draftOf(stored),
  }));
  const [draft, setDraft] = useState(base.draft);
  const [isChecked, setChecked] = useState(false);
  const [isAddingSeveral, setAddingSeveral] = useState(false);
  const { measured, errors, order } = readDraft(draft);
  const { form, focus } = useForm(order, isChecked);
  const trackRows = useRows(id, 'tracks', setDraft);
  const carRows = useRows(id, 'cars', setDraft);
  const hasChanges = draft !== base.draft;
  const release = useLeaveGuard(hasChanges);
  const lastCar = draft.cars[draft.cars.length - 1];

  function addTrack(): void {
    if (draft.tracks.length >= LIMITS.tracks)
      return showProblem(`A layout holds ${LIMITS.tracks} tracks at most`);
    const track = { id: newId(), name: '', length: '', connected: true };
    setDraft({ ...draft, tracks: [...draft.tracks, track] });
    focus(fieldKey(track.id, 'name'));
  }

  function addCars(labels: readonly string[]): void {
    if (draft.cars.length + labels.length > LIMITS.cars)
      return showProblem(`A layout holds ${LIMITS.cars} cars at most`);
    const cars = labels.map((label) => ({
      length: '',
      clearance: '0',
      ...lastCar,
      id: newId(),
      label,
    }));
    setDraft({ ...draft, cars: [...draft.cars, ...cars] });
    if (cars[0]?.label === '') focus(fieldKey(cars[0].id, 'label'));
  }

  /** Returns the saved layout's id, or null when a field needs mending. */
  function save(): string | null {
    const [mistake] = errors.keys();
    if (mistake !== undefined) {
      setChecked(true);
      focus(mistake);
      return null;
    }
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
  return (
    <Screen title={stored ? 'Edit layout' : 'New layout'} subtitle={stored?.name} footer={footer}>
      <FormContext value={form}>
        <KeyboardAwareScrollView bottomOffset={64} keyboardShouldPersistTaps="handled">
          <Column style={{ gap: SPACE.m, paddingBottom: SPACE.xl }}>
            <Card>
              <FormField
                name="name"
                label="Layout name"
                value={draft.name}
                error={errors.get('name')}
                onChangeText={(name) => setDraft({ ...draft, name })}
              />
              <FormField
                name="loco"
                label="Locomotive length"
                unit="cm"
                isLength
                value={draft.loco}
                error={errors.get('loco')}
                onChangeText={(loco) => setDraft({ ...draft, loco })}
              />
              <FormField
                name="lead"
                label="Lead length"
                hint="The track that the locomotive pulls cars onto."
                unit="cm"
                isLength
                value={draft.lead}
                error={errors.get('lead')}
                onChangeText={(lead) => setDraft({ ...draft, lead })}
              />
            </Card>
            <Card>
              <Section
                title="Yard tracks"
                advice="Measure each from the turnout's clearance point to the buffer."
              />
              {draft.tracks.map((item, index) => (
                <TrackRow
                  key={item.id}
                  item={item}
                  index={index}
                  nameError={errors.get(fieldKey(item.id, 'name'))}
                  lengthError={errors.get(fieldKey(item.id, 'length'))}
                  {...trackRows}
                />
              ))}
              <Button label="Add track" icon="add" onPress={addTrack} />
            </Card>
            <Card>
              <Section
                title="Cars"
                advice="Measure each over its couplers, in cm. Clearance is the slack to allow for it."
              />
              {draft.cars.map((item, index) => (
                <CarRow
                  key={item.id}
                  item={item}
                  index={index}
                  nameError={errors.get(fieldKey(item.id, 'label'))}
                  lengthError={errors.get(fieldKey(item.id, 'length'))}
                  clearanceError={errors.get(fieldKey(item.id, 'clearance'))}
                  {...carRows}
                />
              ))}
              <ButtonRow>
                <Button label="Add car" icon="add" grow={1} onPress={() => addCars([''])} />
                {lastCar && draft.cars.length < LIMITS.cars && (
                  <Button
                    label="Add several like this"
                    grow={1}
                    onPress={() => setAddingSeveral(true)}
                  />
                )}
              </ButtonRow>
            </Card>
          </Column>
        </KeyboardAwareScrollView>
      </FormContext>
      {isAddingSeveral && lastCar && (
        <AddSeveral
          room={LIMITS.cars - draft.cars.length}
          onAdd={(count) =>
            addCars(
              labelsAfter(
                lastCar.label,
                count,
                draft.cars.map(({ label }) => label),
              ),
            )
          }
          onClose={() => setAddingSeveral(false)}
        />
      )}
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
