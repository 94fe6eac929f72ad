import { offerPlan, type Progress } from '../../searches/progress';
import { makeRandom, type Random } from '../../searches/random';
import { endsSlice, type WorkCounter } from '../../searches/slices';
import { emptyPile, pileWith } from '../bound';
import type { Yard } from '../yard';
import { movesOf, routesOf, startOf, withoutReturns } from './passes';
import type { Car, Pass, Routes, Standing } from './passes';
import { findWays, withWay, type Way, type Ways } from './ways';

const MOST_LIFTED = 3;
/** Most cars that are lifted together make a pass within so many of each other's. */
const NEAR = 3;
const SHARE_NEAR = 0.7;
/** The chance of keeping a plan that is a step longer, to get out of a rut. */
const RISK = 0.3;
const FRUITLESS_TRIES_A_CAR = 8;

/** What every try shares. */
interface Bench {
  yard: Yard;
  start: Standing;
  random: Random;
  counter: WorkCounter;
}

function isFinished({ yard, counter }: Bench, place: number, cars: Car[]): boolean {
  let pile = emptyPile(yard, yard.places[place]!);
  for (const { type } of cars) {
    counter.work += 8;
    if ((pile = pileWith(yard, pile, type)).runs > 0) return false;
  }
  return pile.settled.missing === 0;
}

/** The cheapest of a car's ways that leaves every target met, and where the cars then end. */
function chooseWay(bench: Bench, end: Standing, car: Car, ways: Ways): [Way, Standing] | null {
  const home = end.findIndex((cars) => cars.includes(car));
  const without = end.slice();
  without[home] = end[home]!.filter((each) => each !== car);
  const mayLeave = car.type.target !== home && isFinished(bench, home, without[home]);
  let best: [Way, Standing] | null = null;
  without.forEach((others, place) => {
    if (place !== home && !mayLeave) return;
    for (let index = 0, height = 0; index <= others.length; index++) {
      const way = ways[place]![height];
      if (others[index]?.isLifted === false) height++;
      if (!way || (best && best[0].cost <= way.cost)) continue;
      const cars = [...others.slice(0, index), car, ...others.slice(index)];
      if (isFinished(bench, place, cars))
        best = [way, without.map((each) => (each === others ? cars : each))];
    }
  });
  return best;
}

function pickCars(passes: Pass[], random: Random): Set<Car> {
  const cars = new Set<Car>();
  let at = Math.floor(random() * passes.length);
  for (let count = random() * MOST_LIFTED; count >= 0; count--) {
    cars.add(passes[at]!.car);
    const reach = random() < SHARE_NEAR ? NEAR : passes.length;
    at = (at + NEAR * passes.length + Math.round((2 * random() - 1) * reach)) % passes.length;
  }
  return cars;
}

/** Lifts a few cars out of the plan, and puts each back by its cheapest way. Null if one has none. */
function* withCarsRerouted(bench: Bench, routes: Routes): Generator<void, Routes | null> {
  const { yard, start, random, counter } = bench;
  const cars = pickCars(routes.passes, random);
  cars.forEach((car) => (car.isLifted = true));
  let passes = routes.passes.filter(({ car }) => !car.isLifted);
  let end: Standing | null = routes.end;
  for (const car of cars) {
    if (end) {
      const ways = yield* findWays(yard, start, passes, car, random, counter);
      const chosen = chooseWay(bench, end, car, ways);
      if (chosen) passes = withWay(passes, car, chosen[0]);
      end = chosen && chosen[1];
    }
    car.isLifted = false;
  }
  return end && { passes: withoutReturns(passes), end };
}

/**
 * Shortens a plan in which cars wait on the lead. It finds a car a way that rides on steps which
 * the others need anyway, however far apart in the plan, where no beam can see.
 */
export function* reroute(yard: Yard, progress: Progress): Generator<void, void> {
  const { plan } = progress;
  const bench = { yard, start: startOf(yard), random: makeRandom(3), counter: { work: 0 } };
  let routes = routesOf(bench.start, plan);
  let [length, shortest] = [plan.length, plan.length];
  for (let tries = 0; tries < FRUITLESS_TRIES_A_CAR * yard.carCount; tries++) {
    const next = yield* withCarsRerouted(bench, routes);
    if (endsSlice(bench.counter, 3 * routes.passes.length)) yield;
    if (!next) continue;
    const moves = movesOf(yard.lead.index, next.passes);
    const mayRisk = moves.length === shortest + 1 && bench.random() < RISK;
    if (moves.length > length && !mayRisk) continue;
    [routes, length] = [next, moves.length];
    if (length < shortest) [shortest, tries] = [length, 0];
    offerPlan(progress, moves);
  }
}
