import { NO_MOVE, type Move } from '../searches/model';
import { endsSlice, NOTHING_LEFT, WORK_A_SLICE } from '../searches/slices';
import { passes, type Line } from './lines';
import { STAND_STILL } from './moves';
import type { Position, Totals, Workshop } from './position';
import type { Row } from './rows';
import { leaveNothing, type Leaving, type Run } from './run';
import { UNFINISHED } from './standing';
import { LEFT, RIGHT, SIDES, type End, type Place } from './yard';

/** What a search does with the runs from a position. */
export interface Driver {
  /**
   * Except to finish, the train never stops where it could run on. Without an oval that loses no
   * plan: on its way back it can leave the cars that it gathers there, and go on as from here.
   */
  runsToBuffers: boolean;
  /** The train stops at the line's end, after any leaving that it has room beyond. */
  stop(position: Position, run: Run): void;
  /** The run's leavings, and some that also leave cars on its last track. Null ends the run there. */
  driveOn(position: Position, run: Run): Leaving[] | null;
}

/** Where a run may go, given the tracks of the last one. */
interface Limits {
  /** The train covers these, in order of travel. */
  covered: readonly Place[];
  /** It must not enter these tracks, or it must enter one. */
  avoids?: (place: Place) => boolean;
  repeats?: Line;
}

/**
 * Two runs in a row that go the same way are no better than one, unless a track would come twice.
 * So the train turns back after each, or goes on round an oval.
 */
export function makeExpand(shop: Workshop, driver: Driver) {
  const { yard, lines, moves, rows, standingOf } = shop;
  const { counter, empty } = rows;
  const { runningOn } = yard;
  const { runsToBuffers } = driver;

  function enter(position: Position, from: Totals, ahead: Row, line: Line, leavings: Leaving[]) {
    let { tally, hash, cost } = from;
    const there = position.standings[line.place.index]!;
    if (there.row.count > 0) {
      const bare = standingOf(empty, line.place);
      tally += bare.tally - there.tally;
      hash ^= there.hash;
      cost += bare.cost - there.cost;
      ahead = rows.gather(ahead, there.row, line.heading);
    }
    return { tally, hash, cost, line, ahead, leavings };
  }

  function isRepeating(line: Line, { covered, repeats }: Limits): boolean {
    for (let part = line; part.count > covered.length; part = part.before!)
      if (passes(repeats!, part.place)) return true;
    return false;
  }

  function mayRunOn({ standings }: Position, onward: Line[]): boolean {
    for (let index = onward.length - 1; index >= 0; index--) {
      const { place } = onward[index]!;
      if (standings[place.index]!.row.length <= (place.keepClear ? 0 : place.length)) return true;
    }
    return false;
  }

  function stopToFinish(position: Position, run: Run): void {
    const leavings = run.leavings.filter(({ tally }) => ((run.tally + tally) & UNFINISHED) <= 1);
    if (leavings.length > 0) driver.stop(position, { ...run, leavings });
  }

  function follow(position: Position, run: Run, limits: Limits, pending: Run[]): void {
    const { line } = run;
    const { covered, avoids } = limits;
    const { count } = line;
    const onward = line.onward ?? lines.onwardOf(line);
    if (count > 1 && count >= covered.length && (!limits.repeats || isRepeating(line, limits))) {
      if (!runsToBuffers || avoids || !mayRunOn(position, onward)) driver.stop(position, run);
      else if (line.place.mayEnd) stopToFinish(position, run);
    }
    counter.work += 6;
    const leavings = onward.length > 0 && driver.driveOn(position, run);
    if (!leavings) return;
    for (let index = 0; index < onward.length; index++) {
      const next = onward[index]!;
      if (count < covered.length ? next.place === covered[count] : !avoids?.(next.place))
        pending[pending.length] = enter(position, run, run.ahead, next, leavings);
    }
  }

  /** Follows the runs from `index` on until the slice ends, and says how far it got. */
  function followAll(position: Position, limits: Limits, pending: Run[], index: number): number {
    while (index < pending.length && counter.work < WORK_A_SLICE)
      follow(position, pending[index++]!, limits, pending);
    return index;
  }

  function* followRest(position: Position, limits: Limits, pending: Run[], from: number) {
    for (let index = from; endsSlice(counter); index = followAll(position, limits, pending, index))
      yield;
  }

  function drive(position: Position, heading: End, last?: Line): Generator<void, void> {
    const { sides, cover } = position;
    const { places } = cover;
    const covered = heading === RIGHT || places.length === 1 ? places : places.slice().reverse();
    const avoids = position.isRunningOn ? isBehindRunningOn : undefined;
    const limits = { covered, avoids, repeats: last };
    const nothing = leaveNothing(sides[1 - heading]!);
    const line = lines.from(covered[0]!, heading);
    const pending = [enter(position, position, sides[heading]!, line, [nothing])];
    const done = followAll(position, limits, pending, 0);
    return counter.work < WORK_A_SLICE ? NOTHING_LEFT : followRest(position, limits, pending, done);
  }

  const isBehindRunningOn = ({ id }: Place): boolean => runningOn!.line.includes(id);

  function* driveBothWays(position: Position, last?: Line): Generator<void, void> {
    for (const heading of [LEFT, RIGHT])
      yield* drive(position, heading, last?.heading === heading ? last : undefined);
  }

  return function expand(position: Position, lastMove: Move): Generator<void, void> {
    counter.work += 15;
    if (position.isRunningOn) return drive(position, SIDES.indexOf(runningOn!.go));
    if (lastMove === NO_MOVE || lastMove === STAND_STILL) return driveBothWays(position);
    const last = moves.lineOf(lastMove);
    return yard.hasOval ? driveBothWays(position, last) : drive(position, 1 - last.heading);
  };
}
