import { unparse } from 'papaparse';
import { nameOfTrait, TRAIT_NAMES } from '@/wording/cars';
import { formatLength, formatNumber } from '@/wording/numbers';
import { TRAITS } from '@/yard/car-looks';
import type { Car } from '@/yard/layout';
import { FORMULA } from './formulas';

const COLUMNS: { heading: string; isNumber?: boolean; cell(car: Car): string | undefined }[] = [
  { heading: 'Label', cell: ({ label }) => label },
  { heading: 'Length (cm)', isNumber: true, cell: ({ length }) => formatLength(length) },
  { heading: 'Clearance (cm)', isNumber: true, cell: ({ clearance }) => formatLength(clearance) },
  { heading: 'Full label', cell: ({ fullName }) => fullName },
  ...TRAITS.map((trait) => ({
    heading: TRAIT_NAMES[trait],
    cell: (car: Car) => car[trait] && nameOfTrait(car, trait),
  })),
  { heading: 'Note', cell: ({ note }) => note },
];

/** As this device's spreadsheet expects it. The byte-order mark tells Excel that it is UTF-8. */
export function rosterCsv(cars: readonly Car[]): string {
  const columns = COLUMNS.filter(({ cell }) => cars.some(cell));
  const rows = cars.map((car) => columns.map(({ cell }) => cell(car) ?? ''));
  const csv = unparse([columns.map(({ heading }) => heading), ...rows], {
    delimiter: formatNumber(0.5).includes(',') ? ';' : ',',
    quotes: columns.map(({ isNumber }) => !isNumber),
    escapeFormulae: FORMULA,
  });
  return `\uFEFF${csv}\r\n`;
}
