import { FONT_SIZE, type Sizes } from './sizes';
import { shortenToFit, textWidth } from './text-width';

export const PLATE_GAP = 5;
/** In ems. A name gives way to the figures, but not below this. */
const LEAST_NAME = 5;
/** `textWidth` guesses for bold type. */
const LIGHTER = 0.9;

export interface PlateText {
  badge?: string;
  name: string;
  /** The fullest first. */
  figures: readonly string[];
  verdict?: string;
}

/** As much of a track's name and figures as there is room for, between its badge and its verdict. */
export function fitPlate(words: PlateText, width: number, sizes: Sizes): [string, string] {
  const { badge = '', name, verdict = '' } = words;
  const nameSize = FONT_SIZE.name * sizes.text;
  const room = width - textWidth(badge + verdict, nameSize) - 4 * PLATE_GAP;
  const widthOf = (figures: string): number =>
    sizes.plateLines > 1 ? 0 : LIGHTER * textWidth(figures, FONT_SIZE.figures * sizes.text);
  const whole = textWidth(name, nameSize);
  // While a verdict shows, the name matters more than the figures.
  const least = verdict ? whole : Math.min(whole, LEAST_NAME * nameSize);
  const [, ...shorter] = words.figures;
  const figures =
    words.figures.slice(0, 1).find((each) => whole + widthOf(each) <= room) ??
    shorter.find((each) => least + widthOf(each) <= room) ??
    '';
  return [shortenToFit(name, nameSize, room - widthOf(figures)), figures];
}
