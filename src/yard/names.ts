import { fail, succeed, type Result } from './result';

export type NameFault = { kind: 'blank' } | { kind: 'too-long'; max: number } | { kind: 'taken' };

/** Two names with the same key count as the same name. */
export const nameKey = (name: string): string => name.trim().normalize().toLowerCase();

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

/** Shortens the name where needed, so that the suffix always shows. */
export function withSuffix(name: string, suffix: string, max: number): string {
  const room = max - characters(suffix).length;
  return characters(name).slice(0, room).join('').trimEnd() + suffix;
}

/** The name itself when it is free, else "name 2", "name 3" and so on. */
export function unusedName(name: string, taken: readonly string[], max: number): string {
  const keys = new Set(taken.map(nameKey));
  let candidate = withSuffix(name, '', max);
  for (let count = 2; keys.has(nameKey(candidate)); count++) {
    candidate = withSuffix(name, ` ${count}`, max);
  }
  return candidate;
}
