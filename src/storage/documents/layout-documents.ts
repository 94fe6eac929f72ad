import * as v from 'valibot';
import { LEAD, type Layout } from '@/yard/layout';
import { fromCentimetres, toCentimetres } from '@/yard/length';
import { childrenKey } from './generation';

const Centimetres = v.pipe(v.number(), v.finite(), v.minValue(0));

const hasUniqueIds = <Item extends { id: string }>(items: Item[]): boolean =>
  new Set(items.map(({ id }) => id)).size === items.length;

const LayoutDocument = v.object({
  id: v.string(),
  name: v.string(),
  locoLengthCm: Centimetres,
  leadTrackId: v.literal(LEAD),
  generation: v.string(),
  createdAt: v.string(),
  updatedAt: v.string(),
});

const TracksDocument = v.object({
  id: v.string(),
  layoutId: v.string(),
  records: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      lengthCm: Centimetres,
      isLead: v.boolean(),
      connectedToLead: v.boolean(),
      sortIndex: v.number(),
    }),
  ),
});

const CarsDocument = v.object({
  id: v.string(),
  layoutId: v.string(),
  records: v.array(
    v.object({
      id: v.string(),
      label: v.string(),
      lengthCm: Centimetres,
      clearanceCm: Centimetres,
    }),
  ),
});

const LayoutDocuments = v.object({
  layout: LayoutDocument,
  tracks: TracksDocument,
  cars: CarsDocument,
});

export type LayoutDocument = v.InferOutput<typeof LayoutDocument>;
export type TracksDocument = v.InferOutput<typeof TracksDocument>;
export type CarsDocument = v.InferOutput<typeof CarsDocument>;
type LayoutDocuments = v.InferOutput<typeof LayoutDocuments>;

export function makeLayoutDocuments(layout: Layout, generation: string): LayoutDocuments {
  const { id, name, createdAt, updatedAt } = layout;
  const children = { id: childrenKey({ id, generation }), layoutId: id };
  const lead = { id: LEAD, name: 'Lead', length: layout.leadLength, connected: true };
  const locoLengthCm = toCentimetres(layout.locoLength);
  return {
    layout: { id, name, locoLengthCm, leadTrackId: LEAD, generation, createdAt, updatedAt },
    tracks: {
      ...children,
      records: [lead, ...layout.tracks].map((track, sortIndex) => ({
        id: track.id,
        name: track.name,
        lengthCm: toCentimetres(track.length),
        isLead: track === lead,
        connectedToLead: track.connected,
        sortIndex,
      })),
    },
    cars: {
      ...children,
      records: layout.cars.map((car) => ({
        id: car.id,
        label: car.label,
        lengthCm: toCentimetres(car.length),
        clearanceCm: toCentimetres(car.clearance),
      })),
    },
  };
}

/** Null when the documents are damaged or one is missing. */
export function parseLayout(documents: Record<keyof LayoutDocuments, unknown>): Layout | null {
  const parsed = v.safeParse(LayoutDocuments, documents);
  if (!parsed.success) return null;
  const { layout, tracks, cars } = parsed.output;
  const lead = tracks.records.find(({ id }) => id === LEAD);
  if (!lead || !hasUniqueIds(tracks.records) || !hasUniqueIds(cars.records)) return null;
  return {
    id: layout.id,
    name: layout.name,
    locoLength: fromCentimetres(layout.locoLengthCm),
    leadLength: fromCentimetres(lead.lengthCm),
    tracks: tracks.records
      .filter((track) => track !== lead)
      .sort((a, b) => a.sortIndex - b.sortIndex)
      .map(({ id, name, lengthCm, connectedToLead }) => ({
        id,
        name,
        length: fromCentimetres(lengthCm),
        connected: connectedToLead,
      })),
    cars: cars.records.map(({ id, label, lengthCm, clearanceCm }) => ({
      id,
      label,
      length: fromCentimetres(lengthCm),
      clearance: fromCentimetres(clearanceCm),
    })),
    createdAt: layout.createdAt,
    updatedAt: layout.updatedAt,
  };
}
