import { changed, isObject, isSame, tidied, type Draft } from '@/parts/layout-form/draft';

/** A row with no id, such as a join, is known by what it says. */
const keyOf = (row: unknown): unknown => (isObject(row) && row.id) || JSON.stringify(row);

const byKey = (rows: unknown): Map<unknown, unknown> =>
  new Map(Array.isArray(rows) ? rows.map((row) => [keyOf(row), row]) : []);

/** `keys`, with each of the `others` that it lacks put before the one that followed it. */
function interleave(keys: readonly unknown[], others: readonly unknown[]): unknown[] {
  const leading = new Map(keys.map((key): [unknown, unknown[]] => [key, []]));
  const waiting: unknown[] = [];
  for (const key of others) {
    if (!leading.has(key)) waiting.push(key);
    else leading.get(key)!.push(...waiting.splice(0));
  }
  return [...keys.flatMap((key) => [...leading.get(key)!, key]), ...waiting];
}

function rebaseRows(baseRows: unknown, myRows: unknown, savedRows: unknown): unknown[] {
  const [base, mine, saved] = [byKey(baseRows), byKey(myRows), byKey(savedRows)];
  const shared = (a: typeof base, b: typeof base): unknown[] =>
    [...a.keys()].filter((key) => b.has(key));
  const isReordered = !isSame(shared(base, mine), shared(mine, base));
  const [first, second] = isReordered ? [mine, saved] : [saved, mine];
  return interleave([...first.keys()], [...second.keys()])
    .filter((key) => !base.has(key) || (mine.has(key) && saved.has(key)))
    .map((key) =>
      base.has(key)
        ? rebase(base.get(key), mine.get(key), saved.get(key))
        : (saved.get(key) ?? mine.get(key)),
    );
}

function rebase(base: unknown, mine: unknown, saved: unknown): unknown {
  if (isSame(mine, base)) return saved;
  if (isSame(saved, base)) return mine;
  if (Array.isArray(mine) || Array.isArray(saved)) return rebaseRows(base, mine, saved);
  if (!isObject(base) || !isObject(mine) || !isObject(saved)) return mine;
  // A field that was cleared is only in `base`.
  const names = Object.keys({ ...base, ...mine });
  const fields = names.map((name) => [name, rebase(base[name], mine[name], saved[name])]);
  return changed(saved, Object.fromEntries(fields));
}

/**
 * What was typed over `base`, typed over the layout as it is saved now. Without this, an old draft
 * would undo whatever has been saved since, such as cars imported from the home screen.
 */
export const rebaseDraft = (base: Draft, mine: Draft, saved: Draft): Draft =>
  tidied(rebase(base, mine, saved) as Draft);
