import type { Move } from '../../searches/model';
import { countOf, fromOf, makeMove, toOf } from '../move';
import type { CarClass, Yard } from '../yard';

/** One car, which is told from the others of its class. */
export interface Car {
  type: CarClass;
  length: number;
  /** It is left out of the plan for the time being. */
  isLifted: boolean;
}

/** One car passes between a track and the lead. Passes in a row at one track are one step. */
export interface Pass {
  car: Car;
  track: number;
  isPull: boolean;
}

/** The cars on each place, from the buffer or the locomotive outwards. */
export type Standing = Car[][];

export const startOf = ({ places }: Yard): Standing =>
  places.map(({ start }) => start.map((type) => ({ type, length: type.length, isLifted: false })));

/** A plan car by car, and where it leaves the cars. */
export interface Routes {
  passes: Pass[];
  end: Standing;
}

export function routesOf(start: Standing, moves: readonly Move[]): Routes {
  const end = start.map((cars) => cars.slice());
  const lead = end.length - 1;
  const passes: Pass[] = [];
  for (const move of moves) {
    const [from, to] = [fromOf(move), toOf(move)];
    for (let count = countOf(move); count > 0; count--) {
      const car = end[from]!.pop()!;
      end[to]!.push(car);
      passes.push({ car, track: from + to - lead, isPull: to === lead });
    }
  }
  return { passes, end };
}

/** Leaves out the passes that the next one takes back. */
export function withoutReturns(passes: readonly Pass[]): Pass[] {
  const kept: Pass[] = [];
  for (const pass of passes) {
    const last = kept[kept.length - 1];
    if (last && last.track === pass.track && last.isPull !== pass.isPull) kept.pop();
    else kept.push(pass);
  }
  return kept;
}

export function movesOf(lead: number, passes: readonly Pass[]): Move[] {
  const moves: Move[] = [];
  let count = 0;
  passes.forEach(({ track, isPull }, index) => {
    count++;
    if (passes[index + 1]?.track === track) return;
    moves.push(isPull ? makeMove(track, lead, count) : makeMove(lead, track, count));
    count = 0;
  });
  return moves;
}
