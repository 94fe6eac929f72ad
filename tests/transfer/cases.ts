/**
 * Files, and what each must give: `cars` with nothing asked, the first question that it `asks`, or
 * the cause for which it is `refused`. `answers` and `layout` are what the user and the app bring.
 */
import { readFileSync } from 'node:fs';
import { LIMITS } from '@/yard/limits';
import { workbookOf, zipOf } from '../support/files';
import { ALDER, carsFile, settingsFile } from '../support/jmri';
import ROSTERS from './rosters.json';

const BACKUP = readFileSync(require.resolve('./backup-1.json'), 'utf8').replace(
  '"label": "X"',
  '"label": "Kühl"',
);
const [LOCATIONS, CARS, SETTINGS] = ALDER;
const QUESTIONS = { 'no-length': /How long/, 'two-numbers-no-heading': /column is the length/ };

const bytes = (latin1) => Buffer.from(latin1, 'latin1');
const TWO = [
  ['SP 1', 14.5, 0],
  ['SP 2', 16, 0],
];
const TWO_ROWS = [
  ['Label', 'Length (cm)'],
  ['SP 1', 14.5],
  ['SP 2', 16],
];
const BOTH_SIZES = 'Road,Number,Prototype length (ft),Model length (mm)\nSP,1,40,152';
const ALDER_CARS = [
  ['B&O 000001', 14, 1.4],
  ['STL&SF126873', 17.5, 1.4],
  ['SP 4522', 14, 1.4],
];
const oneCar = (unit, scale) => [
  LOCATIONS,
  carsFile([['SP', 1, 40, '1s1']]),
  settingsFile(unit, scale),
];
const copyOf = (file) => ({ name: `${file.name}.bak`, text: file.text.replace(/40/g, '60') });
const MERGED = 'Road,Number,Length (mm)\nSP,1,145\n,2,160';
const COMPUTED = 'Label,Length (cm)\nA 1,14.605\nA 2,16.51';

