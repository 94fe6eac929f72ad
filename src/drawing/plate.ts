import { countOf } from '@/wording/numbers';
import { hasTrack, trackOf, turnedAsSeen, type Layout, type TrackId } from '@/yard/layout';
import { BADGE_SIZE, FONT_SIZE, type Sizes } from './sizes';
import { shortenToFit, textWidth } from './text-width';

export const PLATE_GAP = 5;
export const STACKED_GAP = 3;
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
  /** They follow the figures where there is room. */
  spots?: readonly string[];
}

/** As much of a track's name and figures as there is room for, between its badge and its verdict. */
export function fitPlate(words: PlateText, width: number, sizes: Sizes): [string, string] {
  const { badge = '', name, verdict = '', spots = [] } = words;
  const nameSize = FONT_SIZE.name * sizes.text;
  const room = width - textWidth(badge + verdict, nameSize) - 4 * PLATE_GAP;
  const widthOf = (figures: string): number =>
    sizes.plateLines > 1 ? 0 : LIGHTER * textWidth(figures, FONT_SIZE.figures * sizes.text);
  const whole = textWidth(name, nameSize);
  // While a verdict shows, the name matters more than the figures.
  const least = verdict ? whole : Math.min(whole, LEAST_NAME * nameSize);
  const [, ...shorter] = words.figures;
  const withSpots =
    spots.length > 0 ? spotChoices(spots).map((list) => `${shorter[0]} · ${list}`) : [];
  const fitsWhole = (each: string): boolean =>
    whole + widthOf(each) <= room &&
    LIGHTER * textWidth(each, FONT_SIZE.figures * sizes.text) <= width;
  const figures =
    [...withSpots, ...words.figures.slice(0, 1)].find(fitsWhole) ??
    shorter.find((each) => least + widthOf(each) <= room) ??
    '';
  return [shortenToFit(name, nameSize, room - widthOf(figures)), figures];
}

export interface Lettered {
  text: string;
  size: number;
}

/** The least that type is shrunk to before its words are cut. */
const SMALLEST = 0.8;

/** The first of the `choices` that fits once it is shrunk a little, or else the last, cut short. */
export function fitLine(choices: readonly string[], fontSize: number, width: number): Lettered {
  const least = SMALLEST * fontSize;
  const text =
    choices.find((choice) => textWidth(choice, least) <= width) ??
    shortenToFit(choices[choices.length - 1] ?? '', least, width);
  return { text, size: Math.min(fontSize, width / textWidth(text, 1)) };
}

/** The room that a badge takes before a name. */
export const badgeWidthOf = (mark: string, { text }: Sizes): number =>
  Math.max(BADGE_SIZE * text, textWidth(mark, FONT_SIZE.badge * text) + 4) + STACKED_GAP;

/** From left to right, as they are seen. */
export function spotNamesOf(layout: Layout, trackId: TrackId): string[] {
  const spots = hasTrack(layout, trackId) ? trackOf(layout, trackId).spots : undefined;
  const names = (spots ?? []).map(({ name }) => name);
  return turnedAsSeen(layout, names);
}

/** "Spots: Door 1, Door 2", then "Spots: Door 1 +1", then "2 spots". They are a list, and mark no places. */
export const spotChoices = (names: readonly string[]): string[] => [
  ...names.map(
    (_, less) =>
      `Spots: ${names.slice(0, names.length - less).join(', ')}${less ? ` +${less}` : ''}`,
  ),
  countOf(names.length, 'spot'),
];
