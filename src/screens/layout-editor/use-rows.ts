import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { changed, fieldKey, withRow, type Draft } from '@/parts/layout-form/draft';
import type { Wanted } from '@/parts/layout-form/use-form';
import { useLibrary } from '@/storage/hooks';
import { carPart, deletePart, trackPart } from './deleting';
import type { DraftStore } from './draft-store';

type List = 'tracks' | 'cars';

interface InLayout {
  layoutId: string;
  store: DraftStore;
}

export interface ListCardProps extends InLayout {
  wanted: Wanted | undefined;
  goTo(key: string): void;
}

export interface RowProps extends InLayout {
  id: string;
  index: number;
}

/** All that a card follows, so that typing in one of its rows draws only that row again. */
export function useRowIds(store: DraftStore, list: List): { id: string }[] {
  const ids = useStore(
    store,
    useShallow(({ draft }) => draft[list].map(({ id }) => id)),
  );
  return ids.map((id) => ({ id }));
}

export const useFieldError = (store: DraftStore, id: string, field: string): string | undefined =>
  useStore(store, ({ errors }) => errors.get(fieldKey(id, field)));

interface Row<Item> {
  item: Item;
  change(change: Partial<Item>): void;
  remove(): void;
}

export function useRow<Name extends List>(
  { layoutId, store, id, index }: RowProps,
  list: Name,
): Row<Draft[Name][number]> {
  const library = useLibrary();
  const item = useStore(store, ({ draft }) => draft[list][index]!);
  return {
    item,
    change: (change) =>
      store.getState().edit((draft) => withRow(draft, list, id, (old) => changed(old, change))),
    remove() {
      const row = store.getState().draft[list][index]!;
      void deletePart({ library, layoutId, store }, 'label' in row ? carPart(row) : trackPart(row));
    },
  };
}
