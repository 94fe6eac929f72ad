import { hasBlock } from '../clashes';
import type { Layout, TrackId } from '../layout';
import { spotIndexOf, type Target } from '../target';
import { LEAD } from './places';

/** A place's blocks are one series of cars, and its spots another. */
export type Series = 'blocks' | 'spots';

/** Of the cars in its series, counted from the base, a car is among those from `first` to `last`. */
export interface Turn {
  series: Series;
  first: number;
  last: number;
}

/**
 * A target as it is met on a dead end, where cars go in from the base: the buffer, or on the lead
 * the locomotive. It has at most one of these.
 */
export interface Wish {
  /** Its position from the open end, or 0. */
  order: number;
  /** Its position from the base, or 0. */
  height: number;
  turn: Turn | null;
}

export const NO_WISH: Wish = { order: 0, height: 0, turn: null };

/** How many cars stand on a base: in all, and of each series. */
export type Tally = Record<Series | 'height', number>;

export const NO_CARS: Tally = { height: 0, blocks: 0, spots: 0 };

/** The tally with one more car, or null when it is not that car's turn. */
export function tallyWith(
  tally: Tally,
  wish: Wish,
  isHeightClaimed: readonly boolean[],
): Tally | null {
  const height = tally.height + 1;
  if (wish.height ? wish.height !== height : isHeightClaimed[height]) return null;
  const next = { height, blocks: tally.blocks, spots: tally.spots };
  const { turn } = wish;
  if (!turn) return next;
  const count = ++next[turn.series];
  return count >= turn.first && count <= turn.last ? next : null;
}

/** `ranks` rise from the base outwards. */
function turnsOf(series: Series, ranks: number[]): Map<number, Turn> {
  const turns = new Map<number, Turn>();
  ranks
    .sort((a, b) => a - b)
    .forEach((rank, index) => {
      turns.set(rank, { series, first: turns.get(rank)?.first ?? index + 1, last: index + 1 });
    });
  return turns;
}

/** The wish of each of the targets that name one place. */
export function wishesOf(layout: Layout, placeId: TrackId, wanted: readonly Target[]): Wish[] {
  const countsFromBase = (target?: Target): boolean => (placeId === LEAD) !== !!target?.fromRight;
  const blocked = wanted.filter(hasBlock);
  const blockRankOf = ({ block }: Target): number =>
    countsFromBase(blocked[0]) ? block! : -block!;
  const spotRanks = wanted.map((target) => -spotIndexOf(layout, target));
  const blocks = turnsOf('blocks', blocked.map(blockRankOf));
  const spots = turnsOf(
    'spots',
    spotRanks.filter((rank) => rank <= 0),
  );
  return wanted.map((target, index): Wish => {
    const { order } = target;
    if (order !== null)
      return countsFromBase(target) ? { ...NO_WISH, height: order } : { ...NO_WISH, order };
    const turn = hasBlock(target) ? blocks.get(blockRankOf(target)) : spots.get(spotRanks[index]!);
    return turn ? { ...NO_WISH, turn } : NO_WISH;
  });
}
