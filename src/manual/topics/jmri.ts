import type { Topic } from '../topic';

export const JMRI_TOPIC: Topic = {
  part: 'Your yard',
  title: 'Import from JMRI',
  icon: 'importFile',
  summary: 'Turn a location in JMRI OperationsPro into a layout with a plan.',
  sections: [
    {
      heading: 'Bring in a location',
      steps: [
        'Tap **Import** on the home screen, and choose everything in JMRI’s “operations” folder. Files that are not needed are passed over.',
        'Pick the **Location**, and check the **Unit** and the **Scale**.',
        'Enter the lengths of the locomotive and the lead, which JMRI does not know.',
        'Tap **Add**. Plan setup opens, where you put each track’s cars in the order that they really stand.',
      ],
    },
    {
      heading: 'What you get',
      points: [
        'The location’s tracks, each taken to be connected to the lead.',
        'The cars that stand there, with JMRI’s coupler allowance as their clearance.',
        'Each car’s type, colour and comment. **Kinds** and **Colours** show what they became: tap one to change it.',
        'A target for each car whose destination is a track at that location.',
        '**Changed on the way** lists any name or length that had to change.',
      ],
    },
    {
      heading: 'One file at a time',
      text: '**Add more files** adds to those that you have chosen.',
      points: [
        'OperationsLocationRoster.xml has the tracks.',
        'OperationsCarRoster.xml has the cars. JMRI’s exported car CSV does too.',
        'Operations.xml has the unit and the scale.',
      ],
    },
  ],
  related: ['import', 'setup'],
};
