import type { CarColour, CarKind, CarLooks, Trait } from '@/yard/car-looks';
import { carOf, type CarId, type Layout } from '@/yard/layout';
import { carLabel, isolated } from './names';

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
const KIND_NAMES: Record<CarKind, string> = {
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

export const TRAIT_NAMES: Record<Trait, string> = { kind: 'Kind', colour: 'Colour' };

/** "Boxcar or van", "Oxide red" or "No colour". */
export function nameOfTrait({ kind, colour }: CarLooks, trait: Trait): string {
  if (trait === 'kind') return kind ? KIND_NAMES[kind] : 'No kind';
  return colour ? colourWords(colour).replace(/^./, (first) => first.toUpperCase()) : 'No colour';
}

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

/** "UTLX 77412: Sticky coupler", for each of these cars that has a note. */
export const notesOn = (layout: Layout, carIds: readonly CarId[]): string[] =>
  carIds.flatMap((id) => {
    const { note } = carOf(layout, id);
    return note ? `${carLabel(layout, id)}: ${isolated(note)}` : [];
  });
