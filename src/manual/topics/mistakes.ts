import type { Topic } from '../topic';

export const MISTAKES_TOPIC: Topic = {
  part: 'Good to know',
  title: 'Slips and mishaps',
  icon: 'undo',
  summary: 'The app expects a busy hand, and keeps what you have done.',
  sections: [
    {
      heading: 'A wrong tap',
      points: [
        'The second press of a double tap does nothing, except on Undo, Redo, the arrows, the magnifiers, + and −.',
        'After you delete a car, a track, a plan or a layout, **Undo** is on offer for ten seconds. Deletes made in quick succession come back one by one.',
        'Leaving a screen with unsaved changes asks first.',
      ],
    },
    {
      heading: 'The app closes halfway',
      points: [
        'A half-typed layout, plan setup or pasted roster is back when you open that screen again. It changes nothing until you save it.',
        '**Continue** leads back to a new layout or plan that you had begun. **Discard them** drops the changes.',
        'What you typed into an import is back when you choose the same file.',
      ],
    },
    {
      heading: 'Trouble saving',
      points: [
        'If you see **Not saved yet**, keep the app open, free some storage and tap **Retry**.',
        'If two browser tabs change the same layout or plan, both versions are kept, one as a copy.',
        'Damaged work is named on the home screen and left as it is. All the rest opens, and can be backed up. **Delete what is damaged** removes it for good.',
        'If nothing opens, the app says why, and leaves your layouts untouched.',
      ],
    },
  ],
  related: ['backups'],
};
