import { placeCars, type Yard } from '@/yard/state';
import type { Service } from './berths';
import { idsOf, type Dealer, type Dealers } from './dealer';
import type { Dice } from './dice';
import { localDealer } from './local';
import { carsInReach, stationOf } from './station';
import { solveWithin } from './trial';

const SLICES_A_SERVICE = 50;

/** Whether one of its smallest jobs can be done, or at least is not soon proven impossible. */
function* mayWork({ draw, least }: Dealer): Generator<void, boolean> {
  for (let spent = 0; spent < SLICES_A_SERVICE; spent++) {
    const job = draw(least);
    const trial = job && (yield* solveWithin(job, SLICES_A_SERVICE));
    if (trial && (trial.moves() < Infinity || !trial.isProven())) return true;
    spent += trial?.slices() ?? 0;
  }
  return false;
}

/**
 * Runs the most lifelike service that the tracks allow. Where shuffled cars leave it no room, it
 * falls back on a yard with only those that it works.
 */
export function* localDealers(
  yard: Yard,
  isShuffled: boolean,
  dice: Dice,
): Generator<void, Dealers> {
  const { services, industries } = stationOf(yard.layout);
  const cleared = { ...yard, state: placeCars(yard.state, idsOf(carsInReach(yard)), null) };
  const onCleared = (service: Service): Dealer =>
    localDealer(cleared, { ...service, industries, isShuffled: true }, dice);
  let at = 0;
  while (at < services.length - 1 && !(yield* mayWork(onCleared(services[at]!)))) at++;
  const service = services[at]!;
  const usual = localDealer(yard, { ...service, industries, isShuffled }, dice);
  return isShuffled ? [usual, onCleared(service)] : [usual];
}
