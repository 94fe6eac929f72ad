import type { Topic } from '../topic';

export const PLANNER_TOPIC: Topic = {
  part: 'Planning',
  title: 'Move the cars',
  icon: 'train',
  summary: 'Try moves in the Planner. Each one is checked, and saved at once.',
  sections: [
    {
      heading: 'Make a move',
      steps: [
        'Tap a car. It is chosen with every car between it and the lead: that is the cut.',
        'Each track now says that the cut **Fits**, or why it does not.',
        'Tap a track. The cut goes in at the lead end in the same order, so the car that you chose ends up deepest.',
      ],
    },
    {
      heading: 'Other ways',
      points: [
        'Drag the car onto the track, to do it all at once.',
        'The strip at the bottom shows the cut behind the locomotive. If you missed by a car, tap its + or −.',
        'Where cars may wait on the lead, tap the lead to pull a cut onto it. Tap a car there to push it, with those beyond it.',
        'To let go of a cut, tap the car again, or **Cancel**.',
      ],
    },
    {
      heading: 'When a move is blocked',
      text: 'Nothing moves, and a message gives the reason.',
      points: [
        'The lead is too short for the cut, with the locomotive if it counts.',
        'The track lacks room for the cut.',
        'One of the two tracks is not connected to the lead.',
      ],
    },
    {
      heading: 'Read the yard',
      points: [
        'Each track shows its used and its free length.',
        'The lead’s gauge shows what stands on it, with the locomotive if it counts, and the peak so far.',
        'Under a car is its label or, where the labels are too wide, the end of its number. Two cars with the same number also show how their labels begin: N·120 and C·120.',
        'Over a car is the badge of its target track: B·2 is position 2 on track B, B(2) is its second block, and B·D1 its spot Door 1. A tick means that it is there, and ✓D1 that it is at that spot. **Targets** lists those that remain and those that are met, and so does a tap on their count.',
        'The last move stays marked. Cars share one scale, unless a finger or a label needs one wider. A broken rail has more room than is drawn.',
      ],
    },
    {
      heading: 'A large yard',
      points: [
        'Swipe between the cars to pan, or flick anywhere, and pinch to zoom. The arrows and magnifiers under the yard do the same.',
        'Zoom right out for a map of the whole yard, and tap it to go there.',
        'Drag a car near an edge, and the yard pans that way.',
      ],
    },
    {
      heading: 'The buttons',
      points: [
        '**Undo** and **Redo** go one step back or forward. Redo lasts until you make a move, close the Planner, or change the layout, the start or the rules.',
        '**History** shows every step, and **Export PDF** shares the sheet.',
        '**Hint** and **Solve** help while targets remain. When none does, **Run** takes Solve’s place.',
        'The three dots hold the plan’s other actions, with **Run** and **All plans** among them.',
      ],
    },
  ],
  related: ['solve', 'history', 'lead-rules', 'driving', 'run'],
};
