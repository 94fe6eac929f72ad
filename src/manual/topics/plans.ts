import type { Topic } from '../topic';

export const PLANS_TOPIC: Topic = {
  part: 'Planning',
  title: 'Manage plans',
  icon: 'plans',
  summary:
    'A layout can have many plans. The list shows each one’s steps, and how many of its targets are met.',
  sections: [
    {
      heading: 'The list',
      points: [
        'Tap a plan to open it in the Planner, or the triangle beside it to run it.',
        '**New plan** sets one up, and **Deal a job** makes one up for you.',
        'Tick two or more plans, and tap **Compare**.',
        'The pencil at the top edits the layout.',
      ],
    },
    {
      heading: 'A plan’s three dots',
      points: [
        '**Run** takes you through its steps at the layout.',
        '**Edit setup and targets** opens Plan setup.',
        '**Preview sheets** shows it ready to print.',
        '**Next plan from here** and **Deal a job from here** start from where it leaves the cars.',
        '**Rename**, **Duplicate** or **Delete** it. Its branches and copies outlive it.',
      ],
    },
    {
      heading: 'Needs review',
      text: 'This marks a plan that no longer fits the layout, as when a track was made shorter or a car longer.',
      points: [
        'The plan keeps its steps, and names the first that fails.',
        'Its targets are not checked, and Hint and Solve are off.',
        'Open it and tap **Edit layout** to go to the track at fault. The mark goes once the plan fits again.',
      ],
    },
  ],
  related: ['setup', 'evening', 'compare', 'deal'],
};
