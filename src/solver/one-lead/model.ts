import { LEAD } from '@/yard/one-lead/places';
import { carsOn } from '@/yard/state';
import type { Job } from '@/yard/target';
import type { JobModel } from '../layout-solver';
import type { Proof } from '../searches/model';
import { boundOf } from './bound';
import { makeGuide } from './guide';
import { countOf, fromOf, toOf } from './move';
import { findBoxedIn } from './boxed-in';
import { makePileStore } from './pile-store';
import { positionAfter } from './position';
import { makeProofSpace } from './proof-space';
import { finishByRecipe } from './recipe';
import { reroute } from './rerouting/reroute';
import { reduceJob } from './yard';

/**
 * A proof is likelier with fewer cars, and with a smaller gap: `shares` are for gaps of 1, 2 and so on.
 * Only small yards have few enough finished positions to list.
 */
const EFFORTS: { mostCars: number; proofs: Proof[]; shares: number[] }[] = [
  { mostCars: 10, proofs: ['both-ends', 'best-first'], shares: [0.95] },
  { mostCars: 16, proofs: ['best-first', 'both-ends'], shares: [0.4] },
  { mostCars: 40, proofs: ['best-first'], shares: [0.7, 0.5, 0.25, 0.04] },
  { mostCars: Infinity, proofs: ['best-first'], shares: [0.04] },
];

/** Until there is a plan to show, the beams keep the rest. */
const MOST_BEFORE_A_PLAN = 0.85;

export function* makeModel(job: Job): Generator<void, JobModel> {
  const yard = yield* reduceJob(job);
  const start = yield* positionAfter(yard, makePileStore(yard), []);
  const { runs, pulls, pushes, falseStarts, piles } = start;
  const { proofs, shares } = EFFORTS.find(({ mostCars }) => yard.carCount <= mostCars)!;
  const last = shares[shares.length - 1]!;
  return {
    bound: boundOf(yard, runs, falseStarts, pulls, pushes, piles[yard.lead.index]!),
    proofs,
    proofShare: (gap) =>
      gap === Infinity ? Math.min(MOST_BEFORE_A_PLAN, last) : (shares[gap - 1] ?? last),
    makeProofSpace: (visitor) => makeProofSpace(yard, visitor),
    makeGuide: (random) => makeGuide(yard, random),
    recipe: (opening, toBeat) => finishByRecipe(yard, opening, toBeat),
    polish: yard.holdOnLead ? (progress) => reroute(yard, progress) : undefined,
    findHiddenObstacles: () => findBoxedIn(yard, job.state),
    readMove(move, state) {
      const [from, to] = [yard.places[fromOf(move)]!.id, yard.places[toOf(move)]!.id];
      const cars = carsOn(state, from);
      const count = countOf(move);
      return { from, to, carIds: from === LEAD ? cars.slice(-count) : cars.slice(0, count) };
    },
  };
}
