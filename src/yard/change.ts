import { LOCO, type CarId, type Layout, type Side, type Track, type TrackId } from './layout';
import type { Millimetres } from './length';
import type { Job } from './target';
import { LEAD, placeOf } from './one-lead/places';

/** Needs work on the real layout. `trackId` may be the lead's, for a length. */
export type LayoutChange =
  | { kind: 'lengthen'; trackId: TrackId; length: Millimetres }
  | { kind: 'connect'; trackId: TrackId }
  /** The end of the track on this side, now a buffer, leads on to `next`. */
  | { kind: 'join'; trackId: TrackId; side: Side; next: TrackId }
  /** The track is no longer to be kept clear. */
  | { kind: 'allow-cars'; trackId: TrackId };

export type PlanChange =
  { kind: 'let-cars-wait' } | { kind: 'end-anywhere' } | { kind: 'drop-target'; carId: CarId };

/** Something that the user could do about a job that is impossible. */
export type Change = LayoutChange | PlanChange;

/** One change, or two together, with which a plan has been found. */
export type Remedy = readonly Change[];

export const isLayoutChange = (change: Change): change is LayoutChange => 'trackId' in change;

export const extraLength = (layout: Layout, change: Change): Millimetres =>
  change.kind === 'lengthen' ? change.length - placeOf(layout, change.trackId).length : 0;

const withTrack = (layout: Layout, trackId: TrackId, fields: Partial<Track>): Layout => ({
  ...layout,
  tracks: layout.tracks.map((track) => (track.id === trackId ? { ...track, ...fields } : track)),
});

function applyChange(job: Job, change: Change): Job {
  const { layout, rules, targets } = job;
  switch (change.kind) {
    case 'lengthen': {
      const { trackId, length } = change;
      return trackId === LEAD
        ? { ...job, layout: { ...layout, leadLength: length } }
        : { ...job, layout: withTrack(layout, trackId, { length }) };
    }
    case 'connect':
      return { ...job, layout: withTrack(layout, change.trackId, { connected: true }) };
    case 'join': {
      const { trackId, side, next } = change;
      const join =
        side === 'right' ? { left: trackId, right: next } : { left: next, right: trackId };
      return { ...job, layout: { ...layout, joins: [...(layout.joins ?? []), join] } };
    }
    case 'allow-cars':
      return { ...job, layout: withTrack(layout, change.trackId, { keepClear: undefined }) };
    case 'end-anywhere':
      return applyChange(job, { kind: 'drop-target', carId: LOCO });
    case 'let-cars-wait':
      return { ...job, rules: { ...rules, holdOnLead: true } };
    case 'drop-target':
      return { ...job, targets: targets.filter(({ carId }) => carId !== change.carId) };
  }
}

export const applyChanges = (job: Job, changes: readonly Change[]): Job =>
  changes.reduce(applyChange, job);
