import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { newStamp } from '@/device/stamp';
import { dealJob, type Deal, type DealRefusal, type JobKind, type Level } from '@/puzzles/deal';
import { spreadCars } from '@/puzzles/spread';
import { BoardScreen } from '@/parts/plan-views/board-screen';
import { HelpButton } from '@/parts/navigation/help';
import { Missing } from '@/parts/navigation/missing';
import { PlanGate } from '@/parts/plan-views/plan-gate';
import { EditLayoutButton, ReviewBanner } from '@/parts/plan-views/review-banner';
import { routes, showInPlanner } from '@/parts/navigation/routes';
import { runSliced } from '@/device/run-sliced';
import { usePlanNames } from '@/parts/plan-views/use-plan-names';
import { useLayout, useLibrary, usePlanEntries, usePlans } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Screen } from '@/ui/screen';
import { showProblem } from '@/ui/toast';
import { termsFor, type Terms } from '@/wording/rules';
import type { Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { unusedName } from '@/yard/names';
import { newPlan, type Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import type { Result } from '@/yard/result';
import { DEFAULT_RULES, rulesOf } from '@/yard/rules';
import { placedCars, type YardState } from '@/yard/state';
import type { Target } from '@/yard/target';

const KINDS: Record<JobKind, string> = { train: 'Build a train', sort: 'Sort the yard' };
const LEVELS: Record<Level, string> = { easy: 'Easy', medium: 'Medium', hard: 'Hard' };
const refusalsIn = (terms: Terms): Record<DealRefusal, string> => ({
  'no-cars': 'There are no cars in the yard to deal a job with',
  'too-few-tracks': terms.tooFewTracks,
  'no-room': `No job was found: ${terms.noRoom}`,
});
const NO_TARGETS: readonly Target[] = [];

const optionsOf = <Key extends string>(
  labels: Record<Key, string>,
): { value: Key; label: string }[] =>
  (Object.keys(labels) as Key[]).map((value) => ({ value, label: labels[value] }));

function describeSpread({ cars }: Layout, state: YardState): string {
  const placed = placedCars(state).length;
  return placed < cars.length
    ? `${placed} of the ${cars.length} cars, leaving room to move`
    : 'With the cars spread over the tracks';
}

function Dealer({ layout, plan }: { layout: Layout; plan?: Plan }): ReactElement {
  const library = useLibrary();
  const names = usePlanNames(layout.id);
  const [kind, setKind] = useState<JobKind>('train');
  const [level, setLevel] = useState<Level>('medium');
  const [isDealing, setDealing] = useState(false);
  const fault = plan && replayPlan(layout, plan).fault;
  const yard = useMemo(() => {
    const rules = rulesOf(plan ?? DEFAULT_RULES);
    return { layout, rules, state: plan ? replayPlan(layout, plan).end : spreadCars(layout) };
  }, [layout, plan]);

  const finish = useEffectEvent((dealt: Result<Deal, DealRefusal>) => {
    setDealing(false);
    if (!dealt.ok) return showProblem(refusalsIn(termsFor(layout))[dealt.fault]);
    const name = unusedName(`${KINDS[kind]} (${level})`, names, LIMITS.planName);
    const job = newPlan(newStamp(), {
      ...yard.rules,
      ...dealt.value,
      layoutId: layout.id,
      name,
      start: yard.state,
    });
    library.savePlan(job);
    showInPlanner(job.id);
  });
  useEffect(() => {
    if (!isDealing) return;
    return runSliced(
      dealJob(yard, kind, level, Math.random),
      (latest) => latest.done && finish(latest.value),
    );
  }, [isDealing, yard, kind, level]);

  return (
    <BoardScreen
      title="Deal a job"
      subtitle={plan ? `From the end of ${plan.name}` : describeSpread(layout, yard.state)}
      parent={routes.plans(layout.id)}
      actions={<HelpButton topic="deal" />}
      notice={fault && <ReviewBanner layout={layout} fault={fault} />}
      board={{ ...yard, targets: NO_TARGETS }}
      controls={
        <>
          <Choice label="Job" options={optionsOf(KINDS)} value={kind} onChange={setKind} />
          <Choice label="Level" options={optionsOf(LEVELS)} value={level} onChange={setLevel} />
          {fault ? (
            <EditLayoutButton layout={layout} fault={fault} />
          ) : (
            <Button
              label={isDealing ? 'Dealing…' : 'Deal'}
              icon="deal"
              kind="signal"
              disabled={isDealing}
              onPress={() => setDealing(true)}
            />
          )}
        </>
      }
    />
  );
}

/** Deals from the end of the plan that the route names, or else of the layout's newest plan. */
export function DealScreen(): ReactElement {
  const params = useLocalSearchParams<{ layout?: string; plan?: string }>();
  const layout = useLayout(params.layout);
  const newest = usePlans(
    usePlanEntries(params.layout)
      .slice(-1)
      .map(({ id }) => id),
  );
  if (params.plan) return <PlanGate screen={Dealer} />;
  if (!layout) return <Missing what="layout" />;
  return newest ? <Dealer layout={layout} plan={newest[0]} /> : <Screen title="Opening…" />;
}
