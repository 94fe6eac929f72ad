import { readPasted } from '@/transfer/files';
import { colourCalled } from '@/transfer/looks/colour-words';
import { describeLosses, kindsCalled } from '@/transfer/looks/looks';
import { outcomeOf } from '@/transfer/roster/outcome';
import { describeLooks } from '@/wording/cars';
import { LIMITS } from '@/yard/limits';

const kindsOf = (...texts) => texts.map((text) => kindsCalled(texts).get(text) ?? null);
const outcome = (text, answers = {}, layout = undefined) =>
  outcomeOf(readPasted(text).value, answers, layout);
const looksIn = (...args) => outcome(...args).added.map(describeLooks);

test.each(
  Object.entries({
    boxcar:
      "Boxcar - Hi-Cube; 40' Box; Plug door; 50 ft double door; 12T Vent Van; Grain boxcar; Gedeckter Güterwagen; Couvert; XM; Xm; Gbs 254; Gs; Hbbillns; VAA",
    refrigerator:
      'Reefer; Plug door reefer; ReefMech; Refrigerated van; Kühlwagen; Koelwagen; RS; RBL; Ibbhs',
    stock: "Stock; 36' Stock Car; Cattle van; Verschlagwagen; SM",
    'open-hopper':
      'Hopper; HopCoal; Ore car; Selbstentladewagen; Wagon trémie; HM; HF-coal; Fcs; HAA',
    'covered-hopper':
      'HopGrain; Hopper, covered; Covered 2-bay hopper; Airslide; Silowagen; LO; Tds; TAGNPPS',
    gondola:
      'Gon-scrap; Covered gondola; 7 Plank; 16t Mineral; Offener Güterwagen; Open wagen; GS; Eaos 106; E',
    flat: 'Flatcar; Pulpwood; FlatBHWood; Flat car with tank; Bogie bolster; Rungenwagen; FM; Res; Rs 680; Kbs',
    tank: 'Tank Oil; Milk tanker; Kesselwagen mit Bremserhaus; Wagon-citerne; TM; Zacns; Z',
    container: "Container flat; Tank container; 48' Well car; Containertragwagen; Sgns; Lgjs",
    coach: 'Passenger; Baggage; Mk1 Brake Third; Personenwagen; Slaaprijtuig; PA; ABm',
    caboose: 'Caboose; 20T Brake van; Guard’s van; Güterzugbegleitwagen; NE; Pwg',
  }),
)('a %s is known by its words and its codes', (kind, values) => {
  expect(values.split('; ').filter((text) => kindsOf(text)[0] !== kind)).toEqual([]);
});

test('what is not understood gets no kind', () => {
  const values =
    `Freight; Rolling stock; Güterwagen; MOW; Autorack; FA; Tank engine; Dampflok; RS-3; Re 460;
    Ge 4/4; Xas; Shimmns; Boxcar/Flat; Gas; Kit; Oil; Red; Empty; HO; Ho; 40; ?; __proto__`.split(
      /;\s+/,
    );
  expect(values.filter((text) => kindsOf(text)[0])).toEqual([]);
});

test('the rest of a column settles a code that means two things', () => {
  expect(kindsOf('XM', 'GS', 'T', 'G')).toEqual(['boxcar', 'gondola', 'tank', 'gondola']);
  expect(kindsOf('EAOS', 'GS', 'T', 'G')).toEqual([
    'gondola',
    'boxcar',
    'covered-hopper',
    'boxcar',
  ]);
  expect(kindsOf('E', 'G', 'Z', 'I')).toEqual(['gondola', 'boxcar', 'tank', 'refrigerator']);
  expect(kindsOf('Xm', 'Gs', 'Rs')).toEqual(['boxcar', 'gondola', 'refrigerator']);
  expect(kindsOf('Boxcar', 'T', 'G')).toEqual(['boxcar', null, null]);
  expect(kindsOf('A', 'B', 'C', 'D', 'E')).toEqual([null, null, null, null, null]);
});

test.each([
  ['oxide-red', 'Tuscan; Tuscan Red; Boxcar Red; BR Bauxite (Early); rotbraun; Red-brown; Oxide'],
  ['red', 'Red/White; Red/Brown; verkehrsrot; rouge; Red with white lettering'],
  ['brown', 'braun; Marron; bruin; Dark brown'],
  ['black', 'BLK; White lettering on black; schwarz; Weathered black'],
  ['grey', 'Gray; GWR Grey; blaugrau'],
  ['green', 'Pullman Green; Chromoxidgrün; Chrome Oxide Green'],
  ['maroon', 'Crimson and cream; weinrot'],
  [undefined, 'Purple/White; Weathered; Undecorated; Green Bay & Western; 3'],
])('%s is known by its names', (colour, values) => {
  expect(values.split('; ').filter((text) => colourCalled(text) !== colour)).toEqual([]);
});

