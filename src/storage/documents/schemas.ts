import { toJsonSchema } from '@valibot/to-json-schema';
import type { RxJsonSchema } from 'rxdb/plugins/core';
import * as v from 'valibot';
import { CarRecord } from '@/records/layout';
import { PlanRecord, TargetRecord } from '@/records/plan';
import { layoutEntries } from './layout-documents';

const key = v.pipe(v.string(), v.maxLength(400));
const text = v.string();

function collection(
  entries: v.ObjectEntries,
  indexes: string[] = [],
): { schema: RxJsonSchema<Record<string, unknown>> } {
  const document = v.object({ ...entries, id: key, format: v.number(), checksum: v.number() });
  // Rules that are code, such as a name's, have no JSON schema.
  const { properties, required } = toJsonSchema(document, { errorMode: 'ignore' });
  const fields = { properties, required } as Pick<RxJsonSchema<object>, 'properties'>;
  // RxDB keeps each version's documents apart. Here each document says its own format instead.
  return { schema: { version: 0, primaryKey: 'id', type: 'object', indexes, ...fields } };
}

/** RxDB's collections, with the JSON schemas of the declared records. */
export function collections() {
  const { layout, track } = layoutEntries();
  const { targets, ...plan } = PlanRecord.entries;
  return {
    layouts: collection(layout),
    tracks: collection({ layoutId: key, records: v.array(v.object(track)) }),
    cars: collection({ layoutId: key, records: v.array(CarRecord.schema) }),
    plans: collection(
      { ...plan, layoutId: key, generation: text, initialState: text, steps: text },
      ['layoutId'],
    ),
    targets: collection({ planId: key, records: v.array(TargetRecord.schema) }),
  };
}
