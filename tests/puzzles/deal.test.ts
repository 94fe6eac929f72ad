import fc from 'fast-check';
import { dealJob } from '@/puzzles/deal/deal';
import {
  beginsFrom,
  drawNumber,
  JOB_KINDS,
  LEVELS,
  parseDealNumber,
  requestOf,
} from '@/puzzles/deal/request';
import { spreadCars } from '@/puzzles/deal/spread';
import { READY_MADE_TRACK_PLANS, READY_MADE_YARDS } from '@/puzzles/ready-made';
import { hasPlan } from '@/solver/answer';
import { solve } from '@/solver/solve';
import { findInconsistency } from '@/yard/consistency';
import { carOf, LOCO, trackOf } from '@/yard/layout';
import { applyMove, DEFAULT_RULES, EVERY_RULES, findFouling, rulesOf } from '@/yard/rules';
import { ARRIVAL, carsOn, freeLength, placedCars, positionOf } from '@/yard/state';
import { isSolved } from '@/yard/target';
import { finish, shortestLength } from '../support/search';
import { drive, runRound, standing } from '../support/track-plans';
import { makeLayout, makePlan } from '../support/yards';

const carsOf = (labels, length) =>
  Object.fromEntries([...labels].map((label) => [label, [length, 0]]));

function deal(layout, choices, chance = 0.3, state = spreadCars(layout)) {
  const all = { kind: 'sort', level: 'easy', rules: DEFAULT_RULES, isShuffled: false, ...choices };
  return finish(dealJob(layout, state, drawNumber(layout, state, all, chance)));
}

const READY_MADE = Object.fromEntries(
  [...READY_MADE_YARDS, ...READY_MADE_TRACK_PLANS].map(({ name, build }) => [
    name,
    build(() => ({ id: 'layout', now: '' })),
  ]),
);

function dealOn(name, choices, chance) {
  const { layout, plan } = READY_MADE[name];
  return deal(layout, { rules: rulesOf(plan), ...choices }, chance, plan.start).value;
}

const kindOf = ({ layout }, { carId }) => carOf(layout, carId).kind;

test('a dealt job is unsolved, and its par is the shortest plan’s when it says so', () => {
  const choices = fc.record({
    kind: fc.constantFrom(...JOB_KINDS),
    level: fc.constantFrom(...LEVELS),
    rules: fc.constantFrom(...EVERY_RULES),
    isShuffled: fc.boolean(),
  });
  fc.assert(
    fc.property(choices, fc.integer({ min: 30, max: 60 }), fc.nat(99), (chosen, lead, chance) => {
      const layout = makeLayout({
        lead,
        tracks: { A: 30, B: 20, C: 20 },
        cars: carsOf('WXYZ', 10),
      });
      const job = deal(layout, chosen, chance / 100).value;
      expect(job.rules).toBe(chosen.rules);
      expect(job.par).toMatchObject({ moves: shortestLength(job), proven: true });
      expect(job.par.moves).toBeGreaterThan(0);
    }),
    { seed: 5, numRuns: 12 },
  );
});

test.each(Object.keys(READY_MADE).map((name, at) => [name, JOB_KINDS[at % 3], at % 2 === 0]))(
  '%s gets a %s that can be done (shuffled: %s)',
  (name, kind, isShuffled) => {
    const job = dealOn(name, { kind, isShuffled });
    const { layout, state, targets, par } = job;
    expect(
      findInconsistency(layout, makePlan({ ...job.rules, start: state, targets, par })),
    ).toBeNull();
    expect(layout.tracks.filter(({ id }) => freeLength(layout, state, id) < 0)).toEqual([]);
    expect(findFouling(job)).toBeNull();
    expect(isSolved(job)).toBe(false);
    const search = solve(job);
    let answer = search.next().value;
    while (answer.status === 'unknown') answer = search.next().value;
    expect(hasPlan(answer)).toBe(true);
  },
);

test.each(['easy', 'hard'])('an Inglenook deals five cars from eight at %s', (level) => {
  const { targets } = dealOn('Inglenook 5-3-3', { kind: 'train', level });
  expect(targets.map(({ trackId, order }) => trackId + order)).toEqual(
    [1, 2, 3, 4, 5].map((order) => `Main${order}`),
  );
});

