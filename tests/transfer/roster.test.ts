import fc from 'fast-check';
import { parse } from 'papaparse';
import { readSpreadsheet } from '@/transfer/files';
import { describeRefusal } from '@/transfer/refusal';
import { rosterCsv } from '@/transfer/roster/export';
import { firstChoices, previewRoster } from '@/transfer/roster/preview';
import { setDecimalSeparator } from '@/wording/numbers';
import { cars } from '../support/arbitraries';

function preview(text, choices = {}, taken = []) {
  const { value: roster } = readSpreadsheet({ name: 'cars.csv', text });
  return previewRoster(roster, { ...firstChoices(roster), ...choices }, taken);
}
/** Each row that is not left out, as its car or its faults. */
const read = (...args) =>
  preview(...args)
    .filter(({ isLeftOut }) => !isLeftOut)
    .map(({ car, faults }) => (car ? Object.values(car) : faults));
const refusal = (text) => describeRefusal(readSpreadsheet({ name: '', text }).fault);

afterEach(() => setDecimalSeparator('.'));

test.each(
  Object.entries({
    commas: 'Label,Length,Clearance\nSP 4522,14.5,0.5\nB&O 0012,16,1\n',
    'semicolons and decimal commas': 'Label;Length;Clearance\nSP 4522;14,5;0,5\nB&O 0012;16;1',
    tabs: 'SP 4522\t14,5\t0,5\r\nB&O 0012\t16\t1\r\n',
    'old Mac line ends and a mark': '\uFEFFlabel,length,clearance\rSP 4522,14.5,.5\rB&O 0012,16,1',
    'quoted decimal commas': '"SP 4522","14,5","0,5"\n"B&O 0012","16,0","1"',
    'spaces before quotes': 'Length, Label, Gap\n14.5, "SP 4522", 0.5\n16, "B&O 0012", 1',
    'another order and case': 'CLEARANCE,notes,LENGTH,CAR\n0.5,red,14.5,SP 4522\n1,,16,B&O 0012',
    'a title, empty rows and a total':
      'My cars, 2027\n\n;;\nName;Länge;Spiel\n\nSP 4522;14,5;0,5\n;;\nB&O 0012;16;1\nTotal;30,5;',
    'a title and no header': 'Roster 2027\nSP 4522,14.5,0.5\nB&O 0012,16,1',
    'unknown headings': 'Vaunu,Pituus,Väli\nSP 4522,14.5,0.5\nB&O 0012,16,1',
    'road and number': 'Number,Road,Length (cm),Clearance\n4522,SP,14.5,0.5\n="0012",B&O,16,1',
    'road and number without a header': 'SP,4522,14.5,0.5\nB&O,0012,16,1',
    'units in the cells': 'SP 4522,14.5 cm,5mm\nB&O 0012,16cm,1 CM',
    'units in the headings': 'label,length_mm,Clearance in cm\nSP 4522,145,0.5\nB&O 0012,160,1',
    'a row of units': 'Label,Length,Clearance\n,mm,mm\nSP 4522,145,5\nB&O 0012,160,10',
    'a repeated header': 'Car,Length,Gap\nSP 4522,14.5,0.5\nCar,Length,Gap\nB&O 0012,16,1',
  }),
)('a roster with %s gives the same cars', (_, text) => {
  expect(read(text)).toEqual([
    ['SP 4522', 145, 5],
    ['B&O 0012', 160, 10],
  ]);
});

test('every row that is not empty is shown, under its number in the spreadsheet', () => {
  const rows = preview('Roster\n\nLabel,Length\nX,12');
  expect(rows.map(({ row, isLeftOut }) => [row.number, isLeftOut])).toEqual([
    [1, true],
    [3, true],
    [4, false],
  ]);
});

