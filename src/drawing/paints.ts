import type { CarColour } from '@/yard/car-looks';

/** What the cars are seen against: one of the app's two themes, or a printed sheet. */
export type Ground = 'light' | 'dark' | 'paper';

export const PAINTS: Record<CarColour | 'none', string> = {
  black: '#24272B',
  grey: '#7D848C',
  silver: '#C9CED4',
  white: '#FBFAF6',
  brown: '#6B4429',
  'oxide-red': '#9A3F28',
  red: '#D22E2A',
  orange: '#EC7F1F',
  yellow: '#F3C623',
  green: '#2D7650',
  blue: '#2E68B8',
  maroon: '#6E1C36',
  none: '#CFC4A9',
};
