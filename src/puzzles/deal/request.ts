import { scramble } from '@/solver/searches/random';
import { spaceFor, type Layout } from '@/yard/layout';
import { fail, succeed, type Result } from '@/yard/result';
import { EVERY_RULES, placesOf, rulesOf, type Rules } from '@/yard/rules';
import { carsOn, type YardState } from '@/yard/state';

export const JOB_KINDS = ['train', 'sort', 'local'] as const;
export const LEVELS = ['easy', 'medium', 'hard'] as const;
export type JobKind = (typeof JOB_KINDS)[number];
export type Level = (typeof LEVELS)[number];

export interface DealChoices {
  kind: JobKind;
  level: Level;
  rules: Rules;
  /** The cars are placed afresh, so that the job depends on the layout alone. */
  isShuffled: boolean;
}

/** All that a deal's number says. */
export interface DealRequest extends DealChoices {
  seed: number;
}

// A number ends in a check digit, and the five digits before it give the choices and the seed. Where
// the cars start as they stood, three more go first, and tell that yard from others.
const FIRST_BODY = 10_000;
const BODIES = 100_000;
const FIRST_MARK = 100;
const MARKS = 900;
const VARIANTS = JOB_KINDS.length * LEVELS.length;
const FOR_EACH_RULES = (BODIES - FIRST_BODY) / EVERY_RULES.length;
const SEEDS = FOR_EACH_RULES / VARIANTS;

/** Luhn's, which shows up any one wrong digit and nearly any two that have changed places. */
function checkDigitOf(number: number): number {
  let sum = 0;
  [...String(number)].reverse().forEach((digit, at) => {
    const value = Number(digit) * (at % 2 === 0 ? 2 : 1);
    sum += value > 9 ? value - 9 : value;
  });
  return (10 - (sum % 10)) % 10;
}

/** 0 where the cars are shuffled. */
const markIn = (number: number): number => Math.floor(number / 10 / BODIES);

/** Reads places in lists and never ids, which differ from one device to another. */
function markOf(layout: Layout, state: YardState): number {
  const indexes = new Map(layout.cars.map(({ id }, index) => [id, index + 1]));
  const numbers = [
    ...layout.cars.map(spaceFor),
    ...layout.tracks.map(({ length }) => length),
    ...placesOf(layout).flatMap((id) => [
      0,
      ...carsOn(state, id).map((car) => indexes.get(car) ?? -1),
    ]),
  ];
  const hash = numbers.reduce((before, number) => scramble(before + number + 1), 0);
  return FIRST_MARK + ((hash >>> 0) % MARKS);
}

/** `chance` is from 0 up to 1. */
export function drawNumber(
  layout: Layout,
  state: YardState,
  { kind, level, rules, isShuffled }: DealChoices,
  chance: number,
): number {
  const variant = JOB_KINDS.indexOf(kind) * LEVELS.length + LEVELS.indexOf(level);
  const index = EVERY_RULES.indexOf(rulesOf(rules)) * SEEDS + Math.floor(chance * SEEDS);
  const mark = isShuffled ? 0 : markOf(layout, state);
  const unchecked = mark * BODIES + FIRST_BODY + index * VARIANTS + variant;
  return 10 * unchecked + checkDigitOf(unchecked);
}

export function requestOf(number: number): DealRequest {
  const seed = Math.max(0, (Math.floor(number / 10) % BODIES) - FIRST_BODY);
  const variant = seed % VARIANTS;
  return {
    kind: JOB_KINDS[Math.floor(variant / LEVELS.length)]!,
    level: LEVELS[variant % LEVELS.length]!,
    rules: EVERY_RULES[Math.floor(seed / FOR_EACH_RULES)]!,
    isShuffled: markIn(number) === 0,
    seed,
  };
}

/** Whether this deal began with the cars standing so. A shuffled one may begin anywhere. */
export const beginsFrom = (layout: Layout, state: YardState, number: number): boolean =>
  markIn(number) === 0 || markIn(number) === markOf(layout, state);

export type NumberFault = 'not-a-number' | 'mistyped';

/** Six digits, or nine. Spaces do not count. */
export function parseDealNumber(text: string): Result<number, NumberFault> {
  const digits = text.replace(/\s/g, '');
  if (!/^([1-9]\d\d)?[1-9]\d{5}$/.test(digits)) return fail('not-a-number');
  const number = Number(digits);
  return checkDigitOf(Math.floor(number / 10)) === number % 10 ? succeed(number) : fail('mistyped');
}
