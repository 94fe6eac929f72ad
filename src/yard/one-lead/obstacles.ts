import { carOf, lengthOfCars, spaceFor, type CarId, type Track, type TrackId } from '../layout';
import type { Millimetres } from '../length';
import { carsOn, freeLength } from '../state';
import { isMet, type Job, type Target } from '../target';
import { freeOn, isInReach, LEAD } from './places';

/** A plain proof that no sequence of moves meets every target. */
export type Obstacle =
  | { kind: 'not-in-yard'; carId: CarId }
  | { kind: 'not-connected'; trackId: TrackId }
  | { kind: 'same-order'; trackId: TrackId; order: number; carIds: readonly CarId[] }
  | { kind: 'order-too-high'; trackId: TrackId; carId: CarId; order: number; cars: number }
  | { kind: 'too-few-spare-cars'; gaps: number; spare: number }
  | { kind: 'track-too-short'; trackId: TrackId; lacks: Millimetres }
  | { kind: 'lead-too-short'; carId: CarId; needs: Millimetres; withLoco: boolean }
  /** `carIds` must all be off their track at once. `free` is too little, or in pieces too short. */
  | { kind: 'no-room'; trackId: TrackId; carIds: readonly CarId[]; free: Millimetres };

/** A connected track, with the targets that name it. */
interface Siding {
  track: Track;
  wanted: Target[];
}

/** The job, with the look-ups that the proofs share. */
interface Survey extends Job {
  targetOf: Map<CarId, Target>;
  trackOfCar: Map<CarId, TrackId>;
  sidings: Siding[];
  /** The lengths of the cars with no target that could fill a gap in an order, shortest first. */
  spare: Millimetres[];
}

function groupBy<Key>(targets: readonly Target[], keyOf: (target: Target) => Key) {
  const groups = new Map<Key, Target[]>();
  for (const target of targets) {
    const group = groups.get(keyOf(target));
    if (group) group.push(target);
    else groups.set(keyOf(target), [target]);
  }
  return groups;
}

function survey(job: Job): Survey {
  const { layout, state, targets } = job;
  const targetOf = new Map<CarId, Target>();
  targets.forEach((target) => targetOf.set(target.carId, target));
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
  const sidings = layout.tracks
    .filter((track) => track.connected)
    .map((track) => ({ track, wanted: byTrack.get(track.id) ?? [] }));
  return { ...job, targetOf, trackOfCar, sidings, spare: spare.sort((a, b) => a - b) };
}

function findUnreachable(job: Survey): Obstacle[] {
  const { layout, targets, trackOfCar } = job;
  const absent: Obstacle[] = [];
  const needed = new Set<TrackId>();
  for (const target of targets) {
    const from = trackOfCar.get(target.carId);
    if (from === undefined) absent.push({ kind: 'not-in-yard', carId: target.carId });
    else if (from !== target.trackId || !isMet(job, target)) needed.add(from).add(target.trackId);
  }
  const cutOff = layout.tracks.filter(({ id, connected }) => !connected && needed.has(id));
  return absent.concat(cutOff.map(({ id }) => ({ kind: 'not-connected', trackId: id })));
}

function findSameOrders({ targets }: Survey): Obstacle[] {
  const ordered = targets.filter(({ order }) => order !== null);
  const obstacles: Obstacle[] = [];
  groupBy(ordered, ({ trackId, order }) => `${order} ${trackId}`).forEach((rivals) => {
    if (rivals.length < 2) return;
    const { trackId, order } = rivals[0]!;
    const carIds = rivals.map(({ carId }) => carId);
    obstacles.push({ kind: 'same-order', trackId, order: order!, carIds });
  });
  return obstacles;
}

