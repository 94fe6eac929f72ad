import fc from 'fast-check';
import { PlanRecord } from '@/records/plan';
import { describeStrangers, describeTarget } from '@/wording/targets';
import { findInconsistency } from '@/yard/consistency';
import { LOCO, turnedAsSeen } from '@/yard/layout';
import { replayPlan } from '@/yard/replay';
import { optionsOf } from '@/yard/rules';
import { inBlocks, withoutBlocks } from '@/yard/setup/blocks';
import { allTargetsOf } from '@/yard/setup/implied';
import { whyNotWithLoco } from '@/yard/setup/locomotive';
import { carriedOn, optionsAfter } from '@/yard/setup/next-plan';
import { placeLeftOf, whyNotPlaced } from '@/yard/setup/placing';
import { nextTarget, withTarget } from '@/yard/setup/sending';
import { planFieldsOf, setupOf, withinLayout } from '@/yard/setup/setup';
import { arrive, depart, trainsAway } from '@/yard/setup/trains';
import { ARRIVAL, placeCars, placedCars } from '@/yard/state';
import { inYardOrder, sameTargets } from '@/yard/target';
import { drive, runRound, standing, yardOf } from '../support/track-plans';
import { makeLayout, makePlan, move, target } from '../support/yards';

const cars = Object.fromEntries([...'VWXYZ'].map((label) => [label, [12, 1]]));
/** V is a caboose, and the last track has two doors. */
const furnished = (layout) => ({
  ...layout,
  cars: layout.cars.map((car) => (car.id === 'V' ? { ...car, kind: 'caboose' } : car)),
  tracks: layout.tracks.map((track, at, all) =>
    at === all.length - 1
      ? { ...track, spots: ['1', '2'].map((id) => ({ id, name: `Door ${id}` })) }
      : track,
  ),
});
const yard = furnished(makeLayout({ cars, tracks: { A: 100, B: 80, C: 80 } }));
const station = furnished(runRound({ cars, keepClear: ['Loop'] }));

const setupOn = (layout, rows, fields = {}) => ({
  ...setupOf(layout, makePlan({ start: standing(rows) })),
  ...fields,
});
const said = (layout, targets) =>
  inYardOrder(layout, targets).map((each) => describeTarget(layout, each));
const aims = (layout, setup) => said(layout, allTargetsOf(layout, setup));
const saved = (layout, setup) => makePlan(planFieldsOf(layout, setup));
const sendAll = (layout, sendings, targets = []) =>
  sendings.reduce(
    (old, [carId, sending]) =>
      withTarget(layout, old, carId, nextTarget(layout, old, carId, sending)),
    targets,
  );
const block = (number, trackId = 'B', front = 'left') => ({
  trackId,
  way: 'blocks',
  block: number,
  front,
});

