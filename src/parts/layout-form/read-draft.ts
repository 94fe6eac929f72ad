import { describeLengthFault, describeNameFault } from '@/wording/faults';
import { tidyNote } from '@/yard/car-looks';
import type { Car, Layout, Spot, Stamp, Track } from '@/yard/layout';
import { CLEARANCE_RANGE, LENGTH_RANGE, parseLength, type Millimetres } from '@/yard/length';
import { LIMITS } from '@/yard/limits';
import { nameKey, parseName, parseTrackName, trackNameKey, type NameFault } from '@/yard/names';
import type { Result } from '@/yard/result';
import { changed, fieldKey, spotKey, type CarDraft, type Draft, type TrackDraft } from './draft';

export interface Reading {
  /** Sound only when there are no errors. */
  measured: Omit<Layout, keyof Stamp | 'createdAt' | 'updatedAt'>;
  /** By field key, from the top of the form. */
  errors: ReadonlyMap<string, string>;
}

/** Reads fields, and notes what is wrong with them. */
class Fields {
  readonly errors: [key: string, error: string][] = [];

  length(key: string, text: string, range = LENGTH_RANGE): Millimetres {
    const result = parseLength(text, range);
    if (!result.ok) this.errors.push([key, describeLengthFault(result.fault)]);
    return result.ok ? result.value : 0;
  }

  name(key: string, result: Result<string, NameFault>, noun?: 'label'): string {
    if (!result.ok) this.errors.push([key, describeNameFault(result.fault, noun)]);
    return result.ok ? result.value : '';
  }
}

/** Makes the reader of a list. It reads a row again only once that is changed, or its name is shared. */
function listReader<Row extends object, Value>(
  keyOf: (row: Row) => string,
  read: (row: Row, fields: Fields, isTaken: () => boolean) => Value,
): (rows: readonly Row[], into: Fields) => Value[] {
  function readRow(row: Row, isTaken: boolean) {
    const fields = new Fields();
    return { key: keyOf(row), value: read(row, fields, () => isTaken), errors: fields.errors };
  }
  const known = new WeakMap<Row, ReturnType<typeof readRow>>();
  return (rows, into) => {
    const counts = new Map<string, number>();
    const readings = rows.map((row) => {
      let reading = known.get(row);
      if (!reading) known.set(row, (reading = readRow(row, false)));
      counts.set(reading.key, (counts.get(reading.key) ?? 0) + 1);
      return reading;
    });
    return readings.map((reading, index) => {
      // Both of a pair show the error.
      const { value, errors } =
        counts.get(reading.key) === 1 ? reading : readRow(rows[index]!, true);
      if (errors.length > 0) into.errors.push(...errors);
      return value;
    });
  };
}

function readSpots({ id, spots = [] }: TrackDraft, fields: Fields): Spot[] {
  return spots.map((spot) => {
    const isTaken = (key: string): boolean =>
      spots.some((other) => other !== spot && nameKey(other.name) === key);
    const name = parseName(spot.name, LIMITS.spotName, isTaken);
    return { ...spot, name: fields.name(spotKey(id, spot.id), name) };
  });
}

const trackReader = (hasLead: boolean) =>
  listReader<TrackDraft, Track>(
    ({ name }) => trackNameKey(name),
    (track, fields, isTaken) => ({
      ...track,
      name: fields.name(fieldKey(track.id, 'name'), parseTrackName(track.name, isTaken, hasLead)),
      length: fields.length(fieldKey(track.id, 'length'), track.length),
      ...(track.spots && { spots: readSpots(track, fields) }),
    }),
  );

const [readYardTracks, readJoinedTracks] = [trackReader(true), trackReader(false)];

const readCars = listReader<CarDraft, Car>(
  ({ label }) => nameKey(label),
  ({ note, ...car }, fields, isTaken) => ({
    ...car,
    label: fields.name(
      fieldKey(car.id, 'label'),
      parseName(car.label, LIMITS.carLabel, isTaken),
      'label',
    ),
    length: fields.length(fieldKey(car.id, 'length'), car.length),
    clearance: fields.length(fieldKey(car.id, 'clearance'), car.clearance, CLEARANCE_RANGE),
    ...(note?.trim() && {
      note: fields.name(fieldKey(car.id, 'note'), parseName(tidyNote(note), LIMITS.carNote)),
    }),
  }),
);

export function readDraft(draft: Draft, isNameTaken?: (key: string) => boolean): Reading {
  const { name, loco, lead, tracks, cars, ...untyped } = draft;
  const fields = new Fields();
  const measured = {
    name: fields.name('name', parseName(name, LIMITS.layoutName, isNameTaken)),
    locoLength: fields.length('loco', loco),
    leadLength: lead === undefined ? 0 : fields.length('lead', lead),
    ...changed(untyped, {}),
    tracks: (lead === undefined ? readJoinedTracks : readYardTracks)(tracks, fields),
    cars: readCars(cars, fields),
  };
  return { measured, errors: new Map(fields.errors) };
}
