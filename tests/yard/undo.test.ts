import { makePlan, move, NOW } from '../support/yards';
import { addMoves } from '@/yard/plan';
import { runPlaceOf, withRunPlace } from '@/yard/run-place';
import { leadsOnAlike, redoStep, undoStep } from '@/yard/undo';

const finished = makePlan({
  moves: [move('A', 'B', 'X'), move('A', 'B', 'Y'), move('A', 'B', 'Z')],
  stepsRun: 3,
});
const first = undoStep(finished, NOW);
const second = undoStep(first.after, NOW);
const redoBoth = (plan) => redoStep(redoStep(plan, second, NOW), first, NOW);

test('a finished run is finished again after Undo twice and Redo twice', () => {
  expect(redoBoth(second.after)).toEqual(finished);
});

test('Redo leaves alone a run that was taken up after the Undo', () => {
  const plan = redoBoth(withRunPlace(second.after, 1));
  expect(runPlaceOf(plan, null)).toEqual({ kind: 'step', done: 1 });
});

test.each([
  [{ name: 'Renamed', targets: [] }, true],
  [{ start: { A: ['X'], B: ['Y', 'Z'] } }, false],
  [{ holdOnLead: true }, false],
  [{ countLocoOnLead: false }, false],
  [addMoves(second.after, [move('B', 'A', 'X')], NOW), false],
])('change %# keeps undone steps only if they would do the same', (change, canRedo) => {
  expect(leadsOnAlike(second.after, { ...second.after, ...change })).toBe(canRedo);
});

test('when steps that were run are replaced, the run goes on only after a check of the cars', () => {
  const replaced = addMoves(second.after, [move('B', 'A', 'X')], NOW);
  expect(runPlaceOf(replaced, null)).toEqual({ kind: 'check-again', done: 1 });
  expect(runPlaceOf(withRunPlace(replaced, 1), null)).toEqual({ kind: 'step', done: 1 });
});
