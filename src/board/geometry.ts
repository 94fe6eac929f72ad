import { TOUCH } from '@/ui/theme';
import { spaceFor, type CarId, type Layout } from '@/yard/layout';
import type { Target } from '@/yard/target';
import { targetLettering, textWidth } from './lettering';

/** The ladder of turnouts, left of the rows. */
export const GUTTER = 50;
/** Room around a row's cars for the ring on a cut. */
export const RING = 4;
export const CAR_GAP = 3;
export const END_MARGIN = 12;
export const FONT_SIZE = { label: 12.5, target: 10.5, header: 13 };
/** A row of more cars than this draws only those in view, and a few either side. */
export const ALWAYS_DRAWN_CARS = 24;

/** Scrolling redraws the board only each time it has gone this far. */
const STRIDE = 80;
const CAR_PADDING = 7;
const WIDEST_CAR = 220;
/** The width of "100.5 cm used · 100.5 free" and a verdict, at the usual text size. */
const FIGURES_WIDTH = 240;

/** Every size on the board is worked out, never measured, so drags and long lists need no layout pass. */
export interface Geometry {
  textScale: number;
  /** Track names take a line of their own. */
  isStacked: boolean;
  lineHeight: number;
  headerHeight: number;
  carHeight: number;
  rowHeight: number;
  /** The height of the lead, or of the tray, above the tracks. */
  topHeight: number;
  width: number;
  pointsPerMillimetre: number;
  /** A car's width with the gap after it. */
  pitchOf(carId: CarId): number;
}

export function measureBoard(
  layout: Layout,
  targets: ReadonlyMap<CarId, Target>,
  width: number,
  systemTextScale: number,
): Geometry {
  const textScale = Math.min(systemTextScale, Math.max(1, width / 225));
  const railWidth = width - GUTTER - END_MARGIN - RING;
  const cars = layout.cars.map((car) => {
    const target = targets.get(car.id);
    const lettering = Math.max(
      textWidth(car.label, FONT_SIZE.label),
      textWidth(target ? targetLettering(layout, target, false) : 'no target', FONT_SIZE.target),
    );
    return { car, needs: Math.max(TOUCH, lettering * textScale + CAR_PADDING) + CAR_GAP };
  });

  // The longest track fills the width, unless that would leave most cars too small to letter.
  const legible = cars.map(({ car, needs }) => needs / spaceFor(car)).sort((a, b) => a - b);
  const fitting = railWidth / Math.max(1, ...layout.tracks.map((track) => track.length));
  const pointsPerMillimetre = Math.max(fitting, legible[legible.length >> 1] ?? 0);
  const pitches = new Map(
    cars.map(({ car, needs }) => [
      car.id,
      Math.floor(Math.max(needs, Math.min(WIDEST_CAR, spaceFor(car) * pointsPerMillimetre))),
    ]),
  );

  const nameWidth = Math.max(
    0,
    ...layout.tracks.map(({ name }) => textWidth(name, FONT_SIZE.header)),
  );
  const isStacked = (nameWidth + FIGURES_WIDTH) * textScale > railWidth;
  const lineHeight = Math.round(17 * textScale);
  const headerHeight = 8 + lineHeight * (isStacked ? 2 : 1);
  const carHeight = Math.max(TOUCH, Math.round(14 + 30 * textScale));
  const rowHeight = headerHeight + carHeight + 2 * RING;
  return {
    textScale,
    isStacked,
    lineHeight,
    headerHeight,
    carHeight,
    rowHeight,
    topHeight: rowHeight + 16,
    width,
    pointsPerMillimetre,
    pitchOf: (carId) => pitches.get(carId) ?? 0,
  };
}

export const widthOfCars = (geometry: Geometry, carIds: readonly CarId[]): number =>
  carIds.reduce((total, carId) => total + geometry.pitchOf(carId), 0);

/** How many cars lie before `x`, counting one as passed at `share` of its width. */
export function carsBefore(
  geometry: Geometry,
  carIds: readonly CarId[],
  x: number,
  share: number,
): number {
  let left = 0;
  for (const [index, carId] of carIds.entries()) {
    if (x < left + geometry.pitchOf(carId) * share) return index;
    left += geometry.pitchOf(carId);
  }
  return carIds.length;
}

export const roughly = (scrolled: number): number => Math.round(scrolled / STRIDE) * STRIDE;

export interface DrawnCar {
  carId: CarId;
  index: number;
  /** The width of the cars left undrawn just before this one. */
  gap: number;
}

/** The cars to draw in a row that is scrolled this far. `kept` is drawn wherever it stands. */
export function carsNear(
  geometry: Geometry,
  carIds: readonly CarId[],
  scrollX: number,
  kept: CarId | undefined,
): DrawnCar[] {
  const spare = carIds.length > ALWAYS_DRAWN_CARS ? geometry.width : Infinity;
  const drawn: DrawnCar[] = [];
  let left = 0;
  let gap = 0;
  carIds.forEach((carId, index) => {
    const pitch = geometry.pitchOf(carId);
    const isNear = left + pitch > scrollX - spare && left < scrollX + geometry.width + spare;
    if (isNear || carId === kept) drawn.push({ carId, index, gap });
    gap = isNear || carId === kept ? 0 : gap + pitch;
    left += pitch;
  });
  return drawn;
}
