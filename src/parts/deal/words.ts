import type { DealRefusal } from '@/puzzles/deal/deal';
import type { DealChoices, JobKind, Level } from '@/puzzles/deal/request';
import { describeRules, termsFor } from '@/wording/rules';
import type { Layout } from '@/yard/layout';
import { optionsOf } from '@/yard/rules';

export const KIND_NAMES: Record<JobKind, string> = {
  train: 'Build a train',
  sort: 'Sort the yard',
  local: 'Local freight',
};
const BRIEFS: Record<JobKind, string> = {
  train: 'Put a few cars in order on one track.',
  sort: 'Send each car to a given track, in any order.',
  local: 'A train arrives with cars to set out, picks up others, and leaves. The rest stay.',
};
export const LEVEL_NAMES: Record<Level, string> = { easy: 'Easy', medium: 'Medium', hard: 'Hard' };

export const nameOfDeal = ({ kind, level }: DealChoices): string =>
  `${KIND_NAMES[kind]} (${level})`;

/** What is unusual about a deal's rules and start. */
export function notesOnDeal(layout: Layout, { rules, isShuffled }: DealChoices): string[] {
  const hasOptions = optionsOf({ layout, rules, state: {}, targets: [] }, false).length > 0;
  return [...(hasOptions ? describeRules(rules) : []), ...(isShuffled ? ['cars shuffled'] : [])];
}

export function describeDeal(layout: Layout, choices: DealChoices): string {
  const notes = notesOnDeal(layout, choices);
  return BRIEFS[choices.kind] + (notes.length > 0 ? ` Options: ${notes.join(', ')}.` : '');
}

export function describeRefusal(layout: Layout, refusal: DealRefusal): string {
  const { tooFewTracks, noRoom } = termsFor(layout);
  switch (refusal) {
    case 'no-cars':
      return 'There are no cars in the yard to deal a job with';
    case 'too-few-tracks':
      return tooFewTracks;
    case 'on-a-turnout':
      return 'The train stands on a turnout. Drive it onto one track, or shuffle the cars in Options';
    case 'no-room':
      return `No job was found: ${noRoom}`;
    case 'no-freight':
      return 'No local freight was found: it needs a car to set out and one to pick up, tracks that take them, and room to move';
  }
}