test.each([
  ['English headings', 'Label,Length (cm),Type,Color\nA 1,14,Tank,Black\nB 2,14,XM,Tuscan'],
  ['German ones', 'Name;Länge (cm);Wagenart;Farbe\nA 1;14;Zacns;schwarz\nB 2;14;Gbs;rotbraun'],
  ['unknown ones', 'Label,Length (cm),Laji,Väri\nA 1,14,Tank,Black\nB 2,14,Box,Tuscan'],
  ['none', 'A 1,14 cm,Tank,Black\nB 2,14 cm,Boxcar,Tuscan'],
  ['a description', 'Label,Length (cm),Description\nA 1,14,Black tank car\nB 2,14,Tuscan boxcar'],
  [
    'rivals',
    'Label,Length (cm),Class,Coupler type,AAR code,Roof colour,Colour\nA 1,14,O-50,E,TM,Red,Black\nB 2,14,B-50,E,XM,Red,Tuscan',
  ],
])('kinds and colours are found under %s', (_, text) => {
  expect(looksIn(text, { label: 0, number: null })).toEqual(['black tank', 'oxide red boxcar']);
});

test('labels, notes and storage boxes give no kind', () => {
  const text = 'Label,Length (cm),Kept in,Notes\nTank 1,14,Box 1,Red flat\nVan 2,14,Box 2,Blue van';
  expect(looksIn(text)).toEqual(['', '']);
  expect(looksIn(text, { kind: 0 })).toEqual(['tank', 'boxcar']);
});

test('each value is listed with its count, and can be corrected', () => {
  const text =
    'Label,Length (cm),Type\nA 1,14,Tank\nA 2,14,Tank\nA 3,14,Coilcar\nA 4,14,\nA 5,14,Van';
  const { meanings } = outcome(text).table.looks;
  expect(meanings.map(({ text, count, looks }) => [text, count, looks.kind])).toEqual([
    ['Coilcar', 1, undefined],
    ['Tank', 2, 'tank'],
    ['Van', 1, 'boxcar'],
  ]);
  const corrections = { [meanings[0].id]: 'gondola', [meanings[1].id]: '' };
  expect(looksIn(text, { corrections })).toEqual(['', '', 'gondola', '', 'boxcar']);
});

test('a car that the layout has keeps its looks, and is not counted', () => {
  const layout = { cars: [{ label: 'A 1', length: 140, clearance: 0 }], tracks: [] };
  const { added, table } = outcome('Label,Length (cm),Type\nA 1,14,Tank\nA 2,14,Van', {}, layout);
  expect([added.length, table.looks.meanings.map(({ text }) => text)]).toEqual([1, ['Van']]);
});

test('a note is put on one line, and one over the limit is cut and counted', () => {
  const long = '🚃'.repeat(LIMITS.carNote);
  const text = `Label,Length (cm),Comment\nA 1,14,"Loose\ncoupler"\nA 2,14,${long}\nA 3,14,${long}!`;
  const { added, table } = outcome(text);
  expect(added.map(({ note }) => note)).toEqual(['Loose coupler', long, `${long.slice(2)}…`]);
  expect(table.looks.cutNotes).toBe(1);
});

describe('words that are not understood', () => {
  const text =
    'Label,Length (cm),Type,Colour,Note\nA 1,14,Autorack,Pink,old\nB 2,14,Autorack,Red,\nC 3,14,Crane,Red,';
  const losses = (answers) => describeLosses(outcome(text, answers).table.looks);

  test('are counted, until they are given a meaning', () => {
    expect(losses({})).toEqual([expect.stringMatching(/^2 kinds and 1 colour not understood/)]);
    const corrections = { 'kind of Autorack': 'flat', 'kind of Crane': '' };
    expect(losses({ corrections, mends: { 2: { colour: 'red' } } })).toEqual([]);
  });

  test('give way to what is chosen for one row', () => {
    const mends = { 2: { kind: 'flat', note: '' }, 3: { colour: null, note: 'new' } };
    expect(outcome(text, { mends }).added).toEqual([
      { label: 'A 1', length: 140, clearance: 0, kind: 'flat' },
      { label: 'B 2', length: 140, clearance: 0, note: 'new' },
      { label: 'C 3', length: 140, clearance: 0, colour: 'red' },
    ]);
  });
});
