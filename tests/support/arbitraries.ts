/** Whatever a user could have stored. */
import fc from 'fast-check';
import { LEAD } from '@/yard/one-lead/places';
import { applyMove } from '@/yard/rules';
import { nameKey } from '@/yard/names';
import { carsOn } from '@/yard/state';

const AWKWARD = [...`=+-@'",;|<>&\\ \t0O.é🚂`, 'Total', 'Length', '="1"', 'cm'];

const name = (max) =>
  fc
    .array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'grapheme', maxLength: 2 })))
    .map((parts) => Array.from(parts.join('')).slice(0, max).join('').trim())
    .filter(Boolean);

const length = fc.oneof(fc.integer({ min: 1, max: 900 }), fc.integer({ min: 1, max: 100_000 }));
const time = fc
  .date({ min: new Date(0), max: new Date('2100'), noInvalidDate: true })
  .map((date) => date.toISOString());
const named = (record, key, maxLength) =>
  fc.uniqueArray(fc.record(record, { noNullPrototype: true }), {
    maxLength,
    selector: (item) => nameKey(item[key]),
  });
const numbered = (prefix) => (items) => items.map((item, at) => ({ ...item, id: prefix + at }));

export const cars = named(
  { label: name(12), length, clearance: fc.integer({ min: 0, max: 1000 }) },
  'label',
  8,
).map(numbered('car'));

const layout = fc.record({
  name: name(60),
  locoLength: length,
  leadLength: length,
  tracks: named({ name: name(30), length, connected: fc.boolean() }, 'name', 4).map(numbered('t')),
  cars,
  createdAt: time,
  updatedAt: time,
});

const sketch = fc.record({
  name: name(60),
  countLocoOnLead: fc.boolean(),
  holdOnLead: fc.boolean(),
  par: fc.option(fc.record({ moves: fc.nat(30), proven: fc.boolean() }, { noNullPrototype: true })),
  branchedAtStep: fc.option(fc.nat(9)),
  createdAt: time,
  updatedAt: time,
  draws: fc.array(fc.nat(), { minLength: 60, maxLength: 60 }),
});

/** Its steps move cars that are there, whether or not they fit. */
function planOn(layout, { draws, ...fields }, index) {
  let drawn = 0;
  const below = (count) => draws[drawn++ % draws.length] % count;
  const pick = (items) => items[below(items.length)];
  const tracks = layout.tracks.map(({ id }) => id);
  const stops = fields.holdOnLead ? [LEAD, ...tracks] : tracks;
  const start = {};
  const targets = [];
  for (const { id } of tracks.length ? layout.cars : []) {
    if (below(5) === 0) continue;
    (start[pick(stops)] ??= []).push(id);
    if (below(2)) targets.push({ carId: id, trackId: pick(tracks), order: below(4) || null });
  }
  const moves = [];
  for (let state = start, tries = stops.length ? 12 : 0; tries > 0; tries--) {
    const [from, to] = [pick(stops), pick(stops)];
    const count = 1 + below(3);
    const standing = carsOn(state, from);
    const carIds = from === LEAD ? standing.slice(-count) : standing.slice(0, count);
    const { after, move } = applyMove(layout, fields, state, { from, to, carIds });
    if (after !== state) moves.push(move);
    state = after;
  }
  return {
    ...fields,
    id: `${layout.id}-plan${index}`,
    layoutId: layout.id,
    parentPlanId: fields.branchedAtStep === null ? null : `${layout.id}-plan${below(4)}`,
    start,
    targets,
    moves,
    stepsRun: below(2) ? below(moves.length + 1) : null,
  };
}

export const contents = fc
  .array(fc.tuple(layout, fc.array(sketch, { maxLength: 3 })), { maxLength: 3 })
  .map((items) =>
    items.map(([fields, sketches], index) => {
      const layout = { ...fields, id: `layout${index}` };
      return { layout, plans: sketches.map((each, at) => planOn(layout, each, at)) };
    }),
  );
