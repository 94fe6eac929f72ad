import { lengthOfCars, LOCO, trackOf } from '../layout';
import type { CarId, Layout, Side, TrackId } from '../layout';
import type { Millimetres } from '../length';
import { ARRIVAL, carsOn, freeLength, positionOf, straddledTracks } from '../state';
import type { Yard, YardState } from '../state';
import type { Step, TightFit, Train } from '../step';

/** Turns a list from left to right into one from the rear to the front, and back again. */
export const facing = <Item>(heading: Side, items: readonly Item[]): Item[] =>
  heading === 'right' ? [...items] : [...items].reverse();

export const roomOn = (layout: Layout, trackIds: readonly TrackId[]): Millimetres =>
  trackIds.reduce((room, id) => room + trackOf(layout, id).length, 0);

/** The tracks under the train, from left to right. */
export function coveredTracks(state: YardState): TrackId[] {
  const arrival = state[ARRIVAL];
  if (arrival) return facing(arrival.heading, arrival.covers);
  const position = positionOf(state, LOCO);
  return position ? [position.trackId] : [];
}

/** The locomotive and every car on the tracks that it covers, from left to right. */
export const vehiclesOfTrain = (state: YardState): CarId[] =>
  coveredTracks(state).flatMap((trackId) => carsOn(state, trackId));

export function trainOf({ layout, state }: Yard): Train {
  const carIds = vehiclesOfTrain(state);
  return {
    trackId: positionOf(state, LOCO)!.trackId,
    carIds,
    used: lengthOfCars(layout, carIds),
    room: roomOn(layout, coveredTracks(state)),
  };
}

/** A train over several tracks has all its spare room behind it. */
export function freeOn(yard: Yard, trackId: TrackId): Millimetres {
  const place = straddledTracks(yard.state).indexOf(trackId);
  if (place < 0) return freeLength(yard.layout, yard.state, trackId);
  const { room, used } = trainOf(yard);
  return place === 0 ? room - used : 0;
}

/** The room left wherever the step puts anything. */
export function fitsOf(layout: Layout, { legs, to, after }: Step): TightFit[] {
  const setOuts = legs.flatMap((leg) => leg.setOuts ?? []).map(({ trackId }) => trackId);
  const spareUnderTrain =
    roomOn(layout, coveredTracks(after)) - lengthOfCars(layout, vehiclesOfTrain(after));
  return [
    ...setOuts.map((trackId) => ({ trackId, spare: freeLength(layout, after, trackId) })),
    { trackId: to, spare: spareUnderTrain },
  ];
}

/** Each vehicle is listed on the foremost track that holds the whole of it. Both lists are rear first. */
export function fillFromFront(
  layout: Layout,
  covers: readonly TrackId[],
  vehicles: readonly CarId[],
): CarId[][] {
  const filled = covers.map((): CarId[] => []);
  let place = covers.length - 1;
  let room = trackOf(layout, covers[place]!).length;
  for (const id of [...vehicles].reverse()) {
    room -= lengthOfCars(layout, [id]);
    while (room < 0 && place > 0) room += trackOf(layout, covers[--place]!).length;
    filled[place]!.unshift(id);
  }
  return filled;
}
