import { memo, type ReactElement } from 'react';
import { drawPicture } from '@/drawing/fit';
import { paintYard } from '@/drawing/paint-yard';
import { useTheme } from '@/ui/theme';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { DEFAULT_RULES } from '@/yard/rules';
import { Layers } from './layers';
import { groundOf } from './scene';

const SIZE = { width: 84, height: 60 };
const TALLEST_ROW = 15;
const MOST_TRACKS = 8;

/** A thumbnail of a yard, with the cars where a plan starts them. */
export const YardPicture = memo(function YardPicture(props: {
  layout: Layout;
  plan?: Plan;
}): ReactElement {
  const { layout, plan } = props;
  const theme = useTheme();
  const only = layout.tracks.slice(0, MOST_TRACKS).map(({ id }) => id);
  const subject = { layout, rules: plan ?? DEFAULT_RULES, state: plan?.start ?? {}, only };
  const drawing = drawPicture(subject, SIZE, TALLEST_ROW);
  const box = { ...SIZE, x: 0, y: (drawing.height - SIZE.height) / 2 + 1 };
  return <Layers layers={paintYard(drawing, theme.colors.rail, groundOf(theme))} box={box} />;
});
