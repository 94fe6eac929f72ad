import fc from 'fast-check';
import { FAMILIES, OUTSIZE_FAMILIES } from '../../bench/solver/families';
import { drawYards } from '../../bench/solver/yards';
import {
  evenings,
  fewestCarsMoved,
  finish,
  shortestLength,
  smallJobs,
  stepsFrom,
} from '../support/search';
import { crowdedYard, makeLayout, target } from '../support/yards';
import { toJob } from '../../tools/solve-problem';
import { makeModel } from '@/solver/one-lead/model';
import { solve } from '@/solver/solve';

function answerAfter(job, slices) {
  const search = solve(job);
  let latest = search.next();
  while (--slices > 0 && !latest.done) latest = search.next();
  return latest.value;
}

function expectAgreement(job) {
  const length = shortestLength(job);
  const search = solve(job);
  let latest = search.next();
  for (; !latest.done; latest = search.next()) {
    expect(latest.value.lowerBound).toBeLessThanOrEqual(length);
  }
  if (length < Infinity) expect(finish(finish(makeModel(job)).findHiddenObstacles())).toEqual([]);
  const { status, moves } = latest.value;
  expect([status, moves.length]).toEqual(
    length < Infinity ? ['shortest', length] : ['impossible', 0],
  );
}

describe('agrees with breadth-first search, and its bound never overshoots', () => {
  test('in small yards, some of them overfull', () => {
    fc.assert(
      fc.property(smallJobs, fc.constantFrom(0, 0, 0, 120), (drawn, shortening) => {
        const tracks = drawn.layout.tracks.map((track) => ({
          ...track,
          length: Math.max(1, track.length - shortening),
        }));
        expectAgreement({ ...drawn, layout: { ...drawn.layout, tracks } });
      }),
      { seed: 4, numRuns: 1000 },
    );
  });

  test('with blocks, spots, orders from either end and the lead as a target', () => {
    fc.assert(fc.property(evenings, expectAgreement), { seed: 6, numRuns: 700 });
  });

  test('with cars already waiting on the lead', () => {
    fc.assert(
      fc.property(fc.oneof(smallJobs, evenings), fc.nat(), (drawn, choice) => {
        const rules = { ...drawn.rules, holdOnLead: true };
        const pulls = stepsFrom(drawn.layout, rules, drawn.state);
        fc.pre(pulls.length > 0);
        expectAgreement({ ...drawn, rules, state: pulls[choice % pulls.length].after });
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  test.each(['small', 'hold-small'])('in %s yards whose targets all fit', (name) => {
    const shape = { ...FAMILIES[name].shape, cars: [5, 6], tracks: [2, 3] };
    drawYards(name, { shape, count: 60 }, 6).map(toJob).forEach(expectAgreement);
  });
});

test.each([[[]], [[target('X', 'A', 1)]]])(
  'takes no moves when nothing is unmet: %j',
  (targets) => {
    const rules = { countLocoOnLead: true, holdOnLead: false };
    const job = { layout: makeLayout({ lead: 10 }), rules, state: { A: ['X', 'Y'] }, targets };
    expect(finish(solve(job))).toMatchObject({ status: 'shortest', moves: [], lowerBound: 0 });
  },
);

test('a car is named when the room to dig it out is there, but in pieces too short', () => {
  const jobWith = (B) => ({
    layout: makeLayout({ tracks: { A: 39, B, C: 25 } }),
    rules: { countLocoOnLead: true, holdOnLead: false },
    state: { A: ['X', 'Y', 'Z'] },
    targets: [target('Z', 'B')],
  });
  expect(finish(solve(jobWith(25.9)))).toMatchObject({
    status: 'impossible',
    obstacles: [{ kind: 'no-room', trackId: 'A', carIds: ['X', 'Y', 'Z'], free: 509 }],
  });
  expect(finish(solve(jobWith(26))).status).toBe('shortest');
});

test('that settles a crowded yard with too many positions to search', () => {
  const job = toJob(drawYards('tight', FAMILIES.tight, 103)[12]);
  expect(answerAfter(job, 2000).obstacles).toMatchObject([{ kind: 'no-room' }]);
});

test('the same work gives the same answer', () => {
  const { layout, plans } = crowdedYard();
  const [{ start, targets, ...rules }] = plans;
  const job = { layout, rules, state: start, targets };
  const answer = answerAfter(job, 700);
  expect(answer.status).toBe('found');
  expect(answerAfter(job, 700)).toEqual(answer);
});

test.each(['huge', 'hold-huge'])('gives a first plan for %s yards after little work', (name) => {
  for (const job of drawYards(name, OUTSIZE_FAMILIES[name], 7).map(toJob)) {
    expect(answerAfter(job, 300).moves.length).toBeGreaterThan(0);
  }
});

test('cars that can never move are no help in digging out another', () => {
  // Z could stand on B if W went to C, but W is too long for the lead.
  const jobWith = (lead) => ({
    layout: makeLayout({
      lead,
      tracks: { A: 25, B: 25, C: 24 },
      cars: { W: [21, 0], X: [12.5, 0], Z: [12.5, 0] },
    }),
    rules: { countLocoOnLead: false, holdOnLead: false },
    state: { A: ['X', 'Z'], B: ['W'] },
    targets: [target('Z', 'C')],
  });
  const hiddenIn = (job) => finish(finish(makeModel(job)).findHiddenObstacles());
  expect(hiddenIn(jobWith(20))).toMatchObject([{ kind: 'no-room', carIds: ['X', 'Z'] }]);
  expect(hiddenIn(jobWith(21))).toEqual([]);
});

test('crowded yards whose cars fit only when packed just so get a plan after little work', () => {
  const yards = drawYards('tight', { ...FAMILIES.tight, count: 112 }, 1);
  for (const index of [0, 31, 111]) {
    expect(answerAfter(toJob(yards[index]), 150).status).toBe('found');
  }
});

describe('long trains', () => {
  function trainOf(count, tracks, trackId, holdOnLead = false) {
    const labels = Array.from({ length: count }, (_, at) => `C${at + 1}`);
    const cars = Object.fromEntries(labels.map((label) => [label, [12, 1]]));
    return {
      layout: makeLayout({ lead: 52, tracks, cars }),
      rules: { countLocoOnLead: false, holdOnLead },
      state: { A: labels },
      targets: labels.map((label, at) => target(label, trackId, count - at)),
    };
  }

  test.each([
    [false, 60],
    [true, 120],
  ])(
    '40 cars are turned round with no room to spare: waiting %s, %i moves at most',
    (waits, most) => {
      const { status, moves } = answerAfter(
        trainOf(40, { A: 520, B: 260, C: 260 }, 'A', waits),
        30,
      );
      expect(status).toBe('found');
      expect(moves.length).toBeLessThanOrEqual(most);
    },
  );

  test('fresh ones all get a plan at once', () => {
    for (const yard of drawYards('long-train', { shape: 'long-train', count: 16 }, 3)) {
      expect(answerAfter(toJob(yard), 50).status).toBe('found');
    }
  });

  test('24 cars are put in order on two tracks, and the first plan is then shortened', () => {
    const job = trainOf(24, { A: 312, B: 312 }, 'B');
    const mixed = { ...job, state: { A: job.state.A.map((_, at, all) => all[(at * 7) % 24]) } };
    const [first, later] = [30, 600].map((slices) => answerAfter(mixed, slices).moves.length);
    expect(later).toBeGreaterThan(0);
    expect(later).toBeLessThan(0.95 * first);
  });
});

test('of the shortest plans, one that handles the fewest cars is given', () => {
  const shape = { ...FAMILIES.small.shape, cars: [5, 6], tracks: [3, 3], fill: [0.3, 0.5] };
  for (const job of drawYards('small', { shape, count: 16 }, 9).map(toJob)) {
    const { status, moves } = finish(solve(job));
    if (status !== 'shortest') continue;
    expect(moves.flatMap(({ carIds }) => carIds).length).toBe(fewestCarsMoved(job));
  }
});
