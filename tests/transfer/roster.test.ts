import fc from 'fast-check';
import { parse } from 'papaparse';
import { readFiles, readPasted } from '@/transfer/files';
import { describeRefusal } from '@/transfer/refusal';
import { rosterCsv } from '@/transfer/roster/export';
import { outcomeOf } from '@/transfer/roster/outcome';
import { numberingRepeats } from '@/transfer/roster/remedies';
import { shortLabels } from '@/transfer/short-names';
import { setDecimalSeparator } from '@/wording/numbers';
import { CAR_COLOURS, CAR_KINDS, tidyNote } from '@/yard/car-looks';
import { LIMITS } from '@/yard/limits';
import { cars } from '../support/arbitraries';

/** Takes the first reply to each question, but centimetres for any unit. */
function preview(text, answers = {}, layout = undefined) {
  const { question, ...outcome } = outcomeOf(readPasted(text).value, answers, layout);
  if (!question) return outcome;
  const { replies } = question;
  const reply = replies.find(({ label }) => label === 'Centimetres') ?? replies[0];
  return preview(text, { ...answers, ...reply.answers }, layout);
}
/** Each row that is not left out, as its car or its faults. */
const read = (...args) =>
  preview(...args).table.rows.flatMap(
    ({ car, faults }) => faults ?? (car ? [Object.values(car)] : []),
  );
const refusal = (text) => describeRefusal(readPasted(text).fault);

afterEach(() => setDecimalSeparator('.'));

