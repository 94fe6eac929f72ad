import { changed, withRow, type Draft } from '@/parts/layout-form/draft';
import { listOf, titleOfTrack } from '@/wording/names';
import { asSeen, newTrack, opposite, type Join, type Side, type TrackId } from '@/yard/layout';
import { unusedTrackName } from '@/yard/names';
import { joinedAt } from '@/yard/track-plan/joins';

export type PlanDraft = Draft & { joins: readonly Join[] };

/** One end of a track. Like every side here, it is as stored and not as seen. */
export interface End {
  id: TrackId;
  side: Side;
}

export interface Outcome {
  draft: PlanDraft;
  message: string;
  /** The new track that the user asked for. */
  added?: TrackId;
}

type NewId = () => TrackId;

export const nameIn = ({ tracks }: Draft, id: TrackId): string =>
  tracks.find((track) => track.id === id)?.name.trim() || 'Unnamed';

export const titleIn = (draft: Draft, id: TrackId): string => titleOfTrack(nameIn(draft, id));

/** "the left end of Main" */
const describeEnd = (draft: Draft, { id, side }: End): string =>
  `the ${asSeen(draft, side)} end of ${titleIn(draft, id)}`;

const joinOf = ({ id, side }: End, other: TrackId): Join =>
  side === 'right' ? { left: id, right: other } : { left: other, right: id };

const isAt = (join: Join, { id, side }: End): boolean => join[opposite(side)] === id;

/** The line straight on is the oldest join at an end. Spurs and loops are joined after it. */
const straightOn = (draft: PlanDraft, { id, side }: End): TrackId | undefined =>
  joinedAt(draft, id, side)[0];

function withTrack(draft: PlanDraft, id: TrackId, name: string, ends: readonly End[]): PlanDraft {
  const taken = draft.tracks.map((track) => track.name);
  return {
    ...draft,
    tracks: [...draft.tracks, newTrack(id, unusedTrackName(name, taken), '')],
    joins: [...draft.joins, ...ends.map((end) => joinOf(end, id))],
  };
}

/** Gives a buffer a track beyond it, since a turnout needs a line on both its sides. */
function withLineBeyond(draft: PlanDraft, end: End, newId: NewId): PlanDraft {
  if (straightOn(draft, end) !== undefined) return draft;
  return withTrack(draft, newId(), asSeen(draft, end.side) === 'left' ? 'West' : 'East', [end]);
}

/** The end of the neighbour that faces this end, where the turnout for a track alongside lies. */
const facingEnd = (draft: PlanDraft, end: End): End => ({
  id: straightOn(draft, end)!,
  side: opposite(end.side),
});

function adding(before: PlanDraft, draft: PlanDraft, where: string): Outcome {
  const added = draft.tracks.slice(before.tracks.length).reverse();
  const names = listOf(added.map(({ id }) => titleIn(draft, id)));
  return { draft, added: added[0]!.id, message: `Added ${names} ${where}` };
}

/** Carries the line straight on: past a buffer, or between this track and all that it leads to. */
export function extend(draft: PlanDraft, end: End, newId: NewId): Outcome {
  const where = `beyond ${describeEnd(draft, end)}`;
  const first = draft.joins.findIndex((join) => isAt(join, end));
  if (first < 0) return adding(draft, withLineBeyond(draft, end, newId), where);
  const id = newId();
  // The joins keep their places, so that the same lines stay straight.
  const joins = draft.joins.flatMap((join, index) => [
    ...(index === first ? [joinOf(end, id)] : []),
    isAt(join, end) ? joinOf({ ...end, id }, join[end.side]) : join,
  ]);
  return adding(draft, { ...withTrack(draft, id, nameIn(draft, end.id), []), joins }, where);
}

/**
 * A dead end that points to this side. It leaves from the track's end, where the line goes on.
 * At a buffer there is no turnout to leave from, so it runs alongside, from the track's other end.
 */
export function addSpur(draft: PlanDraft, end: End, newId: NewId): Outcome {
  const otherEnd = { ...end, side: opposite(end.side) };
  if (straightOn(draft, end) === undefined && straightOn(draft, otherEnd) !== undefined) {
    const beside = withTrack(draft, newId(), 'Spur', [facingEnd(draft, otherEnd)]);
    return adding(draft, beside, `beside ${titleIn(draft, end.id)}`);
  }
  const off = withTrack(withLineBeyond(draft, end, newId), newId(), 'Spur', [end]);
  return adding(draft, off, `at ${describeEnd(draft, end)}`);
}

/** One more track that this end leads to. */
export const addAtEnd = (draft: PlanDraft, end: End, newId: NewId): Outcome =>
  (straightOn(draft, end) === undefined ? extend : addSpur)(draft, end, newId);

/** A second way past the track, with a track beyond each of its ends to run round by. */
export function addLoop(draft: PlanDraft, id: TrackId, newId: NewId): Outcome {
  const ends = (['left', 'right'] as const).map((side) => ({ id, side }));
  const through = ends.reduce((built, end) => withLineBeyond(built, end, newId), draft);
  const turnouts = ends.map((end) => facingEnd(through, end));
  const looped = withTrack(through, newId(), 'Loop', turnouts);
  return adding(draft, looped, `to run round ${titleIn(draft, id)}`);
}

export const join = (draft: PlanDraft, end: End, other: TrackId): Outcome => ({
  draft: { ...draft, joins: [...draft.joins, joinOf(end, other)] },
  message: `Joined ${describeEnd(draft, end)} to ${titleIn(draft, other)}`,
});

export const unjoin = (draft: PlanDraft, end: End, other: TrackId): Outcome => ({
  draft: {
    ...draft,
    joins: draft.joins.filter((each) => !isAt(each, end) || each[end.side] !== other),
  },
  message: `Parted ${describeEnd(draft, end)} from ${titleIn(draft, other)}`,
});

export const keepClear = (draft: PlanDraft, id: TrackId, isKept: boolean): Outcome => ({
  draft: withRow(draft, 'tracks', id, (track) =>
    changed(track, { keepClear: isKept || undefined }),
  ),
  message: `${titleIn(draft, id)} ${isKept ? 'is kept clear' : 'may hold cars'}`,
});

export const flip = (draft: PlanDraft): Outcome => ({
  draft: changed(draft, { isFlipped: !draft.isFlipped || undefined }),
  message: 'Flipped the drawing',
});
