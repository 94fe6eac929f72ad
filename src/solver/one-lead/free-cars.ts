import type { Millimetres } from '@/yard/length';
import { sortedBy } from '@/yard/sorted-by';
import { gapsOf, type Place } from './place';
import { NO_TARGET, type CarClass, type Yard } from './yard';

const isFree = ({ target }: CarClass): boolean => target === NO_TARGET;

/** The cars where they stand, with a target for each free one. Null when no room is found for one. */
export function targetFreeCars({ places }: Yard, standings: CarClass[][]): CarClass[][] | null {
  const spare: Millimetres[] = places.map((place) => (place.isBlocked ? 0 : place.spareLength));
  const standing = standings.map((cars) => cars.map((car) => (isFree(car) ? { ...car } : car)));
  const longestFirst = sortedBy(
    standing.flatMap((cars) => cars.filter(isFree)),
    ({ length }) => -length,
  );

  function house(car: CarClass, track: number): boolean {
    if (car.length > spare[track]!) return false;
    car.target = track;
    spare[track]! -= car.length;
    return true;
  }

  const roomAGap = (track: Place): number => track.spareLength / gapsOf(track);
  for (const track of sortedBy(places.filter(gapsOf), roomAGap)) {
    const fillers = longestFirst.splice(-gapsOf(track));
    if (!fillers.every((car) => house(car, track.index))) return null;
  }
  spare.pop();
  for (const { index } of places.slice(0, -1))
    standing[index]!.filter(isFree).forEach((car) => house(car, index));
  const homeless = longestFirst.filter(isFree);
  return homeless.every((car) => house(car, spare.indexOf(Math.max(...spare)))) ? standing : null;
}