const MORE = {
  'UTF-8 with one accent among plain German words': {
    text: 'Wagen;Länge (cm);Bemerkung\nSP 1;14,5;der die das und ein den ich nicht sie ist in der die den und\nSP 2;16;',
    cars: TWO,
  },
  'UTF-8 whose first accent comes late': {
    text: `Label,Length (cm),Notes\nSP 1,14.5,${'x'.repeat(70_000)}\nKühl,16`,
    cars: [TWO[0], ['Kühl', 16]],
  },
  'a workbook': {
    text: workbookOf({ Notes: [['Bought in May']], Chart: null, Cars: TWO_ROWS }),
    cars: TWO,
  },
  'a workbook with a formula’s noise': {
    text: workbookOf({ Cars: [TWO_ROWS[0], ['SP 1', 14.499999999999998]] }),
    cars: [TWO[0]],
  },
  'a workbook too large for its reader to unpack without a worker': {
    text: workbookOf({ Cars: [...TWO_ROWS, ['SP 3', 12, 'x'.repeat(600_000)]] }),
    cars: [...TWO, ['SP 3', 12, 0]],
  },
  'a workbook formatted to its last row': {
    text: workbookOf({ Cars: TWO_ROWS }, '<row r="1048576"><c r="XFD1048576" s="0"/></row>'),
    cars: TWO,
  },
  'two sheets of cars': { text: workbookOf({ A: TWO_ROWS, B: TWO_ROWS }), asks: /Which sheet/ },
  'the chosen sheet': {
    text: workbookOf({ A: TWO_ROWS, B: TWO_ROWS.slice(0, 2) }),
    answers: { sheet: 'B' },
    cars: [TWO[0]],
  },
  'a workbook with a value in its last cell': {
    text: workbookOf({ Cars: TWO_ROWS }, '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    refused: /far more rows or cells/,
  },
  'a small workbook that unpacks past the limit': {
    text: zipOf({ 'xl/workbook.xml': ' '.repeat(LIMITS.rosterBytes + 1) }),
    refused: /20 MB at most once it is unpacked/,
  },
  'a workbook cut short': { text: workbookOf({ A: TWO_ROWS }).slice(0, -60), refused: /cut short/ },
  'the model’s length beside the prototype’s': { text: BOTH_SIZES, cars: [['SP 1', 15.2, 0]] },
  'the other length column, with its own unit': {
    text: BOTH_SIZES,
    answers: { length: 2, scale: 'HO', units: { 3: 'mm' } },
    cars: [['SP 1', 14, 0]],
  },
  'a mended length, and then another number column': {
    text: 'Road,Number,Shop,Length (cm)\nSP,1,71,long\nSP,2,72,16',
    answers: { mends: { 2: { length: '14.5 cm' } }, label: 0, number: 2 },
    cars: [
      ['SP 71', 14.5, 0],
      ['SP 72', 16, 0],
    ],
  },
  'a car that the layout has under its full name': {
    text: 'Road,Number,Length (mm)\nSTL&SF,126873,145\nSP,1,145',
    layout: { tracks: [], cars: [{ label: 'Frisco', fullName: 'STL&SF 126873', length: 145 }] },
    cars: [TWO[0]],
  },
  'a car that the layout has under its short label alone': {
    text: 'Road,Number,Length (mm)\nSTL&SF,126873,145\nSP,1,145',
    layout: { tracks: [], cars: [{ label: 'STL&SF126873', length: 145 }] },
    cars: [TWO[0]],
  },
  'numbers that differ in the middle': {
    text: 'Label,Length (mm)\n31 80 5356 123-4,145\n31 80 5357 123-4,160',
    cars: [
      ['318053561234', 14.5, 0],
      ['318053571234', 16, 0],
    ],
  },
  'computed centimetres': { text: COMPUTED, cars: [], bad: 2 },
  'computed centimetres, rounded': {
    text: COMPUTED,
    answers: { rounds: true },
    cars: [
      ['A 1', 14.6, 0],
      ['A 2', 16.5, 0],
    ],
  },
  'bare lengths that may be inches': { text: 'Car,Length\nA,5.5\nB,6.5\nC,7', asks: /What unit/ },
  'bare lengths that may be feet': { text: 'Car,Length\nA,30\nB,30\nC,40', asks: /What unit/ },
  'a bare length among feet': { text: "Car,Length\nA,40'\nB,50'\nC,40", asks: /What unit/ },
  'a unit that gives no model’s size': { text: 'Car,Length (cm)\nA,145\nB,160', asks: /What unit/ },
  'feet with no scale': { text: 'Car,Length (ft)\nA,40', asks: /What scale/ },
  'feet with a scale': { text: 'Car,Length (ft) in N scale\nA,40', cars: [['A', 7.6, 0]] },
  'a scale that is not the layout’s': {
    text: 'Car,Length (ft) HO\nA,40',
    layout: { cars: [], tracks: [], scale: 'N' },
    asks: /What scale/,
  },
  'a scale for each car': {
    text: 'Car,Scale,Length (ft)\nA,H0,40\nB,N,40',
    cars: [
      ['A', 14, 0],
      ['B', 7.6, 0],
    ],
  },
  'the real wagon in millimetres': {
    text: 'Wagen;LüP Vorbild (mm)\nEs 1;10000',
    answers: { scale: 'HO' },
    cars: [['Es 1', 11.5, 0]],
  },
  'a length of something else': { text: 'Car,Inside length (mm)\nA,120', asks: /is the length/ },
  'two lengths that differ': {
    text: 'Car,Length (mm),Length over couplers (mm)\nA,140,152',
    asks: /is the length/,
  },
  'two lengths that agree': { text: 'Car,Length (in),Length (cm)\nA,5.5,14', cars: [['A', 14, 0]] },
  'headings in Finnish': { text: 'Vaunu;Pituus (mm);Paino\nGb 1;122;60', asks: /is the length/ },
  'a counter beside a heading that is not known': {
    text: 'No.,Road,Tunnus,Length (mm)\n1,VR,4522,145\n2,VR,310,160',
    asks: /cars called/,
  },
  'a clearance that may be in either unit': {
    text: 'Car,Length (cm),Clearance\nA,14,2',
    asks: /unit is the clearance/,
  },
  'lengths typed by type, and for the rest': {
    text: 'Road,Number,Type\nSP,1,Boxcar\nSP,2,Hopper',
    answers: { lengths: { 'length boxcar': '14,5', 'length ': '16' } },
    cars: TWO,
  },
  'a list of numbers': { text: '145\n310', asks: /How long/ },
  'a list of lengths': { text: 'Length (cm)\n14\n16', refused: /No cars/ },
  'numbers that hold their marks': {
    text: 'Road name,Road number,Length (cm)\nSouthern Pacific,SP 1,14.5',
    cars: [TWO[0]],
  },
  'an average under the cars': {
    text: 'Car,Length (cm)\nSP 1,14.5\nSP 2,16\nAverage,15.25',
    cars: TWO,
  },
  'a count and a sum under the cars': {
    text: 'Road,Number,Length (mm)\nSP,1,145\nSP,2,160\n2 cars,,305',
    cars: TWO,
    bad: 1,
  },
  'a total that is out of date': {
    text: 'Car,Length (mm)\nSP 1,145\nSP 2,160\nTotal,290',
    cars: TWO,
    bad: 1,
  },
  'another figure under the total': {
    text: 'Car,Length (mm)\nSP 1,145\nSP 2,160\nTotal,305\nLongest,160',
    cars: TWO,
    bad: 1,
  },
  'scales by their other names, and one that is not known': {
    text: 'Car,Scale,Length (ft)\nA,HOn3,30\nB,On30,28\nC,00,20\nD,7mm,20\nE,H0e,20\nF,Fn3,20',
    answers: { scale: 'N' },
    cars: [
      ['A', 10.5],
      ['B', 17.8],
      ['C', 8],
      ['D', 14],
      ['E', 7],
    ],
    bad: 1,
  },
  'feet at 4 mm to the foot': { text: 'Wagon,Length (ft) 4mm scale\nToad,20', cars: [['Toad', 8]] },
  'the real wagon in thousands of millimetres': {
    text: 'Wagen;LüP Vorbild (mm)\nEs 1;10.000',
    answers: { scale: 'HO' },
    cars: [['Es 1', 11.5]],
  },
  'a road written once': { text: MERGED, asks: /the one above/ },
  'a road written once, and carried down': {
    text: MERGED,
    answers: { fillsDown: true },
    cars: TWO,
  },
  'a counter beside descriptions': {
    text: 'No.,Description,Length (mm)\n1,GWR Toad,96\n2,LMS Van,80\n3,SR Open,76',
    asks: /cars called/,
  },
  'headings in two rows': {
    text: 'Wagen;Vorbild;;Modell;\n;Länge (mm);Gewicht (t);Länge (mm);Gewicht (g)\nGs 210;10580;12,5;122;60',
    cars: [['Gs 210', 12.2, 0]],
  },
  'the length of several cars': {
    text: 'Car,Qty,Total length (cm)\nA,2,28',
    asks: /is the length/,
  },
  'a list of labels': { text: 'SP 4522\nUP 310', asks: /How long/ },
  'three sidings': {
    text: 'Track,Length (cm)\nMill,120\nCoal,85.5\nTeam,60',
    subject: 'track',
    cars: [
      ['Mill', 120, 0],
      ['Coal', 85.5, 0],
      ['Team', 60, 0],
    ],
  },
  'tracks, with how many cars each holds': {
    text: 'Siding,Length (cm),Cars\nMill,60,4\nCoal,45,3',
    asks: /cars or tracks/,
  },
  'a roster with no lengths, the second time': {
    text: 'Label\nSP 1\nSP 2',
    layout: { tracks: [], cars: [{ label: 'SP 1', length: 99 }] },
    answers: { lengths: { 'length ': '16' } },
    cars: [TWO[1]],
  },
  'tracks, or cars on them': { text: 'Track,Vaunu,Length (cm)\nA,Gb 1,12', asks: /cars or tracks/ },
  'blank lines': { text: '\r\n'.repeat(100_000), refused: /empty/ },
  'a letter': {
    text: 'Dear Sam,\nThe 3 wagons came on 12 May, and they run well.\nYours, Al\n',
    refused: /text, not a table/,
  },
  'a photo': { text: bytes('\xFF\xD8\xFF\xE1\0\x18Exif\0\0'), refused: /is a picture/ },
  'an .ods': {
    text: zipOf({ mimetype: '', 'content.xml': '' }),
    refused: /\.ods.+as \.xlsx or CSV/,
  },
  'an .xls': {
    text: bytes('\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1'),
    refused: /\.xls .+as \.xlsx or CSV/,
  },
  'a .numbers': { text: zipOf({ 'Index/Document.iwa': '' }), refused: /\.numbers.+Export/ },
  'a zip archive': { text: zipOf({ 'cars.csv': '' }), refused: /Unpack it/ },
  'a backup cut inside “ü”': {
    text: Buffer.from(BACKUP).subarray(0, Buffer.from(BACKUP).indexOf('ü') + 1),
    refused: /cut short/,
  },
  'a backup that ends in zeros': {
    text: Buffer.from(BACKUP).fill(0, 900),
    refused: /cut short/,
  },
  'a backup under a comment': {
    text: `// My yard, 2027\n${BACKUP}`,
    refused: /text stands before/,
  },
  'a backup in Windows-1252': {
    text: BACKUP,
    encoding: 'windows-1252',
    refused: /another encoding/,
  },
  'a backup in UTF-16': { text: BACKUP, encoding: 'utf-16', refused: /another encoding/ },
  'a backup': {
    text: BACKUP,
    cars: [
      ['Kühl', 12.3],
      ['Y', 12],
      ['Z', 12],
      ['W', 9.9],
    ],
  },
  'all of an operations folder': {
    files: [
      ...ALDER.map(copyOf),
      { name: 'Panel.xml', text: '<?xml version="1.0"?><layout-config><sensors/></layout-config>' },
      { name: 'OperationsTrainRoster.xml', text: '<operations-config><trains>' },
      { name: 'logo.png', text: bytes('\x89PNG') },
      { name: 'manifest.txt', text: 'Train 1 departs, 08:00' },
      ...ALDER,
    ],
    cars: ALDER_CARS,
  },
  'JMRI’s cars alone': { files: [CARS], asks: /What unit/ },
  'JMRI’s cars and its settings': {
    files: [CARS, SETTINGS],
    cars: [...ALDER_CARS, ['UP 9', 14, 1.4], ['GN 77', 14, 1.4]],
  },
  'JMRI’s scale 11': { files: oneCar('Feet', 11), cars: [['SP 1', 38.1, 3.8]] },
  'JMRI’s scale 12': { files: oneCar('Feet', 12), cars: [['SP 1', 50.8, 5.1]] },
  'JMRI’s metres in French': { files: oneCar('Mètres', 2), cars: [['SP 1', 25, 0.6]] },
  'JMRI’s clones': {
    files: [
      LOCATIONS,
      SETTINGS,
      carsFile([
        ['SP', 4522, 40, '1s1'],
        ['SP', '4522-(Clone)1', 40, '1s1'],
        ['SP', 4523, 40, '1s1', undefined, { clone: true }],
      ]),
    ],
    cars: [ALDER_CARS[2]],
  },
};

export const CASES = [
  ...ROSTERS.map(({ cars, asks, ...file }) => ({ ...file, cars, asks: QUESTIONS[file.name] })),
  ...Object.entries(MORE).map(([name, each]) => ({ name, ...each })),
];
