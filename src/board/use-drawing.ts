import { useMemo, useState } from 'react';
import { fitsIn, type Size } from '@/drawing/box';
import type { Drawing } from '@/drawing/drawing';
import { fittingPitch, fittingZoom, mostCrowded, type Room } from '@/drawing/fit';
import { letteredSizes } from '@/drawing/sizes';
import { drawYard } from '@/drawing/yard';
import { useTheme } from '@/ui/theme';
import type { Layout } from '@/yard/layout';
import type { Replay } from '@/yard/replay';
import type { Yard } from '@/yard/state';

/** Large text takes no more of a narrow board than leaves a name and a few cars in view. */
const WIDTH_FOR_TEXT = 225;
/** A line of words that comes and goes gives the board less than this, and rescales nothing. */
const MUCH_TALLER = 100;

export const textScaleIn = (width: number, wanted: number): number =>
  Math.min(wanted, Math.max(1, width / WIDTH_FOR_TEXT));

interface Use {
  isTouched: boolean;
  replay: Replay | undefined;
}

/** The sizes chosen, and what they were chosen for. */
interface Fit {
  pitch: number;
  zoom: number;
  layout: Layout;
  room: Room;
  isTouched: boolean;
}

/** Cars that nobody will tap may be smaller than a finger, if the whole yard then shows. */
function fitOf(yard: Yard, room: Room, { isTouched, replay }: Use, last?: Fit): Fit {
  const states = replay && !last ? [mostCrowded(replay), replay.start, yard.state] : [yard.state];
  const yards = [...new Set(states)].map((state) => ({ ...yard, state }));
  const pitch = yards.reduce(
    (most, each) => fittingPitch(each, room, most),
    last?.pitch ?? Infinity,
  );
  const zooms = isTouched ? [1] : yards.map((each) => fittingZoom(each, room, pitch));
  // Orders of different lengths make the room come and go, and the yard must not follow it.
  const height = replay && last ? Math.max(room.height, last.room.height) : room.height;
  return {
    pitch,
    zoom: Math.min(...zooms),
    layout: yard.layout,
    room: { ...room, height },
    isTouched,
  };
}

/** The yard as large as fits the room. It shrinks when it must and stays so, so moves seldom rescale it. */
export function useDrawing(yard: Yard, size: Size, userZoom: number, use: Use): Drawing {
  const { isTouched, replay } = use;
  const { layout } = yard;
  const { width, height } = size;
  const text = textScaleIn(width, useTheme().textScale);
  const room = { width, height, text };
  const [fit, setFit] = useState(() => fitOf(yard, room, use));
  const { pitch } = fit;
  const zoom = fit.zoom * userZoom;
  const sizes = useMemo(
    () => letteredSizes(layout.cars, { width, pitch, text, zoom }),
    [layout, width, pitch, text, zoom],
  );
  const drawing = useMemo(() => drawYard(yard, sizes), [yard, sizes]);

  const isSameBoard =
    fit.layout === layout &&
    fit.isTouched === isTouched &&
    fit.room.width === width &&
    fit.room.text === text &&
    height < fit.room.height + MUCH_TALLER;
  const isOutgrown = userZoom === 1 && !fitsIn(drawing, room);
  const next = useMemo(() => {
    if (isSameBoard && !isOutgrown) return fit;
    return fitOf(
      yard,
      { width, height, text },
      { isTouched, replay },
      isSameBoard ? fit : undefined,
    );
  }, [isSameBoard, isOutgrown, fit, yard, width, height, text, isTouched, replay]);
  if (!isSameBoard || next.pitch !== pitch || next.zoom !== fit.zoom) setFit(next);
  return drawing;
}