test.each(
  Object.entries({
    commas: 'Label,Length,Clearance\nSP 4522,14.5,0.5\nB&O 0012,16,1\n',
    'semicolons and decimal commas': 'Label;Length;Clearance\nSP 4522;14,5;0,5\nB&O 0012;16;1',
    tabs: 'SP 4522\t14,5\t0,5\r\nB&O 0012\t16\t1\r\n',
    'old Mac line ends and a mark': '\uFEFFlabel,length,clearance\rSP 4522,14.5,.5\rB&O 0012,16,1',
    'quoted decimal commas': '"SP 4522","14,5","0,5"\n"B&O 0012","16,0","1"',
    'spaces before quotes': 'Length, Label, Gap\n14.5, "SP 4522", 0.5\n16, "B&O 0012", 1',
    'another order and case': 'CLEARANCE,weight,LENGTH,CAR\n0.5,60,14.5,SP 4522\n1,,16,B&O 0012',
    'a title, empty rows and a total':
      'My cars, 2027\n\n;;\nName;Länge;Spiel\n\nSP 4522;14,5;0,5\n;;\nB&O 0012;16;1\nTotal;30,5;',
    'a title and no header': 'Roster 2027\nSP 4522,14.5,0.5\nB&O 0012,16,1',
    'unknown headings': 'Vaunu,Pituus,Väli\nSP 4522,14.5,0.5\nB&O 0012,16,1',
    'road and number': 'Number,Road,Length (cm),Clearance\n4522,SP,14.5,0.5\n="0012",B&O,16,1',
    'road and number without a header': 'SP,14.5,4522,0.5\nB&O,16,0012,1',
    'ruled lines and captions':
      '| Car | Length | Gap |\n|---|---|---|\n| Boxcars |\n| SP 4522 | 14.5 | 0.5 |\n| B&O 0012 | 16 | 1 |',
    'a total in another language': 'Car;Length;Gap\nSP 4522;14,5;0,5\nB&O 0012;16;1\nYhteensä;30,5',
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
  const { rows } = preview(
    'Roster\r\n\r\nLabel,Length,Notes\r\nX,12,"a\r\n\r\nb"\r\n,,\r\nY,12',
  ).table;
  expect(rows.map(({ row, fate }) => [row.number, fate])).toEqual([
    [1, 'left-out'],
    [3, 'heading'],
    [4, 'added'],
    [6, 'added'],
  ]);
});

test('a question shows each candidate’s first cells, and what they would become', () => {
  const sheets = readPasted('SP 1,2,5.5\nSP 2,1,6\nUP 3,1,7\nUP 4,3,7').value;
  const replies = (answers) =>
    outcomeOf(sheets, answers).question.replies.map(({ label, detail }) => `${label}: ${detail}`);
  expect(replies({}).slice(0, 2)).toEqual(['Column 2: 2 · 1 · 1', 'Column 3: 5.5 · 6 · 7']);
  expect(replies({ length: 2 })).toContain('Inches: 14 cm · 15.2 cm · 17.8 cm');
});

test('bad rows are named with their causes', () => {
  const text = 'Label,Length\nA,abc\n,12\nB,12.55\nC,12\nc,12\nOLD,12\nD,14,5\nE,0\n"F\nG",3';
  expect(read(text, {}, { tracks: [], cars: [{ label: 'old', length: 99 }] })).toEqual([
    { length: 'Enter a length in cm' },
    { label: 'Enter a label' },
    { length: 'Use one decimal place at most' },
    ['C', 120, 0],
    { label: 'This label is already in use' },
    { label: 'The layout has it already, but 9.9 cm long' },
    { row: expect.stringContaining('a comma may have split a number') },
    { length: 'Must be from 0.1 to 10000 cm' },
    { label: 'Take out the line break' },
  ]);
});

test('cars of one name can be numbered in one go', () => {
  const text = 'Name,Length (cm)\nBoxcar,12\nBoxcar,13\nBoxcar~2,14\nboxcar,15';
  const answers = numberingRepeats({}, preview(text).table.rows);
  expect(read(text, answers).map(([label]) => label)).toEqual([
    'Boxcar',
    'Boxcar~3',
    'Boxcar~2',
    'boxcar~4',
  ]);
});

test('rows that stray quotation marks join are never lost unseen', () => {
  expect(read('Car,Length (cm),Notes\nA,12,"\nB,14,"\nC,9,')).toEqual([
    { row: expect.stringContaining('stray quotation mark') },
    ['C', 90, 0],
  ]);
});

test('a first row with a bad length is not taken for a header', () => {
  expect(read('SP 1,abc\nSP 2,14\nSP 3,15')[0]).toEqual({ length: 'Enter a length in cm' });
});

test('the user can mend rows, leave them out, and say which column is which', () => {
  const choices = {
    ...{ label: 1, number: null, length: 2, units: { 2: 'in' } },
    mends: { 2: { isLeftOut: true }, 3: { label: 'Z', length: '6', clearance: '1/4 in' } },
  };
  expect(read('a,X,5 1/2\nb,Y,5\nc,,?', choices)).toEqual([
    ['X', 140, 0],
    ['Z', 152, 6],
  ]);
});

test.each([
  [['STL&SF 126873'], ['STL&SF126873']],
  [
    ['Southern Pacific 4522', 'Union Pacific 4522'],
    ['Sou Pac 4522', 'Uni Pac 4522'],
  ],
  [
    ['Covered hopper red', 'Covered hopper blue'],
    ['Cove hop red', 'Cove hop blu'],
  ],
  [['DB 31 80 5356 123-4'], ['318053561234']],
  [
    ['Kesselwagen Esso', 'Kesselwagen Shell'],
    ['Kesselw Esso', 'Kessel Shell'],
  ],
  [
    ['Hochbordwagenalt', 'Hochbordwagenneu'],
    ['Hochbord~alt', 'Hochbord~neu'],
  ],
])('%j are shortened to %j', (names, labels) => {
  const short = shortLabels(names);
  expect(names.map((name) => short.get(name))).toEqual(labels);
});

test('short labels fit, differ, and do not depend on the order of the rows', () => {
  const word = fc.constantFrom('SP', 'Pacific', 'Pacifica', 'hopper', '31-80', '123456', '🚂', '#');
  const name = fc.array(word, { minLength: 1, maxLength: 9 }).map((words) => words.join(' '));
  const property = fc.property(fc.uniqueArray(name, { maxLength: 40, size: 'max' }), (names) => {
    const short = shortLabels(names);
    const labels = names.map((each) => (short.get(each) ?? each).toLowerCase());
    expect(labels.filter((label) => [...label].length > 12 || !label)).toEqual([]);
    expect(new Set(labels).size).toBe(names.length);
    expect(shortLabels([...names].reverse())).toEqual(short);
  });
  fc.assert(property, { seed: 3, numRuns: 100 });
});

test('JMRI’s roster brings its coupler allowance', () => {
  const text = 'Nummer,Gesellschaft,Typ,Länge\n000001,B&O,Boxcar,40\n12,SP,Tank,50';
  expect(read(text, { units: { 3: 'ft' }, scale: 'HO' })).toEqual([
    ['B&O 000001', 140, 14, 'boxcar'],
    ['SP 12', 175, 14, 'tank'],
  ]);
});

test.each([
  ['', /empty/],
  ['Label,Length\n', /No cars/],
  ['Dear diary\nIt rained', /not a table/],
  ['Label,Length\n"SP 1,14\nSP 2,15', /Row 2: A quotation mark is not closed/],
  ['{"format":1}', /not a spreadsheet/],
  [Array.from({ length: 1001 }, (_, at) => `C${at},12`).join('\n'), /1000 cars at most/],
])('unusable text %# is refused with its cause', (text, cause) => {
  expect(refusal(text)).toMatch(cause);
});

test.each([
  ['a.JSON', LIMITS.format1BackupBytes, /^A backup holds/],
  ['a.csv', LIMITS.rosterBytes, /20 MB at most/],
])('%s is refused unread past %i bytes', async (name, limit, cause) => {
  const causeAt = async (size) =>
    describeRefusal((await readFiles([{ name, size, bytes: async () => new Uint8Array() }])).fault);
  expect(await causeAt(limit)).toMatch(/empty/);
  expect(await causeAt(limit + 1)).toMatch(cause);
});

test('a file that came with no size is held to the limit too', async () => {
  const bytes = async () => new Uint8Array(LIMITS.rosterBytes + 1);
  expect((await readFiles([{ name: 'a.csv', size: 0, bytes }])).fault.kind).toBe('too-large');
});

test('a plain car among others with kinds is no total', () => {
  const text = 'Label,Length (cm),Clearance (cm),Kind\nA,10,1,Tank\nB,10,1,Flat\nTotal,12,1,';
  expect(read(text)[2]).toEqual(['Total', 120, 10]);
});

const looks = fc.record(
  {
    kind: fc.constantFrom(...CAR_KINDS),
    colour: fc.constantFrom(...CAR_COLOURS),
    note: fc.oneof(
      fc.constantFrom('=HYPERLINK("x")', "'+1", 'Red flat; "loose", 12,5', '40', 'Length (mm)'),
      fc.string({ unit: 'grapheme', maxLength: 20 }).map(tidyNote).filter(Boolean),
    ),
  },
  { requiredKeys: [] },
);

test.each(['.', ','])(
  'an export with “%s” imports unchanged, and holds no formula',
  (separator) => {
    setDecimalSeparator(separator);
    const property = fc.property(
      cars,
      fc.array(looks),
      fc.boolean(),
      (plain, details, hasFullName) => {
        const [first, ...others] = plain.map((car, at) => ({ ...car, ...details[at] }));
        fc.pre(first !== undefined);
        const roster = [
          { ...first, fullName: hasFullName ? '=Southern Pacific, "4522"' : undefined },
          ...others,
        ];
        const csv = rosterCsv(roster);
        expect(preview(csv).added).toEqual(roster.map(({ id, ...car }) => car));
        const cells = parse(csv, { delimiter: separator === ',' ? ';' : ',' }).data.flat();
        expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
      },
    );
    fc.assert(property, { seed: 6, numRuns: Number(process.env.RUNS ?? 300) });
  },
);

describe('a road number that a spreadsheet took for an amount', () => {
  const withNumber = (number) => `Road;Number;Length (cm)\nSP;4522;16\nATSF;${number};14`;

  test.each([
    ['142857.0', '142857'],
    ['142857,00', '142857'],
    ['12.0', '12'],
    ['1.42857E+05', '142857'],
    ['1,428500e+05', '142850'],
    ['142.000', '142.000'],
    ['142857.5', '142857.5'],
    ['2E5', '2E5'],
  ])('%s is %s', (cell, number) => {
    expect(preview(withNumber(cell)).added[1].label.replace(' ', '')).toBe(`ATSF${number}`);
  });

  test.each([
    ['Label,Length (cm)\n142857.0,14\n1.0,16', ['142857', '1.0']],
    ['ATSF,142857.0,14 cm\nSP,4522.0,16 cm', ['ATSF 142857', 'SP 4522']],
  ])('is read in %j too', (text, labels) => {
    expect(preview(text).added.map(({ label }) => label)).toEqual(labels);
  });

  test('is held back with the cause once digits are lost, until it is typed', () => {
    const text = `${withNumber('1.43E+05')}\nATSF;1.43E+05;15`;
    const bad = preview(text).table.rows.filter(({ fate }) => fate === 'bad');
    const cause = expect.stringMatching(/^The spreadsheet rounded the number to 1\.43E\+05/);
    const held = { faults: { label: cause }, isRepeat: false };
    expect(bad).toMatchObject([held, held]);
    const mends = { 3: { label: 'ATSF 142857' }, 4: { isLeftOut: true } };
    expect(read(text, { mends })[1]).toEqual(['ATSF 142857', 140, 0]);
  });
});
