import { spaceFor, type Car } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import { clamp } from './box';

/** At the usual text size. */
export const FONT_SIZE = {
  name: 13,
  figures: 12,
  caption: 10.5,
  leastCaption: 8.5,
  badge: 9.5,
  stackedName: 12.5,
  stackedNote: 11.5,
};
export const BADGE_SIZE = 13;

/** On a track plan, cars up to this wide are squeezed on a crowded track. Wider ones keep to scale. */
export const SQUEEZED_PITCH = 38;

/** A finger needs this much of a car. */
const LEAST_CAR_WIDTH = 24;

/** Every size is worked out and never measured, so that a drawing needs no layout pass. */
export interface Sizes {
  /** The room to fill. A drawing is wider only where its cars need more. */
  width: number;
  /** Enlarges the room for tracks that lie side by side. The other sizes are enlarged already. */
  zoom: number;
  /** The width of a car of the usual length. */
  pitch: number;
  /** Points for each millimetre of a car. */
  scale: number;
  /** The empty rail that is shown, where a track has it, even if the drawing must widen. */
  spare: number;
  leastCarWidth: number;
  carHeight: number;
  /** Multiplies `FONT_SIZE`. With 0 nothing is written. */
  text: number;
  /** From the top of a track's area down to its cars: the plate, and then the badges. */
  plateHeight: number;
  /** With 2, a track's figures go under its name. */
  plateLines: number;
  /** That of each line of a plate that lies under its rail. */
  lineHeight: number;
  /** The most air between two rows of tracks that lie side by side. A small phone has little. */
  rowGap: number;
  badgeHeight: number;
  /** From the rail down to the foot of the area. */
  captionHeight: number;
  margin: number;
  /** The radius of a curve. */
  curve: number;
  railWidth: number;
}

/** A narrower drawing has no room for a name and its figures side by side. */
const ONE_LINE_PLATE = 295;
const NO_CARS: Millimetres = 130;
const usualLengths = new WeakMap<readonly Car[], Millimetres>();

function usualLengthOf(cars: readonly Car[]): Millimetres {
  const length =
    usualLengths.get(cars) ?? cars.map(spaceFor).sort((a, b) => a - b)[cars.length >> 1] ?? NO_CARS;
  usualLengths.set(cars, length);
  return length;
}

interface Choices {
  width: number;
  /** The width of a car of the usual length. */
  pitch: number;
  text?: number;
  /** Enlarges or shrinks all of it, but the text less so. */
  zoom?: number;
  hasBadges?: boolean;
}

/** For a drawing with names and labels. */
export function letteredSizes(cars: readonly Car[], choices: Choices): Sizes {
  const { width, zoom = 1, hasBadges = true } = choices;
  const pitch = choices.pitch * zoom;
  const shrink = Math.min(1, zoom);
  const roomy = clamp(Math.min(pitch / 40, width / 560), 1, 1.25);
  const text = (choices.text ?? 1) * roomy * Math.sqrt(zoom);
  const plateLines = width / text < ONE_LINE_PLATE ? 2 : 1;
  return {
    width,
    zoom,
    pitch,
    scale: pitch / usualLengthOf(cars),
    spare: 0,
    leastCarWidth: LEAST_CAR_WIDTH * zoom,
    carHeight: Math.round(clamp(pitch * 0.58, 19 * zoom, 52)),
    text,
    plateHeight: Math.round(
      17 * text * plateLines + 6 * shrink ** 2 + clamp((pitch - 34) / 3, 0, 10),
    ),
    plateLines,
    lineHeight: Math.round(15 * text),
    rowGap: hasBadges ? clamp((width - 300) / 2.5, 4, 30) * shrink ** 4 : 0,
    badgeHeight: hasBadges ? Math.round(15 * text) : 0,
    captionHeight: Math.round(3 + 13 * text),
    margin: 6,
    curve: 8,
    railWidth: 2.5,
  };
}

/** For a picture with no words, in which a track takes `rowHeight`. */
export function pictureSizes(cars: readonly Car[], pitch: number, rowHeight: number): Sizes {
  const carHeight = Math.min(rowHeight * 0.68, Math.max(pitch * 0.7, 8));
  return {
    width: 0,
    zoom: 1,
    pitch,
    scale: pitch / usualLengthOf(cars),
    spare: 0,
    leastCarWidth: 0,
    carHeight,
    text: 0,
    plateHeight: rowHeight - carHeight,
    plateLines: 0,
    lineHeight: 0,
    rowGap: 0,
    badgeHeight: 0,
    captionHeight: 0,
    margin: 2,
    curve: Math.min(4, rowHeight / 2),
    railWidth: clamp(rowHeight / 10, 0.75, 1.5),
  };
}
