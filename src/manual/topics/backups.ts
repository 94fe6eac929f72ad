import type { Topic } from '../topic';

export const BACKUPS_TOPIC: Topic = {
  part: 'Good to know',
  title: 'Back up and share',
  icon: 'backUp',
  summary:
    'Your work is on this device alone. Back it up now and then, and keep the file somewhere else.',
  sections: [
    {
      heading: 'Save a file',
      points: [
        '**Back up** on the home screen writes every layout and plan to one file.',
        '**Share layout**, under a layout’s three dots, writes that layout and its plans, for a friend or another device.',
      ],
    },
    {
      heading: 'Bring it back',
      text: 'Tap **Import** on the home screen, choose the file, and tap **Add**. Nothing is ever overwritten. Each layout is marked first:',
      points: [
        '**New**: you do not have it, and it is added.',
        '**Copy**: it differs from yours, and is added beside it.',
        '**Skipped**: you have it already, with the same plans.',
      ],
    },
    {
      heading: 'In a browser',
      text: 'A browser may erase a site’s data. While it might, the home screen offers **Keep them safe**.',
      points: [
        'Install the app. On an iPhone or iPad choose Share, then Add to Home Screen. In Chrome or Edge choose Install from the menu.',
        'On an iPhone or iPad the installed app starts empty, so import your backup there.',
      ],
    },
  ],
  related: ['mistakes', 'limits'],
};
