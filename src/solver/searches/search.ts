import { searchByBeams } from './beams';
import { searchBestFirst } from './best-first';
import { searchFromBothEnds } from './both-ends';
import type { Model } from './model';
import { offerPlan, type Progress } from './progress';

const PROOFS = { 'best-first': searchBestFirst, 'both-ends': searchFromBothEnds };
/** The beams go first for this many slices, since a proof is cheaper with a plan to beat. */
const HEAD_START = 4;

/**
 * Shares the work between the beams and the proofs, and yields after each slice until the bounds
 * meet. A proof that gives up leaves the lower bound that it reached.
 */
export function* search(model: Model): Generator<Progress, Progress, void> {
  const { bound, proofs, proofShare } = model;
  const progress: Progress = { plan: [], upperBound: Infinity, lowerBound: bound };
  if (bound === 0) offerPlan(progress, []);

  const beams = searchByBeams(model, progress);
  const pending = proofs.map((proof) => PROOFS[proof](model, progress));
  let credit = -HEAD_START * proofShare;
  while (progress.lowerBound < progress.upperBound) {
    if (credit < 1 || pending.length === 0) beams.next();
    else {
      if (pending[0]!.next().done) pending.shift();
      credit--;
    }
    credit += proofShare;
    if (progress.lowerBound < progress.upperBound) yield progress;
  }
  return progress;
}
