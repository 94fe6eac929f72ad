import { LOCO } from '@/yard/layout';
import { idOf, readyMade, type ReadyMadeYard, type Sketch } from '../ready-made-sketch';

/** `joins` says, for each track, which tracks its right end leads to. */
function trackPlan(sketch: Sketch & { joins: Record<string, string[]> }): ReadyMadeYard {
  const joins = Object.entries(sketch.joins).flatMap(([left, rights]) =>
    rights.map((right) => ({ left: idOf(left), right: idOf(right) })),
  );
  return readyMade({ ...sketch, more: { joins } });
}

const spots = (...names: string[]) => names.map((name) => ({ id: idOf(name), name }));

const TIMESAVER = trackPlan({
  name: 'Timesaver',
  blurb: 'John Allen’s puzzle of 1972. Set two cars out, and take two back.',
  planName: 'Contest',
  loco: 15,
  looks: {
    'B&O 45547': ['blue', 'boxcar'],
    'DRGW 13235': ['grey', 'covered-hopper'],
    'CP 97456': ['orange', 'refrigerator'],
    'PC 65657': ['black', 'tank'],
    'SP 54602': ['oxide-red', 'flat'],
  },
  tracks: {
    Inbound: [48, ['DRGW 13235', 15, 'East'], ['B&O 45547', 15, 'West'], [LOCO, 15, 'Inbound']],
    North: [48, ['CP 97456', 15, 'Inbound']],
    West: [33],
    Loop: [19],
    Main: [33, ['PC 65657', 15, 'Main']],
    East: [33],
    South: [33, ['SP 54602', 15, 'Inbound']],
  },
  joins: {
    Inbound: ['North'],
    West: ['North', 'Loop', 'Main'],
    Loop: ['East'],
    Main: ['East'],
    South: ['Main'],
  },
});

const TERMINUS = trackPlan({
  name: 'Branch terminus',
  blurb:
    'Run round the pick-up goods, shunt two sidings, and leave with the brake van (caboose) last.',
  planName: 'Pick-up goods',
  loco: 12,
  looks: {
    B954521: ['brown', 'caboose'],
    B786393: ['oxide-red', 'boxcar'],
    B229015: ['black', 'open-hopper'],
    B893343: ['yellow', 'stock'],
    M411459: ['grey', 'gondola'],
  },
  tracks: {
    Branch: [
      50,
      ['B954521', 10, 'Branch', { block: 2 }],
      ['B786393', 8.5, 'Goods'],
      ['B229015', 8.5, 'Coal'],
      [LOCO, 12, 'Branch', 1],
    ],
    Platform: [42],
    Loop: [42],
    Release: [24],
    Coal: [32, ['M411459', 8.5, 'Branch', { block: 1 }]],
    Goods: [32, ['B893343', 8.5, 'Branch', { block: 1 }]],
  },
  details: {
    Coal: { takes: ['open-hopper', 'gondola'] },
    Goods: { takes: ['boxcar', 'refrigerator', 'stock', 'flat'] },
  },
  joins: {
    Branch: ['Platform', 'Loop'],
    Platform: ['Release'],
    Loop: ['Release', 'Goods'],
    Coal: ['Loop'],
  },
});

