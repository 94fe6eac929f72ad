import { useMemo, useState } from 'react';
import { fitsIn, type Size } from '@/drawing/box';
import type { Drawing } from '@/drawing/drawing';
import { fittingPitch } from '@/drawing/fit';
import { letteredSizes } from '@/drawing/sizes';
import { drawYard } from '@/drawing/yard';
import { useTheme } from '@/ui/theme';
import type { Yard } from '@/yard/state';

/** Large text takes no more of a narrow board than leaves a name and a few cars in view. */
const WIDTH_FOR_TEXT = 225;

/** The yard as large as fits the room. Its cars only ever shrink, so that moves seldom rescale it. */
export function useDrawing({ layout, rules, state }: Yard, room: Size, zoom: number): Drawing {
  const { width, height } = room;
  const text = Math.min(useTheme().textScale, Math.max(1, width / WIDTH_FOR_TEXT));
  const yard = useMemo(() => ({ layout, rules, state }), [layout, rules, state]);
  const fitTo = (most?: number): number => fittingPitch(yard, { width, height, text }, most);

  const [fitted, setFitted] = useState(() => ({ layout, width, text, pitch: fitTo() }));
  const { pitch } = fitted;
  const sizes = useMemo(
    () => letteredSizes(layout.cars, { width, pitch, text, zoom }),
    [layout, width, pitch, text, zoom],
  );
  const drawing = useMemo(() => drawYard(yard, sizes), [yard, sizes]);

  const isAnotherBoard = fitted.layout !== layout || fitted.width !== width || fitted.text !== text;
  const isOutgrown = zoom === 1 && !fitsIn(drawing, room);
  const best = isAnotherBoard ? fitTo() : isOutgrown ? fitTo(pitch) : pitch;
  if (isAnotherBoard || best !== pitch) setFitted({ layout, width, text, pitch: best });
  return drawing;
}
