import { fail, succeed, type Result } from '@/yard/result';
import { describeLostDigits, roadNumber } from '../road-numbers';
import type { Subject } from './answers';
import { about, isMost, onlyOne, type Column } from './columns';

/** The columns that make a label. */
export interface Naming {
  label: Column;
  number: Column | null;
}

const MOST_OFFERED = 6;

const alone = (label: Column): Naming => ({ label, number: null });

/** "14.5" or "25.00", but not a road number that was saved as "4522.0". */
const isFraction = (cell: string): boolean =>
  /[.,/]/.test(cell) && !/^\d{4,}$/.test(roadNumber(cell)) && !describeLostDigits(cell);

/** "4522" or "SP 4522", as against a price or a count. */
const mayIdentify = ({ hasFigures, isDistinct, isNumeric, cells }: Column): boolean =>
  hasFigures &&
  isDistinct &&
  (!isNumeric || (!cells.some(isFraction) && cells.some((c) => c.length > 1)));

const isWhole = ({ cells }: Column): boolean => cells.every((cell) => /^\d+$/.test(cell));

const hasMarks = (cell: string): boolean => /^[A-Z&]{2,6} \d/.test(cell);

const mayBeRoad = ({ hasFigures }: Column): boolean => !hasFigures;

/** The columns of the first of these topics that has any. */
const bestOf = (columns: readonly Column[], ...topics: Column['topic'][]): Column[] =>
  topics.map((topic) => about(columns, topic)).find(({ length }) => length > 0) ?? [];

/** Only where the headings leave one way to name the cars. */
function byHeadings(columns: readonly Column[]): Naming | undefined {
  const labels = about(columns, 'label');
  if (labels.length > 0) return labels.length === 1 ? alone(labels[0]!) : undefined;
  const ranks = ['carNumber', 'number', 'anyNumber'] as const;
  const telling = bestOf(
    columns.filter((c) => !c.isCounter || c.topic === 'carNumber'),
    ...ranks,
  );
  const numbers = telling.length > 0 ? telling : bestOf(columns, ...ranks);
  const roads = bestOf(columns, 'marks', 'road');
  const names = about(columns, 'name').filter(({ isCounter }) => !isCounter);
  const unknown = about(columns, undefined);
  const [number, road, name] = [onlyOne(numbers), onlyOne(roads), onlyOne(names)];
  // "No." may count the rows, or be a catalogue's number.
  const isWeak = number?.topic === 'anyNumber' || (number?.isCounter && number.topic === 'number');
  const isRivalled = [...names, ...unknown].some(mayIdentify);

  if (road && !mayBeRoad(road)) {
    return road.isDistinct && telling.length + names.length === 0 ? alone(road) : undefined;
  }
  if (number && !isWeak && isMost(number.cells.filter(hasMarks), number.cells))
    return alone(number);
  if (road && number) return isWeak && isRivalled ? undefined : { label: road, number };
  if (roads.length > 0) return undefined;
  if (name && telling.length === 0) {
    // "4522" may lack its road, and "Boxcar" its number. "SP 4522" is whole.
    const mayLack = name.isNumeric
      ? unknown.some(mayBeRoad)
      : !name.hasFigures && unknown.some(mayIdentify);
    return mayLack ? undefined : alone(name);
  }
  const isAlone = names.length === 0 && !unknown.some(mayBeRoad) && !(isWeak && isRivalled);
  return number && isAlone ? alone(number) : undefined;
}

/** The likeliest first: known headings, short marks, and a number that follows its road. */
function candidatesIn(columns: readonly Column[]): Naming[] {
  const topics = ['label', 'name', 'marks', 'road', 'carNumber', 'number', 'anyNumber'] as const;
  const usable = about(columns, ...topics, undefined);
  const figures = usable.filter(
    (column) => column.hasFigures && (column.topic || mayIdentify(column) || isWhole(column)),
  );
  const words = usable.filter(mayBeRoad);
  const namings = [
    ...words.flatMap((label) => figures.map((number) => ({ label, number }))),
    ...figures.filter((column) => column.topic || mayIdentify(column)).map(alone),
    ...words.filter(({ isDistinct }) => isDistinct).map(alone),
  ];
  const worth = (column: Column): number =>
    Number(Boolean(column.topic)) - 3 * Number(column.isCounter);
  const isMarks = ({ cells }: Column): boolean =>
    isMost(
      cells.filter((cell) => cell.length <= 6 && cell === cell.toUpperCase()),
      cells,
    );
  const score = ({ label, number }: Naming): number =>
    number
      ? worth(label) +
        worth(number) +
        2 * Number(isMarks(label) && number.isNumeric) +
        Number(number.index === label.index + 1)
      : 2 * worth(label) + (label.hasFigures && !label.isNumeric ? 2.5 : 0);
  return namings.sort((a, b) => score(b) - score(a)).slice(0, MOST_OFFERED);
}

/** A failure lists the ways to ask about. `columns` are those that no other role has. */
export function findNaming(columns: readonly Column[], subject: Subject): Result<Naming, Naming[]> {
  const track = subject === 'track' ? onlyOne(about(columns, 'track')) : undefined;
  const candidates = candidatesIn(columns);
  const naming = track ? alone(track) : (byHeadings(columns) ?? onlyOne(candidates));
  // 1, 2, 3 may only count the rows, whatever the heading over the words beside them.
  const mayCount = naming?.label.isCounter && !naming.number && naming.label.topic !== 'label';
  const words = columns.filter(({ isNumeric, isDistinct }) => !isNumeric && isDistinct);
  if (mayCount && !track && words.length > 0)
    return fail([...words.slice(0, MOST_OFFERED).map(alone), naming]);
  if (naming) return succeed(naming);
  return fail(candidates.length > 0 ? candidates : columns.slice(0, MOST_OFFERED).map(alone));
}

/** Tracks, where the headings name tracks and nothing could name a car. Null when both could be. */
export function findSubject(columns: readonly Column[]): Subject | null {
  const lengths = about(columns, 'length');
  const isOfTracks = lengths.length > 0 && lengths.every(({ isOfTrack }) => isOfTrack);
  if (!isOfTracks && about(columns, 'track').length === 0) return 'car';
  const ofCars = about(columns, 'label', 'marks', 'road', 'carNumber', 'number');
  const names = about(columns, 'name');
  if (isOfTracks) return ofCars.length > 0 ? null : 'track';
  // A numeric "Cars" may be how many each track holds.
  if (ofCars.length > 0 || names.some(({ isNumeric }) => !isNumeric)) return 'car';
  const others = about(columns, 'anyNumber', undefined).filter(
    (column) => column.isDistinct && !column.isCounter,
  );
  return others.length + names.length > 0 ? null : 'track';
}
