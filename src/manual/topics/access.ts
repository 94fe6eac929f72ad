import type { Topic } from '../topic';

export const ACCESS_TOPIC: Topic = {
  part: 'Good to know',
  title: 'Screen and keyboard',
  icon: 'preview',
  summary: 'The app follows your device’s settings.',
  sections: [
    {
      heading: 'Seeing it',
      points: [
        'Dark mode, larger text, reduced motion and the decimal comma all follow the device. Run is always dark.',
        'On a tablet, or a phone on its side, the buttons move beside the yard.',
      ],
    },
    {
      heading: 'Without dragging',
      points: [
        'Whatever a drag or a swipe does, taps do too.',
        'A screen reader names each car and track, and says what each move did. On a track plan it also names each coupling, and the buttons under the train drive it.',
        'In a browser, Tab reaches every control, cars and tracks included. Enter or the space bar presses it, and Escape closes a dialog.',
      ],
    },
  ],
  related: ['planner'],
};
