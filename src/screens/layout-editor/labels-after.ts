import { LIMITS } from '@/yard/limits';
import { nameKey, trackNameKey, unusedTrackName } from '@/yard/names';

/** Labels that count on from `label`: "SP 09" gives "SP 10", and "Box" gives "Box 2". */
export function labelsAfter(
  label: string,
  count: number,
  taken: readonly string[],
  max: number = LIMITS.carLabel,
): string[] {
  const [, stem = `${label.trim() || 'Car'} `, digits = '1'] =
    /^(.*?)(\d{1,9})$/.exec(label.trim()) ?? [];
  const keys = new Set(taken.map(nameKey));
  const labels: string[] = [];
  for (let number = Number(digits) + 1; labels.length < count; number++) {
    const suffix = String(number).padStart(digits.length, '0');
    const next =
      Array.from(stem)
        .slice(0, max - suffix.length)
        .join('') + suffix;
    if (!keys.has(nameKey(next))) labels.push(next);
  }
  return labels;
}

/** The first free letter. */
export function suggestTrackName(taken: readonly string[]): string {
  const keys = new Set(taken.map(trackNameKey));
  const letter = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].find((each) => !keys.has(trackNameKey(each)));
  return letter ?? unusedTrackName('Spur', taken);
}

/** The car's number in the list. Counting on from a real label would make up a real-looking one. */
export const suggestCarLabel = (taken: readonly string[]): string =>
  labelsAfter(String(taken.length), 1, taken)[0]!;
