import type { TrackId } from '@/yard/layout';
import { applyMoves, cutAt, isInReach, sendCut, standingPlaces } from '@/yard/rules';
import { carsOn, type Yard, type YardState } from '@/yard/state';

/** From 0 up to 1, as `Math.random`. */
export type Random = () => number;

/** A position, and how many moves are known to reach it. */
export interface Stop {
  state: YardState;
  moves: number;
}

const LONGEST_CUT = 4;
const TRIES_A_MOVE = 12;

export const tracksInReach = ({ layout }: Yard): TrackId[] =>
  layout.tracks.map(({ id }) => id).filter((id) => isInReach(layout, id));

/** Makes up to `count` random legal moves, so every stop can be reached. A refused move yields null. */
export function* wander(yard: Yard, count: number, random: Random): Generator<Stop | null> {
  const { layout, rules } = yard;
  const places = standingPlaces(layout, rules).filter((id) => isInReach(layout, id));
  const pick = (ids: readonly string[]): string => ids[Math.floor(random() * ids.length)] ?? '';
  let stop: Stop = { state: yard.state, moves: 0 };
  let made = 0;
  for (let tries = 0; made < count && tries < (count + 20) * TRIES_A_MOVE; tries++) {
    const now = { layout, rules, state: stop.state };
    const cut = cutAt(now, pick(carsOn(stop.state, pick(places)).slice(0, LONGEST_CUT)));
    const sent = cut && sendCut(now, cut, pick(places));
    const last = sent?.ok ? applyMoves(layout, rules, stop.state, sent.value) : [];
    for (const { after } of last) stop = { state: after, moves: stop.moves + 1 };
    if (last.length > 0) made++;
    yield last.length > 0 ? stop : null;
  }
}
