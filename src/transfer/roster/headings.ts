import { unitNamed, type Unit } from '@/yard/convert';

export type Role = 'label' | 'road' | 'number' | 'length' | 'clearance';

/** Tried in order, on a heading's words in lower case and without accents. */
const HEADINGS: [Role, RegExp][] = [
  [
    'clearance',
    /\b(clearance|clear|gap|slack|allowance|spiel|abstand|zuschlag|jeu|marge|speling)\b/,
  ],
  ['length', /\b(length|len|long|lange|laenge|lup|longueur|lengte|longitud|lunghezza|langd)\b/],
  ['length', /^(size|cm|mm|inches|feet)$/],
  [
    'label',
    /^(road|marks?) (and )?(number|no)s? ?(combined|full)$|^(road|marks?) and (number|no)$/,
  ],
  ['number', /^((car|road|wagon|wagen|running) ?)?(number|no|nr|num|nummer|numero|#)$/],
  ['road', /^(road( ?name)?|railroad|railway|rr|(reporting )?marks?|initials|bahn|gesellschaft)$/],
  ['label', /^((car|wagon|wagen) )?(label|name|id|bezeichnung|nom|naam)$/],
  ['label', /^(cars?|wagons?|wagen|waggon|vehicle)$/],
];

export interface Heading {
  role: Role;
  unit?: Unit;
}

/** Understands "LENGTH", "Length (mm)", "length_mm" and "lengthMm" alike. */
export function readHeading(cell: string): Heading | undefined {
  const words: string[] =
    cell
      .slice(0, 60)
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .toLowerCase()
      .replace('&', ' and ')
      .match(/[a-z]+|\d+|[#"']/g) ?? [];
  const [role] = HEADINGS.find(([, pattern]) => pattern.test(words.join(' '))) ?? [];
  // The last, because "Length in mm" names two.
  const unit = words.flatMap((word) => unitNamed(word) ?? []).pop();
  return role && { role, unit };
}
