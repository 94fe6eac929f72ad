import { CAR_COLOURS, CAR_KINDS } from '@/yard/car-looks';
import { makeLayout, makePlan, target } from './yards';

const ROADS = ['ATSF', 'UTLX', 'DRGW', 'B&O', 'PRR', 'SOO', 'GATX'];
const NAMES = ['Arrival', 'Departure', 'Freight 1', 'Freight 2', 'Fuel', 'Caboose'];

/** A yard as people really have them. `counts` are the cars on each track. */
export function freightYard(counts = [12, 0, 6, 5, 4, 3], rules = {}) {
  const names = counts.map((_, at) => NAMES[at] ?? `Spur ${at + 1}`);
  const total = counts.reduce((sum, count) => sum + count, 0);
  const cars = Array.from({ length: total }, (_, at) => ({
    id: `c${at}`,
    label: `${ROADS[at % ROADS.length]} ${604112 + ((at * 7919) % 300_000)}`,
    length: 105 + ((at * 37) % 60),
    clearance: 10,
    kind: CAR_KINDS[(at * 3) % CAR_KINDS.length],
    colour: CAR_COLOURS[(at * 5) % CAR_COLOURS.length],
  }));
  const tracks = names.map((name, at) => ({
    id: `t${at}`,
    name,
    length: Math.max(1800 - 200 * (at % 6), 160 * counts[at]),
    connected: true,
  }));
  const waiting = cars.map(({ id }) => id);
  const start = Object.fromEntries(tracks.map(({ id }, at) => [id, waiting.splice(0, counts[at])]));
  const targets = cars
    .filter((_, at) => at % 2 === 0)
    .map(({ id }, at) =>
      at < 3 ? target(id, 't1', at + 1) : target(id, tracks[at % Math.min(5, tracks.length)].id),
    );
  return {
    layout: { ...makeLayout({ name: 'Millbrook Yard', lead: 90, loco: 18 }), tracks, cars },
    plans: [makePlan({ name: 'Tuesday freight', start, targets, ...rules })],
  };
}
