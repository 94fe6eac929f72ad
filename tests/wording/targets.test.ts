import { describeTarget } from '@/wording/targets';
import { LOCO } from '@/yard/layout';
import { runRound } from '../support/track-plans';
import { makeLayout, target } from '../support/yards';

const fromRight = (each) => ({ ...each, fromRight: true });
const station = runRound();

test('off one lead, no end is named', () => {
  const layout = makeLayout();
  expect(describeTarget(layout, target('X', 'B', 2))).toBe('X to Track B, position 2');
  expect(describeTarget(layout, { ...target('X', 'B'), block: 3 })).toBe('X to Track B, block 3');
  expect(describeTarget(layout, target('X', 'lead'))).toBe('X to Lead');
});

test('on a track plan, the end is named as it is seen', () => {
  const first = fromRight(target('X', 'West', 1));
  expect(describeTarget(station, first)).toBe('X to West, position 1 from the right');
  expect(describeTarget(station, target('X', 'Main', 1))).toBe(
    'X to Main, position 1 from the left',
  );
  expect(describeTarget({ ...station, isFlipped: true }, target('X', 'Main', 1))).toBe(
    'X to Main, position 1 from the right',
  );
  expect(describeTarget(station, fromRight(target(LOCO, 'Main', 1)))).toBe(
    'Locomotive to Main, at the right end',
  );
});

test('a spot is named, unless its track no longer has it', () => {
  const tracks = station.tracks.map((track) => ({ ...track, spots: [{ id: 'c', name: 'Coal' }] }));
  const coal = { ...target('X', 'East'), spotId: 'c' };
  expect(describeTarget({ ...station, tracks }, coal)).toBe('X to East, Coal');
  expect(describeTarget(station, coal)).toBe('X to East');
});
