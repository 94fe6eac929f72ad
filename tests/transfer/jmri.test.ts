import fc from 'fast-check';
import { readFiles } from '@/transfer/files';
import { jmriYard } from '@/transfer/jmri/yard';
import { describeRefusal } from '@/transfer/refusal';
import { findOverfull } from '@/yard/replay';
import { saved } from '../support/files';
import { ALDER, carsFile, locationsFile, settingsFile } from '../support/jmri';
import { importFiles, sourceOf } from './read';

const [LOCATIONS, CARS, SETTINGS] = ALDER;

const read = (files) => readFiles(files.map(saved).map(sourceOf));
async function yardOf(files, measure) {
  const found = await read(files);
  if (!found.ok) return found;
  const { railway } = found.value;
  return jmriYard(railway, railway.locations[0], measure ?? railway);
}
const refusal = async (...files) => describeRefusal((await yardOf(files)).fault);
const edited = (file, from, to) => ({ ...file, text: file.text.replace(from, to) });

const ALDER_YARD = {
  tracks: [
    { id: 'track-1', name: 'Arrival', length: 1540, connected: true },
    { id: 'track-2', name: 'Ice & Coal', length: 462, connected: true },
  ],
  cars: [
    { id: 'car-1', label: 'B&O 000001', length: 140, clearance: 14 },
    { id: 'car-2', label: 'STL&SF126873', fullName: 'STL&SF 126873', length: 175, clearance: 14 },
    { id: 'car-3', label: 'SP 4522', length: 140, clearance: 14 },
  ].map((car) => ({ ...car, kind: 'boxcar', colour: 'red' })),
  start: { 'track-1': ['car-1', 'car-2'], 'track-2': ['car-3'] },
  targets: [{ carId: 'car-1', trackId: 'track-2', order: null }],
  isDated: false,
  notes: [],
  looks: {
    cutNotes: 0,
    meanings: [{ kind: 'boxcar' }, { colour: 'red' }].map((looks) =>
      expect.objectContaining({ looks, count: 3 }),
    ),
  },
};

test('a location gives its tracks, its cars and their destinations there', async () => {
  expect((await yardOf(ALDER)).value).toEqual(ALDER_YARD);
  const trains = { name: 'Trains.xml', text: '<operations-config><trains/></operations-config>' };
  expect((await yardOf([trains, SETTINGS, CARS, LOCATIONS])).value).toEqual(ALDER_YARD);
});

test('types, colours and comments come in from the XML and the CSV, with or without tracks', async () => {
  const more = { type: 'Van', caboose: true, color: 'Tuscan', comment: 'Lit & weathered' };
  const xml = carsFile([['CN', 1, 40, '1s1', undefined, more]]);
  const row = (place) => ({
    name: 'cars.csv',
    text: `1,CN,NE,40,3,Tuscan,,,${place},E,,0,,Lit & weathered`,
  });
  const looks = [{ kind: 'caboose', colour: 'oxide-red', note: 'Lit & weathered' }];
  for (const cars of [xml, row('Alder Yard,-,Arrival')])
    expect((await yardOf([LOCATIONS, cars, SETTINGS])).value.cars).toMatchObject(looks);
  for (const cars of [xml, row(',-,')]) {
    const { outcome } = await importFiles([saved(cars)], { reply: ({ replies }) => replies[0] });
    expect(outcome.added).toMatchObject(looks);
  }
});

test('metres in HO', async () => {
  const files = [locationsFile({ Yard: { A: 192 } }), carsFile([['SP', 1, 14, '1s1']])];
  const { tracks, cars } = (await yardOf([...files, settingsFile('Meters')])).value;
  expect([tracks[0].length, cars[0].length, cars[0].clearance]).toEqual([2204, 161, 11]);
});

test.each([
  ...['Feet', 'Fuß', 'Pieds', 'Piedi', 'voet', 'Fod'].map((word) => [word, 'ft']),
  ...['Meters', 'm', 'Mètres', 'Metri', 'meter'].map((word) => [word, 'm']),
  ['Ellen', null],
])('the unit “%s” is %s', async (word, unit) => {
  expect((await read([LOCATIONS, settingsFile(word)])).value.railway.unit).toBe(unit);
});

test('the car that came last stands nearest the lead', async () => {
  const dates = ['12/31/2025 23:59:59', '', '01/02/2026 01:15PM', '2026/01/02 09:00:00'];
  const cars = dates.map((date, at) => ['SP', at, 40, '1s1', undefined, { date }]);
  const { value: yard } = await yardOf([LOCATIONS, carsFile(cars), SETTINGS]);
  expect(yard.start['track-1']).toEqual(['car-3', 'car-4', 'car-1', 'car-2']);
});

test('files that are not needed are named, and a copy only stands in for what is missing', async () => {
  const [cars, settings] = [CARS, SETTINGS].map((file) => ({ ...file, name: `${file.name}.bak` }));
  const { value } = await read([cars, settings, LOCATIONS, CARS, { name: 'a.pdf', text: '%PDF' }]);
  expect(value).toMatchObject({ passedOver: [cars.name, 'a.pdf'], railway: { unit: 'ft' } });
});

