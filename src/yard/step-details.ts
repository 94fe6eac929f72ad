import { LEAD, type CarId, type Layout, type TrackId } from './layout';
import type { Millimetres } from './length';
import type { Step } from './move';
import { carsOn, freeLength } from './state';

/** With less than this to spare, the real layout may well disagree with the plan. */
const TIGHT: Millimetres = 10;

export interface TightFit {
  trackId: TrackId;
  spare: Millimetres;
}

export function tightFits(layout: Layout, { move, leadUse, after }: Step): TightFit[] {
  const fits: TightFit[] = [];
  if (move.from !== LEAD) fits.push({ trackId: LEAD, spare: layout.leadLength - leadUse });
  if (move.to !== LEAD) fits.push({ trackId: move.to, spare: freeLength(layout, after, move.to) });
  return fits.filter(({ spare }) => spare >= 0 && spare < TIGHT);
}

/** A coupling to part. `near` is on the locomotive's side, and null for the locomotive itself. */
export interface Uncoupling {
  near: CarId | null;
  far: CarId;
}

/** Where to uncouple before the pull; null when the whole track comes out, or nothing is pulled. */
export function pullUncoupling({ move, before }: Step): Uncoupling | null {
  if (move.from === LEAD) return null;
  const standing = carsOn(before, move.from);
  const far = standing[move.carIds.length];
  return far === undefined ? null : { near: standing[move.carIds.length - 1] ?? null, far };
}

/** Where to uncouple after the push; null when nothing is pushed. */
export function pushUncoupling({ move, after }: Step): Uncoupling | null {
  const [far] = move.carIds;
  if (move.to === LEAD || far === undefined) return null;
  const kept = carsOn(after, LEAD);
  return { near: kept[kept.length - 1] ?? null, far };
}
