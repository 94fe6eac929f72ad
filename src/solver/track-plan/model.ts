import type { Job } from '@/yard/target';
import type { JobModel } from '../layout-solver';
import { NO_MOVE, type Proof } from '../searches/model';
import { makeBounds } from './bound';
import { measureSingleCars } from './distances';
import { errandOf, type Errand } from './errand';
import { makeGuide } from './guide';
import { makeLineStore, placesOf } from './lines';
import { makeMoveTable, STAND_STILL } from './moves';
import { startOf, type Railway } from './position';
import { makeProofSpace } from './proof-space';
import { makeRowStore } from './rows';
import { findStranded } from './stranded';
import { makeStandings } from './standing';
import { reduceJob, SIDES } from './yard';

/** A proof is likelier with fewer cars. Only small yards have few enough positions to meet halfway. */
export const EFFORTS: { mostCars: number; proofs: Proof[]; share: number }[] = [
  { mostCars: 6, proofs: ['both-ends', 'best-first'], share: 0.8 },
  { mostCars: 9, proofs: ['best-first'], share: 0.8 },
  { mostCars: Infinity, proofs: ['best-first'], share: 0.05 },
];

export function* makeModel(job: Job, errand: Errand = errandOf(job)): Generator<void, JobModel> {
  const yard = yield* reduceJob(job, errand);
  const lines = makeLineStore(yard);
  const moves = makeMoveTable(lines);
  const railway: Railway = { yard, lines, moves };
  const single = yield* measureSingleCars(yard);
  const rows = makeRowStore(yard);
  const shop = { ...railway, rows, standingOf: makeStandings(yard, rows.counter) };
  const bound = makeBounds(shop, single).boundOf(yield* startOf(shop), NO_MOVE);
  const cars = errand.isGetaway ? 7 : yard.classOf.size;
  const { proofs, share } = EFFORTS.find(({ mostCars }) => cars <= mostCars)!;
  return {
    bound,
    freeMoves: yard.runningOn && bound > 0 ? 1 : 0,
    proofs,
    slicesToLighten: errand.slicesToLighten,
    proofShare: () => share,
    makeProofSpace: (visitor) => makeProofSpace(railway, single, visitor),
    makeGuide: (random) => makeGuide(railway, single, random),
    *findHiddenObstacles() {
      return findStranded(yard, single);
    },
    readMove(move) {
      if (move === STAND_STILL) return null;
      const line = placesOf(moves.lineOf(move)).map(({ id }) => id);
      const stops = moves.countsOf(move).map((count, along) => [line[along]!, count] as const);
      const leave = Object.fromEntries(stops.filter(([, count]) => count > 0));
      return { go: SIDES[moves.lineOf(move).heading]!, line, leave };
    },
  };
}
