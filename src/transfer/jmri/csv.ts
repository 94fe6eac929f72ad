import { nameKey } from '@/yard/names';
import { roadNumber } from '../road-numbers';
import { readHeading } from '../roster/headings';
import type { Row } from '../roster/table';
import {
  carLabel,
  isCloneNumber,
  type JmriCar,
  type JmriLocation,
  type JmriTrack,
} from './railway';

/** Headings are translated, so columns go by position. A track is two after its location. */
const JMRI_COLUMNS = {
  number: 0,
  road: 1,
  type: 2,
  length: 3,
  color: 5,
  location: 8,
  comment: 15,
  destination: 31,
} as const;

const { number, road, type, length, color, location, comment, destination } = JMRI_COLUMNS;

/** Those of the columns that a roster reads. */
export const JMRI_HEADINGS: Record<number, string> = {
  [number]: 'Number',
  [road]: 'Road',
  [type]: 'Type',
  [length]: 'Length',
  [color]: 'Color',
  [comment]: 'Comment',
};

const isCar = ({ cells }: Row): boolean => /^\d+([.,]0+)?$/.test(cells[length] ?? '');

/** Number, road and type, then a whole length. */
export function isJmriTable(rows: readonly Row[]): boolean {
  const cars = rows.filter(isCar);
  const isWord = (cell = ''): boolean => /[a-z]/i.test(cell);
  const typical = cars.filter(
    ({ cells }) => /^\d/.test(cells[number]!) && isWord(cells[road]) && isWord(cells[type]),
  );
  const above = rows.slice(0, rows.indexOf(cars[0]!));
  // Someone's own sheet gives itself away by a unit, or by headings in another order.
  const isOwnSheet = above.some(({ cells }) =>
    cells.some((cell, index) => {
      const heading = readHeading(cell);
      const isLength = heading.topic === 'length' && cells.length > 1;
      if (index === length && (heading.topic || heading.unit) && !isLength) return true;
      return heading.topic === 'clearance' || (isLength && (index !== length || heading.unit));
    }),
  );
  return !isOwnSheet && typical.length * 2 >= Math.max(rows.length - above.length, 1);
}

/** Only JMRI sets a dash between a location and its track. */
export const isJmriExport = (rows: readonly Row[]): boolean =>
  rows.some(({ cells }) => cells[location + 1] === '-');

/** The cars, and the locations and tracks that they name. `known` come from the XML, if chosen. */
export function readJmriTable(
  rows: readonly Row[],
  known: readonly JmriLocation[],
): { cars: JmriCar[]; locations: JmriLocation[] } {
  const byName = <Item extends { name: string }>(items: readonly Item[]): Map<string, Item> =>
    new Map(items.map((item) => [nameKey(item.name), item]));
  const locations = byName(known.map((each) => ({ ...each, tracks: byName(each.tracks) })));
  function placeAt({ cells }: Row, column: number): { locationId?: string; trackId?: string } {
    const [name, dash, trackName] = cells.slice(column, column + 3);
    if (!name || (dash ?? '-') !== '-') return {};
    const key = nameKey(name);
    const place = locations.get(key) ?? { id: `csv ${key}`, name, tracks: byName<JmriTrack>([]) };
    locations.set(key, place);
    if (!trackName) return { locationId: place.id };
    const unknown = { id: `${place.id}\n${trackName}`, name: trackName, length: null };
    const track = place.tracks.get(nameKey(trackName)) ?? unknown;
    place.tracks.set(nameKey(trackName), track);
    return { locationId: place.id, trackId: track.id };
  }
  // A heading has no digit where the number and the length go.
  const cars = rows
    .filter(({ cells }) => /\d/.test(`${cells[number]}${cells[length] ?? ''}`) && cells.length > 1)
    .filter(({ cells }) => !isCloneNumber(cells[number]!))
    .map((row) => ({
      label: carLabel(row.cells[road]!, roadNumber(row.cells[number]!)),
      looks: {
        kind: row.cells[type] ?? '',
        colour: row.cells[color] ?? '',
        note: row.cells[comment] ?? '',
      },
      arrival: 0,
      length: row.cells[length] ?? '',
      ...placeAt(row, location),
      destinationTrackId: placeAt(row, destination).trackId,
    }));
  const listed = [...locations.values()].map((each) => ({
    ...each,
    tracks: [...each.tracks.values()],
  }));
  return { cars, locations: listed };
}
