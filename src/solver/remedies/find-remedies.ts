import type { Remedy } from '@/yard/rules';
import type { Job } from '@/yard/target';
import { during } from '../searches/slices';
import type { Candidate } from './candidate';
import { listCandidates, type Candidates } from './candidates';
import { inOrderOfOffer, MOST_OF_A_KIND } from './order';
import { findMildest, inFull, makeTrials, type Trial } from './trials';

/** Quick trials go first, so that one hard question holds up no easy remedy. */
const SLICES_A_TRIAL = [60, 600, 6000];
const MOST_DROPS_TRIED = 32;
const MOST_PAIRED = 12;

const singly = (candidates: readonly Candidate[]): Candidate[][] => candidates.map((one) => [one]);

const inPairs = (candidates: readonly Candidate[]): Candidate[][] =>
  candidates.flatMap((second, index) => candidates.slice(0, index).map((first) => [first, second]));

/** Pairs are tried only where single changes fail, and a target is given up last. */
function* tryInTurn(
  { keepingTargets, droppingTargets }: Candidates,
  trial: Trial,
  offer: (tried: Candidate[], remedy: Remedy) => void,
): Generator<void, void> {
  function* tryEach(choices: Candidate[][], enough = Infinity): Generator<void, boolean> {
    let count = 0;
    for (const choice of choices) {
      // A job with no target left is not a job made possible.
      const drops = choice.filter((each) => droppingTargets.includes(each)).length;
      if (drops > 0 && drops >= droppingTargets.length) continue;
      const remedy = yield* findMildest(choice, trial);
      if (remedy) offer(choice, remedy);
      if (remedy && ++count === enough) break;
    }
    return count > 0;
  }

  const mayKeep = (yield* trial(inFull(keepingTargets))) !== false;
  const likeliest = keepingTargets.slice(0, MOST_PAIRED);
  const isKept = mayKeep && (yield* tryEach(singly(keepingTargets)));
  const isDropped = yield* tryEach(
    singly(droppingTargets.slice(0, MOST_DROPS_TRIED)),
    MOST_OF_A_KIND,
  );
  if (isKept || (mayKeep && (yield* tryEach(inPairs(likeliest)))) || isDropped) return;
  const drops = droppingTargets.slice(0, MOST_PAIRED);
  const mixed = drops.flatMap((drop) => likeliest.map((other) => [other, drop]));
  yield* tryEach([...inPairs(drops), ...mixed], MOST_OF_A_KIND);
}

/**
 * Looks for changes that make an impossible job possible, by solving the job with each. It works in
 * short slices, and yields the remedies so far after each.
 */
export function* findRemedies(job: Job): Generator<readonly Remedy[], readonly Remedy[], void> {
  let remedies: readonly Remedy[] = [];
  const candidates = yield* during(listCandidates(job), remedies);
  const found: { tried: Candidate[]; remedy: Remedy }[] = [];

  function offer(tried: Candidate[], remedy: Remedy): void {
    const kept = found.filter((old) => !tried.every((each) => old.tried.includes(each)));
    found.splice(0, Infinity, ...kept, { tried, remedy });
    remedies = inOrderOfOffer(
      job.layout,
      found.map((each) => each.remedy),
    );
  }

  const trialOf = makeTrials(job);
  for (const slices of SLICES_A_TRIAL) {
    const work = tryInTurn(candidates, trialOf(slices), offer);
    while (!work.next().done) yield remedies;
  }
  return remedies;
}
