import { toCentimetres, type Millimetres } from '@/yard/length';

let decimalSeparator = '.';

/** Set from the device's locale as the app starts. */
export function setDecimalSeparator(separator: string): void {
  decimalSeparator = separator;
}

/** One decimal at most, and no grouping, so that what is shown can be typed back. */
export const formatNumber = (value: number): string =>
  String(Math.round(value * 10) / 10).replace('.', decimalSeparator);

/** "26.5" */
export const formatLength = (length: Millimetres): string => formatNumber(toCentimetres(length));

/** "26.5 cm" */
export const cm = (length: Millimetres): string => `${formatLength(length)} cm`;

export const percent = (value: number): string => `${formatNumber(value)}%`;

/** "1 car", "2 cars" */
export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "Deal 482 135", or "Deal 507 482 135". */
export const titleOfDeal = (number: number): string =>
  `Deal ${String(number).replace(/(\d{3})(?=\d)/g, '$1 ')}`;
