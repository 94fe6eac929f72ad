import { colourCalled } from '../looks/colour-words';
import { kindInWords } from '../looks/kind-words';
import { kindsCalled, type LooksText } from '../looks/looks';
import type { Column } from './columns';

/** The columns that may give each thing, the best first. */
export type LooksColumns = Record<keyof LooksText, readonly Column[]>;

/** With no heading to go by, this share of a column's cells must be understood. */
const CONVINCING = 0.7;
const GLANCE = 8;

const shareOf = (cells: readonly string[], isKnown: (cell: string) => unknown): number => {
  const known = new Set([...new Set(cells)].filter(isKnown));
  return cells.filter((cell) => known.has(cell)).length / cells.length;
};

/** Nothing says what it holds, or it is a description, which may name both kind and colour. */
const isOpen = ({ topic, tells, isNumeric }: Column): boolean =>
  !isNumeric && (tells ? tells === 'description' : !topic || topic === 'name');

/** The share of an open column that is understood, or 0 where that does not convince. */
function shareByCells(column: Column, isKnown: (cell: string) => unknown): number {
  // A wide sheet has many such columns, and a glance rules out most.
  const isPossible = isOpen(column) && column.cells.slice(0, GLANCE).some(isKnown);
  const share = isPossible ? shareOf(column.cells, isKnown) : 0;
  return share >= CONVINCING ? share : 0;
}

/** Above 0 for a column that will do. */
function worthAsKind(column: Column): number {
  const { cells, tells, topic } = column;
  if (topic === 'type' || tells === 'kind') {
    const kinds = kindsCalled([...new Set(cells)]);
    // A column headed "Type" is offered even if nothing in it is understood, to be told by hand.
    return shareOf(cells, (cell) => kinds.get(cell)) + (topic === 'type' ? 0.1 : 0);
  }
  const share = shareByCells(column, kindInWords);
  // "Box 1" and "Box 2" may be where the cars are stored.
  const isOfCars = (): boolean =>
    cells.some((cell) => /car|wag/i.test(cell) || kindInWords(cell) !== 'boxcar');
  return share > 0 && isOfCars() ? share - 0.1 : 0;
}

const worthAsColour = (column: Column): number =>
  column.tells === 'colour'
    ? shareOf(column.cells, colourCalled) + 1
    : shareByCells(column, colourCalled);

const ranked = (columns: readonly Column[], worthOf: (column: Column) => number): Column[] =>
  columns
    .map((column) => ({ column, worth: worthOf(column) }))
    .filter(({ worth }) => worth > 0)
    .sort((a, b) => b.worth - a.worth)
    .map(({ column }) => column);

/** These are never asked about: a car does without them, and the preview shows what was taken. */
export const findLooksColumns = (columns: readonly Column[]): LooksColumns => ({
  kind: ranked(columns, worthAsKind),
  colour: ranked(columns, worthAsColour),
  note: columns.filter(({ tells }) => tells === 'note'),
});
