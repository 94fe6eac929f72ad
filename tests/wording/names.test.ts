import { makeLayout, move } from '../support/yards';
import { describeBlocked } from '@/wording/faults';
import { titleOfTrack } from '@/wording/names';
import { describeMove } from '@/wording/steps';
import { applyMove, DEFAULT_RULES } from '@/yard/rules';

test.each([
  ['A', 'Track A'],
  ['12b', 'Track 12b'],
  ['Track 2', 'Track 2'],
  ['Caboose', 'Caboose'],
  ['Freight 1', 'Freight 1'],
])('a track named %s reads %s', (name, title) => {
  expect(titleOfTrack(name)).toBe(title);
});

test('the specification’s refusals have the word, and only once', () => {
  const layout = makeLayout({ tracks: { Caboose: 20, 'Team Track': 20 } });
  const blocked = { kind: 'track-lacks', trackId: 'Caboose', lacks: 60 };
  expect(describeBlocked(layout, blocked)).toBe('Track Caboose lacks 6 cm');
  expect(describeBlocked(layout, { ...blocked, trackId: 'Team Track' })).toBe(
    'Team Track lacks 6 cm',
  );
});

test('right-to-left names are isolated from the sentence round them', () => {
  const layout = makeLayout({ tracks: { מסילה: 50, B: 50 }, cars: { קרון: [12, 1] } });
  const step = applyMove(layout, DEFAULT_RULES, { מסילה: ['קרון'] }, move('מסילה', 'B', 'קרון'));
  expect(describeMove(layout, step)).toBe(
    'car \u200e\u2068קרון\u2069 from \u200e\u2068מסילה\u2069 to Track B',
  );
});
