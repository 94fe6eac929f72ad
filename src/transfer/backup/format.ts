import * as v from 'valibot';
import { describeLengthFault, describeNameFault } from '@/wording/faults';
import { LEAD } from '@/yard/layout';
import { CLEARANCE_RANGE, LENGTH_RANGE, parseLength, type LengthRange } from '@/yard/length';
import { LIMITS } from '@/yard/limits';
import { parseName } from '@/yard/names';
import type { Result } from '@/yard/result';

export const FORMAT = 'shunting-planner-backup';
export const VERSION = 1;

/** Holds a value to the same rule, in the same words, as the field where it is typed. */
const asTyped = <Input, Output, Fault>(
  parse: (input: Input) => Result<Output, Fault>,
  describe: (fault: Fault) => string,
) =>
  v.rawTransform<Input, Output>(({ dataset, addIssue, NEVER }) => {
    const result = parse(dataset.value);
    if (result.ok) return result.value;
    addIssue({ message: describe(result.fault) });
    return NEVER;
  });

const name = (max: number) =>
  v.pipe(
    v.string(),
    asTyped((text: string) => parseName(text, max), describeNameFault),
  );

/** Centimetres in the file, and millimetres once read. */
const length = (range: LengthRange = LENGTH_RANGE) =>
  v.pipe(
    v.number(),
    asTyped((number: number) => parseLength(String(number), range), describeLengthFault),
  );

// Ids become object keys, database keys and parts of links.
const isId = (id: string): boolean =>
  /^[\w-]{1,100}$/.test(id) && id !== 'prototype' && !(id in Object.prototype);

const Id = v.pipe(v.string(), v.check(isId, 'Not a usable id'));
const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const Time = v.pipe(v.string(), v.isoTimestamp());

const PlanRecord = v.object({
  id: Id,
  name: name(LIMITS.planName),
  parentPlanId: v.nullable(Id),
  branchedAtStep: v.nullable(Count),
  countLocoOnLead: v.boolean(),
  holdOnLead: v.boolean(),
  initialState: v.pipe(
    // `record` would skip a key such as "constructor", and its cars with it.
    v.custom<Record<string, readonly string[]>>(
      (state) => Object.keys(Object(state)).every(isId),
      'Not a usable id',
    ),
    v.record(v.string(), v.array(v.string())),
  ),
  targets: v.array(
    v.object({
      carId: v.string(),
      targetTrackId: v.string(),
      targetOrder: v.nullable(v.pipe(Count, v.minValue(1), v.maxValue(LIMITS.cars))),
    }),
  ),
  steps: v.array(
    v.object({ fromTrackId: v.string(), toTrackId: v.string(), carIds: v.array(v.string()) }),
  ),
  par: v.nullable(v.object({ moves: Count, proven: v.boolean() })),
  stepsRun: v.nullable(Count),
  createdAt: Time,
  updatedAt: Time,
});

export const LayoutRecord = v.object({
  id: Id,
  name: name(LIMITS.layoutName),
  locoLengthCm: length(),
  leadLengthCm: length(),
  createdAt: Time,
  updatedAt: Time,
  tracks: v.array(
    v.object({
      id: v.pipe(Id, v.notValue(LEAD, 'This id belongs to the lead')),
      name: name(LIMITS.trackName),
      lengthCm: length(),
      connectedToLead: v.boolean(),
    }),
  ),
  cars: v.array(
    v.object({
      id: Id,
      label: name(LIMITS.carLabel),
      lengthCm: length(),
      clearanceCm: length(CLEARANCE_RANGE),
    }),
  ),
  plans: v.array(PlanRecord),
});

export type LayoutRecord = v.InferOutput<typeof LayoutRecord>;
export type PlanRecord = v.InferOutput<typeof PlanRecord>;
