import { hasBlock, type Clash } from './clashes';
import { groupBy } from './group-by';
import { carOf, lengthOfCars, LOCO, spaceFor, type CarId, type TrackId } from './layout';
import type { Millimetres } from './length';
import { carsOn, usedLength } from './state';
import { targetsByCar, type Job, type Target } from './target';

/** Too few cars or too little track for any finished yard, on any kind of layout. */
export type Shortage =
  | Extract<Clash, { kind: 'order-too-high' }>
  | { kind: 'too-few-spare-cars'; gaps: number; spare: number }
  /** The cars with no target do not fit on the tracks without blocks. */
  | { kind: 'no-room-for-others'; lacks: Millimetres }
  | { kind: 'track-too-short'; trackId: TrackId; lacks: Millimetres; withLoco?: true };

/** A place in reach where cars may stand, with the targets that name it. */
interface Siding {
  trackId: TrackId;
  wanted: Target[];
  /** Negative when it is overfull. */
  free: Millimetres;
  capacity: Millimetres;
}

/** The job, with the look-ups that the proofs share. */
export interface Survey extends Job {
  trackOfCar: Map<CarId, TrackId>;
  sidings: Siding[];
  /** The lengths of the cars with no target that could fill a gap in an order, shortest first. */
  spare: Millimetres[];
}

export const total = (lengths: Millimetres[]): Millimetres => lengths.reduce((a, b) => a + b, 0);
export const carsOf = (targets: readonly Target[]): CarId[] => targets.map(({ carId }) => carId);

/** `inReach` are the places that the locomotive can get to, and where cars may stand. */
export function survey(
  job: Job,
  inReach: readonly TrackId[],
  freeOn: (trackId: TrackId) => Millimetres,
): Survey {
  const { layout, state, targets } = job;
  const targetOf = targetsByCar(targets);
  const trackOfCar = new Map<CarId, TrackId>();
  for (const trackId of Object.keys(state))
    for (const carId of carsOn(state, trackId)) trackOfCar.set(carId, trackId);
  const spare = inReach
    .flatMap((trackId) => carsOn(state, trackId))
    .filter((carId) => carId !== LOCO && !targetOf.has(carId))
    .map((carId) => spaceFor(carOf(layout, carId)));
  const byTrack = groupBy(targets, (target) => target.trackId);
  const sidings = inReach.map((trackId): Siding => {
    const free = freeOn(trackId);
    const capacity = free + usedLength(layout, state, trackId);
    return { trackId, wanted: byTrack.get(trackId) ?? [], free, capacity };
  });
  return { ...job, trackOfCar, sidings, spare: spare.sort((a, b) => a - b) };
}

/** What each track must hold in the end: its own cars, and spare ones in the gaps of its order. */
function findShortTracks({ layout, sidings, spare, trackOfCar }: Survey): Shortage[] {
  const shortages: Shortage[] = [];
  let allGaps = 0;
  for (const { trackId, wanted, free, capacity } of sidings) {
    if (wanted.length === 0) continue;
    const ofCars = wanted.filter(({ carId }) => carId !== LOCO);
    const order = Math.max(0, ...ofCars.map((target) => target.order ?? 0));
    // A gap among blocks is a clash.
    const gaps = wanted.some(hasBlock) ? 0 : Math.max(0, order - ofCars.length);
    if (gaps > spare.length) {
      const { carId } = ofCars.find((target) => target.order === order)!;
      const cars = ofCars.length + spare.length;
      shortages.push({ kind: 'order-too-high', trackId, carId, order, cars });
    } else allGaps += gaps;

    const carIds = carsOf(wanted);
    const lacks = lengthOfCars(layout, carIds) + total(spare.slice(0, gaps)) - capacity;
    // An overfull track may stay so, as long as nothing has to be pushed onto it.
    const mayStayOverfull = free < 0 && carIds.every((id) => trackOfCar.get(id) === trackId);
    const withLoco = ofCars.length < wanted.length || undefined;
    if (lacks > 0 && !mayStayOverfull)
      shortages.push({ kind: 'track-too-short', trackId, lacks, withLoco });
  }
  if (allGaps > spare.length)
    shortages.push({ kind: 'too-few-spare-cars', gaps: allGaps, spare: spare.length });
  return shortages;
}

function findCrowdedOut({ layout, sidings, spare }: Survey): Shortage[] {
  const open = sidings.filter(({ wanted }) => !wanted.some(hasBlock));
  if (open.length === sidings.length) return [];
  const rooms = open.map(({ wanted, free, capacity }) =>
    Math.max(0, capacity - Math.min(0, free) - lengthOfCars(layout, carsOf(wanted))),
  );
  const lacks = total(spare) - total(rooms);
  return lacks > 0 ? [{ kind: 'no-room-for-others', lacks }] : [];
}

export const findShortages = (yard: Survey): Shortage[] => [
  ...findShortTracks(yard),
  ...findCrowdedOut(yard),
];
