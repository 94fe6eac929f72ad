import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { track } from '../support/drivers';
import { renderApp, runningLibrary, seed, settle } from '../support/jest/app';
import { items } from '../support/jest/kv-store';
import { user } from '../support/jest/user';
import { makeTrackPlan, runRound, standing } from '../support/track-plans';
import { crowdedYard, makeLayout, makePlan, move } from '../support/yards';

async function edit(layout = makeLayout()) {
  await seed({ layout });
  await renderApp('/');
  await user.tap(/^Mill Yard, /);
}
const storedLayout = async () => (await runningLibrary()).store.getState().layouts.get('layout');
const countOf = (text) => screen.queryAllByText(text).length;

test('each mistake is named, and changes are not dropped unasked', async () => {
  await edit();
  await user.fill('Lead length', '');
  await user.sees('Enter a length in cm');
  await user.fill('Car 1 label', ' y ');
  expect(countOf('This label is already in use')).toBe(2);
  await user.tap('Back');
  await user.tap('Keep editing');
  await user.readsField('Car 1 label', ' y ');
  await user.tap('Back');
  await user.tap('Discard');
  expect(await storedLayout()).toEqual(makeLayout());
});

test('a change that is typed away again is no change', async () => {
  await edit();
  await user.fill('Car 1 length', '125');
  await user.fill('Car 1 length', '12');
  await user.tap('Back');
  await user.hears('Mill Yard, 2 tracks · 0 plans');
});

test('a zero is a mistake only once the typing stops', async () => {
  await edit();
  await user.fill('Lead length', '0');
  expect(countOf(/^Must be from/)).toBe(0);
  await settle(1000);
  expect(countOf('Must be from 0.1 to 10000 cm')).toBe(1);
});

test('several cars are added like the last, and numbered', async () => {
  await edit(makeLayout({ cars: { X: [12, 1], Y: [12, 1], Z: [14.5, 0.5] } }));
  await user.tap('Add several like this');
  await user.fill('How many', '2');
  await user.tap('Add');
  await user.tap('Save');
  expect((await storedLayout()).cars[4]).toMatchObject({ label: 'Z 3', length: 145, clearance: 5 });
});

test('looks go to one car, to those added like it and to those found, and survive as a draft', async () => {
  await edit();
  await user.tap('Car 3 kind, colour and note: plain');
  await user.tap('Tank', 'radio');
  await user.fill('Note', 'x'.repeat(201));
  await user.tap('Done');
  await user.tap('Add several like this');
  await user.fill('How many', '1');
  await user.tap('Black', 'radio');
  await user.tap('Add');
  await user.tap('Kinds and colours');
  for (const colour of ['Green', 'Oxide red']) {
    await user.fill('Find cars', colour === 'Green' ? 'plain' : '');
    await user.tap(/^Choose all/);
    await user.tap(/^Change \d cars/);
    await user.tap(colour, 'radio');
    await user.tap('Apply');
  }
  await user.tap('Undo');
  await settle(300);
  await user.relaunch();
  await user.tap(/^Mill Yard, /);
  await user.tap('Save');
  await user.sees('Use 200 characters at most');
  await user.fill('Note', ' Leaks ');
  await user.tap('Done');
  await user.tap('Save');
  expect((await storedLayout()).cars.map(({ kind, colour, note }) => [kind, colour, note])).toEqual(
    [
      [undefined, 'green', undefined],
      [undefined, 'green', undefined],
      ['tank', undefined, 'Leaks'],
      ['tank', 'black', undefined],
    ],
  );
});

test('Convert asks for the scale once, which the layout then remembers', async () => {
  await edit();
  await user.tap('Convert Car 2 length');
  expect(screen.getByLabelText('Amount').props.autoFocus).toBe(true);
  await user.tap('Prototype feet', 'radio');
  await user.fill('Amount', '40');
  await user.sees('Choose the scale');
  await user.tap('Scale: Choose');
  await user.tap('N (1:160)', 'radio');
  await user.sees('= 7.6 cm');
  await user.tap('Use as length');
  await user.readsField('Car 2 length', '7.6');
  await user.tap('Save');
  await user.relaunch();
  await user.tap(/^Mill Yard, /);
  await user.tap('Convert Car 1 length');
  await user.hears('Scale: N (1:160)');
  await user.fill('Amount', '0');
  await user.tap('Use as clearance');
  await user.readsField('Car 1 clearance', '0');
});

test('names that would read the same are refused, and a lead with no room is remarked on', async () => {
  await seed({ layout: makeLayout({ id: 'other', name: 'Quay' }) });
  await edit();
  await user.fill('Layout name', 'QUAY');
  expect(countOf('This name is already in use')).toBe(1);
  await user.fill('Track 2 name', 'track a');
  expect(countOf('This name is already in use')).toBe(3);
  await user.fill('Track 2 name', 'Lead');
  await user.sees('The lead has this name');
  await user.fill('Car 1 length', '12.555');
  await user.sees('Length: Use one decimal place at most');
  await user.fill('Lead length', '14');
  await user.sees(/^The locomotive leaves no room on the lead/);
});

