import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { compactSheet } from './compact';
import { fullSheet } from './full';
import { markup, type Html } from './html';
import { MARGIN, pageStyle, roomOnScreen, STYLE, WHOLE_WIDTH, type Paper } from './style';
import { workOrder } from './work-order';

const SHEETS = {
  full: fullSheet,
  compact: compactSheet,
  'work-order': workOrder,
} satisfies Record<string, (layout: Layout, plan: Plan, width: number) => Html>;

export type SheetKind = keyof typeof SHEETS;

const documentOf = (
  layout: Layout,
  plan: Plan,
  kind: SheetKind,
  style: string,
  width: number,
): string =>
  markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${layout.name} - ${plan.name}</title><style>${{ markup: style }}</style></head>
<body>${SHEETS[kind](layout, plan, width)}</body></html>`.markup;

export const sheetHtml = (
  layout: Layout,
  plan: Plan,
  kind: SheetKind,
  paper: Paper,
  margin = MARGIN,
): string => documentOf(layout, plan, kind, pageStyle(paper, margin) + STYLE, WHOLE_WIDTH.width);

/** The same words and cars, laid out for a screen that may be narrower than paper. */
export const previewHtml = (
  layout: Layout,
  plan: Plan,
  kind: SheetKind,
  screenWidth: number,
): string => documentOf(layout, plan, kind, STYLE, roomOnScreen(screenWidth));
