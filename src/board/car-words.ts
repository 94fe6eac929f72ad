import { describeLooks } from '@/wording/cars';
import { trackTitle } from '@/wording/names';
import { cm } from '@/wording/numbers';
import { describeDestination } from '@/wording/targets';
import { carOf, LOCO, type CarId, type Side, type TrackId } from '@/yard/layout';
import { TRAY } from './board-types';
import type { Scene } from './scene';

/** Where each vehicle of a track stands, as orders count: by cars alone, from the end given. */
export function placesOf(cars: readonly { id: CarId }[], countsFrom: Side = 'left'): string[] {
  const inOrder = <Item>(items: readonly Item[]): Item[] =>
    countsFrom === 'left' ? [...items] : [...items].reverse();
  let count = 0;
  const places = inOrder(cars).map(({ id }) => {
    if (id !== LOCO) return ` position ${++count}`;
    return count > 0 ? ` after position ${count}` : cars.length > 1 ? ' before position 1' : '';
  });
  return inOrder(places);
}

export interface CarFacts {
  id: CarId;
  trackId: TrackId;
  /** One of `placesOf`. */
  place: string;
  isMet: boolean;
}

/** A vehicle's accessible name. */
export function nameOf(
  { layout, targets }: Scene,
  { id, trackId, place, isMet }: CarFacts,
): string {
  const car = carOf(layout, id);
  const target = targets.get(id);
  const facts = [
    id === LOCO ? car.label : `Car ${car.label}`,
    trackId === TRAY ? 'not in the yard' : trackTitle(layout, trackId) + place,
    cm(car.length),
    describeLooks(car),
    target ? `target ${describeDestination(layout, target)}${isMet ? ', met' : ''}` : 'no target',
  ];
  return facts.filter(Boolean).join(', ');
}
