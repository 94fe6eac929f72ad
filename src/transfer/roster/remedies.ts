import { LIMITS } from '@/yard/limits';
import { nameKey, withSuffix } from '@/yard/names';
import type { Answers, Mend } from './answers';
import type { PreviewRow } from './preview';

function mending(
  { mends }: Answers,
  rows: readonly PreviewRow[],
  mendOf: (row: PreviewRow) => Mend,
): Answers {
  const changes = rows.map((each) => [
    each.row.number,
    { ...mends?.[each.row.number], ...mendOf(each) },
  ]);
  return { mends: { ...mends, ...Object.fromEntries(changes) } };
}

export const leavingBadRowsOut = (answers: Answers, rows: readonly PreviewRow[]): Answers =>
  mending(
    answers,
    rows.filter(({ fate }) => fate === 'bad'),
    () => ({ isLeftOut: true }),
  );

export const isRepeat = (row: PreviewRow): boolean => row.fate === 'bad' && row.isRepeat;

/** For several cars of one name: "Boxcar", "Boxcar~2" and so on. */
export function numberingRepeats(answers: Answers, rows: readonly PreviewRow[]): Answers {
  const taken = new Set(rows.map(({ text }) => nameKey(text.label)));
  const counts = new Map<string, number>();
  return mending(answers, rows.filter(isRepeat), ({ text }) => {
    let [label, count] = [text.label, counts.get(text.label) ?? 1];
    while (taken.has(nameKey(label)))
      label = withSuffix(text.label, `~${++count}`, LIMITS.carLabel);
    counts.set(text.label, count);
    taken.add(nameKey(label));
    return { label };
  });
}
