import type { Car, CarId } from '@/yard/layout';

/** Fewer characters than this may be unique, but nobody would know the car by them. */
const LEAST_SHOWN = 3;

const known = new WeakMap<readonly Car[], Map<CarId, string>>();

function sharedLength(a: readonly string[], b: readonly string[] = []): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** For each text, how many of its first characters tell it from all that differ from it. */
function tellingLengths(texts: readonly string[][]): number[] {
  const lowered = texts.map((text) => text.map((character) => character.toLowerCase()));
  // Once they are sorted, the texts that begin most alike are neighbours.
  const sorted = [...new Map(lowered.map((text) => [text.join(''), text]))].sort(([a], [b]) =>
    a < b ? -1 : 1,
  );
  const lengths = new Map(
    sorted.map(([key, text], index) => {
      const [before, after] = [sorted[index - 1]?.[1], sorted[index + 1]?.[1]];
      return [key, Math.max(sharedLength(text, before), sharedLength(text, after)) + 1];
    }),
  );
  return lowered.map((text) => lengths.get(text.join(''))!);
}

/**
 * For each car, the shortest ending of its number, the label's last word, that tells it from the
 * other numbers. Cars with the same number get the start of their road's name too: "N·120".
 */
export function shortLabelsOf(cars: readonly Car[]): ReadonlyMap<CarId, string> {
  const remembered = known.get(cars);
  if (remembered) return remembered;
  const numbers = cars.map(({ label }) => label.slice(label.lastIndexOf(' ') + 1));
  const lengths = tellingLengths(numbers.map((number) => Array.from(number).reverse()));
  const byNumber = new Map<string, { id: CarId; road: string[]; ending: string }[]>();
  cars.forEach(({ id, label }, index) => {
    const number = numbers[index]!;
    const ending = Array.from(number).slice(-Math.max(lengths[index]!, LEAST_SHOWN)).join('');
    const road = Array.from(label.slice(0, label.length - number.length));
    const key = number.toLowerCase();
    if (!byNumber.has(key)) byNumber.set(key, []);
    byNumber.get(key)!.push({ id, road, ending });
  });

  const labels = new Map<CarId, string>();
  for (const alike of byNumber.values()) {
    const starts = alike.length > 1 ? tellingLengths(alike.map(({ road }) => road)) : [0];
    alike.forEach(({ id, road, ending }, index) => {
      const start = road.slice(0, starts[index]).join('');
      labels.set(id, start ? `${start}·${ending}` : ending);
    });
  }
  known.set(cars, labels);
  return labels;
}
