import type { Move } from '../searches/model';
import { endsSlice } from '../searches/slices';
import { placesOf } from './lines';
import { STAND_STILL, UNLISTED } from './moves';
import { play, startOf, type Position, type Workshop } from './position';
import { LEFT, RIGHT } from './yard';

/** The two moves turning back one track sooner, if the last only finds the cars there and leaves them. */
function turnSooner(shop: Workshop, position: Position, out: Move, back: Move): Move[] | null {
  const { yard, moves } = shop;
  if (out === STAND_STILL) return null;
  const [there, home] = [moves.lineOf(out), moves.lineOf(back)];
  const [counts, [returned, ...others]] = [moves.countsOf(out), moves.countsOf(back)];
  const shorter = there.before!;
  const onward = placesOf(home).slice(1);
  const isOverrun =
    home.heading !== there.heading &&
    onward.length > 1 &&
    onward[0] === shorter.place &&
    shorter.count >= position.cover.places.length &&
    counts[shorter.count - 1] === 0 &&
    returned === position.standings[there.place.index]!.row.count;
  if (!isOverrun) return null;
  const rest = moves.numberOf(home.heading, onward, others);
  if (shorter.count === 1 && !position.isRunningOn) return null;
  const sooner =
    shorter.count === 1 ? STAND_STILL : moves.numberOf(there.heading, placesOf(shorter), counts);
  if (sooner === UNLISTED || rest === UNLISTED) return null;

  const { cover, sides } = play(shop, position, sooner);
  const covered = home.heading === RIGHT ? cover.places : cover.places.slice().reverse();
  const room = covered.reduce((sum, { length }) => sum + length, 0);
  const isLegal =
    yard.locoLength + sides[LEFT]!.length + sides[RIGHT]!.length <= room &&
    counts.slice(shorter.count - covered.length).every((count) => count === 0) &&
    covered.every((place, along) => place === onward[along]);
  // The train must also end on the same tracks, which it would not if it had reached back this far.
  const isClear = play(shop, play(shop, position, out), back).cover.places.length < home.count;
  return isLegal && isClear ? [sooner, rest] : null;
}

/** The proofs run every move on to a buffer. This stops each where an operator would. */
export function* trimOverruns(shop: Workshop, plan: readonly Move[]): Generator<void, Move[]> {
  const moves = [...plan];
  let position = yield* startOf(shop);
  for (let at = 0; at + 1 < moves.length;) {
    const sooner = turnSooner(shop, position, moves[at]!, moves[at + 1]!);
    if (sooner) moves.splice(at, 2, ...sooner);
    else position = play(shop, position, moves[at++]!);
    if (endsSlice(shop.rows.counter, 100)) yield;
  }
  return moves;
}
