import type { SingleCars } from './distances';
import type { Cover, Line } from './lines';
import { finishes, type Position, type Workshop } from './position';
import type { Row } from './rows';
import type { Leaving, Run } from './run';
import { NEVER, type Distances } from './sketch';
import { SHIFT_OF_LAYER, shiftOfVisits, VISITS } from './standing';
import { LEFT, NONE, RIGHT, SIDES, type End, type Place } from './yard';

const rearOf = ({ places }: Cover, heading: End): Place =>
  places[heading === RIGHT ? 0 : places.length - 1]!;

/**
 * Lower bounds on the moves from an unfinished position, when the first goes one way. They count
 * changes of direction, so they hold on an oval too. The larger of two is used:
 * - Visits owed to the dead ends on one side can come only at every other move.
 * - No plan is shorter than one that moves a single car, and makes the visits that are owed.
 */
export function makeBounds(shop: Workshop, { stride, size, toFinish }: SingleCars) {
  const { yard, rows, standingOf } = shop;
  const { places, terminus, hasOval } = yard;
  const tracks = places.length;
  const lastHeading = terminus ? terminus.buffer : NONE;
  const shifts = [LEFT, RIGHT].map(shiftOfVisits);

  function byVisits(tally: number, heading: End): number {
    const here = 2 * ((tally >> shifts[heading]!) & VISITS) - 1;
    const there = 2 * ((tally >> shifts[1 - heading]!) & VISITS);
    const least = here > there ? here : there || 1;
    return lastHeading !== NONE && (least & 1) === (lastHeading ^ heading) ? least + 1 : least;
  }

  /** What the tally loses because the cars on one side of the locomotive are already in a dead end. */
  function reliefOf(beside: Row, side: End, place: Place): number {
    if (place.buffer !== side || beside.count === 0) return 0;
    const row = side === RIGHT ? beside : rows.cutOf(beside, LEFT, beside.count);
    return standingOf(row, place).relief;
  }

  function byRow({ targets }: Row, node: number, least: number): number {
    for (let index = targets.length - 1; index >= 0; index--) {
      const table = toFinish[targets[index]!];
      if (table && table[node]! > least) least = table[node]!;
    }
    return least;
  }

  /** The tables of the cars that no leaving on a run can change, and the first node of each one's spot. */
  const runTables: Distances[] = [];
  const runNodes: number[] = [];
  let runCount = 0;
  let listed: Run | null = null;
  const marks = places.map((): Run | null => null);

  function listRow({ targets }: Row, spot: number): void {
    for (let index = targets.length - 1; index >= 0; index--) {
      const table = toFinish[targets[index]!];
      if (!table) continue;
      runTables[runCount] = table;
      runNodes[runCount++] = spot * stride;
    }
  }

  function listRun({ standings }: Position, run: Run): void {
    for (let part: Line | null = run.line; part; part = part.before) marks[part.place.index] = run;
    runCount = 0;
    listRow(run.ahead, tracks + run.line.heading);
    for (let index = tracks - 1; index >= 0; index--) {
      const { row } = standings[index]!;
      if (row.count > 0 && marks[index] !== run) listRow(row, index);
    }
    listed = run;
    rows.counter.work += 4 + tracks + 2 * runCount;
  }

  function byCars(run: Run, leaving: Leaving, tally: number, rear: Place, heading: End): number {
    const node = (tally >> SHIFT_OF_LAYER) * size + 2 * rear.index + heading;
    const tables = runTables;
    const nodes = runNodes;
    let least = 0;
    for (let index = runCount - 1; index >= 0; index--) {
      const distance = tables[index]![node + nodes[index]!]!;
      if (distance > least) least = distance;
    }
    rows.counter.work += 6 + runCount;
    if (leaving.behind.count > 0)
      least = byRow(leaving.behind, node + (tracks + 1 - run.line.heading) * stride, least);
    for (let stop = leaving; stop.before; stop = stop.before)
      least = byRow(stop.standing!.row, node + stop.at!.place.index * stride, least);
    return least === NEVER ? Infinity : least;
  }

  /** The bound after a run, or any number from `ceiling` up. `tally` is less the relief at its end. */
  function boundAfter(
    position: Position,
    run: Run,
    leaving: Leaving,
    cover: Cover,
    tally: number,
    ceiling: number,
  ): number {
    const { heading, place } = run.line;
    const visits = byVisits(tally, 1 - heading);
    if (visits >= ceiling && !hasOval) return visits;
    if (listed !== run) listRun(position, run);
    const cars = byCars(run, leaving, tally, place, 1 - heading);
    const back = visits > cars ? visits : cars;
    if (!hasOval) return back;
    const rear = rearOf(cover, heading);
    const rest = tally - reliefOf(leaving.behind, 1 - heading, rear);
    const on = Math.max(byVisits(rest, heading), byCars(run, leaving, rest, rear, heading));
    return on < back ? on : back;
  }

  function going({ standings, sides, cover, tally: whole }: Position, heading: End): number {
    const rear = rearOf(cover, heading);
    const tally = whole - reliefOf(sides[1 - heading]!, 1 - heading, rear);
    const node = (tally >> SHIFT_OF_LAYER) * size + 2 * rear.index + heading;
    let least = 0;
    for (const side of [LEFT, RIGHT])
      least = byRow(sides[side]!, node + (tracks + side) * stride, least);
    for (const { row, place } of standings) least = byRow(row, node + place.index * stride, least);
    return least === NEVER ? Infinity : Math.max(least, byVisits(tally, heading));
  }

  /** The bound where the train may set off either way. */
  function boundOf(position: Position): number {
    const { tally, sides, cover, isRunningOn } = position;
    if (cover.places.length === 1 && finishes(yard, tally, cover.places[0]!, sides)) return 0;
    // To turn back from a step that is under way, it must first stand still.
    const back = isRunningOn ? 1 - SIDES.indexOf(yard.runningOn!.go) : NONE;
    return Math.min(...[LEFT, RIGHT].map((way) => going(position, way) + Number(way === back)));
  }

  return { byVisits, reliefOf, boundAfter, boundOf };
}
