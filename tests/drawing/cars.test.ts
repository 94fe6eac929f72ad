import { paintVehicles, type Vehicle } from '@/drawing/layers';
import { PAINTS } from '@/drawing/paints';
import { DARK, LIGHT } from '@/ui/palette';
import { CAR_COLOURS, CAR_KINDS } from '@/yard/car-looks';

const KINDS = [...CAR_KINDS, 'locomotive', undefined] as const;

function contrast(...colours: [string, string]) {
  const [a, b] = colours.map((hex) => {
    const [red, green, blue] = [1, 3, 5]
      .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
      .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue! + 0.05;
  });
  return Math.max(a! / b!, b! / a!);
}

/** Where each command of a path ends. */
function pointsOf(d: string) {
  let [x, y, start] = [0, 0, [0, 0]];
  return [...d.matchAll(/([Mmlhvqaz])([^A-Za-z]*)/g)].map(([, command, text]) => {
    const [last = 0, before = 0] = (text!.match(/-?[\d.]+/g) ?? []).map(Number).reverse();
    if (command === 'z') [x, y] = start as [number, number];
    else if (command === 'M') [x, y] = [before, last];
    else if (command === 'h') x += last;
    else [x, y] = [x + before, y + last];
    if (command === 'm') start = [x, y];
    return { x, y };
  });
}

const pathsOf = (vehicle: Vehicle) => paintVehicles([vehicle], 'light').map(({ d }) => d);

test.each([
  [4, 3],
  [12, 20],
  [22, 17],
  [26, 20],
  [60, 34],
  [110, 50],
  [200, 20],
])('every vehicle stays within its own %d by %d points', (width, height) => {
  for (const kind of KINDS) {
    const d = pathsOf({ x: 100, y: 70, width, height, kind }).join('');
    expect(d).toMatch(/^[Mmlhvqaz\d .-]+$/);
    const strays = pointsOf(d).filter(
      ({ x, y }) => x < 99.9 || x > 100.1 + width || y > 70.1 || y < 69.9 - height,
    );
    expect({ kind, strays }).toEqual({ kind, strays: [] });
  }
});

test('each kind has an outline of its own, until the cars are mere blocks', () => {
  const outlines = (width: number, height: number) =>
    new Set(KINDS.map((kind) => pathsOf({ x: 0, y: 0, width, height, kind }).join()));
  expect(outlines(22, 17).size).toBe(KINDS.length);
  expect(outlines(8, 6).size).toBe(1);
});

test('a thousand cars take a path for each colour, and four more', () => {
  const cars = Array.from({ length: 1000 }, (_, at) => ({
    x: at * 30,
    y: 20,
    width: 22 + (at % 7),
    height: 20,
    kind: CAR_KINDS[at % CAR_KINDS.length],
    colour: CAR_COLOURS[at % CAR_COLOURS.length],
  }));
  expect(paintVehicles(cars, 'dark')).toHaveLength(CAR_COLOURS.length + 4);
});

test.each([
  ['light', [LIGHT.surface, LIGHT.ground, LIGHT.well]],
  ['dark', [DARK.surface, DARK.ground, DARK.well]],
  ['paper', ['#FFFFFF']],
] as const)('on %s, every paint shows, and its marks show on it', (ground, behind) => {
  const faint = Object.entries(PAINTS[ground]).filter(
    ([, { body, line, bold }]) =>
      contrast(body, bold) < 3 ||
      behind.some((colour) => Math.max(contrast(body, colour), contrast(line, colour)) < 3),
  );
  expect(faint).toEqual([]);
});
