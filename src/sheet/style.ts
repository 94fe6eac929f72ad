export type Paper = 'A4' | 'Letter';

/** In points, as is the margin. */
export const PAPER_SIZES: Record<Paper, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};
export const MARGIN = 40;
/** Between the margins of the narrower paper. */
export const TEXT_WIDTH = PAPER_SIZES.A4.width - 2 * MARGIN;

const PIXELS_A_POINT = 4 / 3;
export const WHOLE_WIDTH = {
  width: Math.floor(TEXT_WIDTH * PIXELS_A_POINT),
  pitch: 52,
  carHeight: 26,
  plateHeight: 21,
  lineHeight: 13,
};
export const BESIDE_ORDERS = {
  width: 396,
  pitch: 45,
  carHeight: 20,
  plateHeight: 18,
  lineHeight: 6,
};

const SCREEN_MARGIN = 12;
const WIDEST_SCREEN = WHOLE_WIDTH.width + 2 * SCREEN_MARGIN;

/** Between the margins of a preview, in CSS pixels. */
export const roomOnScreen = (width: number): number =>
  Math.floor(Math.min(width, WIDEST_SCREEN)) - 2 * SCREEN_MARGIN;

/** The compact sheet's first and last, in points. */
export const END_COLUMN = 48;

// Nothing is a background, since printers may leave backgrounds out.
const SHARED = `
* { box-sizing: border-box }
body { margin: 0; font: 9pt/1.3 system-ui, Helvetica, Arial, sans-serif; color: #000; background: #fff; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 17pt }
p { margin: 1pt 0 }
section, .warning, .reminder { break-inside: avoid }
.warning { margin: 3pt 0; padding: 1pt 4pt; border: 1.2pt solid; font-weight: bold }
.reminder { margin-top: 6pt; font-weight: bold }
.box { display: inline-block; flex: none; width: 12pt; height: 12pt; margin-right: 6pt; border: 1.2pt solid; vertical-align: -2.5pt }`;

const FULL = `
h2 { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: 8pt; margin: 13pt 0 4pt; padding-bottom: 2pt; border-bottom: 1.5pt solid; font-size: 11.5pt; break-after: avoid }
h2 small { font-size: 8.5pt; font-weight: normal }
h3 { margin: 7pt 0 2pt; font-size: 9pt; font-weight: normal; break-after: avoid }
.list { display: grid; grid-template-columns: repeat(auto-fill, minmax(135pt, 1fr)); column-gap: 16pt }
.targets { grid-template-columns: repeat(auto-fill, minmax(200pt, 1fr)) }
.list p { display: grid; grid-template-columns: 1fr auto; align-content: start; column-gap: 6pt; margin: 0; padding: 1.5pt 0; border-bottom: 0.5pt dotted #777; font-size: 8.5pt; break-inside: avoid }
.list span { max-width: 100pt; text-align: right }
.list small { grid-column: 1 / -1; font-size: 7.5pt }
p.spots { margin-top: 4pt; font-size: 8.5pt }
.cars { display: flex; flex-wrap: wrap; column-gap: 6pt; border-top: 0.5pt solid; break-inside: avoid }
.cars h4 { margin: 1.5pt 0 0; font-size: 8.5pt }
.cars .list { width: calc(100% - 66pt); margin-left: auto }
.cars p { grid-template-columns: fit-content(70%) 1fr; border: 0 }
.cars span { text-align: left }
.step { display: grid; grid-template: auto 1fr / minmax(0, 1fr) auto; column-gap: 10pt; padding: 4pt 0; border-bottom: 0.5pt solid #777; break-inside: avoid }
.step h3 { display: flex; grid-column: 1 / -1; margin: 0 0 2pt; font-size: 9.5pt; font-weight: bold }
.orders { padding-left: 18pt; font-size: 8.5pt }
.detail { padding-left: 8pt; font-style: italic }
.tall h3 { grid-column: 1 }
.tall .after { grid-area: 1 / 2 / 3 }`;

const DIAGRAM = `
.stencils { position: absolute; top: 0; width: 0; height: 0 }
.yard { display: block; max-width: 100%; text-anchor: middle; stroke-linejoin: round; break-inside: avoid }
.plate { text-anchor: start }
.onward { margin-top: 4pt; font-size: 8pt; font-style: italic; break-after: avoid }
.moved { fill: none; stroke: #000; stroke-width: 1.8 }`;

