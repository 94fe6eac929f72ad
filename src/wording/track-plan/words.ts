import { asSeen, type Layout, type Side, type Track } from '@/yard/layout';
import { joinedAt } from '@/yard/track-plan/joins';
import { lengthOfTrain } from '@/yard/track-plan/tasks';
import { listOf, titleOfTrack, trackTitle } from '../names';
import { cm } from '../numbers';
import type { Measurement, Words } from '../words';
import { instructionsFor, SIDE_NAMES } from './orders';
import { phrasesFor } from './phrases';

function measure(layout: Layout, { id, name, length, keepClear }: Track): Measurement {
  const describeJoins = (side: Side): string => {
    const joined = joinedAt(layout, id, asSeen(layout, side));
    const titles = joined.map((other) => trackTitle(layout, other));
    return `${SIDE_NAMES[side]} end: ${listOf(titles) || 'buffer'}`;
  };
  const details = [describeJoins('left'), describeJoins('right')];
  return [titleOfTrack(name), cm(length) + (keepClear ? ', keep clear' : ''), details];
}

function describeWorking({ tracks }: Layout): string[] {
  const keptClear = tracks
    .filter(({ keepClear }) => keepClear)
    .map(({ name }) => titleOfTrack(name));
  return [
    'A move is one run in one direction, however far, and may pick up and leave cars on the way.',
    ...(keptClear.length > 0 ? [`Keep ${listOf(keptClear)} clear: leave no car there.`] : []),
    'At the finish, nothing may stand across a turnout.',
  ];
}

export const TRACK_PLAN_WORDS: Words = {
  terms: {
    longestTrain: 'Longest train',
    outOfReach: 'Not joined',
    firstEnd: 'the left',
    bearings: 'Left and right are as drawn here.',
    leeway:
      'Leave cars anywhere on their track, clear of its turnouts. A later step may push them along it.',
    counting: 'Cars moved and Longest train count only cars that a step takes to another track.',
    tooFewTracks: 'A job needs two joined tracks where cars may be left',
    noRoom: 'the tracks are too short or too full for cars to move',
  },
  trackAsSubject: trackTitle,
  describeEnd: (layout, side) => `the ${asSeen(layout, side)} end`,
  measurementsOf: (layout) => [
    ['Locomotive', cm(layout.locoLength)],
    ...layout.tracks.map((track) => measure(layout, track)),
  ],
  phrasesFor,
  headingFor: (layout, { legs, from, to }) =>
    `from ${trackTitle(layout, legs[0]?.tracks[0] ?? from)} to ${trackTitle(layout, to)}`,
  describeWorking,
  instructionsFor,
  describeTrainLength: (layout, step) => `Train: ${cm(lengthOfTrain(layout, step))}`,
};
