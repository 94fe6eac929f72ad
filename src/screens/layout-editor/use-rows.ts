import { useCallback, type Dispatch, type SetStateAction } from 'react';
import type { Wanted } from '@/screens/shared/layout-form/use-form';
import { useLibrary } from '@/storage/hooks';
import type { Library } from '@/storage/library-types';
import { confirm } from '@/ui/confirm';
import { showProblem } from '@/ui/toast';
import { listOf } from '@/wording/names';
import { usesCar, usesTrack } from '@/yard/plan';
import type { Draft } from '@/screens/shared/layout-form/draft';

export interface ListCardProps<Item> {
  layoutId: string;
  items: readonly Item[];
  setDraft: Dispatch<SetStateAction<Draft>>;
  errors: ReadonlyMap<string, string>;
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

/** Handlers that never change, so that a key press redraws one row. */
export function useRows(
  layoutId: string,
  list: List,
  setDraft: Dispatch<SetStateAction<Draft>>,
): Record<'onChange' | 'onDelete', (item: { id: string }) => void> {
  const library = useLibrary();
  const onChange = useCallback(
    (item: { id: string }) =>
      setDraft((draft) => ({
        ...draft,
        [list]: draft[list].map((old) => (old.id === item.id ? item : old)),
      })),
    [list, setDraft],
  );
  const onDelete = useCallback(
    ({ id }: { id: string }) =>
      void mayDelete(library, layoutId, list, id).then(
        (isFree) =>
          isFree &&
          setDraft((draft) => ({ ...draft, [list]: draft[list].filter((old) => old.id !== id) })),
        () => showProblem('The plans could not be checked, so nothing was deleted'),
      ),
    [library, layoutId, list, setDraft],
  );
  return { onChange, onDelete };
}
