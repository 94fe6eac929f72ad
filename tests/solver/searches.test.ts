/** The searches on a model with no railway in it: one-way streets, some of them dead ends. */
import fc from 'fast-check';
import { finish } from '../support/search';
import { search } from '@/solver/searches/search';

const GOAL = 0;
const NODES = 14;

/** For each node, the fewest moves to the goal, and the least handling in so few. */
function bestFrom(edges) {
  const best = Array.from({ length: NODES }, (_, node) => (node === GOAL ? [0, 0] : [Infinity, 0]));
  for (let pass = 0; pass < NODES; pass++) {
    for (const { from, to, handling } of edges) {
      const way = [best[to][0] + 1, best[to][1] + handling];
      if ((way[0] - best[from][0] || way[1] - best[from][1]) < 0 && way[0] < Infinity)
        best[from] = way;
    }
  }
  return best;
}

/** A move is an edge's number from 1. The bound is some share of the truth, and need not be smooth. */
function modelOf(edges, start, shares) {
  const best = bestFrom(edges);
  const boundAt = (node) =>
    node === GOAL ? 0 : Math.ceil(Math.min(best[node][0], 9) * shares[node]);
  const makeSpace = (visitor) => ({
    counter: { work: 0 },
    hashOf: ([node]) => node + 1,
    *expand(key) {
      const [node] = key;
      for (const [index, { from, to }] of edges.entries()) {
        if (from !== node || boundAt(to) >= visitor.boundCeiling) continue;
        key[0] = to;
        visitor.visit(index + 1, to + 1, boundAt(to), boundAt(to));
        key[0] = node;
      }
      yield;
    },
    *start() {
      return [start];
    },
    bytes: () => 0,
    *positionAfter(moves) {
      return [moves.length > 0 ? edges[moves.at(-1) - 1].to : start];
    },
    play: (_, move) => [edges[move - 1].to],
    handlingOf: (_, move) => edges[move - 1].handling,
  });
  return {
    bound: boundAt(start),
    proofs: ['both-ends', 'best-first'],
    proofShare: () => 0.5,
    makeProofSpace: makeSpace,
    makeGuide: () => ({ makeSpace, *learnFrom() {} }),
  };
}

const node = fc.nat(NODES - 1);
const edge = fc.record({ from: node, to: node, handling: fc.integer({ min: 1, max: 5 }) });
const graphs = fc.array(edge, { minLength: 20, maxLength: 36 });
const shares = fc.array(fc.constantFrom(0.1, 0.5, 1), { minLength: NODES, maxLength: NODES });

test('a plan is proven shortest, or none possible, where moves cannot be undone', () => {
  const lengths = new Set();
  fc.assert(
    fc.property(graphs, shares, (edges, weakness) => {
      const start = 5;
      const [length] = bestFrom(edges)[start];
      const { plan, lowerBound, upperBound } = finish(search(modelOf(edges, start, weakness)));
      expect([lowerBound, upperBound]).toEqual([length, length]);
      const end = plan.reduce(
        (at, move) => (edges[move - 1].from === at ? edges[move - 1].to : NaN),
        start,
      );
      expect([end, plan.length]).toEqual(length < Infinity ? [GOAL, length] : [start, 0]);
      lengths.add(length);
    }),
    { seed: 20, numRuns: 150 },
  );
  expect([...lengths]).toEqual(expect.arrayContaining([1, 4, Infinity]));
});

test('of the shortest plans, the one with least handling is kept', () => {
  const streets = [
    [3, 2, 1],
    [2, 0, 9],
    [3, 1, 2],
    [1, 0, 2],
  ].map(([from, to, handling]) => ({ from, to, handling }));
  for (const edges of [streets, [...streets].reverse()]) {
    const { plan } = finish(search(modelOf(edges, 3, Array(NODES).fill(1))));
    expect(plan.map((move) => edges[move - 1].to)).toEqual([1, GOAL]);
  }
});