test('what the chosen files lack is left open', async () => {
  expect((await read([LOCATIONS])).value.railway).toMatchObject({
    cars: null,
    unit: null,
    scale: null,
  });
});

describe('the car CSV', () => {
  const row = (start, destination = '') => `${start}${','.repeat(21)}${destination}`;
  const text = [
    row('Numéro,Compagnie,Type,Longueur,,,,,Lieu,-,Voie'),
    row('000001,B&O,Boxcar,40,,Red,,,Alder Yard,-,Arrival', 'Alder Yard,-,Ice & Coal'),
    row('126873,STL&SF,Boxcar,50,,Red,,,Alder Yard,-,Arrival', 'Birch Mill,-,Arrival'),
    row('4522,SP,Boxcar,40,,Red,,,Alder Yard,-,Ice & Coal'),
    row('77,GN,Boxcar,40,,,,,,-,'),
  ].join('\r\n');
  const csv = { name: 'cars.csv', text };

  test('stands in for the car roster', async () => {
    expect((await yardOf([csv, LOCATIONS, SETTINGS])).value).toEqual(ALDER_YARD);
  });

  test('alone gives tracks with no lengths', async () => {
    const tracks = ALDER_YARD.tracks.map((track) => ({ ...track, length: null }));
    expect((await yardOf([csv], { unit: 'ft', scale: 'HO' })).value).toEqual({
      ...ALDER_YARD,
      tracks,
    });
  });

  test('with no locations is a roster', async () => {
    expect((await read([{ name: 'a', text: '1,SP,Boxcar,40' }])).value.kind).toBe('roster');
  });
});

test('a track that JMRI fills exactly, now or with its arrivals, is never overfull', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.integer({ min: 6, max: 89 }), { minLength: 1, maxLength: 20 }),
    fc.integer({ min: 1, max: 12 }),
    fc.constantFrom(['Feet', 4], ['Meters', 1]),
    async (lengths, scale, [unit, coupler]) => {
      const full = lengths.reduce((sum, length) => sum + length + coupler, 0);
      const { value: yard } = await yardOf([
        locationsFile({ Yard: { From: full, To: full } }),
        carsFile(lengths.map((length, at) => ['SP', at, length, '1s1', '1s2'])),
        settingsFile(unit, scale),
      ]);
      const train = yard.start['track-1'];
      const state = { 'track-1': train, 'track-2': train };
      expect(findOverfull({ layout: yard, rules: {}, state })).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 150 });
});

test('whatever had to change is said', async () => {
  const tracks = { 'The long siding behind the old goods shed': 88, Staging: 99_999, STAGING: 0 };
  const cars = [1, 2].map((number) => ['SP', number, 40, '1s1']);
  const files = [locationsFile({ Yard: tracks }), carsFile(cars), settingsFile('Feet', 1)];
  expect((await yardOf(files)).value.notes).toEqual([
    '“The long siding behind the old goods shed” is named “The long siding behind the old” here.',
    'Staging would be 13854.4 cm. It gets 10000 cm, the nearest allowed.',
    '“STAGING” is named “STAGING 2” here.',
    'STAGING would be 0 cm. It gets 0.1 cm, the nearest allowed.',
  ]);
});

test('only the standard entities are expanded', async () => {
  const locations = edited(LOCATIONS, 'Ice &amp; Coal', 'G&#252;ter &lt;&nbsp;&amp;lt;');
  expect((await yardOf([locations, SETTINGS])).value.tracks[1].name).toBe('Güter <&nbsp;&lt;');
  const own = edited(CARS, /SYSTEM ".*"/, '[<!ENTITY a "aaaa">]');
  expect(await refusal(own, LOCATIONS)).toMatch(/entities of its own/);
});

test.each([
  [[{ ...CARS, text: CARS.text.slice(0, -40) }, LOCATIONS], /cut short/],
  [[SETTINGS], /OperationsLocationRoster\.xml/],
  [[CARS, { ...CARS, name: 'Old.xml' }], /“Old.xml” hold the same part/],
  [
    [
      { name: 'a.csv', text: 'X,1' },
      { name: 'b.json', text: '{}' },
    ],
    /by itself/,
  ],
  [[{ name: 'a.xml', text: '<?xml version="1.0"?><rss/>' }], /not a Shunting Planner backup/],
  [[edited(LOCATIONS, 'id="1s2"', 'id="1s1"')], /has its id, “1s1”/],
  [[edited(CARS, ' roadName="SP"', ''), LOCATIONS], /At car 3: It has no roadName/],
  [[edited(CARS, 'length="50"', 'length="long"'), LOCATIONS, SETTINGS], /126873, “long”/],
  [[edited(CARS, 'secLocationId="1s2"', 'secLocationId="1s9"'), LOCATIONS, SETTINGS], /SP 4522/],
  [[carsFile([1, 2].map((at) => ['SP', 1, 40, `1s${at}`])), LOCATIONS, SETTINGS], /listed twice/],
])('bad files %# are refused with their cause', async (files, cause) => {
  expect(await refusal(...files)).toMatch(cause);
});
