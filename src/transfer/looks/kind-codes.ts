import type { CarKind } from '@/yard/car-looks';

type Codes = readonly (readonly [CarKind, RegExp])[];

/** North America's mechanical designations, in capitals. */
const AAR: Codes = [
  ['boxcar', /^(X([ACFILMPR][A-Z]?)?|V[AM]|L[CU]|BX)$/],
  ['refrigerator', /^R(A|AM|B|BL|BN|BNL|C|P|PB|PC|PL|PM|S|SB|SM|STC)?$/],
  ['stock', /^S[ACDFHMT]?$/],
  ['covered-hopper', /^(LO|H[KMT]R)$/],
  ['open-hopper', /^H([DEFKMT][ABS]?)?$/],
  ['gondola', /^G([ABDEHMSTW]S?R?)?$/],
  ['container', /^(LF|FCA)$/],
  ['flat', /^(F([BCDGLMW]|B[CS]|MS)?|LP)$/],
  ['tank', /^T([ACGHLMPRVW][AGIU]{0,2})?$/],
  ['caboose', /^N[EM]$/],
  ['coach', /^(P[ABCLOSTV]|PAS|PBC|PSA|BE|C[AOS]|D[AL]|M[AB])$/],
];

/** Europe's: a capital, then index letters in the order of the alphabet. Older German ones too. */
const UIC: Codes = [
  ['gondola', /^(Ea{0,2}c?d?k?l{0,2}m{0,2}n?o?s?|Omm?[npru]{0,2}|O)$/],
  ['open-hopper', /^(Fa{0,2}b?c{0,2}d?k?l{0,2}m?n?o{0,2}p{0,2}r{0,2}s?|OO?tm{0,2}z?)$/],
  [
    'boxcar',
    /^(G(ab)?[bghklmrs]{0,6}|Ha{0,2}b{0,2}c{0,2}e?f{0,2}i{0,2}k{0,2}l{0,2}m?n?q?r{0,2}s{0,2}t?)$/,
  ],
  ['refrigerator', /^Ia?b{0,2}c?d?e?f?g?h?i?k?l?m?n?o?p?q?r?s{0,2}$/],
  ['container', /^[LS]a{0,2}d?f?g{1,2}j?k{0,2}m{0,2}n?r?s{0,2}$/],
  ['flat', /^(Kb?k{0,2}l?m{0,2}p?s?|Rb?e?g?k?l?m{0,2}n?o{0,2}p?s?|Sa{0,2}l?m{0,2}(n?p?|pn)s?)$/],
  ['covered-hopper', /^(T(a?dg?|al|ag|an|a?g)n?o{0,2}p{0,2}s?|T|Ua?([cg]e?n?o{0,2}p{0,2}|pp)s?)$/],
  ['boxcar', /^Tbi?s?$/],
  ['tank', /^(Za?c?e?f?g?k{0,2}n?s?|Ua?hs?)$/],
  ['caboose', /^Pwg[hs]{0,2}$/],
  ['coach', /^(A|B|AB|BD|WR|WL)[cdmnpvyz]{1,4}$/],
];

/** British Rail's three letters, which clash with neither. */
const TOPS: Codes = [
  ['boxcar', /^V[A-GV][ABV]$/],
  ['gondola', /^(O[ABCT]A|M[CDEFHX][AOV])$/],
  ['open-hopper', /^H[ABEHS]A$/],
  ['flat', /^B[ABDR]A$/],
  ['tank', /^T[DEST][ABV]$/],
  ['container', /^F[EFGS]A$/],
  ['caboose', /^CA[OPRV]$/],
];

/** Words that are spelt like codes, and locomotives such as "RS-3", "Re 460" and "Ge 4/4". */
const LOOKALIKE =
  /^(hi|ho|he|ha|rep|tan|far|sam|tv)\b|^re ?\d|^(rs|sd|p[ab]|f[abl]?|[eh])[ -]?[1-9]\d?\b|\d\/\d/i;

/** The code that a value begins with, as in "XM", "XM 40'", "Eaos 106" or "Gbs-t". */
const LEADING_CODE = /^([a-z]{2,10})(?![a-z])|^([a-z])( ?\d{2,3})?$/i;

const lookUp = (codes: Codes, code: string): CarKind | undefined =>
  codes.find(([, pattern]) => pattern.test(code))?.[0];

interface Code {
  isLetter: boolean;
  aar?: CarKind;
  uic?: CarKind;
  /** The systems that write it just so: "GS" is American and "Gs" European, whatever they mean. */
  speltAs: { aar: boolean; uic: boolean };
}

function readCode(text: string): Code {
  const [, word, letter] = LEADING_CODE.exec(text) ?? [];
  const letters = word ?? letter ?? '';
  const capitals = letters.toUpperCase();
  const aar = lookUp(AAR, capitals) ?? lookUp(TOPS, capitals);
  const uic =
    lookUp(UIC, letters) ?? lookUp(UIC, capitals.charAt(0) + letters.slice(1).toLowerCase());
  return {
    isLetter: letters.length === 1,
    ...(!LOOKALIKE.test(text) && { aar, uic }),
    // No word is mistaken for "Xm" or "EAOS".
    speltAs: {
      aar: letters === capitals || /^xm$/i.test(letters),
      uic: lookUp(UIC, letters) !== undefined || (letters.length > 3 && !aar),
    },
  };
}

/**
 * The kinds of a column's values that are codes. "T" is a tank in America and a covered hopper in
 * Europe, so the codes that only one system has decide between them, and failing that the spelling.
 */
export function kindsInCodes(texts: readonly string[]): (CarKind | undefined)[] {
  const codes = texts.map(readCode);
  const american = codes.filter(({ aar, uic, speltAs }) => aar && !uic && speltAs.aar).length;
  const european = codes.filter(({ aar, uic, speltAs }) => uic && !aar && speltAs.uic).length;
  const system = american > 3 * european ? 'aar' : european > 3 * american ? 'uic' : undefined;
  // In a column of A, B, C, D and E, the last is no open wagon.
  const areCodes = codes.filter(({ aar, uic }) => aar ?? uic).length * 2 > codes.length;
  return codes.map((code) => {
    if (code.isLetter && !areCodes) return undefined;
    if (system && (code[system] || code.isLetter)) return code[system];
    const [aar, uic] = [code.speltAs.aar && code.aar, code.speltAs.uic && code.uic];
    return aar && uic && aar !== uic ? undefined : aar || uic || undefined;
  });
}
