export type Paper = 'A4' | 'Letter';

/** In points, as is the margin. */
export const PAPER_SIZES: Record<Paper, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};
export const MARGIN = 40;

export const styleFor = (paper: Paper): string => `
@page { size: ${paper}; margin: ${MARGIN}pt }
@media screen { body { padding: 12px } }
* { box-sizing: border-box }
body { margin: 0; font: 9.5pt/1.3 system-ui, Helvetica, Arial, sans-serif; color: #000; background: #fff; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 17pt }
h2 { margin: 12pt 0 4pt; padding-bottom: 2pt; border-bottom: 1.5pt solid; font-size: 11.5pt; break-after: avoid }
p { margin: 1pt 0 }
.list { display: flex; flex-wrap: wrap; margin: 4pt 0 }
.list > * { flex: 0 1 auto; min-width: 170pt; padding: 0 8pt 1pt 0 }
.warning { margin: 5pt 0; padding: 4pt 6pt; border: 1.5pt solid; font-weight: bold; break-inside: avoid }
.step { display: flex; padding: 5pt 0; border-bottom: 0.5pt solid #777; break-inside: avoid }
.step > div { flex: 1; min-width: 0 }
.step .box + div + div { padding-left: 8pt }
.box { flex: none; width: 12pt; height: 12pt; margin-right: 7pt; border: 1.2pt solid }
.compact .step { padding: 3pt 0; font-size: 9pt }
.compact + .compact { break-before: page }
.track { display: flex; margin: 2pt 0; font-size: 8pt; break-inside: avoid }
.track > b { flex: none; width: 32%; padding-right: 4pt }
.rail { flex: 1; min-width: 0; border-left: 1.5pt solid; padding-left: 2pt }
.car { display: inline-block; margin: 0 2pt 1pt 0; padding: 0 3pt; border: 0.6pt solid; border-radius: 2pt; white-space: pre }
.moved { border-width: 1.8pt; font-weight: bold }
.rail i { color: #444; white-space: nowrap }
`;
