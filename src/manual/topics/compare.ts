import type { Topic } from '../topic';

export const COMPARE_TOPIC: Topic = {
  part: 'Planning',
  title: 'Compare plans',
  icon: 'compare',
  summary:
    'Tick two or more plans in the list, and tap **Compare**. With only two, there is no need to tick. A star marks the best of each row.',
  sections: [
    {
      heading: 'Less is better',
      points: [
        '**Moves**: the steps in the plan.',
        '**Locomotive trips**: pulls and pushes, so a move from track to track is two. It gets the star in place of Moves, and shows only when the plans differ in lead rule.',
        '**Cars moved**: the cars pulled, added up over the steps. Pushing them does not count again. On a track plan, each car that a step takes to another track.',
        '**Peak lead use**: the most that ever stands on the lead, with the locomotive if it counts.',
        '**Longest train** takes its place on a track plan: the locomotive, with the cars that one step takes to another track.',
        '**Crowding %**: how much of all the yard’s track the cars take at the end. Tracks to be kept clear do not count.',
        '**Fullest track %**: the same, for the fullest track.',
      ],
    },
    {
      heading: 'More is better',
      points: [
        '**Minimum free length**: the least room left on any track at the end.',
        '**Targets met**: the share of targets that are met at the end.',
      ],
    },
    {
      heading: 'Like for like',
      points: [
        'A plan that does less can look best. A note says when the plans differ in start, targets or targets met.',
        'A plan that needs review, or has done nothing, gets no star.',
        'Tap a plan’s name to open it.',
      ],
    },
  ],
  related: ['history', 'plans'],
};
