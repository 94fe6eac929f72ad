import { unparse } from 'papaparse';
import { formatLength, formatNumber } from '@/wording/numbers';
import type { Car } from '@/yard/layout';
import { FORMULA } from './formulas';

/** As this device's spreadsheet expects it. The byte-order mark tells Excel that it is UTF-8. */
export function rosterCsv(cars: readonly Car[]): string {
  const rows = cars.map((car) => [
    car.label,
    formatLength(car.length),
    formatLength(car.clearance),
  ]);
  const csv = unparse([['Label', 'Length (cm)', 'Clearance (cm)'], ...rows], {
    delimiter: formatNumber(0.5).includes(',') ? ';' : ',',
    quotes: [true, false, false],
    escapeFormulae: FORMULA,
  });
  return `\uFEFF${csv}\r\n`;
}
