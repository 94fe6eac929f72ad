import { useEffect, useState, type ReactElement } from 'react';
import { BoardScreen } from '@/parts/plan-views/board-screen';
import { RestoredBanner } from '@/parts/drafts/draft-banner';
import { draftKeys, type KeptSetup } from '@/parts/drafts/drafts';
import { HelpButton } from '@/parts/navigation/help';
import { routes, showInPlanner } from '@/parts/navigation/routes';
import { usePlanNames } from '@/parts/plan-views/use-plan-names';
import { useLibrary } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { Banner } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { dismissToast } from '@/ui/toast';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import { describeNameFault } from '@/wording/faults';
import { isolated } from '@/wording/names';
import { LOCO, type Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { isAmong, parseName } from '@/yard/names';
import type { Plan } from '@/yard/plan';
import { planFieldsOf } from '@/yard/setup/setup';
import { carsAway } from '@/yard/setup/trains';
import { placedCars, positionOf, sameState } from '@/yard/state';
import { LocoBanner } from './loco-dialog';
import { saveSetup } from './save-setup';
import { SetupControls, type Tab } from './setup-controls';
import { SetupOptions } from './setup-options';
import { usePlacing } from './use-placing';
import { useSetupDraft } from './use-setup-draft';
import { useTargeting } from './use-targeting';
import { warningsFor } from './warnings';

const MOST_WARNINGS = 10;
const TRACK_MARKS = {
  Cars: { fits: true, text: 'Chosen' },
  Targets: { fits: true, text: 'Send here' },
};

interface SetupFormProps {
  layout: Layout;
  begin: () => Plan;
  firstTab: Tab;
  /** The plan that this one follows. */
  earlier?: Plan;
  /** Tells this setup's draft from those of the layout's other plans. */
  draftOf?: Omit<KeptSetup, 'layoutId'>;
}

export function SetupForm(props: SetupFormProps): ReactElement {
  const { layout, begin, firstTab, earlier, draftOf } = props;
  const library = useLibrary();
  const names = usePlanNames(layout.id);
  const [initial] = useState(begin);
  const draft = useSetupDraft(
    draftKeys.setup({ layoutId: layout.id, ...draftOf }),
    layout,
    initial,
  );
  const { setup, job } = draft;
  const [tab, setTab] = useState(firstTab);
  const release = useLeaveGuard(draft.hasChanges, draft.forget);
  const placing = usePlacing(draft);
  const targeting = useTargeting(draft, earlier?.targets ?? []);
  // One from the last screen would cover the tray.
  useEffect(dismissToast, []);

  const name = parseName(setup.name, LIMITS.planName, isAmong(names, initial.name));
  const { hasFaults, warnings } = warningsFor(job);
  const [warning, ...moreWarnings] = warnings;
  // A plan that needs review keeps its faulty start, and its name and targets can still be edited.
  const isBlocked = hasFaults && !(initial.moves.length > 0 && sameState(initial.start, job.state));

  function turnTo(next: Tab): void {
    setTab(next);
    placing.cancel();
    targeting.chooseTrack(null);
  }

  async function save(): Promise<void> {
    if (!name.ok) return turnTo('Options');
    if (placedCars(job.state).length === 0) {
      turnTo('Cars');
      return draft.refuse('Place at least one car on a track first');
    }
    const fields = planFieldsOf(layout, { ...setup, name: name.value });
    const saved = await saveSetup(library, fields, initial, names);
    if (!saved) return;
    draft.forget();
    release();
    showInPlanner(saved.id);
  }

  const screen = {
    title: 'Plan setup',
    subtitle: [setup.name, layout.name].map(isolated).join(' · '),
    parent: routes.plans(layout.id),
    actions: <HelpButton topic="setup" />,
  };
  const controls = (
    <SetupControls
      draft={draft}
      placing={placing}
      targeting={targeting}
      tab={tab}
      onTurn={turnTo}
      warning={warning}
      isFault={hasFaults}
      isCarryingOn={earlier !== undefined && placedCars(initial.start).length > 0}
    >
      <Button
        label={initial.moves.length > 0 ? 'Save' : 'Start'}
        kind="signal"
        grow={1}
        disabled={isBlocked}
        onPress={() => void save()}
      />
    </SetupControls>
  );

  if (tab === 'Options') {
    return (
      <Screen {...screen} footer={controls}>
        <SetupOptions
          draft={draft}
          hasSteps={initial.moves.length > 0}
          nameError={name.ok ? null : describeNameFault(name.fault)}
        />
      </Screen>
    );
  }
  const isPlacing = tab === 'Cars';
  const showsLoco = !isPlacing && positionOf(job.state, LOCO) !== null;
  const chosenTrack = isPlacing ? placing.trackId : targeting.sending?.trackId;
  return (
    <BoardScreen
      {...screen}
      notice={
        (draft.isRestored || showsLoco) && (
          <>
            {draft.isRestored && <RestoredBanner onDiscard={draft.discard} />}
            {showsLoco && <LocoBanner draft={draft} targeting={targeting} />}
          </>
        )
      }
      board={{
        ...job,
        tray: isPlacing ? carsAway(layout, job.state).map(({ id }) => id) : undefined,
        chosen: isPlacing ? placing.chosen : undefined,
        input: isPlacing ? placing.input : targeting.input,
        verdictFor: (id) => (id === chosenTrack ? TRACK_MARKS[tab] : undefined),
      }}
      cards={
        moreWarnings.length > 0 &&
        moreWarnings
          .slice(0, MOST_WARNINGS)
          .map((text, index) => <Banner key={index} mood="caution" title={text} />)
      }
      controls={controls}
    />
  );
}
