export const LIGHT = {
  ground: '#F6F3EC',
  surface: '#FFFFFF',
  well: '#ECE7DC',
  line: '#DDD7CA',
  outline: '#857D6E',
  rail: '#8C8474',
  ink: '#1C2024',
  muted: '#5A6068',
  onInk: '#FFFFFF',
  signal: '#F2B01E',
  onSignal: '#1C2024',
  caution: '#7A5200',
  cautionWash: '#FCEFCB',
  good: '#1E6B40',
  goodWash: '#DFF0E4',
  bad: '#B3261E',
  badWash: '#FBE6E2',
  scrim: 'rgba(20, 23, 26, 0.5)',
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  ground: '#14171A',
  surface: '#212529',
  well: '#30353B',
  line: '#373D44',
  outline: '#868E98',
  rail: '#7C848E',
  ink: '#F3F1EC',
  muted: '#ADB3BB',
  onInk: '#14171A',
  signal: '#F2B01E',
  onSignal: '#1C2024',
  caution: '#F2B01E',
  cautionWash: '#3A2F14',
  good: '#7BD39C',
  goodWash: '#1B3526',
  bad: '#FF9C91',
  badWash: '#43211E',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** One for each track's badge. White lettering reads on all of them. */
const LIVERIES = [
  '#2E68A8',
  '#A8432D',
  '#2D7650',
  '#7A4E9E',
  '#8F6210',
  '#15727D',
  '#A83A6B',
  '#5C6B1F',
  '#4650B0',
  '#744B36',
];
export const LETTERING = '#FFFFFF';

export const liveryFor = (trackIndex: number): string => LIVERIES[trackIndex % LIVERIES.length]!;
