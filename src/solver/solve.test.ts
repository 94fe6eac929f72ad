import fc from 'fast-check';
import { countMet } from '@/yard/target';
import { smallJobs, walk } from '../../tests/support/search';
import { solve } from './solve';

function shortestLength(job) {
  for (const { state, depth } of walk(job)) {
    if (countMet(state, job.targets) === job.targets.length) return depth;
  }
  return Infinity;
}

test('agrees with breadth-first search, and its bound never overshoots', () => {
  fc.assert(
    fc.property(smallJobs, fc.constantFrom(0, 0, 0, 120), (drawn, shortening) => {
      const tracks = drawn.layout.tracks.map((track) => ({
        ...track,
        length: Math.max(1, track.length - shortening),
      }));
      const job = { ...drawn, layout: { ...drawn.layout, tracks } };
      const length = shortestLength(job);
      const search = solve(job);
      let latest = search.next();
      for (; !latest.done; latest = search.next()) {
        expect(latest.value.lowerBound).toBeLessThanOrEqual(length);
      }
      const { status, moves } = latest.value;
      expect([status, moves.length]).toEqual(
        length < Infinity ? ['shortest', length] : ['impossible', 0],
      );
    }),
    { seed: 4, numRuns: 1000 },
  );
});
