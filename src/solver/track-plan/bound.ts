import { NO_MOVE, type Move } from '../searches/model';
import type { PairsOfCars, SingleCars } from './distances';
import { STAND_STILL } from './moves';
import { finishes, type Position, type Workshop } from './position';
import type { Row } from './rows';
import type { Leaving, Run } from './runs';
import { NEVER, type Distances } from './sketch';
import { BYTE, shiftOfVisits } from './standing';
import { LEFT, NONE, RIGHT, SIDES, type CarClass, type End, type Place } from './yard';

/**
 * Lower bounds on the moves from an unfinished position, when the first goes one way. Each counts
 * turns of direction, so it holds on an oval too. Two are used, and the larger counts:
 * - Visits owed to dead ends on one side come only at every other move.
 * - No plan is shorter than that for any one or two of the cars alone.
 */
export function makeBounds(shop: Workshop, { stride, toFinish }: SingleCars) {
  const { yard, moves, rows, standingOf } = shop;
  const { places, terminus } = yard;
  const tracks = places.length;
  const lastHeading = terminus ? terminus.buffer : NONE;
  const shifts = [LEFT, RIGHT].map(shiftOfVisits);

  function byVisits(tally: number, heading: End): number {
    const here = 2 * ((tally >> shifts[heading]!) & BYTE) - 1;
    const there = 2 * ((tally >> shifts[1 - heading]!) & BYTE);
    const least = here > there ? here : there || 1;
    return lastHeading !== NONE && (least & 1) === (lastHeading ^ heading) ? least + 1 : least;
  }

  /** What the tally loses because the cars on one side of the locomotive are already in a dead end. */
  function reliefOf(beside: Row, side: End, place: Place): number {
    if (place.buffer !== side || beside.count === 0) return 0;
    return standingOf(side === RIGHT ? beside : rows.cutOf(beside, LEFT, beside.count), place)
      .relief;
  }

  /** `loco` is twice the locomotive's track, plus its heading. */
  function byRow({ targets }: Row, spot: number, loco: number, least: number): number {
    for (let index = targets.length - 1; index >= 0; index--) {
      const table = toFinish[targets[index]!];
      const distance = table ? table[spot * stride + loco]! : 0;
      if (distance > least) least = distance === NEVER ? Infinity : distance;
    }
    return least;
  }

  const marks = places.map((): Run | null => null);

  /** For turning back after a run, by the cars that no leaving can change. */
  function byRun({ standings }: Position, run: Run): number {
    const { line, ahead } = run;
    const loco = 2 * line.place.index + 1 - line.heading;
    for (let part: typeof line | null = line; part; part = part.before)
      marks[part.place.index] = run;
    let least = byRow(ahead, tracks + line.heading, loco, 0);
    for (let index = 0; index < tracks; index++) {
      const { row } = standings[index]!;
      if (row.count > 0 && marks[index] !== run) least = byRow(row, index, loco, least);
    }
    rows.counter.work += 4 + tracks;
    return least;
  }

  /** The same, by the other cars. */
  function byLeaving({ line }: Run, leaving: Leaving, least: number): number {
    const loco = 2 * line.place.index + 1 - line.heading;
    least = byRow(leaving.behind, tracks + 1 - line.heading, loco, least);
    for (let stop = leaving; stop.before; stop = stop.before)
      least = byRow(stop.standing!.row, stop.standing!.place.index, loco, least);
    return least;
  }

  const cars: CarClass[] = [];
  const spots: number[] = [];
  const tables: Distances[][] = yard.classes.map(() => []);

  /** Lists each spot's cars last first. */
  function list(row: Row, spot: number, from: number): number {
    for (; row.count > 0; row = row.rest) {
      if (row.last.track === NONE) continue;
      cars[from] = row.last;
      spots[from++] = spot;
    }
    return from;
  }

  function byPairs({ standings, sides }: Position, loco: number, pairs: PairsOfCars): number {
    const onLeft = sides[LEFT]!;
    let count = list(rows.gather(rows.empty, onLeft, LEFT), tracks + LEFT, 0);
    count = list(sides[RIGHT]!, tracks + RIGHT, count);
    for (let index = 0; index < tracks; index++) {
      const { row } = standings[index]!;
      if (row.count > 0) count = list(row, index, count);
    }
    let least = 0;
    for (let first = 1; first < count; first++) {
      const car = cars[first]!;
      const known = tables[car.index]!;
      const node = spots[first]! * stride + loco;
      for (let second = 0; second < first; second++) {
        const other = cars[second]!;
        const table = (known[other.index] ??= pairs.tableOf(car, other));
        const distance = table[spots[second]! * pairs.stride + node]!;
        if (distance > least) least = distance;
      }
    }
    rows.counter.work += 10 + ((count * count) >> 1);
    return least === NEVER ? Infinity : least;
  }

  function going(position: Position, heading: End, pairs?: PairsOfCars): number {
    const { standings, sides, cover } = position;
    const rear = cover.places[heading === RIGHT ? 0 : cover.places.length - 1]!;
    const loco = 2 * rear.index + heading;
    const relief = reliefOf(sides[1 - heading]!, 1 - heading, rear);
    let least = byVisits(position.tally - relief, heading);
    if (pairs) return Math.max(least, byPairs(position, loco, pairs));
    for (const side of [LEFT, RIGHT]) least = byRow(sides[side]!, tracks + side, loco, least);
    for (const { row, place } of standings) least = byRow(row, place.index, loco, least);
    rows.counter.work += 10 + 2 * tracks;
    return least;
  }

  /** The whole bound, for a plan that could be shortest and gets here by the move `last`. */
  function boundOf(position: Position, last: Move, pairs?: PairsOfCars): number {
    const { tally, sides, cover } = position;
    if (last !== NO_MOVE && last !== STAND_STILL && !yard.hasOval)
      return going(position, 1 - moves.lineOf(last).heading, pairs);
    if (cover.places.length === 1 && finishes(yard, tally, cover.places[0]!, sides)) return 0;
    const onward = position.isRunningOn ? SIDES.indexOf(yard.runningOn!.go) : NONE;
    const [left, right] = [LEFT, RIGHT].map(
      (heading) => going(position, heading, pairs) + Number(onward === 1 - heading),
    );
    return Math.min(left!, right!);
  }

  return { byVisits, reliefOf, byRun, byLeaving, boundOf };
}

export type Bounds = ReturnType<typeof makeBounds>;
