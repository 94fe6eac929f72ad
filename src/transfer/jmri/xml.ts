import { EntityDecoder } from '@nodable/entities';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import * as v from 'valibot';
import type { Scale } from '@/yard/convert';
import { fail, succeed } from '@/yard/result';
import type { Reading } from '../refusal';
import { findRepeat } from '../repeats';
import { carLabel, type JmriUnit, type Railway } from './railway';

/** JMRI numbers them from 1. Narrow gauges have the ratio of their scale. */
const SCALES: Scale[] = ['Z', 'N', 'TT', 'HO', 'OO', 'HO', 'S', 'S', 'O', 'O', 'G'];
const UNITS = new Map<string, JmriUnit>([
  ['feet', 'ft'],
  ['meters', 'm'],
]);
const LISTS = new Set(['car', 'location', 'track']);
const WANTED = new Set(['operations-config', 'operations', 'settings', 'cars', 'locations']);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  attributesGroupName: '$',
  // XML's five entities and numbered characters.
  entityDecoder: new EntityDecoder(),
  isArray: (name, _path, _isLeaf, isAttribute) => !isAttribute && LISTS.has(name),
  updateTag: (name) => LISTS.has(name) || WANTED.has(name),
});

const Text = v.optional(v.string(), '');
const Reference = v.optional(v.string());

/** The parser gives an element with nothing in it as empty text. */
const element = <Entries extends v.ObjectEntries>(entries: Entries) =>
  v.optional(
    v.pipe(
      v.unknown(),
      v.transform((node) => node || {}),
      v.object(entries),
    ),
  );
const list = <Entries extends v.ObjectEntries>(entries: Entries) =>
  v.optional(v.array(v.object(entries)), []);

const Config = v.object({
  operations: element({ settings: element({ $: element({ lengthUnit: Text, scale: Text }) }) }),
  cars: element({
    car: list({
      $: v.object({
        roadName: v.string(),
        roadNumber: v.string(),
        length: Text,
        locationId: Reference,
        secLocationId: Reference,
        secDestinationId: Reference,
      }),
    }),
  }),
  locations: element({
    location: list({
      $: v.object({ id: v.string(), name: v.string() }),
      track: list({ $: v.object({ id: v.string(), name: v.string(), length: Text }) }),
    }),
  }),
});

function partsOf(config: v.InferOutput<typeof Config>): Partial<Railway> {
  const parts: Partial<Railway> = {};
  const settings = config.operations?.settings?.$;
  if (settings) {
    parts.unit = UNITS.get(settings.lengthUnit.toLowerCase()) ?? null;
    parts.scale = SCALES[Number(settings.scale) - 1] ?? null;
  }
  if (config.cars) {
    parts.cars = config.cars.car.map(({ $: car }) => ({
      label: carLabel(car.roadName, car.roadNumber),
      length: car.length,
      locationId: car.locationId,
      trackId: car.secLocationId || undefined,
      destinationTrackId: car.secDestinationId,
    }));
  }
  if (config.locations) {
    parts.locations = config.locations.location.map(({ $: location, track }) => ({
      ...location,
      tracks: track.map(({ $ }) => $),
    }));
  }
  return parts;
}

function parseXml(text: string): Reading<Record<string, unknown>> {
  if (text.includes('<!ENTITY')) return fail({ kind: 'own-entities' });
  const validity = XMLValidator.validate(text);
  if (validity !== true) {
    const { line } = validity.err;
    return fail({ kind: 'cut-short', detail: line > 1 ? `see line ${line}` : undefined });
  }
  try {
    return succeed(parser.parse(text));
  } catch {
    return fail({ kind: 'cut-short' });
  }
}

/** The parts of a railway that one file holds. JMRI's files of trains and routes hold none. */
export function readJmriXml(text: string): Reading<Partial<Railway>> {
  if (!text.includes('<operations-config')) return fail({ kind: 'other-kind' });
  const xml = parseXml(text);
  if (!xml.ok) return xml;
  const config = v.safeParse(Config, xml.value['operations-config'] || {}, { abortEarly: true });
  if (!config.success) {
    const path = (config.issues[0].path ?? []).filter(({ key }) => key !== '$');
    const place = path.map(({ key }) => (typeof key === 'number' ? key + 1 : key)).join(' ');
    return fail({ kind: 'invalid', where: `At ${place}`, cause: 'This is not as JMRI writes it' });
  }
  const parts = partsOf(config.output);
  const places = (parts.locations ?? []).flatMap((location) => [location, ...location.tracks]);
  const repeat = findRepeat(places, ({ id }) => id);
  if (!repeat) return succeed(parts);
  const cause = `Another location or track has its id, “${repeat.id}”`;
  return fail({ kind: 'invalid', where: `“${repeat.name}”`, cause });
}
