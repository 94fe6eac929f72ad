import { useEffect, useLayoutEffect, useState } from 'react';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import type { CarId, TrackId } from '@/yard/layout';
import type { Position } from '@/yard/state';
import type { BoardInput } from './board-types';
import { carsBefore, RING, widthOfCars, type Geometry } from './geometry';

const EDGE = 36;
const SCROLL_STEP = 10;
/** A finger that moves less than this has slipped, and is still tapping. */
const SLIP = 20;
/** A drag also ends the press on its car, which must not count as a tap. */
const CLICK_AFTER_DRAG_MS = 60;

interface Pointer {
  absoluteX: number;
  absoluteY: number;
}

interface Strip {
  /** Where its first car starts, from the board's left edge. */
  carsLeft(): number;
  scrollBy(dx: number): void;
}

/** What the hand needs to know of the board at any moment. */
export interface Reach {
  input: BoardInput | undefined;
  geometry: Geometry;
  /** The lead or the tray. */
  topId: TrackId;
  trackIds: readonly TrackId[];
  carsIn(trackId: TrackId): readonly CarId[];
  isTopPinned: boolean;
  height: number;
  scrollY(): number;
  scrollBy(dy: number): void;
}

/** Where the marks of a drag are drawn, in the board's own frame. A height of 0 hides the row's. */
export interface DragMarks {
  x: number;
  y: number;
  rowTop: number;
  rowHeight: number;
  gapX: number;
}

/** Reads taps and drags, and reports them to the board's owner. */
export interface Hand {
  marks: SharedValue<DragMarks>;
  tapCar(carId: CarId, trackId: TrackId): void;
  tapTrack(trackId: TrackId): void;
  touch(trackId: TrackId, event: Pointer & { x: number; y: number }): void;
  carry(event: Pointer): void;
  release(event: Pointer & { canceled: boolean }): void;
  register(trackId: TrackId, strip: Strip): () => void;
  follow(reach: Reach): void;
  stop(): void;
}

