import { describeLengthFault, describeNameFault } from '@/wording/faults';
import { cm } from '@/wording/numbers';
import { isPrototype, SCALES } from '@/yard/convert';
import type { Car, Track } from '@/yard/layout';
import { CLEARANCE_RANGE, parseLength } from '@/yard/length';
import { LIMITS } from '@/yard/limits';
import { nameKey, parseName, parseTrackName, trackNameKey } from '@/yard/names';
import { succeed } from '@/yard/result';
import { couplerAllowance } from '../jmri/railway';
import type { LooksReader } from '../looks/looks';
import { describeLostDigits, roadNumber } from '../road-numbers';
import { shortLabels } from '../short-names';
import { lengthKey, ROLES, type Answers } from './answers';
import type { Column } from './columns';
import { isLikely, readLength } from './lengths';
import type { Roster } from './roster';
import { rowDoubts } from './row-doubts';
import { cellOf, lacksRoad, looksTextOf, type Settled } from './settle';
import type { Row } from './table';

export type NewCar = Omit<Car, 'id'>;
export type CarText = Record<'label' | 'length' | 'clearance', string>;
type Faults = Partial<Record<keyof CarText | 'row', string>>;

/** What the layout has already. */
export interface Existing {
  cars: readonly NewCar[];
  tracks: readonly Pick<Track, 'name' | 'length'>[];
  /** 0 where there is no lead, so that a track may have its name. */
  leadLength?: number;
}

export type PreviewRow = { row: Row; text: CarText; looks: ReturnType<LooksReader['looksOf']> } & (
  | { fate: 'heading' | 'left-out' }
  /** A track has its name as the label, and no clearance. */
  | { fate: 'added' | 'known'; car: NewCar }
  | { fate: 'bad'; faults: Faults; mayRound: boolean; isRepeat: boolean }
);

export function labelOf(row: Row, columns: Record<'label' | 'number', Column | null>): string {
  const name = cellOf(row, columns.label);
  // A name as short as "1.0" is likelier meant than a road number.
  const label = name.length > 4 ? roadNumber(name) : name;
  const number = roadNumber(cellOf(row, columns.number));
  return number.startsWith(`${label} `) ? number : `${label} ${number}`.trim();
}

/** Every row's name. A road that is written once, over several rows, may be carried down. */
function namesOf({ rows, body }: Roster, { columns }: Settled, fillsDown = false): string[] {
  const cars = new Set(body);
  let above = '';
  return rows.map((row) => {
    if (!fillsDown || !cars.has(row)) return labelOf(row, columns);
    above = cellOf(row, columns.label) || above;
    return lacksRoad(row, columns)
      ? `${above} ${labelOf(row, columns)}`.trim()
      : labelOf(row, columns);
  });
}

/** Makes the function that reads a row's length and clearance. */
function measurer({ jmriColumns }: Roster, settled: Settled, answers: Answers) {
  const { units, columns } = settled;
  const isJmri =
    jmriColumns &&
    ROLES.every((role) => (jmriColumns[role] ?? columns[role]?.index) === columns[role]?.index);
  return (row: Row, text: CarText, rounds = answers.rounds) => {
    const scale = settled.scaleOf(row);
    const typed = [cellOf(row, columns.type), ''].map((type) => answers.lengths?.[lengthKey(type)]);
    const unit = units.length === 'prototype mm' ? null : units.length;
    const hasCouplers = isJmri && isPrototype(unit) && scale && scale !== 'model';
    const gapUnit = columns.clearance ? units.clearance : 'cm';
    return {
      length: text.length
        ? readLength(text.length, { unit: units.length, scale, rounds })
        : parseLength(typed.find((each) => each?.trim()) ?? ''),
      clearance: text.clearance
        ? readLength(text.clearance, { unit: gapUnit, scale, rounds }, CLEARANCE_RANGE)
        : succeed(hasCouplers ? couplerAllowance(unit, SCALES[scale]) : 0),
    };
  };
}

/** Makes the function that finds what the layout has under a name. */
function finder(present: readonly NewCar[], keyOf: (name: string) => string) {
  const byLabel = new Map(present.map((car) => [keyOf(car.label), car]));
  const byFullName = new Map(present.map((car) => [keyOf(car.fullName ?? car.label), car]));
  return (label: string, fullName?: string): NewCar | undefined =>
    byFullName.get(keyOf(fullName ?? label)) ?? byLabel.get(keyOf(label));
}

