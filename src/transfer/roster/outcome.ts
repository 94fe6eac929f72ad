import { countOf } from '@/wording/numbers';
import type { Scale } from '@/yard/convert';
import { LIMITS } from '@/yard/limits';
import type { Sheet } from '../files';
import { looksReader, type LooksReport, type LooksText } from '../looks/looks';
import type { Refusal } from '../refusal';
import type { Answers } from './answers';
import { onlyOne } from './columns';
import { previewRoster, type Existing, type NewCar, type PreviewRow } from './preview';
import { firstCells, questionFor, type KnownScale, type Question } from './questions';
import type { Roster } from './roster';
import { looksTextOf, settle, type Settled } from './settle';
import type { Row } from './table';

/** The layout that the rows will join. */
export type Destination = Existing & { scale?: Scale };
export const NEW_LAYOUT: Destination = { cars: [], tracks: [] };

/** The chosen sheet, as it is read so far. */
export interface Table {
  roster: Roster;
  settled: Settled;
  /** None while a question is open. */
  rows: readonly PreviewRow[];
  /** The rows that the file gives no length for. */
  unmeasured: readonly Row[];
  /** The file has no lengths, and too few are typed yet. */
  lacksLengths: boolean;
  /** Of the cars that are new. */
  looks: LooksReport;
}

export interface Outcome {
  question: Question | null;
  table?: Table;
  /** Why the chosen sheet cannot be used. */
  refusal?: Refusal;
  /** The cars, or the tracks, that are new. */
  added: readonly NewCar[];
  /** How many of them the layout has no room for. */
  excess: number;
  /** The one scale that they were converted by, for the layout to remember. */
  scale?: Scale;
  isReady: boolean;
}

const NOT_READY = { added: [], excess: 0, isReady: false };

const askSheet = (sheets: readonly Sheet[]): Question => ({
  title: 'Which sheet holds the cars?',
  replies: sheets.map(({ name, roster }) => ({
    label: name,
    detail: roster.ok
      ? `${countOf(roster.value.body.length, 'row')}: ${firstCells(roster.value.body[0]!.cells.filter(Boolean))}`
      : 'Too many rows',
    answers: { sheet: name },
  })),
});

/** All that follows from a file and the answers so far. Nothing is added while anything is open. */
export function outcomeOf(
  sheets: readonly Sheet[],
  answers: Answers,
  destination = NEW_LAYOUT,
  scales: readonly KnownScale[] = [],
): Outcome {
  const sheet = onlyOne(sheets) ?? sheets.find(({ name }) => name === answers.sheet);
  if (!sheet?.roster.ok) {
    const refusal = sheet?.roster.ok === false ? sheet.roster.fault : undefined;
    return { ...NOT_READY, question: askSheet(sheets), refusal };
  }
  const roster = sheet.roster.value;
  const settled = settle(roster, answers, destination.scale);
  const question = questionFor(roster, settled, answers, scales);
  const textsOf = (some: readonly Row[]): LooksText[] =>
    some.map((row) => looksTextOf(row, settled, answers.mends?.[row.number]));
  const looks = looksReader(textsOf(question ? [] : roster.body), answers.corrections);
  const rows = question ? [] : previewRoster(roster, settled, answers, destination, looks);
  const unmeasured = rows.filter(
    ({ fate, text }) => !text.length && (fate === 'added' || fate === 'bad'),
  );
  const lacksLengths =
    !settled.columns.length && unmeasured.some((row) => row.fate === 'bad' && row.faults.length);
  const added = rows.flatMap((row) => (row.fate === 'added' ? row.car : []));
  const kind = `${settled.subject}s` as const;
  const excess = Math.max(0, destination[kind].length + added.length - LIMITS[kind]);
  const scale = settled.isScaled
    ? onlyOne([...new Set(roster.body.map(settled.scaleOf))])
    : answers.scale;
  return {
    question,
    table: {
      roster,
      settled,
      rows,
      unmeasured: unmeasured.map(({ row }) => row),
      lacksLengths,
      looks: looks.report(textsOf(rows.flatMap(({ fate, row }) => (fate === 'added' ? row : [])))),
    },
    added,
    excess,
    scale: scale === 'model' ? undefined : scale,
    isReady: added.length > 0 && excess === 0 && !rows.some(({ fate }) => fate === 'bad'),
  };
}
