import type { Layout } from '@/yard/layout';
import type { Par } from '@/yard/plan';
import { fail, succeed, type Result } from '@/yard/result';
import { placesOf } from '@/yard/rules';
import { carsOn, straddledTracks, type Yard, type YardState } from '@/yard/state';
import type { Job } from '@/yard/target';
import type { Dealers } from './dealer';
import { makeDice, type Dice } from './dice';
import { findJob } from './levels';

import { requestOf, type DealChoices } from './request';
import { localDealers } from './service';
import { sortDealer } from './sort';
import { spreadCars } from './spread';
import { carsInReach, sidingsOf } from './station';
import { trainDealer } from './train';

export type DealRefusal = 'no-cars' | 'too-few-tracks' | 'on-a-turnout' | 'no-room' | 'no-freight';

export interface Deal extends Job {
  par: Par;
}

function* dealersOf(
  { kind, isShuffled }: DealChoices,
  yard: Yard,
  dice: Dice,
): Generator<void, Dealers> {
  if (kind === 'local') return yield* localDealers(yard, isShuffled, dice);
  if (kind === 'sort') return [sortDealer(yard, dice)];
  return [trainDealer(yard, dice), trainDealer(yard, dice, 1)];
}

/** The cars alone, without what the last move left them doing. */
const asStart = (layout: Layout, state: YardState): YardState =>
  Object.fromEntries(
    placesOf(layout)
      .filter((id) => state[id])
      .map((id) => [id, carsOn(state, id)]),
  );

/** The job with this number. It is the same on any device, and the solver has found a plan for it. */
export function* dealJob(
  layout: Layout,
  standing: YardState,
  number: number,
): Generator<void, Result<Deal, DealRefusal>, void> {
  const request = requestOf(number);
  const { kind, level, rules, isShuffled, seed } = request;
  const dice = makeDice(seed);
  if (layout.cars.length === 0) return fail('no-cars');
  if (sidingsOf(layout).length < 2) return fail('too-few-tracks');
  if (!isShuffled && straddledTracks(standing).length > 0) return fail('on-a-turnout');
  const state = isShuffled
    ? spreadCars(layout, dice.shuffle(layout.cars))
    : asStart(layout, standing);
  const yard = { layout, rules, state };
  const cars = kind === 'local' ? layout.cars.length : carsInReach(yard).length;
  if (cars === 0) return fail('no-cars');

  const found = yield* findJob(yield* dealersOf(request, yard, dice), level, cars);
  if (!found) return fail(kind === 'local' ? 'no-freight' : 'no-room');
  const par = { moves: found.moves(), proven: found.isProven(), dealNumber: number };
  return succeed({ ...found.job, par });
}
