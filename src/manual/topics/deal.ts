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
        'Choose **Easy**, **Medium** or **Hard**, and tap **Deal**. The job opens as a new plan. Until you make a move, **Deal a different one**, under its targets, replaces it.',
        'When the last target is met you see your moves against par. **Deal another** gives you the next job of the same kind and level.',
      ],
    },
    {
      heading: 'A local freight',
      points: [
        'A train arrives with cars to set out. It picks up others, and leaves with its caboose last. The rest stay.',
        'The train arrives on the track that the screen names. It is made up of the cars on its own tracks and others from outside the yard, and no other car is moved. Where that leaves no job, **Shuffle** places the cars afresh.',
        'Give cars a kind, and say in the layout which kinds a track takes: tank cars then go to the fuel dealer. A track that names no kinds takes whatever no other track asks for.',
      ],
    },
    {
      heading: 'Where the cars start',
      text: 'They stand where the layout’s newest plan leaves them, or the plan whose three dots you used. A deal that you only looked at does not count. With no plan yet, they are spread over the tracks. Under **Options** you can have them placed afresh, and on one lead choose whether cars may wait there.',
    },
    {
      heading: 'Compete with a deal’s number',
      points: [
        'A dealt job is named by its number. Others tap **By number** and type it. The number includes the kind of job, its level and its options, and a mistyped one is refused.',
        'With **Shuffle the cars first**, the number has six digits, and works for everyone who has the layout. Pass that on with **Share layout**.',
        'A number of nine digits starts from where your cars stood, so it works where one of the plans starts or ends like that.',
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
