import fc from 'fast-check';
import { describeBlocked } from '@/wording/faults';
import { titleOfTrack } from '@/wording/names';
import { cm, setDecimalSeparator } from '@/wording/numbers';
import { describeHint } from '@/wording/progress';
import { comparePlans } from '@/yard/comparison';
import { measurePlan } from '@/yard/metrics';
import { leadUseOf } from '@/yard/one-lead/places';
import { applyMove, cutAt, rulesOf, sendCut, trainOf } from '@/yard/rules';
import { addMoves, branchPlan, truncatePlan } from '@/yard/plan';
import { findOverfull, replayPlan } from '@/yard/replay';
import { freeLength, placedCars, usedLength } from '@/yard/state';
import { isMet } from '@/yard/target';
import { smallJobs, stepsFrom } from '../support/search';
import { makeLayout, makePlan, move, NOW, target } from '../support/yards';

const plan = makePlan();
const layout = makeLayout();

function toastFor(fields, carId, to, rules = plan) {
  const yard = { layout: makeLayout(fields), rules, state: plan.start };
  const sent = sendCut(yard, cutAt(yard, carId), to);
  return sent.ok ? null : describeBlocked(yard.layout, sent.fault);
}

test('occupied length counts clearance', () => {
  expect([usedLength(layout, plan.start, 'A'), freeLength(layout, plan.start, 'A')]).toEqual([
    390, 610,
  ]);
});

test('a cut keeps its order at the lead end of its destination', () => {
  const step = applyMove(layout, plan, { A: ['X', 'Y'], B: ['Z'] }, move('A', 'B', 'X', 'Y'));
  expect(step).toMatchObject({
    after: { A: [], B: ['X', 'Y', 'Z'] },
    trainLength: 410,
  });
});

describe('a step’s legs', () => {
  const held = { ...plan, holdOnLead: true };
  const legsOf = (rules, state, ...made) => applyMove(layout, rules, state, move(...made)).legs;

  test('run out to the lead and back, and part behind the cut and then before it', () => {
    expect(legsOf(plan, plan.start, 'A', 'B', 'X', 'Y')).toEqual([
      {
        direction: 'left',
        tracks: ['A', 'lead'],
        carIds: ['X', 'Y'],
        uncouplings: [{ near: 'Y', far: 'Z', trackId: 'A' }],
      },
      {
        direction: 'right',
        tracks: ['lead', 'B'],
        carIds: ['X', 'Y'],
        uncouplings: [{ near: null, far: 'X', trackId: 'B' }],
      },
    ]);
  });

  test('carry the waiting cars too', () => {
    expect(legsOf(held, { lead: ['X'], A: ['Y'] }, 'A', 'lead', 'Y')).toEqual([
      { direction: 'left', tracks: ['A', 'lead'], carIds: ['X', 'Y'], uncouplings: [] },
    ]);
    expect(legsOf(held, { lead: ['X', 'Y'] }, 'lead', 'B', 'Y')).toEqual([
      {
        direction: 'right',
        tracks: ['lead', 'B'],
        carIds: ['X', 'Y'],
        uncouplings: [{ near: 'X', far: 'Y', trackId: 'B' }],
      },
    ]);
  });
});

test('the train is the locomotive, the waiting cars and the chosen ones, each once', () => {
  const yard = { layout, rules: plan, state: { lead: ['X'], A: ['Y', 'Z'] } };
  expect(trainOf(yard, ['Y'])).toEqual({
    trackId: 'lead',
    carIds: ['X', 'Y'],
    used: 410,
    room: 600,
  });
  expect(trainOf(yard, ['X'])).toMatchObject({ carIds: ['X'], used: 280 });
});

test('plans with the same rules share one object for them', () => {
  expect(rulesOf({ ...plan, name: 'Another' })).toBe(rulesOf(plan));
  expect(rulesOf({ ...plan, holdOnLead: true })).toEqual({
    countLocoOnLead: true,
    holdOnLead: true,
  });
});

