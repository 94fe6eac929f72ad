import * as v from 'valibot';
import { LIMITS } from '@/yard/limits';
import type { Par, Plan } from '@/yard/plan';
import type { Move, Rules } from '@/yard/rules';
import type { YardState } from '@/yard/state';
import type { Target } from '@/yard/target';
import { list, nullable, optional, plain, recordOf, writtenAs } from './field';
import { Flag, Id, isBuiltInKey, name, Text, Time, UNUSABLE_ID, wholeNumber } from './values';

const State = plain<YardState>(
  v.pipe(
    // `record` would skip a key such as "constructor", and its cars with it.
    v.custom<YardState>((state) => !Object.keys(Object(state)).some(isBuiltInKey), UNUSABLE_ID),
    v.record(Id.schema, v.array(v.string())),
  ),
);

export const StepRecord = recordOf<Move>()({
  from: writtenAs('fromTrackId', Text),
  to: writtenAs('toTrackId', Text),
  carIds: list(Text),
});

export const TargetRecord = recordOf<Target>()({
  carId: Text,
  trackId: writtenAs('targetTrackId', Text),
  order: writtenAs('targetOrder', nullable(wholeNumber(1, LIMITS.cars))),
});

/** Which layout it belongs to is told by where it is kept. */
export const PlanRecord = recordOf<Omit<Plan, 'layoutId'>>()({
  id: Id,
  name: name(LIMITS.planName),
  parentPlanId: nullable(Id),
  branchedAtStep: nullable(wholeNumber()),
  countLocoOnLead: Flag,
  holdOnLead: Flag,
  par: nullable(recordOf<Par>()({ moves: wholeNumber(), proven: Flag })),
  stepsRun: nullable(wholeNumber()),
  hasRunFurther: optional(plain(v.literal(true))),
  createdAt: Time,
  updatedAt: Time,
  start: writtenAs('initialState', State),
  targets: list(TargetRecord),
  moves: writtenAs('steps', list(StepRecord)),
});

/** A draft of a plan's setup: only what the user has changed, so that the rest follows the plan. */
export type SetupChanges = Partial<Rules & Pick<Plan, 'name' | 'start' | 'targets'>>;

export const SetupChangesRecord = recordOf<SetupChanges>()({
  name: optional(Text),
  countLocoOnLead: optional(Flag),
  holdOnLead: optional(Flag),
  start: optional(State),
  targets: optional(list(TargetRecord)),
});
