import { carOf, type CarId, type Layout } from '@/yard/layout';
import type { Step, TightFit, Uncoupling } from '@/yard/step';
import { describeCar } from './cars';
import { carLabel, carLabels } from './names';
import { cm } from './numbers';
import { describeLeg, phrasesFor, trackInSentence } from './rules';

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
  phrasesOfStep(layout, step).join(' ');

export const numbered = (number: number, text: string): string => `Step ${number}: ${text}`;

export const describeStep = (layout: Layout, number: number, step: Step): string =>
  numbered(number, describeMove(layout, step));

/** One thing to do at the layout, and where to uncouple for it. */
export interface Instruction {
  action: string;
  uncouple: string;
}

/** As `describeCar`, but a road and its number stay on one line. */
export const carInOrder = (layout: Layout, carId: CarId): string =>
  describeCar(layout, carId, carLabel(layout, carId).replace(/ /g, '\u00a0'));

function describeUncoupling(layout: Layout, { near, far }: Uncoupling): string {
  const first = near === null ? 'the locomotive' : carInOrder(layout, near);
  return `Uncouple between ${first} and ${carInOrder(layout, far)}`;
}

/** One for each leg. */
export const instructionsFor = (layout: Layout, step: Step): Instruction[] =>
  step.legs.map((leg) => ({
    action: describeLeg(layout, step, leg),
    uncouple:
      leg.uncouplings.map((uncoupling) => describeUncoupling(layout, uncoupling)).join('. ') ||
      'Take every car on the track',
  }));

export const describeTightFit = (layout: Layout, { trackId, spare }: TightFit): string =>
  `Tight fit: ${spare === 0 ? 'nothing' : cm(spare)} to spare on ${trackInSentence(layout, trackId)}`;
