import type { Topic } from '../topic';

export const START_TOPIC: Topic = {
  part: 'First steps',
  title: 'Getting started',
  icon: 'home',
  summary: 'Try switching moves on the screen, and then make them on your layout.',
  sections: [
    {
      heading: 'See it work',
      text: 'With no layouts yet, tap **Try an example**. Or pick one of the **Ready-made yards** on the home screen: a shelf yard, two Inglenooks and a club yard. **Timesaver and other track plans** shows five more, with run-rounds and spurs both ways. Each comes with a job to do, and is yours to change.',
    },
    {
      heading: 'Plan for your own yard',
      steps: [
        'Tap **New layout**, and enter your tracks and cars. You do this once.',
        'Tap **Plans**, then **New plan**. Say where the cars stand and where they should go.',
        'Tap **Start** and move the cars, or let **Solve** find the moves.',
        'Take the steps to the layout with **Run**, or on paper with **Export PDF**.',
      ],
    },
    {
      heading: 'The home screen',
      points: [
        'Tap a layout to edit it, or **Plans** beside it to see its plans.',
        'Its three dots hold **Edit layout**, **Share layout** and **Delete**.',
        'A swipe to the left deletes it too. You are asked first, and told which plans go with it.',
        '**Resume run** shows at the top while the plan that you last ran is part done.',
        '**Import** reads a spreadsheet, JMRI’s files or a backup. **Back up** saves all your work to a file.',
      ],
    },
    {
      heading: 'Help on any screen',
      text: 'Tap the question mark at the top, or the three dots and then **Help**. Whatever you were doing waits for you.',
    },
  ],
  related: ['words', 'layout', 'planner'],
};
