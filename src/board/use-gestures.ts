import { useEffect, useLayoutEffect, useState } from 'react';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import type { Point } from '@/drawing/box';
import type { CarId, TrackId } from '@/yard/layout';
import type { BoardInput } from './board-types';
import {
  carAt,
  dropAt,
  edgeAt,
  cornerOfCars,
  flickOf,
  type BoardMap,
  type Drop,
} from './board-map';

const PAN_STEP = 10;
/** A finger that only crosses an edge, as on its way up from the tray, pans nothing. */
const FRAMES_AT_EDGE = 10;
/** A finger that moves less than this has slipped, and is still tapping. */
const SLIP = 20;
/** Nobody carries cars to a track and sets them down this quickly. */
const FLICK_MS = 250;
/** A drag also ends the press on its car, which must not count as a tap. */
const CLICK_AFTER_DRAG_MS = 60;

interface Pointer {
  absoluteX: number;
  absoluteY: number;
}

type Lift = Pointer & { canceled: boolean };

interface Latest {
  input: BoardInput | undefined;
  map: BoardMap;
  panTo(corner: Point, animated: boolean): void;
}

/** Where the finger is, and what it is over, in the board's own frame. */
export type DragMarks = Point & { over: Pick<Drop, 'area' | 'gap'> | null };

/** Reads taps and drags, and reports them to the board's owner. */
export interface Gestures {
  marks: SharedValue<DragMarks>;
  tapCar(carId: CarId, trackId: TrackId): void;
  tapTrack(trackId: TrackId): void;
  /** `x` and `y` are from the corner of that track's cars. */
  touch(trackId: TrackId, event: Pointer & Point): void;
  carry(event: Pointer): void;
  release(event: Lift): void;
  /** While two fingers are down, neither carries a car. */
  setPinching(isPinching: boolean): void;
  update(latest: Latest): void;
  stop(): void;
}

function makeGestures(initial: Latest, onCarry: (carId: CarId | undefined) => void): Gestures {
  const marks = makeMutable<DragMarks>({ x: 0, y: 0, over: null });
  let latest = initial;
  let carId: CarId | undefined;
  let isCarrying = false;
  let downAt = { x: 0, y: 0 };
  let boardOnScreen = { x: 0, y: 0 };
  let finger = { x: 0, y: 0 };
  let frame = 0;
  let framesAtEdge = 0;
  let ignoreTapsUntil = 0;
  let touchedAt = 0;
  let isPinching = false;
  let takeBack: (() => void) | void;

  const drawMarks = (): void => marks.set({ ...finger, over: dropAt(latest.map, finger) });

  function panNearEdges(): void {
    const { x, y } = edgeAt(latest.map, finger);
    framesAtEdge = x || y ? framesAtEdge + 1 : 0;
    if (framesAtEdge > FRAMES_AT_EDGE) {
      const from = latest.map.corner();
      latest.panTo({ x: from.x + x * PAN_STEP, y: from.y + y * PAN_STEP }, false);
      drawMarks();
    }
    frame = requestAnimationFrame(panNearEdges);
  }

  function pickUp(picked: CarId): void {
    isCarrying = true;
    onCarry(picked);
    takeBack = latest.input?.onPickUp(picked);
    frame = requestAnimationFrame(panNearEdges);
  }

  function carry({ absoluteX, absoluteY }: Pointer): void {
    finger = { x: absoluteX - boardOnScreen.x, y: absoluteY - boardOnScreen.y };

    drawMarks();
    const isFar = Math.hypot(finger.x - downAt.x, finger.y - downAt.y) > SLIP;
    if (!isCarrying && isFar && carId !== undefined) pickUp(carId);
  }

  function letGo(): void {
    isCarrying = false;
    carId = undefined;
    cancelAnimationFrame(frame);
    ignoreTapsUntil = Date.now() + CLICK_AFTER_DRAG_MS;
    onCarry(undefined);
  }

  function release(event: Lift): void {
    carry(event);
    const dropped = carId;
    if (!isCarrying || dropped === undefined) return;
    letGo();
    if (event.canceled) return takeBack?.();
    const { map, input } = latest;
    const flick = Date.now() - touchedAt < FLICK_MS && flickOf(map, downAt, finger);
    if (flick) {
      takeBack?.();
      return 'pages' in flick ? map.tray?.turnBy(flick.pages) : latest.panTo(flick, true);
    }
    const drop = dropAt(map, finger);
    if (drop && carAt(map, finger) !== dropped) input?.onDrop(drop.position, dropped);
  }

  const hearsTaps = (): boolean => !isCarrying && Date.now() >= ignoreTapsUntil;

  return {
    marks,
    carry,
    tapCar: (tapped, trackId) => void (hearsTaps() && latest.input?.onTapCar(tapped, trackId)),
    tapTrack: (trackId) => void (hearsTaps() && latest.input?.onTapTrack(trackId)),
    // The touch's place among the cars tells where the board is on the screen, with no measuring.
    touch(trackId, { x, y, absoluteX, absoluteY }) {
      if (isCarrying || isPinching) return;
      touchedAt = Date.now();
      const corner = cornerOfCars(latest.map, trackId);
      downAt = { x: corner.x + x, y: corner.y + y };
      boardOnScreen = { x: absoluteX - downAt.x, y: absoluteY - downAt.y };
      carId = carAt(latest.map, downAt);
    },
    release,
    setPinching(now) {
      isPinching = now;
      if (!now) return;
      if (isCarrying) takeBack?.();
      letGo();
    },
    update: (next) => void (latest = next),
    stop: () => cancelAnimationFrame(frame),
  };
}

/** `gestures` never changes, so no car is redrawn because a handler did. */
export function useGestures(latest: Latest): { gestures: Gestures; carried: CarId | undefined } {
  const [carried, setCarried] = useState<CarId>();
  const [gestures] = useState(() => makeGestures(latest, setCarried));
  useLayoutEffect(() => gestures.update(latest));
  useEffect(() => gestures.stop, [gestures]);
  return { gestures, carried };
}
