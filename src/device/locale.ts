import { getLocales } from 'expo-localization';

export const deviceDecimalSeparator = (): string => getLocales()[0].decimalSeparator ?? '.';
