import { SCALES } from '@/yard/convert';
import { succeed } from '@/yard/result';
import type { Reading } from '../refusal';
import { readRoster, type Roster } from '../roster/roster';
import { rowsOf } from '../roster/table';
import type { Railway } from './railway';

/** Cars that come with no tracks are a roster like any other. */
export function rosterOfRailway({ cars, unit, scale }: Railway): Reading<Roster> {
  const length = ['Length', unit && `(${unit})`, scale && `1:${SCALES[scale]}`].filter(Boolean);
  const rows = (cars ?? []).map(({ label, looks, length: size }) => [
    label,
    looks.kind,
    size,
    looks.colour,
    looks.note,
  ]);
  const roster = readRoster(
    rowsOf([['Label', 'Type', length.join(' '), 'Color', 'Comment'], ...rows]),
  );
  return roster.ok
    ? succeed({ ...roster.value, jmriColumns: { length: 2 }, possibleUnits: ['ft', 'm'] })
    : roster;
}
