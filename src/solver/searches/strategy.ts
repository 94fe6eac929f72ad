import { boundOf } from '../one-lead/bound';
import type { Model } from '../one-lead/model';
import { makePileStore } from '../one-lead/pile-store';
import { positionAfter } from '../one-lead/position';
import { searchByBeams } from './beams';
import { searchFromBothEnds } from './both-ends';
import { searchExactly } from './exact';
import { makePositionTable } from './position-table';
import { offerPlan, raiseLowerBound, type Progress } from './progress';

const MOST_BYTES_A_PROOF = 30e6;

/** By the number of cars: the proofs to try, in turn, and their share of the work. */
const APPROACHES = [
  { mostCars: 10, proofs: [searchFromBothEnds, searchExactly], share: 0.85 },
  { mostCars: 16, proofs: [searchExactly, searchFromBothEnds], share: 0.4 },
  { mostCars: 40, proofs: [searchExactly], share: 0.15 },
  { mostCars: Infinity, proofs: [searchExactly], share: 0.04 },
];
/** The beams go first for this many slices, since a proof is cheaper with a plan to beat. */
const HEAD_START = 4;

/** A proof whose memory is spent is dropped, and leaves only the lower bound that it reached. */
function* prove(
  model: Model,
  progress: Progress,
  proof: typeof searchExactly,
): Generator<void, void> {
  const store = makePileStore(model);
  const table = makePositionTable(store);
  const work = proof(model, progress, store, table);
  do yield;
  while (!work.next().done && table.bytes() < MOST_BYTES_A_PROOF);
}

/** Shares the work between the beams and the proofs, until the bounds meet. */
export function* search(model: Model, progress: Progress): Generator<void, void> {
  const { parts, pulls, pushes } = yield* positionAfter(model, makePileStore(model), []);
  raiseLowerBound(progress, boundOf(model, parts, pulls, pushes));
  if (progress.lowerBound === 0) offerPlan(progress, []);

  const { proofs, share } = APPROACHES.find(({ mostCars }) => model.carCount <= mostCars)!;
  const beams = searchByBeams(model, progress);
  const pending = proofs.map((proof) => prove(model, progress, proof));
  for (
    let credit = -HEAD_START * share;
    progress.lowerBound < progress.upperBound;
    credit += share
  ) {
    if (credit < 1 || pending.length === 0) beams.next();
    else {
      if (pending[0]!.next().done) pending.shift();
      credit--;
    }
    yield;
  }
}
