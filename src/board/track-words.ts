import { formalTitle } from '@/wording/names';
import { countOf, formatLength } from '@/wording/numbers';
import { termsFor } from '@/wording/rules';
import { hasTrack, type TrackId } from '@/yard/layout';
import { freeOn, isInReach, placeOf } from '@/yard/rules';
import { carsOn, usedLength, type Yard } from '@/yard/state';
import type { Verdict } from './board-types';
import type { PlateWords } from './plate';

export function wordsFor(yard: Yard, trackId: TrackId, given: Verdict | undefined): PlateWords {
  const { layout, state } = yard;
  const { name } = placeOf(layout, trackId);
  const room = freeOn(yard, trackId);
  const used = formatLength(usedLength(layout, state, trackId));
  const free = `${formatLength(Math.abs(room))} ${room < 0 ? 'over' : 'free'}`;
  const title = hasTrack(layout, trackId) ? formalTitle(name) : name;
  const label = [
    title,
    countOf(carsOn(state, trackId).length, 'car'),
    `${used} cm used`,
    free,
  ].join(', ');
  const unreached = isInReach(layout, trackId) ? undefined : termsFor(layout).outOfReach;
  return {
    label,
    name,
    used,
    free,
    isOverfull: room < 0,
    verdict: given?.text ?? unreached,
    fits: given?.fits,
  };
}
