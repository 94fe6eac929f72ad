import { findClashes, hasBlock, type Clash } from '../clashes';
import { groupBy } from '../group-by';
import { carOf, lengthOfCars, spaceFor, type CarId, type TrackId } from '../layout';
import type { Millimetres } from '../length';
import { carsOn, usedLength } from '../state';
import { isMet, targetsByCar, type Job, type Target } from '../target';
import { findCarsToMove } from './cars-to-move';
import { freeOn, isInReach, LEAD, standingPlaces } from './places';

/** A plain proof that no sequence of moves meets every target. */
export type Obstacle =
  | Clash
  | { kind: 'not-connected'; trackId: TrackId }
  | { kind: 'may-not-wait'; carIds: readonly CarId[] }
  | { kind: 'too-few-spare-cars'; gaps: number; spare: number }
  /** The cars with no target do not fit on the tracks without blocks. */
  | { kind: 'no-room-for-others'; lacks: Millimetres }
  | { kind: 'track-too-short'; trackId: TrackId; lacks: Millimetres }
  | { kind: 'lead-too-short'; carId: CarId; needs: Millimetres; withLoco: boolean }
  /** `carIds` must all be off their track at once. `free` is too little, or in pieces too short. */
  | { kind: 'no-room'; trackId: TrackId; carIds: readonly CarId[]; free: Millimetres };

/** A place in reach where cars may stand, with the targets that name it. */
interface Siding {
  trackId: TrackId;
  wanted: Target[];
  /** Negative when it is overfull. */
  free: Millimetres;
  capacity: Millimetres;
}

/** The job, with the look-ups that the proofs share. */
interface Survey extends Job {
  trackOfCar: Map<CarId, TrackId>;
  sidings: Siding[];
  /** The lengths of the cars with no target that could fill a gap in an order, shortest first. */
  spare: Millimetres[];
}

const total = (lengths: Millimetres[]): Millimetres => lengths.reduce((a, b) => a + b, 0);
const carsOf = (targets: readonly Target[]): CarId[] => targets.map(({ carId }) => carId);

function survey(job: Job): Survey {
  const { layout, rules, state, targets } = job;
  const targetOf = targetsByCar(targets);
  const trackOfCar = new Map<CarId, TrackId>();
  const spare: Millimetres[] = [];
  for (const trackId of Object.keys(state)) {
    const isReachable = isInReach(layout, trackId);
    carsOn(state, trackId).forEach((carId) => {
      trackOfCar.set(carId, trackId);
      if (isReachable && !targetOf.has(carId)) spare.push(spaceFor(carOf(layout, carId)));
    });
  }
  const byTrack = groupBy(targets, (target) => target.trackId);
  const sidings = standingPlaces(layout, rules)
    .filter((trackId) => isInReach(layout, trackId))
    .map((trackId): Siding => {
      const free = freeOn(job, trackId);
      const capacity = free + usedLength(layout, state, trackId);
      return { trackId, wanted: byTrack.get(trackId) ?? [], free, capacity };
    });
  return { ...job, trackOfCar, sidings, spare: spare.sort((a, b) => a - b) };
}

function findUnreachable(job: Survey): Obstacle[] {
  const { layout, rules, targets, trackOfCar } = job;
  const needed = new Set<TrackId>();
  for (const target of targets) {
    const from = trackOfCar.get(target.carId);
    if (from === undefined) continue;
    if (from !== target.trackId || !(isInReach(layout, from) || isMet(job, target)))
      needed.add(from).add(target.trackId);
  }
  const obstacles = layout.tracks
    .filter(({ id, connected }) => !connected && needed.has(id))
    .map(({ id }): Obstacle => ({ kind: 'not-connected', trackId: id }));
  const carIds = carsOf(targets.filter(({ trackId }) => trackId === LEAD));
  if (carIds.length > 0 && !rules.holdOnLead) obstacles.push({ kind: 'may-not-wait', carIds });
  return obstacles;
}

