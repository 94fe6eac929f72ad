import { parseAmount, type Scale } from '@/yard/convert';
import type { Result } from '@/yard/result';
import type { LooksText } from '../looks/looks';
import { scaleCalled } from '../words';
import type { Answers, ColumnUnit, Mend, Role, Subject } from './answers';
import { about, onlyOne, type Column } from './columns';
import { areLikely, needsScale, unitOf } from './lengths';
import { clearanceUnit, findClearance, findLength, statedUnit } from './measures';
import { findNaming, findSubject, type Naming } from './naming';
import type { Roster } from './roster';
import type { Row } from './table';

type Measured = 'length' | 'clearance';

/** What the file leaves open. */
export type Doubt =
  | { kind: 'subject' }
  | { kind: 'column'; role: Measured; candidates: readonly Column[] }
  | { kind: 'naming'; candidates: readonly Naming[] }
  | { kind: 'blank-roads'; rows: readonly Row[] }
  | { kind: 'unit'; role: Measured; column: Column; mayBeNone?: boolean }
  | { kind: 'scale' };

/** How a roster is read: by the user's answers, and else by what the file says beyond doubt. */
export interface Settled {
  subject: Subject;
  columns: Record<Role | 'fullLabel' | 'mixedScales', Column | null>;
  units: Record<Measured, ColumnUnit | null>;
  /** Whether any length is the prototype's. */
  isScaled: boolean;
  scaleOf(row: Row): Answers['scale'];
  /** In the order to ask them. An answer may settle the later ones. */
  doubts: readonly Doubt[];
}

export const cellOf = ({ cells }: Row, column: Column | null): string =>
  cells[column?.index ?? -1] ?? '';

/** A kind or colour that is chosen for the row leaves the file's word for it unread. */
export const looksTextOf = (row: Row, { columns }: Settled, mend: Mend = {}): LooksText => ({
  kind: mend.kind === undefined ? cellOf(row, columns.kind) : '',
  colour: mend.colour === undefined ? cellOf(row, columns.colour) : '',
  note: mend.note ?? cellOf(row, columns.note),
});

export const lacksRoad = (row: Row, columns: Record<'label' | 'number', Column | null>): boolean =>
  !cellOf(row, columns.label) && /^\d/.test(cellOf(row, columns.number));

/** `layoutScale` is that of the layout that the rows will join. */
export function settle(roster: Roster, answers: Answers, layoutScale?: Scale): Settled {
  const doubts: Doubt[] = [];
  const doubt = (each: Doubt): null => (doubts.push(each), null);
  let free = roster.columns;
  const at = (index?: number | null): Column | null =>
    roster.columns.find((column) => column.index === index) ?? null;
  function take(role: Role, find: () => Column | null): Column | null {
    const column = answers[role] === undefined ? find() : at(answers[role]);
    free = free.filter((other) => other !== column);
    return column;
  }
  const orAsk = (role: Measured, found: Result<Column | null, Column[]>): Column | null =>
    found.ok ? found.value : doubt({ kind: 'column', role, candidates: found.fault });
  const amountsIn = (column: Column | null) =>
    roster.body.map((row) => parseAmount(cellOf(row, column)));

  const subject = answers.subject ?? findSubject(free) ?? doubt({ kind: 'subject' }) ?? 'car';

  const length = take('length', () => {
    const found = findLength(free, subject, Boolean(roster.header));
    const only = found.ok ? undefined : onlyOne(found.fault);
    // One tap says both that these are the lengths, and in what.
    return only && !statedUnit(only)
      ? doubt({ kind: 'unit', role: 'length', column: only, mayBeNone: true })
      : orAsk('length', found);
  });
  const lengths = amountsIn(length);
  function lengthUnit(column: Column): ColumnUnit | null {
    const stated = statedUnit(column);
    const isBare = lengths.some((amount) => amount && !amount.unit);
    if (!isBare) return stated ?? null;
    const isHeld = column.unit && stated && areLikely(column.amounts, stated, subject);
    return isHeld ? stated : doubt({ kind: 'unit', role: 'length', column });
  }
  const unit = length && (answers.units?.[length.index] ?? lengthUnit(length));

  const scaleColumn = onlyOne(about(free, 'scale')) ?? null;
  const namedScale = (row: Row): Scale | undefined =>
    scaleColumn ? scaleCalled(cellOf(row, scaleColumn)) : length?.scale;
  // One answer cannot stand for cars that the file puts in different scales.
  const kinds = new Set(roster.body.map((row) => namedScale(row) ?? cellOf(row, scaleColumn)));
  kinds.delete('');
  const mixedScales = kinds.size > 1 ? scaleColumn : null;
  const scaleOf = (row: Row): Answers['scale'] =>
    mixedScales ? (namedScale(row) ?? answers.scale) : (answers.scale ?? namedScale(row));
  const scaled = roster.body.filter((_, n) => lengths[n] && needsScale(unitOf(lengths[n], unit)));
  const isOpen = (row: Row): boolean =>
    !scaleOf(row) || (!mixedScales && scaleOf(row) !== (layoutScale ?? scaleOf(row)));
  if (!answers.scale && scaled.some(isOpen)) doubt({ kind: 'scale' });

  const found = findNaming(
    free.filter(({ index }) => index !== answers.clearance),
    subject,
  );
  const label = take('label', () =>
    found.ok ? found.value.label : doubt({ kind: 'naming', candidates: found.fault }),
  );
  const number = take('number', () =>
    found.ok && found.value.label === label ? found.value.number : null,
  );

  const roadless = roster.body.slice(1).filter((row) => lacksRoad(row, { label, number }));
  if (label && roadless.length > 0 && answers.fillsDown === undefined)
    doubt({ kind: 'blank-roads', rows: roadless });

  const clearance =
    subject === 'car'
      ? take('clearance', () => orAsk('clearance', findClearance(free, length)))
      : null;
  const gapUnit =
    clearance &&
    (answers.units?.[clearance.index] ??
      clearanceUnit(clearance, unit) ??
      doubt({ kind: 'unit', role: 'clearance', column: clearance }));
  const isGapScaled = amountsIn(clearance).some(
    (each) => each?.value && needsScale(unitOf(each, gapUnit)),
  );
  if (isGapScaled && scaled.length === 0 && !answers.scale) doubt({ kind: 'scale' });

  const type = take('type', () => about(free, 'type')[0] ?? null);
  const fullLabel = label?.topic === 'label' ? (about(free, 'fullLabel')[0] ?? null) : null;
  // A label such as "Tank 1" gives no kind unasked, or an export would not come back as it was.
  function looks(role: keyof Roster['looksColumns']): Column | null {
    if (subject !== 'car') return null;
    if (answers[role] !== undefined) return at(answers[role]);
    return roster.looksColumns[role].find((each) => each !== label && each !== number) ?? null;
  }
  const [kind, colour, note] = [looks('kind'), looks('colour'), looks('note')];
  return {
    subject,
    columns: { label, number, length, clearance, type, kind, colour, note, fullLabel, mixedScales },
    units: { length: unit, clearance: gapUnit },
    isScaled: scaled.length > 0 || isGapScaled,
    scaleOf,
    doubts,
  };
}
