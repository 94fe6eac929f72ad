import { paintVehicles, type Layer, type Vehicle } from '@/drawing/layers';
import { shortenToFit, textWidth } from '@/drawing/text-width';
import type { Theme } from '@/ui/theme';
import { carOf, LOCO, type CarId, type Layout } from '@/yard/layout';
import type { Target } from '@/yard/target';
import { groundOf } from '../scene';
import { stripFont, wordsUnder } from '../strip-words';

export const CAR_HEIGHT = 34;
/** The room for a coupling between two vehicles. */
export const KNOB = 22;
const MOST_CAR_WIDTH = 76;
const LEAST_SLOT = { squeezed: 58, ofLongTrain: 70, ofShortTrain: 98 };
const FADED = 0.35;

/** A vehicle's part of the strip, from one coupling to the next. */
export interface Slot {
  id: CarId;
  left: number;
  width: number;
  label: string;
  bound: string;
}

/** With numbers alone for labels, where that tells the cars apart and brings them all into view. */
function squeezed(slots: readonly Slot[], room: number, fontSize: number): Slot[] | undefined {
  const width = Math.floor(room / slots.length);
  const labels = slots.map(({ label }) => label.split(' ').pop()!);
  const isLegible =
    width >= LEAST_SLOT.squeezed &&
    new Set(labels).size === labels.length &&
    labels.every((label) => textWidth(label, fontSize) < width);
  if (!isLegible) return undefined;
  return slots.map(({ id, bound }, index) => ({
    id,
    left: index * width,
    width,
    label: labels[index]!,
    bound: shortenToFit(bound.split(' · ')[0]!, 0.9 * fontSize, width),
  }));
}

/** A train that has the room is drawn larger. `vehicles` are from the left as it is seen. */
export function slotsOf(
  layout: Layout,
  targets: readonly Target[],
  vehicles: readonly CarId[],
  room: number,
  theme: Theme,
): Slot[] {
  const fontSize = stripFont(theme).fontSize!;
  const share = Math.floor(room / (vehicles.length + 0.25));
  const least = Math.max(LEAST_SLOT.ofLongTrain, Math.min(LEAST_SLOT.ofShortTrain, share));
  let right = 0;
  const slots = vehicles.map((id) => {
    const words =
      id === LOCO ? { label: '', bound: '', width: 0 } : wordsUnder(layout, targets, id, fontSize);
    const width = Math.max(least, words.width);
    right += width;
    return { ...words, id, left: right - width, width };
  });
  return (right > room && squeezed(slots, room, fontSize)) || slots;
}

export const widthOf = (slots: readonly Slot[]): number =>
  slots.reduce((sum, { width }) => sum + width, 0);

export function paintSlots(
  layout: Layout,
  slots: readonly Slot[],
  faded: ReadonlySet<CarId>,
  theme: Theme,
): Layer[] {
  function vehicleIn({ id, left, width: pitch }: Slot): Vehicle {
    const { kind, colour } = carOf(layout, id);
    const width = Math.min(MOST_CAR_WIDTH, pitch - KNOB);
    const place = { x: left + (pitch - width) / 2, y: CAR_HEIGHT, width, height: CAR_HEIGHT };
    return { ...place, kind: id === LOCO ? 'locomotive' : kind, colour };
  }
  const paint = (isFaded: boolean): Layer[] =>
    paintVehicles(
      slots.filter(({ id }) => faded.has(id) === isFaded).map(vehicleIn),
      groundOf(theme),
    );
  return [...paint(false), ...paint(true).map((layer) => ({ ...layer, opacity: FADED }))];
}
