import { LIMITS } from '@/yard/limits';
import { nameKey, withSuffix } from '@/yard/names';

/** No more of a name than this is looked at. */
const LONGEST = 200;

const fits = (name: string, max: number): boolean =>
  withSuffix(name.slice(0, LONGEST), '', max) === name;

/** The number tells cars apart, so the spaces go first and then the end of the road's name. */
function squeezeLabel(label: string, max: number): string {
  const [, road = label, number = ''] = /^(.*?)\s*(\d{1,9}[a-z]?)$/i.exec(label) ?? [];
  if (!number) return withSuffix(label, '', max);
  return withSuffix(road.replace(/\s/g, ''), number.slice(1 - max), max);
}

function proposer(
  names: readonly string[],
  max: number,
  squeeze: (name: string, max: number) => string,
): (name: string) => string {
  const taken = new Set(names.filter((name) => fits(name, max)).map(nameKey));
  const counts = new Map<string, number>();
  return (name) => {
    if (fits(name, max)) return name;
    const composed = name.slice(0, LONGEST).normalize();
    const plain = squeeze(composed, max);
    let short = plain;
    while (taken.has(nameKey(short))) {
      const count = (counts.get(plain) ?? 1) + 1;
      counts.set(plain, count);
      short = `${squeeze(composed, max - `~${count}`.length)}~${count}`;
    }
    taken.add(nameKey(short));
    return short;
  };
}

/** Gives a function that shortens a label that is too long, to none of `labels` and none twice. */
export const labelProposer = (labels: readonly string[]): ((label: string) => string) =>
  proposer(labels, LIMITS.carLabel, squeezeLabel);

export const trackNameProposer = (names: readonly string[]): ((name: string) => string) =>
  proposer(names, LIMITS.trackName, (name, max) => withSuffix(name, '', max));
