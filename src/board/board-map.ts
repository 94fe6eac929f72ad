import { contains, within, type Box, type Point, type Size } from '@/drawing/box';
import { boxOfCars } from '@/drawing/cars';
import type { Drawing, DrawnTrack } from '@/drawing/drawing';
import type { Sizes } from '@/drawing/sizes';
import type { CarId, TrackId } from '@/yard/layout';
import type { Position } from '@/yard/state';

const EDGE = 36;
/** A flick pans this many times as far as the finger went. */
const GLIDE = 2.5;

/** A track, or the tray. */
export type Zone = Pick<DrawnTrack, 'id' | 'area' | 'cars' | 'carsLeft' | 'isReversed'>;

/** What lies where. Points are in the board's own frame, whose corner is the view's. */
export interface BoardMap {
  drawing: Drawing;
  view: Size;
  /** How far the drawing has been panned. */
  corner(): Point;
  /** Below the view, from `top` down. */
  tray?: { zone: Zone; sizes: Sizes; top: number; pageCount: number; turnBy(pages: number): void };
}

export interface Drop {
  position: Position;
  area: Box;
  /** How far along the area the cars would go in. */
  gap: number;
}

/** How far to shift a zone's own points to bring them into the board's frame. */
function shiftOf({ tray, corner }: BoardMap, { id }: Zone): Point {
  return id === tray?.zone.id ? { x: 0, y: tray.top } : { x: -corner().x, y: -corner().y };
}

const sizesOf = ({ tray, drawing }: BoardMap, zone: Zone): Sizes =>
  zone === tray?.zone ? tray.sizes : drawing.sizes;

function shifted<Place extends Point>(place: Place, by: Point): Place {
  return { ...place, x: place.x + by.x, y: place.y + by.y };
}

function areaOf(map: BoardMap, zone: Zone): Box {
  const area = shifted(zone.area, shiftOf(map, zone));
  return zone === map.tray?.zone ? area : within(area, { x: 0, y: 0, ...map.view });
}

const zonesOf = ({ drawing, tray }: BoardMap): readonly Zone[] =>
  tray ? [...drawing.tracks, tray.zone] : drawing.tracks;

const zoneAt = (map: BoardMap, point: Point): Zone | undefined =>
  zonesOf(map).find((zone) => contains(areaOf(map, zone), point));

export function cornerOfCars(map: BoardMap, trackId: TrackId): Point {
  const zone = zonesOf(map).find(({ id }) => id === trackId)!;
  return shifted(boxOfCars(zone.cars, sizesOf(map, zone)), shiftOf(map, zone));
}

export function carAt(map: BoardMap, point: Point): CarId | undefined {
  const zone = zoneAt(map, point);
  if (!zone) return undefined;
  const shift = shiftOf(map, zone);
  const sizes = sizesOf(map, zone);
  return zone.cars.find((car) => contains(shifted(boxOfCars([car], sizes), shift), point))?.id;
}

export function dropAt(map: BoardMap, point: Point): Drop | null {
  const zone = zoneAt(map, point);
  if (!zone) return null;
  const { x } = shiftOf(map, zone);
  const passed = zone.cars.filter((car) => x + car.x + car.width / 2 <= point.x);
  const last = passed[passed.length - 1];
  const area = areaOf(map, zone);
  const gap = x + (last ? last.x + last.width : zone.carsLeft) - area.x;
  const index = zone.isReversed ? zone.cars.length - passed.length : passed.length;
  return { position: { trackId: zone.id, index }, area, gap };
}

/** On each axis -1 or 1, where the point is near an edge beyond which the drawing goes on. */
export function edgeAt({ drawing, view, corner, tray }: BoardMap, point: Point): Point {
  if (tray && point.y >= tray.top) return { x: 0, y: 0 };
  const along = (at: number, room: number, panned: number, whole: number): number =>
    at < EDGE && panned > 0 ? -1 : at > room - EDGE && panned + room < whole ? 1 : 0;
  return {
    x: along(point.x, view.width, corner().x, drawing.width),
    y: along(point.y, view.height, corner().y, drawing.height),
  };
}

/** What a flick asks for, where there is more to see that way: a corner to pan to, or a page. */
export function flickOf(map: BoardMap, from: Point, to: Point): Point | { pages: number } | null {
  const { drawing, view, tray } = map;
  const by = { x: from.x - to.x, y: from.y - to.y };
  const isAcross = Math.abs(by.x) > Math.abs(by.y);
  if (tray && from.y >= tray.top)
    return isAcross && tray.pageCount > 1 ? { pages: Math.sign(by.x) } : null;
  const { x, y } = map.corner();
  if (isAcross) return drawing.width > view.width ? { x: x + GLIDE * by.x, y } : null;
  return drawing.height > view.height ? { x, y: y + GLIDE * by.y } : null;
}
