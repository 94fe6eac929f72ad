import fc from 'fast-check';
import { FAMILIES, OUTSIZE_FAMILIES } from '../../bench/solver/families';
import { drawYards } from '../../bench/solver/yards';
import { finish, shortestLength, smallJobs, stepsFrom } from '../support/search';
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

  test('with cars already waiting on the lead', () => {
    fc.assert(
      fc.property(smallJobs, fc.nat(), (drawn, choice) => {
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
