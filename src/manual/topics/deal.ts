import type { Topic } from '../topic';

export const DEAL_TOPIC: Topic = {
  part: 'Planning',
  title: 'Deal a job',
  icon: 'deal',
  summary: 'Have the app set you a puzzle on your own yard. Every job that it deals can be done.',
  sections: [
    {
      heading: 'Deal one',
      steps: [
        'Tap **Deal a job** in the list of plans, or **Deal a job from here** under a plan’s three dots.',
        'Choose **Build a train**, to put a few cars in order on one track, or **Sort the yard**, to send each car to a given track.',
        'Choose **Easy**, **Medium** or **Hard**, and tap **Deal**. The job opens as a new plan.',
      ],
    },
    {
      heading: 'Where the cars start',
      text: 'They stand where the layout’s newest plan leaves them, or the plan whose three dots you used. With no plan yet, they are spread over the tracks.',
    },
    {
      heading: 'Par',
      points: [
        'Par is the fewest moves that the app found. It is marked “unproven” when there may be a shorter way.',
        'When the last target is met, you are told how you did.',
        'On the 5-3-3 Inglenook, a train is five cars out of eight.',
      ],
    },
  ],
  related: ['planner', 'solve'],
};
