import { cm } from '@/wording/numbers';
import { SCALES, type Scale } from '@/yard/convert';
import { CLEARANCE_RANGE, LENGTH_RANGE } from '@/yard/length';
import { scaleName, UNIT_NAMES } from '../measure-names';
import { COLUMN_UNITS, type Answers } from './answers';
import type { Column } from './columns';
import { areLikely, isLikely, needsScale, readLength, type CellMeasure } from './lengths';
import { statedUnit } from './measures';
import { labelOf } from './preview';
import type { Roster } from './roster';
import type { Doubt, Settled } from './settle';

export interface Reply {
  label: string;
  /** What the first cells are, or would become. */
  detail?: string;
  /** It would give lengths that no model has. */
  isUnlikely?: boolean;
  answers: Answers;
}

export interface Question {
  title: string;
  detail?: string;
  replies: Reply[];
}

/** A scale to offer first, and the layout that has it. */
export interface KnownScale {
  name: string;
  scale?: Scale;
}

const SHOWN = 3;

export const firstCells = (cells: readonly string[]): string =>
  cells
    .slice(0, SHOWN)
    .map((cell) => cell.replace(/\s+/g, ' ').slice(0, 30))
    .join(' · ');

const converted = ({ cells }: Column, measure: CellMeasure, range = LENGTH_RANGE): number[] =>
  cells.slice(0, SHOWN).flatMap((cell) => {
    const length = readLength(cell, { ...measure, rounds: true }, range);
    return length.ok ? length.value : [];
  });

const likelyFirst = (replies: readonly Reply[]): Reply[] => [
  ...replies.filter(({ isUnlikely }) => !isUnlikely),
  ...replies.filter(({ isUnlikely }) => isUnlikely),
];

function askUnit(
  { role, column, mayBeNone }: Doubt & { kind: 'unit' },
  { subject }: Settled,
  { jmriColumns, possibleUnits }: Roster,
  answers: Answers,
  example: Scale,
): Question {
  const isLength = role === 'length';
  const units =
    possibleUnits ??
    (column.index === jmriColumns?.length
      ? [...new Set(['ft', 'm', ...COLUMN_UNITS] as const)]
      : COLUMN_UNITS);
  const range = isLength ? LENGTH_RANGE : CLEARANCE_RANGE;
  const replies = units.map((unit) => ({
    label: UNIT_NAMES[unit],
    detail: `${needsScale(unit) ? `In ${example}: ` : ''}${firstCells(converted(column, { unit, scale: example }, range).map(cm)) || 'Out of range'}`,
    isUnlikely: isLength ? !areLikely(column.amounts, unit, subject) : needsScale(unit),
    answers: { [role]: column.index, units: { ...answers.units, [column.index]: unit } },
  }));
  const none = { label: 'These are not lengths', answers: { length: null } };
  const stated = column.unit && statedUnit(column);
  const doubted = stated
    ? `\nThat is an odd size for a ${subject} in ${UNIT_NAMES[stated].toLowerCase()}.`
    : '';
  return {
    title: mayBeNone ? 'If these are lengths, in what unit?' : `What unit is the ${role} in?`,
    detail: `${column.title}: ${firstCells(column.cells)}${doubted}`,
    replies: likelyFirst([...replies, ...(mayBeNone ? [none] : [])]),
  };
}

function askScale({ columns, units, subject }: Settled, known: readonly KnownScale[]): Question {
  const role = columns.length ? 'length' : 'clearance';
  const column = columns[role]!;
  const owners = new Map(known.map(({ name, scale }) => [scale, name]));
  const offered = [column.scale, ...owners.keys()].flatMap((scale) => scale ?? []);
  const scales = new Set([...offered, ...(Object.keys(SCALES) as Scale[]), 'model' as const]);
  const replies = [...scales].map((scale) => {
    const lengths = converted(column, { unit: units[role], scale });
    const owner = scale !== 'model' && owners.get(scale);
    return {
      label: scaleName(scale),
      detail: [owner && `As in ${owner}`, firstCells(lengths.map(cm))].filter(Boolean).join('\n'),
      isUnlikely: !lengths.some((length) => isLikely(length, subject)),
      answers: { scale },
    };
  });
  const detail = `${column.title}: ${firstCells(column.cells)}`;
  return { title: 'What scale do you model in?', detail, replies: likelyFirst(replies) };
}

/** The first thing to ask, or null when nothing is open. */
export function questionFor(
  roster: Roster,
  settled: Settled,
  answers: Answers,
  known: readonly KnownScale[] = [],
): Question | null {
  const [doubt] = settled.doubts;
  const first = roster.body.slice(0, SHOWN);
  switch (doubt?.kind) {
    case undefined:
      return null;
    case 'subject':
      return {
        title: 'Are these cars or tracks?',
        detail: first.map(({ cells }) => firstCells(cells)).join('\n'),
        replies: [
          { label: 'Cars', answers: { subject: 'car' } },
          { label: 'Tracks', answers: { subject: 'track' } },
        ],
      };
    case 'column': {
      const { role, candidates } = doubt;
      const isLength = role === 'length';
      const none = isLength ? 'You type the lengths' : 'Cars get no clearance';
      return {
        title: isLength ? 'Which column is the length?' : 'Which column is the clearance?',
        detail: isLength ? undefined : 'That is the slack to allow for each car.',
        replies: [
          ...candidates.map(({ title, cells, index }) => ({
            label: title,
            detail: firstCells(cells),
            answers: { [role]: index },
          })),
          { label: 'None of these', detail: none, answers: { [role]: null } },
        ],
      };
    }
    case 'naming':
      return {
        title: `What are the ${settled.subject}s called?`,
        replies: doubt.candidates.map((naming) => ({
          label: [naming.label.title, naming.number?.title].filter(Boolean).join(' + '),
          detail: firstCells(
            roster.body
              .slice(0, 20)
              .map((row) => labelOf(row, naming))
              .filter(Boolean),
          ),
          answers: { label: naming.label.index, number: naming.number?.index ?? null },
        })),
      };
    case 'blank-roads':
      return {
        title: `Is a blank “${settled.columns.label?.title}” the one above it?`,
        detail: `It is blank for ${firstCells(doubt.rows.map((row) => labelOf(row, settled.columns)))}`,
        replies: [
          { label: 'Yes, use the one above', answers: { fillsDown: true } },
          { label: 'No, leave it blank', answers: { fillsDown: false } },
        ],
      };
    case 'unit':
      return askUnit(
        doubt,
        settled,
        roster,
        answers,
        known.find((each) => each.scale)?.scale ?? 'HO',
      );
    case 'scale':
      return askScale(settled, known);
  }
}
