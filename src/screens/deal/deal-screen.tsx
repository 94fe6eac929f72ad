import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useDealing } from '@/parts/deal/use-dealing';
import { describeDeal, KIND_NAMES, LEVEL_NAMES } from '@/parts/deal/words';
import { HelpButton } from '@/parts/navigation/help';
import { Missing } from '@/parts/navigation/missing';
import { routes } from '@/parts/navigation/routes';
import { BoardScreen } from '@/parts/plan-views/board-screen';
import { PlanGate } from '@/parts/plan-views/plan-gate';
import { EditLayoutButton, ReviewBanner } from '@/parts/plan-views/review-banner';
import { JOB_KINDS, LEVELS, type DealChoices } from '@/puzzles/deal/request';
import { spreadCars } from '@/puzzles/deal/spread';
import { useLayout, usePlanEntries, usePlans } from '@/storage/hooks';
import { Button, ButtonRow } from '@/ui/button';

import { Choice } from '@/ui/choice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import type { Layout } from '@/yard/layout';
import { isUnworkedDeal, type Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { DEFAULT_RULES, rulesNeededFor, rulesOf } from '@/yard/rules';
import { placedCars, type YardState } from '@/yard/state';
import type { Target } from '@/yard/target';
import { NumberDialog } from './number-dialog';
import { OptionsDialog } from './options-dialog';

const KINDS = JOB_KINDS.map((value) => ({ value, label: KIND_NAMES[value] }));
const LEVEL_OPTIONS = LEVELS.map((value) => ({ value, label: LEVEL_NAMES[value] }));
/** Of the window's height. With large text the choices scroll, and Deal stays in view. */
const CHOICES_SHARE = 0.4;
/** How far back the last plan that was worked is looked for. */
const NEWEST_PLANS = 10;
const NO_TARGETS: readonly Target[] = [];

function describeSpread({ cars }: Layout, state: YardState): string {
  const placed = placedCars(state).length;
  return placed < cars.length
    ? `${placed} of the ${cars.length} cars, leaving room to move`
    : 'With the cars spread over the tracks';
}

function Dealer({ layout, plan }: { layout: Layout; plan?: Plan }): ReactElement {
  const { isDealing, deal, dealNumber } = useDealing(layout, plan);
  const { height } = useWindowDimensions();
  const [dialog, setDialog] = useState<'options' | 'number' | null>(null);
  const [chosen, setChosen] = useState<DealChoices>({
    kind: 'train',
    level: 'medium',
    rules: rulesOf(plan ?? DEFAULT_RULES),
    isShuffled: false,
  });
  const choose = (change: Partial<DealChoices>): void => setChosen({ ...chosen, ...change });
  const { kind, level, isShuffled } = chosen;
  const state = useMemo(
    () => (plan ? replayPlan(layout, plan).end : spreadCars(layout)),
    [layout, plan],
  );
  const fault = plan && !isShuffled ? replayPlan(layout, plan).fault : null;
  const start = isShuffled ? {} : state;
  const rules = rulesOf({ ...chosen.rules, ...rulesNeededFor(start) });
  const choices = { ...chosen, rules };
  const origin = plan ? `From the end of ${plan.name}` : describeSpread(layout, state);

  const close = (): void => setDialog(null);

  return (
    <BoardScreen
      title="Deal a job"
      subtitle={isShuffled ? 'The cars will be placed afresh' : origin}
      parent={routes.plans(layout.id)}
      actions={<HelpButton topic="deal" />}
      notice={fault && <ReviewBanner layout={layout} fault={fault} />}
      board={{
        layout,
        rules: rulesOf({ ...rules, ...rulesNeededFor(state) }),
        state,
        targets: NO_TARGETS,
      }}
      controls={
        <>
          <ScrollView
            tabIndex={0}
            style={{ maxHeight: CHOICES_SHARE * height, flexShrink: 1 }}
            contentContainerStyle={{ gap: SPACE.s }}
          >
            <Choice
              caption={null}
              label="Job"
              options={KINDS}
              value={kind}
              onChange={(kind) => choose({ kind })}
            />
            <Text variant="small" tone="muted">
              {describeDeal(layout, choices)}
            </Text>
            <Choice
              caption={null}
              label="Level"
              options={LEVEL_OPTIONS}
              value={level}
              onChange={(level) => choose({ level })}
            />
          </ScrollView>
          <ButtonRow>
            <Button label="Options" kind="quiet" onPress={() => setDialog('options')} />
            <Button label="By number" kind="quiet" onPress={() => setDialog('number')} />
            {fault ? (
              <EditLayoutButton layout={layout} fault={fault} />
            ) : (
              <Button
                label={isDealing ? 'Dealing…' : 'Deal'}
                icon="deal"
                kind="signal"
                grow={1}
                disabled={isDealing}
                onPress={() => deal(state, choices)}
              />
            )}
          </ButtonRow>
          {dialog === 'options' && (
            <OptionsDialog
              yard={{ layout, rules, state: start }}
              isShuffled={isShuffled}
              onChange={choose}
              onClose={close}
            />
          )}
          {dialog === 'number' && (
            <NumberDialog layout={layout} state={state} onDeal={dealNumber} onClose={close} />
          )}
        </>
      }
    />
  );
}

/** Deals from the end of the plan that the route names, or else of the newest that is no idle deal. */
export function DealScreen(): ReactElement {
  const params = useLocalSearchParams<{ layout?: string; plan?: string }>();
  const layout = useLayout(params.layout);
  const newest = usePlans(
    usePlanEntries(params.layout)
      .slice(-NEWEST_PLANS)
      .map(({ id }) => id),
  );
  if (params.plan) return <PlanGate screen={Dealer} />;
  if (!layout) return <Missing what="layout" />;
  if (!newest) return <Screen title="Opening…" />;
  const last = newest.filter((plan) => !isUnworkedDeal(plan)).pop() ?? newest[0];
  return <Dealer layout={layout} plan={last} />;
}
