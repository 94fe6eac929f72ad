export type Paper = 'A4' | 'Letter';

/** In points, as is the margin. */
export const PAPER_SIZES: Record<Paper, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};
export const MARGIN = 40;

// Everything is drawn with borders, since printers may leave backgrounds out.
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
h2 { margin: 13pt 0 4pt; padding-bottom: 2pt; border-bottom: 1.5pt solid; font-size: 11.5pt; break-after: avoid }
h2 small { margin-left: 4pt; font-size: 8.5pt; font-weight: normal }
h3 { margin: 7pt 0 2pt; font-size: 9pt; font-weight: normal; break-after: avoid }
.list { display: grid; grid-template-columns: repeat(auto-fill, minmax(135pt, 1fr)); column-gap: 16pt }
.targets { grid-template-columns: repeat(auto-fill, minmax(200pt, 1fr)) }
.list p { display: flex; justify-content: space-between; gap: 6pt; margin: 0; padding: 1.5pt 0; border-bottom: 0.5pt dotted #777; font-size: 8.5pt; break-inside: avoid }
.list span { flex: none; max-width: 60%; text-align: right }
.step { display: flex; flex-wrap: wrap; column-gap: 10pt; padding: 6pt 0; border-bottom: 0.5pt solid #777; break-inside: avoid }
.step h3 { display: flex; width: 100%; margin: 0 0 2pt; font-size: 9.5pt; font-weight: bold }
.orders { flex: 1 1 215pt; padding-left: 18pt; font-size: 8.5pt }
.uncouple { padding-left: 8pt; font-style: italic }
.after { flex: 1 1 240pt }`;

const DIAGRAM = `
.track { display: flex; flex-wrap: wrap; margin: 2pt 0; font-size: 7.5pt; break-inside: avoid }
.track > b { min-width: 18%; padding: 1.5pt 4pt 0 0; text-align: right }
.track i { align-self: flex-end; width: 52pt; padding-bottom: 2pt; text-align: right; font-size: 7pt }
.road { display: flex; flex: 1 1 72%; min-width: 0 }
.rail { display: flex; flex: 1; flex-wrap: wrap; align-items: center; row-gap: 2pt; min-width: 0; min-height: 13pt; padding-right: 4pt }
.car { position: relative; max-width: 100%; margin-left: 3pt; padding: 0.5pt 2pt; border: 0.6pt solid; border-radius: 2pt; white-space: pre-wrap }
.moved { border-width: 1.8pt; font-weight: bold }
.loco { border-top-left-radius: 7pt }
.buffer { position: relative; flex: 1 0 4pt; height: 9pt; margin-right: -4pt; border-right: 1.5pt solid }
.car::before, .buffer::before { content: ''; position: absolute; top: calc(50% - 0.5pt); border-top: 1pt solid }
.car::before { right: 100%; width: 4pt }
.loco::before { display: none }
.buffer::before { width: 100% }`;

const COMPACT = `
.compact + .compact { break-before: page }
.compact h1 { font-size: 13pt; line-height: 1.15 }
.compact h2 { float: right; margin: 0 0 0 8pt; border: 0; font-weight: normal }
.compact .warning { font-size: 8pt }
table { width: 100%; margin-top: 4pt; border-collapse: collapse; table-layout: fixed }
th, td { height: 19pt; padding: 0 3pt 0 0; border-bottom: 0.5pt solid #777; text-align: left; line-height: 1 }
thead th { height: 14pt; border-bottom: 1.5pt solid; font-size: 8pt }
thead th:first-child, thead th:last-child { width: 48pt }
thead th:nth-child(even) { width: 22% }
tr:nth-child(5n) > * { border-bottom: 1pt solid }
.small { font-size: 7pt; line-height: 1.15; white-space: pre-line }`;

export const styleFor = (paper: Paper, margin: number): string => `
@page { size: ${paper}; margin: ${margin}pt }
@page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt system-ui, sans-serif } }
${SHARED}${FULL}${DIAGRAM}${COMPACT}
@media screen { body { padding: 12px } .compact { margin-bottom: 18pt } }
`;
