import { asSeen, trackOf, type Side, type TrackId } from '@/yard/layout';
import { firstEndOf } from '@/yard/rules';
import { carsOn, straddledTracks } from '@/yard/state';
import { joinedAt } from '@/yard/track-plan/joins';
import { coveredTracks, facing } from '@/yard/track-plan/train';
import { clamp } from '../box';
import { startOfCars, widthOfCars } from '../cars';
import type { DrawnTrack, Subject } from '../drawing';
import { FONT_SIZE, type Sizes } from '../sizes';
import { textWidth } from '../text-width';
import { plateDownOf, type Row } from './frame';
import { carsWithin, loadOf, type Load } from './load';
import { turnoutWidthOf, type Demand, type Span } from './widths';

/** In cars. More of an empty rail would only push the rest out of view. */
const RAIL = { least: 0.7, most: 12, spare: 2.5 };
/** At the usual text size. */
const PLATE = { least: 54, usual: 68, most: 104, badge: 22 };
/** Cars are rounded to whole points, so those that fill a track may be a little wider than it. */
const OVERHANG = 5;
/** How far a plate may run into the gutter beyond it, where no link has yet left its rail. */
const SPILL = 3;

/** A track before it has a place. Its sides are as they are seen. */
export interface Piece extends Demand {
  joins: Record<Side, readonly TrackId[]>;
  load: Load;
  /** Where its cars stand, from 0 at the left to 1 at the right. */
  stand: number;
}

/** Cars stand against a buffer. Those of a train over several tracks close up to its turnouts. */
function standOf({ layout, state }: Subject, id: TrackId, joins: Piece['joins']): number {
  if (!straddledTracks(state).includes(id))
    return 0.5 + (Number(joins.left.length > 0) - Number(joins.right.length > 0)) / 2;
  const covered = facing(asSeen(layout, 'right'), coveredTracks(state));
  return covered[0] === id ? 1 : covered[covered.length - 1] === id ? 0 : 0.5;
}

export function pieceOf(subject: Subject, id: TrackId, sizes: Sizes): Piece {
  const { layout, state } = subject;
  const { pitch, scale, text } = sizes;
  const { name, length } = trackOf(layout, id);
  const joinsAt = (side: Side): readonly TrackId[] => joinedAt(layout, id, asSeen(layout, side));
  const joins = { left: joinsAt('left'), right: joinsAt('right') };
  const carIds = facing(asSeen(layout, 'right'), carsOn(state, id));
  const load = loadOf(layout, carIds, sizes);

  const longest = clamp(layout.cars.length + RAIL.spare, 2 * RAIL.spare, RAIL.most);
  const railWidth = clamp(length * scale, RAIL.least * pitch, longest * pitch);
  const nameWidth = PLATE.badge + textWidth(name, FONT_SIZE.stackedName);
  const plateWidth = text * clamp(nameWidth, PLATE.usual, PLATE.most);
  const onTurnout = straddledTracks(state).includes(id) ? turnoutWidthOf(sizes) / 5 : 0;
  const least = Math.max(text * PLATE.least, widthOfCars(load.tight) - OVERHANG * text - onTurnout);

  const stand = standOf(subject, id, joins);
  return { id, joins, railWidth, plateWidth, load, stand, least };
}

/** The room that a track has been given, as it is seen. */
export interface Plot {
  /** Its own column, and any that it may run on into. */
  span: Span;
  /** That, and half of the gutter on each side. */
  area: Span;
  row: Row;
  /** The side on which it has the edge of the drawing, if its rail should run up to that. */
  edge?: Side;
  share: number;
}

function railOf(piece: Piece, { span, edge, share }: Plot, sizes: Sizes): Span {
  const { joins, load, railWidth } = piece;
  const room = span.right - span.left;
  const least = Math.max(RAIL.least * sizes.pitch, widthOfCars(load.tight) - OVERHANG * sizes.text);
  // A short rail in a wide column need not shrink as much as the column's longest.
  const width = Math.min(room, Math.max(least, railWidth * Math.sqrt(share)));
  const isOpen = (side: Side): boolean => joins[side].length > 0;
  const open = isOpen('left') === isOpen('right') ? undefined : isOpen('left') ? 'left' : 'right';
  // A dead end keeps to its turnout, unless it can line up with the edge of the drawing.
  const side = edge && !isOpen(edge) ? edge : open;
  const left = span.left + (room - width) * (side ? Number(side === 'right') : 0.5);
  return { left, right: left + width };
}

export function placeTrack(subject: Subject, piece: Piece, plot: Plot, sizes: Sizes): DrawnTrack {
  const { layout } = subject;
  const { id, joins, stand } = piece;
  const { span, area, row } = plot;
  const { keepClear } = trackOf(layout, id);
  const rail = railOf(piece, plot, sizes);
  const buffers = (['left', 'right'] as const).filter((side) => joins[side].length === 0);
  const cars = carsWithin(piece.load, rail.right - rail.left + (OVERHANG * sizes.text) / 2);
  const width = widthOfCars(cars);
  const limitAt = (side: Side): number => (joins[side].length > 0 ? area : rail)[side];
  const start = clamp(startOfCars(rail, stand, width), limitAt('left'), limitAt('right') - width);
  const carsLeft = Math.max(area.left, start);
  for (const car of cars) {
    car.x += carsLeft;
    car.y = row.y;
  }
  const plateLeft = Math.max(span.left, Math.min(rail.left, span.right - piece.plateWidth));
  const plateTop = row.y + plateDownOf(sizes);
  return {
    id,
    area: { x: area.left, y: row.top, width: area.right - area.left, height: row.height },
    plate: {
      x: plateLeft,
      y: plateTop,
      width: span.right - plateLeft + SPILL,
      height: row.top + row.height - plateTop,
    },
    rail: {
      left: rail.left,
      right: rail.right,
      y: row.y,
      isShortened: false,
      look: keepClear ? 'hatched' : 'heavy',
    },
    buffers,
    joins,
    cars,
    carsLeft,
    stand,
    isReversed: layout.isFlipped,
    countsFrom: asSeen(layout, firstEndOf(layout, id)),
  };
}
