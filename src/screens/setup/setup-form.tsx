import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { BoardScreen } from '@/parts/plan-views/board-screen';
import { RestoredBanner } from '@/parts/drafts/draft-banner';
import { draftKeys } from '@/parts/drafts/drafts';
import { HelpButton } from '@/parts/navigation/help';
import { routes, showInPlanner } from '@/parts/navigation/routes';
import { usePlanNames } from '@/parts/plan-views/use-plan-names';
import { useLibrary } from '@/storage/hooks';
import { Button, ButtonRow } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Banner } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { showProblem } from '@/ui/toast';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import { describeBlocked, describeNameFault } from '@/wording/faults';
import { isolated, quoted } from '@/wording/names';
import { countOf } from '@/wording/numbers';
import { describeObstacle } from '@/wording/obstacles';
import { termsFor } from '@/wording/rules';
import type { Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { isAmong, parseName } from '@/yard/names';
import type { Plan } from '@/yard/plan';
import { findOverfull } from '@/yard/replay';
import { findObstacles, rulesOf } from '@/yard/rules';
import { placedCars, sameState } from '@/yard/state';
import { CopyStart, Prompt, TargetingPrompt } from './prompts';
import { saveSetup } from './save-setup';
import { SetupOptions } from './setup-options';
import { TargetDialog } from './target-dialog';
import { usePlacing } from './use-placing';
import { useSetupDraft } from './use-setup-draft';
import { useTargeting } from './use-targeting';

const TABS = (['Cars', 'Targets', 'Options'] as const).map((tab) => ({ value: tab, label: tab }));
const MOST_WARNINGS = 10;

interface SetupFormProps {
  layout: Layout;
  begin: () => Plan;
  /** Tells this setup's draft from those of the layout's other plans. */
  draftName?: string;
}

export function SetupForm({ layout, begin, draftName }: SetupFormProps): ReactElement {
  const library = useLibrary();
  const names = usePlanNames(layout.id);
  const [initial] = useState(begin);
  const setup = useSetupDraft(draftKeys.setup(layout.id, draftName), layout, initial);
  const { draft, change } = setup;
  const { start, targets } = draft;
  const asked = useLocalSearchParams<{ tab?: string }>().tab;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>(
    asked !== 'Cars' && placedCars(initial.start).length > 0 ? 'Targets' : 'Cars',
  );
  const release = useLeaveGuard(setup.hasChanges, setup.forget);
  const job = { layout, rules: rulesOf(draft), state: start, targets };
  const placing = usePlacing(job, (next, words) => change({ start: next }, words));
  const targeting = useTargeting(layout, draft, (next, words) => change({ targets: next }, words));

  const placed = new Set(placedCars(start));
  const tray = layout.cars.map(({ id }) => id).filter((id) => !placed.has(id));
  const name = parseName(draft.name, LIMITS.planName, isAmong(names, initial.name));

  const overfull = findOverfull(job).map((fault) => describeBlocked(layout, fault));
  const obstacles = findObstacles(job);
  const [warning, ...moreWarnings] = [
    ...overfull,
    ...obstacles.map((obstacle) => describeObstacle(layout, obstacle)),
  ];
  // A plan that needs review keeps its overfull start, and its name and targets can still be edited.
  const isBlocked =
    overfull.length > 0 && !(initial.moves.length > 0 && sameState(initial.start, start));

  async function save(): Promise<void> {
    if (!name.ok) return setTab('Options');
    if (placed.size === 0) {
      setTab('Cars');
      return showProblem('Place at least one car on a track first');
    }
    const saved = await saveSetup(library, { ...draft, name: name.value }, initial, names);
    if (!saved) return;
    setup.forget();
    release();
    showInPlanner(saved.id);
  }

  const copyStart = (plan: Plan): void =>
    void change({ start: plan.start }, `Cars placed as in ${quoted(plan.name)}`);
  const placingPrompt =
    placing.chosen.length > 0 ? (
      <Prompt
        warning={warning}
        text={`${countOf(placing.chosen.length, 'car')} chosen. Tap a track, or the car to stand in front of.`}
      >
        <Button label="Cancel" kind="quiet" onPress={() => placing.choose([])} />
      </Prompt>
    ) : (
      <Prompt
        warning={warning}
        text={
          layout.cars.length
            ? `Tap cars in order from ${termsFor(layout).firstEnd}, then their track. Or drag them.`
            : 'This layout has no cars yet. Add some in its editor.'
        }
      >
        {placed.size === 0 && <CopyStart layout={layout} onCopy={copyStart} />}
      </Prompt>
    );

  const screen = {
    title: 'Plan setup',
    subtitle: [draft.name, layout.name].map(isolated).join(' · '),
    parent: routes.plans(layout.id),
    actions: <HelpButton topic="setup" />,
  };
  const controls = (
    <>
      {warning && tab !== 'Cars' && (
        <Banner mood={overfull.length ? 'bad' : 'caution'} title={warning} />
      )}
      {tab === 'Cars' && placingPrompt}
      {tab === 'Targets' && <TargetingPrompt layout={layout} targeting={targeting} />}
      <Choice label="What to set up" caption={null} options={TABS} value={tab} onChange={setTab} />
      <ButtonRow>
        {tab !== 'Options' && (
          <Button
            label="Undo"
            name="Undo last change"
            icon="undo"
            repeats
            disabled={!setup.undo}
            onPress={() => setup.undo?.()}
          />
        )}
        <Button
          label={initial.moves.length > 0 ? 'Save' : 'Start'}
          kind="signal"
          grow={1}
          disabled={isBlocked}
          onPress={() => void save()}
        />
      </ButtonRow>
      {targeting.edited !== null && (
        <TargetDialog
          layout={layout}
          carId={targeting.edited}
          target={targets.find(({ carId }) => carId === targeting.edited)}
          onSet={targeting.setTarget}
          onClose={() => targeting.setEdited(null)}
        />
      )}
    </>
  );

  if (tab === 'Options') {
    return (
      <Screen {...screen} footer={controls}>
        <SetupOptions
          layout={layout}
          draft={draft}
          nameError={name.ok ? null : describeNameFault(name.fault)}
          onChange={change}
        />
      </Screen>
    );
  }
  const isPlacing = tab === 'Cars';
  return (
    <BoardScreen
      {...screen}
      notice={setup.isRestored && <RestoredBanner onDiscard={setup.discard} />}
      board={{
        ...job,
        tray: isPlacing ? tray : undefined,
        chosen: isPlacing ? placing.chosen : undefined,
        input: isPlacing ? placing.input : targeting.input,
        verdictFor: (id) =>
          !isPlacing && id === targeting.trackId ? { fits: true, text: 'Send here' } : undefined,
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
