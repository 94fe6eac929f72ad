import { Parser } from 'saxen';
import { isPrototype, type Scale } from '@/yard/convert';
import { fail, succeed } from '@/yard/result';
import { MOST_JMRI_RECORDS, type Reading, type Refusal } from '../refusal';
import { findRepeat } from '@/yard/repeats';
import { unitCalled } from '../words';
import { carLabel, isCloneNumber, type JmriCar, type JmriTrack, type Railway } from './railway';

/** JMRI numbers them from 1. Narrow gauges have the ratio of their scale. */
const SCALES = 'Z,N,TT,HO,OO,HO,S,S,O,O,Gauge 1,Half-inch'.split(',') as Scale[];
/** The elements that matter, by their path, and the attributes that each must have. */
const ELEMENTS = new Map([
  ['operations/settings', []],
  ['cars', []],
  ['cars/car', ['roadName', 'roadNumber']],
  ['locations', []],
  ['locations/location', ['id', 'name']],
  ['locations/location/track', ['id', 'name']],
]);
const DEEPEST = 4;
const DATE = /^(\d+)\/(\d+)\/(\d+) (\d+):(\d+)(?::(\d+))? ?([ap]m)?/i;

type Attributes = Record<string, string | undefined>;
interface Element {
  path: string;
  attributes: Attributes;
}

function elementsOf(text: string): Reading<Element[]> {
  const elements: Element[] = [];
  const names: string[] = [];
  let refusal: Refusal | undefined;
  const parser = new Parser();
  function stop(cause: Refusal): void {
    refusal ??= cause;
    parser.stop();
  }
  parser.on('openTag', (name, attributesOf, decode) => {
    if (names.push(name) > DEEPEST || !/^(settings|cars?|locations?|track)$/.test(name)) return;
    const path = names.slice(1).join('/');
    if (!ELEMENTS.has(path)) return;
    const attributes = attributesOf();
    for (const key in attributes) attributes[key] = decode(attributes[key]!).trim();
    if (elements.push({ path, attributes }) > MOST_JMRI_RECORDS + 1) {
      stop({ kind: 'too-large-a-railway' });
    }
  });
  parser.on('closeTag', () => void names.pop());
  for (const event of ['error', 'warn'] as const) {
    parser.on(event, () => stop({ kind: 'cut-short' }));
  }
  parser.parse(text);
  return refusal ? fail(refusal) : succeed(elements);
}

/** JMRI writes the month first, or the year. Old versions have a twelve-hour clock. */
function timeOf(date = ''): number {
  const [, a, b, c, hour, minute, second = 0, half] = DATE.exec(date) ?? [];
  const [year, month, day] = a?.length === 4 ? [a, b, c] : [c, a, b];
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  return (
    Date.UTC(Number(year), Number(month) - 1, Number(day), hours, Number(minute), Number(second)) ||
    0
  );
}

/** JMRI marks a caboose whatever its type is called, and in Canada that is "Van". */
const typeOf = ({ type = '', caboose }: Attributes): string =>
  caboose === 'true' && !/caboose/i.test(type) ? `${type} (caboose)` : type;

const carOf = (car: Attributes): JmriCar => ({
  label: carLabel(car.roadName!, car.roadNumber!),
  looks: { kind: typeOf(car), colour: car.color ?? '', note: car.comment ?? '' },
  length: car.length ?? '',
  arrival: timeOf(car.date),
  locationId: car.locationId,
  trackId: car.secLocationId || undefined,
  destinationTrackId: car.secDestinationId,
});

function partsOf(elements: readonly Element[]): Partial<Railway> {
  const parts: Partial<Railway> = {};
  const cars: JmriCar[] = [];
  const locations: { id: string; name: string; tracks: JmriTrack[] }[] = [];
  for (const { path, attributes } of elements) {
    const { id = '', name = '', length = '', clone, roadNumber = '' } = attributes;
    if (path === 'operations/settings') {
      const unit = unitCalled(attributes.lengthUnit ?? '') ?? null;
      parts.unit = isPrototype(unit) ? unit : null;
      parts.scale = SCALES[Number(attributes.scale) - 1] ?? null;
    } else if (path === 'cars') parts.cars = cars;
    else if (path === 'locations') parts.locations = locations;
    else if (path === 'locations/location') locations.push({ id, name, tracks: [] });
    else if (path !== 'cars/car')
      locations[locations.length - 1]!.tracks.push({ id, name, length });
    else if (clone !== 'true' && !isCloneNumber(roadNumber)) cars.push(carOf(attributes));
  }
  return parts;
}

function findLack(elements: readonly Element[]): Refusal | undefined {
  const counts = new Map<string, number>();
  for (const { path, attributes } of elements) {
    counts.set(path, (counts.get(path) ?? 0) + 1);
    const lacking = ELEMENTS.get(path)!.find((key) => attributes[key] === undefined);
    if (!lacking) continue;
    const where = `At ${path.split('/').pop()} ${counts.get(path)}`;
    return { kind: 'invalid', where, cause: `It has no ${lacking}, which JMRI always writes` };
  }
}

/** The parts of a railway that one file holds. JMRI's files of trains and routes hold none. */
export function readJmriXml(text: string): Reading<Partial<Railway>> {
  if (!text.includes('<operations-config')) return fail({ kind: 'other-kind' });
  if (text.includes('<!ENTITY')) return fail({ kind: 'own-entities' });
  const elements = elementsOf(text);
  if (!elements.ok) return elements;
  const lack = findLack(elements.value);
  if (lack) return fail(lack);
  const parts = partsOf(elements.value);
  const places = (parts.locations ?? []).flatMap((location) => [location, ...location.tracks]);
  const repeat = findRepeat(places, ({ id }) => id);
  if (!repeat) return succeed(parts);
  const cause = `Another location or track has its id, “${repeat.id}”`;
  return fail({ kind: 'invalid', where: `“${repeat.name}”`, cause });
}
