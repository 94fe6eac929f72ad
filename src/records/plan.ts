import * as v from 'valibot';
import type { CarId, TrackId } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import type { LeadMove } from '@/yard/one-lead/move';
import type { Par, Plan } from '@/yard/plan';
import { isDrive, type Move } from '@/yard/rules';
import type { Setup } from '@/yard/setup/setup';
import type { Departure } from '@/yard/setup/trains';
import type { Target } from '@/yard/target';
import type { Drive } from '@/yard/track-plan/drive';
import { list, nullable, optional, plain, recordOf, writtenAs, type Field } from './field';
import { Flag, Id, isBuiltInKey, name, Text, Tick, Time, UNUSABLE_ID, wholeNumber } from './values';

const byTrack = <Value>(value: v.GenericSchema<Value>): Field<Record<TrackId, Value>> =>
  plain(
    v.pipe(
      // `record` would skip a key such as "constructor", and its cars with it.
      v.custom<Record<TrackId, Value>>(
        (record) => !Object.keys(Object(record)).some(isBuiltInKey),
        UNUSABLE_ID,
      ),
      v.record(Id.schema, value),
    ),
  );

const State = byTrack<readonly CarId[]>(v.array(v.string()));

const LeadMoveRecord = recordOf<LeadMove>()({
  from: writtenAs('fromTrackId', Text),
  to: writtenAs('toTrackId', Text),
  carIds: list(Text),
});

const DriveRecord = recordOf<Drive>()({
  go: plain(v.picklist(['left', 'right'])),
  line: plain<readonly TrackId[]>(
    v.pipe(v.array(v.string()), v.minLength(2, 'A move runs over two tracks or more')),
  ),
  leave: byTrack(wholeNumber(0, LIMITS.cars).schema),
});

type WrittenStep = ReturnType<typeof LeadMoveRecord.write | typeof DriveRecord.write>;

const hasLine = (step: unknown): step is ReturnType<typeof DriveRecord.write> =>
  'line' in Object(step);

export const StepRecord: Field<Move, WrittenStep> = {
  schema: v.lazy((step) => (hasLine(step) ? DriveRecord : LeadMoveRecord).schema),
  read: (step) => (hasLine(step) ? DriveRecord.read(step) : LeadMoveRecord.read(step)),
  write: (move) => (isDrive(move) ? DriveRecord.write(move) : LeadMoveRecord.write(move)),
};

export const TargetRecord = recordOf<Target>()({
  carId: Text,
  trackId: writtenAs('targetTrackId', Text),
  order: writtenAs('targetOrder', nullable(wholeNumber(1, LIMITS.cars))),
  block: optional(wholeNumber(1, LIMITS.cars)),
  spotId: optional(Text),
  fromRight: Tick,
});

const Departed = optional(
  list(recordOf<Departure>()({ trackName: name(LIMITS.trackName), carIds: list(Text) })),
);

/** Which layout it belongs to is told by where it is kept. */
export const PlanRecord = recordOf<Omit<Plan, 'layoutId'>>()({
  id: Id,
  name: name(LIMITS.planName),
  parentPlanId: nullable(Id),
  branchedAtStep: nullable(wholeNumber()),
  countLocoOnLead: Flag,
  holdOnLead: Flag,
  othersStay: Tick,
  locoAnywhere: Tick,
  departed: Departed,
  par: nullable(
    recordOf<Par>()({ moves: wholeNumber(), proven: Flag, dealNumber: optional(wholeNumber()) }),
  ),
  stepsRun: nullable(wholeNumber()),
  hasRunFurther: Tick,
  createdAt: Time,
  updatedAt: Time,
  start: writtenAs('initialState', State),
  targets: list(TargetRecord),
  moves: writtenAs('steps', list(StepRecord)),
});

/** A draft of a plan's setup: only what the user has changed, so that the rest follows the plan. */
export type SetupChanges = Partial<Setup>;

export const SetupChangesRecord = recordOf<SetupChanges>()({
  name: optional(Text),
  countLocoOnLead: optional(Flag),
  holdOnLead: optional(Flag),
  othersStay: optional(Flag),
  locoAnywhere: optional(Flag),
  departed: Departed,
  start: optional(State),
  targets: optional(list(TargetRecord)),
});
