export const CAR_KINDS = [
  'boxcar',
  'refrigerator',
  'stock',
  'open-hopper',
  'covered-hopper',
  'gondola',
  'flat',
  'tank',
  'container',
  'coach',
  'caboose',
] as const;

export type CarKind = (typeof CAR_KINDS)[number];

export const CAR_COLOURS = [
  'black',
  'grey',
  'silver',
  'white',
  'yellow',
  'orange',
  'red',
  'oxide-red',
  'maroon',
  'brown',
  'green',
  'blue',
] as const;

export type CarColour = (typeof CAR_COLOURS)[number];

/** What tells a car from the others at arm's length. No rule of the yard depends on it. */
export interface CarLooks {
  kind?: CarKind;
  colour?: CarColour;
}

export const TRAITS = ['kind', 'colour'] as const;
export type Trait = (typeof TRAITS)[number];

export const CHOICES: Record<Trait, readonly string[]> = { kind: CAR_KINDS, colour: CAR_COLOURS };

/** A note is kept on one line. */
export const tidyNote = (text: string): string =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');
