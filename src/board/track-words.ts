import type { DrawnTrack } from '@/drawing/drawing';
import { spotNamesOf } from '@/drawing/plate';
import { formalTitle, listOf, trackName } from '@/wording/names';
import { countOf, formatLength } from '@/wording/numbers';
import { termsFor } from '@/wording/rules';
import { hasTrack, trackOf, withoutLoco, type Layout, type Side } from '@/yard/layout';
import { freeOn, isInReach, placeOf } from '@/yard/rules';
import { carsOn, usedLength, type Yard } from '@/yard/state';

import type { Verdict } from './board-types';
import type { PlateWords } from './plate-text';

const MOST_LISTED = 6;

/** What a screen reader's user cannot see of a track: its hatching, its spots and its ends. */
export function factsOf(layout: Layout, { id, joins }: DrawnTrack): string[] {
  if (!hasTrack(layout, id)) return [];
  const { keepClear } = trackOf(layout, id);
  const spots = spotNamesOf(layout, id);
  const endOf = (side: Side, trackIds: readonly string[]): string => {
    const names = trackIds.map((each) => trackName(layout, each));
    return `${side} end ${names.length > 0 ? `joins ${listOf(names, MOST_LISTED)}` : 'is a buffer'}`;
  };
  return [
    ...(joins ? [endOf('left', joins.left), endOf('right', joins.right)] : []),
    ...(keepClear ? ['keep clear'] : []),
    ...(spots.length > 0 ? [`spots ${listOf(spots, MOST_LISTED)}`] : []),
  ];
}

/** The verdict that was given, or else that nothing can reach the track. */
export const verdictOn = (
  layout: Layout,
  { id }: DrawnTrack,
  given?: Verdict,
): Pick<PlateWords, 'verdict' | 'tone'> => ({
  verdict: given?.text ?? (isInReach(layout, id) ? undefined : termsFor(layout).outOfReach),
  tone: !given?.fits ? 'bad' : given.isCaution ? 'caution' : 'good',
});

export function wordsFor(yard: Yard, track: DrawnTrack, given: Verdict | undefined): PlateWords {
  const { layout, state } = yard;
  const { id } = track;
  const { name } = placeOf(layout, id);
  const room = freeOn(yard, id);
  const used = formatLength(usedLength(layout, state, id));
  const [length, freeOrOver] = [formatLength(Math.abs(room)), room < 0 ? 'over' : 'free'];
  const free = `${length} ${freeOrOver}`;
  const label = [
    hasTrack(layout, id) ? formalTitle(name) : name,
    countOf(withoutLoco(carsOn(state, id)).length, 'car'),
    `${used} cm used`,
    free,
    ...factsOf(layout, track),
  ].join(', ');
  const note =
    track.rail.look === 'hatched' && room >= 0 ? 'Keep clear' : `${length} cm ${freeOrOver}`;
  return {
    label,
    name,
    used,
    free,
    note,
    isOverfull: room < 0,
    ...verdictOn(layout, track, given),
  };
}