/** What each track must hold in the end: its own cars, and spare ones in the gaps of its order. */
function findShortages({ layout, sidings, spare, trackOfCar }: Survey): Obstacle[] {
  const obstacles: Obstacle[] = [];
  let allGaps = 0;
  for (const { trackId, wanted, free, capacity } of sidings) {
    if (wanted.length === 0) continue;
    const last = wanted.reduce((a, b) => ((b.order ?? 0) > (a.order ?? 0) ? b : a));
    const order = last.order ?? 0;
    // A gap among blocks is a clash.
    const gaps = wanted.some(hasBlock) ? 0 : Math.max(0, order - wanted.length);
    if (gaps > spare.length) {
      const cars = wanted.length + spare.length;
      obstacles.push({ kind: 'order-too-high', trackId, carId: last.carId, order, cars });
    } else allGaps += gaps;

    const carIds = carsOf(wanted);
    const lacks = lengthOfCars(layout, carIds) + total(spare.slice(0, gaps)) - capacity;
    // An overfull track may stay so, as long as nothing has to be pushed onto it.
    const mayStayOverfull = free < 0 && carIds.every((id) => trackOfCar.get(id) === trackId);
    if (lacks > 0 && !mayStayOverfull) obstacles.push({ kind: 'track-too-short', trackId, lacks });
  }
  if (allGaps > spare.length) {
    obstacles.push({ kind: 'too-few-spare-cars', gaps: allGaps, spare: spare.length });
  }
  return obstacles;
}

function findCrowdedOut({ layout, sidings, spare }: Survey): Obstacle[] {
  const open = sidings.filter(({ wanted }) => !wanted.some(hasBlock));
  if (open.length === sidings.length) return [];
  const rooms = open.map(({ wanted, free, capacity }) =>
    Math.max(0, capacity - Math.min(0, free) - lengthOfCars(layout, carsOf(wanted))),
  );
  const lacks = total(spare) - total(rooms);
  return lacks > 0 ? [{ kind: 'no-room-for-others', lacks }] : [];
}

function findStuckCars(yard: Survey): Obstacle[] {
  const { layout, rules, sidings } = yard;
  const withLoco = rules.countLocoOnLead;
  const allFree = total(sidings.map(({ free }) => Math.max(0, free)));
  const obstacles: Obstacle[] = [];
  for (const { trackId, wanted, free } of sidings) {
    if (trackId === LEAD) continue;
    const carIds = findCarsToMove(yard, trackId, wanted);
    for (const carId of carIds) {
      const needs = spaceFor(carOf(layout, carId)) + (withLoco ? layout.locoLength : 0);
      if (needs > layout.leadLength)
        obstacles.push({ kind: 'lead-too-short', carId, needs, withLoco });
    }
    const elsewhere = allFree - Math.max(0, free);
    if (lengthOfCars(layout, carIds) > elsewhere)
      obstacles.push({ kind: 'no-room', trackId, carIds, free: elsewhere });
  }
  // Few are shown, and the car that needs most is the one that decides the lead's length.
  const need = (obstacle: Obstacle): Millimetres => ('needs' in obstacle ? obstacle.needs : 0);
  return obstacles.sort((a, b) => need(b) - need(a));
}

/** Takes time in step with the number of cars. Finding none does not make a job possible. */
export function findObstacles(job: Job): Obstacle[] {
  const yard = survey(job);
  const proofs = [findClashes, findUnreachable, findShortages, findCrowdedOut, findStuckCars];
  const obstacles = proofs.flatMap((prove) => prove(yard));
  // Connecting a track adds room, which may be all that a buried car needs.
  const isCutOff = obstacles.some(({ kind }) => kind === 'not-connected');
  return isCutOff ? obstacles.filter(({ kind }) => !kind.startsWith('no-room')) : obstacles;
}
