/** Building and changing layouts, for Jest and the browser. */
import { car, importPlan, startPlan, track } from './drivers';
import { enterTerminus } from './enter-terminus';
import { drive, runRound, standing } from './track-plans';
import { makeLayout, makePlan, move, target } from './yards';

async function openEditor(user, name) {
  await user.relaunch();
  await user.tap(new RegExp(`^${name}, `));
}

export const EDITOR_FLOWS = {
  async 'a terminus is drawn, flipped and rejoined, and Undo leaves the typing alone'(user) {
    await enterTerminus(user, { cars: '' });
    await openEditor(user, 'Ashby');
    await user.hears(/^Track Branch, 70 cm, .*right end joins Platform, Loop and Goods$/);
    await user.tap('Flip the drawing');
    await user.tap('Left end: remove the join to Goods');
    await user.sees('No train can reach Goods');
    await user.tap(track('Loop'));
    await user.tap('Keep clear', 'switch');
    await user.tap('Left end: Join…');
    await user.tap('Goods');
    await user.tap('Spur right');
    await user.fill('Layout name', 'Ashby Magna');
    await user.tap('Undo the last edit');
    await user.tap('Save');
    await user.relaunch();
    await user.tap('Ashby Magna, 5 tracks · 0 plans');
    await user.hears(
      'Track Loop, 45 cm, left end joins Release and Goods, right end joins Branch, keep clear',
    );
  },

  async 'a plan needs review while its join is gone, and keeps the tracks that it uses'(user) {
    const plan = makePlan({ start: standing({ West: '*' }), moves: [drive('right', 'West Loop')] });
    await importPlan(user, { layout: runRound(), plans: [plan] });
    await openEditor(user, 'Mill Yard');
    await user.tap(track('Loop'));
    await user.tap('Delete track');
    await user.sees(/^It is used by “Morning local”\./);
    await user.tap('OK');
    await user.tap('Left end: remove the join to West');
    await user.sees(/^“Morning local” will need review\. Step 1: /);
    await user.tap('Plans');
    await user.tap(/Needs review/);
    await user.tap('Edit layout');
    await user.readsField('Track name', 'West');
    await user.tap('Right end: Join…');
    await user.tap('Loop');
    await user.tap('Save');
    await user.hears(/^Locomotive, .*Loop/);
  },

  async 'the home screen leads back to a run that is part done'(user) {
    const moves = [move('A', 'B', 'X'), move('A', 'B', 'Y')];
    await importPlan(user, { layout: makeLayout(), plans: [makePlan({ moves })] });
    await user.relaunch('/run?plan=plan');
    for (let done = 0; done < 2; done++) await user.tap('Done, next');
    await user.relaunch();
    await user.sees('“Morning local” is at step 2 of 2.');
    await user.tap('Resume run');
    await user.tap('Done, next');
    await user.tap('Close');
    await user.hears(/^Mill Yard, /);
    await user.hearsOnly(/^Resume run/, []);
  },

  async 'a one-lead yard is copied as a track plan, with its cars where they stood'(user) {
    await startPlan(user, { disconnected: ['B'], cars: 'X', start: { A: 'X' } });
    await openEditor(user, 'Mill Yard');
    await user.tap('Copy as a track plan');
    await user.tap('Copy');
    await user.hears(/^Track Lead, 60 cm, .*right end joins A$/);
    await user.sees('No train can reach Track B');
    await user.tap('Plans');
    await user.tap(/^Plan 1, /);
    await user.hears(car('X'));
    await user.relaunch();
    await user.hears('Mill Yard, 2 tracks · 1 plan');
    await user.hears('Mill Yard (track plan), 3 tracks · 1 plan');
  },

  async 'spots that a plan uses are neither deleted nor swapped unasked'(user) {
    const layout = makeLayout();
    layout.tracks[1].spots = ['Door 1', 'Door 2'].map((name, at) => ({ id: `s${at}`, name }));
    const targets = [...'XY'].map((id, at) => ({ ...target(id, 'B'), spotId: `s${at}` }));
    await importPlan(user, { layout, plans: [makePlan({ targets })] });
    await openEditor(user, 'Mill Yard');
    await user.tap('Spots and kinds');
    await user.tap('Track B');
    await user.tap('Delete spot 1');
    await user.tap('OK');
    await user.tap('Move spot 1 down');
    await user.sees(/^Cars are sent to both in “Morning local”/);
    await user.tap('Swap');
    await user.tap('Add spot');
    await user.readsField('Spot 3 name', 'Door 3');
    await user.fill('Spot 3 name', 'door 2');
    await user.tap('Tank', 'checkbox');
    await user.tap('Done');
    await user.tap('Save');
    await user.sees('This name is already in use');
    await user.fill('Spot 3 name', 'Coal');
    await user.tap('Done');
    await user.tap('Save');
    await openEditor(user, 'Mill Yard');
    await user.sees(/^Spots: Door 2, Door 1, Coal\sTakes: tank$/);
  },
};
