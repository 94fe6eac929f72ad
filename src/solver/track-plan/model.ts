import type { Job } from '@/yard/target';
import type { JobModel } from '../layout-solver';
import { makeBounds } from './bound';
import { measureSingleCars } from './distances';
import { effortFor } from './effort';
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
import { SIDES } from './yard';

const MOST_ROWS = 2000;

export function* makeModel(job: Job, errand: Errand = errandOf(job)): Generator<void, JobModel> {
  const yard = yield* reduceJob(job, errand);
  const lines = makeLineStore(yard);
  const moves = makeMoveTable(lines);
  const railway: Railway = { yard, lines, moves };
  const effort = effortFor(yard);
  const single = yield* measureSingleCars(yard, effort.proofs[0] === 'best-first');
  const rows = makeRowStore(yard, MOST_ROWS);
  const shop = { ...railway, rows, standingOf: makeStandings(yard, rows.counter) };
  const bound = makeBounds(shop, single).boundOf(yield* startOf(shop));
  return {
    bound,
    freeMoves: yard.runningOn && bound > 0 ? 1 : 0,
    ...effort,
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
