import { rebaseDraft } from '@/screens/layout-editor/rebase';

const car = (id, length = '12') => ({ id, label: id, length, clearance: '1' });
const base = { name: 'Mill', loco: '15', lead: '60', tracks: [], cars: [car('X'), car('Y')] };

test('an old draft keeps both its own typing and what was saved since', () => {
  const mine = { ...base, lead: '7', cars: [car('X', '14'), car('Typed')] };
  const saved = { ...base, loco: '18', scale: 'N', cars: [...base.cars, car('Imported')] };
  expect(rebaseDraft(base, mine, saved)).toEqual({
    ...saved,
    lead: '7',
    cars: [car('X', '14'), car('Imported'), car('Typed')],
  });
});

test('a draft that was saved just before a restart adds nothing twice', () => {
  const mine = { ...base, cars: [car('Y'), car('Typed')] };
  expect(rebaseDraft(base, mine, mine)).toEqual(mine);
});

test('a colour that a draft took away stays away, beside a kind that was saved since', () => {
  const painted = { ...base, cars: [{ ...car('X'), colour: 'red' }] };
  const saved = { ...base, cars: [{ ...car('X'), colour: 'red', kind: 'tank' }] };
  const { cars } = rebaseDraft(painted, { ...base, cars: [car('X')] }, saved);
  expect(cars).toStrictEqual([{ ...car('X'), kind: 'tank' }]);
});