const exact = { cars: { X: [12.3, 1], Y: [12.3, 1], Z: [12.3, 1] }, lead: 54.9 };
describe.each([false, true])('with holdOnLead %s', (holdOnLead) => {
  test.each([
    [{}, 'A', 'Those cars are already on Track A'],
    [{ disconnected: ['A'] }, 'B', 'Track A is not connected to the lead'],
    [{ disconnected: ['B'], lead: 30 }, 'B', 'Track B is not connected to the lead'],
    [{ lead: 30 }, 'B', 'Lead too short: needs 54 cm, has 30 cm'],
    [{ ...exact, tracks: { A: 100, B: 39.9 } }, 'B', null],
    [{ ...exact, tracks: { A: 100, B: 39.8 } }, 'B', 'Track B lacks 0.1 cm'],
  ])('%j to %s gives %s', (fields, to, toast) => {
    expect(toastFor(fields, 'Z', to, { ...plan, holdOnLead })).toBe(toast);
  });
});

test('the locomotive need not count, and cars wait on the lead only by choice', () => {
  expect(toastFor({ lead: 39 }, 'Z', 'B', { ...plan, countLocoOnLead: false })).toBeNull();
  expect(toastFor({}, 'X', 'lead')).toBe('Cars may not wait on the lead in this plan');
});

