import { useLayoutEffect, useRef } from 'react';
import { centreOf, clamp, CORNER, type Point, type Size } from '@/drawing/box';
import type { Drawing } from '@/drawing/drawing';
import type { Position } from '@/yard/state';
import type { Viewport } from './use-viewport';

const STEP = 1.5;
export const MOST_ZOOM = STEP ** 2;
/** Smaller than this, nothing could be read or tapped, and the overview takes over. */
const LEAST_ZOOM = 1 / STEP;
/** So near its own size, the drawing takes it. */
const SNAP = 0.12;

export interface Zoom {
  zoom: number;
  isOverview: boolean;
  anchor?: Anchor;
}

/** The place, as shares of the drawing's width and height, to bring to `at` in the view. */
export interface Anchor {
  share: Point;
  at: Point;
}

export const NATURAL: Zoom = { zoom: 1, isOverview: false };

/** `isWhole`: all of the yard is in view as it is, so there is nothing to gain by zooming out. */
export function zoomedBy({ zoom, isOverview }: Zoom, factor: number, isWhole: boolean): Zoom {
  if (isOverview) return factor > 1 ? NATURAL : { zoom, isOverview };
  const wanted = zoom * factor;
  if (Math.abs(wanted - 1) < SNAP) return NATURAL;
  if (isWhole) return { zoom: clamp(wanted, Math.min(1, zoom), MOST_ZOOM), isOverview };
  return { zoom: clamp(wanted, LEAST_ZOOM, MOST_ZOOM), isOverview: wanted < LEAST_ZOOM - SNAP };
}

/** The yard at its own size, with a place on a track in the middle of the view. */
export function zoomTo(drawing: Drawing, view: Size, { trackId, index }: Position): Zoom {
  const { rail, cars } = drawing.tracks.find(({ id }) => id === trackId)!;
  const x = cars[Math.min(index, cars.length - 1)]?.x ?? rail.left;
  const share = { x: x / drawing.width, y: rail.y / drawing.height };
  return { ...NATURAL, anchor: { share, at: centreOf({ ...CORNER, ...view }) } };
}

export const ZOOM_FACTOR = { in: STEP, out: 1 / STEP };

/**
 * Pans to a zoom's anchor. A scroll view may learn its new size only after this render, so call
 * what this returns then too.
 */
export function useAnchor(zoom: Zoom, size: Size, viewport: Viewport): () => void {
  const pending = useRef<Point>(undefined);
  const done = useRef(zoom);
  useLayoutEffect(() => {
    if (!zoom.anchor || zoom === done.current) return void (pending.current = undefined);
    done.current = zoom;
    const { share, at } = zoom.anchor;
    pending.current = { x: share.x * size.width - at.x, y: share.y * size.height - at.y };
    viewport.panTo(pending.current, false);
  }, [zoom, size, viewport]);
  return () => pending.current && viewport.panTo(pending.current, false);
}
