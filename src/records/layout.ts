import * as v from 'valibot';
import { CAR_COLOURS, CAR_KINDS } from '@/yard/car-looks';
import { SCALES, type Scale } from '@/yard/convert';
import type { Car, Join, Layout, Spot, Track } from '@/yard/layout';
import { CLEARANCE_RANGE, LENGTH_RANGE } from '@/yard/length';
import { LIMITS } from '@/yard/limits';
import { LEAD } from '@/yard/one-lead/places';
import { list, optional, plain, recordOf, writtenAs } from './field';
import { centimetres, Flag, Id, name, Tick, Text, Time, wholeNumber } from './values';

const Kind = plain(v.picklist(CAR_KINDS));

export const TrackRecord = recordOf<Track>()({
  id: plain(v.pipe(Id.schema, v.notValue(LEAD, 'This id belongs to the lead'))),
  name: name(LIMITS.trackName),
  length: writtenAs('lengthCm', centimetres()),
  connected: writtenAs('connectedToLead', Flag),
  keepClear: Tick,
  spots: optional(list(recordOf<Spot>()({ id: Id, name: name(LIMITS.spotName) }))),
  row: optional(wholeNumber()),
  takes: optional(list(Kind)),
});

const JoinRecord = recordOf<Join>()({
  left: writtenAs('leftTrackId', Text),
  right: writtenAs('rightTrackId', Text),
});

export const CarRecord = recordOf<Car>()({
  id: Id,
  label: name(LIMITS.carLabel),
  length: writtenAs('lengthCm', centimetres()),
  clearance: writtenAs('clearanceCm', centimetres(CLEARANCE_RANGE)),
  fullName: optional(Text),
  kind: optional(Kind),
  colour: optional(plain(v.picklist(CAR_COLOURS))),
  note: optional(name(LIMITS.carNote)),
});

export const LayoutRecord = recordOf<Layout>()({
  id: Id,
  name: name(LIMITS.layoutName),
  locoLength: writtenAs('locoLengthCm', centimetres()),
  leadLength: writtenAs('leadLengthCm', centimetres({ ...LENGTH_RANGE, min: 0 })),
  scale: optional(plain(v.picklist(Object.keys(SCALES) as Scale[]))),
  createdAt: Time,
  updatedAt: Time,
  tracks: list(TrackRecord),
  joins: optional(list(JoinRecord)),
  isFlipped: Tick,
  cars: list(CarRecord),
});
