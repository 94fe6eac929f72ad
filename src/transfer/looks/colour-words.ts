import type { CarColour } from '@/yard/car-looks';
import { anyTerm, termsText } from './terms';

/** Where two begin at the same word, the earlier here holds. Null is a colour that is not on offer. */
const TERMS: readonly (readonly [CarColour | null, RegExp])[] = [
  [
    'oxide-red',
    anyTerm(`oxide?(?!_(green|yellow|black)) ox[iy]d_rot tuscan bauxite rust(y)? bcr fcc (box_car|freight(_car|_stock)?|mineral|indian|brick|barn|iron)_(red|colou?r)
      red(dish)?_brown brown(ish)?_red rot_braun braun_rot rostrot rood_bruin bruin_rood brun_rouge rouge_(brun|uic|rouille) rodbrun`),
  ],
  [
    'maroon',
    anyTerm(
      `maroon crimson burgundy claret wine dark_red (wein|purpur|dunkel)rot ~bordeaux~ wijnrood donkerrood granate amaranto`,
    ),
  ],
  ['black', anyTerm('black blk ~schwarz noire? ~zwart nero negro negre sort svart')],
  [
    'silver',
    anyTerm('silver slv alumin(i)?um stainless silber~ argente? zilver~ argento plata solv'),
  ],
  ['grey', anyTerm('gr[ae]y gry charcoal graphite ~grau grise? ~grijs grigio gra')],
  ['white', anyTerm('white wht ivory cream ~weiss blanc(he|o)? wit bianco hvid vit creme')],
  ['yellow', anyTerm('yellow yel ylw ~gelb jaune ~geel giallo amarillo groc gul')],
  ['orange', anyTerm('~orange org oranje arancio(ne)? naranja taronja')],
  ['red', anyTerm('red scarlet vermill?ion ~rot rouge ~rood rosso rojo vermell rod')],
  ['brown', anyTerm('brown brn chocolate umber ~braun brune? marrone? marro ~bruin castano')],
  ['green', anyTerm('green(?!_bay) grn ~olive? ~grue?n verte? ~groen verde verd gron')],
  ['blue', anyTerm('blue blu navy ~blau bleue? ~blauw azzurro azul bla')],
  [
    null,
    anyTerm(
      'purple violet~ lila pink rosa rose magenta gold tan beige buff teal turquoise turkis teak',
    ),
  ],
];

/** "White lettering on black" is a black car. */
const TRIM = /\w+ (letter\w*|logo|herald|stripes?|roof|doors?|ends?|trim|band)\b/g;

/** The first colour named, which in "Red/White" is the main one. */
export function colourCalled(text: string): CarColour | undefined {
  // "Red/Brown" is two colours, and "Red-brown" one.
  for (const part of text.slice(0, 80).split(/[/,&+]/)) {
    const words = termsText(part).replace(TRIM, '');
    const [first] = TERMS.map(([colour, terms]) => ({ colour, at: words.search(terms) }))
      .filter(({ at }) => at >= 0)
      .sort((a, b) => a.at - b.at);
    if (first) return first.colour ?? undefined;
  }
}
