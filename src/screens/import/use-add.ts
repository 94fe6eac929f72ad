import { useState } from 'react';
import { useLibrary } from '@/storage/hooks';
import type { Library } from '@/storage/library-types';
import type { Arrival } from '@/transfer/arrivals';
import { showProblem, showToast } from '@/ui/toast';
import { quoted } from '@/wording/names';
import { countOf } from '@/wording/numbers';
import type { LayoutWithPlans } from '@/yard/plan';
import { arrivalsIn } from './arrivals';

function describeArrivals(arrivals: readonly Arrival[]): string {
  const added = arrivals.filter(({ fate }) => fate !== 'skipped');
  const [only] = added;
  if (!only) return 'Already here, so nothing was added';
  return `Added ${added.length > 1 ? countOf(added.length, 'layout') : quoted(only.item.layout.name)}`;
}

async function store(
  library: Library,
  items: readonly LayoutWithPlans[],
): Promise<LayoutWithPlans[]> {
  const arrivals = await arrivalsIn(library, items);
  const added = arrivals.filter(({ fate }) => fate !== 'skipped').map(({ item }) => item);
  if (added.length > 0) await library.addAll(added);
  showToast(describeArrivals(arrivals));
  return added;
}

/** Stores layouts, whole or not at all. `add` resolves to those that were new, or null on failure. */
export function useAdd(): {
  add(items: readonly LayoutWithPlans[]): Promise<LayoutWithPlans[] | null>;
  isAdding: boolean;
} {
  const library = useLibrary();
  const [isAdding, setAdding] = useState(false);
  function add(items: readonly LayoutWithPlans[]): Promise<LayoutWithPlans[] | null> {
    setAdding(true);
    return store(library, items).catch(() => {
      setAdding(false);
      showProblem('Could not save, so nothing was added. Free some storage and try again.');
      return null;
    });
  }
  return { add, isAdding };
}
