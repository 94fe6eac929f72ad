import type { Job } from '@/yard/target';
import type { JobModel } from '../layout-solver';
import type { Proof } from '../searches/model';
import { makeBounds } from './bound';
import { measureSingleCars } from './distances';
import { errandOf, type Errand } from './errand';
import { makeGuide } from './guide';
import { makeLineStore, placesOf } from './lines';
import { makeMoveTable, STAND_STILL } from './moves';
import { startOf, type Railway } from './position';
import { makeProofSpace } from './proof-space';
import { reduceJob } from './reduce';
import { makeRowStore } from './rows';
import { findStranded } from './stranded';
import { makeStandings } from './standing';
import { trimOverruns } from './trim';
import { lengthOf, SIDES, type Yard } from './yard';

interface Effort {
  proofs: Proof[];
  /** Their share of the work. */
  share: number;
}

/** Cars that fill this share of all the track leave few moves, and few positions to meet in. */
const CRAMPED = 0.3;
const FEW_CARS = 7;
const MOST_ROWS = 2000;

function effortFor({ places, classOf, locoLength }: Yard): Effort {
  const room = places.reduce((sum, { length }) => sum + length, 0);
  const isCramped = lengthOf([...classOf.values()]) + locoLength >= CRAMPED * room;
  const wanted = places.reduce((sum, { targets }) => sum + targets.length, 0);
  if (classOf.size <= FEW_CARS) {
    return isCramped && wanted > 1
      ? { proofs: ['both-ends', 'best-first'], share: 0.96 }
      : { proofs: ['best-first', 'both-ends'], share: 0.7 };
  }
  return { proofs: ['best-first'], share: wanted <= 9 ? 0.7 : wanted <= 14 ? 0.15 : 0.03 };
}

export function* makeModel(job: Job, errand: Errand = errandOf(job)): Generator<void, JobModel> {
  const yard = yield* reduceJob(job, errand);
  const lines = makeLineStore(yard);
  const moves = makeMoveTable(lines);
  const railway: Railway = { yard, lines, moves };
  const { proofs, share } = effortFor(yard);
  const single = yield* measureSingleCars(yard, proofs[0] === 'best-first');
  const rows = makeRowStore(yard, MOST_ROWS);
  const shop = { ...railway, rows, standingOf: makeStandings(yard, rows.counter) };
  const bound = makeBounds(shop, single).boundOf(yield* startOf(shop));
  return {
    bound,
    freeMoves: yard.runningOn && bound > 0 ? 1 : 0,
    proofs,
    rescues: (hasPlan) => (hasPlan ? 1 : Math.max(3, (job.targets.length ** 2) >> 7)),
    slicesToLighten: errand.slicesToLighten,
    proofShare: () => share,
    makeProofSpace: (visitor) => makeProofSpace(railway, single, visitor),
    makeGuide: (random) => makeGuide(railway, single, random),
    tidy: (plan) => trimOverruns(shop, plan),
    findHiddenObstacles: () => findStranded(yard, single),
    readMove(move) {
      if (move === STAND_STILL) return null;
      const line = placesOf(moves.lineOf(move)).map(({ id }) => id);
      const stops = moves.countsOf(move).map((count, along) => [line[along]!, count] as const);
      const leave = Object.fromEntries(stops.filter(([, count]) => count > 0));
      return { go: SIDES[moves.lineOf(move).heading]!, line, leave };
    },
  };
}
