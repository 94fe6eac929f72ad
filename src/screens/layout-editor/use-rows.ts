import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Wanted } from '@/screens/shared/layout-form/use-form';
import { useLibrary } from '@/storage/hooks';
import type { Library } from '@/storage/library-types';
import { confirm } from '@/ui/confirm';
import { showProblem } from '@/ui/toast';
import { listOf } from '@/wording/names';
import { usesCar, usesTrack } from '@/yard/plan';
import type { Draft } from '@/screens/shared/layout-form/draft';
import type { DraftStore, Edit } from './draft-store';

export interface ListCardProps {
  layoutId: string;
  store: DraftStore;
  wanted: Wanted | undefined;
  goTo(key: string): void;
}

type List = 'tracks' | 'cars';

/** Resolves to false, having said why, when a plan uses the track or car. */
async function mayDelete(
  library: Library,
  layoutId: string,
  list: List,
  id: string,
): Promise<boolean> {
  const entries = [...library.store.getState().planEntries.values()].filter(
    (entry) => entry.layoutId === layoutId,
  );
  const plans = await library.loadPlans(entries.map((entry) => entry.id));
  const users = plans.filter((plan) => (list === 'cars' ? usesCar : usesTrack)(plan, id));
  if (users.length === 0) return true;
  await confirm({
    title: `This ${list === 'cars' ? 'car' : 'track'} cannot be deleted`,
    message: `It is used by ${listOf(users.map(({ name }) => `“${name}”`))}.`,
    confirm: 'OK',
    cancel: null,
  });
  return false;
}

interface Rows<Name extends List> {
  items: Draft[Name];
  errors: ReadonlyMap<string, string>;
  edit: Edit;
  onChange(id: string, change: Partial<Draft[Name][number]>): void;
  onDelete(id: string): void;
}

/** Its handlers never change, so that a key press redraws one field. */
export function useRows<Name extends List>(
  { layoutId, store }: ListCardProps,
  list: Name,
): Rows<Name> {
  const items = useStore(store, ({ draft }) => draft[list]);
  const errors = useStore(store, (state) => state.errors);
  const edit = useStore(store, (state) => state.edit);
  const library = useLibrary();
  const onChange = useCallback(
    (id: string, change: object) =>
      edit((draft) => ({
        ...draft,
        [list]: draft[list].map((old) => (old.id === id ? { ...old, ...change } : old)),
      })),
    [list, edit],
  );
  const onDelete = useCallback(
    (id: string) =>
      void mayDelete(library, layoutId, list, id).then(
        (isFree) =>
          isFree &&
          edit((draft) => ({ ...draft, [list]: draft[list].filter((old) => old.id !== id) })),
        () => showProblem('The plans could not be checked, so nothing was deleted'),
      ),
    [library, layoutId, list, edit],
  );
  return { items, errors, edit, onChange, onDelete };
}
