import type { Topic } from '../topic';

export const EVENING_TOPIC: Topic = {
  part: 'Planning',
  title: 'An operating evening',
  icon: 'train',
  summary:
    'One train leaves, another arrives, and a third is made up. Each night begins where the last one ended.',
  sections: [
    {
      heading: 'From one night to the next',
      steps: [
        'Tap **Next plan** at the end of a run, or **Next plan from here** under a plan’s three dots.',
        'Tap the finished train’s track, and then **Depart**.',
        'Tap a track and **Arrive**, and then the new cars in the order that they stand.',
        'On the **Targets** tab, say where cars should go.',
        'Tap **Start**, and then **Solve** or switch the cars yourself.',
      ],
      points: [
        'Should the app close before you start, **Continue** on the Layouts or Plans list brings the setup back.',
        'The options carry over. So do all of a track’s targets, while any of them is unmet.',
        'On a track plan, the train must stand on one track before the next plan can start.',
      ],
    },
    {
      heading: 'Arrivals',
      points: [
        'Type any part of a label to find a car.',
        'Trains that have departed head the list, from earlier nights too. One tap takes a whole train, and **Turn round** reverses it.',
        'The list says what the track lacks as soon as a car would not fit.',
        'Cars arrive ahead of any that stand at the track’s open end. Those are shown faded.',
        'On a track plan the locomotive stays when its train departs. Tap it in the list to give it a place in the new one.',
      ],
    },
    {
      heading: 'Make up a train in blocks',
      text: 'A block is a group of cars that stay together, in any order. The track must end with nothing but its train.',
      steps: [
        'On the **Targets** tab, tap the track and then **Blocks**.',
        'Tap the cars of the front block. Off one lead, that is the block closest to the lead.',
        'Tap **Next block**, and go on in the same way.',
      ],
      points: [
        'A car whose kind is caboose or brake van goes last, whenever you tap it.',
        'On a track plan, choose the side that the train leaves by. The locomotive ends at its front, unless you give it another target.',
        'To move a car to another block, tap it while no track is chosen.',
      ],
    },
    {
      heading: 'Spots',
      text: 'A track can list its spots, such as “Door 1” and “Coal”, in the layout editor. Spotted cars must end in the spots’ order, and others may stand between them.',
      points: [
        'On the **Targets** tab, tap the track and then a car for each spot. **Next spot** leaves one empty.',
        'Or tap a car, and choose its track and **Spot**. A spot takes one car, so the newer one gets it.',
      ],
    },
    {
      heading: 'Others stay',
      text: 'This switch is under **Options**, and on the **Targets** tab once a car has a target. Each car with none must then end on the track where it starts, unless a train is made up there in blocks or in order.',
    },
  ],
  related: ['setup', 'run', 'sheets'],
};
