import { NO_MOVE, type Move, type Visitor } from '../searches/model';
import { WORK_A_SLICE } from '../searches/slices';
import { boundOf } from './bound';
import { NO_TARGET, type Yard } from './yard';
import { fromOf, toOf } from './move';
import type { Pile } from './pile';
import type { PileStore } from './pile-store';
import type { Position } from './position';

/** Hears of a move: what it leaves on the two places that it changes, and the bound after it. */
export type OnMove = (
  position: Position,
  from: number,
  to: number,
  count: number,
  left: Pile,
  made: Pile,
  bound: number,
) => void;

/** Reports the moves that lead under the ceilings, pausing after each slice of work. */
type Expand = (position: Position, last: Move) => Generator<void, void>;

/** The most that pushing a cut is taken to save: a join, and this for each car that settles. */
const SAVING_A_CAR = 0.4;

/** With a `stride`, a cut tries the tracks where it may join a run, and one in so many of the others. */
export function makeExpand(
  yard: Yard,
  store: PileStore,
  visitor: Visitor,
  onMove: OnMove,
  stride = 1,
): Expand {
  const { stack, counter } = store;
  const lead = yard.lead.index;
  const capacities = yard.places.map(({ capacity }) => capacity);

  function weigh(
    position: Position,
    from: number,
    to: number,
    count: number,
    left: Pile,
    made: Pile,
  ): void {
    const source = position.piles[from]!;
    const there = position.piles[to]!;
    if (position.cost + left.cost + made.cost - source.cost - there.cost >= visitor.costCeiling)
      return;
    const bound = boundOf(
      yard,
      position.runs + left.runs + made.runs - source.runs - there.runs,
      position.falseStarts +
        left.falseStarts +
        made.falseStarts -
        source.falseStarts -
        there.falseStarts,
      position.pulls + left.pulls + made.pulls - source.pulls - there.pulls,
      position.pushes +
        (left.settled.pushes + made.settled.pushes) -
        (source.settled.pushes + there.settled.pushes),
      from === lead ? left : to === lead ? made : position.piles[lead]!,
    );
    if (bound < visitor.boundCeiling) onMove(position, from, to, count, left, made, bound);
  }

  /** Its last argument is the bound that an exhaustive search is told, and does not read. */
  const consider: OnMove = visitor.isExhaustive ? onMove : weigh;

  /** Between a track and the lead, each longer cut is the one before with one more car. */
  function transfer(position: Position, from: number, to: number): void {
    const capacity = capacities[to]!;
    let left = position.piles[from]!;
    let made = position.piles[to]!;
    const { runs } = made;
    // A step whose first car joins no run leaves as many runs or more, wherever it parts the train.
    const kept = position.runs + position.falseStarts - left.falseStarts - made.falseStarts;
    const mustJoin = kept >= visitor.boundCeiling;
    let count = 0;
    for (let car = left.car; car && made.length + car.length <= capacity; car = left.car) {
      left = left.below!;
      made = stack(made, car);
      if (++count === 1 && mustJoin && made.runs > runs) break;
      consider(position, from, to, count, left, made, 0);
    }
    counter.work += 3 * count + 2;
  }

  function* pullOrPush(position: Position, last: Move): Generator<void, void> {
    // Two steps in a row at one track do no more than a single step does.
    const justWorked = last === NO_MOVE ? lead : fromOf(last) + toOf(last) - lead;
    for (let track = 0; track < lead; track++) {
      if (track === justWorked) continue;
      transfer(position, track, lead);
      transfer(position, lead, track);
      if (counter.work < WORK_A_SLICE) continue;
      counter.work = 0;
      yield;
    }
  }

  /**
   * Pushes a cut onto each track from `first` on. With a `target`, it skips the tracks whose outermost
   * cars are bound elsewhere. Returns the track to go on from, when the slice ends early.
   */
  function pushCut(
    position: Position,
    from: number,
    count: number,
    left: Pile,
    cut: Pile,
    target: number,
    first: number,
  ): number {
    const { piles } = position;
    const { length } = cut;
    const turn = (position.hash ^ cut.hash) & 0xffff;
    const tracks = piles.length - 1;
    for (let to = first; to < tracks; to++) {
      let made = piles[to]!;
      if (target >= 0 && made.target !== target && made.target >= 0) continue;
      if (
        stride > 1 &&
        (made.target !== cut.target || cut.target < 0) &&
        (to + turn) % stride !== 0
      )
        continue;
      if (to === from || made.length + length > capacities[to]!) continue;
      for (let rest = cut; rest.car; rest = rest.below!) made = stack(made, rest.car);
      consider(position, from, to, count, left, made, 0);
      if ((counter.work += count + 2) >= WORK_A_SLICE) return to + 1;
    }
    return tracks;
  }

  /** A cut is weighed once, on the lead, which rules out most of its destinations unbuilt. */
  function* pullAndPush(position: Position): Generator<void, void> {
    const { piles } = position;
    const { index: tracks, capacity } = yard.lead;
    for (let from = 0; from < tracks; from++) {
      let left = piles[from]!;
      let cut = piles[tracks]!;
      const otherRuns = position.runs - left.runs;
      const otherCost = position.cost - left.cost;
      for (let count = 1; left.car && cut.length + left.car.length <= capacity; count++) {
        const { car } = left;
        left = left.below!;
        cut = stack(cut, car);
        // These hold if the cut joins no run where it is pushed. Joining one saves a run.
        const runs = otherRuns + left.runs + cut.runs;
        const cost = otherCost + left.cost + cut.cost;
        const isHopeless =
          runs > visitor.boundCeiling || cost - 1 - count * SAVING_A_CAR >= visitor.costCeiling;
        const target =
          runs >= visitor.boundCeiling || cost >= visitor.costCeiling ? car.target : NO_TARGET;
        counter.work += isHopeless ? 2 : 3 + (tracks >> 2);
        let to = 0;
        do {
          to = isHopeless ? tracks : pushCut(position, from, count, left, cut, target, to);
          if (counter.work < WORK_A_SLICE) continue;
          counter.work = 0;
          yield;
        } while (to < tracks);
      }
    }
  }

  return yard.holdOnLead ? pullOrPush : pullAndPush;
}