describe('the locomotive', () => {
  const job = { targets: [target('X', 'East')] };

  test('has no target while nothing else is asked', () => {
    expect(aims(station, setupOn(station, { Main: 'X' }, { othersStay: true }))).toEqual([]);
    const home = { targets: [target(LOCO, 'West')] };
    expect(aims(station, setupOn(station, { West: '* X' }, home))).toEqual([]);
  });

  test('returns to its start, also when a saved start is changed', () => {
    const plan = saved(station, setupOn(station, { West: '*', Main: 'X' }, job));
    expect(said(station, plan.targets)).toEqual(['Locomotive to West', 'X to East']);
    const moved = { ...setupOf(station, plan), start: standing({ Main: 'X *' }) };
    expect(aims(station, moved)).toEqual(['Locomotive to Main', 'X to East']);
  });

  test('stays free once it may end anywhere, with or without other targets', () => {
    const plan = saved(station, setupOn(station, { West: '* X' }, { locoAnywhere: true }));
    expect(aims(station, { ...setupOf(station, plan), ...job })).toEqual(['X to East']);
    const dealt = makePlan({ start: standing({ West: '* X' }), ...job });
    expect(aims(station, setupOf(station, dealt))).toEqual(['X to East']);
  });

  test('goes with cars that are sent to a Keep clear track, unless it is bound elsewhere', () => {
    const fields = { locoAnywhere: true, targets: [target('X', 'Loop')] };
    const setup = setupOf(station, saved(station, setupOn(station, { West: '* X' }, fields)));
    expect(aims(station, setup)).toEqual(['Locomotive to Loop', 'X to Loop']);
    expect(aims(station, { ...setup, ...job })).not.toContain('Locomotive to Loop');
    expect(whyNotWithLoco(station, setup, 'Loop')).toBeUndefined();
    const bound = { ...setup, targets: [target(LOCO, 'East')] };
    expect(whyNotWithLoco(station, bound, 'Loop')).toBe('East');
    expect(whyNotWithLoco(station, bound, 'Main')).toBeUndefined();
  });

  test('goes to the front of a train in blocks, unless the user has chosen otherwise', () => {
    const targets = sendAll(station, [['X', block(1, 'Main', 'right')]]);
    const setup = setupOn(station, { West: '* X' }, { targets });
    const reopened = (fields) => setupOf(station, saved(station, { ...setup, ...fields }));
    expect(aims(station, reopened({}))[0]).toBe('Locomotive to Main, at the right end');
    expect(aims(station, reopened({ locoAnywhere: true }))).toHaveLength(1);
    const home = reopened({ targets: [...targets, target(LOCO, 'West')] });
    expect(aims(station, home)[0]).toBe('Locomotive to West');
  });

  test('leads a train in blocks on its track, whichever way that leaves', () => {
    const targets = sendAll(station, [['X', block(1, 'Main', 'right')]]);
    const setup = setupOf(station, saved(station, setupOn(station, { Main: '* X' }, { targets })));
    expect(aims(station, setup)[0]).toBe('Locomotive to Main, at the right end');
    const turned = inBlocks(station, setup.targets, 'Main', 'left');
    expect(aims(station, { ...setup, targets: turned })).toEqual([
      'Locomotive to Main, at the left end',
      'X to Main, block 1 from the left',
    ]);
    const loose = withoutBlocks(setup.targets, 'Main');
    expect(aims(station, { ...setup, targets: loose })[0]).toBe('Locomotive to Main');
  });
});

describe('placing', () => {
  test('no car is left on a track that is kept clear, by placing it or by taking the locomotive', () => {
    const start = yardOf(station, { Loop: '* X', Main: 'Y' });
    const refusal = { kind: 'keep-clear', trackId: 'Loop' };
    expect(whyNotPlaced(start, standing({ Loop: '* X Y' }))).toBeNull();
    expect(whyNotPlaced(start, standing({ Loop: 'X', Main: 'Y *' }))).toEqual(refusal);
    const spoilt = yardOf(station, { Loop: 'X Y', Main: '*' });
    expect(whyNotPlaced(spoilt, standing({ Loop: 'X', Main: '* Y' }))).toBeNull();
  });

  test.each([undefined, true])('cars go down as they are seen (flipped: %s)', (isFlipped) => {
    const layout = { ...station, isFlipped };
    const start = yardOf(layout, { Main: isFlipped ? 'W *' : '* W' });
    const seenAfter = (beside) => {
      const position = placeLeftOf(start, 'Main', beside);
      const { Main } = placeCars(start.state, turnedAsSeen(layout, ['X', 'Y']), position);
      return turnedAsSeen(layout, Main);
    };
    expect(seenAfter(undefined)).toEqual([LOCO, 'W', 'X', 'Y']);
    expect(seenAfter('W')).toEqual([LOCO, 'X', 'Y', 'W']);
  });
});

