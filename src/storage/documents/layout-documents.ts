import * as v from 'valibot';
import { LayoutRecord, TrackRecord } from '@/records/layout';
import { upgrade } from '@/records/upgrades';
import type { Layout } from '@/yard/layout';
import { LEAD } from '@/yard/one-lead/places';
import { findUnsoundness } from '@/yard/rules';
import { formatOf, isIntact, type Seal } from './checksum';
import { childrenKey } from './generation';
import { readRecord } from './read-record';

/** Splits a layout's record over three collections. The lead is stored as the first track. */
export function makeLayoutDocuments(layout: Layout, generation: string) {
  const { leadLengthCm, tracks, cars, ...fields } = LayoutRecord.write(layout);
  const children = { id: childrenKey({ id: layout.id, generation }), layoutId: layout.id };
  const lead = { id: LEAD, name: 'Lead', lengthCm: leadLengthCm, connectedToLead: true };
  const records = [lead, ...tracks].map((track, sortIndex) => ({
    ...track,
    isLead: track === lead,
    sortIndex,
  }));
  return {
    layout: { ...fields, leadTrackId: LEAD, generation },
    tracks: { ...children, records },
    cars: { ...children, records: cars },
  };
}

/** The schemas of the fields of a layout's document, and of one of its tracks. */
export function layoutEntries(): Record<'layout' | 'track', v.ObjectEntries> {
  const { leadLengthCm, tracks, cars, ...layout } = LayoutRecord.entries;
  return {
    layout: { ...layout, leadTrackId: v.string(), generation: v.string() },
    track: { ...TrackRecord.entries, id: v.string(), isLead: v.boolean(), sortIndex: v.number() },
  };
}

type LayoutDocuments = ReturnType<typeof makeLayoutDocuments>;
export type LayoutDocument = LayoutDocuments['layout'];
export type TracksDocument = LayoutDocuments['tracks'];
export type CarsDocument = LayoutDocuments['cars'];

const Children = v.object({
  records: v.pipe(
    v.array(v.looseObject({ id: v.string() })),
    v.check((records) => new Set(records.map(({ id }) => id)).size === records.length),
  ),
});

/** Null when the documents are damaged or one is missing. */
export function parseLayout(layout: Seal, tracks?: Seal, cars?: Seal): Layout | null {
  if (!tracks || !cars || ![layout, tracks, cars].every(isIntact)) return null;
  if (!v.is(Children, tracks) || !v.is(Children, cars)) return null;
  const record = {
    ...layout,
    leadLengthCm: tracks.records.find(({ id }) => id === LEAD)?.lengthCm,
    tracks: tracks.records.filter(({ id }) => id !== LEAD),
    cars: cars.records,
  };
  const read = readRecord(LayoutRecord, upgrade('layout', record, formatOf(layout)));
  return read && !findUnsoundness(read) ? read : null;
}
