import type { DealRefusal } from '@/puzzles/deal/deal';
import { requestOf, type DealChoices, type JobKind, type Level } from '@/puzzles/deal/request';
import { sidingsOf, stationOf } from '@/puzzles/deal/station';
import { carLabels, trackTitle } from '@/wording/names';
import { titleOfDeal } from '@/wording/numbers';
import { describeRules, termsFor } from '@/wording/rules';
import { withoutLoco, type Layout } from '@/yard/layout';
import { optionsOf } from '@/yard/rules';
import { carsOn, type YardState } from '@/yard/state';

export const KIND_NAMES: Record<JobKind, string> = {
  train: 'Build a train',
  sort: 'Sort the yard',
  local: 'Local freight',
};
export const LEVEL_NAMES: Record<Level, string> = { easy: 'Easy', medium: 'Medium', hard: 'Hard' };

export const nameOfDeal = ({ kind, level }: DealChoices): string =>
  `${KIND_NAMES[kind]} (${level})`;

/** What is unusual about a deal's rules and start. */
export function notesOnDeal(layout: Layout, { rules, isShuffled }: DealChoices): string[] {
  const hasOptions = optionsOf({ layout, rules, state: {}, targets: [] }, false).length > 0;
  return [...(hasOptions ? describeRules(rules) : []), ...(isShuffled ? ['cars shuffled'] : [])];
}

/** With its number first, since that tells one deal from the next where a name is cut short. */
export const headingOfDeal = (number: number): string =>
  `${titleOfDeal(number)}: ${nameOfDeal(requestOf(number))}`;

function describeLocal(layout: Layout, isShuffled: boolean): string {
  const work = 'sets cars out, picks up others and leaves.';
  if (isShuffled || sidingsOf(layout).length === 0) return `A train arrives, ${work}`;
  const { arrival, departure } = stationOf(layout).services[0]!;
  const [first, last] = [arrival, departure].map(({ track }) => trackTitle(layout, track.id));
  const there = first === last ? 'there' : `there and on ${last}`;
  return `A train arrives on ${first}, ${work} The cars ${there} are part of it.`;
}

export function describeDeal(layout: Layout, choices: DealChoices): string {
  const briefs: Record<JobKind, () => string> = {
    train: () => 'Put a few cars in order on one track.',
    sort: () => 'Send each car to a given track, in any order.',
    local: () => describeLocal(layout, choices.isShuffled),
  };
  const notes = notesOnDeal(layout, choices);
  return briefs[choices.kind]() + (notes.length > 0 ? ` Options: ${notes.join(', ')}.` : '');
}

export function describeArrival(layout: Layout, start: YardState): string {
  if (sidingsOf(layout).length === 0) return '';
  const { track, front } = stationOf(layout).services[0]!.arrival;
  const carIds = withoutLoco(carsOn(start, track.id));
  if (front === 'right') carIds.reverse();
  return `The train arrives on ${trackTitle(layout, track.id)} with ${carLabels(layout, carIds)}.`;
}

export function describeRefusal(layout: Layout, refusal: DealRefusal): string {
  const { tooFewTracks, noRoom } = termsFor(layout);
  switch (refusal) {
    case 'no-cars':
      return 'There are no cars in the yard to deal a job with';
    case 'too-few-tracks':
      return tooFewTracks;
    case 'on-a-turnout':
      return 'The train stands on a turnout, where no job can start';
    case 'no-room':
      return `No job was found: ${noRoom}`;
    case 'no-freight':
      return 'No local freight fits. It needs a car to bring, one to pick up, and room on tracks that take them';
  }
}