test.each(JOB_KINDS)('each level of %s takes 1.4 times the moves of the one before', (kind) => {
  const [easy, medium, hard] = LEVELS.map((level) => {
    const pars = [0.1, 0.3, 0.5, 0.7, 0.9].map(
      (chance) => dealOn('Club Yard', { kind, level }, chance).par.moves,
    );
    return pars.sort((a, b) => a - b)[2];
  });
  expect(Math.min(medium / easy, hard / medium)).toBeGreaterThanOrEqual(1.4);
});

describe('on a yard with three cabooses and a fuel dealer', () => {
  const KINDS = { K: 'caboose', L: 'caboose', M: 'caboose', S: 'tank', T: 'tank', U: 'tank' };
  const plain = makeLayout({
    tracks: { Yard: 80, Fuel: 30, Mill: 40, Team: 50 },
    cars: carsOf('KLMSTUVWXYZ', 10),
  });
  const DETAILS = {
    Fuel: { takes: ['tank'] },
    Mill: { takes: ['boxcar'], spots: ['1', '2'].map((id) => ({ id, name: `Door ${id}` })) },
  };
  const layout = {
    ...plain,
    tracks: plain.tracks.map((track) => ({ ...track, ...DETAILS[track.id] })),
    cars: plain.cars.map((car) => ({
      ...car,
      kind: KINDS[car.id] ?? (car.id < 'Y' ? 'boxcar' : 'flat'),
    })),
  };
  const state = { Yard: [...'SVK'], Fuel: ['T'], Mill: ['W'], Team: [...'YL'] };
  const dealMany = (kind) =>
    Array.from(
      { length: 9 },
      (_, at) =>
        deal(layout, { kind, level: LEVELS[at % 3], isShuffled: at % 2 === 0 }, at / 9, state)
          .value,
    );

  test('a train has a caboose last, or none', () => {
    const trains = dealMany('train').map((job) => job.targets.map((each) => kindOf(job, each)));
    for (const kinds of trains) expect(kinds.slice(0, -1)).not.toContain('caboose');
    expect(trains.some((kinds) => kinds.includes('caboose'))).toBe(true);
  });

  test('unless the cars are shuffled, a local moves none but its own, and works no coach', () => {
    const cars = layout.cars.map((car) =>
      'VWX'.includes(car.id) ? { ...car, kind: 'coach' } : car,
    );
    for (const level of LEVELS) {
      const job = deal({ ...layout, cars }, { kind: 'local', level }, 0.4, state).value;
      expect(job.state).toEqual({ ...state, Yard: expect.any(Array) });
      expect(job.state.Yard.slice(-3)).toEqual(state.Yard);
      const coaches = job.targets.filter((each) => kindOf(job, each) === 'coach');
      expect(coaches.map(({ carId, trackId }) => carId + trackId)).toEqual(['VYard', 'WMill']);
    }
  });

  test('a local fetches a caboose that stands in the yard, and is refused with no car to bring', () => {
    const few = { ...layout, cars: layout.cars.filter(({ id }) => 'KST'.includes(id)) };
    const { value } = deal(few, { kind: 'local' }, 0.4, { Fuel: ['T'], Team: ['K'] });
    expect(value.state).toEqual({ Yard: ['S'], Fuel: ['T'], Team: ['K'] });
    expect(value.targets).toContainEqual({ carId: 'K', trackId: 'Yard', order: null, block: 2 });
    const settled = { Fuel: ['T', 'S'], Team: ['K'] };
    expect(deal(few, { kind: 'local' }, 0.4, settled).fault).toBe('no-freight');
    expect(deal(few, { kind: 'local', isShuffled: true }, 0.4, settled).ok).toBe(true);
  });

  test('a sort sends no car to a track that does not take it', () => {
    for (const job of dealMany('sort')) {
      const moved = job.targets.filter(
        ({ carId, trackId }) => !carsOn(job.state, trackId).includes(carId),
      );
      for (const target of moved)
        expect(trackOf(layout, target.trackId).takes ?? [kindOf(job, target)]).toContain(
          kindOf(job, target),
        );
    }
  });

  test('a local freight sets cars out where they are taken, picks up others, and leaves caboose last', () => {
    const jobs = dealMany('local');
    for (const job of jobs) {
      const { state, targets } = job;
      expect(targets.map(({ carId }) => carId).sort()).toEqual(placedCars(state).sort());
      const caboose = state.Yard.at(-1);
      expect(
        targets.filter((each) => each.trackId === 'Yard' && kindOf(job, each) === 'caboose'),
      ).toMatchObject([{ carId: caboose, trackId: 'Yard' }]);
      const setOuts = targets.filter(
        ({ carId, trackId }) => trackId !== 'Yard' && state.Yard.includes(carId),
      );
      const pickUps = targets.filter(
        ({ carId, trackId }) => trackId === 'Yard' && carId !== caboose,
      );
      expect(Math.min(setOuts.length, pickUps.length)).toBeGreaterThan(0);
      const last = targets.find(({ carId }) => carId === caboose).block;
      expect(pickUps.every(({ block }) => block < last)).toBe(true);
      for (const target of setOuts)
        expect(target.trackId).toBe(
          { tank: 'Fuel', boxcar: 'Mill', flat: 'Team' }[kindOf(job, target)],
        );
      for (const { carId, trackId } of targets.filter(
        (each) => ![...setOuts, ...pickUps].includes(each),
      ))
        expect(positionOf(state, carId).trackId).toBe(trackId);
    }
    expect(jobs.some(({ targets }) => targets.some(({ spotId }) => spotId))).toBe(true);
  });
});

