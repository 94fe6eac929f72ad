import type { ReactElement } from 'react';
import { overlap, type Box } from '@/drawing/box';
import type { Drawing } from '@/drawing/drawing';
import type { Layer } from '@/drawing/layers';
import { paintRails, paintRoute } from '@/drawing/paint-yard';
import type { Palette } from '@/ui/palette';
import type { TrackId } from '@/yard/layout';
import type { YardState } from '@/yard/state';
import type { Step } from '@/yard/step';
import { PaintedAt } from './layers';
import { useScene } from './scene';
import { linesOf } from './use-ride';

/** A step that is still to be made has its way in yellow, and one just made in ink. */
export const paintStep = (drawing: Drawing, step: Step, state: YardState, colors: Palette): Layer =>
  paintRoute(drawing, step.before === state ? colors.signal : colors.ink, linesOf(step));

interface PaintedRailsProps {
  drawing: Drawing;
  /** The part to paint. */
  box: Box;
  state: YardState;
  step: Step | undefined;
  /** The tracks that would take the chosen cars. */
  fitting: readonly TrackId[];
}

export function PaintedRails({
  drawing,
  box,
  state,
  step,
  fitting,
}: PaintedRailsProps): ReactElement {
  const { colors } = useScene();
  const tracks = drawing.tracks.filter(({ area }) => overlap(area, box));
  const offered = tracks.filter(({ id }) => fitting.includes(id));
  const isMarked = step && (step.before === state || fitting.length === 0);
  const layers = [
    paintRails(drawing, colors.rail, { tracks, links: drawing.links }),
    paintRails(drawing, colors.good, { tracks: offered, links: [] }),
    isMarked ? paintStep(drawing, step, state, colors) : { d: '' },
  ];
  return <PaintedAt layers={layers} box={box} />;
}
