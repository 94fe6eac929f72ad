import type { Topic } from '../topic';

export const DEAL_TOPIC: Topic = {
  part: 'Planning',
  title: 'Deal a job',
  icon: 'deal',
  summary: 'Have the app set you a job on your own layout. Every job that it deals can be done.',
  sections: [
    {
      heading: 'Deal one',
      steps: [
        'Tap **Deal a job** in the list of plans, or **Deal a job from here** under a plan’s three dots.',
        'Choose **Build a train**, to put a few cars in order on one track, **Sort the yard**, to send each car to a given track, or **Local freight**.',
        'Choose **Easy**, **Medium** or **Hard**, and tap **Deal**. The job opens as a new plan.',
        'When the last target is met you see your moves against par. **Deal another** gives you the next job of the same kind and level.',
      ],
    },
    {
      heading: 'A local freight',
      points: [
        'A train arrives with cars to set out. It picks up others, and leaves with its caboose last. The rest stay.',
        'The cars at the industries stand where they stood. The train is made up from the layout’s other cars, and those that it does not need are left out of the plan. So are those at the industries, if they leave no room to work.',
        'Give cars a kind, and say in the layout which kinds a track takes: tank cars then go to the fuel dealer. A track that names no kinds takes whatever no other track asks for.',
      ],
    },
    {
      heading: 'Where the cars start',
      text: 'They stand where the layout’s newest plan leaves them, or the plan whose three dots you used. With no plan yet, they are spread over the tracks. Under **Options** you can have them placed afresh, and on one lead choose whether cars may wait there.',
    },
    {
      heading: 'Compete with a deal’s number',
      points: [
        'A dealt job shows its number under the tracks. Others tap **By number** and type it. The number includes the kind of job, its level and its options.',
        'With **Shuffle the cars first**, the number has up to five digits, and works for everyone who has the layout. Pass that on with **Share layout**. Any such number is a deal, so you can also make one up.',
        'A number of eight digits starts from where your cars stood, so it works where one of the plans starts or ends like that.',
        'Everyone needs the same version of the app.',
      ],
    },
    {
      heading: 'Par and levels',
      points: [
        'Par is the fewest moves that the app found. It is marked “unproven” when there may be a shorter way.',
        'Each level takes about half as many moves again as the one before, if the layout has the room and the cars for that.',
        'On the 5-3-3 Inglenook, a train is five cars out of eight.',
      ],
    },
  ],
  related: ['planner', 'solve'],
};
