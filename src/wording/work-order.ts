/** A job in words, for somebody who has not seen the app. */
import { asSeen, LOCO, type Layout, type Side, type TrackId } from '@/yard/layout';
import { boundFor, frontOfTrain } from '@/yard/setup/blocks';
import { endOf, spotIndexOf, type Target } from '@/yard/target';
import { countOf } from './numbers';
import { describeEnd, trackInSentence } from './rules';
import { describeDestination, describePlace } from './targets';

/** Where a car that stands on `trackId` is to end. */
export function describeErrand(layout: Layout, trackId: TrackId, target?: Target): string {
  if (!target) return 'May end anywhere';
  const destination = describeDestination(layout, target);
  return `${target.trackId === trackId ? 'Ends on' : 'To'} ${destination}`;
}

/** Which train is to leave from a track, where one is made up there in blocks. */
export function describeDeparture(
  layout: Layout,
  trackId: TrackId,
  targets: readonly Target[],
): string | null {
  const front = frontOfTrain(targets, trackId);
  if (!front) return null;
  const cars = countOf(boundFor(targets, trackId).length, 'car');
  return `Make up a train of ${cars} on ${trackInSentence(layout, trackId)}, ready to leave, with its front at ${describeEnd(layout, front, trackId)}.`;
}

export interface Lineup {
  /** "Positions count cars alone, from the left end." */
  rule: string;
  /** Where the first place lies, as it is seen. */
  from: Side;
  places: { name: string; targets: Target[] }[];
}

interface Ranking {
  rank(target: Target, layout: Layout): number | undefined;
  name(target: Target, layout: Layout): string;
  rule: string;
}

const RANKINGS: Ranking[] = [
  {
    rank: ({ carId, order }) => (carId === LOCO ? undefined : (order ?? undefined)),
    name: ({ order }) => `Position ${order}`,
    rule: 'Positions count cars alone, from',
  },
  {
    rank: ({ block }) => block,
    name: ({ block }) => `Block ${block}`,
    rule: 'Only cars sent here may stay, in any order within a block. Blocks count from',
  },
  {
    rank: (target, layout) =>
      target.spotId === undefined ? undefined : spotIndexOf(layout, target),
    name: (target, layout) => describePlace(layout, target),
    rule: 'Other cars may stand between these. The spots run from',
  },
];

function placesIn(layout: Layout, targets: Target[], { rank, name }: Ranking): Lineup['places'] {
  const ranks = new Set(targets.map((target) => rank(target, layout) ?? -1));
  return [...ranks]
    .filter((each) => each >= 0)
    .sort((a, b) => a - b)
    .map((each) => targets.filter((target) => rank(target, layout) === each))
    .map((alike) => ({ name: name(alike[0]!, layout), targets: alike }));
}

/** The order that these targets ask for on one track. None, where any order will do. */
export const lineupsOf = (layout: Layout, trackId: TrackId, targets: readonly Target[]): Lineup[] =>
  (['left', 'right'] as const).flatMap((side) => {
    const fromSide = targets.filter(
      (target) =>
        target.trackId === trackId &&
        (target.spotId === undefined ? endOf(target) : 'left') === side,
    );
    const end = describeEnd(layout, side, trackId);
    const from = asSeen(layout, side);
    const front = fromSide.filter(({ carId, order }) => carId === LOCO && order !== null);
    const lineups = RANKINGS.map((ranking) => ({
      rule: `${ranking.rule} ${end}.`,
      from,
      places: placesIn(layout, fromSide, ranking),
    })).filter(({ places }) => places.length > 0);
    const [first, ...others] = lineups;
    if (!first || front.length === 0) return lineups;
    const rule = `${first.rule} The locomotive stands at ${end}.`;
    return [
      { rule, from, places: [{ name: 'Front', targets: front }, ...first.places] },
      ...others,
    ];
  });
