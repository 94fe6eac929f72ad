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
