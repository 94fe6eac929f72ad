import * as v from 'valibot';

/** How a value of the app is written, in the database and in a backup alike. */
export interface Field<Value, Written = Value> {
  /** Checks the written form, and changes nothing in it. */
  schema: v.GenericSchema<Written>;
  read(written: Written): Value;
  write: (value: Value) => Written;
}

/** A value that is written as it is. */
export const plain = <Value>(schema: v.GenericSchema<Value>): Field<Value> => ({
  schema,
  read: (written) => written,
  write: (value) => value,
});

/** A field that is written under another name than the app's own. */
export const writtenAs = <Key extends string, Value, Written>(
  key: Key,
  field: Field<Value, Written>,
): Field<Value, Written> & { key: Key } => ({ ...field, key });

/** Left out when it has no value, so records from before it existed need no upgrade. */
export const optional = <Value, Written>(
  field: Field<Value, Written>,
): Field<Value | undefined, Written | undefined> => ({
  schema: v.optional(field.schema),
  read: (written) => (written === undefined ? undefined : field.read(written)),
  write: (value) => (value === undefined ? undefined : field.write(value)),
});

export const nullable = <Value, Written>(
  field: Field<Value, Written>,
): Field<Value | null, Written | null> => ({
  schema: v.nullable(field.schema),
  read: (written) => (written === null ? null : field.read(written)),
  write: (value) => (value === null ? null : field.write(value)),
});

export const list = <Value, Written>(
  item: Field<Value, Written>,
): Field<readonly Value[], Written[]> => ({
  schema: v.array(item.schema),
  read: (written) => written.map(item.read),
  write: (values) => values.map(item.write),
});

/** Optional properties too, so that the compiler names any that would not be stored. */
type FieldsOf<Value> = { [Key in keyof Required<Value>]: Field<Value[Key], unknown> };

type WrittenForm<Fields> = {
  [
    Key in keyof Fields as Fields[Key] extends { key: infer Other extends string } ? Other : Key
  ]: Fields[Key] extends { schema: v.GenericSchema<infer Written> } ? Written : never;
};

export interface RecordField<Value, Written> extends Field<Value, Written> {
  /** The schema of each field, by its written name. */
  entries: Record<keyof Written, v.GenericSchema>;
}

type Properties = Record<string, unknown>;

/** Declares a record, a field for each property of `Value`: `recordOf<Car>()({ id: Id, … })`. */
export const recordOf =
  <Value>() =>
  <Fields extends FieldsOf<Value>>(declared: Fields): RecordField<Value, WrittenForm<Fields>> => {
    const fields = Object.entries(
      declared as Record<string, Field<unknown> & { key?: string }>,
    ).map(([property, field]) => ({ key: property, ...field, property }));
    const entries = Object.fromEntries(fields.map(({ key, schema }) => [key, schema]));

    function read(written: Properties): Properties {
      const value: Properties = {};
      for (const field of fields) {
        if (written[field.key] !== undefined)
          value[field.property] = field.read(written[field.key]);
      }
      return value;
    }

    function write(value: Properties): Properties {
      const written: Properties = {};
      for (const field of fields) {
        const part = value[field.property];
        if (part !== undefined) written[field.key] = field.write(part);
      }
      return written;
    }

    const record = { entries, schema: v.object(entries), read, write };
    return record as unknown as RecordField<Value, WrittenForm<Fields>>;
  };
