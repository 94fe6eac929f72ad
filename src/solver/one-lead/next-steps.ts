import { pileWith } from './bound';
import type { Pile } from './pile';
import type { Weights } from './weights';
import { NO_TARGET, type CarClass, type Yard } from './yard';

/** `worked` is the track of the last step as that left it, and `piles` may be from before. */
export type CostOfNextSteps = (onLead: Pile, worked: Pile, piles: Pile[]) => number;

/** Whether a car further out on the lead is the one to which this run must be coupled. */
function followsOneOf(onLead: Pile, run: Pile): boolean {
  const { order, target } = run.car!;
  for (let outer = onLead; order && outer !== run; outer = outer.below!) {
    if (outer.car!.order === order + 1 && outer.car!.target === target) return true;
  }
  return false;
}

/** With cars waiting on the lead, a step is wasted unless it couples a run there to its next car. */
export function makeCostOfNextSteps(yard: Yard, w: Weights): CostOfNextSteps {
  const { index: lead, capacity } = yard.lead;

  /** Asked only of a pile whose outermost cars have the car's target. */
  function joins(pile: Pile, car: CarClass): boolean {
    const { order } = car;
    if (car.rank && !order) return pileWith(yard, pile, car).runs === pile.runs;
    const { settled } = pile;
    const behind = pile.runs > 0 ? pile.position : settled.position || settled.place.lastOrder + 1;
    return !order || !behind || behind === order + 1;
  }

  /** A track that ends in the car to which this one must be coupled, its own if that will do. */
  function findJoin(car: CarClass, piles: Pile[], skipped: number): Pile | null {
    const { target } = car;
    const home = piles[target]!;
    if (home.runs === 0 && target !== skipped && target !== lead && joins(home, car)) return home;
    for (let track = lead - 1; track >= 0; track--) {
      const pile = piles[track]!;
      if (pile.target === target && pile.runs > 0 && track !== skipped && joins(pile, car))
        return pile;
    }
    return null;
  }

  function costOfJoining(run: Pile, join: Pile, isNext: boolean): number {
    const mayPush = join.length + run.runLength <= join.settled.place.capacity;
    if (join.runs === 0) return mayPush ? 0 : w.nextWasted;
    const aside = isNext ? w.nextAside : w.laterAside;
    if (mayPush) return aside;
    return aside + (run.length + join.runLength <= capacity ? w.noPush : w.noRoom);
  }

  return (onLead, worked, piles) => {
    const justWorked = worked.settled.place.index;
    let cost = onLead.runs === 0 || onLead.car!.target === NO_TARGET ? w.nextIdle : 0;
    for (let run = onLead; run.runs > 0;) {
      const car = run.car!;
      const { target } = car;
      if (target !== NO_TARGET) {
        const isNext = run === onLead;
        const mayReturn = !isNext && worked.target === target && joins(worked, car);
        const join = mayReturn ? worked : findJoin(car, piles, justWorked);
        if (join) cost += costOfJoining(run, join, isNext);
        else {
          cost += isNext ? w.nextWasted : followsOneOf(onLead, run) ? w.follows : w.laterWasted;
          if ((target === justWorked ? worked : piles[target]!).runs > 0) cost += w.homeBlocked;
        }
      }
      for (let cars = run.runCars; cars > 0; cars--) run = run.below!;
    }
    return cost;
  };
}
