import { spaceFor, type Car, type Layout, type Track } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import { freeLength, type YardState } from '@/yard/state';

export const takesCar = ({ takes }: Track, { kind }: Car): boolean =>
  !takes || (kind !== undefined && takes.includes(kind));

/** The tracks that ask for this kind of car, or else those that take any. */
export function tracksFor(car: Car, tracks: readonly Track[]): Track[] {
  const taking = tracks.filter((track) => takesCar(track, car));
  const asking = taking.filter(({ takes }) => takes);
  return asking.length > 0 ? asking : taking;
}

/** The length left on each track, as cars are lifted off and set down. */
export interface Rooms {
  on(track: Track): Millimetres;
  fits(track: Track, car: Car): boolean;
  add(track: Track, car: Car): void;
  lift(track: Track, car: Car): void;
}

export function makeRooms(layout: Layout, state: YardState): Rooms {
  const rooms = new Map<Track, Millimetres>();
  function on(track: Track): Millimetres {
    if (!rooms.has(track)) rooms.set(track, freeLength(layout, state, track.id));
    return rooms.get(track)!;
  }
  return {
    on,
    fits: (track, car) => spaceFor(car) <= on(track),
    add: (track, car) => void rooms.set(track, on(track) - spaceFor(car)),
    lift: (track, car) => void rooms.set(track, on(track) + spaceFor(car)),
  };
}
