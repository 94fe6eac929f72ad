import type { ReactElement } from 'react';
import { overlap, type Box } from '@/drawing/box';
import type { Drawing } from '@/drawing/drawing';
import type { Layer } from '@/drawing/layers';
import {
  paintDirection,
  paintGhosts,
  paintRails,
  paintRoute,
  paintTrainLinks,
} from '@/drawing/paint-yard';
import { boxOfLink } from '@/drawing/paths';
import type { Palette } from '@/ui/palette';
import type { TrackId } from '@/yard/layout';
import type { Yard } from '@/yard/state';
import type { Step } from '@/yard/step';
import type { Ways } from './board-types';
import { PaintedAt } from './layers';
import { useScene } from './scene';

/** A step that is still to be made has its way in yellow, and one just made in ink. */
export function paintStep(yard: Yard, drawing: Drawing, step: Step, colors: Palette): Layer[] {
  const isNext = step.before === yard.state;
  const colour = isNext ? colors.signal : colors.ink;
  const way = [paintRoute(drawing, colour, step.legs), paintDirection(drawing, colour, step)];
  return isNext ? [...way, paintGhosts(yard, drawing, colors.caution, step)] : way;
}

interface PaintedRailsProps {
  drawing: Drawing;
  /** The part to paint. */
  box: Box;
  yard: Yard;
  step: Step | undefined;
  /** The tracks that would take the chosen cars. */
  fitting: readonly TrackId[];
  ways: Ways | undefined;
}

export function PaintedRails(props: PaintedRailsProps): ReactElement {
  const { drawing, box, yard, step, fitting, ways = [] } = props;
  const { colors } = useScene();
  const tracks = drawing.tracks.filter(({ area }) => overlap(area, box));
  const links = drawing.links.filter((link) => overlap(boxOfLink(link), box));
  const open = [...ways, ...fitting.map((id) => [id])].map((line) => ({ tracks: line }));
  const isMarked = step && (step.before === yard.state || open.length === 0);
  const layers = [
    paintRails(drawing, colors.rail, { tracks, links }),
    paintRoute(drawing, colors.good, open, { tracks, links }),
    ...(isMarked ? paintStep(yard, drawing, step, colors) : []),
    paintTrainLinks(drawing, colors.ink),
  ];
  return <PaintedAt layers={layers.filter(({ d }, index) => d || index < 2)} box={box} />;
}
