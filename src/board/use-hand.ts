import { useEffect, useLayoutEffect, useState } from 'react';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import type { CarId, TrackId } from '@/yard/layout';
import type { Position } from '@/yard/state';
import type { BoardInput } from './board-types';
import { carsBefore, RING, widthOfCars, type Geometry } from './geometry';

const EDGE = 36;
const SCROLL_STEP = 10;
/** A mouse drag ends in a click on the car, which must not count as a tap. */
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
  pickUp(event: Pointer): void;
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
  let origin = { x: 0, y: 0 };
  let finger = { x: 0, y: 0 };
  let frame = 0;
  let ignoreTapsUntil = 0;

  function topOf(trackId: TrackId): number {
    const { topHeight, rowHeight } = reach.geometry;
    if (trackId === reach.topId) return reach.isTopPinned ? 0 : -reach.scrollY();
    return topHeight + reach.trackIds.indexOf(trackId) * rowHeight - reach.scrollY();
  }

  function positionUnderFinger(): Position | null {
    const { geometry, topId, trackIds } = reach;
    const row = Math.floor((finger.y + reach.scrollY() - geometry.topHeight) / geometry.rowHeight);
    const trackId = finger.y < topOf(topId) + geometry.topHeight ? topId : trackIds[row];
    if (trackId === undefined || finger.y < 0 || finger.y > reach.height) return null;
    const x = finger.x - (strips.get(trackId)?.carsLeft() ?? 0);
    return { trackId, index: carsBefore(geometry, reach.carsIn(trackId), x, 0.5) };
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

  function carry({ absoluteX, absoluteY }: Pointer): void {
    finger = { x: absoluteX - origin.x, y: absoluteY - origin.y };
    drawMarks();
  }

  return {
    marks,
    carry,
    tapCar(tapped, trackId) {
      if (Date.now() >= ignoreTapsUntil) reach.input?.onTapCar(tapped, trackId);
    },
    tapTrack(trackId) {
      if (Date.now() >= ignoreTapsUntil) reach.input?.onTapTrack(trackId);
    },
    // The touch's place in its strip tells where the board is on the screen, with no measuring.
    touch(trackId, { x, y, absoluteX, absoluteY }) {
      const carIds = reach.carsIn(trackId);
      carId = carIds[carsBefore(reach.geometry, carIds, x, 1)];
      origin = {
        x: absoluteX - x - (strips.get(trackId)?.carsLeft() ?? 0),
        y: absoluteY - y - (topOf(trackId) + reach.geometry.headerHeight + RING),
      };
    },
    pickUp(event) {
      if (carId === undefined) return;
      carry(event);
      onCarry(carId);
      reach.input?.onPickUp(carId);
      frame = requestAnimationFrame(scrollNearEdges);
    },
    release(event) {
      cancelAnimationFrame(frame);
      ignoreTapsUntil = Date.now() + CLICK_AFTER_DRAG_MS;
      carry(event);
      onCarry(undefined);
      const position = event.canceled ? null : positionUnderFinger();
      if (position && carId !== undefined) reach.input?.onDrop(position, carId);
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
