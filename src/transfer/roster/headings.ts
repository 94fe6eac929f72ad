import type { Scale, Unit } from '@/yard/convert';
import { plainText, SCALE_NAME, scaleCalled, unitCalled } from '../words';

/** What a column is about. `other` neither names nor measures a car, as a weight or a price does not. */
export type Topic =
  | 'label'
  | 'fullLabel'
  | 'name'
  | 'marks'
  | 'road'
  | 'carNumber'
  | 'number'
  | 'anyNumber'
  | 'track'
  | 'length'
  | 'clearance'
  | 'type'
  | 'scale'
  | 'other';

export interface Heading {
  /** None for a heading that the app does not know. */
  topic?: Topic;
  /** It has words that may change its meaning, as in "Inside length". */
  isQualified?: boolean;
  unit?: Unit;
  scale?: Scale;
  isPrototype?: boolean;
  isOfTrack?: boolean;
  /** What it may say of a car's looks. */
  tells?: 'kind' | 'colour' | 'note' | 'description';
}

const anyOf = (words: string): RegExp => new RegExp(`^(${words.trim().split(/\s+/).join('|')})$`);

const LENGTH = anyOf(`lengths? len lgth loa lange laenge lup luep luk longueur lengte longitud
  largo lunghezza langd laengde lengde comprimento`);
const CLEARANCE = anyOf(
  'clearance clear gap slack allowance spiel abstand zuschlag jeu marge speling',
);
const CAR = anyOf('cars? wagons? wagen waggons? vehicle fahrzeug vogn vagn vagon carro voiture');
const TRACK = anyOf('tracks? sidings? spur gleise? voies? spoor binario via');
const PROTOTYPE = anyOf('prototype proto vorbild original reelle');
/** Words that leave a length the car's own. */
const HARMLESS = anyOf(`in of the per over overall actual measured model modell modele scale
  scaled couplers? couplings? buffers? coupled usable nutz uber puffern? kupplung im des
  du de en hors tampons?`);
const OTHER = anyOf(`weight mass gewicht masse poids peso g gr grams? kg oz ounces lbs? tons?
  price cost value paid preis wert prix prezzo prijs eur usd gbp chf [$€£%]
  year built date era jahr baujahr epoche annee qty quantity count anzahl menge stuck
  width height breite hohe largeur hauteur wheelbase achsstand radstand axles achsen capacity
  manufacturer maker brand hersteller marque catalog(ue)? sku artikel(nummer)? art load`);
/** Tried in order, on each of a heading's words. */
const TELLING: [Heading['tells'], RegExp][] = [
  [
    'note',
    anyOf(`notes? comments? remarks? memo (be|an)merkung(en)? notiz(en)? kommentare? remarques?
      commentaires? opmerking(en)? notities? notas? commento comentarios? observaciones`),
  ],
  [
    'colour',
    anyOf(
      'colou?rs? livery paint farben? lackierung couleur livree kleur colore livrea farve farg',
    ),
  ],
  ['description', anyOf('desc description beschreibung omschrijving descrizione descripcion')],
  ['kind', anyOf('types? typ kind aar uic tops gattung bauart wagenart tipo soort')],
];
/** "Roof colour" and "Coupler type" are not the car's own. */
const PART = anyOf(`roof doors? letter(s|ing)? text logo trim couplers? couplings? trucks? bogies?
  wheels?(ets?)? loads? lading cargo tracks? cards? tags? dach kupplung`);
/** "Wagenlänge" is two words. */
const COMPOUND =
  /\b(wagen|waggon|wagon|vogn|vagn|fahrzeug|modell|model|vorbild|gesamt|gleis|nutz|betriebs|lade)s?(?=lae?ng|leng|num|nr|typ|name|farb|gattung|soort)/g;

const NUMBER = '(number|no|nr|num|nummer|numero|#)';
/** Tried in order, on all of a heading's words. */
const NAMES: [Topic, RegExp][] = [
  ['fullLabel', /^full label$/],
  ['label', /^(car )?label$/],
  ['label', new RegExp(`^(road|(reporting )?marks?) (and ${NUMBER}|${NUMBER} (combined|full))$`)],
  ['carNumber', new RegExp(`^(car|road|running|betriebs) ?${NUMBER}$|^${NUMBER} (de |du )?car$`)],
  ['number', /^(number|nummer|numero)$/],
  ['anyNumber', /^(no|nr|num|#|id|pos|lfd nr|item|row|index)$/],
  ['marks', /^((reporting|rep|rpt|car) ?)?(marks?|initials?)$/],
  [
    'road',
    /^(road ?(name)?|railroad|railway|rr|company|bahn(gesellschaft)?|gesellschaft|compagnie)$/,
  ],
  ['name', /^((car )?(name|bezeichnung|nom|naam|nome|nombre)|car( id)?)$/],
  ['track', new RegExp(`^track( (name|id|${NUMBER}))?$`)],
  ['type', /^(car |aar )?(type?|kind|class|category|gattung|bauart|tipo|soort)$|^aar( code)?$/],
  ['scale', /^(scale|gauge|massstab|spurweite|echelle|scala|schaal)$/],
];

/** "in" is inches only where it is no preposition: "Length (in)", but not "Length in HO". */
function unitIn(plain: string, words: readonly string[]): Unit | undefined {
  const units = new Set(words.flatMap((word) => (word === 'in' ? [] : (unitCalled(word) ?? []))));
  if (/\bin\.? *([)\],]|$)/.test(plain)) units.add('in');
  return units.size === 1 ? [...units][0] : undefined;
}

const wordsOf = (plain: string): string[] =>
  plain
    .replace(/['’]s\b/g, '')
    .replace(COMPOUND, '$1 ')
    .match(/[a-z\u00c0-\u1fff\u3040-\uffff]+|\d+|[#"'’”′$€£%]/g) ?? [];

/** Says no more than the words do: what it does not know is left for the user to say. */
export function readHeading(cell: string): Heading {
  const plain = plainText(cell);
  const all = wordsOf(plain);
  const unscaled = wordsOf(plain.replace(new RegExp(SCALE_NAME, 'g'), ' '));
  const unit = unitIn(plain, unscaled);
  const words = unscaled.filter((word) => !unitCalled(word));
  const has = (kind: RegExp): boolean => words.some((word) => kind.test(word));
  const measure = has(CLEARANCE) ? CLEARANCE : has(LENGTH) ? LENGTH : null;
  if (measure) {
    const known = [measure, CAR, TRACK, PROTOTYPE, HARMLESS];
    return {
      topic: measure === LENGTH ? 'length' : 'clearance',
      isQualified: !words.every((word) => known.some((kind) => kind.test(word))),
      unit,
      scale: scaleCalled(cell),
      isPrototype: has(PROTOTYPE),
      isOfTrack: has(TRACK),
    };
  }
  const phrase = all.map((w) => (CAR.test(w) ? 'car' : TRACK.test(w) ? 'track' : w)).join(' ');
  const [topic] = NAMES.find(([, pattern]) => pattern.test(phrase)) ?? [];
  if (topic) return { topic };
  const [told] = TELLING.find(([, kind]) => all.some((word) => kind.test(word))) ?? [];
  const tells = all.some((word) => PART.test(word)) ? undefined : told;
  const isOther = (told && told !== 'kind') || all.some((word) => OTHER.test(word));
  return isOther ? { topic: 'other', tells } : { unit, tells };
}
