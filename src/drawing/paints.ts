import type { CarColour } from '@/yard/car-looks';

/** What the cars are seen against: one of the app's two themes, or a printed sheet. */
export type Ground = 'light' | 'dark' | 'paper';

export interface Paint {
  body: string;
  /** Edges and fine lines. Where the body is too like the ground, this is what shows the car. */
  line: string;
  /** The marks that name the kind. */
  bold: string;
}

const CHALK = '#FFFDF6';
const SOOT = '#2A2D31';
const SIGNAL = '#F2B01E';

const deep = (body: string, line: string): Paint => ({ body, line, bold: CHALK });
const pale = (body: string, line: string): Paint => ({ body, line, bold: SOOT });

/** A car with no colour is bare wood, since grey is a colour. */
type Paints = Record<CarColour | 'unpainted' | 'locomotive', Paint>;

const ON_LIGHT: Paints = {
  black: deep('#26292D', '#747B83'),
  grey: deep('#7A828B', '#484E55'),
  silver: pale('#C6CDD5', '#69727C'),
  white: pale('#FFFFFF', '#70767D'),
  yellow: pale('#F7CE2B', '#94720A'),
  orange: pale('#F28522', '#9C4B08'),
  red: deep('#D62F2A', '#8A1713'),
  'oxide-red': deep('#A4462B', '#622413'),
  maroon: deep('#74193A', '#3E0A1D'),
  brown: deep('#6E4A2B', '#3B2512'),
  green: deep('#2C7D4E', '#14472A'),
  blue: deep('#2B6AC0', '#153C74'),
  unpainted: pale('#E4D9BF', '#8C7F62'),
  locomotive: { body: '#1C2024', line: '#565C63', bold: SIGNAL },
};

const ON_DARK: Paints = {
  ...ON_LIGHT,
  // Lighter than the ground, or it would be an outline with nothing in it.
  black: deep('#3F444B', '#8A929B'),
  'oxide-red': deep('#A4462B', '#D27C60'),
  maroon: deep('#74193A', '#C0688A'),
  brown: deep('#6E4A2B', '#B08A64'),
  green: deep('#2C7D4E', '#62B585'),
  blue: deep('#2B6AC0', '#70A3EA'),
  red: deep('#D62F2A', '#F5837C'),
  grey: deep('#858D96', '#B7BEC6'),
  unpainted: pale('#BFB294', '#7C7054'),
  locomotive: { body: '#F3F1EC', line: '#9AA0A7', bold: '#BD7800' },
};

export const PAINTS: Record<Ground, Paints> = { light: ON_LIGHT, dark: ON_DARK, paper: ON_LIGHT };

/** Wheels, frames and loads. */
export const GEAR: Record<Ground, string> = { light: SOOT, dark: '#A9B0B8', paper: '#000000' };

export const SHADE = { fill: '#000000', opacity: 0.24 };
