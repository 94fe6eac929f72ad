import type { Topic } from '../topic';

export const SHEETS_TOPIC: Topic = {
  part: 'At the layout',
  title: 'Print a sheet',
  icon: 'sheet',
  summary: 'Take a plan to the layout on paper, or send it as a PDF.',
  sections: [
    {
      heading: 'The three sheets',
      points: [
        '**Full sheet**: the measurements and the start, each step with a tick box and the positions after it, and then the targets.',
        '**Compact sheet**: a switch list for a clipboard, with a tick box, the tracks, the cars and their length for each step. On a track plan it has each step’s orders.',
        '**Work order**: the job without its solution, for a guest. It shows each car, where it stands and where it goes, the order wanted at the finish, and the rules. A plan needs no steps for it.',
      ],
    },
    {
      heading: 'Share or print',
      points: [
        '**Export PDF** in the Planner shares the full sheet.',
        '**Preview sheets**, under a plan’s three dots, shows each of them. **Share PDF** shares the one on show.',
        'In a browser, both open the print dialog, where you can also save a PDF.',
      ],
    },
    {
      heading: 'On the page',
      points: [
        'Under a car is its label, or the end of it. The measurements give every label whole, with the car’s colour, kind and note, so a sheet can be printed in grey.',
        'A step with under 1 cm to spare is marked as a tight fit.',
        'On a track plan, the measurements say what each end of a track joins, and which tracks to keep clear. Left and right are as the diagram shows them.',
        'A plan that needs review says so, and names its first fault.',
        'In a larger yard, a step shows only the tracks that it changes.',
        'The paper is Letter in regions that use it, and A4 elsewhere.',
      ],
    },
  ],
  related: ['run'],
};