test.each([
  ['Branch terminus', 'Branch', 'Branch', undefined],
  ['Through station', 'West', 'East', true],
  ['Switchback', 'Valley', 'Valley', undefined],
])(
  'a local at the %s comes from %s, and leaves by %s behind its locomotive',
  (name, from, trackId, fromRight) => {
    const { state, targets } = dealOn(name, { kind: 'local' });
    expect(positionOf(state, LOCO).trackId).toBe(from);
    expect(targets[0]).toEqual({ carId: LOCO, trackId, order: 1, fromRight });
  },
);

describe('a deal’s number', () => {
  const { layout, plan } = READY_MADE['Mill Yard'];

  test('holds every choice', () => {
    for (const kind of JOB_KINDS)
      for (const level of LEVELS)
        for (const rules of EVERY_RULES)
          for (const [isShuffled, chance] of [
            [true, 0],
            [true, 0.99999],
            [false, 0.99999],
          ]) {
            const choices = { kind, level, rules, isShuffled };
            const number = drawNumber(layout, plan.start, choices, chance);
            expect(requestOf(parseDealNumber(String(number)).value)).toMatchObject(choices);
          }
  });

  test.each([
    [' 100 008 ', { ok: true, value: 100008 }],
    ['', { fault: 'not-a-number' }],
    ['1000080', { fault: 'not-a-number' }],
    ['000000', { fault: 'not-a-number' }],
  ])('“%s” reads as %j', (text, read) => expect(parseDealNumber(text)).toMatchObject(read));

  test('with any one digit wrong is refused', () => {
    const choices = { kind: 'sort', level: 'easy', rules: DEFAULT_RULES, isShuffled: false };
    const digits = [...String(drawNumber(layout, plan.start, choices, 0.5))];
    const typed = digits.flatMap((_, at) =>
      [...'0123456789'].map((digit) => digits.with(at, digit).join('')),
    );
    expect([...new Set(typed.filter((text) => parseDealNumber(text).ok))]).toEqual([
      digits.join(''),
    ]);
  });

  test('knows the start that it was dealt from, unless the cars were shuffled', () => {
    const choices = { kind: 'sort', level: 'easy', rules: DEFAULT_RULES, isShuffled: false };
    const number = drawNumber(layout, plan.start, choices, 0.5);
    const elsewhere = spreadCars(layout);
    expect([plan.start, elsewhere].map((state) => beginsFrom(layout, state, number))).toEqual([
      true,
      false,
    ]);
    expect(finish(dealJob(layout, elsewhere, 100008))).toEqual(
      finish(dealJob(layout, plan.start, 100008)),
    );
  });

  test.each([
    ['Mill Yard', JOB_KINDS],
    ['Branch terminus', ['train']],
  ])('gives the same job on a copy of %s with other ids', (name, kinds) => {
    const { layout, plan } = READY_MADE[name];
    const ids = [...layout.cars, ...layout.tracks].map(({ id }) => id);
    const renamed = (value) =>
      JSON.parse(
        JSON.stringify(value).replace(/"(\w+)"/g, (text, id) =>
          ids.includes(id) ? `"${99 - ids.indexOf(id)}"` : text,
        ),
      );
    for (const kind of kinds) {
      const here = deal(layout, { kind }, 0.6, plan.start).value;
      const there = deal(
        { ...renamed(layout), isFlipped: true },
        { kind },
        0.6,
        renamed(plan.start),
      ).value;
      expect([there.state, there.targets, there.par]).toEqual(
        renamed([here.state, here.targets, here.par]),
      );
    }
  });
});

