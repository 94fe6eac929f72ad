import { test } from '../support/browser/test';
import { backupOf, car, track } from '../support/drivers';
import { runRound } from '../support/track-plans';

const LOCOMOTIVE = /^Locomotive, /;

test('a flipped track plan is set up by what is seen', async ({ page, user }) => {
  const layout = runRound({ keepClear: ['Loop'], isFlipped: true });
  layout.tracks[3].spots = ['Coal', 'Door'].map((name) => ({ id: name, name }));
  await page.goto('/');
  await user.choosesFiles('Import', [backupOf({ layout, plans: [] })]);
  await user.tap('Add');
  await user.tap('Plans for Mill Yard');
  await user.tap('New plan');

  for (const label of 'XY') await user.tap(car(label));
  await user.tap(track('Loop'));
  await user.sees('Loop must be kept clear, unless the locomotive is with the cars');
  await user.tap(track('Main'));
  await user.hears(/^Car X, (Track )?Main position 1/);
  await user.dragCar(LOCOMOTIVE, /^Not in the yard/);
  await user.sees('The locomotive stays in the yard');
  await user.dragCar(LOCOMOTIVE, track('Loop'));

  await user.tap('Targets', 'radio');
  await user.tap(track('East'));
  await user.sees('Tap the car for Door.');
  await user.tap('Next spot');
  await user.tap(car('X'));
  await user.tap(track('Main'));
  await user.tap('In order', 'radio');
  await user.tap(car('Y'));
  await user.sees('The locomotive ends on Loop');
  await user.tap('Change');
  await user.tap('West', 'radio');
  await user.tap(track('Loop'));
  await user.sees(/^Loop is kept clear, .* It is bound for West\.$/);
  await user.tap('Undo last change');
  await user.tap(track('Loop'));
  await user.tap(car('Y'));
  await user.tap('Start');
  await user.hearsOnly(/.+(?=, remaining$)/, [
    'Y to Loop, position 1 from the left',
    'X to East, Coal',
  ]);
  await user.tap('Solve');
  await user.tap('Add to this plan');
  await user.sees('3/3 met');
});
