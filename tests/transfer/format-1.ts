import { makeLayout, makePlan, move, target } from '../support/yards';

/** What backup-1.json holds. Neither may change. */
export const FORMAT_1 = [
  {
    layout: makeLayout({
      name: 'Mühle & <Söhne>',
      tracks: { A: 100, B: 39.9, C: 20 },
      disconnected: ['C'],
      cars: { X: [12.3, 1], Y: [12, 0], Z: [12, 1], W: [9.9, 0.1] },
    }),
    plans: [
      makePlan({
        moves: [move('A', 'B', 'X', 'Y'), move('A', 'B', 'Z')],
        targets: [target('Z', 'B', 1), target('X', 'B')],
        par: { moves: 2, proven: true },
        stepsRun: 1,
      }),
      makePlan({
        id: 'waiting',
        name: 'Waiting (branch 0)',
        parentPlanId: 'plan',
        branchedAtStep: 0,
        countLocoOnLead: false,
        holdOnLead: true,
        start: { lead: ['W'], A: ['X', 'Y'] },
        moves: [move('A', 'lead', 'X'), move('lead', 'C', 'W', 'X')],
      }),
    ],
  },
];
