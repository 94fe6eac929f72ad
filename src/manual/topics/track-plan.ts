import type { Topic } from '../topic';

export const TRACK_PLAN_TOPIC: Topic = {
  part: 'Your yard',
  title: 'Build a track plan',
  icon: 'trackPlan',
  summary:
    'For a layout with a run-round, spurs both ways, a switchback or an oval. You draw its tracks, and then drive the locomotive on them.',
  sections: [
    {
      heading: 'Three ways to begin',
      points: [
        'In **New layout**, tap **Draw a track plan**. What you have typed is kept.',
        'In the editor of a layout with one lead, tap **Copy as a track plan**. The lead becomes a track. The cars come too, with the start and targets of your latest plan.',
        'On the home screen, tap **Timesaver and other track plans**. Add the one most like yours, and change its lengths. To delete its tracks or cars, first delete the plan that came with it.',
      ],
    },
    {
      heading: 'What counts as a track',
      text: 'A track is a stretch where cars may stand, from one turnout or buffer to the next. Measure it between the clearance points. A line with a spur off its middle is two tracks, and the spur is a third.',
    },
    {
      heading: 'Draw it',
      steps: [
        'Tap a track in the drawing. It turns yellow.',
        'Add to it with the buttons below. The new track is chosen in turn.',
        'Give each a **Track name** and a **Length**. You can draw the whole plan first: the keyboard’s Next key then goes from track to track.',
        'Add your cars, and tap **Save**.',
      ],
    },
    {
      heading: 'What you can add',
      points: [
        '**Spur** left or right: a dead end that points that way, from the turnout at that end of the track. Where that end is a buffer, the spur runs alongside the track instead.',
        '**Loop**: a second way past the track. An end that was a buffer gains a track, for the locomotive to run round by.',
        '**Extend**: a track beyond a buffer. Where the end leads on already, **Insert** puts one in between, for a crossing or a turnout part of the way along.',
        'The + at an end of the chosen track adds one more track there.',
        '**Join…** links an end to a track that you have. A right end always joins a left end, so you can make an oval, but not a reversing loop or a wye.',
      ],
    },
    {
      heading: 'Change it',
      points: [
        'Tap a name beside **Left end** or **Right end** to remove that join. A track that no train can reach is pointed out.',
        '**Keep clear** is for a main line, a throat or a level crossing. A train may stop there, but may leave no cars.',
        '**Delete track** takes its joins with it. A track that a plan uses cannot be deleted.',
        '**Up** and **Down** move the chosen track in the drawing. **Flip** shows the layout from its other side, and left and right in the orders follow.',
        '**Undo** takes back these edits one at a time, and leaves your other typing alone.',
        '**Tracks** lists them all, with their lengths.',
      ],
    },
    {
      heading: 'If the layout has plans',
      text: 'A plan that runs over a join that you remove is marked **Needs review**. It keeps its steps, and is well again once the join is back. Moving tracks and flipping change no plan.',
    },
  ],
  related: ['layout', 'setup', 'planner'],
};
