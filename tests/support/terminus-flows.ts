/** A track plan through every screen, for Jest and the browser. */
import { car, importPlan, seeSteps } from './drivers';
import { driveTo, partTrain } from './driving';
import { enterTerminus } from './enter-terminus';
import { sendTo } from './evenings';
import { drive, runRound, standing } from './track-plans';
import { makePlan, target } from './yards';

const STEPS = [
  'Right to Release by Platform. Pull X. On the way, leave X on Platform.',
  'Left to Branch by Loop.',
  'Right to Platform.',
  'Left to Branch. First couple to X. Then pull it.',
  'Right to Goods. Push X.',
  'Left to Branch. First leave X on Goods.',
];

async function openPlans(user) {
  await user.relaunch();
  await user.tap('Plans for Ashby');
}

/** X arrives behind the locomotive, and is bound for a spur that faces it. */
async function switchByHand(user) {
  await user.tap('Plans for Ashby');
  await user.tap('New plan');
  await user.tap(car('X'));
  await user.tap(/^Locomotive, /);
  await user.tap('Targets', 'radio');
  await sendTo(user, 'Goods', 'X');
  await user.tap('Start');
  await user.hears('Undo');
  await driveTo(user, 'Platform');
  await partTrain(user, 'X', '*');
  for (const name of ['Release', 'Branch', 'Platform', 'Branch', 'Goods'])
    await driveTo(user, name);
  await partTrain(user, '*', 'X');
  await driveTo(user, 'Branch');
  await user.sees(/^All targets met in 6 moves/);
}

async function branchAndCompare(user) {
  await user.tap('History');
  await user.tap(/^Step 4:/);
  await user.tap('Branch from here');
  await user.sees('Plan 1 (branch 4)');
  await driveTo(user, 'Loop');
  await user.tap('More');
  await user.tap('All plans');
  await user.tap('Compare');
  await user.hears('Moves, Plan 1 (branch 4): 5, best');
  await user.hears('Longest train, Plan 1: 28 cm, best');
  await user.hears('Targets met, Plan 1: 2/2, best');
  await user.tap('Back');
}

async function runAcrossRestart(user) {
  await user.tap('Run Plan 1');
  await user.tap('Done, next');
  await user.sees('Right to Platform');
  await user.sees('Leave on Platform');
  await user.sees('On to Release');
  await user.tap('Done, next');
  await openPlans(user);
  await user.tap('Run Plan 1');
  await user.sees('Step 2 of 6');
  await user.sees('by Loop');
  for (let step = 2; step <= 6; step++) await user.tap('Done, next');
  await user.sees('All steps done');
  await user.tap('Close');
}

async function print(user) {
  await user.tap('More for Plan 1');
  await user.tap('Preview sheets');
  await user.tap('Share PDF');
  await user.readsSheet([
    /Longest train 28 cm/,
    /Left end: Branch Right end: Release/,
    /Right to Platform, pulling X Leave X on Platform .*? On to Release/,
    /X to Goods Met/,
  ]);
}

export const TERMINUS_FLOWS = {
  async 'a terminus is entered, switched, branched, compared, run, printed and restored'(user) {
    await enterTerminus(user, { cars: 'X' });
    await switchByHand(user);
    await branchAndCompare(user);
    await runAcrossRestart(user);
    await print(user);

    await user.relaunch();
    const backup = await user.takesFile('Back up');
    await user.reinstalls();
    await user.choosesFiles('Import', [backup]);
    await user.tap('Add');
    await user.tap('Plans for Ashby');
    await user.hears(/^Plan 1 \(branch 4\), 5 steps/);
    await user.tap(/^Plan 1, 6 steps · 2\/2 met/);
    await seeSteps(user, STEPS);
  },

  async 'no plan follows on from a train over two tracks, and the work order leaves its steps out'(
    user,
  ) {
    const plan = makePlan({
      start: standing({ Main: 'X Y *' }),
      targets: [target('X', 'Loop')],
      moves: [drive('right', 'Main East')],
      stepsRun: 1,
    });
    await importPlan(user, { layout: runRound({ loco: 12 }), plans: [plan] });
    await user.tap('More');
    await user.tap('Run');
    await user.sees(/^The train stands over Main and East\. A new plan can start only/);
    await user.tap('Add a move');
    await user.tap('More');
    await user.tap('Next plan from here');
    await user.sees(/^The train stands over Main and East\. A new plan can start only/);
    await user.tap('More');
    await user.tap('Preview sheets');
    await user.tap('Work order', 'radio');
    await user.tap('Share PDF');
    await user.readsSheet([
      /Main X 13 cm To Loop Y 13 cm May end anywhere/,
      /^(?!.*Right to East)/,
    ]);
  },
};
