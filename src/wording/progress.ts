import { lengthOfCars, type Layout } from '@/yard/layout';
import type { Par, Plan } from '@/yard/plan';
import type { RunPlace } from '@/yard/run-place';
import type { Cut, Step, Train } from '@/yard/step';
import { notesOn } from './cars';
import { carLabels } from './names';
import { cm, countOf } from './numbers';
import { phrasesFor, trackInSentence } from './rules';
import { phrasesOfStep } from './steps';

const LONGEST_LIST = 26;

export const describePar = ({ moves, proven }: Par): string =>
  `Par ${moves}${proven ? '' : ' (unproven)'}`;

/** "on par", or "2 over par". */
export function describeScore(moveCount: number, par: Par): string {
  const over = moveCount - par.moves;
  return over === 0 ? 'on par' : `${Math.abs(over)} ${over > 0 ? 'over' : 'under'} par`;
}

/** How the user did, once every target is met. */
export function describeFinish(moveCount: number, par: Par | null = null): string {
  const finish = `All targets met in ${countOf(moveCount, 'move')}`;
  if (!par) return finish;
  const isBest = par.proven && moveCount === par.moves;
  return `${finish}: ${describeScore(moveCount, par)}${isBest ? ', the shortest possible' : ''}`;
}

/** What has been chosen, and then the most pressing of: a refusal to come, a note, what to do next. */
export function describeChoice(layout: Layout, { carIds }: Cut, train: Train): string {
  const chosen = `${countOf(carIds.length, 'car')} chosen, ${cm(lengthOfCars(layout, carIds))}.`;
  if (train.used > train.room)
    return `${chosen} Too long for ${trackInSentence(layout, train.trackId)}.`;
  return `${chosen} ${notesOn(layout, carIds).pop() ?? 'Now choose a track.'}`;
}

/** A long cut is counted and not listed, since the board shows it and the tracks matter more. */
export function describeHint(layout: Layout, step: Step): string {
  const isLong = carLabels(layout, step.carIds).length > LONGEST_LIST;
  const phrases = isLong
    ? phrasesFor(layout, step, countOf(step.carIds.length, 'car'))
    : phrasesOfStep(layout, step);
  return `Hint: ${phrases.join(' ')}`;
}

/** "Added 4 steps", or "Extended step 3" where that was all. */
export function describeAdded(before: Plan, after: Plan): string {
  const added = after.moves.length - before.moves.length;
  return added > 0 ? `Added ${countOf(added, 'step')}` : `Extended step ${after.moves.length}`;
}

/** "step 3", "steps 3 to 6" or "the end of step 3": what the longer of two plans has more. */
export function describeFurtherSteps(shorter: Plan, longer: Plan): string {
  const [first, last] = [shorter.moves.length + 1, longer.moves.length];
  if (first > last) return `the end of step ${last}`;
  return first === last ? `step ${last}` : `steps ${first} to ${last}`;
}

export function describeRunPlace({ kind, done }: RunPlace, stepCount: number): string {
  switch (kind) {
    case 'check-start':
      return 'Before you start';
    case 'check-again':
      return 'Changed since it was run';
    case 'step':
      return `Step ${done + 1} of ${stepCount}`;
    case 'stopped':
      return done < 0 ? 'Stopped at the start' : `Stopped before step ${done + 1} of ${stepCount}`;
    case 'finished':
      return 'Finished';
  }
}
