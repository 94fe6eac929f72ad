import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { compactSheet } from './compact';
import { fullSheet } from './full';
import { markup } from './html';
import { MARGIN, styleFor, type Paper } from './style';

export type SheetKind = 'full' | 'compact';

export const sheetHtml = (
  layout: Layout,
  plan: Plan,
  kind: SheetKind,
  paper: Paper,
  margin = MARGIN,
): string =>
  markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${layout.name} - ${plan.name}</title><style>${{ markup: styleFor(paper, margin) }}</style></head>
<body>${kind === 'full' ? fullSheet(layout, plan) : compactSheet(layout, plan)}</body></html>`
    .markup;
