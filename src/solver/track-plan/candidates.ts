import { lengthOfCars, LOCO, opposite, type Layout, type Track, type TrackId } from '@/yard/layout';
import { LENGTH_RANGE } from '@/yard/length';
import { placedCars } from '@/yard/state';
import { targetsByCar, type Job } from '@/yard/target';
import { joinedAt } from '@/yard/track-plan/joins';
import { likeliestFirst, only, type Candidate } from '../remedies/candidate';
import { SIDES } from './yard';

const MOST_JOINS = 4;

/** Where the joins make no ring at all: a dead end carried on to where a track beside it leads. */
function listRunRounds(layout: Layout): Candidate[] {
  const { tracks, joins = [] } = layout;
  if (joins.length >= tracks.length) return [];
  return tracks.flatMap(({ id: trackId }) =>
    SIDES.filter((side) => joinedAt(layout, trackId, side).length === 0).flatMap((side) => {
      const beside = joinedAt(layout, trackId, opposite(side)).flatMap((id) =>
        joinedAt(layout, id, side),
      );
      const beyond = new Set(beside.flatMap((id) => joinedAt(layout, id, side)));
      return [...beyond].map((next) => only({ kind: 'join', trackId, side, next }));
    }),
  );
}

/** After the suspected tracks come those that trains pass over, since they hold up most moves. */
export function* listCandidates(
  { layout, state, targets }: Job,
  suspects: ReadonlySet<TrackId>,
): Generator<void, Candidate[]> {
  const longest = Math.min(lengthOfCars(layout, [LOCO, ...placedCars(state)]), LENGTH_RANGE.max);
  // A train may stand over several tracks, so any length may be the least that works.
  const lengthening = ({ id, length }: Track): Candidate => ({
    degrees: longest - length,
    at: (degree) => ({ kind: 'lengthen', trackId: id, length: length + degree + 1 }),
  });
  const joins = (id: TrackId): number =>
    joinedAt(layout, id, 'left').length + joinedAt(layout, id, 'right').length;
  const tracks = likeliestFirst(layout.tracks, ({ id }) =>
    suspects.has(id) ? Number.MAX_SAFE_INTEGER : joins(id),
  );
  const candidates = tracks.flatMap((track) =>
    track.keepClear
      ? [only({ kind: 'allow-cars', trackId: track.id }), lengthening(track)]
      : [lengthening(track)],
  );
  candidates.unshift(...listRunRounds(layout).slice(0, MOST_JOINS));
  if (targetsByCar(targets).has(LOCO) && targets.length > 1)
    candidates.unshift(only({ kind: 'end-anywhere' }));
  return candidates.filter(({ degrees }) => degrees > 0);
}
