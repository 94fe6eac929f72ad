import type { Topic } from '../topic';

export const RUN_TOPIC: Topic = {
  part: 'At the layout',
  title: 'Run at the layout',
  icon: 'play',
  summary:
    'Run shows one step at a time, in large type. It keeps the screen awake and remembers your place.',
  sections: [
    {
      heading: 'Work through a plan',
      steps: [
        'Tap **Run** in the Planner, or under a plan’s three dots.',
        'Check that the real cars stand as shown, and tap **Done, next**.',
        'Make each move, uncoupling where it says, and tap **Done, next**. **Back** goes to the step before.',
        'At the end, **Next plan** sets up a plan from where the cars now stand, ready for the next night.',
      ],
    },
    {
      heading: 'Orders on a track plan',
      points: [
        'Do them from the top down. Each arrow takes the train as far as its next stop.',
        'Left and right are as the drawing shows them, so flip it to match where you stand.',
        'Cars that no order names stay where they are: stop beside them, without coupling.',
        'Leave cars anywhere on their track, clear of its turnouts. If they are in the way later, push them along it.',
        '**Stop across the turnout**: the train is too long for its track. Go to the far end, and leave the turnout as it is set.',
      ],
    },
    {
      heading: 'Watch for',
      points: [
        'A tight fit: a step with under 1 cm to spare is marked.',
        '**Place each car at its spot** comes with the last step on a track that has spots.',
        '**Put the cars as shown**: steps that you had run were since taken out of the plan.',
        '**Needs review**: the run stops before the step that no longer fits.',
      ],
    },
    {
      heading: 'The three dots',
      points: [
        '**Run from the start** begins again.',
        '**Next plan from here** sets up a plan from the step that you have reached. The train must be on one track.',
        '**Deal a job from here** is there once the run is finished.',
      ],
    },
  ],
  related: ['sheets', 'plans'],
};
