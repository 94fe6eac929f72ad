/** Known rosters, written down in the many ways that people do. */
import fc from 'fast-check';
import { unparse } from 'papaparse';
import { ENCODINGS, saved, workbookOf } from '../support/files';

const pick = (...values) => fc.constantFrom(...values);
const ROADS = {
  SP: 'Southern Pacific',
  'B&O': 'Baltimore and Ohio',
  ÖBB: 'Bundesbahn',
  DR: 'Reichsbahn',
};
/** Millimetres of the model in each unit, in HO. */
const UNITS = { cm: 10, mm: 1, in: 25.4, ft: 304.8 / 87.1, m: 1000 / 87.1 };
const SIZES = {
  cm: [70, 300, 10],
  mm: [70, 300, 1],
  in: [12, 48, 4],
  ft: [20, 89, 1],
  m: [7, 26, 1],
};
const UNIT_WORDS = { cm: 'Zentimeter', mm: 'millimetres', in: 'inches', ft: 'feet', m: 'Meter' };

/** The app knows the first three languages, in part, and none of the rest. */
const HEADINGS = {
  label: ['Label', 'Wagen', 'Nom', 'Vaunu', 'Kocsi', 'Car'],
  road: ['Road', 'Bahn', 'Compagnie', 'Yhtiö', 'Vasút', 'Reporting marks'],
  number: ['Number', 'Wagennummer', 'Numéro', 'Tunnus', 'Pályaszám', 'Road No.'],
  length: ['Length', 'Wagenlänge', 'Longueur', 'Pituus', 'Hossz', 'Length over couplers'],
  clearance: ['Clearance', 'Spiel', 'Jeu', 'Väli', 'Hézag', 'Gap'],
  counter: ['No.', 'Nr.', '#', 'Rivi', 'Sorszám', 'ID'],
  weight: ['Weight (g)', 'Gewicht', 'Poids', 'Paino', 'Súly (g)', 'Wt'],
  price: ['Price', 'Preis (€)', 'Prix', 'Hinta', 'Ár', 'Paid'],
  year: ['Built', 'Baujahr', 'Année', 'Vuosi', 'Év', 'Bought in'],
  width: ['Width (mm)', 'Breite (mm)', 'Largeur (mm)', 'Leveys (mm)', 'Széles (mm)', 'W (mm)'],
  inside: [
    'Inside length (mm)',
    'Ladelänge (mm)',
    'Longueur utile (mm)',
    'Sisä (mm)',
    'Rak (mm)',
    'Box length (mm)',
  ],
  company: ['Railroad', 'Eigentümer', 'Réseau', 'Omistaja', 'Tulajdonos', 'Road name'],
  type: ['Type', 'Gattung', 'Genre', 'Tyyppi', 'Típus', 'Kind'],
  notes: ['Notes', 'Bemerkung', 'Remarques', 'Huom', 'Megjegyzés', 'Long name'],
};
const EXTRAS = {
  counter: (_, at) => at + 1,
  weight: ({ seed }) => 40 + (seed % 90),
  price: ({ seed }) => 9.5 + (seed % 30),
  year: ({ seed }) => 1920 + (seed % 100),
  width: ({ seed }) => 30 + (seed % 8),
  inside: ({ seed }) => 60 + (seed % 100),
  company: ({ road }) => ROADS[road],
  type: ({ seed }) => ['Boxcar', 'Hopper', "40' Flat"][seed % 3],
  notes: ({ seed }) => ['', 'weathered, lightly', '"Overnight" scheme', 'Total; red'][seed % 4],
};

const car = fc.record({
  road: pick(...Object.keys(ROADS)),
  number: fc.integer({ min: 10, max: 999_999 }),
  seed: fc.noBias(fc.nat(9999)),
});

