import { carOf, type Layout } from '@/yard/layout';
import type { Step, TightFit } from '@/yard/step';
import { carLabels } from './names';
import { cm } from './numbers';
import { phrasesFor, trackInSentence } from './rules';

export const REAL_LAYOUT_REMINDER =
  'Check couplers, turnout positions and clearance on the real layout.';

/** ["cars B,C", "from Track 2 to Track 4"] */
export function phrasesOfStep(layout: Layout, step: Step): [what: string, where: string] {
  const { carIds } = step;
  // "SP 12,UP 7" would read as three things.
  const comma = carIds.some((id) => /[\s,]/.test(carOf(layout, id).label)) ? ', ' : ',';
  const cars = `${carIds.length === 1 ? 'car' : 'cars'} ${carLabels(layout, carIds, comma)}`;
  return phrasesFor(layout, step, cars);
}

export const describeMove = (layout: Layout, step: Step): string =>
  phrasesOfStep(layout, step).join(' ').trimEnd();

export const numbered = (number: number, text: string): string => `Step ${number}: ${text}`;

export const describeStep = (layout: Layout, number: number, step: Step): string =>
  numbered(number, describeMove(layout, step));

export const describeTightFit = (layout: Layout, { trackId, spare }: TightFit): string =>
  `Tight fit: ${spare === 0 ? 'nothing' : cm(spare)} to spare on ${trackInSentence(layout, trackId)}`;