/** What each track must hold in the end: its own cars, and spare ones in the gaps of its order. */
function findShortages({ layout, state, sidings, spare, trackOfCar }: Survey): Obstacle[] {
  const obstacles: Obstacle[] = [];
  let allGaps = 0;
  for (const { track, wanted } of sidings) {
    if (wanted.length === 0) continue;
    const trackId = track.id;
    const last = wanted.reduce((a, b) => ((b.order ?? 0) > (a.order ?? 0) ? b : a));
    const order = last.order ?? 0;
    const gaps = Math.max(0, order - wanted.length);
    if (gaps > spare.length) {
      const cars = wanted.length + spare.length;
      obstacles.push({ kind: 'order-too-high', trackId, carId: last.carId, order, cars });
    } else allGaps += gaps;

    const carIds = wanted.map(({ carId }) => carId);
    const fillers = spare.slice(0, gaps).reduce((sum, length) => sum + length, 0);
    const lacks = lengthOfCars(layout, carIds) + fillers - track.length;
    // An overfull track may stay so, as long as nothing has to be pushed onto it.
    const mayStayOverfull = () =>
      freeLength(layout, state, trackId) < 0 &&
      carIds.every((id) => trackOfCar.get(id) === trackId);
    if (lacks > 0 && !mayStayOverfull())
      obstacles.push({ kind: 'track-too-short', trackId, lacks });
  }
  if (allGaps > spare.length) {
    obstacles.push({ kind: 'too-few-spare-cars', gaps: allGaps, spare: spare.length });
  }
  return obstacles;
}

/** The cars, from the lead end, down to the deepest one that cannot stay where it stands. */
function carsToMove(
  { layout, state, targetOf }: Survey,
  { track, wanted }: Siding,
): readonly CarId[] {
  const carIds = carsOn(state, track.id);
  const lastOrder = Math.max(...wanted.map(({ order }) => order ?? 0));
  const wantedIds = wanted.map(({ carId }) => carId);
  const longest = Math.max(track.length, lengthOfCars(layout, carIds));
  // A track that is too short for its own cars has that as its cause.
  let spare = longest - lengthOfCars(layout, wantedIds);
  if (spare < 0) spare = Infinity;
  let shift: number | undefined;
  for (let index = carIds.length - 1; index >= 0; index--) {
    const target = targetOf.get(carIds[index]!);
    const order = target?.order ?? null;
    if (order !== null) shift ??= lastOrder - 1 - index;
    if (!target) spare -= spaceFor(carOf(layout, carIds[index]!));
    const isElsewhere = target ? target.trackId !== track.id : spare < 0;
    const isOutOfStep = order !== null && order - 1 - index !== shift;
    const isPushedOut = shift !== undefined && index + shift < 0;
    if (isElsewhere || isOutOfStep || isPushedOut) return carIds.slice(0, index + 1);
  }
  return [];
}

function findStuckCars(yard: Survey): Obstacle[] {
  const { layout, rules, state, sidings } = yard;
  const withLoco = rules.countLocoOnLead;
  const free = sidings.map(({ track }) => Math.max(0, freeLength(layout, state, track.id)));
  const freeOnLead = Math.max(0, freeOn(yard, LEAD));
  const allFree = free.reduce((sum, length) => sum + length, rules.holdOnLead ? freeOnLead : 0);
  const obstacles: Obstacle[] = [];
  sidings.forEach((siding, index) => {
    const carIds = carsToMove(yard, siding);
    for (const carId of carIds) {
      const needs = spaceFor(carOf(layout, carId)) + (withLoco ? layout.locoLength : 0);
      if (needs > layout.leadLength)
        obstacles.push({ kind: 'lead-too-short', carId, needs, withLoco });
    }
    const elsewhere = allFree - free[index]!;
    if (lengthOfCars(layout, carIds) > elsewhere)
      obstacles.push({ kind: 'no-room', trackId: siding.track.id, carIds, free: elsewhere });
  });
  // Few are shown, and the car that needs most is the one that decides the lead's length.
  const need = (obstacle: Obstacle): Millimetres => ('needs' in obstacle ? obstacle.needs : 0);
  return obstacles.sort((a, b) => need(b) - need(a));
}

/** Takes time in step with the number of cars. Finding none does not make a job possible. */
export function findObstacles(job: Job): Obstacle[] {
  const yard = survey(job);
  const proofs = [findUnreachable, findSameOrders, findShortages, findStuckCars];
  const obstacles = proofs.flatMap((prove) => prove(yard));
  // Connecting a track adds room, which may be all that a buried car needs.
  const isCutOff = obstacles.some(({ kind }) => kind === 'not-connected');
  return isCutOff ? obstacles.filter(({ kind }) => kind !== 'no-room') : obstacles;
}
