import type { Draft } from '@/parts/layout-form/draft';
import type { Library } from '@/storage/library-types';
import { confirm } from '@/ui/confirm';
import { showProblem } from '@/ui/toast';
import { showUndo } from '@/ui/undo';
import { listOf, quoted } from '@/wording/names';
import { usesCar, usesTrack, type Plan } from '@/yard/plan';
import type { DraftStore } from './draft-store';

export type List = 'tracks' | 'cars';
type Row = Draft[List][number];

const NOUNS = { tracks: 'track', cars: 'car' };
const USES = { tracks: usesTrack, cars: usesCar };

const nameOf = (row: Row): string => ('label' in row ? row.label : row.name).trim();

function loadPlansOf(library: Library, layoutId: string): Promise<Plan[]> {
  const entries = [...library.store.getState().planEntries.values()];
  return library.loadPlans(
    entries.filter((each) => each.layoutId === layoutId).map(({ id }) => id),
  );
}

function putBack(store: DraftStore, list: List, row: Row, index: number): void {
  store.getState().edit((draft) => {
    const others = draft[list].filter(({ id }) => id !== row.id);
    return { ...draft, [list]: [...others.slice(0, index), row, ...others.slice(index)] };
  });
}

export interface Editing {
  library: Library;
  layoutId: string;
  store: DraftStore;
}

/** Deletes a track or a car with an offer of Undo, or says which plans use it. */
export async function deleteRow(editing: Editing, list: List, id: string): Promise<void> {
  const { library, layoutId, store } = editing;
  const plans = await loadPlansOf(library, layoutId).catch(() => undefined);
  if (!plans) return showProblem('The plans could not be checked, so nothing was deleted');
  const users = plans.filter((plan) => USES[list](plan, id));
  if (users.length > 0) {
    await confirm({
      title: `This ${NOUNS[list]} cannot be deleted`,
      message: `It is used by ${listOf(users.map(({ name }) => quoted(name)))}.`,
      confirm: 'OK',
      cancel: null,
    });
    return;
  }
  const { draft, edit } = store.getState();
  const index = draft[list].findIndex((row) => row.id === id);
  const row = draft[list][index];
  if (!row) return;
  edit((old) => ({ ...old, [list]: old[list].filter((other) => other !== row) }));
  const what = nameOf(row) ? `${NOUNS[list]} ${quoted(nameOf(row))}` : `a ${NOUNS[list]}`;
  showUndo(`Deleted ${what}`, () => putBack(store, list, row, index), store);
}

/** A draft from an earlier visit may delete a track or a car that a plan has since come to use. */
export async function keepUsedRows(editing: Editing, saved: Draft): Promise<void> {
  const { library, layoutId, store } = editing;
  const { draft } = store.getState();
  const deleted = (['tracks', 'cars'] as const).flatMap((list) => {
    const ids = new Set(draft[list].map(({ id }) => id));
    return saved[list].flatMap((row, index) => (ids.has(row.id) ? [] : { list, row, index }));
  });
  if (deleted.length === 0) return;
  // Should they not load, the library still keeps the layout that they need.
  const plans = await loadPlansOf(library, layoutId).catch(() => []);
  const used = deleted.filter(({ list, row }) => plans.some((plan) => USES[list](plan, row.id)));
  for (const { list, row, index } of used) putBack(store, list, row, index);
  const names = used.map(({ row }) => quoted(nameOf(row)));
  if (used.length > 0) showProblem(`A plan now uses ${listOf(names, 3)}, which cannot be deleted`);
}
