import type { CarColour, CarKind, CarLooks } from '@/yard/car-looks';
import { carOf, type CarId, type Layout } from '@/yard/layout';
import { carLabel } from './names';

const KIND_WORDS: Record<CarKind, string> = {
  boxcar: 'boxcar',
  refrigerator: 'refrigerator',
  stock: 'stock car',
  'open-hopper': 'open hopper',
  'covered-hopper': 'covered hopper',
  gondola: 'gondola',
  flat: 'flat',
  tank: 'tank',
  container: 'container',
  coach: 'coach',
  caboose: 'caboose',
};

const colourWords = (colour: CarColour): string => colour.replace('-', ' ');

/** "black tank", "tank", "black car", or nothing for a plain car. */
export function describeLooks({ kind, colour }: CarLooks): string {
  if (!colour) return kind ? KIND_WORDS[kind] : '';
  return `${colourWords(colour)} ${kind ? KIND_WORDS[kind] : 'car'}`;
}

/** "black tank UTLX 77412", or the label alone for a plain car. */
export const describeCar = (layout: Layout, carId: CarId): string =>
  `${describeLooks(carOf(layout, carId))} ${carLabel(layout, carId)}`.trimStart();
