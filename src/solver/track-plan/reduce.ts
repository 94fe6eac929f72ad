import { carOf, LOCO, spaceFor, type Side, type TrackId } from '@/yard/layout';
import { isDrive } from '@/yard/rules';
import { usedLength } from '@/yard/state';
import type { Job } from '@/yard/target';
import { joinedAt } from '@/yard/track-plan/joins';
import { classifyCars } from './classes';
import type { Errand } from './errand';
import { LEFT, NONE, RIGHT, SIDES, type Place, type Yard } from './yard';

function makePlaces({ layout, state, targets }: Job, errand: Errand): Map<TrackId, Place> {
  const placeOf = new Map<TrackId, Place>();
  layout.tracks.forEach(({ id, length, keepClear = false }, index) => {
    // An overfull track may stay so, if no train goes there.
    const used = usedLength(layout, state, id);
    const front = errand.frontOn(id);
    placeOf.set(id, {
      index,
      id,
      length,
      keepClear,
      joined: [],
      buffer: NONE,
      targets: [],
      ranked: 0,
      spare: Math.max(length, used),
      mayEnd: errand.mayEndOn(id),
      front: front ? SIDES.indexOf(front) : NONE,
      mostVisits: 0,
      layersAVisit: 0,
    });
  });
  placeOf.forEach((place, id) => {
    const others = (side: Side) => joinedAt(layout, id, side).filter((other) => other !== id);
    place.joined = SIDES.map((side) => others(side).map((other) => placeOf.get(other)!));
    const [left, right] = place.joined.map(({ length }) => length > 0);
    if (left !== right) place.buffer = left ? RIGHT : LEFT;
  });
  for (const target of targets) {
    const place = placeOf.get(target.trackId)!;
    place.spare -= spaceFor(carOf(layout, target.carId));
    if (target.carId !== LOCO) place.targets.push(target);
  }
  return placeOf;
}

/** Strips away tracks that nothing leads into from the left. Only an oval survives that. */
function findOval(places: Place[]): boolean {
  const waysIn = places.map(({ joined }) => joined[LEFT]!.length);
  const stripped = places.filter(({ index }) => waysIn[index] === 0);
  for (const { joined } of stripped)
    for (const next of joined[RIGHT]!) if (--waysIn[next.index]! === 0) stripped.push(next);
  return stripped.length < places.length;
}

export function* reduceJob(job: Job, errand: Errand): Generator<void, Yard> {
  const placeOf = makePlaces(job, errand);
  const places = [...placeOf.values()];
  const classOf = yield* classifyCars(job, errand, placeOf);
  const endings = places.filter(({ mayEnd }) => mayEnd);
  return {
    job,
    errand,
    places,
    placeOf,
    classes: [...new Set(classOf.values())],
    classOf,
    locoLength: job.layout.locoLength,
    terminus: endings.length === 1 ? endings[0]! : null,
    hasOval: findOval(places),
    runningOn: job.runningOn && isDrive(job.runningOn) ? job.runningOn : null,
  };
}
