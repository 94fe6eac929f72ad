import type { Topic } from '../topic';

export const SOLVE_TOPIC: Topic = {
  part: 'Planning',
  title: 'Hint and Solve',
  icon: 'solve',
  summary:
    'Let the app find the moves, from where the cars stand now. The plan needs targets that are not yet met.',
  sections: [
    {
      heading: 'One move',
      text: '**Hint** chooses the next move, and marks its track **Move here**. Tap that track, or **Move**, to make the move.',
    },
    {
      heading: 'All the moves',
      steps: [
        'Tap **Solve**. It shows the best plan so far, and goes on looking for a shorter one.',
        'Tap a step to preview it in the yard.',
        'Tap **Add to this plan**, or **Save as branch** to leave this plan as it is. Just after adding, **Remove** takes the moves out again.',
      ],
    },
    {
      heading: 'While it searches',
      points: [
        '**Shortest possible** means that no plan has fewer moves. Until then, you are told the fewest that there could be.',
        'Among plans with equally few moves, Solve prefers one that handles fewer cars and leaves alone those already in place.',
        '**Stop** pauses the search, which also rests after 30 seconds. **Keep looking** carries on.',
      ],
    },
    {
      heading: 'When a job is impossible',
      text: 'Solve says so, and lists changes that it has tried and that give a plan: a longer track or lead, connecting a track, letting cars wait on the lead, dropping a target, or two of these together.',
      points: [
        '**Apply** makes the change to this plan.',
        '**Edit layout** opens the track to change. Change the real one to match.',
        '**New plan** goes on from this position, with cars waiting on the lead.',
      ],
    },
    {
      heading: 'On a track plan',
      points: [
        'A move is one run in one direction. Solve runs round where it must, and brings the locomotive to its target too.',
        'If its first move drives on the same way as your last step, it extends that step and is not counted.',
        'An impossible job says when the locomotive has no way to run round a car, or when the tracks are too short for that.',
        'Solve also tries a join that makes a run-round, allowing cars on a **Keep clear** track, and letting the locomotive end anywhere.',
      ],
    },
  ],
  related: ['planner', 'setup', 'lead-rules'],
};
