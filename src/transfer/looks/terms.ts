import { plainText } from '../words';

/** A cell as lower-case words and numbers, with one space between them. */
export const termsText = (text: string): string =>
  plainText(text)
    .replace(/[^a-z\d]+/g, ' ')
    .replace(/([a-z]{3})(\d)|(\d)([a-z]{3})/g, '$1$3 $2$4')
    .trim();

/**
 * A pattern that finds any of these terms in `termsText`. `_` is a space that may be left out. A
 * term is a whole word or its plural, unless `~` lets it run on, as in a German or Dutch compound.
 */
export function anyTerm(terms: string): RegExp {
  const patterns = terms
    .trim()
    .split(/\s+/)
    .map((term) => `\\b${term}s?\\b`.replace(/\\b~|~s\?\\b/g, '').replace(/_/g, ' ?'));
  return new RegExp(patterns.join('|'));
}
