import { describeLengthFault, describeNameFault } from '@/wording/faults';
import { convertLength, isPrototype, SCALES, type Measure } from '@/yard/convert';
import type { Car } from '@/yard/layout';
import { CLEARANCE_RANGE } from '@/yard/length';
import { LIMITS } from '@/yard/limits';
import { nameKey, parseName } from '@/yard/names';
import { couplerAllowance } from '../jmri/railway';
import { labelProposer } from '../short-names';
import type { Columns } from './columns';
import type { Roster } from './roster';
import type { Row } from './table';

export type CarText = Record<'label' | 'length' | 'clearance', string>;

/** What the user has said about a roster. Rows go by their numbers. */
export interface Choices extends Measure {
  columns: Columns;
  leftOut: ReadonlySet<number>;
  mended: ReadonlyMap<number, CarText>;
}

export interface PreviewRow {
  row: Row;
  text: CarText;
  isLeftOut: boolean;
  /** The label in the file, where it had to be shortened. */
  longLabel?: string;
  faults: Partial<Record<keyof CarText | 'row', string>>;
  /** As it will be stored; null when it is left out or has a fault. */
  car: Omit<Car, 'id'> | null;
}

export const firstChoices = ({ shape, notCars }: Roster): Choices => ({
  columns: shape.columns,
  unit: shape.unit,
  scale: null,
  leftOut: notCars,
  mended: new Map(),
});

function textOf({ cells }: Row, columns: Columns): CarText {
  const cell = (index: number | null): string => cells[index ?? -1] ?? '';
  return {
    label: `${cell(columns.label)} ${cell(columns.number)}`.trim(),
    length: cell(columns.length),
    clearance: cell(columns.clearance),
  };
}

/** A row wider than this has probably been split at a decimal comma. */
function usualWidth({ rows, shape }: Roster, columns: Columns): number {
  if (shape.isJmri) return Infinity;
  const widths = rows.map(({ cells }) => cells.length).sort((a, b) => a - b);
  const used = Object.values(columns).map((index) => (index ?? 0) + 1);
  return Math.max(shape.header?.cells.length ?? widths[widths.length >> 1]!, ...used);
}

/** Every row as it will be stored. `taken` are the labels that the layout already has. */
export function previewRoster(
  roster: Roster,
  choices: Choices,
  taken: readonly string[],
): PreviewRow[] {
  const { columns, leftOut, mended, unit, scale } = choices;
  const { isJmri, clearanceUnit = unit } = roster.shape;
  const noClearance =
    isJmri && isPrototype(unit) && scale ? couplerAllowance(unit, SCALES[scale]) : 0;
  const width = usualWidth(roster, columns);
  const texts = roster.rows.map((row) => mended.get(row.number) ?? textOf(row, columns));
  const propose = labelProposer([...taken, ...texts.map(({ label }) => label.trim())]);
  const seen = new Set(taken.map(nameKey));

  return roster.rows.map((row, index): PreviewRow => {
    const text = texts[index]!;
    if (leftOut.has(row.number)) return { row, text, isLeftOut: true, faults: {}, car: null };
    const isMended = mended.has(row.number);
    const isRepeat = seen.size === seen.add(nameKey(text.label)).size;
    const short = isMended ? text.label : propose(text.label);
    const label = parseName(short, LIMITS.carLabel, () => isRepeat);
    const length = convertLength(text.length, choices);
    const clearance = text.clearance.trim()
      ? convertLength(text.clearance, { unit: clearanceUnit, scale }, CLEARANCE_RANGE)
      : ({ ok: true, value: noClearance } as const);

    const faults: PreviewRow['faults'] = {};
    if (!label.ok) faults.label = describeNameFault(label.fault, 'label');
    if (text.label.includes('\n')) faults.label = 'Take out the line break';
    if (!length.ok) faults.length = describeLengthFault(length.fault);
    if (!clearance.ok) faults.clearance = describeLengthFault(clearance.fault);
    if (!isMended && /^\d/.test(row.cells[width] ?? '')) {
      faults.row = 'It has more cells than the others, so a comma may have split a number';
    }
    const isSound = label.ok && length.ok && clearance.ok && Object.keys(faults).length === 0;
    return {
      row,
      text: { ...text, label: short },
      isLeftOut: false,
      longLabel: short === text.label ? undefined : text.label,
      faults,
      car: isSound
        ? { label: label.value, length: length.value, clearance: clearance.value }
        : null,
    };
  });
}
