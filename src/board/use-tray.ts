import { useMemo, useState } from 'react';
import type { Size } from '@/drawing/box';
import { drawCar } from '@/drawing/cars';
import type { DrawnCar } from '@/drawing/drawing';
import { letteredSizes, type Sizes } from '@/drawing/sizes';
import { TOUCH, useTheme } from '@/ui/theme';
import type { CarId, Layout } from '@/yard/layout';
import type { Zone } from './board-map';
import { TRAY } from './board-types';

const PITCH = 48;
const MOST_TEXT = 1.4;
const ROW_GAP = 4;
/** The tray takes a row of cars for each such height of the board. */
const HEIGHT_A_ROW = 240;
const MOST_ROWS = 3;

/** One page of the cars that are not in the yard. */
export interface TrayPage {
  zone: Zone;
  sizes: Sizes;
  carCount: number;
  page: number;
  pageCount: number;
  turnBy(pages: number): void;
}

function fillPages(
  layout: Layout,
  carIds: readonly CarId[],
  sizes: Sizes,
  rows: number,
): DrawnCar[][] {
  const { width, margin, carHeight, captionHeight } = sizes;
  const pages: DrawnCar[][] = [];
  let x = margin;
  let row = 0;
  for (const id of carIds) {
    const car = drawCar(layout, id, { x, y: 0 }, sizes);
    if (x > margin && x + car.width > width - margin) [x, row] = [margin, row + 1];
    const y = TOUCH + carHeight + (row % rows) * (carHeight + captionHeight + ROW_GAP);
    (pages[Math.floor(row / rows)] ??= []).push({ ...car, x, y });
    x += car.width;
  }
  return pages;
}

export function useTray(
  layout: Layout,
  carIds: readonly CarId[] | undefined,
  board: Size,
): TrayPage | undefined {
  const { width, height } = board;
  const text = Math.min(useTheme().textScale, MOST_TEXT);
  const sizes = useMemo(() => {
    const lettered = letteredSizes(layout.cars, { width, pitch: PITCH, text, hasBadges: false });
    return { ...lettered, leastCarWidth: TOUCH };
  }, [layout, width, text]);
  const [wanted, turnTo] = useState(0);
  if (!carIds) return undefined;

  const rows = Math.min(MOST_ROWS, Math.max(1, Math.floor(height / HEIGHT_A_ROW)));
  const pages = fillPages(layout, carIds, sizes, rows);
  const page = Math.max(0, Math.min(wanted, pages.length - 1));
  // Every page is as high as the first, so that the arrows stay under the thumb.
  const lowest = pages[0]?.[pages[0].length - 1];
  const area = {
    x: 0,
    y: 0,
    width,
    height: lowest ? lowest.y + sizes.captionHeight + ROW_GAP : TOUCH,
  };
  const zone = { id: TRAY, area, cars: pages[page] ?? [], carsLeft: sizes.margin };
  return {
    zone,
    sizes,
    carCount: carIds.length,
    page,
    pageCount: pages.length,
    turnBy: (by) => turnTo(page + by),
  };
}