describe('sending', () => {
  test('a new order counts from the same end as the others on its track', () => {
    const inOrder = { trackId: 'Main', way: 'in-order' };
    const flipped = { ...station, isFlipped: true };
    expect(sendAll(flipped, [['X', inOrder]])).toEqual([
      { ...target('X', 'Main', 1), fromRight: true },
    ]);
    expect(said(flipped, sendAll(flipped, [['Y', inOrder]], [target('X', 'Main', 1)]))).toEqual([
      'X to Main, position 1 from the right',
      'Y to Main, position 2 from the right',
    ]);
  });

  test('the caboose is last whenever it is tapped, and blocks close up', () => {
    const train = sendAll(yard, [
      ['V', block(1)],
      ['X', block(1)],
      ['Y', block(2)],
      ['Z', block(2)],
    ]);
    const blocksOf = (targets) => targets.map((each) => each.carId + each.block).sort();
    expect(blocksOf(train)).toEqual(['V3', 'X1', 'Y2', 'Z2']);
    expect(blocksOf(withTarget(yard, train, 'X', null))).toEqual(['V2', 'Y1', 'Z1']);
    expect(blocksOf(withTarget(yard, train, 'W', target('W', 'B')))).toContain('W2');
    const aim = { layout: yard, state: standing({ B: 'X Y Z V W' }), targets: train };
    expect(describeStrangers(aim)).toEqual(['W must leave Track B, where a train is being built.']);
  });

  test('a spot takes one car', () => {
    const door = { trackId: 'C', way: 'spots', spot: { id: '2' } };
    const targets = sendAll(yard, [
      ['X', door],
      ['Y', door],
    ]);
    expect(said(yard, targets)).toEqual(['Y to Track C, Door 2', 'X to Track C']);
  });

  test('a target on the lead keeps cars waiting there allowed', () => {
    const job = { ...yardOf(yard, { A: 'X' }), targets: [target('X', 'lead')] };
    expect(optionsOf(job, false)[1].fixedBy).toBe('targets');
  });
});

describe('others stay', () => {
  const fields = { othersStay: true, targets: [target('X', 'B', 1)] };
  const setup = setupOn(yard, { A: 'X Y', B: 'Z', C: 'W' }, fields);

  test('but not where a train is built, or on a Keep clear track that the locomotive leaves', () => {
    expect(aims(yard, setup)).toEqual(['Y to Track A', 'X to Track B, position 1', 'W to Track C']);
    const passing = setupOn(station, { Loop: '* Y', Main: 'X' }, { othersStay: true });
    const targets = [target('X', 'East')];
    expect(aims(station, { ...passing, targets })).toContain('Y to Loop');
    expect(aims(station, { ...passing, targets, locoAnywhere: true })).toEqual(['X to East']);
  });

  test('can be turned off after saving, and does not bring back a target that was dropped', () => {
    const plan = saved(yard, setup);
    expect(aims(yard, { ...setupOf(yard, plan), othersStay: false })).toHaveLength(1);
    const targets = plan.targets.filter(({ carId }) => carId !== 'Y');
    expect(aims(yard, setupOf(yard, { ...plan, targets }))).toEqual(said(yard, targets));
  });
});

describe('trains', () => {
  const night = setupOn(station, { Main: '* X Y V' }, { targets: [target('X', 'Main')] });
  const gone = { ...night, ...depart(station, night, 'Main') };

  test('one leaves with its targets, and comes back either way round', () => {
    expect(gone).toMatchObject({ start: standing({ Main: '*' }), targets: [] });
    const { carIds } = gone.departed[0];
    const back = arrive(station, gone.start, 'Main', [...carIds].reverse());
    expect(back).toEqual(standing({ Main: 'V Y X *' }));
    expect(trainsAway(station, back, gone.departed)).toEqual([]);
  });

  test('cars arrive by the open end, behind the locomotive', () => {
    expect(arrive(yard, standing({ A: 'Z' }), 'A', ['X', 'Y']).A).toEqual([...'XYZ']);
    expect(arrive(station, standing({ West: 'Z *' }), 'West', ['X'])).toEqual(
      standing({ West: 'Z X *' }),
    );
  });

  test('one is stored, outlives its cars, and is offered on later nights', () => {
    const written = JSON.parse(JSON.stringify(PlanRecord.write(saved(station, gone))));
    const smaller = { ...station, cars: station.cars.filter(({ id }) => id !== 'Y') };
    const plan = PlanRecord.read(written);
    expect(findInconsistency(smaller, plan)).toBeNull();
    for (const fields of [carriedOn(smaller, plan, plan.start), optionsAfter(plan)]) {
      expect(setupOf(smaller, makePlan({ start: {}, ...fields })).departed).toEqual([
        { trackName: 'Main', carIds: [LOCO, 'X', 'V'] },
      ]);
    }
  });
});

