import { changed, type CarDraft } from '@/parts/layout-form/draft';
import { showUndo } from '@/ui/undo';
import { countOf } from '@/wording/numbers';
import { TRAITS, type CarLooks } from '@/yard/car-looks';
import type { Edit } from './draft-store';

/** Changes these cars, with an offer of Undo that leaves any later typing alone. */
export function giveLooks(edit: Edit, cars: readonly CarDraft[], change: CarLooks): void {
  const before = new Map(cars.map((car) => [car.id, car]));
  const traits = TRAITS.filter((trait) => trait in change);
  const set = (sourceFor: (old: CarDraft) => CarLooks): void =>
    edit((draft) => ({
      ...draft,
      cars: draft.cars.map((car) => {
        const old = before.get(car.id);
        return old
          ? changed(car, Object.fromEntries(traits.map((trait) => [trait, sourceFor(old)[trait]])))
          : car;
      }),
    }));
  set(() => change);
  showUndo(`Changed ${countOf(cars.length, 'car')}`, () => set((old) => old), edit);
}
