import { describeLengthFault } from '@/wording/faults';
import { quoted, trackTitle } from '@/wording/names';
import { isTrackPlan, type Layout } from '@/yard/layout';
import { LENGTH_RANGE } from '@/yard/length';
import { LIMITS } from '@/yard/limits';
import { nameKey } from '@/yard/names';
import { findRepeat } from '@/yard/repeats';
import { findUnsoundness, type Unsoundness } from '@/yard/rules';
import type { Refusal } from '../refusal';

function describeUnsoundness(layout: Layout, fault: Unsoundness): string {
  switch (fault.kind) {
    case 'no-tracks':
      return 'A track plan needs at least one track';
    case 'join-to-unknown':
      return `A join leads to “${fault.trackId}”, and no track has that id`;
    case 'joined-to-itself':
      return `${trackTitle(layout, fault.trackId)} is joined to itself`;
    case 'joined-twice': {
      const { left, right } = fault.join;
      return `${trackTitle(layout, left)} is joined to ${trackTitle(layout, right)} twice`;
    }
  }
}

/** Both kinds share one record, so each can be given what only the other may have. */
function whyOfNeitherKind(layout: Layout): string | null {
  const { leadLength, tracks, isFlipped } = layout;
  if (isTrackPlan(layout)) {
    return leadLength === 0 && tracks.every(({ connected }) => connected)
      ? null
      : 'A layout with joins has no lead, so leadLengthCm must be 0 and connectedToLead true';
  }
  if (leadLength === 0)
    return `leadLengthCm: ${describeLengthFault({ kind: 'out-of-range', range: LENGTH_RANGE })}`;
  return isFlipped || tracks.some(({ keepClear }) => keepClear)
    ? 'Only a layout with joins can have isFlipped or keepClear'
    : null;
}

/** Looser than the editor: tracks "A" and "Track A", or one named "Lead", were once allowed. */
function whatIsRepeated(layout: Layout): string | null {
  const { tracks, cars } = layout;
  const repeats = [
    ['tracks have the id', findRepeat(tracks, ({ id }) => id)?.id],
    ['tracks have the name', findRepeat(tracks, ({ name }) => nameKey(name))?.name],
    ['cars have the id', findRepeat(cars, ({ id }) => id)?.id],
    ['cars have the label', findRepeat(cars, ({ label }) => nameKey(label))?.label],
    ...tracks.flatMap(({ id: trackId, spots = [] }) => {
      const those = `spots on ${trackTitle(layout, trackId)} have the`;
      return [
        [`${those} id`, findRepeat(spots, ({ id }) => id)?.id],
        [`${those} name`, findRepeat(spots, ({ name }) => nameKey(name))?.name],
      ];
    }),
  ];
  const [what, value] = repeats.find(([, repeat]) => repeat !== undefined) ?? [];
  return what ? `Two ${what} “${value}”` : null;
}

/** What a schema cannot see. */
export function checkLayout(layout: Layout): Refusal | null {
  const { name, tracks, cars, joins = [] } = layout;
  const where = `Layout ${quoted(name)}`;
  if (tracks.length > LIMITS.tracks) return { kind: 'too-many', what: 'tracks', where };
  if (cars.length > LIMITS.cars) return { kind: 'too-many', what: 'cars', where };
  if (joins.length > LIMITS.joins) return { kind: 'too-many', what: 'joins', where };
  if (tracks.some(({ spots = [] }) => spots.length > LIMITS.spots))
    return { kind: 'too-many', what: 'spots', where };
  const fault = findUnsoundness(layout);
  const cause =
    whatIsRepeated(layout) ??
    whyOfNeitherKind(layout) ??
    (fault && describeUnsoundness(layout, fault));
  return cause ? { kind: 'invalid', where, cause } : null;
}
