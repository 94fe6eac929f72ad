import { changed, type Draft } from '@/parts/layout-form/draft';

function rebaseFields<Fields extends object>(base: Fields, mine: Fields, saved: Fields): Fields {
  // A field that was cleared is only in `base`.
  const names = Object.keys({ ...base, ...mine }) as (keyof Fields)[];
  const typed = names.flatMap((name) => (mine[name] === base[name] ? [] : [[name, mine[name]]]));
  return changed(saved, Object.fromEntries(typed));
}

function rebaseRows<Row extends { id: string }>(
  base: readonly Row[],
  mine: readonly Row[],
  saved: readonly Row[],
): Row[] {
  const byId = (rows: readonly Row[]): Map<string, Row> =>
    new Map(rows.map((row) => [row.id, row]));
  const [inBase, inMine, inSaved] = [byId(base), byId(mine), byId(saved)];
  const kept = saved.flatMap((row) => {
    const [was, typed] = [inBase.get(row.id), inMine.get(row.id)];
    if (!was) return row;
    return typed ? rebaseFields(was, typed, row) : [];
  });
  return [...kept, ...mine.filter(({ id }) => !inBase.has(id) && !inSaved.has(id))];
}

/**
 * What was typed over `base`, typed over the layout as it is saved now. Without this, an old draft
 * would undo whatever has been saved since, such as cars imported from the home screen.
 */
export const rebaseDraft = (base: Draft, mine: Draft, saved: Draft): Draft => ({
  ...rebaseFields(base, mine, saved),
  tracks: rebaseRows(base.tracks, mine.tracks, saved.tracks),
  cars: rebaseRows(base.cars, mine.cars, saved.cars),
});