function makeHand(initial: Reach, onCarry: (carId: CarId | undefined) => void): Hand {
  const marks = makeMutable<DragMarks>({ x: 0, y: 0, rowTop: 0, rowHeight: 0, gapX: 0 });
  const strips = new Map<TrackId, Strip>();
  let reach = initial;
  let carId: CarId | undefined;
  let isCarrying = false;
  let downAt = { x: 0, y: 0 };
  let origin = { x: 0, y: 0 };
  let finger = { x: 0, y: 0 };
  let frame = 0;
  let ignoreTapsUntil = 0;

  function topOf(trackId: TrackId): number {
    const { topHeight, rowHeight } = reach.geometry;
    if (trackId === reach.topId) return reach.isTopPinned ? 0 : -reach.scrollY();
    return topHeight + reach.trackIds.indexOf(trackId) * rowHeight - reach.scrollY();
  }

  /** How far the finger is from the start of a row's first car. */
  const along = (trackId: TrackId): number => finger.x - (strips.get(trackId)?.carsLeft() ?? 0);

  function positionUnderFinger(): Position | null {
    const { geometry, topId, trackIds } = reach;
    const row = Math.floor((finger.y + reach.scrollY() - geometry.topHeight) / geometry.rowHeight);
    const trackId = finger.y < topOf(topId) + geometry.topHeight ? topId : trackIds[row];
    const isOnBoard =
      finger.x >= 0 && finger.x <= geometry.width && finger.y >= 0 && finger.y <= reach.height;
    if (trackId === undefined || !isOnBoard) return null;
    return { trackId, index: carsBefore(geometry, reach.carsIn(trackId), along(trackId), 0.5) };
  }

  function isOverItself({ trackId }: Position): boolean {
    const carIds = reach.carsIn(trackId);
    const x = along(trackId);
    return x >= 0 && carIds[carsBefore(reach.geometry, carIds, x, 1)] === carId;
  }

  function drawMarks(): void {
    const { geometry } = reach;
    const position = positionUnderFinger();
    if (!position) return marks.set({ ...finger, rowTop: 0, rowHeight: 0, gapX: 0 });
    const { trackId, index } = position;
    const passed = widthOfCars(geometry, reach.carsIn(trackId).slice(0, index));
    marks.set({
      ...finger,
      rowTop: topOf(trackId),
      rowHeight: trackId === reach.topId ? geometry.topHeight : geometry.rowHeight,
      gapX: (strips.get(trackId)?.carsLeft() ?? 0) + passed,
    });
  }

  function scrollNearEdges(): void {
    const { geometry, isTopPinned, height } = reach;
    const top = isTopPinned ? geometry.topHeight : 0;
    const isOverPinned = isTopPinned && finger.y < top;
    const tracksEnd = geometry.topHeight + reach.trackIds.length * geometry.rowHeight;
    const hasMoreBelow = tracksEnd - reach.scrollY() > height;
    const dy =
      finger.y > height - EDGE && hasMoreBelow
        ? 1
        : finger.y < top + EDGE && !isOverPinned
          ? -1
          : 0;
    const dx = finger.x > geometry.width - EDGE ? 1 : finger.x < EDGE ? -1 : 0;
    if (dy) reach.scrollBy(dy * SCROLL_STEP);
    if (dx) strips.get(positionUnderFinger()?.trackId ?? '')?.scrollBy(dx * SCROLL_STEP);
    if (dx || dy) drawMarks();
    frame = requestAnimationFrame(scrollNearEdges);
  }

  function pickUp(picked: CarId): void {
    isCarrying = true;
    onCarry(picked);
    reach.input?.onPickUp(picked);
    frame = requestAnimationFrame(scrollNearEdges);
  }

  function carry({ absoluteX, absoluteY }: Pointer): void {
    finger = { x: absoluteX - origin.x, y: absoluteY - origin.y };
    drawMarks();
    const isFar = Math.hypot(absoluteX - downAt.x, absoluteY - downAt.y) > SLIP;
    if (!isCarrying && isFar && carId !== undefined) pickUp(carId);
  }

  const hearsTaps = (): boolean => !isCarrying && Date.now() >= ignoreTapsUntil;

  return {
    marks,
    carry,
    tapCar: (tapped, trackId) => void (hearsTaps() && reach.input?.onTapCar(tapped, trackId)),
    tapTrack: (trackId) => void (hearsTaps() && reach.input?.onTapTrack(trackId)),
    // The touch's place in its strip tells where the board is on the screen, with no measuring.
    touch(trackId, { x, y, absoluteX, absoluteY }) {
      if (isCarrying) return;
      const carIds = reach.carsIn(trackId);
      carId = carIds[carsBefore(reach.geometry, carIds, x, 1)];
      downAt = { x: absoluteX, y: absoluteY };
      origin = {
        x: absoluteX - x - (strips.get(trackId)?.carsLeft() ?? 0),
        y: absoluteY - y - (topOf(trackId) + reach.geometry.headerHeight + RING),
      };
    },
    release(event) {
      carry(event);
      if (!isCarrying || carId === undefined) return;
      isCarrying = false;
      cancelAnimationFrame(frame);
      ignoreTapsUntil = Date.now() + CLICK_AFTER_DRAG_MS;
      onCarry(undefined);
      const position = event.canceled ? null : positionUnderFinger();
      if (position && !isOverItself(position)) reach.input?.onDrop(position, carId);
    },
    register(trackId, strip) {
      strips.set(trackId, strip);
      return () => void strips.delete(trackId);
    },
    follow: (latest) => void (reach = latest),
    stop: () => cancelAnimationFrame(frame),
  };
}

/** The hand never changes, so no car is redrawn because a handler did. */
export function useHand(reach: Reach): { hand: Hand; carried: CarId | undefined } {
  const [carried, setCarried] = useState<CarId>();
  const [hand] = useState(() => makeHand(reach, setCarried));
  useLayoutEffect(() => hand.follow(reach));
  useEffect(() => hand.stop, [hand]);
  return { hand, carried };
}
