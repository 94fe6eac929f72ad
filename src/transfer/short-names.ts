import { LIMITS } from '@/yard/limits';
import { nameKey, withSuffix } from '@/yard/names';

/** No more of a name than this is looked at. */
const LONGEST = 200;
/** A word cut shorter than this no longer reads as itself. */
const READABLE = 3;
const TELLING = 4;
const PUNCTUATION = /[-./_,:#()'"]/g;

const lettersOf = (text: string): string[] => Array.from(text.slice(0, LONGEST));
const fits = (name: string, max: number): boolean => lettersOf(name).length <= max;
const hasDigit = (word: string): boolean => /\d/.test(word);
const capitalised = (word: string): string => word.replace(/^[a-z]/, (a) => a.toUpperCase());

/** Cuts the words that hold no digit, the last ones first, until the whole fits. */
function clip(words: readonly string[], gap: string, least: number, max: number): string | null {
  const letters = words.map(lettersOf);
  for (let most = max; most >= least; most--) {
    for (let at = words.length - 1; at >= 0; at--) {
      if (!hasDigit(words[at]!)) letters[at]!.splice(most);
      const size = letters.reduce((sum, word) => sum + word.length + gap.length, -gap.length);
      if (size <= max) return letters.map((word) => word.join('')).join(gap);
    }
  }
  return null;
}

/** The number tells cars apart, so spaces go first, then the ends of words, then punctuation. */
function abbreviate(name: string, max: number): string {
  const words = lettersOf(name.normalize()).join('').trim().split(/\s+/);
  const joined = words.join('');
  if (hasDigit(joined) && fits(joined, max)) return joined;
  const bare = words.map((word) => capitalised(word.replace(PUNCTUATION, ''))).filter(Boolean);
  const digits = joined.replace(/\D/g, '');
  return (
    clip(words, ' ', READABLE, max) ??
    (clip(bare, '', 1, max) || digits.slice(-max) || withSuffix(joined, '', max))
  );
}

/** A few characters from where the name parts from the one most like it. */
function differenceOf(name: string, neighbours: readonly string[]): string {
  const letters = lettersOf(name);
  const shared = neighbours.map((other) => {
    const others = lettersOf(other);
    const at = letters.findIndex((letter, index) => letter !== others[index]);
    return at < 0 ? letters.length : at;
  });
  const rest = letters.slice(Math.max(...shared)).join('');
  return withSuffix(rest.trim().split(/\s/)[0]!, '', TELLING);
}

/**
 * A label for each name that is too long to be one, unlike each other and all that are `taken`.
 * The order of the names makes no difference.
 */
export function shortLabels(
  names: readonly string[],
  taken: readonly string[] = [],
): Map<string, string> {
  const max = LIMITS.carLabel;
  const used = new Set([...taken, ...names.filter((name) => fits(name, max))].map(nameKey));
  const alike = new Map<string, { short: string; names: string[] }>();
  for (const name of [...new Set(names.filter((each) => !fits(each, max)))].sort()) {
    const short = abbreviate(name, max);
    const group = alike.get(nameKey(short)) ?? { short, names: [] };
    alike.set(nameKey(short), group);
    group.names.push(name);
  }
  const labels = new Map<string, string>();
  for (const { short, names: group } of alike.values()) {
    let count = 1;
    group.forEach((name, at) => {
      const marked = (mark: string): string =>
        `${abbreviate(name, max - 1 - lettersOf(mark).length)}~${mark}`;
      const neighbours = [group[at - 1], group[at + 1]].flatMap((other) => other ?? []);
      const difference = neighbours.length > 0 && differenceOf(name, neighbours);
      let label = difference ? marked(difference) : short;
      while (used.has(nameKey(label))) label = marked(String(++count));
      used.add(nameKey(label));
      labels.set(name, label);
    });
  }
  return labels;
}
