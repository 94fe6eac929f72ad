import type { Topic } from '../topic';

export const DRIVING_TOPIC: Topic = {
  part: 'Planning',
  title: 'Drive on a track plan',
  icon: 'train',
  summary: 'On a track plan the locomotive stands in the yard, and you drive it.',
  sections: [
    {
      heading: 'A move',
      text: 'The train is the locomotive and every car on its track. A move is one run in one direction.',
      points: [
        'The train gathers every car on its way, and pushes it ahead.',
        'It can leave cars from its rear, on any track that holds them and need not be kept clear.',
        'Driving on the same way extends the last step, so the steps count the runs. A new step begins when you reverse, when a track would repeat, or when Run has done the last one.',
      ],
    },
    {
      heading: 'Drive',
      steps: [
        'To leave cars behind, tap their coupling in the train at the bottom. They fade, and say where they stay.',
        'Each track within one run says **Fits**, or what it lacks.',
        'Tap a track, or its button under the train (on a small phone, the signpost). Where two lines lead there, the train takes the one that disturbs no cars, or else you are asked. For a track further off, the app offers the moves that lead there.',
      ],
    },
    {
      heading: 'Leave cars',
      points: [
        'Cars stay where they stand if they may, and otherwise on the next track that will do. Tap the faded cars to choose another. Then tap that track, or one beyond it.',
        '**Leave more** parts the next car too, to stay further on in the same run.',
        'Tap another coupling to part there instead, or the same one to couple up again.',
        'To push cars that stand on one of two lines, drive to their track first and then on.',
      ],
    },
    {
      heading: 'A car, then a track',
      steps: [
        'Tap any car and then a track, or drag it there.',
        'The app works out the fewest moves that leave it there with the locomotive free, running round if need be. Other cars may be moved too. Tap a step to see it.',
        'Tap **Add these moves**. The car is then parted from the train, ready for you to drive away. One **Undo** takes all the moves back.',
      ],
    },
    {
      heading: 'On a turnout',
      text: 'A track that says “12 cm short” cannot hold the whole train. It can still go there, and then stands with its tail across the turnout. Its next move begins along those same tracks. **Back out** goes back without the cars that it only stopped beside. A plan is not finished until the train is on one track again.',
    },
    {
      heading: 'Undo',
      text: '**Undo** takes back your last drive, even where that only extended a step. Once the app has been closed, it takes back whole steps.',
    },
  ],
  related: ['planner', 'solve', 'run'],
};