/** `grid` is the sheet, `cars` what it means, and `truth` what its owner would answer. */
export const rosters = fc
  .record({
    cars: fc.uniqueArray(car, { minLength: 2, maxLength: 12, selector: ({ number }) => number }),
    language: pick(0, 1, 2, 3, 4, 5, null),
    unit: pick(...Object.keys(UNITS)),
    unitIs: pick('in brackets', 'spelt out', 'in cells', 'in a row', 'nowhere'),
    isSplit: fc.boolean(),
    measures: pick(['length'], ['length'], ['length', 'clearance'], []),
    extras: fc.subarray(Object.keys(EXTRAS), { maxLength: 4 }),
    order: fc.array(fc.noBias(fc.nat()), { minLength: 8, maxLength: 8 }),
    title: pick([], [['My wagons 2027'], []]),
  })
  .map(({ cars, language, unit, unitIs, isSplit, measures, extras, order, title }) => {
    const roles = [...(isSplit ? ['road', 'number'] : ['label']), ...measures, ...extras]
      .map((role, at) => [role, order[at]])
      .sort((a, b) => a[1] - b[1])
      .map(([role]) => role);
    const [least, most, parts] = SIZES[unit];
    const amountOf = ({ seed }) => (least + (seed % (most - least))) / parts;
    const gapOf = ({ seed }) => 3 + (seed % 8);
    const unitOf = (role) => ({ length: unit, clearance: 'mm' })[role];
    const written = (role, amount) =>
      unitIs === 'in cells' ? `${amount} ${unitOf(role)}` : amount;
    const cells = {
      ...EXTRAS,
      label: ({ road, number }) => `${road} ${number}`,
      road: ({ road }) => road,
      number: ({ number }) => number,
      length: (each) => written('length', amountOf(each)),
      clearance: (each) => written('clearance', gapOf(each)),
    };
    function heading(role) {
      const [words, own] = [HEADINGS[role][language], unitOf(role)];
      if (own && unitIs === 'in brackets') return `${words} (${own})`;
      return own && unitIs === 'spelt out' ? `${words} in ${UNIT_WORDS[own]}` : words;
    }
    const unitsRow = unitIs === 'in a row' ? [roles.map((role) => unitOf(role) ?? '')] : [];
    const indexOf = (...wanted) => {
      const at = roles.findIndex((role) => wanted.includes(role));
      return at < 0 ? null : at;
    };
    return {
      grid: [
        ...title,
        ...(language === null ? [] : [roles.map(heading), ...unitsRow]),
        ...cars.map((each, at) => roles.map((role) => cells[role](each, at))),
      ],
      cars: cars.map((each) => [
        cells.label(each),
        measures.includes('length') ? Math.round(amountOf(each) * UNITS[unit]) / 10 : 12.3,
        measures.includes('clearance') ? gapOf(each) / 10 : 0,
      ]),
      truth: {
        label: indexOf('label', 'road'),
        number: indexOf('number'),
        length: indexOf('length'),
        clearance: indexOf('clearance'),
        units: { [indexOf('length')]: unit, [indexOf('clearance')]: 'mm' },
      },
    };
  });

/** Answers just what is asked, as the roster's owner would. */
export const ownerOf =
  ({ truth }) =>
  (_, doubt) => {
    const { label, number, units } = truth;
    const { kind, role, column } = doubt;
    const isOther = kind === 'unit' && column.index !== truth[role];
    if (kind === 'column' || isOther) return { answers: { [role]: truth[role] } };
    if (kind === 'unit') return { answers: { [role]: truth[role], units } };
    const answers = {
      subject: { subject: 'car' },
      naming: { label, number },
      scale: { scale: 'HO' },
    };
    return { answers: answers[kind] };
  };

export const savings = fc.record({
  encoding: pick(...Object.keys(ENCODINGS), 'xlsx'),
  delimiter: pick(',', ';', '\t', '|'),
  newline: pick('\n', '\r\n', '\r'),
  decimal: pick('.', ','),
  quotes: fc.boolean(),
});

export function save(grid, { encoding, decimal, ...dialect }) {
  if (encoding === 'xlsx') return saved({ text: workbookOf({ Cars: grid }) });
  const local = (cell) => String(cell).replace(/^(\d+)\.(\d)/, `$1${decimal}$2`);
  return saved({
    text: unparse(
      grid.map((row) => row.map(local)),
      dialect,
    ),
    encoding,
  });
}
