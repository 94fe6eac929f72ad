import type { CarId, Layout } from '@/yard/layout';
import { clamp, CORNER } from '../box';
import { drawCut, widthOfCars } from '../cars';
import type { DrawnCar } from '../drawing';
import { SQUEEZED_PITCH, type Sizes } from '../sizes';

/** A track's cars from 0, at their own size and as they are when it is crowded. */
export interface Load {
  roomy: DrawnCar[];
  tight: DrawnCar[];
}

const isSqueezed = ({ pitch, zoom, text }: Sizes): boolean =>
  pitch <= SQUEEZED_PITCH * text * Math.sqrt(zoom) + 0.01;

/** Small cars are drawn larger than their rails' scale, and give way to what a finger needs. */
export const squeezeOf = (sizes: Sizes): number =>
  isSqueezed(sizes) ? Math.min(1, (sizes.leastCarWidth * sizes.text) / sizes.pitch) : 1;

export function loadOf(layout: Layout, carIds: readonly CarId[], sizes: Sizes): Load {
  const roomy = drawCut(layout, carIds, CORNER, sizes);
  const squeeze = carIds.length > 1 ? squeezeOf(sizes) : 1;
  const tight =
    squeeze < 1
      ? drawCut(layout, carIds, CORNER, { ...sizes, scale: sizes.scale * squeeze })
      : roomy;
  return { roomy, tight };
}

/** The cars as large as `room` lets them be, so that no rail has to shift for them. */
export function carsWithin({ roomy, tight }: Load, room: number): DrawnCar[] {
  const [most, least] = [widthOfCars(roomy), widthOfCars(tight)];
  if (most <= room || most === least) return roomy;
  const share = clamp((room - least) / (most - least), 0, 1);
  let x = 0;
  return tight.map((car, index) => {
    const width = Math.floor(car.width + (roomy[index]!.width - car.width) * share);
    x += width;
    return { ...car, x: x - width, width };
  });
}
