import { carOf, type Layout } from '@/yard/layout';
import { straddledTracks, type YardState } from '@/yard/state';
import type { Step, TightFit } from '@/yard/step';
import { carLabels, listOf, trackTitle } from './names';
import { cm } from './numbers';
import { headingFor, phrasesFor, trackInSentence } from './rules';

export const REAL_LAYOUT_REMINDER =
  'Check couplers, turnout positions and clearance on the real layout.';

function nameCars(layout: Layout, { carIds }: Step): string {
  // "SP 12,UP 7" would read as three things.
  const comma = carIds.some((id) => /[\s,]/.test(carOf(layout, id).label)) ? ', ' : ',';
  return `${carIds.length === 1 ? 'car' : 'cars'} ${carLabels(layout, carIds, comma)}`;
}

/** ["cars B,C", "from Track 2 to Track 4"] */
export const phrasesOfStep = (layout: Layout, step: Step): [what: string, where: string] =>
  phrasesFor(layout, step, nameCars(layout, step));

export const describeMove = (layout: Layout, step: Step): string =>
  phrasesOfStep(layout, step).join(' ').trimEnd();

export const numbered = (number: number, text: string): string => `Step ${number}: ${text}`;

export const describeStep = (layout: Layout, number: number, step: Step): string =>
  numbered(number, describeMove(layout, step));

export const headingOfStep = (layout: Layout, number: number, step: Step): string =>
  numbered(number, headingFor(layout, step, nameCars(layout, step)));

/** Null where a new plan can start from this state. */
export function whyNoNextPlan(layout: Layout, state: YardState): string | null {
  const tracks = straddledTracks(state).map((id) => trackTitle(layout, id));
  return tracks.length > 0
    ? `The train stands over ${listOf(tracks)}. A new plan can start only with the train on one track.`
    : null;
}

export const describeTightFit = (layout: Layout, { trackId, spare }: TightFit): string =>
  `Tight fit: ${spare === 0 ? 'nothing' : cm(spare)} to spare on ${trackInSentence(layout, trackId)}`;