test('Next on the last car adds a row, which Save leaves out while it is empty', async () => {
  await edit();
  await fireEvent(screen.getByLabelText('Car 3 clearance'), 'submitEditing');
  await user.fill('Car 4 label', 'ATSF 142857');
  await fireEvent(screen.getByLabelText('Car 4 clearance'), 'submitEditing');
  await user.readsField('Car 5 label', '');
  await user.tap('Save');
  expect((await storedLayout()).cars.map(({ label }) => label)).toEqual([...'XYZ', 'ATSF 142857']);
});

test('a draft survives a restart, and cannot delete a car that a plan has come to use', async () => {
  await edit();
  await user.fill('Lead length', '75');
  await user.tap('Delete car 1');
  await user.sees('Deleted car “X”');
  await settle(300);
  expect([...items.values()]).toEqual([expect.stringContaining('"lead":"75"')]);
  await user.relaunch();
  expect(await storedLayout()).toEqual(makeLayout());
  const library = await runningLibrary();
  await act(() => library.savePlan(makePlan()));
  await user.tap(/^Mill Yard, /);
  await user.readsField('Lead length', '75');
  await user.sees('A plan now uses “X”, which cannot be deleted');
  await user.tap('Save');
  expect(await storedLayout()).toMatchObject({ leadLength: 750, cars: makeLayout().cars });
  expect(items.size).toBe(0);
});

test('a finger that bounces on a bin deletes one car', async () => {
  await edit();
  const finger = userEvent.setup({ advanceTimers: jest.advanceTimersByTimeAsync });
  for (let press = 0; press < 2; press++) await finger.press(screen.getByLabelText('Delete car 1'));
  await settle();
  await user.readsField('Car 1 label', 'Y');
});

test('the editor opens at a field on a later page, with a note of what to change', async () => {
  await seed({ layout: crowdedYard(45, 1).layout });
  await renderApp('/layout?id=layout&field=T44.length&note=Make%20it%20longer');
  await user.sees('Make it longer');
  expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe(
    'Track 44 length',
  );
});

test('at the limits, Next and Save turn to the right page, and no more rows are added', async () => {
  await edit(crowdedYard(100, 10).layout);
  const { focus } = TextInput.prototype;
  await fireEvent(screen.getByLabelText('Car 20 clearance'), 'submitEditing');
  expect(focus.mock.contexts.at(-1).props['aria-label']).toBe('Car 21 label');
  await user.fill('Car 21 length', 'long');
  await user.tap('Later cars');
  await user.tap('Save');
  await user.readsField('Car 21 length', 'long');
  await user.tap('Add car');
  await user.sees('A layout holds 1000 cars at most');
  await user.tap('Add track');
  await user.sees('A layout holds 100 tracks at most');
});

test('a deleted track comes back with its joins, by Undo or for a plan that has come to use it', async () => {
  await edit(runRound());
  const JOINED = /^Track Loop, 40.cm, left end joins West, right end joins East/;
  await user.tap(track('Loop'));
  await user.tap('Delete track');
  await user.hearsOnly(track('Loop'), []);
  await user.tap('Undo');
  await user.hears(JOINED);
  await user.tap('Delete track');
  await settle(300);
  await user.relaunch();
  const library = await runningLibrary();
  await act(() => library.savePlan(makePlan({ start: standing({ Loop: '*' }) })));
  await user.tap(/^Mill Yard, /);
  await user.sees('A plan now uses “Loop”, which cannot be deleted');
  await user.hears(JOINED);
});

test('a track plan takes no join past the limit', async () => {
  const [lefts, rights] = [...'LR'].map((side) => Array.from({ length: 20 }, (_, at) => side + at));
  const tracks = Object.fromEntries([...lefts, ...rights].map((name) => [name, 30]));
  const joins = lefts.flatMap((left) => rights.map((right) => `${left}-${right}`)).join(' ');
  await edit(makeTrackPlan({ tracks, joins }));
  await user.tap('Extend left');
  await user.sees('A layout holds 400 joins at most');
});

test('a refused Save marks what was blank then, and not a row that is added later', async () => {
  await edit();
  await user.tap('Add track');
  await user.tap('Save');
  await user.tap('Add track');
  expect(countOf('Enter a length in cm')).toBe(1);
});

test('plans that a change would break are named before it is saved, but none already broken', async () => {
  const moves = [move('A', 'B', 'X', 'Y')];
  const plans = [
    makePlan({ moves }),
    makePlan({ id: 'late', name: 'Late', moves }),
    makePlan({ id: 'idle', name: 'Idle' }),
    makePlan({ id: 'broken', name: 'Broken', moves: [move('A', 'B', 'X', 'Y', 'Z')] }),
  ];
  await seed({ layout: makeLayout({ lead: 45 }), plans });
  await renderApp('/layout?id=layout');
  await user.fill('Track 2 length', '20');
  await user.sees(/” and 1 other plan will need review\. Step 1: Track B lacks 6.cm$/);
  await user.fill('Track 2 length', '26');
  await settle(1000);
  expect(countOf(/will need review/)).toBe(0);
});

test('a new track and a new car come with names, so that their lengths are enough', async () => {
  await edit(makeLayout({ tracks: { 'Track a': 9, C: 9 }, cars: { X: [12, 1], 3: [12, 1] } }));
  await user.tap('Add track');
  await user.fill('Track 3 length', '40');
  await user.tap('Add car');
  await user.tap('Save');
  const { tracks, cars } = await storedLayout();
  expect([tracks[2].name, cars[2].label]).toEqual(['B', '4']);
});
