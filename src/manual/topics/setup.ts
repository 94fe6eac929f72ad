import type { Topic } from '../topic';

export const SETUP_TOPIC: Topic = {
  part: 'Planning',
  title: 'Set up a plan',
  icon: 'target',
  summary: 'Say where the cars stand and where they should go, and then tap **Start**.',
  sections: [
    {
      heading: 'Place the cars',
      text: 'On the **Cars** tab, cars wait in the tray **Not in the yard**. Any that stay there are left out of the plan.',
      points: [
        'Tap cars in order from the lead end, and then their track. Or drag each one into place.',
        'The tray’s arrows turn to its other cars. To leave a car out again, put it back in the tray.',
        'To put a car ahead of another, tap it and then the other.',
        'While the yard is empty, **Copy a start** places the cars as an earlier plan does.',
        'A plan needs one car at least, and cannot start with an overfull track.',
      ],
    },
    {
      heading: 'Give them targets',
      text: 'Targets are optional, but Hint and Solve need them. Set them on the **Targets** tab.',
      points: [
        'Tap a car to choose its **Target track** and, if it matters, its **Target order**. 1 is closest to the lead.',
        'Or drag the car onto its target track.',
        'Or tap a track, and then each car that should go there. Choose **In order** to number them as you tap. The cross brings the tabs back.',
        'A warning names targets that can never be met, such as two cars for one place.',
      ],
    },
    {
      heading: 'On a track plan',
      points: [
        'Tap cars in order from the left. Place the locomotive as you would a car.',
        'The locomotive must end where it starts, or with a train in blocks, as the top of the **Targets** tab says. Tap **Change** for another track, or **Anywhere**.',
        'Orders count from a dead end’s open end, and otherwise from the left. A target names its end, and keeps it when you flip or change the layout.',
        'Cars can start or end on a track that is kept clear only with the locomotive. Send a train there, and the locomotive goes too.',
      ],
    },
    {
      heading: 'Options',
      text: 'A new plan starts with the options of the layout’s last one.',
      points: [
        '**Plan name** is what lists and sheets call it.',
        'Turn off **Count the locomotive on the lead** if it can stand beyond the length that you measured.',
        '**Cars may wait on the lead** chooses the lead rule.',
      ],
    },
    {
      heading: 'Change your mind',
      points: [
        '**Undo** takes back each change to cars and targets.',
        '**Edit setup and targets**, under the plan’s three dots, brings you back here at any time.',
        'If you change the start of a plan that has steps, you are offered a copy. The plan itself stays as it is.',
      ],
    },
  ],
  related: ['evening', 'lead-rules', 'planner'],
};
