import type { Topic } from '../topic';

export const WORDS_TOPIC: Topic = {
  part: 'First steps',
  title: 'Railway words',
  icon: 'info',
  summary: 'The few words that the app relies on.',
  sections: [
    {
      heading: 'The yard',
      points: [
        'The lead, or headshunt, is the track that the locomotive pulls cars onto. In a yard with one lead, every other track is a dead end off it.',
        'A car is a wagon, and a turnout is a set of points. Switching is shunting.',
        'A car’s clearance is the slack that you allow for it. It counts with the car’s length, on the lead and on every track.',
      ],
    },
    {
      heading: 'Track plans',
      points: [
        'A track plan is a layout of any tracks, joined end to end. The locomotive stands among the cars, and a move is one run in one direction.',
        'A spur, or siding, is a dead end. A loop is joined at both ends.',
        'To run round is to take the locomotive by a loop to the other end of its cars.',
      ],
    },
    {
      heading: 'The work',
      points: [
        'A cut is the car that you choose, with every car between it and the lead.',
        'A target is the track where a car should end. It may have an order, where 1 is closest to the lead.',
        'A block is a group of cars in a train, in any order among themselves. A spot is a named place on a track for one car, such as a door.',
        'A plan is a start, the targets and the steps. A branch is a copy of a plan up to one of its steps.',
        'An Inglenook is a small switching puzzle with three tracks and a short lead.',
      ],
    },
  ],
  related: ['planner', 'lead-rules'],
};
