import type { Driver } from './expand';
import type { Position, Workshop } from './position';
import type { Row } from './rows';
import { leaveAlso, type Leaving, type Run } from './run';

/** A beam tries every cut up to this long, a few longer ones that end with a group, and the longest. */
export const LONGEST_CUT = 16;
export const FURTHER_CUTS = 8;
const MOST_LEAVINGS = 60;
/** It drives on from a track after only so many lines, and after any that gathers fewer cars. */
const WAYS_THROUGH = 4;
/** In a larger yard it takes one way through, and runs on to buffers even round an oval. */
const MOST_TRACKS = 16;

/** Whether the row's last car is of another group than the one before it, whichever way it stands. */
export const isBetweenGroups = ({ count, last, rest }: Row): boolean =>
  count === 1 ||
  last.track !== rest.last.track ||
  Math.abs(last.firstSlot - rest.last.firstSlot) > 1;

/** Of the leavings that keep equally many cars, the cheapest. */
function thin(leavings: Leaving[]): Leaving[] {
  const best: Leaving[] = [];
  for (const leaving of leavings) {
    const rival = best[leaving.behind.count];
    if (!rival || leaving.cost < rival.cost) best[leaving.behind.count] = leaving;
  }
  return best.filter(Boolean).slice(-MOST_LEAVINGS);
}

interface LikelyLeavings extends Omit<Driver, 'stop'> {
  /** Before each position. */
  reset(): void;
}

/**
 * Keeps a beam's moves in step with the tracks and the cars, however many lines and leavings there
 * are. At each track it adds only the cheapest leaving for each number of cars that stay in the train.
 */
export function makeLikelyLeavings(shop: Workshop, weighsHandling = false): LikelyLeavings {
  const { yard, rows, standingOf } = shop;
  const isLarge = yard.places.length > MOST_TRACKS;
  const mostWays = isLarge ? 1 : WAYS_THROUGH;
  /** So many leavings are all kept, since the cheapest may not be the one with least handling. */
  const spared = weighsHandling && !isLarge ? MOST_LEAVINGS : 0;
  const waysThrough = new Array<number>(2 * yard.places.length).fill(0);
  const fewestGathered = waysThrough.slice();

  function driveOn({ sides }: Position, { line, ahead, leavings }: Run): Leaving[] | null {
    const { place, heading } = line;
    const way = 2 * place.index + heading;
    if (waysThrough[way]!++ === 0 || ahead.count < fewestGathered[way]!)
      fewestGathered[way] = ahead.count;
    else if (waysThrough[way]! > mostWays) return null;
    const hauled = sides[1 - heading]!.count;
    if (place.keepClear || hauled === 0) return leavings;

    const most = isLarge ? Math.min(2 * hauled + 2, MOST_LEAVINGS) : MOST_LEAVINGS;
    const earlier = leavings.length > most ? thin(leavings) : leavings;
    const bare = standingOf(rows.empty, place);
    const more = earlier.slice();
    /** Where in `more` the new leaving that keeps so many cars is. */
    const slots: number[] = [];
    for (let index = 0; index < earlier.length; index++) {
      const leaving = earlier[index]!;
      const { behind } = leaving;
      for (let rest = behind, count = 1, further = FURTHER_CUTS; rest.count > 0; count++) {
        const longer = rest;
        rest = rest.rest;
        if (behind.length - rest.length > place.length) break;
        if (count > LONGEST_CUT && rest.count > 0 && !(isBetweenGroups(longer) && further-- > 0))
          continue;
        const standing = standingOf(rows.cutOf(behind, 1 - heading, count), place);
        const slot = more.length < spared ? more.length : (slots[rest.count] ??= more.length);
        if (slot === more.length || leaving.cost + standing.cost - bare.cost < more[slot]!.cost)
          more[slot] = leaveAlso(leaving, line, standing, bare, rest);
        rows.counter.work += 5;
      }
    }
    return more;
  }

  const runsToBuffers = !weighsHandling && (isLarge || !yard.hasOval);
  return { runsToBuffers, driveOn, reset: () => void waysThrough.fill(0) };
}
