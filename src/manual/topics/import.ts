import type { Topic } from '../topic';

export const IMPORT_TOPIC: Topic = {
  part: 'Your yard',
  title: 'Import a spreadsheet',
  icon: 'table',
  summary: 'Bring in a list of cars, or of tracks, without typing it again.',
  sections: [
    {
      heading: 'Choose the file',
      points: [
        '**Import** on the home screen adds the rows to a new layout, or to one that you have. It also takes JMRI’s files and backups.',
        '**Cars from a spreadsheet** in a layout’s editor takes a file, or rows that you paste.',
        'Excel (.xlsx), CSV and TSV files work. Save any other kind as one of these first.',
        'Each row is one car. It needs a label, or a road and a number, and may have a length, a clearance, a type, a colour and a note.',
        'For tracks, head the columns “Track” and “Length (cm)”.',
      ],
    },
    {
      heading: 'Answer the questions',
      text: 'The app asks about whatever the file leaves open, such as the unit, the scale or which column is which.',
      points: [
        'A unit in the heading, as in “Length (mm)”, saves a question.',
        'Where lengths are missing, type **One length for all**, or one for each type of car.',
        '**Previous question** goes back. **Change**, beside the columns, overrides any choice.',
      ],
    },
    {
      heading: 'Check the rows',
      text: 'Every row is shown as it will be stored. Nothing changes until you tap **Add**.',
      points: [
        'Tap a row to change its label, lengths, kind, colour or note, or to leave it out.',
        'A number saved as “142857.0” or “1.42857E+05” becomes 142857. One that the spreadsheet rounded, such as “1.43E+05”, must be typed in full.',
        'Rows that cannot be read come first, with the cause. Mend them, or tap **Leave bad rows out**.',
        '**Number the repeated labels** tells like-named cars apart. **Round them all** rounds lengths to the millimetre.',
        'A car that the layout has already is skipped. If its length differs, it is a bad row.',
        'A long label is shortened, and the full name is kept with the car.',
      ],
    },
    {
      heading: 'Check the kinds and colours',
      text: 'Types may be words, such as “Reefer” or “Kesselwagen”, or codes, such as XM or Eaos.',
      points: [
        '**Kinds** and **Colours** show what each of the file’s values became. Tap one to change it for all its cars.',
        'A value marked **Not understood** gives no kind or colour, unless you pick one.',
      ],
    },
  ],
  related: ['jmri', 'backups', 'layout'],
};
