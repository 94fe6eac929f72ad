import type { Model } from '../searches/model';
import { lengthOf, type Yard } from './yard';

type Effort = Pick<Model, 'proofs' | 'proofShare' | 'rescues' | 'lightening'>;

/** Few cars that fill this share of all the track have few moves, and few positions to meet in. */
const CRAMPED = 0.3;
const FEW_CARS = 7;
/** Past either of these, a beam is carried on until it has dug out every car. */
const LONG = { targets: 30, train: 12 };
/** A proof is likelier with fewer targets, and with a gap of no more than one move each way. */
const SHARES = [
  { mostTargets: 9, near: 0.75, far: 0.55 },
  { mostTargets: 14, near: 0.4, far: 0.1 },
  { mostTargets: Infinity, near: 0.3, far: 0.03 },
];

/** How the work is shared out for a job. */
export function effortFor({ places, classOf, locoLength, errand }: Yard): Effort {
  const room = places.reduce((sum, { length }) => sum + length, 0);
  const wanted = places.reduce((sum, { targets }) => sum + targets.length, 0);
  const hasFewCars = classOf.size <= FEW_CARS;
  const isLong = wanted > LONG.targets || places.some(({ ranked }) => ranked > LONG.train);
  // A wider beam does better than a rescued one, except for a first plan that is slow in coming.
  const rescues = (hasPlan: boolean): number =>
    hasPlan ? 1 : isLong ? 3 + 2 * wanted : Math.max(3, wanted ** 2 / 100);
  if (hasFewCars && wanted > 1 && lengthOf([...classOf.values()]) + locoLength >= CRAMPED * room) {
    const lightening = { share: 0.1 };
    const proofShare = (gap: number): number => (gap === Infinity ? 0.7 : 0.98);
    return { proofs: ['both-ends', 'best-first'], proofShare, rescues, lightening };
  }
  const { near, far } = SHARES.find(({ mostTargets }) => wanted <= mostTargets)!;
  return {
    proofs: hasFewCars ? ['best-first', 'both-ends'] : ['best-first'],
    proofShare: (gap) => (gap <= 2 ? near : far),
    rescues,
    lightening: errand.isGetaway ? { least: 100 } : undefined,
  };
}
