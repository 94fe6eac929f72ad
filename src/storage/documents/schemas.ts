import type { RxJsonSchema } from 'rxdb/plugins/core';

// RxDB refuses a database whose schemas differ from these, so any change here is a new format.

const key = { type: 'string', maxLength: 400 };
const text = { type: 'string' };
const number = { type: 'number' };
const integer = { type: 'integer' };
const boolean = { type: 'boolean' };

const orNull = <Field extends { type: string }>(field: Field) => ({
  ...field,
  type: [field.type, 'null'],
});

const record = (properties: Record<string, object>) => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
});

const records = (properties: Record<string, object>) => ({
  type: 'array',
  items: record(properties),
});

function collection(
  properties: Record<string, object>,
  indexes: string[] = [],
): { schema: RxJsonSchema<Record<string, unknown>> } {
  return {
    schema: { version: 0, primaryKey: 'id', indexes, ...record({ id: key, ...properties }) },
  };
}

export const collections = () => ({
  layouts: collection({
    name: text,
    locoLengthCm: number,
    leadTrackId: text,
    generation: text,
    createdAt: text,
    updatedAt: text,
  }),
  tracks: collection({
    layoutId: key,
    records: records({
      id: text,
      name: text,
      lengthCm: number,
      isLead: boolean,
      connectedToLead: boolean,
      sortIndex: integer,
    }),
  }),
  cars: collection({
    layoutId: key,
    records: records({ id: text, label: text, lengthCm: number, clearanceCm: number }),
  }),
  plans: collection(
    {
      layoutId: key,
      name: text,
      parentPlanId: orNull(text),
      branchedAtStep: orNull(integer),
      countLocoOnLead: boolean,
      holdOnLead: boolean,
      initialState: text,
      steps: text,
      par: orNull(record({ moves: integer, proven: boolean })),
      stepsRun: orNull(integer),
      generation: text,
      createdAt: text,
      updatedAt: text,
    },
    ['layoutId'],
  ),
  targets: collection({
    planId: key,
    records: records({ carId: text, targetTrackId: text, targetOrder: orNull(integer) }),
  }),
});
