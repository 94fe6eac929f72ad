import type { CarId, Layout, Side, TrackId } from './layout';
import type { Millimetres } from './length';
import type { Blocked, Obstacle, RuleOption, Rules } from './rules';
import type { Yard, YardState } from './state';
import type { Step, TightFit, Train } from './step';
import type { Job } from './target';

/** The questions that each kind of layout answers in its own way. `rules.ts` puts them. */
export interface Kind {
  placesOf(layout: Layout): TrackId[];
  standingPlaces(layout: Layout, rules: Rules): TrackId[];
  isInReach(layout: Layout, trackId: TrackId): boolean;
  firstEndOf(layout: Layout, trackId: TrackId): Side;
  openEndOf(layout: Layout, trackId: TrackId): Side | null;
  exits: readonly Side[];
  whyNoCarsOn(layout: Layout, rules: Rules, trackId: TrackId): Blocked | null;
  freeOn(yard: Yard, trackId: TrackId): Millimetres;
  trainOf(yard: Yard, chosen?: readonly CarId[]): Train;
  fitsOf(layout: Layout, step: Step): TightFit[];
  optionsOf(job: Job, hasSteps: boolean): RuleOption[];
  withLocomotive(layout: Layout, state: YardState): YardState;
  whyNotAStart(yard: Yard): Blocked | null;
  findFouling(yard: Yard): Blocked | null;
  findObstacles(job: Job): Obstacle[];
}
