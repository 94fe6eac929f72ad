import type { Car, CarId } from '@/yard/layout';

/** Fewer characters than this may be unique, but nobody would know the car by them. */
const LEAST_SHOWN = 3;

const known = new WeakMap<readonly Car[], Map<CarId, string>>();

function sharedLength(a: readonly string[], b: readonly string[] = []): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

function endingOf(label: string, tellingLength: number): string {
  const characters = Array.from(label);
  let length = tellingLength;
  // A space cannot be seen, so it tells nothing.
  while (characters[characters.length - length] === ' ') length++;
  return characters.slice(-Math.max(length, LEAST_SHOWN)).join('').trimStart();
}

/** For each car, the shortest ending of its label that no other label ends in. */
export function shortLabelsOf(cars: readonly Car[]): ReadonlyMap<CarId, string> {
  const remembered = known.get(cars);
  if (remembered) return remembered;
  // Read backwards and sorted, the labels that end most alike are neighbours.
  const sorted = cars
    .map((car) => {
      const backwards = Array.from(car.label, (character) => character.toLowerCase()).reverse();
      return { car, backwards, key: backwards.join('') };
    })
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  const endings = new Map(
    sorted.map(({ car, backwards }, index) => {
      const before = sharedLength(backwards, sorted[index - 1]?.backwards);
      const after = sharedLength(backwards, sorted[index + 1]?.backwards);
      return [car.id, endingOf(car.label, Math.max(before, after) + 1)];
    }),
  );
  known.set(cars, endings);
  return endings;
}
