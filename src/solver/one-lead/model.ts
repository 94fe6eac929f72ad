import { LEAD } from '@/yard/one-lead/places';
import { carsOn } from '@/yard/state';
import type { Job } from '@/yard/target';
import type { JobModel } from '../layout-solver';
import type { Proof } from '../searches/model';
import { boundOf } from './bound';
import { makeGuide } from './guide';
import { countOf, fromOf, toOf } from './move';
import { findBoxedIn } from './packing';
import { makePileStore } from './pile-store';
import { positionAfter } from './position';
import { makeProofSpace } from './proof-space';
import { finishTrackByTrack } from './track-by-track';
import { reduceJob } from './yard';

/** The more cars, the less likely a proof. Only small yards have few enough finished positions to list. */
const EFFORTS: { mostCars: number; proofs: Proof[]; proofShare: number }[] = [
  { mostCars: 10, proofs: ['both-ends', 'best-first'], proofShare: 0.85 },
  { mostCars: 16, proofs: ['best-first', 'both-ends'], proofShare: 0.4 },
  { mostCars: 40, proofs: ['best-first'], proofShare: 0.15 },
  { mostCars: Infinity, proofs: ['best-first'], proofShare: 0.04 },
];

export function* makeModel(job: Job): Generator<void, JobModel> {
  const yard = yield* reduceJob(job);
  const { runs, pulls, pushes } = yield* positionAfter(yard, makePileStore(yard), []);
  const { proofs, proofShare } = EFFORTS.find(({ mostCars }) => yard.carCount <= mostCars)!;
  return {
    bound: boundOf(yard, runs, pulls, pushes),
    proofs,
    proofShare,
    makeProofSpace: (visitor) => makeProofSpace(yard, visitor),
    makeGuide: (random) => makeGuide(yard, random),
    finishByRecipe: (opening, toBeat) => finishTrackByTrack(yard, opening, toBeat),
    findHiddenObstacles: () => findBoxedIn(yard, job.state),
    readMove(move, state) {
      const [from, to] = [yard.places[fromOf(move)]!.id, yard.places[toOf(move)]!.id];
      const cars = carsOn(state, from);
      const count = countOf(move);
      return { from, to, carIds: from === LEAD ? cars.slice(-count) : cars.slice(0, count) };
    },
  };
}
