import { LIMITS } from '@/yard/limits';
import { nameKey, withSuffix } from '@/yard/names';

const fits = (name: string, max: number): boolean => withSuffix(name, '', max) === name;

/** The number tells cars apart, so the spaces go first and then the end of the road's name. */
function squeezeLabel(label: string, max: number): string {
  const [, road = label, number = ''] =
    /^(.*?)\s*(\d{1,9}[a-z]?)$/i.exec(label.slice(0, 200)) ?? [];
  if (!number) return withSuffix(label, '', max);
  return withSuffix(road.replace(/\s/g, ''), number.slice(1 - max), max);
}

function proposer(
  names: readonly string[],
  max: number,
  squeeze: (name: string, max: number) => string,
): (name: string) => string {
  const taken = new Set(names.filter((name) => fits(name, max)).map(nameKey));
  return (name) => {
    if (fits(name, max)) return name;
    const composed = name.normalize();
    let short = squeeze(composed, max);
    for (let count = 2; taken.has(nameKey(short)); count++) {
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
