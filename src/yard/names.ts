import { LIMITS } from './limits';
import { fail, succeed, type Result } from './result';

export type NameFault =
  { kind: 'blank' | 'taken' | 'is-the-lead' } | { kind: 'too-long'; max: number };

/** Two names with the same key count as the same name. */
export const nameKey = (name: string): string => name.trim().normalize().toLowerCase();

export const beginsWithTrack = (name: string): boolean => /^track(?![a-z])/i.test(name);

/** "A" and "Track A" read the same. */
export const trackNameKey = (name: string): string =>
  nameKey(beginsWithTrack(name.trim()) ? name : `Track ${name.trim()}`);

const LEAD_KEY = trackNameKey('Lead');

/** Counts characters as people do, so that an emoji is not two. */
const characters = (text: string): string[] => Array.from(text);

export function parseName(
  text: string,
  max: number,
  isTaken: (key: string) => boolean = () => false,
): Result<string, NameFault> {
  const name = text.trim();
  if (!name) return fail({ kind: 'blank' });
  if (characters(name).length > max) return fail({ kind: 'too-long', max });
  return isTaken(nameKey(name)) ? fail({ kind: 'taken' }) : succeed(name);
}

/** A name for a yard track. `isTaken` is asked about its `trackNameKey`. */
export function parseTrackName(
  text: string,
  isTaken: (key: string) => boolean,
  hasLead = true,
): Result<string, NameFault> {
  const key = trackNameKey(text);
  if (hasLead && key === LEAD_KEY) return fail({ kind: 'is-the-lead' });
  return parseName(text, LIMITS.trackName, () => isTaken(key));
}

/** Whether another layout or plan has a name. A pair that is stored so already may stay so. */
export function isAmong(names: readonly string[], ownName = ''): (key: string) => boolean {
  return (key) => key !== nameKey(ownName) && names.some((name) => nameKey(name) === key);
}

/** Shortens the name where needed, so that the suffix always shows. */
export function withSuffix(name: string, suffix: string, max: number): string {
  const room = max - characters(suffix).length;
  return characters(name).slice(0, room).join('').trimEnd() + suffix;
}

function firstUnused(
  candidate: (count: string) => string,
  isTaken: (name: string) => boolean,
): string {
  let name = candidate('');
  for (let count = 2; isTaken(name); count++) name = candidate(` ${count}`);
  return name;
}

/**
 * The name itself when it is free, else "name 2", "name 3" and so on. With a `note`, that is
 * "name (copy)" and then "name (copy) 2".
 */
export function unusedName(name: string, taken: readonly string[], max: number, note = ''): string {
  const keys = new Set(taken.map(nameKey));
  return firstUnused(
    (count) => withSuffix(name, (note && ` (${note})`) + count, max),
    (candidate) => keys.has(nameKey(candidate)),
  );
}

/** As `unusedName`, but also unlike the lead's, and unlike any that would read the same. */
export function unusedTrackName(name: string, taken: readonly string[]): string {
  const keys = new Set([LEAD_KEY, ...taken.map(trackNameKey)]);
  return firstUnused(
    (count) => withSuffix(name, count, LIMITS.trackName),
    (candidate) => keys.has(trackNameKey(candidate)),
  );
}
