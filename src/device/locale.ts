import { getLocales } from 'expo-localization';

export const deviceDecimalSeparator = (): string => getLocales()[0].decimalSeparator ?? '.';

const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PR',
  'PH',
  'CL',
  'CO',
  'CR',
  'GT',
  'NI',
  'PA',
  'SV',
  'VE',
  'BZ',
];

export const devicePaper = (): 'A4' | 'Letter' =>
  LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'Letter' : 'A4';