describe('the next plan', () => {
  test('keeps the options, and all the targets of a track that is unfinished', () => {
    const plan = makePlan({
      countLocoOnLead: false,
      start: standing({ A: 'X Y Z' }),
      targets: [target('X', 'C'), target('Y', 'B', 2), target('Z', 'B')],
      moves: [move('A', 'C', 'X'), move('A', 'B', 'Y', 'Z')],
    });
    const next = carriedOn(yard, plan, replayPlan(yard, plan).end);
    expect(next.countLocoOnLead).toBe(false);
    expect(said(yard, next.targets)).toEqual(['Y to Track B, position 2', 'Z to Track B']);
  });

  test('starts with nothing coupled, and the locomotive still bound for its unmet target', () => {
    const setup = setupOn(station, { West: '* X' }, { targets: [target('X', 'Main')] });
    const plan = { ...saved(station, setup), moves: [drive('right', 'West Main')] };
    const next = carriedOn(station, plan, replayPlan(station, plan).end);
    expect(next.start[ARRIVAL]).toBeUndefined();
    expect(said(station, next.targets)).toEqual(['Locomotive to West']);
  });
});

test.each([
  ['one lead', yard],
  ['a track plan', station],
])('on %s, any edits lose no car, can be saved, and open as they were left', (_, layout) => {
  const trackId = fc.constantFrom(...layout.tracks.map(({ id }) => id));
  const edit = fc.record({ verb: fc.nat(6), trackId, pick: fc.nat(20) });
  function apply(setup, { verb, trackId, pick }) {
    const placed = Object.values(setup.start).flat();
    const away = layout.cars.map(({ id }) => id).filter((id) => !placed.includes(id));
    const carId = placed[pick % placed.length];
    const way = ['any-order', 'in-order', 'blocks'][pick % 3];
    const sending = { ...block(1 + (pick % 2), trackId), way };
    const train = setup.departed[0]?.carIds ?? away.slice(0, 2);
    if (verb === 0) return depart(layout, setup, trackId);
    if (verb === 1) return { othersStay: !setup.othersStay, locoAnywhere: pick % 2 === 0 };
    if (verb < 4 || !carId) return { start: arrive(layout, setup.start, trackId, train) };
    return { targets: sendAll(layout, [[carId, sending]], setup.targets) };
  }
  fc.assert(
    fc.property(fc.array(edit, { minLength: 5, maxLength: 25 }), (edits) => {
      let setup = setupOn(layout, {});
      for (const each of edits) {
        const known = (it) => [...placedCars(it.start), ...it.departed.flatMap((t) => t.carIds)];
        const before = known(setup).filter((id) => id !== LOCO);
        setup = withinLayout(layout, { ...setup, ...apply(setup, each) });
        const after = known(setup).filter((id) => id !== LOCO);
        expect(after).toEqual(expect.arrayContaining(before));
        expect(new Set(after).size).toBe(after.length);
        const plan = saved(layout, setup);
        expect(findInconsistency(layout, plan)).toBeNull();
        expect(sameTargets(allTargetsOf(layout, setupOf(layout, plan)), plan.targets)).toBe(true);
      }
    }),
    { seed: 16, numRuns: 150 },
  );
});
