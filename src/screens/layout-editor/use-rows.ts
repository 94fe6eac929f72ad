import { useCallback } from 'react';
import { useStore } from 'zustand';
import { changed, type Draft } from '@/parts/layout-form/draft';
import type { Wanted } from '@/parts/layout-form/use-form';
import { useLibrary } from '@/storage/hooks';
import { deleteRow, type List } from './deleting';
import type { DraftStore, Edit } from './draft-store';

export interface ListCardProps {
  layoutId: string;
  store: DraftStore;
  wanted: Wanted | undefined;
  goTo(key: string): void;
}

export interface RowProps<Item> {
  item: Item;
  index: number;
  nameError?: string;
  lengthError?: string;
  onChange: (id: string, change: Partial<Item>) => void;
  onDelete: (id: string) => void;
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
        [list]: draft[list].map((old) => (old.id === id ? changed(old, change) : old)),
      })),
    [list, edit],
  );
  const onDelete = useCallback(
    (id: string) => void deleteRow({ library, layoutId, store }, list, id),
    [library, layoutId, store, list],
  );
  return { items, errors, edit, onChange, onDelete };
}
