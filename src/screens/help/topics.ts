export interface Topic {
  title: string;
  /** A paragraph, or a term and what it means. */
  points: readonly (string | [string, string])[];
}

export const TOPICS: readonly Topic[] = [
  {
    title: 'How to measure',
    points: [
      ['A car', 'Over its couplers. Its clearance is the slack that you want to allow for it.'],
      ['A track', 'From the turnout’s clearance point to the buffer.'],
      [
        'The lead',
        'The length that the locomotive and its cut can use, clear of the first turnout.',
      ],
      'Lengths are centimetres with one decimal place. The ruler beside a field converts inches, millimetres and prototype lengths. A unit that you type wins over the chosen one.',
    ],
  },
  {
    title: 'How a cut moves',
    points: [
      'Tap a car and then a track, or drag it there. The car goes with every car between it and the lead: that is the cut.',
      'The locomotive pulls the cut onto the lead and pushes it into the other track, in the same order. The car that you chose ends up deepest.',
      'A move is blocked when the lead or the track is too short, or a track is not connected. In a target, position 1 is nearest the lead.',
    ],
  },
  {
    title: 'The two lead rules',
    points: [
      [
        'The lead is emptied',
        'Each step takes one cut from one track to another. This is the default.',
      ],
      [
        'Cars may wait on the lead',
        'Each step is a pull or a push, so that you can pull a long cut and drop it off track by track. The Inglenook puzzle needs this.',
      ],
      'Choose the rule in Plan setup, under Options, before the first step.',
    ],
  },
  {
    title: 'When a plan will not work',
    points: [
      [
        'Impossible',
        'Solve lists changes that it has tried, each of which gives a plan: a longer track or lead, connecting a track, letting cars wait, dropping a target, or two together.',
      ],
      [
        'Needs review',
        'A step no longer fits the layout. The plan keeps its steps, and its targets are not checked until “Edit layout” mends it.',
      ],
    ],
  },
  {
    title: 'What Compare shows',
    points: [
      ['Moves', 'The steps in the plan.'],
      [
        'Locomotive trips',
        'Pulls and pushes, shown when the plans differ in lead rule. A move from track to track is two.',
      ],
      ['Cars moved', 'The cars pulled, summed over the steps. Pushing them does not count again.'],
      [
        'Peak lead use',
        'The most that ever stands on the lead, with the locomotive when it counts.',
      ],
      ['Minimum free length', 'The least room left on any track at the end.'],
      ['Crowding %', 'The length of all cars over the length of all tracks, at the end.'],
      ['Fullest track %', 'How full the fullest track is at the end.'],
      ['Targets met', 'The cars that end where their targets say.'],
    ],
  },
  {
    title: 'Cars from a file',
    points: [
      'Import takes an Excel, CSV or TSV roster, or everything in JMRI’s operations folder. It asks about whatever the file leaves open, such as a unit or missing lengths.',
    ],
  },
  {
    title: 'What is not simulated',
    points: [
      'Couplers, turnouts and the way cars roll. The diagram is not to scale, and every track is a dead end off one lead.',
      'Check couplers, turnout positions and clearance on the real layout, above all at a step marked as a tight fit.',
    ],
  },
  {
    title: 'Your data',
    points: [
      'No data is collected. The app has no account and makes no network request.',
      'What you type into a layout or a plan’s setup survives a restart, and changes nothing until you save it. After a delete, Undo is on offer for ten seconds.',
      'Your work is on this device alone. Use “Back up” now and then, and keep the file somewhere else. “Import” brings it back, and never overwrites.',
      'A browser may erase a site’s data. While it might, the home screen says so and shows how to install the app.',
    ],
  },
];
