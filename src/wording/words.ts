import type { Layout, Side, TrackId } from '@/yard/layout';
import type { Rules } from '@/yard/rules';
import type { Step } from '@/yard/step';
import type { Instruction, NameCar } from './instruction';

export interface Terms {
  longestTrain: string;
  outOfReach: string;
  /** Where a track's positions are counted from. */
  firstEnd: string;
  /** How to hold a diagram against the layout. */
  bearings: string;
  /** What a sheet's orders take for granted, if anything. */
  leeway: string;
  /** What Compare counts, where that is not plain. */
  counting: string;
  tooFewTracks: string;
  noRoom: string;
}

export type Measurement = [name: string, value: string, details?: string[]];

/** What each kind of layout says in its own way. `rules.ts` asks. */
export interface Words {
  terms: Terms;
  trackAsSubject(layout: Layout, trackId: TrackId): string;
  describeEnd(layout: Layout, side: Side, trackId?: TrackId): string;
  measurementsOf(layout: Layout, rules: Rules): Measurement[];
  phrasesFor(layout: Layout, step: Step, cars: string): [string, string];
  headingFor(layout: Layout, step: Step, cars: string): string;
  describeWorking(layout: Layout, rules: Rules): string[];
  instructionsFor(layout: Layout, step: Step, name?: NameCar): Instruction[];
  describeTrainLength(layout: Layout, step: Step): string;
}
