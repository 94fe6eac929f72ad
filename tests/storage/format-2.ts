/** What the files in format-2 hold: every field that format 2 added, on both kinds of layout. */
import { LOCO } from '@/yard/layout';
import { drive, runRound, standing } from '../support/track-plans';
import { makeLayout, makePlan, move, target } from '../support/yards';

const DOORS = [1, 2].map((door) => ({ id: `door${door}`, name: `Door ${door}` }));
const TRACKS = { Main: { keepClear: true }, Loop: { spots: DOORS, takes: ['tank'], row: 1 } };
const CARS = { X: { kind: 'tank', colour: 'black', note: 'Stiff coupler', fullName: 'UTLX tank' } };

const detailed = (layout) => ({
  ...layout,
  tracks: layout.tracks.map((track) => ({ ...track, ...TRACKS[track.id] })),
  cars: layout.cars.map((car) => ({ ...car, ...CARS[car.id] })),
});

export const FORMAT_2 = [
  {
    layout: detailed(makeLayout({ scale: 'N' })),
    plans: [
      makePlan({
        holdOnLead: true,
        moves: [move('A', 'lead', 'X')],
        targets: [{ ...target('X', 'lead'), block: 1 }, target('Y', 'A'), target('Z', 'A')],
        othersStay: true,
        stepsRun: 1,
        hasRunFurther: true,
      }),
    ],
  },
  {
    layout: detailed(runRound({ id: 'station', name: 'Mill Halt', isFlipped: true })),
    plans: [
      makePlan({
        id: 'dealt',
        layoutId: 'station',
        start: standing({ West: 'X *', East: 'Y' }),
        moves: [drive('right', 'West Loop East', { Loop: 1 }), drive('left', 'East Main West')],
        targets: [
          { ...target('X', 'Loop'), spotId: 'door2' },
          { ...target('Y', 'West'), block: 1, fromRight: true },
          target(LOCO, 'West', 1),
        ],
        par: { moves: 2, proven: true, dealNumber: 532284742 },
      }),
      makePlan({
        id: 'next',
        layoutId: 'station',
        name: 'Next night',
        start: standing({ West: '*', Loop: 'X' }),
        locoAnywhere: true,
        departed: [{ trackName: 'West', carIds: [LOCO, 'Y'] }],
      }),
    ],
  },
];
