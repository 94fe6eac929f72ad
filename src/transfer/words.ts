import { SCALES, unitNamed, type Scale, type Unit } from '@/yard/convert';

/** Lower case and without accents, with "lengthMm" and "length_mm" spaced out alike. */
export const plainText = (text: string): string =>
  text
    .slice(0, 80)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[æøß_&]/g, (sign) => ({ æ: 'ae', ø: 'o', ß: 'ss', '&': ' and ' })[sign] ?? ' ')
    .trim();

const UNITS_ABROAD: [Unit, RegExp][] = [
  ['cm', /^([cz]entimet(ern?|r[eio]s?)|см)$/],
  ['mm', /^(mill?imet(ern?|r[eio]s?)|мм)$/],
  ['in', /^(pouces?|pollici|pulgadas?|duim|tum|tommer)$/],
  ['ft', /^(fuss|pieds?|piedi|pies|peus|voet|fod|fot)$/],
  ['m', /^(met(ern|r[ioy]s?))$/],
];

/** The unit that a word names, in any language that JMRI speaks. */
export function unitCalled(word: string): Unit | undefined {
  const plain = plainText(word);
  return unitNamed(plain) ?? UNITS_ABROAD.find(([, words]) => words.test(plain))?.[0];
}

/**
 * In plain text. A single letter is a scale only beside a word that says so. A narrow gauge, as in
 * "HOn3" or "H0e", leaves the scale as it is.
 */
export const SCALE_NAME =
  /\b(ho|h0|oo|tt)(?:n\d+|[em9])?\b|^([nzsog]|00)$|\b([nzso])n\d+\b|\b([nzsog])[ -](?:scale|gauge)\b|\b(?:in|spur) ([nzsog])\b|(?:^|\b(?=\d ?mm scale))([47]) ?mm(?: scale|$)|\b1 ?[:/] ?(\d{2,3}(?:[.,]\d)?)/;

/** In Britain a scale also goes by its millimetres to the foot. */
const OTHER_NAMES: Record<string, Scale> = { H0: 'HO', '00': 'OO', 4: 'OO', 7: 'British O' };

/** The scale in "HO", "Length in N scale" or "1:87". */
export function scaleCalled(text: string): Scale | undefined {
  const plain = plainText(text);
  const [, ...groups] = SCALE_NAME.exec(/1 ?[:/] ?\d.*/.exec(plain)?.[0] ?? plain) ?? [];
  const name = groups.find(Boolean)?.replace(',', '.').toUpperCase() ?? '';
  return (
    OTHER_NAMES[name] ??
    (Object.keys(SCALES) as Scale[]).find(
      (scale) => scale === name || Math.abs(SCALES[scale] - Number(name)) < 0.3,
    )
  );
}
