import type { CarKind } from '@/yard/car-looks';
import type { Pen, Point } from './pen';

/** A vehicle is this many units high, and as many wide as its length makes it. */
export const HEIGHT = 20;
const FLOOR = 4.8;
const EAVES = 16.4;

/** A pen for each coat, and the room that the body has. */
export interface Sketch {
  /** The paint, with every edge and line drawn finely. */
  body: Pen;
  /** Darkens the paint. */
  shade: Pen;
  /** The one or two marks that name the kind. They stand out on any paint. */
  bold: Pen;
  /** Wheels, frames and loads. */
  gear: Pen;
  /** From the middle to either end. */
  end: number;
  /** There is room for what would only blur a small drawing. */
  isLarge: boolean;
}

const SIDES = [-1, 1];

/** The middles of `count` equal bays between `-reach` and `reach`. */
const bays = (reach: number, count: number): number[] =>
  Array.from({ length: count }, (_, at) => ((2 * at + 1) / count - 1) * reach);

/** The posts between those bays. */
const posts = (reach: number, count: number): number[] =>
  bays(reach, count)
    .slice(1)
    .map((x) => x - reach / count);

/** How many bays of about this width there is room for. */
const fitting = (reach: number, width: number): number =>
  Math.max(2, Math.round((2 * reach) / width));

export function runningGear({ gear, end, isLarge }: Sketch): void {
  const axles = end > 10.4 ? [end - 2.7, end - 6.5] : [end - 3.6];
  for (const x of axles.flatMap((axle) => [-axle, axle])) {
    gear.disc(x, 1.75, 1.75);
    if (isLarge) gear.disc(x, 1.75, 0.55, true);
  }
  gear.box(0, 2 * end, 3.4, FLOOR);
  gear.box(0, 2 * end + 2.2, 3.7, 4.4);
}

/** The closed body that boxcars, refrigerators and stock cars share. */
function house({ body, shade, end }: Sketch): void {
  body.symmetric([end, FLOOR], [end, EAVES + 1.4, 0.9]);
  shade.symmetric([end, EAVES - 0.2], [end, EAVES + 1.4, 0.9]);
}

/** Sloping ends over a row of chutes, with the corner posts that carry them. */
function hopperBottom({ body, gear, end }: Sketch): void {
  const reach = Math.min(end - 5, Math.max(end - 8.4, 4.2));
  const count = reach > 5 ? Math.min(4, fitting(reach, 7)) : 1;
  const width = reach / count;
  for (const x of bays(reach, count))
    body.shape([x + width * 0.3, 1.8], [x + width, 5.4], [x - width, 5.4], [x - width * 0.3, 1.8]);
  for (const side of SIDES) gear.box(side * (end - 0.4), 0.8, FLOOR, 11.5);
}

function snowflake(pen: Pen, y: number, radius: number): void {
  for (let arm = 0; arm < 6; arm++) {
    const at = (reach: number, turn = 0): [number, number] => {
      const angle = (arm * Math.PI) / 3 + turn;
      return [Math.sin(angle) * reach * radius, y + Math.cos(angle) * reach * radius];
    };
    if (arm < 3) pen.line(at(-1), at(1));
    for (const side of SIDES) pen.line(at(0.55), at(0.9, side * 0.33));
  }
}

// prettier-ignore
const COW: Point[] = [
  [4.1, 6.6], [4.4, 6.6], [4.5, 12.5, 1], [-2.6, 12.6], [-3.5, 13.2], [-3.2, 14.1], [-4.1, 13.2],
  [-5.5, 11.5], [-5.1, 11.1], [-3.4, 11.3], [-2.2, 9.6], [-2.1, 6.6], [-1.8, 6.6], [-1.4, 9.4],
  [1.6, 9.2], [2.2, 8.6], [3.2, 9.5],
];

