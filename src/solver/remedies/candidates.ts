import { lengthOfPlace, type Change } from '@/yard/change';
import { carOf, LEAD, spaceFor, type CarId, type TrackId } from '@/yard/layout';
import { LENGTH_RANGE, type Millimetres } from '@/yard/length';
import { findObstacles } from '@/yard/obstacles';
import { placedCars } from '@/yard/state';
import { isMet, type Job } from '@/yard/target';

/** One thing to change, by degrees. Whatever works at one degree works at the next. */
export interface Candidate {
  degrees: number;
  at(degree: number): Change;
}

/** Each list has its likeliest candidates first. */
export interface Candidates {
  keepingTargets: Candidate[];
  droppingTargets: Candidate[];
}

const only = (change: Change): Candidate => ({ degrees: 1, at: () => change });

/** Every length that some of the cars add up to, shortest first. No length between two helps more. */
function* findCutLengths({ layout, state }: Job): Generator<void, Millimetres[]> {
  const counts = new Map<Millimetres, number>();
  let total = 0;
  for (const carId of placedCars(state)) {
    const length = spaceFor(carOf(layout, carId));
    counts.set(length, (counts.get(length) ?? 0) + 1);
    total += length;
  }
  const longest = Math.min(total, LENGTH_RANGE.max);
  const isCut = new Uint8Array(longest + 1).fill(1, 0, 1);
  for (const [length, count] of counts) {
    const taken = new Uint16Array(longest + 1);
    for (let cut = length; cut <= longest; cut++) {
      if (isCut[cut] || !isCut[cut - length] || taken[cut - length] === count) continue;
      isCut[cut] = 1;
      taken[cut] = taken[cut - length]! + 1;
    }
    yield;
  }
  const cuts: Millimetres[] = [];
  isCut.forEach((isOne, cut) => isOne && cuts.push(cut));
  return cuts;
}

function lengthening({ layout, rules }: Job, trackId: TrackId, cuts: Millimetres[]): Candidate {
  const loco = trackId === LEAD && rules.countLocoOnLead ? layout.locoLength : 0;
  const now = lengthOfPlace(layout, trackId);
  const lengths = cuts.filter((cut) => cut + loco > now && cut + loco <= LENGTH_RANGE.max);
  return {
    degrees: lengths.length,
    at: (degree) => ({ kind: 'lengthen', trackId, length: lengths[degree]! + loco }),
  };
}

/** The tracks and cars that the plain causes name. */
function findSuspects(job: Job): { trackIds: Set<TrackId>; carIds: Set<CarId> } {
  const obstacles = findObstacles(job);
  return {
    trackIds: new Set(obstacles.flatMap((each) => ('trackId' in each ? each.trackId : []))),
    carIds: new Set(
      obstacles.flatMap((each) =>
        'carIds' in each ? each.carIds : 'carId' in each ? each.carId : [],
      ),
    ),
  };
}

const likeliestFirst = <Item>(items: readonly Item[], odds: (item: Item) => number): Item[] =>
  items
    .map((item, index) => ({ item, index, odds: odds(item) }))
    .sort((a, b) => b.odds - a.odds || a.index - b.index)
    .map(({ item }) => item);

/** What could be changed about a job on one lead. Nothing here is known to help. */
export function* listCandidates(job: Job): Generator<void, Candidates> {
  const { layout, rules, state } = job;
  const cuts = yield* findCutLengths(job);
  const suspects = findSuspects(job);
  yield;

  const keepingTargets = [lengthening(job, LEAD, cuts)];
  if (!rules.holdOnLead) keepingTargets.push(only({ kind: 'let-cars-wait' }));
  const tracks = likeliestFirst(layout.tracks, ({ id }) => Number(suspects.trackIds.has(id)));
  for (const { id, connected } of tracks) {
    if (!connected) keepingTargets.push(only({ kind: 'connect', trackId: id }));
    keepingTargets.push(lengthening(job, id, cuts));
    yield;
  }
  const targets = likeliestFirst(
    job.targets,
    (target) =>
      4 * Number(suspects.carIds.has(target.carId)) +
      2 * Number(suspects.trackIds.has(target.trackId)) +
      Number(!isMet(state, target)),
  );
  return {
    keepingTargets: keepingTargets.filter(({ degrees }) => degrees > 0),
    droppingTargets: targets.map(({ carId }) => only({ kind: 'drop-target', carId })),
  };
}
