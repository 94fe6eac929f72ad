import type { Move } from '../searches/model';

/** Takes `count` cars from one place to another, by their indexes. Each is under 1,024. */
export const makeMove = (from: number, to: number, count: number): Move =>
  (count << 20) | (to << 10) | from;

export const fromOf = (move: Move): number => move & 1023;
export const toOf = (move: Move): number => (move >> 10) & 1023;
export const countOf = (move: Move): number => move >> 20;

export const undo = (move: Move): Move => makeMove(toOf(move), fromOf(move), countOf(move));