export const SILHOUETTES: Record<CarKind | 'locomotive' | 'plain', (sketch: Sketch) => void> = {
  /** Its ends lean in, as no kind's do. */
  plain({ body, end }) {
    body.symmetric([end, FLOOR + 0.3, 0.6], [end - 3.2, 15, 2.6]);
  },

  boxcar(sketch) {
    const { body, shade, bold, end, isLarge } = sketch;
    const door = Math.min(4.6, end * 0.36);
    const [sill, lintel] = [FLOOR + 1.2, EAVES - 1.5];
    house(sketch);
    shade.box(0, 2 * door, sill, lintel);
    bold.line([-door * 1.7, lintel], [door * 1.7, lintel]);
    bold.line([-door - 0.4, sill], [door + 0.4, sill]);
    for (const side of SIDES) {
      bold.line([side * door, sill], [side * door, lintel]);
      bold.line([side * door, sill], [-side * door, lintel]);
    }
    if (!isLarge && end < 14) return;
    for (const x of posts(end, fitting(end, 3.4)))
      if (Math.abs(x) > door + 1) body.line([x, FLOOR], [x, EAVES - 0.2]);
  },

  refrigerator(sketch) {
    const { body, bold, end, isLarge } = sketch;
    house(sketch);
    snowflake(bold, 10.5, 4.5);
    for (const side of SIDES) {
      const [outer, inner] = [side * (end - 1.6), side * (end - 5.8)];
      body.shape([outer, EAVES + 1.4], [outer, 19.5], [inner, EAVES + 1.4]);
      if (isLarge && end > 12) body.line([side * 6.6, FLOOR], [side * 6.6, EAVES - 0.2]);
    }
  },

  stock(sketch) {
    const { body, shade, bold, end } = sketch;
    house(sketch);
    for (const y of [6.4, 8.9, 11.4, 13.9]) shade.box(0, 2 * end, y, y + 1.1);
    for (const side of SIDES) {
      if (end > 9) body.line([side * 7.2, FLOOR], [side * 7.2, EAVES - 0.2]);
      if (end > 14) body.line([side * 7.2, EAVES - 0.2], [side * end, FLOOR]);
    }
    bold.shape(...COW);
  },

  'open-hopper'(sketch) {
    const { body, shade, gear, end } = sketch;
    const [top, slope] = [15, Math.min(5.6, end * 0.45)];
    const count = 2 * fitting(end, 6) + 1;
    const heap = bays(end - 0.6, count).map((x, at): Point => {
      const swell = 1 - (x / end) ** 2;
      return at % 2 ? [-x, top + 3.2 * swell] : [-x, top + 1.2 + 3.8 * swell, 1.6];
    });
    hopperBottom(sketch);
    gear.shape([end - 0.3, top], ...heap, [0.3 - end, top]);
    body.symmetric([end - slope, 5.4], [end, 11], [end, top]);
    shade.box(0, 2 * end, top - 1.3, top);
    for (const x of posts(end, fitting(end, 4.6)))
      body.line([x, Math.max(5.4, 11 - ((end - Math.abs(x)) * 5.6) / slope)], [x, top]);
  },

  'covered-hopper'(sketch) {
    const { body, shade, bold, end } = sketch;
    const [top, slope] = [17.6, Math.min(5.6, end * 0.45)];
    hopperBottom(sketch);
    body.symmetric([end - slope, 5.4], [end, 11], [end, top, 2.4]);
    shade.symmetric([end - slope, 5.4], [end - slope * 0.5, 8.2]);
    for (const x of bays(end - 1.8, Math.max(3, fitting(end, 8)))) body.box(x, 3.4, top, 19.3);
    bold.line([1.6 - end, 14], [end - 1.6, 14]);
  },

  gondola({ body, shade, bold, end }) {
    const rim = 12.6;
    body.symmetric([end - 1.2, FLOOR], [end, rim]);
    for (const x of posts(end, fitting(end, 4.8))) shade.box(x, 1.1, FLOOR, rim);
    bold.line([0.8 - end, rim - 1.5], [end - 0.8, rim - 1.5]);
  },

  /** Open between its end stakes: a row of them would pass for a gondola's side. */
  flat({ body, shade, end }) {
    const deck = 7.8;
    const belly = Math.max(end - 8.6, 2.6);
    body.symmetric([belly - 1.6, 2.4], [belly + 0.6, FLOOR], [end, FLOOR], [end, deck]);
    shade.box(0, 2 * end, deck - 0.9, deck);
    for (const side of SIDES) body.box(side * (end - 1), 1.2, deck, 12);
  },

  tank({ body, shade, bold, gear, end }) {
    const [bottom, top] = [5.8, 16];
    for (const side of SIDES) gear.box(side * (end - 4.8), 3, FLOOR, bottom + 1);
    body.box(0, 2 * end, bottom, top, 4.6);
    body.symmetric([2.6, top], [2.6, 19, 1.3]);
    shade.symmetric([end - 2.2, bottom, 2.4], [end - 0.5, bottom + 2.4]);
    for (const side of SIDES)
      bold.line([side * end * 0.52, bottom + 0.3], [side * end * 0.52, top - 0.3]);
  },

  /** One box on two: a single one would pass for a boxcar. */
  container({ body, shade, bold, gear, end }) {
    const half = (end - 1.2) / 2;
    gear.box(0, 2 * end, FLOOR - 0.2, 5.6);
    for (const [middle, reach, bottom] of [
      [-half - 0.6, half, 5.4],
      [half + 0.6, half, 5.4],
      [0, end * 0.68, 13.1],
    ] as const) {
      const top = bottom + 6.5;
      body.box(middle, 2 * reach, bottom, top);
      for (const x of posts(reach, fitting(reach, 2.4)))
        shade.box(middle + x, 1, bottom + 0.8, top - 0.8);
    }
    bold.box(0, 3.6, 15.8, 16.9);
  },

  coach({ body, shade, bold, end }) {
    const count = fitting(end - 1, 5);
    body.symmetric([end, FLOOR - 0.6], [end, 17.6, 3.4]);
    shade.symmetric([end, 15], [end - 0.4, 17.6, 2.8]);
    body.line([-end, 7.6], [end, 7.6]);
    for (const x of bays(end - 1, count)) bold.box(x, (2 * end - 2) / count - 2.2, 10, 13);
  },

  caboose({ body, shade, bold, gear, end }) {
    const [cabin, eaves] = [end - Math.min(4.2, end * 0.3), 13.8];
    for (const side of SIDES) {
      gear.box(side * (end - 0.4), 0.8, FLOOR, eaves);
      gear.box((side * (end + cabin)) / 2, end - cabin, 8.2, 8.9);
    }
    gear.box(cabin - 1.6, 1.1, eaves, 18);
    body.box(0, 2 * cabin, FLOOR, eaves);
    body.box(0, 2 * end, eaves, eaves + 1.2);
    body.symmetric([3.6, eaves + 1.2], [3.6, 19.6, 0.8]);
    shade.box(0, 2 * end, eaves, eaves + 1.2);
    bold.box(0, 3.4, 16.8, 17.8);
    for (const x of bays(cabin, fitting(cabin, 8))) bold.box(x, 2.4, 9, 11.6);
  },

  /** A diesel switcher, with its hood towards the cars. */
  locomotive({ body, bold, gear, end }) {
    const cab = Math.min(11, end * 0.8);
    const [hood, roof] = [13.8, 19.2];
    gear.box(end * 0.45, 2, hood, 16.8);
    body.shape(
      [end - 0.6, FLOOR],
      [end - 0.6, hood, 2.6],
      [cab - end, hood],
      [cab - end, roof, 1.6],
      [-end, roof, 1.6],
      [-end, FLOOR],
    );
    bold.box(cab / 2 - end, cab - 4.6, 13.2, 16.6);
    bold.box(-0.3, 2 * end - 1.6, 7, 7.8);
    for (let x = cab - end + 2; x < end - 3; x += 1.5) body.line([x, 9.8], [x, 12.2]);
  },
};
