import { endsSlice } from '../searches/slices';
import { finishes, positionOf, type Position, type Workshop } from './position';
import { carsOf, type Row } from './rows';
import { UNFINISHED, findSettled, type Standing } from './standing';
import { LEFT, NONE, type Place } from './yard';

const MOST_GOALS = 3000;
const MOST_TRIES = 20_000;

/** The tracks before one are filled, and that one has `row` so far. */
interface Draft {
  filled: Standing[];
  row: Row;
  /** The cars that stand nowhere yet, by class. */
  unplaced: number[];
  /** Where the locomotive ends. */
  ending: Place;
}

/** Every finished position, or null when there are too many. */
export function* findGoals(shop: Workshop): Generator<void, Position[] | null> {
  const { yard, lines, rows, standingOf } = shop;
  const { places, classes, locoLength } = yard;
  const goals: Position[] = [];

  function placeLocomotive({ filled, ending }: Draft): void {
    const cars = carsOf(filled[ending.index]!.row);
    const standings = filled.slice();
    standings[ending.index] = standingOf(rows.empty, ending);
    for (let at = 0; at <= cars.length; at++) {
      const sides = [cars.slice(0, at).reverse(), cars.slice(at)].map(rows.rowOf);
      const position = positionOf(standings, sides, lines.coverOf([ending]));
      if (finishes(yard, position.tally, ending, sides)) goals.push(position);
    }
  }

  function follow(draft: Draft, pending: Draft[]): void {
    const { filled, row, unplaced, ending } = draft;
    const place = places[filled.length];
    if (!place) return unplaced.some(Boolean) ? undefined : placeLocomotive(draft);
    const standing = standingOf(row, place);
    if ((standing.tally & UNFINISHED) === 0)
      pending.push({ filled: [...filled, standing], row: rows.empty, unplaced, ending });
    const room = place === ending ? place.length - locoLength : place.keepClear ? 0 : place.length;
    for (const car of classes) {
      const isWelcome = car.track === NONE || car.track === place.index;
      if (!isWelcome || unplaced[car.index] === 0 || row.length + car.length > room) continue;
      const longer = rows.append(row, car);
      if (findSettled(place, carsOf(longer), LEFT).count < longer.count) continue;
      const others = unplaced.map((count, index) => (index === car.index ? count - 1 : count));
      pending.push({ filled, row: longer, unplaced: others, ending });
    }
  }

  const unplaced = classes.map(({ carIds }) => carIds.length);
  const pending = places
    .filter(({ mayEnd, length }) => mayEnd && length >= locoLength)
    .map((ending): Draft => ({ filled: [], row: rows.empty, unplaced, ending }));
  for (let tries = 0; pending.length > 0; tries++) {
    if (tries > MOST_TRIES || goals.length > MOST_GOALS) return null;
    follow(pending.pop()!, pending);
    if (endsSlice(rows.counter, 20 + 3 * classes.length)) yield;
  }
  return goals;
}
