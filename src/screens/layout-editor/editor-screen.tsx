import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { newStamp } from '@/device/stamp';
import { RestoredBanner } from '@/parts/drafts/draft-banner';
import { draftKeys } from '@/parts/drafts/drafts';
import { ScaleContext } from '@/parts/layout-form/convert';
import { draftOf } from '@/parts/layout-form/draft';
import { FormScroll } from '@/parts/layout-form/form-scroll';
import { HelpButton } from '@/parts/navigation/help';
import { Missing } from '@/parts/navigation/missing';
import { routes } from '@/parts/navigation/routes';
import { useLibrary } from '@/storage/hooks';
import { Button, ButtonRow } from '@/ui/button';
import { Banner } from '@/ui/notice';
import { goBack, Screen } from '@/ui/screen';
import type { Scale } from '@/yard/convert';
import { isAmong } from '@/yard/names';
import { BasicsCard } from './basics-card';
import { CarsCard } from './cars-card';
import { keepUsedParts } from './deleting';
import { makeDraftStore } from './draft-store';
import { ReviewWarning } from './review-warning';
import { WantedSpots } from './spots/spots-dialog';
import { TrackPlanOffer } from './track-plan/offer';
import { TrackPlanForm } from './track-plan/track-plan-form';
import { TracksCard } from './tracks-card';
import { useSaving } from './use-saving';

function Editor({ id }: { id: string }): ReactElement {
  const library = useLibrary();
  const { field, note } = useLocalSearchParams<{ field?: string; note?: string }>();
  const [{ basedOn, saved, editing }] = useState(() => {
    const { layouts } = library.store.getState();
    const layout = layouts.get(id);
    const saved = draftOf(layout);
    const names = [...layouts.values()].map(({ name }) => name);
    const store = makeDraftStore(draftKeys.layout(layout?.id), saved, isAmong(names, layout?.name));
    return { basedOn: layout, saved, editing: { library, layoutId: id, store } };
  });
  const { store } = editing;
  const { edit, discard, isRestored, scale, hasLead } = useStore(
    store,
    useShallow(({ edit, discard, isRestored, draft: { scale, lead } }) => ({
      edit,
      discard,
      isRestored,
      scale,
      hasLead: lead !== undefined,
    })),
  );
  const { form, wanted, goTo, save, exportCars, showMistake, release } = useSaving(
    editing,
    basedOn,
    field,
  );
  useEffect(() => void keepUsedParts(editing, saved), [editing, saved]);

  const footer = (
    <>
      {note ? <Banner title={note} /> : null}
      {basedOn && <ReviewWarning editing={editing} saved={basedOn} />}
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
  const above = (
    <>
      {isRestored && <RestoredBanner onDiscard={discard} />}
      <BasicsCard store={store}>
        {hasLead && (
          <TrackPlanOffer editing={editing} isSaved={!!basedOn} {...{ showMistake, release }} />
        )}
      </BasicsCard>
    </>
  );
  const below = <CarsCard {...list} onExport={exportCars} />;
  const onScale = (chosen: Scale): void => edit((draft) => ({ ...draft, scale: chosen }));
  return (
    <Screen
      title={basedOn ? 'Edit layout' : 'New layout'}
      subtitle={basedOn?.name}
      actions={<HelpButton topic={hasLead ? 'layout' : 'track-plan'} />}
      footer={footer}
    >
      <ScaleContext value={{ scale, onScale }}>
        {hasLead ? (
          <FormScroll form={form}>
            {above}
            <TracksCard {...list} />
            {below}
          </FormScroll>
        ) : (
          <TrackPlanForm {...list} {...{ form, above, below }} />
        )}
        <WantedSpots editing={editing} wanted={wanted} />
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
