import type { Topic } from '../topic';

export const HISTORY_TOPIC: Topic = {
  part: 'Planning',
  title: 'History and branches',
  icon: 'history',
  summary: 'Look back over a plan’s steps, and try another way from any of them.',
  sections: [
    {
      heading: 'Look back',
      points: [
        'Tap a step, or move the slider, to see the yard after it. Looking changes nothing.',
        '**Play**, the triangle, shows the steps one after another.',
      ],
    },
    {
      heading: 'Go on from a step',
      points: [
        '**Branch from here** opens a new plan with the steps so far, and the same targets and options. The original stays whole.',
        '**Return here** removes the later steps from this plan. It asks first.',
        '**Next plan from here**, under the three dots, sets up a fresh plan with the cars as they stand at that step. It cannot start from a train that stands over several tracks.',
      ],
    },
  ],
  related: ['compare', 'planner'],
};
