import { LIMITS } from '@/yard/limits';
import type { Topic } from '../topic';

export const LAYOUT_TOPIC: Topic = {
  part: 'Your yard',
  title: 'Measure a layout',
  icon: 'measure',
  summary:
    'Enter the locomotive, the lead, the tracks and the cars. Any scale works, since the lengths are your own.',
  sections: [
    {
      heading: 'How to measure',
      points: [
        'A car or the locomotive: over its couplers.',
        'A track or the lead: from the turnout’s clearance point to the buffer.',
        '**Clearance**: the slack to allow for that car. It may be 0.',
        'Lengths are in centimetres, with one decimal place at most. Type 12.5 or 12,5.',
      ],
    },
    {
      heading: 'Tracks and cars',
      points: [
        '**Add track** and **Add car** add a row, with a letter or a number that you can type over. A new car takes the length and clearance of the last one.',
        'The keyboard’s Next key goes from field to field, and after the last car adds another.',
        '**Add several like this** adds cars like the last one, numbered on from its label.',
        '**Cars from a spreadsheet** reads a file or pasted rows. **Export CSV** writes the cars to a file.',
        'Turn off **Connected to lead** for a track that the locomotive cannot reach.',
        'The bin deletes a row, unless a plan uses that track or car.',
        'A long list shows 20 rows to a page.',
        '**Save** keeps your changes. **Plans** saves them too, and opens the layout’s plans.',
      ],
    },
    {
      heading: 'Kinds, colours and notes',
      text: 'A car with a kind and a colour is drawn like the one on the rails, and orders call it “black tank UTLX 77412”. A car with neither is a plain block.',
      points: [
        `Tap a car’s picture for its **Kind**, its **Colour** and a **Note** of up to ${LIMITS.carNote} characters.`,
        '**Kinds and colours** changes several cars at once. Tick them, or find them by label, kind, colour or note and choose them all. Find “plain” for those still to do.',
        '**Add several like this** gives the new cars the last one’s kind and colour, or those that you pick.',
      ],
    },
    {
      heading: 'Named spots, and what a track takes',
      text: 'Tap **Spots and kinds**, under the tracks.',
      points: [
        `**Add spot** names a place for one car, such as “Door 1”. A track has up to ${LIMITS.spots}, in the order that they lie. A plan can then send a car to one.`,
        'The arrows change the order. You are asked first if a plan sends cars to both spots, and a spot that a plan uses cannot be deleted.',
        '**Kinds of car it takes** tells Deal what to send there, such as tank cars to the fuel dealer. It never blocks a move.',
      ],
    },
    {
      heading: 'Inches and prototype lengths',
      steps: [
        'Tap **Convert**, the ruler beside a length.',
        'Choose **Inches**, **Millimetres**, **Prototype feet** or **Prototype metres**. The last two need your **Scale**, which the layout remembers.',
        'Type the **Amount**, such as 36 1/2. A unit that you type, as in 3\' 6", wins over the chosen one.',
        'Tap **Fill in**. For a car, tap **Use as length** or **Use as clearance**.',
      ],
    },
    {
      heading: 'Names',
      points: [
        'Each layout needs a name of its own, as does each track, car and plan within it. Capitals make no difference.',
        '“A” and “Track A” count as one name, and “Lead” belongs to the lead.',
        `A car’s label has ${LIMITS.carLabel} characters at most.`,
      ],
    },
    {
      heading: 'If the layout has plans',
      text: 'A change that would break a plan is pointed out above **Save**. Once saved, it marks the plan **Needs review**. The plan keeps all its steps, and is well again once the layout fits it.',
    },
  ],
  related: ['track-plan', 'import', 'jmri', 'plans'],
};
