import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import type { Damage, Library, LibraryState, PlanEntry } from './library-types';
import { byCreation, byLastChange } from './order';

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  const library = useContext(LibraryContext);
  if (!library) throw new Error('No library has been provided');
  return library;
}

function useSelected<Value>(select: (state: LibraryState) => Value): Value {
  return useStore(useLibrary().store, select);
}

/** The same array for as long as it holds the same items. */
function useList<Item>(select: (state: LibraryState) => Item[]): Item[] {
  return useSelected(useShallow(select));
}

export const useLayouts = (): Layout[] =>
  useList(({ layouts }) => [...layouts.values()].sort(byLastChange));

export const useLayout = (id: string | undefined): Layout | undefined =>
  useSelected(({ layouts }) => (id === undefined ? undefined : layouts.get(id)));

export const usePlanEntries = (layoutId: string | undefined): PlanEntry[] =>
  useList(({ planEntries }) =>
    [...planEntries.values()].filter((entry) => entry.layoutId === layoutId).sort(byCreation),
  );

/** Undefined while loading. Plans that do not exist are left out, and a failed load throws. */
export function usePlans(ids: readonly string[]): Plan[] | undefined {
  const library = useLibrary();
  const [failure, setFailure] = useState<{ error: unknown }>();
  const plans = useList((state) => ids.flatMap((id) => state.plans.get(id) ?? []));
  const unloaded = useList((state) =>
    ids.filter((id) => state.planEntries.has(id) && !state.plans.has(id)),
  );
  useEffect(() => {
    if (unloaded.length === 0) return;
    library.loadPlans(unloaded).catch((error: unknown) => setFailure({ error }));
  }, [library, unloaded]);
  if (failure) throw failure.error;
  return unloaded.length > 0 ? undefined : plans;
}

export const useUnsaved = (): ReadonlySet<string> => useSelected(({ unsaved }) => unsaved);

export const useDamaged = (): Damage[] => useList(({ damaged }) => [...damaged.values()]);

export const useWasEmptied = (): boolean => useSelected(({ wasEmptied }) => wasEmptied);
