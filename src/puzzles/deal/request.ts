import { scramble } from '@/solver/searches/random';
import { spaceFor, type Layout } from '@/yard/layout';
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

// A number's last five digits give the choices and the seed. Where the cars start as they stood,
// three more digits go before those, and tell that yard from others.
const SHORT = 100_000;
const FIRST_MARK = 100;
const MARKS = 900;

const VARIANTS = JOB_KINDS.length * LEVELS.length;
const FOR_EACH_RULES = SHORT / EVERY_RULES.length;
const SEEDS = Math.floor(FOR_EACH_RULES / VARIANTS);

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
  const seed = 1 + Math.floor(chance * (SEEDS - 1));
  const variant = JOB_KINDS.indexOf(kind) * LEVELS.length + LEVELS.indexOf(level);
  const short = EVERY_RULES.indexOf(rulesOf(rules)) * FOR_EACH_RULES + seed * VARIANTS + variant;
  return isShuffled ? short : markOf(layout, state) * SHORT + short;
}

export function requestOf(number: number): DealRequest {
  const short = number % SHORT;
  const variant = (short % FOR_EACH_RULES) % VARIANTS;
  return {
    kind: JOB_KINDS[Math.floor(variant / LEVELS.length)]!,
    level: LEVELS[variant % LEVELS.length]!,
    rules: EVERY_RULES[Math.floor(short / FOR_EACH_RULES)]!,
    isShuffled: number < SHORT,
    seed: short,
  };
}

/** Whether this deal began with the cars standing so. A shuffled one may begin anywhere. */
export const beginsFrom = (layout: Layout, state: YardState, number: number): boolean =>
  number < SHORT || Math.floor(number / SHORT) === markOf(layout, state);

/** Null unless it has up to five digits, or eight. Spaces do not count. */
export function parseDealNumber(text: string): number | null {
  const digits = text.replace(/\s/g, '');
  return /^(\d{1,5}|[1-9]\d{7})$/.test(digits) ? Number(digits) : null;
}
