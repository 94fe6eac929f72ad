import { spaceFor, type Car, type CarId } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import type { Job } from '@/yard/target';

/** Draws jobs of one kind at random. Only the solver can tell whether one can be done. */
export interface Dealer {
  /** A job's size is about the number of cars that it moves. */
  least: number;
  most: number;
  /** Null when the cars that were drawn do not fit. */
  draw(size: number): Job | null;
}

/** The fallback asks for less, in the same sizes. It takes over when the first deals nothing. */
export type Dealers = [usual: Dealer, fallback?: Dealer];

export const idsOf = (cars: readonly Car[]): CarId[] => cars.map(({ id }) => id);

export const lengthOf = (cars: readonly Car[]): Millimetres =>
  cars.reduce((length, car) => length + spaceFor(car), 0);

export const isCaboose = ({ kind }: Car): boolean => kind === 'caboose';
