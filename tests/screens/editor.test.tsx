import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { renderApp, runningLibrary, seed, settle } from '../support/jest/app';
import { user } from '../support/jest/user';
import { crowdedYard, makeLayout } from '../support/yards';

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

test('a prototype length is converted into a car’s field', async () => {
  await edit();
  await user.tap('Convert Car 2 length');
  await user.tap('Prototype feet', 'radio');
  await user.fill('Amount', '40');
  await user.sees('= 14 cm');
  await user.tap('Use as length');
  await user.readsField('Car 2 length', '14');
});

test('at the limits, Next and Save turn to the right page, and no more rows are added', async () => {
  await edit(crowdedYard(100, 10).layout);
  const { focus } = TextInput.prototype;
  await fireEvent(screen.getByLabelText('Car 40 clearance'), 'submitEditing');
  expect(focus.mock.contexts.at(-1).props['aria-label']).toBe('Car 41 label');
  await user.fill('Car 41 length', 'long');
  await user.tap('Later cars');
  await user.tap('Save');
  await user.readsField('Car 41 length', 'long');
  await user.tap('Add car');
  await user.sees('A layout holds 1000 cars at most');
  await user.tap('Add track');
  await user.sees('A layout holds 100 tracks at most');
});
