import { fromCentimetres } from '@/yard/length';
import { newPlan } from '@/yard/plan';

export const NOW = '2027-01-01T00:00:00.000Z';

/** A layout from centimetres, with names as ids. Cars are `[length, clearance]`. */
export function makeLayout({
  lead = 60,
  loco = 15,
  tracks = { A: 100, B: 80 },
  disconnected = [],
  cars = { X: [12, 1], Y: [12, 1], Z: [12, 1] },
  ...fields
} = {}) {
  return {
    id: 'layout',
    name: 'Mill Yard',
    leadLength: fromCentimetres(lead),
    locoLength: fromCentimetres(loco),
    tracks: Object.entries(tracks).map(([name, length]) => ({
      id: name,
      name,
      length: fromCentimetres(length),
      connected: !disconnected.includes(name),
    })),
    cars: Object.entries(cars).map(([label, [length, clearance]]) => ({
      id: label,
      label,
      length: fromCentimetres(length),
      clearance: fromCentimetres(clearance),
    })),
    createdAt: NOW,
    updatedAt: NOW,
    ...fields,
  };
}

export const makePlan = ({ id = 'plan', ...fields } = {}) => ({
  ...newPlan(
    { id, now: NOW },
    { layoutId: 'layout', name: 'Morning local', start: { A: ['X', 'Y', 'Z'] } },
  ),
  ...fields,
});

export const move = (from, to, ...carIds) => ({ from, to, carIds });
export const target = (carId, trackId, order = null) => ({ carId, trackId, order });

/** Cars in a muddle, each bound for a place in a train: far too many ways for a proof. */
export function crowdedYard(trackCount = 8, carsEach = 6) {
  const names = Array.from({ length: trackCount }, (_, at) => `T${at + 1}`);
  const labels = Array.from({ length: trackCount * carsEach }, (_, at) => `C${at + 1}`);
  const layout = makeLayout({
    tracks: Object.fromEntries(names.map((name) => [name, 22 * carsEach])),
    cars: Object.fromEntries(labels.map((label) => [label, [12, 1]])),
  });
  const start = Object.fromEntries(
    names.map((name, at) => [name, labels.slice(at * carsEach, (at + 1) * carsEach)]),
  );
  const targets = labels.map((label, at) => {
    const place = (at * 29) % labels.length;
    return target(label, names[place % trackCount], Math.floor(place / trackCount) + 1);
  });
  return { layout, plans: [makePlan({ start, targets })] };
}

/** A crowded yard in which every name is as long as it may be, with two plans that have a step. */
export function wordyYard(trackCount, carsEach) {
  const { layout, plans } = crowdedYard(trackCount, carsEach);
  const longest = (start, max) =>
    `${start} Güterbahnhof Westendwerder am Mühlenwehr, Nordwestseite`
      .replace(',', '')
      .padEnd(max, 'W')
      .slice(0, max)
      .trim();
  const moves = [move('T1', 'T2', 'C1', 'C2')];
  const homes = Object.entries(plans[0].start);
  const targets = homes.flatMap(([trackId, carIds]) => carIds.map((id) => target(id, trackId)));
  return {
    layout: {
      ...layout,
      name: longest('Alt', 60),
      tracks: layout.tracks.map((track) => ({ ...track, name: longest(track.id, 30) })),
      cars: layout.cars.map((car) => ({
        ...car,
        label: `DRGWM ${car.id.slice(1).padStart(6, '0')}`,
      })),
    },
    plans: ['Früh', 'Spät'].map((name, at) => ({
      ...plans[0],
      id: `plan${at}`,
      name: longest(name, 60),
      moves,
      targets,
    })),
  };
}
