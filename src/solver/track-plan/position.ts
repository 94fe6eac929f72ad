import { LOCO, withoutLoco } from '@/yard/layout';
import { carsOn } from '@/yard/state';
import { coveredTracks, vehiclesOfTrain } from '@/yard/track-plan/train';
import type { Move } from '../searches/model';
import { endsSlice } from '../searches/slices';
import { placesOf, type Cover, type LineStore } from './lines';
import { STAND_STILL, type MoveTable } from './moves';
import { carsOf, type Row, type RowStore } from './rows';
import { UNFINISHED, isFinished, type Standing, type StandingOf } from './standing';
import { LEFT, NONE, RIGHT, type CarClass, type Place, type Yard } from './yard';

/** What all the searches of one job share. */
export interface Railway {
  yard: Yard;
  lines: LineStore;
  moves: MoveTable;
}

/** That, and what one search has cached. */
export interface Workshop extends Railway {
  rows: RowStore;
  standingOf: StandingOf;
}

/** Sums over the tracks. */
export interface Totals {
  tally: number;
  hash: number;
  cost: number;
}

export interface Position extends Totals {
  /** By track. Those under the train are empty. */
  standings: Standing[];
  /** The train's cars to the left and to the right of the locomotive. */
  sides: Row[];
  cover: Cover;
  /** This is the start, and the step that led to it may still be extended. */
  isRunningOn: boolean;
}

export function positionOf(standings: Standing[], sides: Row[], cover: Cover): Position {
  let tally = 0;
  let hash = 0;
  let cost = 0;
  for (let index = standings.length - 1; index >= 0; index--) {
    const standing = standings[index]!;
    tally += standing.tally;
    hash ^= standing.hash;
    cost += standing.cost;
  }
  return { tally, hash, cost, standings, sides, cover, isRunningOn: false };
}

export const hashOf = ({ hash, sides, cover, isRunningOn }: Position): number =>
  hash ^ sides[LEFT]!.hash ^ sides[RIGHT]!.otherHash ^ cover.hash ^ Number(isRunningOn);

/** Whether a train that stands on one track finishes the job. `tally` is that of all the tracks. */
export function finishes(yard: Yard, tally: number, place: Place, sides: Row[]): boolean {
  if (!place.mayEnd || (tally & UNFINISHED) > (place.targets.length > 0 ? 1 : 0)) return false;
  const ahead = sides[place.front];
  if (ahead && (yard.errand.isGetaway ? ahead.targets.length : ahead.count) > 0) return false;
  return isFinished(yard, place, carsOf(sides[LEFT]!).reverse().concat(carsOf(sides[RIGHT]!)));
}

export function* startOf(shop: Workshop): Generator<void, Position> {
  const { yard, lines, rows, standingOf } = shop;
  const { state } = yard.job;
  const rowOf = (carIds: readonly string[]): Row =>
    rows.rowOf(withoutLoco(carIds).map((id) => yard.classOf.get(id)!));
  const cover = lines.coverOf(coveredTracks(state).map((id) => yard.placeOf.get(id)!));
  const standings: Standing[] = [];
  for (const place of yard.places) {
    const row = cover.places.includes(place) ? rows.empty : rowOf(carsOn(state, place.id));
    standings.push(standingOf(row, place));
    if (endsSlice(rows.counter)) yield;
  }
  const train = vehiclesOfTrain(state);
  const at = train.indexOf(LOCO);
  const sides = [rowOf(train.slice(0, at).reverse()), rowOf(train.slice(at))];
  return { ...positionOf(standings, sides, cover), isRunningOn: yard.runningOn !== null };
}

export function play(shop: Workshop, position: Position, move: Move): Position {
  const { yard, lines, moves, rows, standingOf } = shop;
  if (move === STAND_STILL) return { ...position, isRunningOn: false };
  const line = moves.lineOf(move);
  const { heading } = line;
  const counts = moves.countsOf(move);
  const standings = position.standings.slice();
  let ahead = position.sides[heading]!;
  let behind = position.sides[1 - heading]!;
  const places = placesOf(line);
  for (let along = 0; along < places.length; along++) {
    const place = places[along]!;
    const { row } = standings[place.index]!;
    if (row.count > 0) ahead = rows.gather(ahead, row, heading);
    let count = counts[along]!;
    const left = count > 0 ? rows.cutOf(behind, 1 - heading, count) : rows.empty;
    standings[place.index] = standingOf(left, place);
    for (; count > 0; count--) behind = behind.rest;
  }
  rows.counter.work += 25 + 5 * line.count + standings.length;
  const cover = lines.coverAt(line, yard.locoLength + ahead.length + behind.length);
  return positionOf(standings, heading === RIGHT ? [behind, ahead] : [ahead, behind], cover);
}

/** A car with no target gets its fondness back when it comes home, so only where it ends counts. */
function labourOf({ home, fondness, track }: CarClass, from: Place, to: Place): number {
  if (from === to) return 0;
  const refund = to.index === home && track === NONE ? fondness : 0;
  return 1 + (from.index === home ? fondness : 0) - refund;
}

/** Such a car is better kept in the train than left astray, above all where others are sent. */
const litterOf = ({ home, fondness, track }: CarClass, on: Place): number =>
  track !== NONE || on.index === home ? 0 : fondness * (on.targets.length > 0 ? 0.75 : 0.25);

/** Between equals, the shorter run is better. */
const EACH_TRACK = 1 / 64;

/** One for each car that changes track, and more for those that were better left alone. */
export function handlingOf({ moves, rows }: Workshop, position: Position, move: Move): number {
  if (move === STAND_STILL) return 0;
  const line = moves.lineOf(move);
  const places = placesOf(line);
  const counts = moves.countsOf(move);
  let behind = position.sides[1 - line.heading]!;
  let handling = EACH_TRACK * line.count;
  function carry(row: Row, count: number, from: Place, to: Place): Row {
    for (; count > 0; count--, row = row.rest) {
      handling += labourOf(row.last, from, to);
      if (to !== line.place) handling += litterOf(row.last, to);
    }
    return row;
  }
  places.forEach((place, along) => {
    const { row } = position.standings[place.index]!;
    carry(row, row.count, place, line.place);
    behind = carry(behind, counts[along]!, places[0]!, place);
  });
  for (const row of [behind, position.sides[line.heading]!])
    carry(row, row.count, places[0]!, line.place);
  rows.counter.work += 15 + 5 * line.count;
  return handling;
}
