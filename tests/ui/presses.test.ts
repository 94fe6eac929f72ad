import { acceptPress } from '@/ui/presses';

let clock = 0;
const press = (after, x, repeating) => {
  const downAt = clock + after;
  clock = downAt + 60;
  return acceptPress({ x, y: 0, downAt, upAt: clock, repeating });
};

test.each([
  ['soon and near', [150, 30], false],
  ['late', [300, 0], true],
  ['a finger away', [150, 45], true],
  ['on the same repeating control', [150, 30, 'undo'], true],
  ['on its repeating neighbour', [150, 30, 'redo'], false],
])('a second press that comes %s', (_, second, isAccepted) => {
  expect(press(1000, 0, 'undo')).toBe(true);
  expect(press(...second)).toBe(isAccepted);
});

test('a finger that goes on bouncing presses nothing more, not even Undo', () => {
  const presses = [press(1000, 0), press(150, 0, 'undo'), press(150, 0, 'undo')];
  expect(presses).toEqual([true, false, false]);
});