const THROUGH_STATION = trackPlan({
  name: 'Through station',
  blurb: 'Work a facing and a trailing spur, and keep the main line clear.',
  planName: 'Eastbound local',
  loco: 16,
  looks: {
    'ATSF 999507': ['red', 'caboose'],
    'UTLX 77412': ['black', 'tank'],
    'ATSF 142857': ['oxide-red', 'boxcar'],
    'GATX 20316': ['silver', 'tank'],
    'GN 27024': ['green', 'boxcar'],
  },
  tracks: {
    West: [
      66,
      ['ATSF 999507', 12, 'East', { block: 2, fromRight: true }],
      ['UTLX 77412', 14, 'Fuel'],
      ['ATSF 142857', 15, 'Freight', { spotId: idOf('Door 2') }],
      [LOCO, 16, 'East', { order: 1, fromRight: true }],
    ],
    Main: [50],
    East: [66],
    Fuel: [48, ['GATX 20316', 14, 'East', { block: 1, fromRight: true }]],
    Siding: [50],
    Freight: [50, ['GN 27024', 15, 'East', { block: 1, fromRight: true }]],
  },
  details: {
    Main: { keepClear: true },
    Fuel: { takes: ['tank'] },
    Freight: { takes: ['boxcar', 'refrigerator'], spots: spots('Door 1', 'Door 2') },
  },
  joins: {
    West: ['Main', 'Siding'],
    Main: ['East'],
    Fuel: ['Siding'],
    Siding: ['East', 'Freight'],
  },
});

const SWITCHBACK = trackPlan({
  name: 'Switchback',
  blurb: 'Empties go up to the mine and loads come down, two at a time.',
  planName: 'Mine run',
  loco: 13,
  looks: {
    'DM&IR 3108': ['maroon', 'open-hopper'],
    'DM&IR 3277': ['brown', 'open-hopper'],
    'LS&I 7415': ['black', 'open-hopper'],
    'LS&I 7962': ['grey', 'gondola'],
    'SOO 4451': ['white', 'boxcar'],
  },
  tracks: {
    Valley: [
      48,
      [LOCO, 13, 'Valley'],
      ['DM&IR 3108', 10, 'Mine'],
      ['SOO 4451', 11, 'Store'],
      ['DM&IR 3277', 10, 'Mine'],
    ],
    Mill: [47],
    Lower: [36],
    Grade: [20],
    Upper: [36],
    Store: [14],
    Mine: [24, ['LS&I 7415', 10, 'Mill'], ['LS&I 7962', 10, 'Mill']],
  },
  // The rows make it climb the page.
  details: {
    Valley: { row: 3 },
    Mill: { row: 3 },
    Lower: { row: 2 },
    Grade: { row: 2, keepClear: true },
    Upper: { row: 1 },
    Store: { row: 1, takes: ['boxcar'] },
    Mine: { row: 0, takes: ['open-hopper', 'gondola'] },
  },
  joins: { Upper: ['Mine', 'Store', 'Grade'], Grade: ['Lower'], Valley: ['Lower', 'Mill'] },
});

const DOUBLE_ENDED_YARD = trackPlan({
  name: 'Double-ended yard',
  blurb: 'A ladder at each end. Sort seven cars from whichever is quicker.',
  planName: 'Sort from both ends',
  loco: 15,
  looks: {
    'PRR 604112': ['black', 'open-hopper'],
    'NYC 174853': ['green', 'boxcar'],
    'PFE 45698': ['orange', 'refrigerator'],
    'SHPX 12093': ['silver', 'tank'],
    'NKP 66210': ['brown', 'gondola'],
    'BM 76415': ['blue', 'boxcar'],
    'UP 47340': ['yellow', 'stock'],
  },
  tracks: {
    West: [48, [LOCO, 15, 'West']],
    Arrival: [
      64,
      ['PRR 604112', 14, 'Through'],
      ['NYC 174853', 15, 'Local'],
      ['PFE 45698', 15, 'Through'],
      ['SHPX 12093', 14, 'Local'],
    ],
    Through: [64, ['NKP 66210', 15, 'Local'], ['BM 76415', 15, 'Through']],
    Local: [64, ['UP 47340', 15, 'Through']],
    East: [48],
  },
  joins: {
    West: ['Arrival', 'Through', 'Local'],
    Arrival: ['East'],
    Through: ['East'],
    Local: ['East'],
  },
});

export const READY_MADE_TRACK_PLANS: readonly ReadyMadeYard[] = [
  TIMESAVER,
  TERMINUS,
  THROUGH_STATION,
  SWITCHBACK,
  DOUBLE_ENDED_YARD,
];
