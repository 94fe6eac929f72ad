import { instructionsFor, measurementsOf } from '@/wording/rules';
import { describeMove, headingOfStep, phrasesOfStep } from '@/wording/steps';
import { applyMoves, DEFAULT_RULES } from '@/yard/rules';
import { drive, runRound, standing } from '../support/track-plans';

const roomy = { tracks: { West: 60, Main: 60, Loop: 40, East: 60 } };
const say = (layout, rows, ...moves) =>
  applyMoves(layout, DEFAULT_RULES, standing(rows), moves).map((step) =>
    describeMove(layout, step),
  );

test('a step says the way to go, and then what is done, in its order', () => {
  const moves = [drive('right', 'West Main East', { Main: 1 }), drive('left', 'East Loop West')];
  expect(say(runRound(roomy), { West: 'X *', Main: 'Y' }, ...moves)).toEqual([
    'Right to East by Main. Pull X. On the way, couple to Y on Main and push it ahead, then leave X on Main.',
    'Left to West by Loop. Pull Y.',
  ]);
});

test('a row of History leads with the way to go', () => {
  const moves = [drive('right', 'West Main East', { Main: 1 }), drive('left', 'East Loop West')];
  const layout = runRound(roomy);
  const steps = applyMoves(layout, DEFAULT_RULES, standing({ West: 'X *' }), moves);
  expect(steps.map((step) => phrasesOfStep(layout, step))).toEqual([
    ['Right to East by Main.', 'Pull X. On the way, leave X on Main.'],
    ['Left to West by Loop.', ''],
  ]);
});

test('a flip turns left and right, in orders and in measurements', () => {
  const layout = runRound({ isFlipped: true, keepClear: ['West'] });
  expect(say(layout, { West: '*' }, drive('right', 'West Main'))).toEqual(['Left to Main.']);
  expect(measurementsOf(layout, DEFAULT_RULES)[1]).toEqual([
    'West',
    '30 cm, keep clear',
    ['Left end: Main and Loop', 'Right end: buffer'],
  ]);
});

test('cars that the train only stops beside go unmentioned, until some are taken', () => {
  const backFrom = (count) =>
    say(
      runRound(roomy),
      { West: '*', Main: 'X Y' },
      drive('right', 'West Main'),
      drive('left', 'Main West', { Main: count }),
    );
  expect(backFrom(2)).toEqual(['Right to Main.', 'Left to West.']);
  expect(backFrom(0)[1]).toBe('Left to West. First couple to X and Y. Then pull them.');
  expect(backFrom(1)[1]).toBe(
    'Left to West. First couple to X, and uncouple between X and Y. Then pull X.',
  );
});

test('a car pushed in is left before the locomotive draws away', () => {
  const moves = [drive('right', 'West Main'), drive('left', 'Main West', { Main: 2 })];
  expect(say(runRound(roomy), { West: '* X', Main: 'Y' }, ...moves)[1]).toBe(
    'Left to West. First leave X on Main.',
  );
});

test('a train too long for its last track is told so', () => {
  expect(say(runRound(), { Main: 'X *', East: 'Y' }, drive('right', 'Main East'))).toEqual([
    'Right to East. Pull X. Stop across the turnout, with the tail on Main.',
  ]);
});

const lastStep = (layout, rows, ...moves) =>
  applyMoves(layout, DEFAULT_RULES, standing(rows), moves).pop();

test('at the layout, the train is sent no further than its next stop', () => {
  const layout = runRound(roomy);
  const step = lastStep(layout, { West: 'X *' }, drive('right', 'West Main East', { Main: 1 }));
  expect(instructionsFor(layout, step).map(({ action }) => action)).toEqual([
    'Start coupled to X',
    'Right to Main, pulling X',
    'Leave X on Main',
    'On to East',
  ]);
});

test('standing cars are pushed along where the train may need their room', () => {
  const layout = runRound(roomy);
  const caveatFor = (West) =>
    instructionsFor(
      layout,
      lastStep(layout, { West, Main: 'Y' }, drive('right', 'West Main')),
    ).pop().caveat;
  expect(['*', 'X *'].map(caveatFor)).toEqual([
    undefined,
    'If cars there are in the way, push them along',
  ]);
});

test('backing out from across a turnout is headed by the track that is left', () => {
  const moves = [drive('right', 'Main East'), drive('left', 'East Main')];
  const step = lastStep(runRound(), { Main: '* X Y' }, ...moves);
  expect(headingOfStep(runRound(), 2, step)).toBe('Step 2: from East to Main');
});
