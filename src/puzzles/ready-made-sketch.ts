import type { CarColour, CarKind } from '@/yard/car-looks';
import { LOCO, newTrack, type Layout, type Stamp, type Track } from '@/yard/layout';
import { fromCentimetres } from '@/yard/length';
import { newPlan, type Plan } from '@/yard/plan';
import type { Target } from '@/yard/target';

export interface ReadyMadeYard {
  key: string;
  name: string;
  blurb: string;
  build(newStamp: () => Stamp): { layout: Layout; plan: Plan };
}

/** Its place on the target track is an order, or anything else that a target can say. */
type CarSketch = [
  label: string,
  centimetres: number,
  target?: string,
  place?: number | Partial<Target>,
];

/** Lengths are in centimetres, and each track lists its cars as a state does. */
export interface Sketch {
  name: string;
  blurb: string;
  planName: string;
  lead?: number;
  loco: number;
  holdOnLead?: boolean;
  /** By label. No two cars of a yard have both the same colour and the same kind. */
  looks: Record<string, [CarColour, CarKind]>;
  tracks: Record<string, [centimetres: number, ...cars: CarSketch[]]>;
  /** What else is true of a track, by its name. */
  details?: Record<string, Partial<Track>>;
  /** What else is true of the layout. */
  more?: Partial<Layout>;
}

const CLEARANCE = fromCentimetres(0.5);

export const idOf = (name: string): string => (name === LOCO ? LOCO : name.replace(/\W/g, ''));

function targetsOf([label, , track, place]: CarSketch): Target[] {
  const where = typeof place === 'number' ? { order: place } : place;
  return track ? [{ carId: idOf(label), trackId: idOf(track), order: null, ...where }] : [];
}

export function readyMade(sketch: Sketch): ReadyMadeYard {
  const { name, blurb, planName, lead = 0, loco, holdOnLead = false, looks } = sketch;
  const rows = Object.entries(sketch.tracks).map(([trackName, [length, ...cars]]) => ({
    track: {
      ...newTrack(idOf(trackName), trackName, fromCentimetres(length)),
      ...sketch.details?.[trackName],
    },
    cars,
  }));
  const vehicles = rows.flatMap(({ cars }) => cars);
  function build(newStamp: () => Stamp): { layout: Layout; plan: Plan } {
    const { id, now } = newStamp();
    const layout: Layout = {
      id,
      name,
      leadLength: fromCentimetres(lead),
      locoLength: fromCentimetres(loco),
      tracks: rows.map(({ track }) => track),
      cars: vehicles
        .filter(([label]) => label !== LOCO)
        .map(([label, length]) => ({
          id: idOf(label),
          label,
          length: fromCentimetres(length),
          clearance: CLEARANCE,
          colour: looks[label]![0],
          kind: looks[label]![1],
        })),
      createdAt: now,
      updatedAt: now,
      ...sketch.more,
    };
    const start = Object.fromEntries(
      rows.map(({ track, cars }) => [track.id, cars.map(([label]) => idOf(label))]),
    );
    const targets = vehicles.flatMap(targetsOf);
    return {
      layout,
      plan: newPlan(newStamp(), { layoutId: id, name: planName, holdOnLead, start, targets }),
    };
  }
  return { key: idOf(name), name, blurb, build };
}
