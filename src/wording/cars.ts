import type { CarColour, CarKind, CarLooks } from '@/yard/car-looks';
import { carOf, type CarId, type Layout } from '@/yard/layout';
import { carLabel } from './names';

const KIND_WORDS: Record<CarKind, string> = {
  boxcar: 'boxcar',
  refrigerator: 'refrigerator car',
  stock: 'stock car',
  'open-hopper': 'open hopper',
  'covered-hopper': 'covered hopper',
  gondola: 'gondola',
  flat: 'flat car',
  tank: 'tank',
  container: 'container car',
  coach: 'coach',
  caboose: 'caboose',
};

/** For a list to choose from, in the words of both sides of the Atlantic. */
export const KIND_NAMES: Record<CarKind, string> = {
  boxcar: 'Boxcar or van',
  refrigerator: 'Refrigerator',
  stock: 'Stock car',
  'open-hopper': 'Open hopper',
  'covered-hopper': 'Covered hopper',
  gondola: 'Gondola or open wagon',
  flat: 'Flat',
  tank: 'Tank',
  container: 'Container',
  coach: 'Coach',
  caboose: 'Caboose or brake van',
};

const colourWords = (colour: CarColour): string => colour.replace('-', ' ');

/** "Oxide red" */
export const colourName = (colour: CarColour): string =>
  colourWords(colour).replace(/^./, (first) => first.toUpperCase());

/** "black tank", "tank", "black car", or nothing for a plain car. */
export function describeLooks({ kind, colour }: CarLooks): string {
  if (!colour) return kind ? KIND_WORDS[kind] : '';
  return `${colourWords(colour)} ${kind ? KIND_WORDS[kind] : 'car'}`;
}

/** "black tank UTLX 77412", or the label alone for a plain car. */
export const describeCar = (
  layout: Layout,
  carId: CarId,
  label = carLabel(layout, carId),
): string => `${describeLooks(carOf(layout, carId))} ${label}`.trimStart();
