/** Whole jobs beyond the acceptance checks, written once for Jest and the browser. */
import { car, enterLayout, move, seeCars, seeSteps, startPlan, track } from './drivers';
import { DRIVING_FLOWS } from './driving-flows';
import { EDITOR_FLOWS } from './editor-flows';
import { PLANNER_FLOWS } from './planner-flows';
import { TERMINUS_FLOWS } from './terminus-flows';
import { TRANSFER_FLOWS } from './transfer-flows';

const LEAD = /^Lead, /;
const TRAIN = [
  ['Z', 'B', 1],
  ['X', 'B', 2],
];

async function openPlan(user, summary) {
  await user.relaunch();
  await user.tap('Plans for Mill Yard');
  await user.tap(summary);
}

async function editLayout(user, field, text) {
  await user.relaunch();
  await user.tap(/^Mill Yard, /);
  await user.fill(field, text);
  await user.tap('Save');
  await user.tap('Plans for Mill Yard');
}

/** Deals, solves, runs with a relaunch halfway, carries on from there and deals again. */
async function spendEvening(user, yardName) {
  await user.tap(new RegExp(`^Add ${yardName}`));
  await user.tap('More');
  await user.tap('Deal a job from here');
  await user.tap('Easy', 'radio');
  await user.tap('Deal');
  await user.sees(/^Step 0 · Par \d+/);
  await user.tap('Solve');
  await user.sees('Shortest possible');
  await user.tap('Add to this plan');
  await user.sees(/^(On|\d+ under) par$/);
  await user.tap('Run');
  await user.tap('Done, next');
  await user.relaunch();
  await user.tap(`Plans for ${yardName}`);
  await user.sees(/^Run: step 1 of/);
  await user.tap(/^More for Deal .*: Build a train \(easy\)/);
  await user.tap('Next plan from here');
  await user.tap('Start');
  await user.hears('Undo');
  await user.tap('More');
  await user.tap('Deal a job from here');
  await user.tap('Sort the yard', 'radio');
  await user.tap('Deal');
  await user.sees(/: Sort the yard \(medium\)$/);
}