test('bad rows are named with their causes', () => {
  const text = 'Label,Length\nA,abc\n,12\nB,12.55\nC,12\nc,12\nOLD,12\nD,14,5\nE,0\n"F\nG",3';
  expect(read(text, {}, ['old'])).toEqual([
    { length: 'Enter a length in cm' },
    { label: 'Enter a label' },
    { length: 'Use one decimal place at most' },
    ['C', 120, 0],
    { label: 'This label is already in use' },
    { label: 'This label is already in use' },
    { row: expect.stringContaining('a comma may have split a number') },
    { length: 'Must be from 0.1 to 10000 cm' },
    { label: 'Take out the line break' },
  ]);
});

test('a first row with a bad length is not taken for a header', () => {
  expect(read('SP 1,abc\nSP 2,14\nSP 3,15')[0]).toEqual({ length: 'Enter a length in cm' });
});

test('the user can mend rows, leave them out, and say which column is which', () => {
  const choices = {
    columns: { label: 1, number: null, length: 2, clearance: null },
    unit: 'in',
    leftOut: new Set([2]),
    mended: new Map([[3, { label: 'Z', length: '6', clearance: '1/4' }]]),
  };
  expect(read('a,X,5 1/2\nb,Y,5\nc,,?', choices)).toEqual([
    ['X', 140, 0],
    ['Z', 152, 6],
  ]);
});

test('bare lengths too great for centimetres wait for a unit', () => {
  expect(read('Car,Length\nX,140\nY,152')[0]).toEqual({ length: 'Choose the unit' });
});

test('long labels get short ones that nothing else has', () => {
  const text = 'STL&SF 126873,14\nSTL&SFX 126873,14\nSTL&SF126873,14\nThe green guard van,9';
  expect(read(text).map(([label]) => label)).toEqual([
    'STL&126873~2',
    'STL&126873~3',
    'STL&SF126873',
    'The green gu',
  ]);
});

test('JMRI’s roster goes by position, and brings its coupler allowance', () => {
  const text = 'Nummer,Gesellschaft,Typ,Länge\n000001,B&O,Boxcar,40\n12,SP,Tank,50';
  expect(read(text)[0]).toEqual({ length: 'Choose the unit' });
  expect(read(text, { unit: 'ft', scale: 'HO' })).toEqual([
    ['B&O 000001', 140, 14],
    ['SP 12', 175, 14],
  ]);
});

test.each([
  ['', /empty/],
  ['Label,Length\n', /No cars/],
  ['Dear diary\nIt rained', /No cars/],
  ['Label,Length\n"SP 1,14\nSP 2,15', /Row 2: A quotation mark is not closed/],
  [new TextDecoder().decode(Buffer.from('ÖBB 1,14', 'latin1')), /CSV UTF-8/],
  [new TextDecoder().decode(Buffer.from('\uFEFFX,14', 'utf16le')), /CSV UTF-8/],
  ['PK\u0003\u0004', /workbook/],
  ['{"format":1}', /not a spreadsheet/],
  [Array.from({ length: 1001 }, (_, at) => `C${at},12`).join('\n'), /1000 cars at most/],
])('unusable text %# is refused with its cause', (text, cause) => {
  expect(refusal(text)).toMatch(cause);
});

test.each(['.', ','])(
  'an export with “%s” imports unchanged, and holds no formula',
  (separator) => {
    setDecimalSeparator(separator);
    const property = fc.property(cars, (roster) => {
      // U+FFFD marks text that was garbled on its way, and is refused.
      fc.pre(roster.length > 0 && !roster.some(({ label }) => label.includes('\uFFFD')));
      const csv = rosterCsv(roster);
      expect(preview(csv).flatMap(({ car }) => car ?? [])).toEqual(
        roster.map(({ id, ...car }) => car),
      );
      const cells = parse(csv, { delimiter: separator === ',' ? ';' : ',' }).data.flat();
      expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
    });
    fc.assert(property, { seed: 6, numRuns: Number(process.env.RUNS ?? 300) });
  },
);
