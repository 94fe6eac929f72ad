import { addMoves } from '@/yard/plan';
import { makeLayout, makePlan, move, NOW, target } from '../support/yards';

/** W and track C are spare: the plan uses neither. */
export const layout = makeLayout({
  tracks: { A: 100, B: 80.5, C: 39.9 },
  cars: { X: [12.3, 1], Y: [12, 0], Z: [12, 1], W: [9.9, 0.1] },
});

export const plan = makePlan({
  moves: [move('A', 'B', 'X')],
  targets: [target('Z', 'B'), target('X', 'B', 1)],
});

export const yard = { layout, plans: [plan] };

export const otherYard = (id) => ({
  layout: { ...layout, id },
  plans: [1, 2].map((number) => ({ ...plan, id: `${id}-${number}`, layoutId: id })),
});

/** Adds a step that takes X back where it last came from. */
export function shuttle(from) {
  const last = from.moves[from.moves.length - 1] ?? move('B', 'A');
  return addMoves(from, [move(last.to, last.from, 'X')], NOW);
}

export const without = (from, id) => ({
  ...from,
  cars: from.cars.filter((car) => car.id !== id),
  tracks: from.tracks.filter((track) => track.id !== id),
});

const byId = (a, b) => (a.id < b.id ? -1 : 1);

/** All that a library holds, in the shape that `addAll` takes. */
export async function contentsOf(library) {
  const plans = await library.loadPlans([...library.store.getState().planEntries.keys()]);
  return [...library.store.getState().layouts.values()].sort(byId).map((each) => ({
    layout: each,
    plans: plans.filter(({ layoutId }) => layoutId === each.id).sort(byId),
  }));
}