export const FLOWS = Object.entries({
  ...TRANSFER_FLOWS,
  ...PLANNER_FLOWS,
  ...DRIVING_FLOWS,
  ...EDITOR_FLOWS,
  ...TERMINUS_FLOWS,

  async 'the example opens with its targets still to meet'(user) {
    await user.tap('Try an example');
    await user.sees(/^0\/[6-9] met$/);
  },

  async 'redo brings back an undone move'(user) {
    await startPlan(user);
    await move(user, 'Y', 'B');
    await user.tap('Undo');
    await user.tap('Redo');
    await seeCars(user, { A: 'Z', B: 'XY' });
  },

  async 'a preview changes nothing, and returning asks first'(user) {
    await startPlan(user);
    await move(user, 'X', 'B');
    await move(user, 'Y', 'B');
    await user.tap('History');
    await user.tap(/^Step 1:/);
    await user.tap('Return here');
    await user.sees(/^This removes step 2\. To keep it/);
    await user.tap('Remove steps');
    await seeSteps(user, ['car X from Track A to Track B']);
  },

  async 'an overfull start is named, and can be mended'(user) {
    await enterLayout(user, { tracks: { A: 30, B: 80 } });
    await user.tap('Plans for Mill Yard');
    await user.tap('New plan');
    for (const label of 'XYZ') await user.tap(car(label));
    await user.tap(track('A'));
    await user.sees('Track A overfull by 9 cm');
    await user.dragCar(car('Y'), track('B'));
    await user.tap('Start');
    await user.hears('Undo');
    await seeCars(user, { A: 'XZ', B: 'Y' });
  },

  async 'two cars with one order are warned of, and Solve says why'(user) {
    await startPlan(user, {
      targets: [
        ['X', 'B', 1],
        ['Y', 'B', 1],
      ],
    });
    await user.tap('Solve');
    await user.sees('Impossible');
    await user.sees('Cars X and Y cannot both be in position 1 on Track B');
  },

  async 'a plan needs review while a track is too short for it'(user) {
    await startPlan(user);
    await move(user, 'Y', 'B');
    await editLayout(user, 'Track 2 length', '20');
    await user.tap(/Needs review/);
    await user.sees('Step 1: Track B lacks 6 cm');
    await user.tap('Run');
    await user.tap('Done, next');
    await user.sees('Stopped before step 1 of 1');
    await editLayout(user, 'Track 2 length', '26');
    await user.hears('Plan 1, 1 step · No targets, Run: step 1 of 1');
  },

  async 'deleting a layout names the plans that go'(user) {
    await startPlan(user);
    await user.relaunch();
    await user.tap('More for Mill Yard');
    await user.tap('Delete');
    await user.sees('Its 1 plan will be lost: “Plan 1”.');
    await user.tap('Delete');
    await user.relaunch();
    await user.sees('No layouts yet');
  },

  async 'no two plans get one name, and Help defines what Compare counts'(user) {
    await user.tap('Help');
    await user.tap('Contents');
    await user.tap('Compare plans');
    await user.sees(/^Cars moved: the cars pulled, added up over the steps/);
    await user.tap('Back');
    await user.tap('Try an example');
    await user.tap('More');
    await user.tap('All plans');
    for (const name of ['Morning local (copy)', 'Morning local (copy) 2']) {
      await user.tap('More for Morning local');
      await user.tap('Duplicate');
      await user.hears(`More for ${name}`);
    }
    await user.tap('More for Morning local');
    await user.tap('Rename');
    await user.fill('Plan name', 'morning LOCAL (copy)');
    await user.sees('This name is already in use');
  },

  async 'a link to a missing plan leads home'(user) {
    await user.relaunch('/planner?plan=gone');
    await user.tap('Go to layouts');
    await user.sees('No layouts yet');
  },

  async 'cars wait on the lead, through a relaunch'(user) {
    await enterLayout(user);
    await user.tap('Plans for Mill Yard');
    await user.tap('New plan');
    for (const label of 'XYZ') await user.tap(car(label));
    await user.tap(track('A'));
    await user.tap('Options', 'radio');
    await user.tap('Cars may wait on the lead', 'switch');
    await user.tap('Start');
    await user.hears('Undo');
    await user.tap(car('Y'));
    await user.tap(LEAD);
    await openPlan(user, /1 step/);
    await user.hears(/^Car Y, Lead position 2/);
    await move(user, 'Y', 'B');
    await move(user, 'Z', 'B');
    await seeSteps(user, [
      'pull cars X,Y from Track A',
      'push car Y to Track B',
      'pull car Z from Track A',
      'push car Z to Track B',
    ]);
  },

  async 'a solution is previewed, added and removed'(user) {
    await startPlan(user, { targets: TRAIN });
    await user.tap('Solve');
    await user.sees('Shortest possible');
    await user.sees('2 more moves');
    await user.tap(/^Step 1:/);
    await seeCars(user, { A: 'Z', B: 'XY' });
    await user.tap('Add to this plan');
    await user.sees('2/2 met');
    await user.tap('Remove');
    await seeCars(user, { A: 'XYZ' });
  },

  async 'hints lead to the targets, and a run keeps its place'(user) {
    await startPlan(user, { targets: TRAIN });
    for (const cars of ['cars X,Y', 'car Z']) {
      await user.tap('Hint');
      await user.sees(`Hint: ${cars} from Track A to Track B`);
      await user.tap(track('B'));
    }
    await user.tap('Run');
    await user.tap('Done, next');
    await user.sees('Uncouple between Y and Z');
    await user.tap('Done, next');
    await user.relaunch();
    await user.tap('Plans for Mill Yard');
    await user.sees('Run: step 2 of 2');
    await user.tap('Run Plan 1');
    await user.tap('Done, next');
    await user.tap('Next plan');
    await user.tap('Start');
    await user.hears('Undo');
    await seeCars(user, { B: 'ZXY' });
  },

  async 'a run marks a tight fit, and can begin again or lead on from halfway'(user) {
    await startPlan(user, { tracks: { A: 100, B: 26.5 } });
    await move(user, 'Y', 'B');
    await move(user, 'X', 'A');
    await user.tap('Run');
    await user.tap('Done, next');
    await user.sees('Tight fit: 0.5 cm to spare on Track B');
    await user.tap('More');
    await user.tap('Run from the start');
    await user.sees('Check the starting positions');
    await user.tap('Done, next');
    await user.tap('Done, next');
    await user.tap('More');
    await user.tap('Next plan from here');
    await user.tap('Start');
    await user.hears('Undo');
    await seeCars(user, { A: 'Z', B: 'XY' });
  },

  'a whole evening with an emptied lead': (user) => spendEvening(user, 'Mill Yard'),
  'a whole evening with cars waiting on the lead': (user) => spendEvening(user, 'Inglenook 3-2-2'),

  async 'replay plays from the start, and the next plan can begin with cars on the lead'(user) {
    await user.tap(/^Add Inglenook 3-2-2/);
    await move(user, 'A', 'Back');
    await user.tap('History');
    await user.tap('Play');
    await user.hears('Pause');
    await user.hears('Play');
    await user.sees('Step 2 of 2 · Three-car train');
    await user.tap(/^Step 1:/);
    await user.tap('More');
    await user.tap('Next plan from here');
    await user.tap('Start');
    await user.sees(/^\d\/3 met$/);
    await user.hears(/^Car A, Lead position 1/);
  },

  async 'the compact sheet is shared from the preview'(user) {
    await startPlan(user);
    await move(user, 'Y', 'B');
    await user.tap('More');
    await user.tap('Preview sheets');
    await user.tap('Compact sheet', 'radio');
    await user.tap('Share PDF');
    await user.readsSheet([
      /Switch list/,
      /From Cars, from the locomotive To Length Note 1 A X, Y B 26 cm/,
    ]);
  },
}).map(([title, run]) => ({ title, run }));
