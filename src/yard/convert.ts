import {
  LENGTH_RANGE,
  parseLength,
  withinRange,
  type LengthFault,
  type LengthRange,
  type Millimetres,
} from './length';
import { fail, succeed, type Result } from './result';

/** Feet and metres are the prototype's, and need a scale. The others measure the model. */
export type Unit = 'cm' | 'mm' | 'in' | 'ft' | 'm';

const MILLIMETRES: Record<Unit, number> = { cm: 10, mm: 1, in: 25.4, ft: 304.8, m: 1000 };

/** Each scale's ratio: HO is 1:87.1. */
export const SCALES = {
  Z: 220,
  N: 160,
  'British N': 148,
  TT: 120,
  HO: 87.1,
  OO: 76.2,
  S: 64,
  O: 48,
  'European O': 45,
  'British O': 43.5,
  'Gauge 1': 32,
  'Half-inch': 24,
  G: 22.5,
} as const;
export type Scale = keyof typeof SCALES;

/** How to read a bare number. Null is not chosen yet. */
export interface Measure {
  unit: Unit | null;
  scale: Scale | null;
}

export type ConversionFault = LengthFault | { kind: 'not-a-number' | 'needs-unit' | 'needs-scale' };

export const isPrototype = (unit: Unit | null): unit is 'ft' | 'm' => unit === 'ft' || unit === 'm';

/** To the nearest millimetre. `ratio` is 1 for a length measured on the model. */
export const toMillimetres = (amount: number, unit: Unit, ratio: number): Millimetres =>
  Math.round((amount * MILLIMETRES[unit]) / ratio);

const UNIT_WORDS: [Unit, RegExp][] = [
  ['cm', /^(cms?|centimet(re|er)s?)$/],
  ['mm', /^(mm|millimet(re|er)s?)$/],
  ['in', /^(ins?|inch(es)?|zoll|["”″]|'')$/],
  ['ft', /^(ft|feet|foot|['’′])$/],
  ['m', /^(m|met(re|er)s?)$/],
];

export const unitNamed = (word: string): Unit | undefined =>
  UNIT_WORDS.find(([, words]) => words.test(word.toLowerCase()))?.[0];

const FEET_AND_INCHES = /^(\d+)\s*(?:ft\.?|['’′])[\s-]*(\d+)\s*(?:in\.?|["”″]|'')?$/i;
const SUFFIX = /([a-z]{1,12}|["”″]|''|['’′])\.?$/i;
const FRACTION = /^(?:(\d+)[\s-]+)?(\d+)[/⁄]([1-9]\d*)$/;
const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const EXPONENT = /^\d[.,]?\d*e[+-]\d\d$/i;
const FULL_WIDTH = /[０-９．，]/g;
const LONGEST = 40;

function parseNumber(text: string): number | null {
  // "36½" becomes "36 1⁄2".
  const spelt = text.replace(/[¼-¾⅐-⅞]/, (sign) => ` ${sign.normalize('NFKD')}`).trim();
  const [, whole = '0', over, under] = FRACTION.exec(spelt) ?? [];
  if (over) return Number(whole) + Number(over) / Number(under);
  return DECIMAL.test(spelt) ? Number(spelt.replace(',', '.')) : null;
}

/** A number, and the unit written after it if there is one. */
export interface Amount {
  value: number;
  digits: string;
  unit?: Unit;
}

export function parseAmount(text: string): Amount | null {
  if (text.length > LONGEST) return null;
  const written = text.trim().replace(FULL_WIDTH, (sign) => sign.normalize('NFKC'));
  const [, feet, inches] = FEET_AND_INCHES.exec(written) ?? [];
  if (feet) return { value: Number(feet) + Number(inches) / 12, digits: feet, unit: 'ft' };
  const suffix = SUFFIX.exec(written);
  const unit = suffix ? unitNamed(suffix[1]!) : undefined;
  const digits = unit ? written.slice(0, suffix?.index).trim() : written;
  if (EXPONENT.test(digits)) {
    const value = Number(digits.replace(',', '.'));
    return { value, digits: String(value), unit };
  }
  const value = parseNumber(digits);
  return value === null ? null : { value, digits, unit };
}

/** `ratioFor` gives the scale at which a unit is read, or null when that is not chosen yet. */
function readLength(
  text: string,
  chosenUnit: Unit | null,
  ratioFor: (unit: Unit) => number | null,
  range: LengthRange,
): Result<Millimetres, ConversionFault> {
  const amount = parseAmount(text);
  const unit = amount?.unit ?? chosenUnit;
  const ratio = unit && ratioFor(unit);
  if (unit === 'cm' && ratio === 1) return parseLength(amount?.digits ?? text, range);
  if (!amount) return fail({ kind: 'not-a-number' });
  if (!unit) return fail({ kind: 'needs-unit' });
  // Inches and metres often have three decimals. In the other units, "1,200" could be either.
  const isAmbiguous = unit !== 'in' && unit !== 'm' && THOUSANDS.test(amount.digits);
  if (isAmbiguous) return fail({ kind: 'thousands-separator' });
  if (!ratio) return fail({ kind: 'needs-scale' });
  const length = toMillimetres(amount.value, unit, ratio);
  return withinRange(length, range) ? succeed(length) : fail({ kind: 'out-of-range', range });
}

const ratioOf = ({ unit, scale }: Measure): number | null =>
  isPrototype(unit) ? scale && SCALES[scale] : 1;

/** Reads a roster's cell. A unit in it wins, and feet or metres are then the prototype's. */
export const convertLength = (
  text: string,
  measure: Measure,
  range = LENGTH_RANGE,
): Result<Millimetres, ConversionFault> =>
  readLength(text, measure.unit, (unit) => ratioOf({ ...measure, unit }), range);

/** Reads what is typed into Convert. A unit in it wins, but the chosen one says whether to scale. */
export const convertTyped = (
  text: string,
  measure: Measure,
  range = LENGTH_RANGE,
): Result<Millimetres, ConversionFault> =>
  readLength(text, measure.unit, () => ratioOf(measure), range);
