import { carsOn, type YardState } from '../state';
import type { Job, Target } from '../target';
import { LEAD } from './places';

export interface Rules {
  countLocoOnLead: boolean;
  /** Cars may wait on the lead: each move is then a pull (`to` the lead) or a push (`from` it). */
  holdOnLead: boolean;
}

export const DEFAULT_RULES: Rules = { countLocoOnLead: true, holdOnLead: false };

/** A deal's number counts on this order. */
export const EVERY_RULES = [true, false].flatMap((countLocoOnLead) =>
  [false, true].map((holdOnLead): Rules => ({ countLocoOnLead, holdOnLead })),
);

/** Whether steps made under one are steps under the other too, and count the same. */
export const sameStepKind = (a: Rules, b: Rules): boolean => a.holdOnLead === b.holdOnLead;

export const sameRules = (a: Rules, b: Rules): boolean =>
  sameStepKind(a, b) && a.countLocoOnLead === b.countLocoOnLead;

/** A plan's rules alone. The same rules give the same object, so React can compare them. */
export const rulesOf = (plan: Rules): Rules => EVERY_RULES.find((rules) => sameRules(rules, plan))!;

/** The rules without which cars could not start so, or end so. */
export const rulesNeededFor = (
  start: YardState,
  targets: readonly Target[] = [],
): Partial<Rules> =>
  carsOn(start, LEAD).length > 0 || targets.some(({ trackId }) => trackId === LEAD)
    ? { holdOnLead: true }
    : {};

/** A switch that the user is offered. */
export interface RuleOption {
  key: keyof Rules;
  isOn: boolean;
  /** What keeps it from being changed. */
  fixedBy?: 'steps' | 'start' | 'targets';
}

export function optionsOf({ rules, state, targets }: Job, hasSteps: boolean): RuleOption[] {
  const byTargets = rulesNeededFor({}, targets).holdOnLead ? 'targets' : undefined;
  const bySetup = rulesNeededFor(state).holdOnLead ? 'start' : byTargets;
  return [
    { key: 'countLocoOnLead', isOn: rules.countLocoOnLead },
    { key: 'holdOnLead', isOn: rules.holdOnLead, fixedBy: hasSteps ? 'steps' : bySetup },
  ];
}
