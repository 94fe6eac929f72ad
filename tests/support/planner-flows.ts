/** Solve's advice, Redo, and plans that need review. */
import { importPlan, move, seeCars } from './drivers';
import { makeLayout, makePlan, move as step, target } from './yards';

const open = (user, yard, plan) =>
  importPlan(user, { layout: makeLayout(yard), plans: [makePlan(plan)] });

/** The toolbar's buttons, but for those that it always has. */
const offers = (user, names) => user.hearsOnly(/^(Hint|Solve|Run)$/, names);

export const PLANNER_FLOWS = {
  async 'a remedy opens the layout at its field, and Solve then has a plan'(user) {
    await open(user, { tracks: { A: 70, B: 20, C: 18 } }, { targets: [target('Z', 'B')] });
    await user.tap('Solve');
    await user.sees('Impossible');
    await user.tap('Edit layout: Make Track B 6 cm longer (26 cm)');
    await user.sees('Make Track B 6 cm longer (26 cm)');
    await user.fill('Track 2 length', '26');
    await user.tap('Save');
    await user.tap('Add to this plan');
    await user.sees('1/1 met');
  },

  async 'a remedy is applied and undone, or begins a new plan when the steps forbid it'(user) {
    const yard = { tracks: { A: 26, B: 13 }, cars: { X: [12, 1], Y: [12, 1] } };
    const targets = [target('Y', 'A', 1), target('X', 'A', 2)];
    await open(user, yard, { start: { A: ['X', 'Y'] }, targets });
    await user.tap('Solve');
    await user.tap('Apply: Let cars wait on the lead');
    await user.sees('Shortest possible');
    await user.tap('Undo');
    await user.sees('Impossible');
    await user.tap('Close');
    await move(user, 'X', 'B');
    await user.tap('Solve');
    await user.tap('New plan: Let cars wait on the lead');
    await user.sees('Morning local (cars may wait)');
    await seeCars(user, { A: 'Y', B: 'X' });
    await user.tap('Solve');
    await user.tap('Add to this plan');
    await user.sees('2/2 met');
  },

  async 'a plan that needs review claims no success, and leads to the field at fault'(user) {
    const plan = { targets: [target('Y', 'B')], moves: [step('A', 'B', 'X', 'Y')] };
    await open(user, { tracks: { A: 100, B: 20 } }, plan);
    await user.hears('Y to Track B, not checked');
    await user.hears(/^Car Y, Track B .*target Track B$/);
    await move(user, 'Y', 'A');
    await offers(user, ['Run']);
    await user.tap('Edit layout');
    await user.sees('Step 1: Track B lacks 6 cm');
    await user.fill('Track 2 length', '26');
    await user.tap('Save');
    await offers(user, ['Hint', 'Solve']);
  },

  async 'a run that needs review says so at once, and keeps the place that it had reached'(user) {
    const moves = [step('A', 'B', 'X', 'Y'), step('B', 'A', 'X'), step('B', 'A', 'Y')];
    await open(user, { tracks: { A: 100, B: 20 } }, { moves, stepsRun: 2 });
    await user.tap('Run');
    await user.sees('Stopped before step 3 of 3');
    await user.tap('More');
    await user.tap('Run from the start');
    await user.sees('Needs review. Step 1: Track B lacks 6 cm');
  },

  async 'redo keeps a finished run finished'(user) {
    await open(user, {}, { moves: [step('A', 'B', 'X')], stepsRun: 1 });
    await user.tap('Undo');
    await user.tap('Redo');
    await user.tap('Run');
    await user.sees('Finished');
  },
};
