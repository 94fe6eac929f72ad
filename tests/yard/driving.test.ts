import fc from 'fast-check';
import { describeBlocked } from '@/wording/faults';
import { describeOthersMoved } from '@/wording/track-plan/sending';
import { continuePlan } from '@/yard/continue-plan';
import { LOCO } from '@/yard/layout';
import { replayPlan } from '@/yard/replay';
import { applyMove, DEFAULT_RULES } from '@/yard/rules';
import { runPlaceOf, withRunPlace } from '@/yard/run-place';
import { carsOn, samePosition, straddledTracks } from '@/yard/state';
import { joinedAt } from '@/yard/track-plan/joins';
import { moveStay, partAgain, partAt, partingOf, tracksForStay } from '@/yard/track-plan/parting';
import { coveredTracks, facing } from '@/yard/track-plan/train';
import { waysFrom } from '@/yard/track-plan/ways';
import { markOf, redoStep, undoStep } from '@/yard/undo';
import { drive, makeTrackPlan, runRound, standing, yardOf } from '../support/track-plans';
import { makePlan, NOW } from '../support/yards';

const linesTo = (yard, trackId, parting = null) =>
  waysFrom(yard, parting)
    .either.get(trackId)
    ?.map(({ drive }) => drive.line.join(' '));
const play = ({ layout, state }, move) => applyMove(layout, DEFAULT_RULES, state, move);
const after = (yard, move) => ({ ...yard, state: play(yard, move).after });
const partsAt = (yard, ...carIds) => carIds.reduce((last, id) => partAt(yard, last, id), null);
const staysOf = (parting) =>
  parting?.stays.map(({ carIds, trackId }) => `${carIds.join('')} ${trackId}`);

const oval = () => makeTrackPlan({ tracks: { A: 40, B: 40, C: 40 }, joins: 'A-B B-C C-A' });

describe('ways', () => {
  test('of two lines, the one that disturbs no cars is taken, or else both are offered', () => {
    const toEast = (rows) => linesTo(yardOf(runRound(), { West: '*', ...rows }), 'East');
    expect(toEast({})).toEqual(['West Main East']);
    expect(toEast({ Main: 'X' })).toEqual(['West Loop East']);
    expect(toEast({ Main: 'X', Loop: 'Y' })).toEqual(['West Main East', 'West Loop East']);
  });

  test('of two clear lines, a long train takes the one on which it covers fewer turnouts', () => {
    const layout = runRound({ tracks: { West: 60, Main: 10, Loop: 40, East: 30 } });
    expect(linesTo(yardOf(layout, { West: 'X Y Z *' }), 'East')).toEqual(['West Loop East']);
  });

  test('a track that takes two runs has no way', () => {
    expect(linesTo(yardOf(runRound(), { Main: '*' }), 'Loop')).toBeUndefined();
  });

  test('round an oval the shorter way is taken, unless cars there make the side matter', () => {
    expect(linesTo(yardOf(oval(), { A: '*' }), 'C')).toEqual(['A C']);
    expect(linesTo(yardOf(oval(), { A: '*', C: 'X' }), 'C')).toEqual(['A C', 'A B C']);
  });

  test('a way says what the train lacks, and how far it would stand on the turnout', () => {
    const yard = yardOf(runRound(), { Main: 'X *', East: 'Y Z' });
    const wayEast = (parting) => waysFrom(yard, parting).either.get('East')[0];
    expect(wayEast(null)).toMatchObject({ overhang: 240, blocked: null });
    expect(describeBlocked(yard.layout, wayEast(partsAt(yard, 'X')).blocked)).toBe(
      'East lacks 11 cm to clear the turnout',
    );
  });

  test('a train on a turnout can leave its tail and stay where it is', () => {
    const start = yardOf(runRound(), { West: 'X *', Main: 'Y' });
    const yard = after(start, drive('right', 'West Main East'));
    expect(linesTo(yard, 'East')).toBeUndefined();
    expect(linesTo(yard, 'East', partsAt(yard, 'X'))).toEqual(['Main East']);
    expect(linesTo(yard, 'West')).toEqual(['East Main West']);
  });

  test('a train that cannot clear a turnout backs out without the cars it stopped beside', () => {
    const layout = makeTrackPlan({ tracks: { A: 45, B: 45 }, joins: 'A-B' });
    const start = yardOf(layout, { A: 'X Y *', B: 'Z' });
    const yard = after(start, drive('right', 'A B'));
    const [way] = waysFrom(yard, null).either.get('A');
    expect(way.sheds).toEqual(['Z']);
    expect(samePosition(play(yard, way.drive).after, start.state)).toBe(true);
  });

  test('sending a car says which others end on another track', () => {
    const step = play(yardOf(runRound(), { Main: '* X Y' }), drive('left', 'Main West'));
    const there = play(yardOf(runRound(), { Loop: 'X *', Main: 'Y' }), drive('right', 'Loop East'));
    expect(describeOthersMoved(runRound(), 'Y', [step])).toBe('Also moves X to West.');
    expect(describeOthersMoved(runRound(), 'X', [there])).toBeUndefined();
  });

  test('thirty-three run-rounds in a row, all full of cars, have few ways to each track', () => {
    const [tracks, cars, rows, joins] = [{ T0: 60 }, {}, { T0: '*' }, []];
    for (let at = 1; at <= 33; at++) {
      Object.assign(tracks, { [`T${at}`]: 60, [`A${at}`]: 60, [`B${at}`]: 60 });
      for (const road of [`A${at}`, `B${at}`]) {
        joins.push(`T${at - 1}-${road}`, `${road}-T${at}`);
        cars[`c${road}`] = [12, 1];
        rows[road] = `c${road}`;
      }
    }
    const layout = makeTrackPlan({ tracks, cars, joins: `${joins.join(' ')} T33-T0` });
    const { either } = waysFrom(yardOf(layout, rows), null);
    expect(either.size).toBe(99);
    expect(Math.max(...[...either.values()].map((among) => among.length))).toBe(16);
  });
});

