import { carOf, LEAD, type CarId, type Layout } from '@/yard/layout';
import type { Move, Step } from '@/yard/move';
import {
  pullUncoupling,
  pushUncoupling,
  type TightFit,
  type Uncoupling,
} from '@/yard/step-details';
import { carLabel, carLabels, trackTitle } from './names';
import { cm, countOf, formatLength } from './numbers';

export const REAL_LAYOUT_REMINDER =
  'Check couplers, turnout positions and clearance on the real layout.';

/** ["cars B,C", "from Track 2 to Track 4"], ["pull cars B,C", "from Track 2"] */
export function phrasesOfMove(layout: Layout, move: Move): [what: string, where: string] {
  const { from, to, carIds } = move;
  // "SP 12,UP 7" would read as three things.
  const comma = carIds.some((id) => /[\s,]/.test(carOf(layout, id).label)) ? ', ' : ',';
  const cars = `${carIds.length === 1 ? 'car' : 'cars'} ${carLabels(layout, carIds, comma)}`;
  if (to === LEAD) return [`pull ${cars}`, `from ${trackTitle(layout, from)}`];
  if (from === LEAD) return [`push ${cars}`, `to ${trackTitle(layout, to)}`];
  return [cars, `from ${trackTitle(layout, from)} to ${trackTitle(layout, to)}`];
}

export const describeMove = (layout: Layout, move: Move): string =>
  phrasesOfMove(layout, move).join(' ');

export const numbered = (number: number, text: string): string => `Step ${number}: ${text}`;

export const describeStep = (layout: Layout, number: number, move: Move): string =>
  numbered(number, describeMove(layout, move));

/** One thing to do at the layout, and where to uncouple for it. */
export interface Instruction {
  action: string;
  uncouple: string;
}

function describeUncoupling(layout: Layout, uncoupling: Uncoupling | null): string {
  if (!uncoupling) return 'Take every car on the track';
  // A road and its number stay on one line.
  const label = (carId: CarId): string => carLabel(layout, carId).replace(/ /g, '\u00a0');
  const near = uncoupling.near === null ? 'the locomotive' : label(uncoupling.near);
  return `Uncouple between ${near} and ${label(uncoupling.far)}`;
}

/** The pull, the push, or both in order. */
export function instructionsFor(layout: Layout, step: Step): Instruction[] {
  const { from, to, carIds } = step.move;
  const cars = countOf(carIds.length, 'car');
  const instructions: Instruction[] = [];
  if (from !== LEAD) {
    instructions.push({
      action: `Pull ${cars} from ${trackTitle(layout, from)}`,
      uncouple: describeUncoupling(layout, pullUncoupling(step)),
    });
  }
  if (to !== LEAD) {
    const pronoun = carIds.length === 1 ? 'it' : 'them';
    instructions.push({
      action: `Push ${from === LEAD ? cars : pronoun} to ${trackTitle(layout, to)}`,
      uncouple: describeUncoupling(layout, pushUncoupling(step)),
    });
  }
  return instructions;
}

export const describeLeadUse = (layout: Layout, step: Step): string =>
  `Needs ${formatLength(step.leadUse)} of the lead's ${cm(layout.leadLength)}`;

export function describeTightFit(layout: Layout, { trackId, spare }: TightFit): string {
  const place = trackId === LEAD ? 'the lead' : trackTitle(layout, trackId);
  return `Tight fit: ${spare === 0 ? 'nothing' : cm(spare)} to spare on ${place}`;
}