const COMPACT = `
.compact + .compact { break-before: page }
.compact h1 { font-size: 13pt; line-height: 1.15 }
.compact h2, .sort { float: right; margin: 0 0 0 8pt; border: 0; font-weight: normal }
.compact .warning { font-size: 8pt }
table { width: 100%; margin-top: 4pt; border-collapse: collapse; table-layout: fixed }
th, td { height: 19pt; padding: 0 3pt 0 0; border-bottom: 0.5pt solid #777; text-align: left; line-height: 1 }
thead th { height: 14pt; border-bottom: 1.5pt solid; font-size: 8pt }
thead th:first-child, thead th:last-child, thead .length { width: ${END_COLUMN}pt }
table + p { margin-top: 6pt }
tbody { break-inside: avoid }
tbody:nth-of-type(5n) tr:last-child > * { border-bottom: 1pt solid }
tbody tr:not(:last-child) > * { border: 0 }
.words { padding: 3pt 4pt 3pt 0; line-height: 11.5pt }
.length { padding-right: 6pt; font-size: 8pt; text-align: right; white-space: nowrap }
.small { font-size: 7pt; line-height: 1.15; white-space: pre-line }`;

const WORK_ORDER = `
.errands { columns: 220pt; column-gap: 16pt }
.group h3 { margin: 0; padding: 5pt 0 1pt; font-size: 10pt; font-weight: bold }
.errands .group { break-inside: avoid-column }
.errand { display: flex; align-items: center; padding: 1pt 0; border-top: 0.5pt solid #777; break-inside: avoid }
.errand p { flex: 1 1 0; margin-left: 5pt; line-height: 1.15 }
.errand p span { font-size: 7.5pt }
.errand small { display: block; font-size: 7.5pt }
.goes { font-weight: bold }
.free .goes { font-weight: normal; font-style: italic }
.free .box { visibility: hidden }
.picture { flex: none; stroke-linejoin: round }
.lineup { display: flex; flex-wrap: wrap; gap: 4pt; margin: 3pt 0; font-size: 7.5pt }
.lineup div { padding: 3pt 2pt; border: 0.5pt solid; border-radius: 3pt }
.lineup b { display: block; margin: 0 3pt; font-size: 8.5pt }
.lineup span { display: inline-flex; flex-direction: column; align-items: center; margin: 0 2pt }
.from-right { flex-direction: row-reverse; justify-content: flex-end }`;

// A phone has no room for columns: a diagram goes under its orders, and a step's cars under its tracks.
const NARROW = `
.step { display: block }
.cars .list { width: 100%; grid-template-columns: repeat(auto-fill, minmax(125pt, 1fr)) }
table, thead, tbody { display: block }
tr { display: flex; flex-wrap: wrap; column-gap: 4pt; position: relative; padding: 5pt 0 5pt ${END_COLUMN}pt; border-bottom: 0.5pt solid #777 }
table :nth-child(n) tr:nth-child(n) > * { height: auto; padding: 0; border: 0; font-size: 10pt; line-height: 1.35; white-space: normal }
tbody th { position: absolute; left: 0 }
thead tr { border-bottom: 1.5pt solid }
thead th:not(.cut) { display: none }
.from, .to { font-weight: bold }
.to::before { content: 'to '; font-weight: normal }
.length { margin-left: auto }
tbody tr:not(:last-child) { padding-bottom: 0; border: 0 }
.cut, .note, .words { width: 100% }
.cut, .note { order: 1 }
.words + .length { margin: 0 }
.words + .length::before { content: 'Train: ' }`;

export const STYLE = `${SHARED}${FULL}${DIAGRAM}${COMPACT}${WORK_ORDER}
@media screen { body { max-width: ${WIDEST_SCREEN}px; margin: auto; padding: ${SCREEN_MARGIN}px } .compact { margin-bottom: 18pt } }
@media screen and (max-width: ${WIDEST_SCREEN - 1}px) { ${NARROW} }`;

export const pageStyle = (paper: Paper, margin: number): string => `
@page { size: ${paper}; margin: ${margin}pt }
@page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt system-ui, sans-serif } }`;