describe('parting', () => {
  const roomy = (fields) =>
    runRound({ tracks: { West: 60, Main: 40, Loop: 20, East: 45 }, ...fields });
  const yard = yardOf(roomy(), { West: 'X Y * Z' });

  test('a tap parts the train, moves the parting, or couples up again', () => {
    expect(partsAt(yard, 'Y')).toEqual({
      go: 'right',
      stays: [{ carIds: ['X', 'Y'], trackId: 'West' }],
    });
    expect(staysOf(partsAt(yard, 'Y', 'X'))).toEqual(['X West']);
    expect(staysOf(partsAt(yard, 'X', 'Y'))).toEqual(['XY West']);
    expect(partsAt(yard, 'X', 'Z').go).toBe('left');
    expect(partsAt(yard, 'Y', 'Y')).toBeNull();
  });

  test('cars may stay on any track that holds them, and has room beyond it for the train', () => {
    const tracks = (carId) => [...tracksForStay(yard, partsAt(yard, carId), 0)];
    expect(tracks('X')).toEqual(['West', 'Main', 'Loop']);
    expect(tracks('Y')).toEqual(['West', 'Main']);
    const onLoop = moveStay(yard, partsAt(yard, 'X'), 0, 'Loop');
    expect([...waysFrom(yard, onLoop).either.keys()]).toEqual(['East']);
    expect(linesTo(yard, 'East', onLoop)).toEqual(['West Loop East']);
  });

  test('cars on a track to be kept clear stay on the next that will do, or are refused', () => {
    const kept = (keepClear) => yardOf(roomy({ keepClear }), { West: 'X *' });
    expect(staysOf(partsAt(kept(['West', 'Main']), 'X'))).toEqual(['X Loop']);
    const nowhere = kept(['West', 'Main', 'Loop']);
    const [{ blocked }] = waysFrom(nowhere, partsAt(nowhere, 'X')).either.get('East');
    expect(describeBlocked(nowhere.layout, blocked)).toBe('West must be kept clear');
  });

  test('more cars can be left further on in the same run', () => {
    const twice = partAgain(yard, partsAt(yard, 'X'));
    expect(staysOf(twice)).toEqual(['X West', 'Y Main']);
    expect(waysFrom(yard, twice).either.get('East')[0].drive.leave).toEqual({ West: 1, Main: 1 });
    expect(partAgain(yard, twice)).toBeNull();
    expect(staysOf(partAt(yard, twice, 'Y'))).toEqual(['X West']);
  });
});

describe('driving on', () => {
  const layout = runRound();
  const first = drive('right', 'West Main');
  const second = drive('right', 'Main East', { Main: 1 });
  const plan = makePlan({ start: standing({ West: 'X *' }), moves: [first] });
  const extended = continuePlan(layout, plan, [second], NOW);

  test('it extends the last step, unless Run has done that', () => {
    expect(extended.moves).toEqual([drive('right', 'West Main East', { Main: 1 })]);
    const movesAfter = (done) =>
      continuePlan(layout, withRunPlace(plan, done), [second], NOW).moves;
    expect(movesAfter(0)).toEqual(extended.moves);
    expect(movesAfter(1)).toEqual([first, second]);
  });

  test('reversing, or a track that would repeat, begins a new step', () => {
    expect(continuePlan(layout, plan, [drive('left', 'Main West')], NOW).moves).toHaveLength(2);
    const round = makePlan({ start: standing({ A: '*' }), moves: [drive('right', 'A B C')] });
    expect(continuePlan(oval(), round, [drive('right', 'C A')], NOW).moves).toHaveLength(2);
  });

  test('Undo takes back only the extension, and Redo restores it with the place in a run', () => {
    const run = withRunPlace(extended, 1);
    const undone = undoStep(run, NOW, markOf(plan));
    expect(undone.after.moves).toEqual([first]);
    expect(runPlaceOf(undone.after, null)).toEqual({ kind: 'check-again', done: 0 });
    expect(redoStep(undone.after, undone, NOW)).toEqual(run);
  });
});

