/** The twelve acceptance checks, written once for Jest and the browser. Each starts on a fresh install. */
import { car, dragCar, enterLayout, move, seeCars, seeSteps, startPlan } from './drivers';

const FOUR_STEPS = [
  'cars X,Y from Track A to Track B',
  'car Z from Track A to Track B',
  'car Z from Track B to Track A',
  'car X from Track B to Track A',
];

/** Makes the first so many of those four steps. */
async function makeSteps(user, count) {
  const moves = [
    ['Y', 'B'],
    ['Z', 'B'],
    ['Z', 'A'],
    ['X', 'A'],
  ];
  for (const [label, trackName] of moves.slice(0, count)) await move(user, label, trackName);
}

async function branchFromStep2(user) {
  await user.tap('History');
  await user.tap(/^Step 2:/);
  await user.tap('Branch from here');
  await user.sees(/\(branch 2\)/);
}

async function openPlans(user) {
  await user.relaunch();
  await user.tap('Plans for Mill Yard');
}

export const ACCEPTANCE_CHECKS = Object.entries({
  async 'a fresh install has no layouts'(user) {
    await user.sees('No layouts yet');
  },

  async 'a new layout appears in the list'(user) {
    await enterLayout(user);
    await user.hears('Mill Yard, 2 tracks · 0 plans');
  },

  async 'a car moves with the cars ahead of it'(user) {
    await startPlan(user);
    await user.tap(car('Y'));
    await user.hearsOnly(/^Car \w/, ['Car X', 'Car Y'], { selected: true });
    await user.tap(/^Track B,/);
    await seeCars(user, { A: 'Z', B: 'XY' });
    await user.sees('26 cm used · 54 free');
    await seeSteps(user, FOUR_STEPS.slice(0, 1));
  },

  async 'a short lead blocks the move'(user) {
    await startPlan(user, { lead: 30 });
    await move(user, 'Z', 'B');
    await user.sees('Lead too short: needs 54 cm, has 30 cm');
    await seeCars(user, { A: 'XYZ' });
  },

  async 'a full track blocks the move'(user) {
    await startPlan(user, { tracks: { A: 100, B: 20 } });
    await move(user, 'Y', 'B');
    await user.sees('Track B lacks 6 cm');
    await seeCars(user, { A: 'XYZ' });
  },

  async 'a drag to an unconnected track is blocked'(user) {
    await startPlan(user, { tracks: { A: 100, B: 80, C: 80 }, disconnected: ['C'] });
    await dragCar(user, 'X', 'C');
    await user.sees('Track C is not connected to the lead');
    await seeCars(user, { A: 'XYZ' });
  },

  async 'a met target is shown and counted'(user) {
    await startPlan(user, { targets: [['X', 'B', 1]] });
    await user.hears('X to Track B, position 1, remaining');
    await user.sees('0/1 met');
    await dragCar(user, 'X', 'B');
    await user.hears('X to Track B, position 1, met');
    await user.sees('1/1 met');
  },

  async 'undo takes back the last step'(user) {
    await startPlan(user);
    await makeSteps(user, 2);
    await seeCars(user, { B: 'ZXY' });
    await user.tap('Undo');
    await seeCars(user, { A: 'Z', B: 'XY' });
    await seeSteps(user, FOUR_STEPS.slice(0, 1));
  },

  async 'a branch leaves its original whole'(user) {
    await startPlan(user);
    await makeSteps(user, 4);
    await branchFromStep2(user);
    await seeCars(user, { B: 'ZXY' });
    await seeSteps(user, FOUR_STEPS.slice(0, 2));
    await openPlans(user);
    await user.hearsOnly(/\d steps/, ['4 steps', '2 steps']);
  },

  async 'compare marks the best of each row'(user) {
    await startPlan(user, { targets: [['Z', 'B', 1]] });
    await makeSteps(user, 4);
    await branchFromStep2(user);
    await openPlans(user);
    await user.tap(/^Select [^(]+$/, 'checkbox');
    await user.tap(/^Select .*branch/, 'checkbox');
    await user.tap('Compare 2');
    await user.hearsOnly(/^.+, Plan 1: .+/, [
      'Moves, Plan 1: 4',
      'Cars moved, Plan 1: 5',
      'Peak lead use, Plan 1: 41 cm (68.3%), best',
      'Minimum free length, Plan 1: 67 cm, best',
      'Crowding %, Plan 1: 21.7%, best',
      'Fullest track %, Plan 1: 26%, best',
      'Targets met, Plan 1: 0/1',
    ]);
    await user.hears('Moves, Plan 1 (branch 2): 2, best');
    await user.hears('Targets met, Plan 1 (branch 2): 1/1, best');
    await user.sees('These plans differ in targets met.');
  },

  async 'the PDF has the measurements, the steps and the final positions'(user) {
    await startPlan(user, { targets: [['Z', 'B', 1]] });
    await makeSteps(user, 2);
    await user.tap('Export PDF');
    await user.readsSheet([
      /Mill Yard/,
      /Measurements[^]*60 cm[^]*Starting positions/i,
      /cars X,Y from Track A to Track B[^]*car Z from Track A to Track B/i,
      /Final positions[^]*Z[^]*X[^]*Y/i,
      /1\/1 met/,
    ]);
  },

  async 'everything is there after a relaunch'(user) {
    await startPlan(user, { targets: [['Z', 'B', 1]] });
    await makeSteps(user, 4);
    await user.relaunch();
    await user.hears('Mill Yard, 2 tracks · 1 plan');
    await user.tap('Plans for Mill Yard');
    await user.tap(/4 steps · 0\/1 met/);
    await seeCars(user, { A: 'XZ', B: 'Y' });
    await seeSteps(user, FOUR_STEPS);
  },
}).map(([title, run], index) => ({ title: `${index + 1}. ${title}`, run }));
