import { useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { now } from '@/device/stamp';
import { warningOn } from '@/parts/layout-form/basics';
import { fieldOrder, isKeyOf, type Draft } from '@/parts/layout-form/draft';
import { useForm, type Focus } from '@/parts/layout-form/use-form';
import { showProblem } from '@/ui/toast';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import type { Layout } from '@/yard/layout';
import type { Editing } from './deleting';
import { exportRoster } from './export-roster';

/** Next on the last car adds a row, which is no car until something is typed in it. */
function withoutSpareRow(draft: Draft, basedOn: Layout | undefined): Draft {
  const [before, last] = draft.cars.slice(-2);
  const isSpare =
    last?.label === '' &&
    !(last.kind ?? last.colour ?? last.note) &&
    last.length === before?.length &&
    last.clearance === before.clearance &&
    !basedOn?.cars.some(({ id }) => id === last.id);
  return isSpare ? { ...draft, cars: draft.cars.slice(0, -1) } : draft;
}

interface Saving extends Focus {
  /** Shows the first field that needs mending, if any does. */
  showMistake(): boolean;
  /** False when a field needs mending. */
  save(): boolean;
  /** Lets the screen be left with no question, and its draft kept. */
  release(): void;
  exportCars(): void;
}

/** The ways out of the editor, each of which first leads to any field that needs mending. */
export function useSaving(editing: Editing, basedOn: Layout | undefined, field?: string): Saving {
  const { library, layoutId: id, store } = editing;
  const hasChanges = useStore(store, (state) => state.hasChanges);

  const focus = useForm(() => fieldOrder(store.getState().draft), field);
  // The guard draws the navigator again, which need not hold up the key that set it.
  const release = useLeaveGuard(useDeferredValue(hasChanges), store.getState().forget);

  function showMistake(matters?: (key: string) => boolean): boolean {
    store.getState().edit((draft) => withoutSpareRow(draft, basedOn));
    return focus.refuse(
      [...store.getState().errors.keys()].filter((key) => !matters || matters(key)),
    );
  }

  function exportCars(): void {
    const { name, cars } = store.getState().draft;
    const isOfCar = (key: string): boolean => cars.some((car) => isKeyOf(car.id, key));
    if (!showMistake(isOfCar)) void exportRoster(name, store.getState().measured.cars);
  }

  function save(): boolean {
    if (showMistake()) return false;
    const { draft, measured, hasChanges: isChanged, forget } = store.getState();
    release();
    forget();
    if (!isChanged) return true;
    const warning = warningOn(draft);
    if (warning) showProblem(warning);
    const createdAt = basedOn?.createdAt ?? now();
    library.saveLayout({ ...measured, id, createdAt, updatedAt: now() }, basedOn);
    return true;
  }

  return { ...focus, showMistake, save, release, exportCars };
}
