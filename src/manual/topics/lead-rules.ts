import type { Topic } from '../topic';

export const LEAD_RULES_TOPIC: Topic = {
  part: 'Planning',
  title: 'The two lead rules',
  icon: 'branch',
  summary:
    'Choose whether the lead is emptied after each move. The switch is **Cars may wait on the lead**, under **Options** in Plan setup. It is fixed once the plan has steps.',
  sections: [
    {
      heading: 'Off: the lead is emptied',
      text: 'Each step takes one cut from one track to another. This is how a layout’s first plan starts. Use it when the lead must stay clear, or for the simplest sheet.',
    },
    {
      heading: 'On: cars may wait',
      text: 'Each step is one pull or one push, so you can pull a long cut and drop it off track by track. An Inglenook needs this.',
      points: [
        'To pull, choose a car and then the lead.',
        'To push, choose a waiting car and then a track. The cars beyond it go too.',
        'To do both, as two steps, choose a car and then another track.',
        'Waiting cars must fit the lead.',
        'The lead can be a car’s target, as any track can.',
      ],
    },
  ],
  related: ['setup', 'solve'],
};