/** Every row as it will be stored. */
export function previewRoster(
  roster: Roster,
  settled: Settled,
  answers: Answers,
  existing: Existing,
  { looksOf }: LooksReader,
): PreviewRow[] {
  const { subject, columns } = settled;
  const isOfCars = subject === 'car';
  const keyOf = isOfCars ? nameKey : trackNameKey;
  const present: readonly NewCar[] = isOfCars
    ? existing.cars
    : existing.tracks.map(({ name, length }) => ({ label: name, length, clearance: 0 }));
  const find = finder(present, keyOf);
  const measure = measurer(roster, settled, answers);
  const doubtAbout = rowDoubts(roster, settled);
  const body = new Set(roster.body);
  const isLeftOut = (row: Row): boolean => answers.mends?.[row.number]?.isLeftOut ?? !body.has(row);
  const names = namesOf(roster, settled, answers.fillsDown);
  const mendedLabels = Object.values(answers.mends ?? {}).flatMap(({ label }) => label ?? []);
  // A car stored with no full name may be one of these, so its label is not avoided.
  const short = shortLabels(
    names.filter(
      (name, at) => isOfCars && !isLeftOut(roster.rows[at]!) && !describeLostDigits(name),
    ),
    [...present.flatMap((car) => (car.fullName ? car.label : [])), ...mendedLabels],
  );
  const seen = new Set<string>();

  return roster.rows.map((row, at): PreviewRow => {
    const name = names[at]!;
    const mend = answers.mends?.[row.number];
    const text = {
      label: mend?.label ?? short.get(name) ?? name,
      length: mend?.length ?? cellOf(row, columns.length),
      clearance: mend?.clearance ?? cellOf(row, columns.clearance),
    };
    const looks = {
      ...looksOf(looksTextOf(row, settled, mend)),
      ...(mend?.kind && { kind: mend.kind }),
      ...(mend?.colour && { colour: mend.colour }),
    };
    const read = { row, text, looks };
    if (isLeftOut(row)) return { ...read, fate: roster.headings.has(row) ? 'heading' : 'left-out' };

    const fullName = short.has(name) ? name : cellOf(row, columns.fullLabel) || undefined;
    const isRepeat = (key: string): boolean => seen.size === seen.add(key).size;
    const label = isOfCars
      ? parseName(text.label, LIMITS.carLabel, isRepeat)
      : parseTrackName(text.label, isRepeat, existing.leadLength !== 0);
    const { length, clearance } = measure(row, text);
    const faults: Faults = {};
    if (!label.ok) faults.label = describeNameFault(label.fault, isOfCars ? 'label' : 'name');
    if (`${text.label}${fullName ?? ''}`.includes('\n') && !mend?.label)
      faults.label = 'Take out the line break';
    const lostDigits = describeLostDigits(text.label);
    if (lostDigits) faults.label = lostDigits;
    if (!length.ok) faults.length = describeLengthFault(length.fault);
    if (!clearance.ok) faults.clearance = describeLengthFault(clearance.fault);
    const doubt = mend ? undefined : doubtAbout(row);
    if (doubt) faults.row = doubt;

    // A row with no length of its own has nothing to differ in.
    const twin = label.ok && (mend?.label ? find(label.value) : find(label.value, fullName));
    if (twin && (!text.length || (length.ok && length.value === twin.length))) {
      return { ...read, fate: 'known', car: twin };
    }
    if (twin && length.ok) faults.label = `The layout has it already, but ${cm(twin.length)} long`;
    if (label.ok && length.ok && clearance.ok && Object.keys(faults).length === 0) {
      const sizes = { length: length.value, clearance: clearance.value };
      return {
        ...read,
        fate: 'added',
        car: { label: label.value, ...sizes, ...(fullName && { fullName }), ...looks },
      };
    }
    const rounded = measure(row, text, true);
    const mayRound =
      !(length.ok && clearance.ok) &&
      rounded.clearance.ok &&
      rounded.length.ok &&
      isLikely(rounded.length.value, subject);
    return {
      ...read,
      fate: 'bad',
      faults,
      mayRound,
      isRepeat: !lostDigits && !label.ok && label.fault.kind === 'taken',
    };
  });
}
