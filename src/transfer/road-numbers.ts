/** Three noughts may be thousands, as in "142.000". */
const WHOLE = /^(\d+)[.,]00?$/;
/** With neither a fraction nor a plus, as in "2E5", it may be a real number on a car. */
const SCIENTIFIC = /^(\d)(?:[.,](\d+)E\+?|E\+)(\d{1,2})$/i;

function partsOf(text: string): { digits: string; size: number } | undefined {
  const [, first, rest = '', power] = SCIENTIFIC.exec(text) ?? [];
  return first ? { digits: first + rest, size: Number(power) + 1 } : undefined;
}

/** "142857" for the "142857.0" or "1.42857E+05" of a spreadsheet that took it for an amount. */
export function roadNumber(cell: string): string {
  const { digits, size } = partsOf(cell) ?? { digits: '', size: 1 };
  const isWhole = digits.length >= size && !/[1-9]/.test(digits.slice(size));
  return isWhole ? digits.slice(0, size) : cell.replace(WHOLE, '$1');
}

/** Says so where a car's name ends in a number that has lost digits, as "ATSF 1.43E+05" does. */
export function describeLostDigits(name: string): string | undefined {
  const number = name.slice(name.lastIndexOf(' ') + 1);
  const parts = partsOf(number);
  return parts && parts.digits.length < parts.size
    ? `The spreadsheet rounded the number to ${number}, and its last digits are lost. Type it in full, or format that column as text and save again`
    : undefined;
}
