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

/**
 * What version 1.0.0 was given to write the files in tests/storage/format-1. None may change. It
 * allowed two layouts or plans of one name, tracks "A" and "Track A", and a track named "Lead".
 */
export const RELEASED = [
  ...FORMAT_1,
  {
    layout: {
      ...makeLayout({ id: 'twin', name: FORMAT_1[0].layout.name }),
      tracks: ['A', 'Track A', 'Lead'].map((name, at) => ({
        id: `t${at + 1}`,
        name,
        length: 805,
        connected: true,
      })),
      cars: [{ id: 'c1', label: 'ATSF 142857', length: 161, clearance: 11 }],
    },
    plans: ['twin-1', 'twin-2'].map((id) =>
      makePlan({ id, layoutId: 'twin', start: { t1: ['c1'] }, targets: [target('c1', 't3', 1)] }),
    ),
  },
];
