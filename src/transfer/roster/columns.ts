import { parseAmount, type Amount } from '@/yard/convert';
import { unitUnder, type Frame } from './frame';
import { readHeading, type Heading, type Topic } from './headings';

/** What a column's heading says, and what its first cells are like. */
export interface Column extends Heading {
  index: number;
  /** Its heading, or "Column 3". */
  title: string;
  /** Its first cells that are filled. */
  cells: readonly string[];
  amounts: readonly Amount[];
  isNumeric: boolean;
  /** Its cells hold digits, as "SP 4522" does and "Boxcar" does not. */
  hasFigures: boolean;
  isDistinct: boolean;
  /** Small whole numbers, no two alike, that may only count the rows. */
  isCounter: boolean;
  /** 1, 2, 3 and so on. */
  isRowNumber: boolean;
}

const SAMPLE = 60;

export const isMost = (some: readonly unknown[], all: readonly unknown[]): boolean =>
  some.length > 0 && some.length * 2 >= all.length;

/** The columns that hold anything. */
export function columnsOf({ header, unitsRow, body }: Frame): Column[] {
  const samples: string[][] = [];
  for (const row of body) {
    row.cells.forEach((cell, index) => {
      if (cell && (samples[index] ??= []).length < SAMPLE) samples[index]!.push(cell);
    });
  }
  return samples.flatMap((cells, index): Column => {
    const title = header?.cells[index] ?? '';
    const heading = readHeading(title);
    const withFigures = cells.filter((cell) => /[\d½¼¾０-９]/.test(cell));
    const amounts = withFigures.flatMap((cell) => parseAmount(cell) ?? []);
    const different = new Set(cells).size;
    const isCount = (cell: string): boolean =>
      /^(0|[1-9]\d*)\.?$/.test(cell) && Number(cell) <= body.length * 2 + 2;
    return {
      ...heading,
      unit: heading.unit ?? unitUnder(unitsRow?.cells[index]),
      index,
      title: title.replace(/\s+/g, ' ').slice(0, 40) || `Column ${index + 1}`,
      cells,
      amounts,
      isNumeric: isMost(amounts, cells),
      hasFigures: isMost(withFigures, cells),
      isDistinct: different >= cells.length * 0.8,
      isCounter: different === cells.length && cells.every(isCount),
      isRowNumber: cells.length > 2 && cells.every((cell, at) => Number(cell) === at + 1),
    };
  });
}

/** Those about any of these topics. `undefined` stands for a heading that is not known. */
export const about = (columns: readonly Column[], ...topics: (Topic | undefined)[]): Column[] =>
  columns.filter(({ topic }) => topics.includes(topic));

export const onlyOne = <Item>(items: readonly Item[]): Item | undefined =>
  items.length === 1 ? items[0] : undefined;
