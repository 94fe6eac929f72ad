import fc from 'fast-check';
import * as v from 'valibot';
import { Draft, draftOf, isSame } from '@/parts/layout-form/draft';
import { readDraft } from '@/parts/layout-form/read-draft';
import { rebaseDraft } from '@/screens/layout-editor/rebase';
import * as edits from '@/screens/layout-editor/track-plan/edits';
import { asTrackPlan, jobOnTrackPlan } from '@/screens/layout-editor/track-plan/from-one-lead';
import { LOCO } from '@/yard/layout';
import { findUnsoundness, isInReach } from '@/yard/rules';
import { makeTrackPlan, runRound } from '../support/track-plans';
import { makeLayout, makePlan, target } from '../support/yards';

const { addLoop, addSpur, extend, unjoin } = edits;
let count = 0;
const newId = () => `new${++count}`;

const planOf = (joins, fields) => {
  const tracks = Object.fromEntries(`${joins} Main`.match(/\w+/g).map((name) => [name, 30]));
  return draftOf(makeTrackPlan({ tracks, joins, ...fields }));
};
const joinsOf = (draft) =>
  draft.joins
    .map(({ left, right }) => [left, right].map((id) => edits.nameIn(draft, id)).join('-'))
    .join(', ');
const main = (side) => ({ id: 'Main', side });

test.each([
  ['leaves from the turnout at that end', 'A-Main Main-B', 'right', 'A-Main, Main-B, Main-Spur'],
  ['may trail', 'A-Main Main-B', 'left', 'A-Main, Main-B, Spur-Main'],
  ['runs beside a dead end', 'A-Main', 'right', 'A-Main, A-Spur'],
  ['gives a lone track a line to leave', '', 'left', 'West-Main, Spur-Main'],
])('a spur %s', (_, joins, side, expected) => {
  expect(joinsOf(addSpur(planOf(joins), main(side), newId).draft)).toBe(expected);
});

test.each([
  ['', 'West-Main, Main-East, West-Loop, Loop-East'],
  ['A-Main', 'A-Main, Main-East, A-Loop, Loop-East'],
  ['A-Main Coal-Main Main-B', 'A-Main, Coal-Main, Main-B, A-Loop, Loop-B'],
])('a loop round Main in "%s" is a whole run-round', (joins, expected) => {
  const { draft, added } = addLoop(planOf(joins), 'Main', newId);
  expect([joinsOf(draft), edits.nameIn(draft, added)]).toEqual([expected, 'Loop']);
});

test('a track is carried on past a buffer, or up to all that it led to', () => {
  const extended = (joins) => joinsOf(extend(planOf(joins), main('right'), newId).draft);
  expect(extended('A-Main')).toBe('A-Main, Main-East');
  expect(extended('Main-A Main-B')).toBe('Main-Main 2, Main 2-A, Main 2-B');
});

test('on a flipped plan, names and words follow what is seen', () => {
  const { message } = extend(planOf('', { isFlipped: true }), main('right'), newId);
  expect(message).toBe('Added West beyond the left end of Main');
});

test('any edits leave a sound plan, which they undo one by one round later typing', () => {
  const edit = fc.tuple(fc.constantFrom('extend', 'addSpur', 'addLoop'), fc.nat(), fc.boolean());
  const property = fc.property(fc.array(edit, { maxLength: 12 }), (choices) => {
    const drafts = [planOf('')];
    for (const [name, pick, isLeft] of choices) {
      const draft = drafts.at(-1);
      const { id } = draft.tracks[pick % draft.tracks.length];
      const where = name === 'addLoop' ? id : { id, side: isLeft ? 'left' : 'right' };
      drafts.push(edits[name](draft, where, newId).draft);
    }
    const { measured, errors } = readDraft(drafts.at(-1));
    expect(findUnsoundness(measured)).toBeNull();
    expect(measured.tracks.filter(({ id }) => !isInReach(measured, id))).toEqual([]);
    expect([...errors.keys()].filter((key) => !key.endsWith('.length'))).toEqual([]);

    const typedIn = (draft) => ({
      ...draft,
      tracks: draft.tracks.with(0, { ...draft.tracks[0], length: '7' }),
    });
    let current = typedIn(drafts.at(-1));
    while (drafts.length > 1) {
      current = rebaseDraft(drafts.pop(), drafts.at(-1), current);
      expect(current).toEqual(typedIn(drafts.at(-1)));
    }
  });
  fc.assert(property, { seed: 14, numRuns: 60 });
});

test('an old draft keeps its joins beside those saved since, but none to a track that has gone', () => {
  const base = planOf('A-Main Main-B Main-C');
  const spurred = addSpur(base, main('left'), newId).draft;
  const mine = edits.join(
    unjoin(spurred, main('right'), 'B').draft,
    { id: 'A', side: 'right' },
    'C',
  ).draft;
  expect(joinsOf(rebaseDraft(base, mine, planOf('A-Main Main-B B-D')))).toBe(
    'A-Main, B-D, Spur-Main',
  );
});

test('spots that a draft reordered keep a name that was saved since', () => {
  const withSpots = (...names) => {
    const draft = planOf('');
    const spots = names.map((name) => ({ id: name[0], name }));
    return { ...draft, tracks: [{ ...draft.tracks[0], spots }] };
  };
  expect(rebaseDraft(withSpots('A', 'B'), withSpots('B', 'A'), withSpots('Ash', 'B', 'C'))).toEqual(
    withSpots('B', 'Ash', 'C'),
  );
});

test('all that a track plan has comes through a kept draft', () => {
  const more = { keepClear: true, row: 2, spots: [{ id: 's', name: 'Door' }], takes: ['tank'] };
  const plain = runRound({ isFlipped: true, scale: 'N' });
  const layout = { ...plain, tracks: plain.tracks.map((track) => ({ ...track, ...more })) };
  const kept = v.parse(Draft, JSON.parse(JSON.stringify(draftOf(layout))));
  expect(isSame(kept, draftOf(layout))).toBe(true);
  const { id, createdAt, updatedAt, ...measured } = layout;
  expect(readDraft(kept)).toEqual({ measured, errors: new Map() });
});

test('a one-lead yard becomes a track plan with its lead as a track, and can change back', () => {
  const before = draftOf(makeLayout({ tracks: { A: 100, B: 80, C: 9 }, disconnected: ['B'] }));
  const after = asTrackPlan(before, 'was-lead');
  const { measured, errors } = readDraft(after);
  expect([joinsOf(after), errors.size]).toEqual(['Lead-A, Lead-C', 0]);
  expect(measured).toMatchObject({ leadLength: 0, cars: makeLayout().cars });
  expect(measured.tracks[0]).toMatchObject({ name: 'Lead', length: 600 });
  expect(rebaseDraft(after, before, { ...after, loco: '9' })).toEqual({ ...before, loco: '9' });

  const plan = makePlan({
    start: { lead: ['X'], A: ['Y', 'Z'] },
    targets: [target('Y', 'lead', 1)],
  });
  expect(jobOnTrackPlan(plan, 'was-lead')).toMatchObject({
    start: { 'was-lead': [LOCO, 'X'], A: ['Y', 'Z'] },
    targets: [target('Y', 'was-lead', 1), target(LOCO, 'was-lead')],
  });
});
