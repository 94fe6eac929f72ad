import type { CarId, Layout, Side, TrackId } from '@/yard/layout';
import type { Uncoupling } from '@/yard/step';
import { describeCar } from './cars';
import { carLabel } from './names';

/** An instruction set out to be read at arm's length. */
export interface Placard {
  title: string;
  text: string;
  /** To be pictured, from left to right as they are seen. */
  carIds: readonly CarId[];
  /** How many of those stand to the left of a coupling that is to be parted. */
  partsAfter?: number;
  /** Which way to drive, as it is seen. */
  arrow?: Side;
}

/** One thing to do at the layout. */
export interface Instruction {
  action: string;
  /** Where to uncouple for it, in words and as a fact. */
  uncouple?: string;
  parts?: Uncoupling;
  /** What may have to be done as well, which the plan cannot know. */
  caveat?: string;
  /** Where it is done. */
  trackId: TrackId;
  placard?: Placard;
}

export type NameCar = (layout: Layout, carId: CarId) => string;

/** A road and its number stay on one line. */
export const labelInOrder: NameCar = (layout, carId) =>
  carLabel(layout, carId).replace(/ /g, '\u00a0');

/** "black tank UTLX 77412" */
export const carInOrder: NameCar = (layout, carId) =>
  describeCar(layout, carId, labelInOrder(layout, carId));

export function describeUncoupling(
  layout: Layout,
  { near, far }: Uncoupling,
  name = carInOrder,
): string {
  const first = near === null ? 'the locomotive' : name(layout, near);
  return `Uncouple between ${first} and ${name(layout, far)}`;
}