test('a target is met on its track and in its order', () => {
  const targets = [target('Y', 'A'), target('Y', 'A', 2), target('Y', 'A', 1), target('Y', 'B')];
  expect(targets.map((each) => isMet({ state: plan.start }, each))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('metrics follow their formulas', () => {
  const metrics = measurePlan(makeLayout({ lead: 82, tracks: { A: 100, B: 56 } }), {
    ...plan,
    moves: [move('A', 'B', 'X', 'Y')],
  });
  expect(metrics).toMatchObject({
    carsMoved: 2,
    longestTrain: 410,
    longestTrainPct: 50,
    minFree: 300,
    crowdingPct: 25,
  });
});

test('plans under different lead rules are ranked by trips', () => {
  const emptied = { ...plan, moves: [move('A', 'B', 'X'), move('A', 'B', 'Y')] };
  const held = {
    ...plan,
    holdOnLead: true,
    moves: [move('A', 'lead', 'X', 'Y'), move('lead', 'B', 'Y'), move('lead', 'B', 'X')],
  };
  const [moves, trips] = comparePlans(layout, [emptied, held]).rows.map(({ cells }) =>
    cells.map(({ isBest }) => isBest),
  );
  expect([moves, trips]).toEqual([
    [false, false],
    [false, true],
  ]);
});

describe('the stars of Compare', () => {
  const meeting = (met, total) => ({
    ...plan,
    targets: [...'WXYZ'].slice(0, total).map((id, at) => target(id, at < met ? 'A' : 'B')),
    start: { A: [...'XYZW'], B: ['V'] },
    moves: [move('B', 'A', 'V')],
  });
  const yard = makeLayout({
    tracks: { A: 100, B: 20 },
    cars: { V: [12, 1], W: [12, 1], X: [12, 1], Y: [12, 1], Z: [12, 1] },
  });
  const stars = (...plans) =>
    Object.fromEntries(
      comparePlans(yard, plans).rows.map(({ measure, cells }) => [
        measure,
        cells.map(({ isBest }) => isBest),
      ]),
    );

  test('go to the greatest share of targets met, and never to none', () => {
    expect(stars(meeting(0, 4), meeting(0, 4)).targetsMet).toEqual([false, false]);
    expect(stars(meeting(0, 0), meeting(1, 4)).targetsMet).toEqual([false, true]);
    expect(stars(meeting(3, 4), meeting(3, 3)).targetsMet).toEqual([false, true]);
  });

  test('heed blocks, spots and the lead as a target', () => {
    const spots = ['1', '2'].map((id) => ({ id, name: `Door ${id}` }));
    const doors = { ...layout, tracks: layout.tracks.map((track) => ({ ...track, spots })) };
    const pull = move('A', 'lead', 'X', 'Y', 'Z');
    const together = [pull, move('lead', 'B', 'Y', 'Z')];
    const oneByOne = [
      pull,
      move('lead', 'A', 'Z'),
      move('lead', 'B', 'Y'),
      move('A', 'lead', 'Z'),
      move('lead', 'B', 'Z'),
    ];
    for (const placeAt of [(block) => ({ block }), (spot) => ({ spotId: `${spot}` })]) {
      const onB = [...'ZY'].map((id, at) => ({ ...target(id, 'B'), ...placeAt(at + 1) }));
      const targets = [target('X', 'lead'), ...onB];
      const plans = [together, oneByOne].map((moves) => ({
        ...plan,
        holdOnLead: true,
        targets,
        moves,
      }));
      const met = comparePlans(doors, plans).rows.at(-1).cells;
      expect(met.map(({ metrics, isBest }) => [metrics.targetsMet, isBest])).toEqual([
        [1, false],
        [3, true],
      ]);
    }
  });

  test('never go to a plan that has done nothing', () => {
    const thereAndBack = [move('B', 'A', 'V'), move('A', 'B', 'V')];
    const idle = [[], thereAndBack].map((moves) => ({ ...meeting(2, 2), moves }));
    for (const row of Object.values(stars(...idle, meeting(1, 2))))
      expect(row).toEqual([false, false, true]);
  });

  test('never go to a plan that needs review', () => {
    const blocked = { ...meeting(0, 2), moves: [move('A', 'B', 'X')] };
    const sound = {
      ...meeting(1, 2),
      moves: [move('B', 'A', 'V'), move('A', 'B', 'V'), move('B', 'A', 'V')],
    };
    for (const row of Object.values(stars(blocked, sound))) expect(row).toEqual([false, true]);
  });
});

test('a hint counts a long cut, so that it soon names its tracks', () => {
  const labels = ['ATSF 142857', 'SP 690210', 'UP 498001'];
  const yard = makeLayout({ cars: Object.fromEntries(labels.map((label) => [label, [12, 1]])) });
  const hint = (from, carIds) => {
    const rules = { ...plan, holdOnLead: from === 'lead' };
    return describeHint(
      yard,
      applyMove(yard, rules, { [from]: labels }, move(from, 'B', ...carIds)),
    );
  };
  expect([hint('A', labels.slice(0, 2)), hint('A', labels), hint('lead', labels)]).toEqual([
    'Hint: cars ATSF 142857, SP 690210 from Track A to Track B',
    'Hint: 3 cars from Track A to Track B',
    'Hint: push 3 cars to Track B',
  ]);
});

test('words follow the locale and the name', () => {
  setDecimalSeparator(',');
  expect([cm(265), cm(260), titleOfTrack('Track 2')]).toEqual(['26,5 cm', '26 cm', 'Track 2']);
  setDecimalSeparator('.');
});

test('random play conserves cars, overfills nothing, and is undone and branched exactly', () => {
  fc.assert(
    fc.property(smallJobs, fc.array(fc.nat(), { maxLength: 10 }), (job, picks) => {
      let played = makePlan({ ...job.rules, start: job.state });
      const states = [job.state];
      for (const pick of picks) {
        const steps = stepsFrom(job.layout, played, states.at(-1));
        if (steps.length === 0) break;
        const { move: made, after, trainLength } = steps[pick % steps.length];
        expect(placedCars(after).sort()).toEqual(placedCars(job.state).sort());
        expect(findOverfull({ ...job, state: after })).toEqual([]);
        expect(trainLength).toBeLessThanOrEqual(job.layout.leadLength);
        expect(trainLength).toBeGreaterThanOrEqual(leadUseOf(job.layout, played, after));
        const exactLead = { ...job.layout, leadLength: trainLength };
        expect(applyMove(exactLead, played, states.at(-1), made).blocked).toBeNull();
        played = addMoves(played, [made], NOW);
        states.push(after);
      }
      states.forEach((state, step) => {
        const branch = branchPlan(played, step, { id: 'branch', now: NOW });
        expect(branch.name).toBe(`Morning local (branch ${step})`);
        expect(replayPlan(job.layout, branch).end).toEqual(state);
        expect(replayPlan(job.layout, truncatePlan(played, step, NOW)).end).toEqual(state);
        expect(replayPlan(job.layout, played).end).toEqual(states.at(-1));
      });
    }),
    { seed: 2, numRuns: 200 },
  );
});
