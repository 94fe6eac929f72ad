const { imul } = Math;

/** Mixes the bits of a 32-bit integer, for hashes and for repeatable noise. */
export function scramble(value: number): number {
  const once = imul(value ^ (value >>> 16), 0x21f0aaad);
  const twice = imul(once ^ (once >>> 15), 0x735a2d97);
  return twice ^ (twice >>> 15);
}

/** Gives numbers from 0 up to 1, the same ones for the same seed. */
export type Random = () => number;

export function makeRandom(seed: number): Random {
  let state = scramble(seed);
  return () => (scramble((state = (state + 0x9e3779b9) | 0)) >>> 0) / 2 ** 32;
}
