import { unparse } from 'papaparse';
import { formatLength, formatNumber } from '@/wording/numbers';
import type { Car } from '@/yard/layout';
import { FORMULA } from './formulas';

/** As this device's spreadsheet expects it. The byte-order mark tells Excel that it is UTF-8. */
export function rosterCsv(cars: readonly Car[]): string {
  const width = cars.some(({ fullName }) => fullName) ? 4 : 3;
  const rows = [
    ['Label', 'Length (cm)', 'Clearance (cm)', 'Full label'],
    ...cars.map(({ label, length, clearance, fullName = '' }) => [
      label,
      formatLength(length),
      formatLength(clearance),
      fullName,
    ]),
  ];
  const csv = unparse(
    rows.map((row) => row.slice(0, width)),
    {
      delimiter: formatNumber(0.5).includes(',') ? ';' : ',',
      quotes: [true, false, false, true],
      escapeFormulae: FORMULA,
    },
  );
  return `\uFEFF${csv}\r\n`;
}
