import { LIMITS } from '@/yard/limits';
import type { Topic } from '../topic';

const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

export const LIMITS_TOPIC: Topic = {
  part: 'Good to know',
  title: 'Limits and privacy',
  icon: 'alert',
  summary:
    'The app is a planning aid. Check couplers, turnout positions and clearance on the real layout.',
  sections: [
    {
      heading: 'Not simulated',
      points: [
        'The diagram is not to scale.',
        'Couplers, turnouts and the way that cars roll are left out.',
        'There is one locomotive, and nothing turns a train round: no reversing loop, wye or turntable.',
      ],
    },
    {
      heading: 'How much it holds',
      points: [
        `A layout holds ${LIMITS.tracks} tracks and ${LIMITS.cars} cars, and a plan ${LIMITS.steps} steps.`,
        `A track plan holds ${LIMITS.joins} joins, and a track ${LIMITS.spots} named spots.`,
        `A spreadsheet or a JMRI file may be ${megabytes(LIMITS.rosterBytes)}.`,
        `A backup may be ${megabytes(LIMITS.backupBytes)}. Past that, share the layouts one at a time.`,
      ],
    },
    {
      heading: 'Privacy',
      text: 'The app collects nothing, has no account and makes no network request. It works offline, and your work leaves the device only when you share or back it up.',
    },
  ],
  related: ['backups'],
};