test('a job starts with the train at rest, and never on a turnout', () => {
  const layout = runRound();
  const after = (rows, move) => applyMove(layout, DEFAULT_RULES, standing(rows), move).after;
  const atRest = after({ West: 'X *', Loop: 'Y' }, drive('right', 'West Main'));
  expect(deal(layout, {}, 0.3, atRest).value.state[ARRIVAL]).toBeUndefined();
  const astride = after({ West: '*', Main: 'X Y' }, drive('right', 'West Main East'));
  expect(deal(layout, {}, 0.3, astride).fault).toBe('on-a-turnout');
  expect(deal(layout, { isShuffled: true }, 0.3, astride).ok).toBe(true);
});

test('cars that wait on the lead are sorted onto tracks', () => {
  const rules = { ...DEFAULT_RULES, holdOnLead: true };
  const { targets } = deal(makeLayout(), { rules }, 0.3, { lead: ['X'], A: ['Y', 'Z'] }).value;
  expect(['A', 'B']).toContain(targets.find(({ carId }) => carId === 'X').trackId);
});

test.each([
  [{ A: 40, B: 40, C: 30 }, 11, 6],
  [{ A: 40, B: 40, C: 30 }, 6, 6],
  [{ A: 26, B: 13 }, 2, 2],
  [{ A: 13, B: 13 }, 5, 1],
])('tracks of %j with %i cars get a job with %i of them', (tracks, count, placed) => {
  const layout = makeLayout({ tracks, cars: carsOf('KLMNOPQRSTU'.slice(0, count), 13) });
  expect(placedCars(spreadCars(layout))).toHaveLength(placed);
  for (const kind of ['train', 'sort'])
    expect(deal(layout, { kind, level: 'medium' }).ok).toBe(true);
});

test('whatever the cars measure, the spread ones leave room for a job', () => {
  const lengths = (min, max, minLength, maxLength) =>
    fc.array(fc.integer({ min, max }), { minLength, maxLength, size: 'max' });
  fc.assert(
    fc.property(lengths(25, 70, 2, 4), lengths(7, 25, 1, 12), (tracks, cars) => {
      const layout = makeLayout({
        tracks: Object.fromEntries(tracks.map((length, at) => [`T${at}`, length])),
        cars: Object.fromEntries(cars.map((length, at) => [`C${at}`, [length, 0]])),
      });
      expect(deal(layout, { level: 'hard' }).ok).toBe(true);
    }),
    { seed: 6, numRuns: 20 },
  );
});

test.each([
  ['no-cars', 'sort', { cars: {} }],
  ['too-few-tracks', 'sort', { disconnected: ['B'] }],
  ['no-room', 'sort', { lead: 20 }],
  ['no-freight', 'local', { cars: { X: [12, 1] } }],
])('a yard that allows no job says %s', (fault, kind, fields) => {
  expect(deal(makeLayout(fields), { kind })).toEqual({ ok: false, fault });
});
