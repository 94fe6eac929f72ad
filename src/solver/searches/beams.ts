import type { Model } from '../one-lead/model';
import { makeRanking } from '../one-lead/ranking';
import { finishTrackByTrack } from '../one-lead/track-by-track';
import { drawWeights } from '../one-lead/weights';
import { makeChance } from '../scramble';
import { searchByBeam, type Closest } from './beam';
import type { Progress } from './progress';

const WIDEST = 2000;
const GROWTH = 1.7;
const PATIENCE = 10;
const RESCUES = 4;
const ADDED_STRESS = 3;
/** Narrower beams are too weak to better the end of a plan. */
const FIRST_ROUND_OF_ENDINGS = 3;

/** Runs ever wider beams, each with weights of its own, for as long as it is asked to. */
export function* searchByBeams(model: Model, progress: Progress): Generator<void, void> {
  const chance = makeChance(0);
  yield* finishTrackByTrack(model, progress, []);
  let plainLength = progress.upperBound;

  for (let round = 0; ; round++) {
    const width = Math.min(WIDEST, Math.round(GROWTH ** round));
    const stress = model.places.map(() => 1);
    const beam = (opening: Closest['hops'], stress?: number[]): Generator<void, Closest> =>
      searchByBeam(model, progress, {
        opening,
        width,
        patience: PATIENCE + round,
        ranking: makeRanking(model, drawWeights(model, chance), stress),
      });

    let closest = yield* beam([]);
    // A beam that stalls is carried on from where it came closest, urged at an unfinished place.
    for (let tries = 0; tries < RESCUES && progress.upperBound === plainLength; tries++) {
      yield* finishTrackByTrack(model, progress, closest.hops);
      plainLength = progress.upperBound;
      const unfinished = closest.position.piles.filter(
        ({ parts, settled }) => parts + settled.missing > 0,
      );
      const { place } = unfinished[Math.floor(chance() * unfinished.length)]!.settled;
      stress[place.index]! += ADDED_STRESS;
      closest = yield* beam(closest.hops, stress);
    }
    const kept = Math.floor(progress.plan.length * (0.3 + 0.5 * chance()));
    if (round >= FIRST_ROUND_OF_ENDINGS && kept > 0) yield* beam(progress.plan.slice(0, kept));
    yield;
  }
}
