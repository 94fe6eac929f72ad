import { searchByBeams } from './beams';
import { searchBestFirst } from './best-first';
import { searchFromBothEnds } from './both-ends';
import { lighten } from './lighten';
import type { Model } from './model';
import { withPolishing } from './polish';
import { offerPlan, type Progress } from './progress';
import { makeRandom } from './random';
import { during, forSlices } from './slices';

const PROOFS = { 'best-first': searchBestFirst, 'both-ends': searchFromBothEnds };
/** The beams go first for this many slices, since a proof is cheaper with a plan to beat. */
const HEAD_START = 5;
/** A proven plan is lightened for a share of the slices that it took, within these limits. */
const LIGHTENING = { share: 0.25, least: 30, most: 400, widths: [3, 12, 48] };

/** Shares the work between the beams and the proofs until the bounds meet, and counts the slices. */
function* closeGap(model: Model, progress: Progress): Generator<void, number> {
  const beams = withPolishing(model, progress, searchByBeams(model, progress));
  const proofs = model.proofs.map((proof) => PROOFS[proof](model, progress));
  let slices = 0;
  for (let credit = 0; progress.lowerBound < progress.upperBound; slices++) {
    if (slices >= HEAD_START) credit += model.proofShare(progress.upperBound - progress.lowerBound);
    if (credit < 1 || proofs.length === 0) beams.next();
    else {
      if (proofs[0]!.next().done) proofs.shift();
      credit--;
    }
    yield;
  }
  return slices;
}

function* lightenEverMoreWidely(model: Model, progress: Progress): Generator<void, void> {
  const random = makeRandom(2);
  for (const width of LIGHTENING.widths) yield* lighten(model.makeGuide(random), progress, width);
}

function* work(model: Model, progress: Progress): Generator<void, Progress> {
  const slices = yield* closeGap(model, progress);
  const { share, least, most } = { ...LIGHTENING, ...model.lightening };
  const allowed = Math.min(most, Math.max(least, share * slices));
  if (progress.plan.length > 0) yield* forSlices(allowed, lightenEverMoreWidely(model, progress));
  return progress;
}

/** Yields after each slice of work. It ends soon after a plan is proven shortest, or none possible. */
export function search(model: Model): Generator<Progress, Progress> {
  const progress: Progress = { plan: [], upperBound: Infinity, lowerBound: model.bound };
  if (model.bound === 0) offerPlan(progress, []);
  return during(work(model, progress), progress);
}
