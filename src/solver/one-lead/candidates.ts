import { carOf, spaceFor, type TrackId } from '@/yard/layout';
import { LEAD } from '@/yard/one-lead/places';
import { placeOf } from '@/yard/rules';
import { LENGTH_RANGE, type Millimetres } from '@/yard/length';
import { placedCars } from '@/yard/state';
import type { Job } from '@/yard/target';
import { likeliestFirst, only, type Candidate } from '../remedies/candidate';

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
  const now = placeOf(layout, trackId).length;
  const lengths = cuts.filter((cut) => cut + loco > now && cut + loco <= LENGTH_RANGE.max);
  return {
    degrees: lengths.length,
    at: (degree) => ({ kind: 'lengthen', trackId, length: lengths[degree]! + loco }),
  };
}

/** The lead and its rule come first, since they help most often, and then the suspected tracks. */
export function* listCandidates(
  job: Job,
  suspects: ReadonlySet<TrackId>,
): Generator<void, Candidate[]> {
  const cuts = yield* findCutLengths(job);
  const candidates = [lengthening(job, LEAD, cuts)];
  if (!job.rules.holdOnLead) candidates.push(only({ kind: 'let-cars-wait' }));
  const tracks = likeliestFirst(job.layout.tracks, ({ id }) => Number(suspects.has(id)));
  for (const { id, connected } of tracks) {
    if (!connected) candidates.push(only({ kind: 'connect', trackId: id }));
    candidates.push(lengthening(job, id, cuts));
    yield;
  }
  return candidates.filter(({ degrees }) => degrees > 0);
}