describe('on random track plans', () => {
  const NAMES = [...'ABCDEF'];
  const yards = fc
    .record({
      lengths: fc.array(fc.integer({ min: 15, max: 60 }), { minLength: 6, maxLength: 6 }),
      joins: fc.subarray(
        NAMES.flatMap((a) => NAMES.filter((b) => a !== b).map((b) => `${a}-${b}`)),
        { minLength: 5, maxLength: 10 },
      ),
      keepClear: fc.subarray(['A', 'F']),
      homes: fc.array(fc.constantFrom(...'ABCDE'), { minLength: 3, maxLength: 3 }),
      picks: fc.array(fc.nat(), { minLength: 6, maxLength: 6 }),
    })
    .map(({ lengths, joins, keepClear, homes, picks }) => {
      const start = { A: [LOCO] };
      homes.forEach((home, at) => (start[home] = ['XYZ'[at], ...(start[home] ?? [])]));
      const tracks = Object.fromEntries(
        NAMES.map((id, at) => [id, Math.max(lengths[at], 14 * (start[id]?.length ?? 0) + 1)]),
      );
      return { layout: makeTrackPlan({ tracks, keepClear, joins: joins.join(' ') }), start, picks };
    });

  /** Every drive that the rule allows, found by trying them all. */
  function everyStep(yard) {
    const linesOn = (go, line) => [
      line,
      ...joinedAt(yard.layout, line.at(-1), go)
        .filter((next) => !line.includes(next))
        .flatMap((next) => linesOn(go, [...line, next])),
    ];
    const leaves = ([id, ...rest], most) =>
      id === undefined
        ? [{}]
        : Array.from({ length: most + 1 }, (_, count) =>
            leaves(rest, most - count).map((leave) => (count ? { ...leave, [id]: count } : leave)),
          ).flat();
    return ['left', 'right'].flatMap((go) =>
      linesOn(go, facing(go, coveredTracks(yard.state)))
        .flatMap((line) => leaves(line.slice(0, -1), 3).map((leave) => ({ go, line, leave })))
        .map((move) => play(yard, move))
        .filter((step) => !step.blocked),
    );
  }

  /** Calls `check` at each position of a random walk. */
  const walks = (check) =>
    fc.assert(
      fc.property(yards, ({ layout, start, picks }) => {
        let plan = makePlan({ start });
        for (const pick of picks) {
          const yard = { layout, rules: DEFAULT_RULES, state: replayPlan(layout, plan).end };
          const steps = everyStep(yard);
          if (steps.length === 0) return;
          const step = steps[pick % steps.length];
          const next = continuePlan(layout, plan, [step.move], NOW);
          check({ yard, steps, step, plan, next });
          plan = next;
        }
      }),
      { seed: 14, numRuns: 80 },
    );

  test('the ways agree with the rule, and miss no track and no clear line', () =>
    walks(({ yard, steps, step }) => {
      const parting = partingOf(yard.state, step.move);
      const ways = [...waysFrom(yard, parting).either.values()].flat();
      for (const way of ways) {
        const made = play(yard, way.drive);
        expect(way.blocked).toEqual(made.blocked);
        if (!way.blocked) expect(way.overhang > 0).toBe(straddledTracks(made.after).length > 0);
      }
      const own = coveredTracks(yard.state);
      const alike = steps.filter(
        ({ move }) =>
          JSON.stringify(partingOf(yard.state, move)) === JSON.stringify(parting) &&
          move.line.length > own.length,
      );
      for (const { to, move } of alike) {
        const open = ways.filter((way) => way.to === to && !way.blocked);
        expect(open).not.toEqual([]);
        const passed = move.line.slice(own.length, -1);
        if (passed.every((id) => carsOn(yard.state, id).length === 0))
          expect(open[0].disturbs).toEqual([]);
      }
      parting?.stays.forEach(({ trackId }, index) =>
        expect([...tracksForStay(yard, parting, index)]).toContain(trackId),
      );
    }));

  test('an extended step ends just where its two moves would', () => {
    let extensions = 0;
    walks(({ yard, step, plan, next }) => {
      const { end, fault } = replayPlan(yard.layout, next);
      expect([fault, samePosition(end, step.after)]).toEqual([null, true]);
      const last = plan.moves.at(-1);
      const fresh = step.move.line.slice(coveredTracks(yard.state).length);
      const goesOn = last?.go === step.move.go && !fresh.some((id) => last.line.includes(id));
      expect(next.moves.length).toBe(plan.moves.length + (goesOn ? 0 : 1));
      if (goesOn) extensions++;
    });
    expect(extensions).toBeGreaterThan(20);
  });
});
