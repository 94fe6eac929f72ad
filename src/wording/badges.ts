import { LOCO, trackOf, type Layout, type Track, type TrackId } from '@/yard/layout';
import { spotOf, type Target } from '@/yard/target';

const SHORT = 2;

/** A name's words and numbers, with no leading "Track" unless that is all there is. */
function partsOf(name: string): string[][] {
  const parts = name.match(/\d+|[^\s\d.,#/()'"_-]+/g) ?? [name];
  const telling = parts.length > 1 && /^track$/i.test(parts[0]!) ? parts.slice(1) : parts;
  return telling.map((part) => Array.from(part));
}

const initialOf = (parts: string[][]): string => parts[0]![0]!.toUpperCase();
const isNumber = (part: string[]): boolean => /\d/.test(part[0]!);
const isShort = (parts: string[][]): boolean => parts.flat().length <= SHORT;

/** The best first: "F1" for "Freight 1", then "F", "FH" for "Freight house", "Fu" for "Fuel". */
function* candidatesFor(parts: string[][], rivals: string[][][]): Generator<string> {
  const [first = [], ...others] = parts;
  const initial = initialOf(parts);
  const number = parts.find(isNumber)?.slice(-3).join('');
  if (isShort(parts)) yield parts.flat().join('');
  if (number) yield isNumber(first) || number.length > SHORT ? number : initial + number;
  if (rivals.length === 0) yield initial;
  for (const word of others)
    yield (number && isNumber(first) ? number : initial) + initialOf([word]);
  const letters = parts.flat();
  // "Mn" and "Ml" for Mine and Mill, since "Mi" could be either.
  const spelt = rivals.map((rival) => rival.flat());
  const telling = letters.filter(
    (letter, at) => at > 0 && spelt.every((rival) => rival[at] !== letter),
  );
  for (const letter of [...telling, ...letters.slice(1)]) yield initial + letter.toLowerCase();
  for (let count = 1; ; count++) yield `${initial}${count}`;
}

/** A mark of a few characters for each track, unlike every other whatever the letter case. */
export function badgesOf(tracks: readonly Pick<Track, 'id' | 'name'>[]): Map<TrackId, string> {
  const named = tracks.map(({ id, name }) => ({ id, parts: partsOf(name) }));

  const all = named.map(({ parts }) => parts);
  const initials = all.map(initialOf);
  const badges = new Map<TrackId, string>();
  const taken = new Set<string>();
  // A track called "F1" has first claim to that badge.
  named.sort((a, b) => Number(isShort(b.parts)) - Number(isShort(a.parts)));
  for (const { id, parts } of named) {
    const initial = initialOf(parts);
    const rivals = all.filter((other, at) => other !== parts && initials[at] === initial);
    for (const badge of candidatesFor(parts, rivals)) {
      if (taken.has(badge.toLowerCase())) continue;
      taken.add(badge.toLowerCase());
      badges.set(id, badge);
      break;
    }
  }
  return badges;
}

/** "D1" for a car that is bound for Door 1, and nothing for one with no spot. */
export function markOfSpot(layout: Layout, target: Target): string {
  const spot = spotOf(layout, target);
  return spot ? badgesOf(trackOf(layout, target.trackId).spots!).get(spot.id)! : '';
}

/** What follows its track's mark over a car: "·2" for a position, "(2)" for a block, "·D1" for Door 1. */
export function markOfPlace(layout: Layout, target: Target): string {
  const { carId, order, block } = target;
  if (order !== null && carId !== LOCO) return `·${order}`;
  if (block !== undefined) return `(${block})`;
  const spot = markOfSpot(layout, target);
  return spot && `·${spot}`;
}
