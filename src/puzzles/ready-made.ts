import { spaceFor } from '@/yard/layout';
import { placedCars, type Yard } from '@/yard/state';
import { readyMade, type ReadyMadeYard, type Sketch } from './ready-made-sketch';

export { READY_MADE_TRACK_PLANS } from './track-plan/ready-made';
export type { ReadyMadeYard };

const INGLENOOK_WAGONS: Sketch['looks'] = {
  A: ['oxide-red', 'boxcar'],
  B: ['black', 'tank'],
  C: ['green', 'gondola'],
  D: ['white', 'refrigerator'],
  E: ['blue', 'open-hopper'],
  F: ['yellow', 'stock'],
  G: ['red', 'flat'],
  H: ['grey', 'caboose'],
};

/** Eight cars on three tracks, the longest of which holds five. */
export function isInglenook({ layout, rules, state }: Yard): boolean {
  const longest = Math.max(...layout.tracks.map(({ length }) => length));
  const holdsFive = layout.cars.every((car) => Math.floor(longest / spaceFor(car)) === 5);
  return (
    rules.holdOnLead && layout.tracks.length === 3 && placedCars(state).length === 8 && holdsFive
  );
}

export const EXAMPLE_YARD = readyMade({
  name: 'Mill Yard',
  blurb: 'A shelf yard. Make up a four-car train and spot two more.',
  planName: 'Morning local',
  lead: 60,
  loco: 15,
  looks: {
    'SP 1204': ['oxide-red', 'boxcar'],
    'UP 77': ['yellow', 'stock'],
    'GN 310': ['silver', 'covered-hopper'],
    'CN 88': ['black', 'tank'],
    'B&O 3': ['blue', 'open-hopper'],
    'NP 5': ['red', 'caboose'],
    'MW 9': ['orange', 'flat'],
  },
  tracks: {
    A: [70, ['SP 1204', 15, 'B', 2], ['UP 77', 17.5, 'B', 3], ['GN 310', 17.5, 'C']],
    B: [70, ['CN 88', 14, 'D']],
    C: [50, ['B&O 3', 14, 'B', 1], ['NP 5', 14, 'B', 4]],
    D: [40, ['MW 9', 14]],
  },
});

export const READY_MADE_YARDS: readonly ReadyMadeYard[] = [
  EXAMPLE_YARD,
  readyMade({
    name: 'Inglenook 5-3-3',
    blurb: 'The classic puzzle: put five cars out of eight in order.',
    planName: 'Five-car train',
    lead: 38,
    loco: 11,
    holdOnLead: true,
    looks: INGLENOOK_WAGONS,
    tracks: {
      Main: [44, ['A', 8, 'Main', 4], ['B', 8], ['C', 8, 'Main', 1], ['D', 8], ['E', 8, 'Main', 3]],
      Middle: [27, ['F', 8], ['G', 8, 'Main', 5], ['H', 8, 'Main', 2]],
      Back: [27],
    },
  }),
  readyMade({
    name: 'Inglenook 3-2-2',
    blurb: 'The small one: three cars out of five, in a few minutes.',
    planName: 'Three-car train',
    lead: 29.5,
    loco: 11,
    holdOnLead: true,
    looks: INGLENOOK_WAGONS,
    tracks: {
      Main: [27, ['A', 8, 'Main', 3], ['B', 8], ['C', 8, 'Main', 1]],
      Middle: [18.5, ['D', 8], ['E', 8, 'Main', 2]],
      Back: [18.5],
    },
  }),
  readyMade({
    name: 'Club Yard',
    blurb: 'Six tracks and fourteen cars to sort by destination.',
    planName: 'Sort the arrivals',
    lead: 90,
    loco: 20,
    looks: {
      'SP 61': ['oxide-red', 'boxcar'],
      'UP 204': ['yellow', 'stock'],
      'RI 18': ['blue', 'covered-hopper'],
      'WP 7': ['orange', 'refrigerator'],
      'GN 52': ['green', 'boxcar'],
      'NP 33': ['black', 'tank'],
      'CN 410': ['red', 'container'],
      'IC 96': ['brown', 'gondola'],
      'MP 25': ['grey', 'flat'],
      'CP 140': ['maroon', 'coach'],
      'NH 8': ['silver', 'tank'],
      'PRR 71': ['black', 'open-hopper'],
      'SOO 2': ['white', 'boxcar'],
      'LV 39': ['red', 'caboose'],
    },
    tracks: {
      Arrival: [
        110,
        ['SP 61', 14, 'East'],
        ['UP 204', 17.5, 'West'],
        ['RI 18', 14, 'East'],
        ['WP 7', 14, 'Local'],
        ['GN 52', 17.5, 'West'],
      ],
      East: [100, ['NP 33', 14, 'West'], ['CN 410', 17.5, 'East'], ['IC 96', 14, 'Local']],
      West: [100, ['MP 25', 14, 'Local'], ['CP 140', 17.5, 'Repair'], ['NH 8', 14, 'East']],
      Local: [80, ['PRR 71', 14, 'West'], ['SOO 2', 14, 'Local']],
      Repair: [45, ['LV 39', 14, 'East']],
      Spare: [60],
    },
  }),
];
